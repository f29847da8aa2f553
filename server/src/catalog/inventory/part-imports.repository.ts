import type { DatabaseClient } from '../../common/database/database-client.js';
import { createSearchText } from './parts.repository.js';
import type { PartInput } from './parts.schemas.js';

type Amounts = Pick<PartInput, 'cost' | 'price'>;

/** An absent amount is 0 in a new part, and stays unchanged in an existing one. */
export type ImportedPart = Omit<PartInput, keyof Amounts> & Partial<Amounts>;

/** Selects the existing parts whose price or cost differs from the input's. */
const SELECT_AMOUNT_CHANGES = `
  SELECT parts.id, parts.cost AS old_cost, parts.price AS old_price,
    coalesce(input.cost, parts.cost) AS new_cost, coalesce(input.price, parts.price) AS new_price
  FROM json_to_recordset($1) AS input ("locationId" uuid, sku text, cost numeric, price numeric)
  JOIN parts ON parts.location_id = "locationId" AND lower(parts.sku) = lower(input.sku)
  WHERE input.cost <> parts.cost OR input.price <> parts.price`;

function serializeAmounts(parts: ImportedPart[]): string {
  return JSON.stringify(parts, ['locationId', 'sku', 'cost', 'price']);
}

export function countAmountChanges(client: DatabaseClient, parts: ImportedPart[]): Promise<number> {
  return client.executeStatement(SELECT_AMOUNT_CHANGES, [serializeAmounts(parts)]);
}

/** Updates the price and cost of existing parts. Returns the parts that changed. */
export function updateAmounts(
  client: DatabaseClient,
  parts: ImportedPart[],
): Promise<{ name: string; before: Amounts; after: Amounts }[]> {
  return client.queryRows(
    `WITH changes AS (${SELECT_AMOUNT_CHANGES} ORDER BY parts.id FOR NO KEY UPDATE OF parts)
     UPDATE parts SET cost = new_cost, price = new_price
     FROM changes WHERE parts.id = changes.id
     RETURNING name, json_build_object('cost', old_cost, 'price', old_price) AS before,
       json_build_object('cost', cost, 'price', price) AS after`,
    [serializeAmounts(parts)],
  );
}

export function countExistingParts(client: DatabaseClient, parts: ImportedPart[]): Promise<number> {
  return client.executeStatement(
    `SELECT FROM unnest($1::uuid[], $2::text[]) AS input (location_id, sku)
     JOIN parts ON parts.location_id = input.location_id AND lower(parts.sku) = lower(input.sku)`,
    [parts.map((part) => part.locationId), parts.map((part) => part.sku)],
  );
}

/** Writes each new part's `qty` together with its stock move. Returns the number of inserted parts. */
export function insertMissingParts(
  client: DatabaseClient,
  parts: ImportedPart[],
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
      JSON.stringify(
        parts.map((part) => ({
          ...part,
          cost: part.cost ?? 0,
          price: part.price ?? 0,
          searchText: createSearchText(part),
        })),
      ),
      byName,
      now,
    ],
  );
}
