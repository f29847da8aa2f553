import type { DatabaseClient } from '../database/database-client.js';
import type { GeocodingQuery } from './geocoding.schemas.js';
import type { Locality } from './locality.js';
import { listPostcodeKeys } from './postcode-rules.js';

/** A shorter prefix matches some foreign name of most large cities. */
const MIN_ALTERNATE_PREFIX_LENGTH = 5;

export interface StoredLocality extends Locality {
  id: number;
}

/** Returns one row for each town and matching name, most populous first. */
export function listTownsByName(
  client: DatabaseClient,
  nameKeys: string[],
  countryCode: string | undefined,
): Promise<(StoredLocality & { nameKey: string })[]> {
  return client.queryRows(
    `SELECT localities.*, names.search_key AS name_key
     FROM (
       SELECT search_key, id FROM localities WHERE search_key = ANY ($1) AND postcode IS NULL
       UNION ALL
       SELECT search_key, locality_id FROM locality_names WHERE search_key = ANY ($1)
     ) AS names
     JOIN localities USING (id)
     WHERE $2::text IS NULL OR country_code = $2
     ORDER BY population DESC, id`,
    [nameKeys, countryCode],
  );
}

/**
 * Returns the towns and postcodes that begin with `key`, and as complete matches the stored
 * postcodes that `key` begins with. Orders by complete match, `countryCode` and population.
 */
export function listLocalitiesByPrefix(
  client: DatabaseClient,
  key: string,
  { countryCode, isCountryOnly = false }: GeocodingQuery,
  limit: number,
): Promise<(StoredLocality & { isComplete: boolean })[]> {
  return client.queryRows(
    `SELECT *, search_key = ANY ($2) AS is_complete
     FROM (
       SELECT * FROM localities
       WHERE search_key LIKE $1 || '%' OR (search_key = ANY ($2) AND postcode IS NOT NULL)
       UNION ALL
       SELECT * FROM localities
       WHERE $3 AND search_key NOT LIKE $1 || '%' AND id = ANY (ARRAY(
         SELECT locality_id FROM locality_names WHERE search_key LIKE $1 || '%'))
     ) AS matches
     WHERE NOT $5 OR country_code = $4
     ORDER BY array_position($2, search_key), country_code = $4 DESC, population DESC, search_key, id
     LIMIT $6`,
    [
      key,
      listPostcodeKeys(key),
      key.length >= MIN_ALTERNATE_PREFIX_LENGTH,
      countryCode,
      isCountryOnly,
      limit,
    ],
  );
}

/** Returns the nearest city of each town in `ids` whose region has another town of the same name. */
export function listNearbyCities(
  client: DatabaseClient,
  ids: number[],
): Promise<{ id: number; nearbyCity: string | null }[]> {
  return client.queryRows(
    `SELECT id, (
       SELECT nullif(city.town, matches.town) FROM localities AS city
       WHERE city.population >= 50000
       ORDER BY point(city.lng, city.lat) <-> point(matches.lng, matches.lat)
       LIMIT 1
     ) AS nearby_city
     FROM localities AS matches
     WHERE id = ANY ($1) AND postcode IS NULL AND EXISTS (
       SELECT FROM localities AS duplicate
       WHERE duplicate.search_key = matches.search_key AND duplicate.id <> matches.id
         AND duplicate.country_code = matches.country_code
         AND duplicate.region IS NOT DISTINCT FROM matches.region
     )`,
    [ids],
  );
}
