import type { AuditedValues, Change } from '../common/audit/audit-rules.js';
import { recordChange } from '../common/audit/audit.repository.js';
import type { DatabaseClient } from '../common/database/database-client.js';
import { createStaffNameSql } from '../garages/staff/staff.repository.js';
import { JOB_ROW_COLUMNS, type JobRow, publishJobChange } from './jobs.repository.js';

/** Records that the mechanic of each of `jobs` changed from `oldMechanicId` to `newMechanicId`. */
export async function recordAssignment(
  client: DatabaseClient,
  jobs: JobRow[],
  oldMechanicId: string | null,
  newMechanicId: string | null,
): Promise<void> {
  const [before, after] = await client.queryRows<AuditedValues>(
    `SELECT mechanic_id, ${createStaffNameSql('mechanic_id')} AS mechanic_name
     FROM unnest($1::uuid[]) WITH ORDINALITY AS mechanics (mechanic_id)
     ORDER BY ordinality`,
    [[oldMechanicId, newMechanicId]],
  );
  await recordChange(
    client,
    ...jobs.map(({ id }): Change => ({ entity: 'assignment', jobId: id, before, after })),
  );
}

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
  await recordAssignment(client, jobs, mechanicId, null);
  for (const job of jobs) {
    await publishJobChange(client, job);
  }
}
