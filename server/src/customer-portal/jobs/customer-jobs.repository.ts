import type { DatabaseClient } from '../../common/database/database-client.js';
import { type JobView, SELECT_JOB_VIEWS } from '../../jobs/job-views.repository.js';
import type { OwnJobQuery } from './customer-jobs.schemas.js';

export function listOwnJobs(
  client: DatabaseClient,
  userId: string,
  { isOpen, cursor, limit }: OwnJobQuery,
): Promise<JobView[]> {
  return client.queryRows(
    `${SELECT_JOB_VIEWS}
     WHERE vehicles.linked_vehicle_id IN (SELECT id FROM vehicles WHERE owner_user_id = $1)
       AND ($2::boolean IS NULL OR jobs.is_open = $2)
       AND ($3::timestamptz IS NULL OR (jobs.created_at, jobs.id) < ($3, $4))
     ORDER BY jobs.created_at DESC, jobs.id DESC
     LIMIT $5`,
    [userId, isOpen, cursor?.createdAt, cursor?.id, limit + 1],
  );
}
