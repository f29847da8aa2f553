import type { DatabaseClient } from '../database/database-client.js';

/** One attempt and three retries. */
export const MAX_TASK_ATTEMPT_COUNT = 4;

/**
 * Enqueues one task per record ID, in place of a task for that record that is still waiting.
 * The tasks run after the transaction of `client` commits.
 */
export async function enqueueTasks(
  client: DatabaseClient,
  taskName: string,
  recordIds: string[],
): Promise<void> {
  await client.executeStatement(
    `SELECT graphile_worker.add_job(
       $1, json_build_object('id', id), max_attempts => $3, job_key => $1 || ':' || id)
     FROM unnest($2::text[]) AS id`,
    [taskName, recordIds, MAX_TASK_ATTEMPT_COUNT],
  );
}
