import { randomUUID } from 'node:crypto';
import { Logger } from '@nestjs/common';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { Metrics } from '../../src/common/metrics/metrics.service.js';
import { enqueueTasks } from '../../src/common/tasks/tasks.repository.js';
import { insertSmsBlock } from '../../src/notifications/callbacks/sms-blocks.repository.js';
import { createGarage } from '../factories/garages.js';
import { requestBookingCode } from '../factories/guest-bookings.js';
import { createJob } from '../factories/jobs.js';
import { sendStaffMessage } from '../factories/messages.js';
import { requestInvite } from '../factories/staff.js';
import { generatePhone, PASSWORD } from '../factories/users.js';
import { readBody } from '../support/api-client.js';
import { waitForDueTasks } from '../support/task-queue.js';
import { drainTaskQueue, listSentMessages, useDedicatedServer } from '../support/test-server.js';
import { WAIT_OPTIONS } from '../support/timeouts.js';

const GATEWAY_ERROR = new Error('Gateway responded with status 500');

const server = useDedicatedServer();
let admin;
let sendSms;
let sendMail;

beforeEach(async () => {
  admin = await createGarage(server);
  await drainTaskQueue(server);
  const { smsSender, mailSender } = server.outbox.fakeSenders;
  sendSms = vi.spyOn(smsSender, 'send').mockRejectedValue(GATEWAY_ERROR);
  sendMail = vi.spyOn(mailSender, 'send').mockRejectedValue(GATEWAY_ERROR);
});

function enqueueRecoveryTask() {
  return enqueueTasks(server.database, 'enqueue_stalled_deliveries', [randomUUID()]);
}

/** Runs the waiting retry at once, and returns the delay that it had in seconds. */
async function skipRetryDelay() {
  await waitForDueTasks(server);
  const { id, delaySeconds } = await server.database.queryRow(
    'SELECT id, extract(epoch FROM run_at - created_at) AS delay_seconds FROM graphile_worker.jobs',
  );
  await server.database.executeStatement(
    `SELECT graphile_worker.reschedule_jobs($1, run_at => now()), pg_notify('jobs:insert', '')`,
    [[id]],
  );
  return delaySeconds;
}

it('spreads three retries over five minutes', async () => {
  await createJob(admin);

  const delays = [await skipRetryDelay(), await skipRetryDelay(), await skipRetryDelay()];

  expect(delays).toEqual([30, 90, 180]);
});

it('does not treat a message that waits for its retry as stalled', async () => {
  await createJob(admin);
  await waitForDueTasks(server);
  server.clock.advanceMinutes(2);

  await enqueueRecoveryTask();
  await waitForDueTasks(server);

  expect(sendSms).toHaveBeenCalledOnce();
});

it.each([
  ['a stage SMS', () => createJob(admin)],
  ['a phone code', () => readBody(admin.post('/me/phone/code'))],
  ['a booking code', () => readBody(requestBookingCode(admin, generatePhone()))],
  ['an invite', () => readBody(requestInvite(admin))],
  [
    'a reset code',
    () => readBody(admin.post('/auth/password-reset/code').send({ email: admin.user.email })),
  ],
  [
    'an email code',
    () =>
      readBody(admin.post('/me/email/code').send({ email: 'new@example.com', password: PASSWORD })),
  ],
])('repeats %s unchanged in every attempt', async (_name, enqueueMessage) => {
  await enqueueMessage();
  await drainTaskQueue(server);

  const [firstCall, ...retryCalls] = [...sendSms.mock.calls, ...sendMail.mock.calls];
  expect(retryCalls).toEqual([firstCall, firstCall, firstCall]);
});

it('resends a failed SMS with a new message ID', async () => {
  const job = await createJob(admin);
  await drainTaskQueue(server);
  const [[, , firstMessageId]] = sendSms.mock.calls;
  sendSms.mockRestore();

  await readBody(admin.post(`/jobs/${job.id}/notifications/${firstMessageId}/resend`));

  const [{ messageId }] = await listSentMessages(server, job.customerPhone);
  expect(messageId).not.toBe(firstMessageId);
});

it('does not retry an expired code', async () => {
  await readBody(admin.post('/me/phone/code'));
  await waitForDueTasks(server);

  server.clock.advanceMinutes(10);
  await drainTaskQueue(server);

  expect(sendSms).toHaveBeenCalledOnce();
});

it.each([
  ['a phone code', () => admin.post('/me/phone/code')],
  ['a booking code', () => requestBookingCode(admin, generatePhone())],
])('does not retry %s after its number has replied STOP', async (_name, requestCode) => {
  await readBody(requestCode());
  await waitForDueTasks(server);
  const [[phone]] = sendSms.mock.calls;

  await insertSmsBlock(server.database, phone, server.clock.getCurrentTime());
  await drainTaskQueue(server);

  expect(sendSms).toHaveBeenCalledOnce();
});

it('sends a code whose task stays locked', async () => {
  let settleSend;
  sendSms
    .mockReset()
    .mockImplementationOnce(() => new Promise((resolve) => (settleSend = resolve)));
  await readBody(admin.post('/me/phone/code'));
  await vi.waitUntil(() => settleSend, WAIT_OPTIONS);
  await server.database.executeStatement(
    `UPDATE graphile_worker._private_jobs SET locked_at = locked_at - interval '1 minute'`,
  );

  await enqueueRecoveryTask();
  await waitForDueTasks(server, { runningTaskCount: 1 });
  settleSend();

  expect(sendSms).toHaveBeenCalledTimes(2);
});

it('logs the cause of each failed attempt without the recipient', async () => {
  const logWarning = vi.spyOn(Logger.prototype, 'warn');

  const job = await createJob(admin);
  await drainTaskQueue(server);

  const log = logWarning.mock.calls.join('\n');
  expect(log.match(/status 500/g)).toHaveLength(4);
  expect(log).not.toContain(job.customerPhone);
});

it('counts each failed attempt in the metrics', async () => {
  const { registry } = server.app.get(Metrics);
  registry.resetMetrics();

  await createJob(admin);
  await drainTaskQueue(server);

  expect(await registry.metrics()).toContain('baylight_failed_sends_total{channel="sms"} 4');
});

it('sends one SMS for the messages that follow a failed "new message" SMS', async () => {
  const job = await createJob(admin);
  await sendStaffMessage(admin, job);
  await drainTaskQueue(server);
  sendSms.mockRestore();

  await sendStaffMessage(admin, job);
  await sendStaffMessage(admin, job);

  expect(await listSentMessages(server, job.customerPhone)).toMatchObject([
    { text: expect.stringContaining('New message') },
  ]);
});

describe('the sendStatus of an invite', () => {
  let invite;

  beforeEach(async () => {
    invite = await readBody(requestInvite(admin));
  });

  async function getSendStatus() {
    const { items } = await readBody(admin.get('/staff/invites'));
    return items.find(({ id }) => id === invite.id).sendStatus;
  }

  it('is pending while retries remain', async () => {
    await waitForDueTasks(server);

    expect(await getSendStatus()).toBe('pending');
  });

  it('is failed after the last retry', async () => {
    await drainTaskQueue(server);

    expect(await getSendStatus()).toBe('failed');
  });

  it('is sent after a successful resend', async () => {
    await drainTaskQueue(server);
    sendMail.mockRestore();

    await readBody(admin.post(`/staff/invites/${invite.id}/resend`));
    await drainTaskQueue(server);

    expect(await getSendStatus()).toBe('sent');
  });
});
