// One file, so that the suites run in sequence and at most two processes hold connections.
import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { enqueueTasks } from '../src/common/tasks/tasks.repository.js';
import { importFile, requestImport } from '../test/factories/imports.js';
import {
  buildJobInput,
  createJob,
  getTrackingToken,
  requestStageMove,
} from '../test/factories/jobs.js';
import { uploadMedia } from '../test/factories/media.js';
import { buildSignUpInput, PASSWORD, signUpUser } from '../test/factories/users.js';
import { createApiClient, readBody } from '../test/support/api-client.js';
import { interruptRequest } from '../test/support/concurrent-requests.js';
import { openSocket, subscribeToChanges } from '../test/support/live-client.js';
import { readPdfText } from '../test/support/pdf-text.js';
import { drainTaskQueue } from '../test/support/test-server.js';
import { WAIT_OPTIONS } from '../test/support/timeouts.js';
import {
  countTasks,
  GATEWAY_TOKEN,
  listSmsStatuses,
  NODE_ARGUMENTS,
  useServerProcesses,
} from './support/server-processes.js';

const SMS_WORKER_COUNT = 8;
const RECOVERY_TASK_NAME = 'enqueue_stalled_deliveries';

function requestJob(admin) {
  return admin.post('/jobs').send(buildJobInput(admin));
}

function requestNextStage(admin, job) {
  return requestStageMove(admin, job, job.stageSequence[1]);
}

/** Opens `jobCount` jobs, and waits until the gateway holds the SMS of each unanswered. */
async function blockSmsWorkers({ admin, gateway }, jobCount) {
  gateway.setStatus(null);
  const jobs = await Promise.all(Array.from({ length: jobCount }, () => createJob(admin)));
  await vi.waitUntil(() => gateway.pendingResponses.length >= jobCount, WAIT_OPTIONS);
  return jobs;
}

/** Ages the notifications past the stall timeout, and enqueues the scheduled recovery task. */
async function recoverStalledDeliveries({ database }) {
  await database.executeStatement(
    `UPDATE notifications SET enqueued_at = enqueued_at - interval '1 minute'`,
  );
  await enqueueTasks(database, RECOVERY_TASK_NAME, [randomUUID()]);
}

describe('SIGKILL of one of two servers during writes', () => {
  const CLIENT_COUNT = 4;
  const JOBS_PER_CLIENT = 10;
  const fixture = useServerProcesses(2);
  const acknowledgedIds = [];
  let retryCount = 0;

  async function writeJobs() {
    const { admin, servers } = fixture;
    const fallbackClient = createApiClient(servers[1], admin.token);
    for (let index = 0; index < JOBS_PER_CLIENT; index += 1) {
      const [key, input] = [randomUUID(), buildJobInput(admin)];
      const postJob = (client) =>
        readBody(client.post('/jobs').set('Idempotency-Key', key).send(input));
      const job = await postJob(admin).catch(() => {
        retryCount += 1;
        return postJob(fallbackClient);
      });
      acknowledgedIds.push(job.id);
      if (acknowledgedIds.length === (CLIENT_COUNT * JOBS_PER_CLIENT) / 2) {
        servers[0].childProcess.kill('SIGKILL');
      }
    }
  }

  beforeAll(async () => {
    fixture.gateway.setStatus(null);
    await Promise.all(Array.from({ length: CLIENT_COUNT }, writeJobs));
    fixture.gateway.setStatus(200);
  });

  it('stores each acknowledged write exactly once', async () => {
    const jobs = await fixture.database.queryRows('SELECT id FROM jobs');

    expect(retryCount).toBeGreaterThan(0);
    expect(new Set(jobs.map((job) => job.id))).toEqual(new Set(acknowledgedIds));
  });

  it('leaves no gap in the job numbers', async () => {
    const jobs = await fixture.database.queryRows('SELECT sequence_number FROM jobs ORDER BY 1');

    expect(jobs).toEqual(acknowledgedIds.map((_id, index) => ({ sequenceNumber: index + 1 })));
  });

  it('sends the notifications that the killed process had locked', async () => {
    expect(await listSmsStatuses(fixture)).toContain('pending');

    await recoverStalledDeliveries(fixture);

    await expect.poll(() => listSmsStatuses(fixture)).toEqual(['sent']);
  });
});

describe('a database outage', () => {
  const fixture = useServerProcesses();

  beforeEach(() => fixture.proxy.endOutage());

  it('disconnects live clients afterwards, and resumes their updates', async () => {
    const { admin, proxy } = fixture;
    const credentials = { sessionToken: admin.token };
    const { socket } = await subscribeToChanges(admin.server, credentials);

    proxy.startOutage();
    proxy.endOutage();
    await once(socket, 'close');
    const { changes } = await subscribeToChanges(admin.server, credentials);
    const job = await createJob(admin);

    await expect.poll(() => changes).toContainEqual({ resource: 'job', id: job.id });
  });

  it('restarts the task runner after it failed to store a result', async () => {
    await drainTaskQueue(fixture);
    await blockSmsWorkers(fixture, 1);

    fixture.proxy.startOutage();
    fixture.gateway.setStatus(200);
    await expect.poll(() => fixture.log).toContain('Runner stopping');
    fixture.proxy.endOutage();
    await recoverStalledDeliveries(fixture);

    await expect.poll(() => listSmsStatuses(fixture)).toEqual(['sent']);
  });

  it('answers 503 to an interrupted transaction, and rolls it back', async () => {
    const { admin, database, proxy } = fixture;
    const jobCount = await database.executeStatement('SELECT FROM jobs');

    const response = await interruptRequest(fixture, requestJob(admin), () => proxy.startOutage());

    expect(response.status).toBe(503);
    expect(await database.executeStatement('SELECT FROM jobs')).toBe(jobCount);
  });

  it.each(['/health', '/me'])('answers 503 to %s until the outage ends', async (path) => {
    fixture.proxy.startOutage();
    expect((await fixture.admin.get(path)).status).toBe(503);

    fixture.proxy.endOutage();
    expect((await fixture.admin.get(path)).status).toBe(200);
  });

  it('tells a new live client to try again later', async () => {
    fixture.proxy.startOutage();

    const socket = await openSocket(fixture.admin.server, { sessionToken: fixture.admin.token });
    const [closeCode] = await once(socket, 'close');

    expect(closeCode).toBe(1013);
  });
});

describe('a faulty SMS gateway', () => {
  const fixture = useServerProcesses();

  beforeEach(async () => {
    fixture.gateway.setStatus(200);
    await drainTaskQueue(fixture);
  });

  it('does not block a stage move', async () => {
    const [job] = await blockSmsWorkers(fixture, SMS_WORKER_COUNT);

    expect((await requestNextStage(fixture.admin, job)).ok).toBe(true);
    expect(fixture.log).not.toContain('TimeoutError');
  });

  it('does not block other tasks', async () => {
    await blockSmsWorkers(fixture, SMS_WORKER_COUNT);

    await enqueueTasks(fixture.database, RECOVERY_TASK_NAME, [randomUUID()]);

    await expect.poll(() => countTasks(fixture, RECOVERY_TASK_NAME)).toBe(0);
    expect(fixture.log).not.toContain('TimeoutError');
  });

  it('shows staff the failure after three retries', async () => {
    const { admin, gateway } = fixture;
    gateway.setStatus(500);

    const job = await createJob(admin);
    await drainTaskQueue(fixture);

    const { deliveries } = await readBody(admin.get(`/jobs/${job.id}/activity`));
    expect(deliveries).toMatchObject([{ status: 'failed', failureReason: 'gateway_error' }]);
    expect(gateway.messages.filter(({ text }) => text.includes(job.number))).toHaveLength(4);
  });

  it('logs the cause of an internal error with the requestId of its response', async () => {
    const { admin, database } = fixture;
    await database.executeStatement(
      `ALTER TABLE users ADD CONSTRAINT name_fault CHECK (name <> 'Rejected')`,
    );

    const { body } = await admin.patch('/me').send({ name: 'Rejected' }).expect(500);

    await expect
      .poll(() => fixture.log)
      .toMatch(new RegExp(`"requestId":"${body.requestId}".*name_fault`));
  });

  it('logs failed tasks and requests without a password, token or code', async () => {
    const { admin, database, gateway } = fixture;
    gateway.setStatus(500);
    const owner = await signUpUser(admin.server);
    await readBody(owner.post('/me/phone/code'));
    await drainTaskQueue(fixture);
    const [code] = gateway.messages.at(-1).text.match(/^\d{6}/);
    const trackingToken = getTrackingToken(await createJob(admin));
    await admin.get(`/unknown/${trackingToken}`).expect(404);
    await admin.post('/auth/login').type('json').send(`{"password":${PASSWORD}}`).expect(400);
    await drainTaskQueue(fixture);
    await database.executeStatement(
      'ALTER TABLE users ADD CONSTRAINT fault CHECK (false) NOT VALID',
    );
    await admin.post('/auth/signup').send(buildSignUpInput()).expect(500);

    await expect.poll(() => fixture.log).toContain('"statusCode":500');
    for (const secret of [PASSWORD, owner.token, admin.token, trackingToken, GATEWAY_TOKEN]) {
      expect(fixture.log).not.toContain(secret);
    }
    expect(fixture.log).not.toMatch(new RegExp(`\\b${code}\\b|Failing row`));
  });
});

describe('the worker threads of a production process', () => {
  const fixture = useServerProcesses();

  it('parse an import', async () => {
    const result = await importFile(fixture.admin, 'customers', 'Name,Phone\nMei,6475550121');

    expect(result.createdCount).toBe(1);
  });

  it("return a parser's error with its code and fields", async () => {
    const { body } = await requestImport(fixture.admin, 'customers', 'Phone\n1').expect(400);

    expect(body).toMatchObject({
      code: 'MISSING_COLUMNS',
      fieldErrors: { name: 'Expected a column' },
    });
  });

  it('render a PDF with a logo', async () => {
    const { admin } = fixture;
    const { id: logoMediaId } = await uploadMedia(admin);
    await readBody(admin.patch(`/garages/${admin.garage.id}`).send({ logoMediaId }));
    const job = await createJob(admin);

    expect(await readPdfText(admin.get(`/jobs/${job.id}/job-sheet/pdf`))).toContain(job.complaint);
  });
});

describe('SIGTERM', () => {
  const fixture = useServerProcesses();
  let response;

  beforeAll(async () => {
    const { admin, gateway } = fixture;
    const [job] = await blockSmsWorkers(fixture, 1);
    response = await interruptRequest(fixture, requestNextStage(admin, job), async () => {
      admin.server.childProcess.kill('SIGTERM');
      await vi.waitUntil(async () => (await admin.get('/health')).status === 503, WAIT_OPTIONS);
      gateway.setStatus(200);
      await vi.waitUntil(
        () =>
          admin.get('/health').then(
            () => false,
            () => true,
          ),
        WAIT_OPTIONS,
      );
    });
    await admin.server.stopServer();
  });

  it('completes the request in progress', () => {
    expect(response.ok).toBe(true);
  });

  it('completes the task in progress', async () => {
    expect(await listSmsStatuses(fixture)).toContain('sent');
  });
});

it('refuses an invalid variable by name, without its value', () => {
  const { status, stderr } = spawnSync(process.execPath, NODE_ARGUMENTS, {
    env: { SIGNING_SECRET: 'short-secret' },
    encoding: 'utf8',
  });

  expect(status).toBe(1);
  expect(stderr).toContain('SIGNING_SECRET');
  expect(stderr).not.toContain('short-secret');
});
