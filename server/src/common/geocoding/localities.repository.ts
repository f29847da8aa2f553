import type { DatabaseClient } from '../database/database-client.js';
import { normalizeSearchText } from '../search-text.js';
import type { Coordinates, Locality, Position } from './locality.js';
import { listPostcodeKeys } from './postcode-rules.js';

const BATCH_SIZE = 20_000;

export function getLoadedKinds(
  client: DatabaseClient,
): Promise<{ hasTowns: boolean; hasPostcodes: boolean }> {
  return client.queryRow(
    `SELECT EXISTS (SELECT FROM localities WHERE postcode IS NULL) AS has_towns,
       EXISTS (SELECT FROM localities WHERE postcode IS NOT NULL) AS has_postcodes`,
  );
}

async function insertBatch(client: DatabaseClient, localities: Locality[]): Promise<void> {
  const rows = localities.map(({ alternateNames = [], ...locality }) => {
    const searchKey = normalizeSearchText(locality.postcode ?? locality.town);
    const keys = alternateNames.map(normalizeSearchText).filter((key) => key && key !== searchKey);
    return { searchKey, alternateKeys: [...new Set(keys)], ...locality };
  });
  await client.executeStatement(
    `WITH batch AS (
       SELECT nextval('localities_id_seq') AS id, * FROM json_to_recordset($1) AS (
         "searchKey" text, "alternateKeys" text[], town text, postcode text, region text,
         "regionAlias" text, "countryCode" text, lat float8, lng float8, "timeZone" text,
         population integer)
     ), inserted_names AS (
       INSERT INTO locality_names (search_key, locality_id)
       SELECT unnest("alternateKeys"), id FROM batch
     )
     INSERT INTO localities (id, search_key, town, postcode, region, region_alias, country_code,
       lat, lng, time_zone, population)
     OVERRIDING SYSTEM VALUE
     SELECT id, "searchKey", town, postcode, region, "regionAlias", "countryCode",
       lat, lng, "timeZone", population
     FROM batch`,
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
  await client.executeStatement('ANALYZE localities, locality_names');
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
): Promise<Position | undefined> {
  return client.queryOptionalRow(
    `SELECT lat, lng, region
     FROM localities
     WHERE search_key = ANY ($1) AND country_code = $2 AND postcode IS NOT NULL
     ORDER BY array_position($1, search_key)
     LIMIT 1`,
    [listPostcodeKeys(postcode), countryCode],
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
