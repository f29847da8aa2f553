import { vi } from 'vitest';
import { WAIT_OPTIONS } from './timeouts.js';

/** Waits until only future retries and `runningTaskCount` blocked tasks remain in the queue. */
export async function waitForDueTasks({ database }, { runningTaskCount = 0 } = {}) {
  const countDueTasks = () =>
    database.executeStatement('SELECT FROM graphile_worker.jobs WHERE run_at <= now()');
  await vi.waitUntil(async () => (await countDueTasks()) === runningTaskCount, WAIT_OPTIONS);
}

/** Removes the queued tasks, and waits for the running ones. */
export async function discardTasks({ database }) {
  const removeQueuedTasks = () =>
    database.executeStatement(
      'SELECT ARRAY(SELECT graphile_worker.complete_jobs(ARRAY[id])) FROM graphile_worker.jobs',
    );
  await vi.waitUntil(async () => (await removeQueuedTasks()) === 0, WAIT_OPTIONS);
}
