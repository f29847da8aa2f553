import type { DatabaseClient } from '../../common/database/database-client.js';

export function lockOpenJobs(
  client: DatabaseClient,
  locationIds: string[],
): Promise<{ id: string }[]> {
  return client.queryRows(
    'SELECT id FROM jobs WHERE location_id = ANY ($1) AND is_open ORDER BY id FOR NO KEY UPDATE',
    [locationIds],
  );
}
