import type { DatabaseClient } from '../../common/database/database-client.js';
import { type CheckedInJob, JOB_ROW_COLUMNS } from '../../jobs/jobs.repository.js';

export function lockOpenJobs(
  client: DatabaseClient,
  locationIds: string[],
): Promise<CheckedInJob[]> {
  return client.queryRows(
    `SELECT ${JOB_ROW_COLUMNS} FROM jobs
     WHERE location_id = ANY ($1) AND is_open ORDER BY id FOR NO KEY UPDATE`,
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
