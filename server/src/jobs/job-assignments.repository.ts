import type { DatabaseClient } from '../common/database/database-client.js';
import { JOB_ROW_COLUMNS, type JobRow, publishJobChange } from './jobs.repository.js';

/** Removes `mechanicId` from the open jobs of `locationIds`, and publishes each change. */
export async function unassignOpenJobs(
  client: DatabaseClient,
  mechanicId: string,
  locationIds: string[],
): Promise<void> {
  const jobs = await client.queryRows<JobRow>(
    `UPDATE jobs SET mechanic_id = NULL
     WHERE id = ANY (ARRAY(
       SELECT id FROM jobs WHERE mechanic_id = $1 AND location_id = ANY ($2) AND is_open
       ORDER BY id FOR NO KEY UPDATE))
     RETURNING ${JOB_ROW_COLUMNS}`,
    [mechanicId, locationIds],
  );
  for (const job of jobs) {
    await publishJobChange(client, job);
  }
}
