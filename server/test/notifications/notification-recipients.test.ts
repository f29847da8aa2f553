import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createGarage } from '../factories/garages.js';
import { advanceJob, createJob, createOwnerJob } from '../factories/jobs.js';
import { confirmPhone, createOwner, generatePhone } from '../factories/users.js';
import { readBody } from '../support/api-client.js';
import { drainTaskQueue, listSentMessages, useTestServer } from '../support/test-server.js';

const GATEWAY_ERROR = new Error('Gateway responded with status 500');

const server = useTestServer();
let admin;

beforeEach(async () => {
  admin = await createGarage(server);
});

async function listJobSms(phone) {
  const messages = await listSentMessages(server, phone);
  return messages.filter((message) => message.text.includes('JC-000001'));
}

it.each([
  ['correct the number', { phone: generatePhone() }],
  ['record a refusal', { isSmsRefused: true }],
])('does not retry an SMS after staff %s', async (_action, update) => {
  const job = await createJob(admin);
  const expectedMessages = await listJobSms(job.customerPhone);
  vi.spyOn(server.outbox.fakeSenders.smsSender, 'send').mockImplementationOnce(async () => {
    await readBody(admin.patch(`/customers/${job.customerId}`).send(update));
    throw GATEWAY_ERROR;
  });

  await advanceJob(admin, job, 'inspection');

  expect(await listJobSms(job.customerPhone)).toEqual(expectedMessages);
});

it('does not offer to resend a push to a device that has signed out', async () => {
  const owner = await createOwner(server);
  await readBody(owner.put('/me/push-token').send({ pushToken: 'shared-device' }));
  vi.spyOn(server.outbox.fakeSenders.pushSender, 'send').mockRejectedValue(GATEWAY_ERROR);
  const job = await createOwnerJob(admin, owner);
  await drainTaskQueue(server);

  await readBody(owner.post('/auth/logout'));

  const { deliveries } = await readBody(admin.get(`/jobs/${job.id}/activity`));
  expect(deliveries).toMatchObject([{ status: 'failed', canResend: false }]);
});

describe('after an owner who chose SMS changes their number', () => {
  let owner;
  let job;
  let newPhone;

  beforeEach(async () => {
    owner = await createOwner(server);
    job = await createOwnerJob(admin, owner);
    newPhone = generatePhone();
    await readBody(owner.patch('/me').send({ phone: newPhone, smsOptIn: true }));
  });

  it.each([
    ['previous', () => job.customerPhone],
    ['unconfirmed', () => newPhone],
  ])('sends no SMS to the %s number', async (_description, getPhone) => {
    await advanceJob(admin, job, 'inspection');

    expect(await listJobSms(getPhone())).toEqual([]);
  });

  it('sends the SMS to the new number once it is confirmed', async () => {
    await confirmPhone(owner);

    await advanceJob(admin, job, 'inspection');

    expect(await listJobSms(newPhone)).toHaveLength(1);
  });
});
