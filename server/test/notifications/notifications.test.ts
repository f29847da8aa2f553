import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createGarage } from '../factories/garages.js';
import { advanceJob, createJob, createOwnerJob } from '../factories/jobs.js';
import { createOwner } from '../factories/users.js';
import { listAllItems, readBody } from '../support/api-client.js';
import { listSentMessages, useTestServer } from '../support/test-server.js';

const server = useTestServer();
let admin;

beforeEach(async () => {
  admin = await createGarage(server);
});

describe('a customer without an account', () => {
  it('receives an SMS with the job number, stage and tracking link', async () => {
    const job = await advanceJob(admin, await createJob(admin), 'ready');

    const messages = await listSentMessages(server, job.customerPhone);

    expect(messages.map((message) => message.text)).toContain(
      `Northside Auto: Honda Civic - Job JC-000001 is ready for pickup. ${job.trackingUrl}`,
    );
  });

  it('receives nothing after refusing SMS', async () => {
    const job = await createJob(admin, { customer: { isSmsRefused: true } });

    expect(await listSentMessages(server, job.customerPhone)).toEqual([]);
  });
});

describe('a linked owner', () => {
  let owner;
  let pushToken;

  beforeEach(async () => {
    owner = await createOwner(server);
    pushToken = randomUUID();
    await readBody(owner.put('/me/push-token').send({ pushToken }));
  });

  it('receives each stage in the app, newest first', async () => {
    await advanceJob(admin, await createOwnerJob(admin, owner), 'inspection');

    expect(await listAllItems(owner, '/me/notifications', { limit: 1 })).toMatchObject([
      { text: 'Job JC-000001 is in inspection.' },
      { text: 'Job JC-000001 has been received.' },
    ]);
  });

  it('receives a push that refers to the job', async () => {
    const job = await createOwnerJob(admin, owner);

    expect(await listSentMessages(server, pushToken)).toMatchObject([{ refId: job.id }]);
  });

  it('receives no push after signing out', async () => {
    await readBody(owner.post('/auth/logout'));

    await createOwnerJob(admin, owner);

    expect(await listSentMessages(server, pushToken)).toEqual([]);
  });

  it('receives no push on a device that another user now uses', async () => {
    await readBody(admin.put('/me/push-token').send({ pushToken }));

    await createOwnerJob(admin, owner);

    expect(await listSentMessages(server, pushToken)).toEqual([]);
  });

  it.each([
    [false, 0],
    [true, 1],
  ])('with smsOptIn %s receives %i SMS', async (smsOptIn, expectedCount) => {
    await readBody(owner.patch('/me').send({ smsOptIn }));

    const job = await createOwnerJob(admin, owner);

    const messages = await listSentMessages(server, owner.user.phone);
    expect(messages.filter((message) => message.text.includes(job.number))).toHaveLength(
      expectedCount,
    );
  });

  it("marks one job's notifications read", async () => {
    const { id, customerId, vehicleId } = await createOwnerJob(admin, owner);
    await createJob(admin, { customerId, vehicleId });

    await readBody(owner.post('/me/notifications/read').send({ refId: id }));

    expect(await readBody(owner.get('/me/notifications/unread-count'))).toEqual({ unreadCount: 1 });
  });
});
