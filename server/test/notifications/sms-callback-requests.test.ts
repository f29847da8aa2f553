import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { SMS_CALLBACK_SECRET } from '../../dev/sms-callback-secret.js';
import {
  createSmsCallbackConfig,
  smsCallbackEnvironmentSchema,
} from '../../src/common/sms-callback-environment.js';
import { createGarage } from '../factories/garages.js';
import { createJob } from '../factories/jobs.js';
import { requestSmsCallback } from '../factories/sms-callbacks.js';
import { listAllItems, readBody } from '../support/api-client.js';
import { listSentMessages, startServer, useTestServer } from '../support/test-server.js';

const server = useTestServer();

async function startServerWith(variables) {
  const smsCallbacks = createSmsCallbackConfig(smsCallbackEnvironmentSchema.parse(variables));
  const otherServer = await startServer(server.databaseUrl, { smsCallbacks });
  onTestFinished(() => otherServer.app.close());
  return otherServer;
}

describe.each(['receipts', 'replies'])('/sms-callbacks/%s', (callbackName) => {
  it.each([undefined, '', 'wrong'])('answers 401 to the secret %j', async (secret) => {
    expect((await requestSmsCallback(server, callbackName, { secret })).status).toBe(401);
  });
});

it('answers 404 without SMS_CALLBACK_SECRET', async () => {
  const response = await requestSmsCallback(await startServerWith({}), 'replies', { secret: '' });

  expect(response.status).toBe(404);
});

it('names a missing field', async () => {
  const { status, body } = await requestSmsCallback(server, 'replies', { text: 'Yes' });

  expect([status, Object.keys(body.fieldErrors)]).toEqual([400, ['senderPhone']]);
});

it('accepts the secret as a bearer token', async () => {
  const query = { secret: undefined, id: '1', status: 'queued' };

  const response = await requestSmsCallback(server, 'receipts', query).auth(SMS_CALLBACK_SECRET, {
    type: 'bearer',
  });

  expect(response.status).toBe(200);
});

describe('a POST', () => {
  let admin;
  let job;
  let sms;

  beforeEach(async () => {
    admin = await createGarage(server);
    job = await createJob(admin);
    [sms] = await listSentMessages(server, job.customerPhone);
  });

  it('has its reply read from a form', async () => {
    const form = { senderPhone: sms.recipient, text: 'Yes' };

    await readBody(requestSmsCallback(server, 'replies', {}, 'post').type('form').send(form));

    expect(await listAllItems(admin, `/jobs/${job.id}/messages`)).toMatchObject([{ text: 'Yes' }]);
  });

  it('has its reply read from the configured JSON paths', async () => {
    const otherServer = await startServerWith({
      SMS_CALLBACK_SECRET,
      SMS_REPLY_PHONE_FIELD: 'payload.sender',
      SMS_REPLY_TEXT_FIELD: 'payload.message',
    });
    const body = { id: 'event-1', payload: { sender: sms.recipient, message: 'Yes' } };

    await readBody(requestSmsCallback(otherServer, 'replies', {}, 'post').send(body));

    expect(await listAllItems(admin, `/jobs/${job.id}/messages`)).toMatchObject([{ text: 'Yes' }]);
  });

  it('has its receipt read with the configured JSON paths and statuses', async () => {
    const otherServer = await startServerWith({
      SMS_CALLBACK_SECRET,
      SMS_RECEIPT_ID_FIELD: 'payload.messageId',
      SMS_RECEIPT_STATUS_FIELD: 'event',
      SMS_DELIVERED_STATUSES: 'sms:delivered',
    });
    const body = { id: 'event-1', event: 'sms:delivered', payload: { messageId: sms.messageId } };

    await readBody(requestSmsCallback(otherServer, 'receipts', {}, 'post').send(body));

    const { deliveries } = await readBody(admin.get(`/jobs/${job.id}/activity`));
    expect(deliveries).toMatchObject([{ receiptStatus: 'delivered' }]);
  });
});
