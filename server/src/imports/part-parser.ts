import { z } from 'zod';
import { type PartInput, partInputSchema } from '../catalog/inventory/parts.schemas.js';
import { normalizeSearchText } from '../common/search-text.js';
import type { Location } from '../garages/locations/locations.schemas.js';
import { createDecimalSchema, MAX_QUANTITY } from '../pricing/pricing.schemas.js';
import { createPriceSchema } from '../pricing/pricing-settings.schemas.js';
import { type ImportTable, readTable } from './import-table.js';
import type { GarageImportQuery } from './imports.schemas.js';
import { type FileReport, RecordParser } from './record-parser.js';
import { PART_LAYOUT } from './table-layouts.js';

/** False for the list of one location, and for a "Location" column that holds shelf names. */
function coversSeveralLocations(table: ImportTable, idsByName: Map<string, string>): boolean {
  const [index = -1] = table.indexesByField.get('location') ?? [];
  const names = new Set(
    table.rows.map(({ cells }) => normalizeSearchText(String(cells[index] ?? ''))),
  );
  return names.size > 1 && [...names].some((name) => idsByName.has(name));
}

export async function parseParts(
  content: Buffer,
  query: GarageImportQuery,
  locations: Location[],
  currency: string,
): Promise<{ report: FileReport; parts: PartInput[] }> {
  const table = await readTable(content, PART_LAYOUT, query);
  const idsByName = new Map(locations.map(({ id, name }) => [normalizeSearchText(name), id]));
  if (!coversSeveralLocations(table, idsByName)) {
    table.indexesByField.delete('location');
  }
  const partKeys = new Set<string>();
  const parser = new RecordParser(table, query, {
    schema: partInputSchema.omit({ locationId: true }).extend({
      location: z.string(),
      cost: createPriceSchema(currency),
      price: createPriceSchema(currency),
      qty: createDecimalSchema(-MAX_QUANTITY, MAX_QUANTITY, 3),
    }),
    readValues(reader, row) {
      const locationName = reader.readText(row, 'location');
      return {
        location: locationName
          ? idsByName.get(normalizeSearchText(locationName))
          : query.locationId,
        sku: reader.readText(row, 'sku'),
        name: reader.readText(row, 'name'),
        qty: reader.readDecimal(row, 'qty') ?? 0,
        cost: reader.readDecimal(row, 'cost') ?? 0,
        price: reader.readDecimal(row, 'price') ?? 0,
        minQty: reader.readDecimal(row, 'minQty'),
        barcode: reader.readText(row, 'barcode'),
        shelf: reader.readText(row, 'shelf'),
      };
    },
    createRecord({ location: locationId, ...part }) {
      const key = `${locationId} ${part.sku.toLowerCase()}`;
      if (partKeys.has(key)) {
        return { duplicateField: 'sku' };
      }
      partKeys.add(key);
      return { record: { locationId, ...part } };
    },
  });
  const parts = await parser.parseAllRows();
  return { report: parser.createReport(), parts };
}
