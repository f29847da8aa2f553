import type { DatabaseClient } from '../../common/database/database-client.js';
import { type CheckedInJob, JOB_ROW_COLUMNS } from '../../jobs/jobs.repository.js';

/** Also locks the quotes that are not lost, which share the jobs' ID order. Returns only the jobs. */
export function lockOpenJobs(
  client: DatabaseClient,
  locationIds: string[],
): Promise<CheckedInJob[]> {
  return client.queryRows(
    `WITH locked_jobs AS MATERIALIZED (
       SELECT * FROM jobs
       WHERE location_id = ANY ($1) AND (is_open OR (is_quote AND lost_reason IS NULL))
       ORDER BY id FOR NO KEY UPDATE)
     SELECT ${JOB_ROW_COLUMNS} FROM locked_jobs AS jobs WHERE is_open ORDER BY id`,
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
