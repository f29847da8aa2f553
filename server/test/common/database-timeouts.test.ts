import { EventEmitter, once } from 'node:events';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { SYSTEM_ACTOR } from '../../src/common/access/actor.js';
import { BULK_TIMEOUTS, NO_TIMEOUTS } from '../../src/common/database/database-timeouts.js';
import { connectDatabase } from '../../src/common/database/database.js';
import { MAX_PARTITION_TRANSACTION_COUNT } from '../../src/common/database/transaction-limiter.js';
import { Config } from '../../src/common/config.js';
import { isConnectionError, isDatabaseTimeout } from '../../src/common/errors/database-errors.js';
import { createGarage } from '../factories/garages.js';
import {
  buildGuestBookingInput,
  createGuestRequest,
  sendGuestRequest,
} from '../factories/guest-bookings.js';
import { createJob, editJob } from '../factories/jobs.js';
import { PASSWORD } from '../factories/users.js';
import { createApiClient } from '../support/api-client.js';
import { startServer, useTestServer } from '../support/test-server.js';
import { WAIT_OPTIONS } from '../support/timeouts.js';
import { startDatabaseProxy } from '../support/database-proxy.js';

const RETRY_COUNT = 30;
const EDIT = { complaint: 'Squeaks' };

const server = useTestServer({ logLevel: 'silent' });
let admin;
let job;

beforeEach(async () => {
  admin = await createGarage(server);
  job = await createJob(admin);
});

function openDatabase(timeouts, databaseUrl = server.databaseUrl) {
  const database = connectDatabase(databaseUrl, server.clock, { ...NO_TIMEOUTS, ...timeouts });
  onTestFinished(() => database.pool.end());
  return database;
}

function runWithLock(lockSql, action) {
  return openDatabase({}).runTransaction(SYSTEM_ACTOR, async (client) => {
    await client.executeStatement(lockSql);
    return action();
  });
}

function runWithLockedJob(action) {
  return runWithLock(`SELECT FROM jobs WHERE id = '${job.id}' FOR UPDATE`, action);
}

describe('a locked job', () => {
  it('leaves connections for another garage while its own garage retries', async () => {
    const otherAdmin = await createGarage(server);
    const otherJob = await createJob(otherAdmin);
    const spy = vi.spyOn(server.database, 'runTransaction');
    onTestFinished(() => spy.mockRestore());
    let retries = Promise.resolve([]);

    const editedJob = await runWithLockedJob(async () => {
      retries = Promise.all(Array.from({ length: RETRY_COUNT }, () => editJob(admin, job, EDIT)));
      await vi.waitUntil(() => spy.mock.calls.length >= RETRY_COUNT, WAIT_OPTIONS);
      return editJob(otherAdmin, otherJob, EDIT);
    });

    expect(editedJob).toMatchObject(EDIT);
    expect(await retries).toHaveLength(RETRY_COUNT);
  });

  it('answers 503 after the lock timeout', async () => {
    const secondServer = await startServer(server.databaseUrl, {
      mediaDirectory: server.app.get(Config).mediaDirectory,
      databaseTimeouts: { ...BULK_TIMEOUTS, lockMs: 1000 },
    });
    onTestFinished(() => secondServer.app.close());

    const response = await runWithLockedJob(() =>
      fetch(`${secondServer.url}/jobs/${job.id}`, {
        method: 'PATCH',
        headers: { Authorization: `Bearer ${admin.token}`, 'Content-Type': 'application/json' },
        body: JSON.stringify(EDIT),
      }),
    );

    expect(response.status).toBe(503);
  });
});

describe('a locked location', () => {
  async function signInDuringRequests(requests) {
    const otherAdmin = await createGarage(server);
    const spy = vi.spyOn(server.database, 'runTransaction');
    onTestFinished(() => spy.mockRestore());
    const lockSql = `SELECT FROM locations WHERE id = '${admin.locationId}' FOR UPDATE`;
    let responses = Promise.resolve([]);
    const response = await runWithLock(lockSql, async () => {
      responses = Promise.all(requests.map((sendRequest) => sendRequest()));
      await vi.waitUntil(() => spy.mock.calls.length >= requests.length, WAIT_OPTIONS);
      return createApiClient(server)
        .post('/auth/login')
        .send({ email: otherAdmin.user.email, password: PASSWORD });
    });
    await responses;
    return response;
  }

  it('lets another garage sign in while a guest retries a cancellation', async () => {
    const { token } = await createGuestRequest(admin);
    const cancelBooking = () =>
      createApiClient(server).post(`/guest-bookings/${token}/cancellation`);

    const response = await signInDuringRequests(Array(RETRY_COUNT).fill(cancelBooking));

    expect(response.ok).toBe(true);
  });

  it('lets another garage sign in while guests wait to book', async () => {
    const requests = [];
    for (let index = 0; index < MAX_PARTITION_TRANSACTION_COUNT; index++) {
      const input = await buildGuestBookingInput(admin);
      requests.push(() => sendGuestRequest(admin, input));
    }

    const response = await signInDuringRequests(requests);

    expect(response.ok).toBe(true);
  });
});

it('answers 503 to the victim of a deadlock', async () => {
  // In a real deadlock, timing decides which transaction PostgreSQL rolls back.
  await server.database.executeStatement(`
    CREATE FUNCTION raise_deadlock() RETURNS trigger LANGUAGE plpgsql
      AS 'BEGIN RAISE deadlock_detected; END'`);
  onTestFinished(async () => {
    await server.database.executeStatement('DROP FUNCTION raise_deadlock CASCADE');
  });
  await server.database.executeStatement(`
    CREATE TRIGGER raise_deadlock BEFORE UPDATE OF complaint ON jobs
      FOR EACH ROW EXECUTE FUNCTION raise_deadlock()`);

  const response = await admin.patch(`/jobs/${job.id}`).send(EDIT);

  expect(response).toMatchObject({ status: 503, body: { code: 'SERVICE_UNAVAILABLE' } });
});

it('refuses a transaction that has waited for its partition beyond the lock timeout', async () => {
  const database = openDatabase({ lockMs: 60_000 });
  const emitter = new EventEmitter();
  const operation = vi.fn(() => once(emitter, 'release'));
  const results = Promise.allSettled(
    Array.from({ length: MAX_PARTITION_TRANSACTION_COUNT + 1 }, () =>
      database.runTransaction(SYSTEM_ACTOR, operation),
    ),
  );
  await vi.waitUntil(
    () => operation.mock.calls.length === MAX_PARTITION_TRANSACTION_COUNT,
    WAIT_OPTIONS,
  );
  const laterMs = performance.now() + 60_001;
  const spy = vi.spyOn(performance, 'now').mockReturnValue(laterMs);
  onTestFinished(() => spy.mockRestore());

  emitter.emit('release');

  expect((await results).at(-1)).toMatchObject({ reason: { code: 'SERVICE_UNAVAILABLE' } });
});

it('cancels a statement after the statement timeout', async () => {
  const database = openDatabase({ statementMs: 300 });

  await expect(database.executeStatement('SELECT pg_sleep(60)')).rejects.toSatisfy(
    isDatabaseTimeout,
  );
});

it('ends a transaction after the idle timeout', async () => {
  const database = openDatabase({ idleTransactionMs: 50 });
  const disconnection = new Promise((resolve) => {
    database.pool.on('connect', (connection) => connection.on('end', () => resolve(undefined)));
  });

  await expect(database.runTransaction(SYSTEM_ACTOR, () => disconnection)).rejects.toSatisfy(
    isConnectionError,
  );
});

it('applies the bulk timeouts only within a bulk transaction', async () => {
  const database = openDatabase({ statementMs: 50_000 });
  const readTimeout = (client) => client.queryRow('SHOW statement_timeout');

  expect([
    await database.runBulkTransaction(SYSTEM_ACTOR, readTimeout),
    await readTimeout(database),
  ]).toEqual([{ statementTimeout: '2min' }, { statementTimeout: '50s' }]);
});

describe('a frozen database', () => {
  it('fails a transaction after the client timeout, and discards its connection', async () => {
    const proxy = await startDatabaseProxy(server.databaseUrl);
    onTestFinished(() => {
      proxy.startOutage();
      proxy.server.close();
    });
    const database = openDatabase({ clientMs: 500 }, proxy.url);

    const transaction = database.runTransaction(SYSTEM_ACTOR, (client) => {
      proxy.dropTraffic();
      return client.executeStatement('SELECT 1');
    });

    await expect(transaction).rejects.toSatisfy(isConnectionError);
    expect(database.pool.totalCount).toBe(0);
  });

  it('makes /health answer 503', async () => {
    const config = server.app.get(Config);
    config.databaseTimeouts = { ...BULK_TIMEOUTS, clientMs: 200 };
    onTestFinished(() => {
      config.databaseTimeouts = BULK_TIMEOUTS;
    });

    const response = await runWithLock('LOCK migrations', () => admin.get('/health'));

    expect(response.status).toBe(503);
  });
});
