import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { afterAll, afterEach, beforeAll, inject, vi } from 'vitest';
import { createDevApp } from '../../dev/create-dev-app.js';
import { createDatabaseUrl, dropDatabase } from '../../dev/databases.js';
import { Database } from '../../src/common/database/database.js';
import { enqueueTasks } from '../../src/common/tasks/tasks.repository.js';
import { disableCronSchedules } from './cron-schedules.js';
import { createMediaDirectory } from './media-directory.js';
import { createTestDatabase } from './test-database.js';
import { WAIT_OPTIONS } from './timeouts.js';

/** Starts one more application instance on an existing database. */
export async function startServer(databaseUrl, configOverrides = {}) {
  const { app, clock, outbox } = await createDevApp(databaseUrl, {
    // Lets a test advance the clock by years and keep its sessions.
    sessionIdleTimeoutDays: 36_500,
    ...configOverrides,
  });
  disableCronSchedules(app);
  await app.listen(0, '127.0.0.1');
  return { app, clock, outbox, databaseUrl, database: app.get(Database), url: await app.getUrl() };
}

/** Gives the test file a server with a database of its own. The properties are set in `beforeAll`. */
export function useTestServer(configOverrides = {}) {
  const databaseName = `baylight_test_${randomUUID()}`;
  const server = {};
  let mediaDirectory;
  beforeAll(async () => {
    await createTestDatabase(databaseName, inject('templateName'));
    mediaDirectory = await createMediaDirectory();
    const config = { mediaDirectory, ...configOverrides };
    Object.assign(server, await startServer(createDatabaseUrl(databaseName), config));
  });
  afterEach(() => server.clock.resetTime());
  afterAll(async () => {
    await server.app.close();
    await dropDatabase(databaseName);
    await rm(mediaDirectory, { recursive: true });
  });
  return server;
}

/** Runs every queued task to completion, without the delay between retries. */
export async function drainTaskQueue({ database }) {
  async function rescheduleTasks() {
    const tasks = await database.queryRows(
      'SELECT id FROM graphile_worker.jobs WHERE attempts < max_attempts OR locked_at IS NOT NULL',
    );
    if (tasks.length === 0) {
      return 0;
    }
    await database.executeStatement('SELECT graphile_worker.reschedule_jobs($1, run_at => now())', [
      tasks.map((task) => task.id),
    ]);
    await database.executeStatement(`SELECT pg_notify('jobs:insert', '')`);
    return tasks.length;
  }
  await vi.waitUntil(async () => (await rescheduleTasks()) === 0, WAIT_OPTIONS);
}

export async function runScheduledTask(server, taskName) {
  await enqueueTasks(server.database, taskName, [randomUUID()]);
  await drainTaskQueue(server);
}

/** Returns the messages that the fake senders received for a phone number, push token or email. */
export async function listSentMessages(server, recipient) {
  await drainTaskQueue(server);
  return server.outbox.messages.filter((message) => message.recipient === recipient);
}
