import { createHash } from 'node:crypto';
import { z } from 'zod';
import type { ImportedPart } from '../catalog/inventory/part-imports.repository.js';
import { partInputSchema } from '../catalog/inventory/parts.schemas.js';
import { normalizeSearchText } from '../common/search-text.js';
import type { Location } from '../garages/locations/locations.schemas.js';
import { createDecimalSchema, MAX_QUANTITY } from '../pricing/pricing.schemas.js';
import { createPriceSchema } from '../pricing/pricing-settings.schemas.js';
import { type ImportTable, readTable } from './import-table.js';
import type { GarageImportQuery } from './imports.schemas.js';
import { type FileReport, RecordParser } from './record-parser.js';
import { PART_LAYOUT } from './table-layouts.js';

/** A spreadsheet displays a long number as 4.04702E+12, and saves only those digits to CSV. */
const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?E\+\d\d$/i;
const SKU_HASH_LENGTH = 10;
/** Square's name for the only variation of an item. */
const DEFAULT_VARIATION = 'Regular';

const codeSchema = partInputSchema.shape.sku
  .refine((code) => !SCIENTIFIC_NOTATION_PATTERN.test(code), {
    params: { isScientificNotation: true },
  })
  .optional();

/** Depends only on `name`, so a repeated import finds the same part. */
function generateSku(name: string): string {
  const hash = createHash('sha256').update(name.toLowerCase().replace(/\s+/g, ' ')).digest('hex');
  return `P-${hash.slice(0, SKU_HASH_LENGTH).toUpperCase()}`;
}

/** A repeated name selects `preferredId`, or else its first element of `locations`. */
function indexLocationIds(locations: Location[], preferredId: string): Map<string, string> {
  const idsByName = new Map<string, string>();
  for (const { id, name } of locations) {
    const key = normalizeSearchText(name);
    if (id === preferredId || !idsByName.has(key)) {
      idsByName.set(key, id);
    }
  }
  return idsByName;
}

/** False for a "Location" column that holds shelf names, or the locations of another garage. */
function hasKnownLocation(table: ImportTable, idsByName: Map<string, string>): boolean {
  const [index] = table.indexesByField.get('location') ?? [];
  return (
    index !== undefined &&
    table.rows.some(({ cells }) => idsByName.has(normalizeSearchText(String(cells[index] ?? ''))))
  );
}

export async function parseParts(
  content: Uint8Array,
  query: GarageImportQuery,
  locations: Location[],
  currency: string,
): Promise<{ report: FileReport; parts: ImportedPart[] }> {
  const table = await readTable(content, PART_LAYOUT, query);
  const idsByName = indexLocationIds(locations, query.locationId);
  if (!query.columns?.location && !hasKnownLocation(table, idsByName)) {
    table.indexesByField.delete('location');
  }
  const partKeys = new Set<string>();
  const parser = new RecordParser(table, query, {
    schema: partInputSchema.omit({ locationId: true }).extend({
      location: z.string(),
      sku: codeSchema,
      barcode: codeSchema,
      cost: createPriceSchema(currency).optional(),
      price: createPriceSchema(currency).optional(),
      currency: z.literal(currency).optional(),
      qty: createDecimalSchema(-MAX_QUANTITY, MAX_QUANTITY, 3),
    }),
    // An invalid qty, cost or price rejects the row, because omitting it would store 0.
    omittableKeys: ['minQty', 'barcode', 'shelf'],
    readValues(reader, row) {
      const locationName = reader.readText(row, 'location');
      const name = reader.readText(row, 'name');
      const variation = reader.readText(row, 'variation') ?? DEFAULT_VARIATION;
      return {
        location: locationName
          ? idsByName.get(normalizeSearchText(locationName))
          : query.locationId,
        sku: reader.readText(row, 'sku'),
        name: name && variation !== DEFAULT_VARIATION ? `${name} ${variation}` : name,
        qty: reader.readDecimal(row, 'qty') ?? 0,
        cost: reader.readAmount(row, 'cost', currency),
        price: reader.readAmount(row, 'price', currency),
        currency: reader.readText(row, 'currency')?.toUpperCase(),
        minQty: reader.readDecimal(row, 'minQty'),
        barcode: reader.readText(row, 'barcode'),
        shelf: reader.readText(row, 'shelf'),
      };
    },
    createRecord({ location: locationId, ...part }) {
      const sku = part.sku ?? generateSku(part.name);
      const key = `${locationId} ${sku.toLowerCase()}`;
      if (partKeys.has(key)) {
        return { problem: { cause: 'duplicate', field: part.sku ? 'sku' : 'name' } };
      }
      partKeys.add(key);
      return { record: { locationId, ...part, sku } };
    },
  });
  const parts = parser.parseRows();
  return { report: parser.createReport(), parts };
}
