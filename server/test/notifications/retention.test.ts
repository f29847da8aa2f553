import { minutesInDay } from 'date-fns/constants';
import { beforeEach, expect, it } from 'vitest';
import { createGarage } from '../factories/garages.js';
import { createJob, createOwnerJob } from '../factories/jobs.js';
import { createOwner } from '../factories/users.js';
import { listAllItems } from '../support/api-client.js';
import { drainTaskQueue, runScheduledTask, useTestServer } from '../support/test-server.js';
import { listJobDeliveries } from './job-deliveries.js';

const server = useTestServer();
let admin;

beforeEach(async () => {
  admin = await createGarage(server);
});

async function runRetentionAfter(dayCount) {
  await drainTaskQueue(server);
  server.clock.advanceMinutes(dayCount * minutesInDay);
  await runScheduledTask(server, 'delete_expired_notifications');
}

it.each([
  [179, 1],
  [181, 0],
])('after %i days, the inbox has %i entries', async (dayCount, expectedCount) => {
  const owner = await createOwner(server);
  await createOwnerJob(admin, owner);

  await runRetentionAfter(dayCount);

  expect(await listAllItems(owner, '/me/notifications')).toHaveLength(expectedCount);
});

it.each([
  [6, 1],
  [7, 0],
])("after %i years, a job's Activity has %i SMS", async (yearCount, expectedCount) => {
  const job = await createJob(admin);

  await runRetentionAfter(yearCount * 365);

  expect(await listJobDeliveries(admin, job)).toHaveLength(expectedCount);
});

it('keeps a service reminder, which prevents a second one', async () => {
  const job = await createJob(admin);
  await drainTaskQueue(server);
  await server.database.executeStatement(
    `UPDATE notifications SET kind = 'service_due' WHERE ref_id = $1`,
    [job.id],
  );

  await runRetentionAfter(7 * 365);

  expect(await listJobDeliveries(admin, job)).toHaveLength(1);
});
