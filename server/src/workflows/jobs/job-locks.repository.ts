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

export async function lockCustomerJobs(
  client: DatabaseClient,
  ...customerIds: string[]
): Promise<void> {
  await client.executeStatement(
    'SELECT FROM jobs WHERE customer_id = ANY ($1) ORDER BY id FOR NO KEY UPDATE',
    [customerIds],
  );
}
