import type { DatabaseClient } from '../../common/database/database-client.js';

/** `countryCode` is the most frequent one among `locationIds`, which belong to one garage. */
export function getReportIssuer(
  client: DatabaseClient,
  locationIds: string[],
): Promise<{ name: string; logoMediaId: string | null; countryCode: string }> {
  return client.queryRow(
    `SELECT garages.name, logo_media_id, mode() WITHIN GROUP (ORDER BY country_code) AS country_code
     FROM locations JOIN garages ON garages.id = garage_id
     WHERE locations.id = ANY ($1) GROUP BY garages.id`,
    [locationIds],
  );
}
