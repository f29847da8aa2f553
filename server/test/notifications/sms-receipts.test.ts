import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { createGarage } from '../factories/garages.js';
import { createJob, reloadJob } from '../factories/jobs.js';
import { sendSmsReceipt } from '../factories/sms-callbacks.js';
import { readBody } from '../support/api-client.js';
import { listSentMessages, useTestServer } from '../support/test-server.js';
import { listJobDeliveries } from './job-deliveries.js';

const server = useTestServer();
let admin;
let job;
let messageId;

async function getLastMessageId() {
  return (await listSentMessages(server, job.customerPhone)).at(-1).messageId;
}

beforeEach(async () => {
  admin = await createGarage(server);
  job = await createJob(admin);
  messageId = await getLastMessageId();
});

async function getDelivery(smsJob = job) {
  return (await listJobDeliveries(admin, smsJob))[0];
}

async function resendUndeliveredSms() {
  await sendSmsReceipt(server, messageId, 'undelivered');
  await readBody(admin.post(`/jobs/${job.id}/notifications/${messageId}/resend`));
}

function mockSmsSender(sendSms) {
  const spy = vi.spyOn(server.outbox.fakeSenders.smsSender, 'send').mockImplementation(sendSms);
  onTestFinished(() => spy.mockRestore());
  return spy;
}

it('marks an SMS as delivered', async () => {
  await sendSmsReceipt(server, messageId, 'DELIVERED');

  expect(await getDelivery()).toMatchObject({ status: 'sent', receiptStatus: 'delivered' });
});

it('offers to resend an undelivered SMS', async () => {
  await sendSmsReceipt(server, messageId, 'failed');

  expect(await getDelivery()).toMatchObject({ receiptStatus: 'undelivered', canResend: true });
});

it('warns on the job after an undelivered SMS', async () => {
  await sendSmsReceipt(server, messageId, 'undelivered');

  expect((await reloadJob(admin, job)).unreachableReason).toBe('sms_failed');
});

it.each([
  ['delivered', 'undelivered'],
  ['undelivered', 'delivered'],
])('is delivered after the receipts %s and %s', async (firstStatus, secondStatus) => {
  await sendSmsReceipt(server, messageId, firstStatus);
  await sendSmsReceipt(server, messageId, secondStatus);

  expect(await getDelivery()).toMatchObject({ status: 'sent', receiptStatus: 'delivered' });
});

it('ignores an intermediate status', async () => {
  await sendSmsReceipt(server, messageId, 'queued');

  expect(await getDelivery()).toMatchObject({ status: 'sent', receiptStatus: null });
});

it('ignores an unknown ID', async () => {
  await sendSmsReceipt(server, randomUUID(), 'delivered');
  await sendSmsReceipt(server, 'not-a-uuid', 'delivered');

  expect((await getDelivery()).receiptStatus).toBeNull();
});

it('keeps a receipt that arrives before the gateway answers', async () => {
  mockSmsSender((_phone, _text, id) => sendSmsReceipt(server, id, 'undelivered'));

  const delivery = await getDelivery(await createJob(admin));

  expect(delivery).toMatchObject({ status: 'failed', receiptStatus: 'undelivered' });
});

it('does not retry a delivered SMS whose request timed out', async () => {
  const sendSms = mockSmsSender(async (_phone, _text, id) => {
    await sendSmsReceipt(server, id, 'delivered');
    throw new Error('Gateway request timed out');
  });

  const delivery = await getDelivery(await createJob(admin));

  expect([sendSms.mock.calls.length, delivery.status]).toEqual([1, 'sent']);
});

it('ignores a repeated receipt of the first attempt after a resend', async () => {
  await resendUndeliveredSms();

  await sendSmsReceipt(server, messageId, 'undelivered');

  expect(await getDelivery()).toMatchObject({ status: 'sent', receiptStatus: null });
});

it('accepts the receipt of a resent SMS', async () => {
  await resendUndeliveredSms();

  await sendSmsReceipt(server, await getLastMessageId(), 'delivered');

  expect((await getDelivery()).receiptStatus).toBe('delivered');
});
