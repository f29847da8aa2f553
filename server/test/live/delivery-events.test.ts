import { beforeEach, expect, it } from 'vitest';
import { createGarage } from '../factories/garages.js';
import { advanceJob, createJob } from '../factories/jobs.js';
import { sendSmsReceipt } from '../factories/sms-callbacks.js';
import { subscribeToChanges } from '../support/live-client.js';
import { listSentMessages, useTestServer } from '../support/test-server.js';

const server = useTestServer();
let admin;
let job;
let messageId;
let changes;

const listResources = () => changes.map(({ resource }) => resource);

beforeEach(async () => {
  admin = await createGarage(server);
  job = await createJob(admin);
  [{ messageId }] = await listSentMessages(server, job.customerPhone);
  ({ changes } = await subscribeToChanges(server, { sessionToken: admin.token }));
});

it('publishes one job event for a stage move and its SMS', async () => {
  await advanceJob(admin, job, 'inspection');

  await expect.poll(listResources).toEqual(['job', 'job_activity']);
});

it('publishes only the activity for a delivered SMS', async () => {
  await sendSmsReceipt(server, messageId, 'delivered');

  await expect.poll(listResources).toEqual(['job_activity']);
});

it('publishes the job when an SMS fails, and when it is delivered afterwards', async () => {
  await sendSmsReceipt(server, messageId, 'undelivered');
  await sendSmsReceipt(server, messageId, 'delivered');

  await expect.poll(listResources).toEqual(['job', 'job']);
});
