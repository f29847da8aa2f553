import { beforeEach, expect, it, vi } from 'vitest';
import { createGarage } from '../factories/garages.js';
import { advanceJob, createJob } from '../factories/jobs.js';
import { readBody } from '../support/api-client.js';
import { waitForDueTasks } from '../support/task-queue.js';
import { drainTaskQueue, listSentMessages, useTestServer } from '../support/test-server.js';
import { WAIT_OPTIONS } from '../support/timeouts.js';
import { listJobDeliveries } from './job-deliveries.js';

const GATEWAY_ERROR = new Error('Gateway responded with status 500');

const server = useTestServer();
let admin;
let sendSms;

beforeEach(async () => {
  admin = await createGarage(server);
  await drainTaskQueue(server);
  sendSms = vi.spyOn(server.outbox.fakeSenders.smsSender, 'send');
});

async function createJobWithFailedSms() {
  sendSms.mockRejectedValue(GATEWAY_ERROR);
  const job = await createJob(admin);
  const [delivery] = await listJobDeliveries(admin, job);
  sendSms.mockRestore();
  return { job, resendPath: `/jobs/${job.id}/notifications/${delivery.id}/resend` };
}

/** Moves a job to its second stage while the gateway holds the first SMS unanswered. */
async function moveStageDuringSend() {
  let settleSend;
  sendSms.mockImplementationOnce(() => new Promise((resolve) => (settleSend = resolve)));
  const job = await createJob(admin);
  await vi.waitUntil(() => settleSend, WAIT_OPTIONS);
  await advanceJob(admin, job, 'inspection');
  await waitForDueTasks(server, { runningTaskCount: 1 });
  return { job, settleSend };
}

it('sends the messages of consecutive stages in order', async () => {
  const job = await advanceJob(admin, await createJob(admin), 'ready');

  const messages = await listSentMessages(server, job.customerPhone);

  const expectedTexts = (await listJobDeliveries(admin, job)).map(({ text }) => text).toReversed();
  expect(messages.map(({ text }) => text)).toEqual(expectedTexts);
});

it('cancels the retry of a stage message when a newer one is sent', async () => {
  sendSms.mockRejectedValueOnce(GATEWAY_ERROR);
  const job = await createJob(admin);
  await waitForDueTasks(server);

  await advanceJob(admin, job, 'inspection');
  await waitForDueTasks(server);

  expect(await listJobDeliveries(admin, job)).toMatchObject([
    { status: 'sent' },
    { status: 'failed', failureReason: 'superseded', canResend: false },
  ]);
  expect(sendSms).toHaveBeenCalledTimes(2);
});

it('delays a stage message until the gateway has answered the previous one', async () => {
  const { job, settleSend } = await moveStageDuringSend();
  const sendCount = sendSms.mock.calls.length;

  settleSend();

  expect(sendCount).toBe(1);
  expect(await listJobDeliveries(admin, job)).toMatchObject([
    { status: 'sent' },
    { status: 'sent' },
  ]);
});

it('sends a delayed stage message as soon as the previous one fails', async () => {
  const { job, settleSend } = await moveStageDuringSend();

  settleSend(Promise.reject(GATEWAY_ERROR));
  await waitForDueTasks(server);

  expect(await listJobDeliveries(admin, job)).toMatchObject([
    { status: 'sent' },
    { failureReason: 'superseded' },
  ]);
});

it('does not resend a stage message after a newer one', async () => {
  const { job, resendPath } = await createJobWithFailedSms();

  await advanceJob(admin, job, 'inspection');

  expect((await admin.post(resendPath)).status).toBe(404);
});

it('does not resend a stage message after a stage without SMS', async () => {
  const { job, resendPath } = await createJobWithFailedSms();
  await readBody(admin.patch(`/garages/${admin.garage.id}`).send({ smsStages: ['ready'] }));

  await advanceJob(admin, job, 'inspection');

  expect((await admin.post(resendPath)).status).toBe(404);
});
