import { vi } from 'vitest';
import { WAIT_OPTIONS } from './timeouts.js';

/** Waits until only future retries and `runningTaskCount` blocked tasks remain in the queue. */
export async function waitForDueTasks({ database }, { runningTaskCount = 0 } = {}) {
  const countDueTasks = () =>
    database.executeStatement('SELECT FROM graphile_worker.jobs WHERE run_at <= now()');
  await vi.waitUntil(async () => (await countDueTasks()) === runningTaskCount, WAIT_OPTIONS);
}
