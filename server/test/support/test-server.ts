import { randomBytes, randomUUID } from 'node:crypto';
import { Agent } from 'node:http';
import { afterAll, afterEach, beforeAll, inject, vi } from 'vitest';
import { createDevApp } from '../../dev/create-dev-app.js';
import { createDatabaseUrl, dropDatabase } from '../../dev/databases.js';
import { Database } from '../../src/common/database/database.js';
import { enqueueTasks } from '../../src/common/tasks/tasks.repository.js';
import { disableCronSchedules } from './cron-schedules.js';
import { createMediaDirectory } from './media-directory.js';
import { discardTasks } from './task-queue.js';
import { createTestDatabase, deleteRecords } from './test-database.js';
import { WAIT_OPTIONS } from './timeouts.js';

/** The server that this worker's previous test file has reset. */
let idleSharedServer;

/** Starts one more application instance on an existing database. */
export async function startServer(databaseUrl, configOverrides = {}) {
  const { app, clock, outbox } = await createDevApp(databaseUrl, {
    // Lets a test advance the clock by years and keep its sessions.
    sessionIdleTimeoutDays: 36_500,
    ...configOverrides,
  });
  disableCronSchedules(app);
  // Otherwise the server could close an idle socket while `httpAgent` reuses it.
  app.getHttpServer().keepAliveTimeout = 0;
  await app.listen(0, '127.0.0.1');
  const url = await app.getUrl();
  const httpAgent = new Agent({ keepAlive: true });
  return { app, clock, outbox, databaseUrl, database: app.get(Database), url, httpAgent };
}

/** Starts a server on a clone of the template database. The global teardown removes what remains. */
async function startClonedServer(configOverrides?) {
  const templateName: string = inject('templateName');
  const databaseName = `${templateName}_${randomBytes(4).toString('hex')}`;
  await createTestDatabase(databaseName, templateName);
  const mediaDirectory = await createMediaDirectory(inject('mediaRootDirectory'));
  const config = { mediaDirectory, ...configOverrides };
  return { ...(await startServer(createDatabaseUrl(databaseName), config)), databaseName };
}

async function stopClonedServer({ app, databaseName }) {
  await app.close();
  await dropDatabase(databaseName);
}

/** Frees the worker's database connections for a file that starts its own server. */
export async function stopSharedServer() {
  if (idleSharedServer) {
    const server = idleSharedServer;
    idleSharedServer = undefined;
    await stopClonedServer(server);
  }
}

function useSharedServer() {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, idleSharedServer ?? (await startClonedServer()));
    idleSharedServer = undefined;
  });
  afterEach(() => server.clock.resetTime());
  afterAll(async () => {
    await discardTasks(server);
    await deleteRecords(server.database);
    server.outbox.messages.length = 0;
    server.clock.resetTime();
    idleSharedServer = server;
  });
  return server;
}

/** For a file that changes or inspects the configuration, schema, localities, metrics or media files. */
export function useDedicatedServer(configOverrides?) {
  const server = {};
  beforeAll(async () => {
    await stopSharedServer();
    Object.assign(server, await startClonedServer(configOverrides));
  });
  afterEach(() => server.clock.resetTime());
  afterAll(() => stopClonedServer(server));
  return server;
}

/**
 * Gives the test file a server without records. The properties are set in `beforeAll`.
 * Without `configOverrides`, a worker's consecutive files reuse one server.
 */
export function useTestServer(configOverrides?) {
  return configOverrides ? useDedicatedServer(configOverrides) : useSharedServer();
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
