import type { DatabaseClient } from '../../common/database/database-client.js';

/** `locationIds` belong to one garage. */
export function getReportIssuer(
  client: DatabaseClient,
  locationIds: string[],
): Promise<{ name: string; logoMediaId: string | null }> {
  return client.queryRow(
    `SELECT garages.name, logo_media_id
     FROM locations JOIN garages ON garages.id = garage_id
     WHERE locations.id = ANY ($1) GROUP BY garages.id`,
    [locationIds],
  );
}
