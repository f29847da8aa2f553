import type { DatabaseClient } from '../database/database-client.js';
import { normalizeSearchText } from '../search-text.js';
import type { GeocodingQuery, LocalitySuggestion } from './geocoding.schemas.js';
import { listPostcodeKeys } from './postcode-rules.js';

const MIN_KEY_LENGTH = 2;

interface LocalityMatch extends Omit<LocalitySuggestion, 'countryName'> {
  /** False when the search is only the beginning of the town or postcode. */
  isComplete: boolean;
}

/** Orders by the text after a comma, complete match, `countryCode`, and then population. */
export async function searchLocalities(
  client: DatabaseClient,
  { search, countryCode }: GeocodingQuery,
  limit: number,
): Promise<LocalityMatch[]> {
  const [key = '', regionKey = ''] = search.split(',').map(normalizeSearchText);
  if (key.length < MIN_KEY_LENGTH) {
    return [];
  }
  return client.queryRows(
    `WITH matches AS (
       SELECT *, search_key = ANY ($2) AS is_complete
       FROM localities
       WHERE search_key LIKE $1 || '%' OR (search_key = ANY ($2) AND postcode IS NOT NULL)
       ORDER BY
         $3 <> '' AND (create_search_key(region) ^@ $3 OR lower(country_code) = $3) IS TRUE DESC,
         array_position($2, search_key), country_code = $4 DESC, population DESC, search_key, id
       LIMIT $5
     )
     SELECT matches.*, CASE WHEN postcode IS NULL AND EXISTS (
       SELECT FROM localities AS duplicate
       WHERE duplicate.search_key = matches.search_key AND duplicate.id <> matches.id
         AND duplicate.country_code = matches.country_code
         AND duplicate.region IS NOT DISTINCT FROM matches.region
     ) THEN (
       SELECT nullif(city.town, matches.town) FROM localities AS city
       WHERE city.population >= 50000
       ORDER BY point(city.lng, city.lat) <-> point(matches.lng, matches.lat)
       LIMIT 1
     ) END AS nearby_city
     FROM matches`,
    [key, [key, ...listPostcodeKeys(key)], regionKey, countryCode, limit],
  );
}
