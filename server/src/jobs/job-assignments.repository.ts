import type { DatabaseClient } from '../common/database/database-client.js';
import { type JobRow, publishJobChange, SELECT_JOB_ROWS } from './jobs.repository.js';

/** Removes `mechanicId` from the open jobs of `locationIds`, and publishes each change. */
export async function unassignOpenJobs(
  client: DatabaseClient,
  mechanicId: string,
  locationIds: string[],
): Promise<void> {
  const jobs = await client.queryRows<JobRow>(
    `WITH jobs AS (
       UPDATE jobs SET mechanic_id = NULL
       WHERE mechanic_id = $1 AND location_id = ANY ($2) AND is_open
       RETURNING *
     )
     ${SELECT_JOB_ROWS}`,
    [mechanicId, locationIds],
  );
  for (const job of jobs) {
    await publishJobChange(client, job);
  }
}
