import type { DatabaseClient } from '../database/database-client.js';
import { normalizeSearchText } from '../search-text.js';
import { listPostcodeKeys } from './postcode-rules.js';

const BATCH_SIZE = 20_000;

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

async function insertBatch(client: DatabaseClient, localities: Locality[]): Promise<void> {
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

export async function insertLocalities(
  client: DatabaseClient,
  localities: Locality[],
): Promise<void> {
  for (let index = 0; index < localities.length; index += BATCH_SIZE) {
    await insertBatch(client, localities.slice(index, index + BATCH_SIZE));
  }
  await client.executeStatement('ANALYZE localities');
}

export async function deletePostcodes(
  client: DatabaseClient,
  localities: Locality[],
): Promise<void> {
  await client.executeStatement(
    `DELETE FROM localities
     WHERE (country_code, postcode) IN (SELECT * FROM unnest($1::text[], $2::text[]))`,
    [localities.map((row) => row.countryCode), localities.map((row) => row.postcode)],
  );
}

export function findPostcode(
  client: DatabaseClient,
  postcode: string,
  countryCode: string,
): Promise<Coordinates | undefined> {
  return client.queryOptionalRow(
    `SELECT lat, lng
     FROM localities
     WHERE search_key = ANY ($1) AND country_code = $2 AND postcode IS NOT NULL
     ORDER BY array_position($1, search_key)
     LIMIT 1`,
    [listPostcodeKeys(postcode), countryCode],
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
