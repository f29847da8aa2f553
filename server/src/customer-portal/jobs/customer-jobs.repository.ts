import type { DatabaseClient } from '../../common/database/database-client.js';
import { type JobRow, SELECT_JOB_ROWS } from '../../jobs/jobs.repository.js';
import type { OwnJobQuery } from './customer-jobs.schemas.js';

const SELECT_OWN_JOBS = `${SELECT_JOB_ROWS}
  WHERE vehicles.linked_vehicle_id IN (SELECT id FROM vehicles WHERE owner_user_id = $1)`;

export function findOwnJob(
  client: DatabaseClient,
  userId: string,
  jobId: string,
): Promise<JobRow | undefined> {
  return client.queryOptionalRow(`${SELECT_OWN_JOBS} AND jobs.id = $2`, [userId, jobId]);
}

export function listOwnJobs(
  client: DatabaseClient,
  userId: string,
  { isOpen, cursor, limit }: OwnJobQuery,
): Promise<JobRow[]> {
  return client.queryRows(
    `${SELECT_OWN_JOBS}
       AND ($2::boolean IS NULL OR jobs.is_open = $2)
       AND ($3::timestamptz IS NULL OR (jobs.created_at, jobs.id) < ($3, $4))
     ORDER BY jobs.created_at DESC, jobs.id DESC
     LIMIT $5`,
    [userId, isOpen, cursor?.createdAt, cursor?.id, limit + 1],
  );
}
