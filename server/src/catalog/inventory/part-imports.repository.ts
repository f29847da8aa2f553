import type { DatabaseClient } from '../../common/database/database-client.js';
import { createSearchText } from './parts.repository.js';
import type { PartInput } from './parts.schemas.js';

export function countExistingParts(client: DatabaseClient, parts: PartInput[]): Promise<number> {
  return client.executeStatement(
    `SELECT FROM unnest($1::uuid[], $2::text[]) AS input (location_id, sku)
     JOIN parts ON parts.location_id = input.location_id AND lower(parts.sku) = lower(input.sku)`,
    [parts.map((part) => part.locationId), parts.map((part) => part.sku)],
  );
}

/** Writes each new part's `qty` together with its stock move. Returns the number of inserted parts. */
export function insertMissingParts(
  client: DatabaseClient,
  parts: PartInput[],
  byName: string,
  now: Date,
): Promise<number> {
  return client.executeStatement(
    `WITH inserted AS (
       INSERT INTO parts (location_id, sku, name, qty, cost, price, min_qty, search_text, barcode, shelf)
       SELECT * FROM json_to_recordset($1) AS input ("locationId" uuid, sku text, name text,
         qty numeric, cost numeric, price numeric, "minQty" numeric, "searchText" text,
         barcode text, shelf text)
       ORDER BY "locationId", lower(sku)
       ON CONFLICT (location_id, lower(sku)) DO NOTHING
       RETURNING id, qty
     ),
     moves AS (
       INSERT INTO stock_moves (part_id, delta, reason, note, by_name, at)
       SELECT id, qty, 'adjust', 'Imported stock', $2, $3 FROM inserted WHERE qty <> 0
     )
     SELECT FROM inserted`,
    [
      JSON.stringify(parts.map((part) => ({ ...part, searchText: createSearchText(part) }))),
      byName,
      now,
    ],
  );
}
