import { beforeEach, expect, it } from 'vitest';
import { createGarage } from '../factories/garages.js';
import { createJob, createOwnerJob } from '../factories/jobs.js';
import { sendOwnerMessage, sendStaffMessage } from '../factories/messages.js';
import { createLocation } from '../factories/staff.js';
import { createOwner } from '../factories/users.js';
import { listAllItems, readBody } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let admin;
let owner;
let job;

beforeEach(async () => {
  [admin, owner] = await Promise.all([createGarage(server), createOwner(server)]);
  job = await createOwnerJob(admin, owner);
});

function listThreads(query = {}) {
  return listAllItems(admin, '/message-threads', query);
}

async function countUnreadThreads() {
  return (await readBody(admin.get('/message-threads/unread-count'))).threadCount;
}

async function createReadThread(overrides = {}) {
  const otherJob = await createJob(admin, overrides);
  await sendStaffMessage(admin, otherJob);
  return otherJob;
}

it('omits a job without messages', async () => {
  expect(await listThreads()).toEqual([]);
});

it('lists a thread once, with its newest message', async () => {
  await sendOwnerMessage(owner, job);
  await sendStaffMessage(admin, job, 'At five');

  expect(await listThreads()).toMatchObject([
    { id: job.id, text: 'At five', staffFirstName: 'Amira', unreadCount: 1 },
  ]);
});

it('pages unread threads first, then the newest, across locations', async () => {
  await sendOwnerMessage(owner, job);
  const olderJob = await createReadThread({ locationId: (await createLocation(admin)).id });
  const newerJob = await createReadThread();

  const threads = await listThreads({ limit: 1 });

  expect(threads.map(({ id }) => id)).toEqual([job.id, newerJob.id, olderJob.id]);
});

it('filters by locationId', async () => {
  await sendOwnerMessage(owner, job);

  expect(await listThreads({ locationId: (await createLocation(admin)).id })).toEqual([]);
});

it('counts a thread with two unread messages once', async () => {
  await sendOwnerMessage(owner, job);
  await sendOwnerMessage(owner, job);

  expect(await countUnreadThreads()).toBe(1);
});

it('stops counting a thread that staff have read', async () => {
  const { id } = await sendOwnerMessage(owner, job);

  await readBody(admin.post(`/jobs/${job.id}/messages/read`).send({ lastMessageId: id }));

  expect(await countUnreadThreads()).toBe(0);
});
