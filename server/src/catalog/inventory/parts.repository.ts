import type { DatabaseClient } from '../../common/database/database-client.js';
import { FieldError, requireFound } from '../../common/errors/api-error.js';
import { mapUniqueViolation } from '../../common/errors/unique-violation.js';
import { publishChange } from '../../common/live-events/live-events.repository.js';
import {
  MAX_SEARCH_TEXT_LENGTH,
  normalizeSearchText,
  sortLongestFirst,
} from '../../common/search-text.js';
import type { Part, PartInput, PartQuery } from './parts.schemas.js';

interface PartRow extends Part {
  searchText: string;
}

const PART_COLUMNS = `parts.*,
  (SELECT name FROM locations WHERE id = parts.location_id) AS location_name`;

export function createSearchText({
  name,
  sku,
  barcode,
  shelf,
}: Pick<PartInput, 'name' | 'sku' | 'barcode' | 'shelf'>): string {
  return [name, sku, barcode, shelf]
    .map((text) => normalizeSearchText(text ?? '').slice(0, MAX_SEARCH_TEXT_LENGTH / 2))
    .join(' ')
    .slice(0, MAX_SEARCH_TEXT_LENGTH)
    .trim();
}

/** Longest first, because only the first pattern can use the trigram index. */
function createSearchPatterns(search = ''): string[] {
  const words = search.split(/\s+/).map(normalizeSearchText).filter(Boolean);
  return sortLongestFirst(words).map((word) => `%${word}%`);
}

function mapDuplicateSku(sku: string): (error: unknown) => never {
  const message = `The location already has a part with SKU ${sku}`;
  return mapUniqueViolation('parts_sku_key', new FieldError('DUPLICATE_SKU', 'sku', message));
}

export function listParts(
  client: DatabaseClient,
  locationIds: string[],
  { search, barcode, isLowStock, isArchived, cursor, limit }: PartQuery,
): Promise<PartRow[]> {
  const [firstPattern, ...otherPatterns] = createSearchPatterns(search);
  return client.queryRows(
    `SELECT ${PART_COLUMNS}
     FROM unnest($1::uuid[]) AS scope (location_id)
     CROSS JOIN LATERAL (
       SELECT * FROM parts
       WHERE parts.location_id = scope.location_id
         AND is_archived = $2
         AND ($3::boolean IS NULL OR is_low_stock = $3)
         AND ($4::text IS NULL OR (search_text LIKE $4 AND search_text LIKE ALL ($5::text[])))
         AND ($6::text IS NULL OR (search_text, id) > ($6, $7))
         AND ($9::text IS NULL OR ltrim(barcode, '0') = ltrim($9, '0') OR lower(sku) = lower($9))
       ORDER BY search_text, id
       LIMIT $8
     ) AS parts
     ORDER BY search_text, id
     LIMIT $8`,
    [
      locationIds,
      isArchived,
      isLowStock,
      firstPattern,
      otherPatterns,
      cursor?.searchText,
      cursor?.id,
      limit + 1,
      barcode,
    ],
  );
}

const SELECT_PART = `SELECT ${PART_COLUMNS} FROM parts WHERE id = $2 AND location_id = ANY ($1)`;

export function findPart(
  client: DatabaseClient,
  locationIds: string[],
  partId: string,
): Promise<Part | undefined> {
  return client.queryOptionalRow(SELECT_PART, [locationIds, partId]);
}

export async function requirePart(
  client: DatabaseClient,
  locationIds: string[],
  partId: string,
): Promise<Part> {
  return requireFound(await findPart(client, locationIds, partId), 'part', { partId });
}

export function findPartBySku(
  client: DatabaseClient,
  locationId: string,
  sku: string,
): Promise<Part | undefined> {
  return client.queryOptionalRow(
    `SELECT ${PART_COLUMNS} FROM parts WHERE location_id = $1 AND lower(sku) = lower($2)`,
    [locationId, sku],
  );
}

/** Every write to a part or its stock moves takes this lock first, which serializes them. */
export function lockPart(
  client: DatabaseClient,
  locationIds: string[],
  partId: string,
): Promise<Part | undefined> {
  return client.queryOptionalRow(`${SELECT_PART} FOR NO KEY UPDATE`, [locationIds, partId]);
}

/** `lockPart` for a caller that checks access itself. */
export function lockPartById(client: DatabaseClient, partId: string): Promise<Part> {
  return client.queryRow(`SELECT ${PART_COLUMNS} FROM parts WHERE id = $1 FOR NO KEY UPDATE`, [
    partId,
  ]);
}

/** The new part's `qty` is 0 until its first stock move. */
export function insertPart(client: DatabaseClient, part: Omit<PartInput, 'qty'>): Promise<Part> {
  return client
    .queryRow<Part>(
      `INSERT INTO parts (location_id, sku, name, cost, price, min_qty, search_text, barcode, shelf)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
       RETURNING ${PART_COLUMNS}`,
      [
        part.locationId,
        part.sku,
        part.name,
        part.cost,
        part.price,
        part.minQty,
        createSearchText(part),
        part.barcode,
        part.shelf,
      ],
    )
    .catch(mapDuplicateSku(part.sku));
}

export function updatePart(client: DatabaseClient, part: Omit<Part, 'qty'>): Promise<Part> {
  return client
    .queryRow<Part>(
      `UPDATE parts
       SET sku = $2, name = $3, cost = $4, price = $5, min_qty = $6, is_archived = $7,
         search_text = $8, barcode = $9, shelf = $10
       WHERE id = $1
       RETURNING ${PART_COLUMNS}`,
      [
        part.id,
        part.sku,
        part.name,
        part.cost,
        part.price,
        part.minQty,
        part.isArchived,
        createSearchText(part),
        part.barcode,
        part.shelf,
      ],
    )
    .catch(mapDuplicateSku(part.sku));
}

export function incrementPartQty(
  client: DatabaseClient,
  partId: string,
  delta: number,
): Promise<Part> {
  return client.queryRow(
    `UPDATE parts SET qty = qty + $2 WHERE id = $1 RETURNING ${PART_COLUMNS}`,
    [partId, delta],
  );
}

export function publishPartChange(client: DatabaseClient, part: Part): Promise<void> {
  return publishChange(client, 'part', part.id, [part.locationId]);
}
