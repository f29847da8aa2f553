import type { DatabaseClient } from '../database/database-client.js';

/** The time that the oldest due task has waited for a worker, or 0 without such a task. */
export async function getQueueAgeSeconds(client: DatabaseClient): Promise<number> {
  const { ageSeconds } = await client.queryRow<{ ageSeconds: number }>(
    `SELECT coalesce(extract(epoch FROM now() - min(run_at)), 0) AS age_seconds
     FROM graphile_worker.jobs
     WHERE run_at <= now() AND locked_at IS NULL AND attempts < max_attempts`,
  );
  return ageSeconds;
}
