import { getCurrencyDecimals } from '../../common/currencies.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import type { Coordinates } from '../../common/geocoding/locality.js';
import type {
  DirectoryLocationSummary,
  DirectoryQuery,
  OfferedService,
} from './directory.schemas.js';

const LOCALITY_RADIUS_KM = 50;

export type DirectoryRow = Omit<DirectoryLocationSummary, 'logo'> & {
  logoMediaId: string | null;
};

const DIRECTORY_COLUMNS = `locations.*, garages.name AS garage_name, garages.currency,
  garages.is_tax_inclusive, garages.logo_media_id,
  garages.automatic_fees <> '[]' AS has_automatic_fees,
  round(star_total::numeric / review_count, 1) AS rating,
  coalesce(review_count, 0) AS review_count`;

const DIRECTORY_TABLES = `locations
  JOIN garages ON garages.id = locations.garage_id AND garages.closed_at IS NULL
    AND NOT locations.is_archived
  LEFT JOIN location_ratings ON location_ratings.location_id = locations.id`;

/** The key of `word`, with each umlaut spelled as ae, oe or ue. */
const WORD_KEY = "create_search_key(regexp_replace(word, '([äöüÄÖÜ])', '\\1e', 'g'))";

/**
 * True if `combined_key` has each word of `$1`, in which the e of ae, oe and ue is optional. The
 * cheaper `LIKE` runs first, so only its matches of such a word reach a regular expression.
 */
const WORDS_MATCH = `combined_key LIKE ALL (ARRAY(
    SELECT '%' || regexp_replace(${WORD_KEY}, '([aou])e', '\\1%', 'g') || '%'
    FROM unnest($1::text[]) AS word))
  AND combined_key ~ ALL (ARRAY(
    SELECT regexp_replace(regexp_replace(${WORD_KEY}, '\\W', '.', 'g'), '([aou])e', '\\1e?', 'g')
    FROM unnest($1::text[]) AS word WHERE ${WORD_KEY} ~ '[aou]e'))`;

/**
 * A location matches if it contains every word of `search`, or lies near `locality`. Without a
 * position or `locality`, the locations in `countryCode` come first.
 */
export function searchDirectory(
  client: DatabaseClient,
  userId: string,
  { search = '', countryCode, lat, lng, isCustomer, cursor, limit }: DirectoryQuery,
  locality: Coordinates | undefined,
): Promise<(DirectoryRow & NonNullable<DirectoryQuery['cursor']>)[]> {
  return client.queryRows(
    `WITH candidates AS (
       SELECT locations.id, garages.search_key AS sort_name,
         garages.search_key || locations.search_key AS combined_key,
         calculate_distance_km(lat, lng, $2, $3) AS position_distance,
         calculate_distance_km(lat, lng, $4, $5) AS locality_distance,
         CASE WHEN locations.country_code <> $13 THEN 1 ELSE 0 END AS country_rank
       FROM ${DIRECTORY_TABLES}
       WHERE $11::boolean IS NULL OR $11 = (garages.id = ANY (ARRAY(
         SELECT garage_id FROM customers WHERE linked_user_id = $12)))
     ), matches AS (
       SELECT *, coalesce(position_distance, locality_distance, country_rank) AS sort_distance
       FROM candidates
       WHERE locality_distance <= $6 OR ${WORDS_MATCH}
     ), page AS (
       SELECT id, sort_distance, sort_name,
         CASE WHEN $2 IS NOT NULL OR sort_distance <= $6 AND $4 IS NOT NULL
           THEN sort_distance END AS distance_km
       FROM matches
       WHERE $7::float8 IS NULL OR (sort_distance, sort_name, id) > ($7, $8, $9)
       ORDER BY sort_distance, sort_name, id
       LIMIT $10
     )
     SELECT ${DIRECTORY_COLUMNS}, sort_distance, sort_name, distance_km
     FROM ${DIRECTORY_TABLES}
     JOIN page ON page.id = locations.id
     ORDER BY sort_distance, sort_name, page.id`,
    [
      search.normalize('NFC').split(/\s+/),
      lat,
      lng,
      locality?.lat,
      locality?.lng,
      LOCALITY_RADIUS_KM,
      cursor?.sortDistance,
      cursor?.sortName,
      cursor?.id,
      limit + 1,
      isCustomer,
      userId,
      countryCode,
    ],
  );
}

/** Returns every location of the garage that has `locationId`, nearest to that location first. */
export function listGarageLocations(
  client: DatabaseClient,
  locationId: string,
): Promise<DirectoryRow[]> {
  return client.queryRows(
    `SELECT ${DIRECTORY_COLUMNS},
       calculate_distance_km(locations.lat, locations.lng, origin.lat, origin.lng) AS distance_km
     FROM ${DIRECTORY_TABLES}
     JOIN locations AS origin ON origin.garage_id = garages.id
     WHERE origin.id = $1
     ORDER BY distance_km, locations.sequence_number`,
    [locationId],
  );
}

/** `LIMIT 1` makes the planner look up each SKU in `parts_sku_key`, instead of scanning the stock. */
export function listOfferedServices(
  client: DatabaseClient,
  location: Pick<DirectoryRow, 'id' | 'garageId' | 'currency'>,
): Promise<OfferedService[]> {
  return client.queryRows(
    `SELECT id, name, default_labour_hours, taxable,
       round(default_labour_hours * labour_rate, $3) + parts_total AS price,
       CASE part_count WHEN 0 THEN 'none' WHEN jsonb_array_length(services.parts) THEN 'all'
         ELSE 'some' END AS parts_coverage
     FROM services, LATERAL (
       SELECT count(*) AS part_count, coalesce(sum(round(qty * part.price, $3)), 0) AS parts_total
       FROM jsonb_to_recordset(services.parts) AS service_part (sku text, qty numeric), LATERAL (
         SELECT price FROM parts
         WHERE location_id = $2 AND lower(sku) = lower(service_part.sku) AND NOT is_archived
         LIMIT 1
       ) AS part
     ) AS stocked_parts
     WHERE garage_id = $1 AND NOT is_archived
     ORDER BY lower(unaccent(name))`,
    [location.garageId, location.id, getCurrencyDecimals(location.currency)],
  );
}
