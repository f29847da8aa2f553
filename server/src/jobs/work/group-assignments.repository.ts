import { recordChange } from '../../common/audit/audit.repository.js';
import type { Staff } from '../../common/access/session.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { JOB_ROW_COLUMNS, type JobRow, publishJobChange } from '../jobs.repository.js';

/**
 * Removes `member` from the groups of the open jobs of `locationIds`. Also locks the jobs that
 * `unassignOpenJobs` updates next, so that all are locked in ID order.
 */
export async function unassignOpenGroups(
  client: DatabaseClient,
  member: Staff,
  locationIds: string[],
): Promise<void> {
  const jobs = await client.queryRows<JobRow>(
    `SELECT ${JOB_ROW_COLUMNS} FROM jobs
     WHERE location_id = ANY ($2) AND is_open AND (mechanic_id = $1
       OR EXISTS (SELECT FROM line_groups WHERE job_id = jobs.id AND mechanic_id = $1))
     ORDER BY id FOR NO KEY UPDATE`,
    [member.id, locationIds],
  );
  for (const job of jobs) {
    const groups = await client.queryRows<{ title: string | null }>(
      `UPDATE line_groups SET mechanic_id = NULL WHERE job_id = $1 AND mechanic_id = $2
       RETURNING coalesce(title, (SELECT description FROM line_items WHERE id = line_groups.id)) AS title`,
      [job.id, member.id],
    );
    for (const { title } of groups) {
      const before = { mechanicName: member.name };
      await recordChange(client, {
        entity: 'assignment',
        jobId: job.id,
        subject: title,
        before,
        after: {},
      });
      await publishJobChange(client, job);
    }
  }
}
