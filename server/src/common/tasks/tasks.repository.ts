import type { DatabaseClient } from '../database/database-client.js';
import { MAX_TASK_ATTEMPT_COUNT } from './retry-rules.js';

/** An expression that enqueues a task, like `enqueueTasks`. */
export function createEnqueueSql(
  taskNameSql: string,
  recordIdSql: string,
  attemptNumberSql = '1',
  delaySecondsSql = '0',
): string {
  return `graphile_worker.add_job(
    ${taskNameSql}, json_build_object('id', ${recordIdSql}, 'attemptNumber', ${attemptNumberSql}),
    max_attempts => ${MAX_TASK_ATTEMPT_COUNT}, job_key => ${taskNameSql} || ':' || ${recordIdSql},
    run_at => now() + make_interval(secs => ${delaySecondsSql}))`;
}

/**
 * Enqueues one task per record ID, in place of a task for that record that is still waiting.
 * The tasks run after the transaction of `client` commits.
 */
export async function enqueueTasks(
  client: DatabaseClient,
  taskName: string,
  recordIds: string[],
  { attemptNumber = 1, delaySeconds = 0 } = {},
): Promise<void> {
  await client.executeStatement(
    `SELECT ${createEnqueueSql('$1', 'id', '$3::integer', '$4')} FROM unnest($2::text[]) AS id`,
    [taskName, recordIds, attemptNumber, delaySeconds],
  );
}

/** Replaces the tasks of a killed process, which the queue keeps locked for four hours. */
export async function enqueueStalledTasks(
  client: DatabaseClient,
  timeoutMinutes: number,
): Promise<void> {
  const tasks = await client.queryRows<{ taskName: string; recordId: string }>(
    `SELECT task_identifier AS task_name, substr(key, length(task_identifier) + 2) AS record_id
     FROM graphile_worker.jobs
     WHERE locked_at < now() - make_interval(mins => $1)
       AND starts_with(key, task_identifier || ':')`,
    [timeoutMinutes],
  );
  for (const { taskName, recordId } of tasks) {
    await enqueueTasks(client, taskName, [recordId]);
  }
}

/** A condition that holds while the task is waiting for a worker or for its retry. */
export function createWaitingTaskSql(taskNameSql: string, recordIdSql: string): string {
  return `EXISTS (
    SELECT FROM graphile_worker.jobs
    WHERE key = ${taskNameSql} || ':' || ${recordIdSql}
      AND locked_at IS NULL AND attempts < max_attempts)`;
}
