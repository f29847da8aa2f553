import type { DatabaseClient } from '../../common/database/database-client.js';
import { bindParameters } from '../../common/database/named-parameters.js';

// The placeholders of these fragments are `$garageId` and the keys of `createSearchPatterns`.

/** The expression of the VIN's trigram index. */
const VIN_TEXT = "lower(translate(vin, '- ', ''))";

/** The first characters of a VIN are the same for every vehicle of a manufacturer. */
const MAX_VIN_MATCH_COUNT = 500;

/**
 * A condition on `customers`: the name or a phone has the whole search, or each of its words. The
 * first two patterns are repeated for the index, which cannot answer `LIKE ALL`.
 */
export const CUSTOMER_MATCH = `(search_text LIKE $customerPattern
  OR (search_text LIKE ($wordPatterns::text[])[1] AND search_text LIKE ($wordPatterns::text[])[2]
    AND search_text LIKE ALL ($wordPatterns::text[])))`;

/** The vehicles that match by VIN, or that have some words while their customer has the others. */
export const VIN_OR_WORD_MATCHES = `
  (SELECT id, garage_customer_id, is_archived FROM vehicles
   WHERE garage_id = $garageId AND vin IS NOT NULL AND ${VIN_TEXT} LIKE $vinPattern
   LIMIT ${MAX_VIN_MATCH_COUNT})
  UNION
  SELECT id, garage_customer_id, is_archived FROM vehicles
  WHERE garage_id = $garageId AND $wordPatterns::text[] IS NOT NULL
    AND (search_text LIKE ANY ($plateWordPatterns::text[])
      OR (vin IS NOT NULL AND ${VIN_TEXT} LIKE ANY ($vinWordPatterns::text[])))
    AND concat_ws('!', (SELECT search_text FROM customers WHERE id = garage_customer_id),
      search_text, ${VIN_TEXT}) LIKE ALL ($wordPatterns)`;

/** A condition on a row that has `customer_id` and `vehicle_id`. */
export const CUSTOMER_OR_VEHICLE_MATCH = `((SELECT ${CUSTOMER_MATCH} FROM customers WHERE id = customer_id)
  OR (SELECT search_text LIKE $platePattern FROM vehicles WHERE id = vehicle_id)
  OR vehicle_id IN (SELECT id FROM (${VIN_OR_WORD_MATCHES}) AS vehicles))`;

/** Above this many matching customers and vehicles, `CUSTOMER_OR_VEHICLE_MATCH` fills a page faster. */
export const MAX_SPARSE_MATCH_COUNT = 1500;

const MATCHING_CUSTOMERS = `SELECT id FROM customers WHERE garage_id = $garageId AND ${CUSTOMER_MATCH}`;
const MATCHING_VEHICLES = `
  SELECT id FROM vehicles WHERE garage_id = $garageId AND search_text LIKE $platePattern
  UNION ALL SELECT id FROM (${VIN_OR_WORD_MATCHES}) AS vehicles`;

async function listMatchingIds(
  client: DatabaseClient,
  matchesSql: string,
  parameters: Record<string, unknown>,
): Promise<string[]> {
  const rows = await client.queryRows<{ id: string }>(
    ...bindParameters(`${matchesSql} LIMIT ${MAX_SPARSE_MATCH_COUNT + 1}`, parameters),
  );
  return rows.map((row) => row.id);
}

/** Returns undefined above `MAX_SPARSE_MATCH_COUNT`. */
export async function findSparseMatches(
  client: DatabaseClient,
  parameters: Record<string, unknown>,
): Promise<{ customerIds: string[]; vehicleIds: string[] } | undefined> {
  const [customerIds, vehicleIds] = await Promise.all([
    listMatchingIds(client, MATCHING_CUSTOMERS, parameters),
    listMatchingIds(client, MATCHING_VEHICLES, parameters),
  ]);
  const matchCount = customerIds.length + vehicleIds.length;
  return matchCount > MAX_SPARSE_MATCH_COUNT ? undefined : { customerIds, vehicleIds };
}
