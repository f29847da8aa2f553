import { beforeEach, describe, expect, it } from 'vitest';
import { createGarage } from '../factories/garages.js';
import {
  advanceJob,
  createJob,
  createOwnerJob,
  getTrackingToken,
  reloadJob,
} from '../factories/jobs.js';
import { sendOwnerMessage, sendStaffMessage } from '../factories/messages.js';
import { createShareToken } from '../factories/share-links.js';
import { createLocation, createStaffMember } from '../factories/staff.js';
import { createOwner } from '../factories/users.js';
import { createApiClient, listAllItems, readBody } from '../support/api-client.js';
import { subscribeToChanges } from '../support/live-client.js';
import { listSentMessages, useTestServer } from '../support/test-server.js';

const server = useTestServer();
let admin;
let owner;
let job;

beforeEach(async () => {
  [admin, owner] = await Promise.all([createGarage(server), createOwner(server)]);
  job = await createOwnerJob(admin, owner);
});

function markReadAsCustomer({ id }) {
  const path = `/tracking/${getTrackingToken(job)}/messages/read`;
  return readBody(createApiClient(server).post(path).send({ lastMessageId: id }));
}

async function listMessageNotifications(client) {
  const notifications = await listAllItems(client, '/me/notifications');
  return notifications.filter(({ kind }) => kind === 'message_received');
}

async function listMessageSms() {
  const messages = await listSentMessages(server, job.customerPhone);
  return messages.filter(({ text }) => text.includes('New message'));
}

describe('the thread', () => {
  it('shows the customer only the first name of a staff member', async () => {
    await sendStaffMessage(admin, job);

    const response = await owner.get(`/me/jobs/${job.id}/messages`);

    expect(response.body.items).toMatchObject([{ staffFirstName: 'Amira' }]);
    expect(response.text).not.toContain('Malik');
  });

  it('pages from the newest message to the oldest', async () => {
    for (const text of ['1', '2', '3']) {
      await sendStaffMessage(admin, job, text);
    }

    const messages = await listAllItems(admin, `/jobs/${job.id}/messages`, { limit: 2 });

    expect(messages.map(({ text }) => text)).toEqual(['3', '2', '1']);
  });

  it('stores one message for a repeated idempotency key', async () => {
    const path = `/jobs/${job.id}/messages`;
    await readBody(admin.post(path).set('Idempotency-Key', 'key').send({ text: 'Hello' }));

    await readBody(admin.post(path).set('Idempotency-Key', 'key').send({ text: 'Hello' }));

    expect(await listAllItems(admin, path)).toHaveLength(1);
  });

  it.each([
    ['blank', ' \n'],
    ['oversized', 'a'.repeat(4001)],
  ])('rejects %s text', async (_name, text) => {
    const response = await admin.post(`/jobs/${job.id}/messages`).send({ text });

    expect(response.body.fieldErrors).toHaveProperty('text');
  });
});

describe('a read receipt', () => {
  it('leaves a later message unread', async () => {
    const firstMessage = await sendStaffMessage(admin, job);
    await sendStaffMessage(admin, job);

    await markReadAsCustomer(firstMessage);

    expect((await reloadJob(admin, job)).unreadMessageCount.customer).toBe(1);
  });

  it("leaves the other party's count unchanged", async () => {
    await sendOwnerMessage(owner, job);

    await markReadAsCustomer(await sendStaffMessage(admin, job));

    expect((await reloadJob(admin, job)).unreadMessageCount).toEqual({ staff: 1, customer: 0 });
  });

  it("marks the message's notification read", async () => {
    await markReadAsCustomer(await sendStaffMessage(admin, job));

    expect(await listMessageNotifications(owner)).toMatchObject([{ read: true }]);
  });
});

describe('notifications', () => {
  it('sends one SMS for several unread messages', async () => {
    job = await createJob(admin);

    await Promise.all([sendStaffMessage(admin, job), sendStaffMessage(admin, job)]);

    expect(await listMessageSms()).toHaveLength(1);
  });

  it('sends another SMS after the customer has read the thread', async () => {
    job = await createJob(admin);
    await markReadAsCustomer(await sendStaffMessage(admin, job));

    await sendStaffMessage(admin, job);

    expect(await listMessageSms()).toHaveLength(2);
  });

  it('notifies the owner of every message', async () => {
    await sendStaffMessage(admin, job);
    await sendStaffMessage(admin, job);

    expect(await listMessageNotifications(owner)).toHaveLength(2);
  });

  it("notifies only the staff of the job's location", async () => {
    const mechanic = await createStaffMember(admin, {
      locationId: (await createLocation(admin)).id,
    });

    await sendOwnerMessage(owner, job);

    expect(await listMessageNotifications(admin)).toHaveLength(1);
    expect(await listMessageNotifications(mechanic)).toEqual([]);
  });

  it('truncates a long preview without splitting a surrogate pair', async () => {
    await sendStaffMessage(admin, job, `a${'🚗'.repeat(300)}`);

    expect(await listMessageNotifications(owner)).toMatchObject([
      { text: `Amira: a${'🚗'.repeat(199)}…` },
    ]);
  });
});

describe('the share link', () => {
  it('receives no live event for a message', async () => {
    const shareToken = await createShareToken(server, job);
    const { changes } = await subscribeToChanges(server, { shareToken });

    await sendOwnerMessage(owner, job);
    // Events arrive in commit order, so a message event would precede the stage move's.
    await advanceJob(admin, job, 'inspection');

    await expect.poll(() => changes).toEqual([{ resource: 'job', id: job.id }]);
  });

  it('receives no unread count', async () => {
    const shareToken = await createShareToken(server, job);

    const sharedJob = await readBody(createApiClient(server).get(`/shared-jobs/${shareToken}`));

    expect(sharedJob).not.toHaveProperty('unreadMessageCount');
  });
});

it("refuses a customer's 31st message in an hour", async () => {
  await Promise.all(Array.from({ length: 30 }, () => sendOwnerMessage(owner, job)));

  const response = await createApiClient(server)
    .post(`/tracking/${getTrackingToken(job)}/messages`)
    .send({ text: 'Hello?' });

  expect(response.body.code).toBe('MESSAGE_LIMIT');
});
