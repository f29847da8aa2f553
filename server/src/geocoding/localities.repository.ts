import type { DatabaseClient } from '../common/database/database-client.js';
import { normalizeSearchText } from '../common/search-text.js';

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Locality extends Coordinates {
  town: string;
  postcode: string | null;
  region: string | null;
  countryCode: string;
  timeZone: string | null;
  population: number;
}

export async function hasLocalities(client: DatabaseClient): Promise<boolean> {
  return (await client.queryOptionalRow('SELECT 1 FROM localities LIMIT 1')) !== undefined;
}

export async function insertLocalities(
  client: DatabaseClient,
  localities: Locality[],
): Promise<void> {
  const rows = localities.map((locality) => ({
    ...locality,
    searchKey: normalizeSearchText(locality.postcode ?? locality.town),
  }));
  await client.executeStatement(
    `INSERT INTO localities
       (search_key, town, postcode, region, country_code, lat, lng, time_zone, population)
     SELECT * FROM json_to_recordset($1) AS (
       "searchKey" text, town text, postcode text, region text, "countryCode" text,
       lat float8, lng float8, "timeZone" text, population integer)`,
    [JSON.stringify(rows)],
  );
}

/** Matches the longest stored prefix: the table holds M5V for M5V 2T6, and 90210 for 90210-1234. */
export function findPostcode(
  client: DatabaseClient,
  postcode: string,
  countryCode: string,
): Promise<Coordinates | undefined> {
  return client.queryOptionalRow(
    `SELECT lat, lng
     FROM localities
     WHERE search_key = ANY (ARRAY(SELECT left($1, generate_series(2, length($1)))))
       AND country_code = $2 AND postcode IS NOT NULL
     ORDER BY length(search_key) DESC
     LIMIT 1`,
    [normalizeSearchText(postcode), countryCode],
  );
}

/** Returns the most populous town of that name. */
export function findTown(
  client: DatabaseClient,
  town: string,
  countryCode: string,
): Promise<Coordinates | undefined> {
  return client.queryOptionalRow(
    `SELECT lat, lng
     FROM localities
     WHERE search_key = $1 AND country_code = $2 AND postcode IS NULL
     ORDER BY population DESC
     LIMIT 1`,
    [normalizeSearchText(town), countryCode],
  );
}

export async function getNearestTimeZone(
  client: DatabaseClient,
  { lat, lng }: Coordinates,
): Promise<string> {
  const { timeZone } = await client.queryRow<{ timeZone: string }>(
    `SELECT time_zone
     FROM localities
     WHERE time_zone IS NOT NULL
     ORDER BY point(lng, lat) <-> point($1, $2)
     LIMIT 1`,
    [lng, lat],
  );
  return timeZone;
}
