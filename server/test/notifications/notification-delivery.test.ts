import { beforeEach, expect, it, vi } from 'vitest';
import { createGarage } from '../factories/garages.js';
import { advanceJob, createJob, createOwnerJob, requestStageMove } from '../factories/jobs.js';
import { createStaffMember } from '../factories/staff.js';
import { createOwner, generatePhone } from '../factories/users.js';
import { readBody } from '../support/api-client.js';
import { waitForDueTasks } from '../support/task-queue.js';
import {
  drainTaskQueue,
  listSentMessages,
  runScheduledTask,
  useTestServer,
} from '../support/test-server.js';
import { listJobDeliveries } from './job-deliveries.js';

const server = useTestServer({ dailySmsLimit: 2 });
let admin;
let sendSms;

beforeEach(async () => {
  admin = await createGarage(server);
  sendSms = vi.spyOn(server.outbox.fakeSenders.smsSender, 'send');
});

async function createJobWithFailedSms() {
  sendSms.mockRejectedValue(new Error('Gateway responded with status 500'));
  const job = await createJob(admin);
  const [delivery] = await listJobDeliveries(admin, job);
  return { job, delivery, resendPath: `/jobs/${job.id}/notifications/${delivery.id}/resend` };
}

it('keeps a push with the longest stage note under 4 KB', async () => {
  const owner = await createOwner(server);
  const job = await createOwnerJob(admin, owner);
  await readBody(owner.put('/me/push-token').send({ pushToken: owner.user.id }));

  await readBody(requestStageMove(admin, job, 'inspection', { note: '車'.repeat(4000) }));

  const [push] = await listSentMessages(server, owner.user.id);
  expect(Buffer.byteLength(push.text)).toBeLessThan(4096);
});

it('does not retry a push to a staff member who was removed', async () => {
  const mechanic = await createStaffMember(admin);
  await readBody(mechanic.put('/me/push-token').send({ pushToken: mechanic.user.id }));
  const sendPush = vi
    .spyOn(server.outbox.fakeSenders.pushSender, 'send')
    .mockRejectedValue(new Error('Gateway timeout'));
  await createJob(admin, { mechanicId: mechanic.user.staff.id });
  await waitForDueTasks(server);

  await readBody(admin.delete(`/staff/${mechanic.user.staff.id}`));
  // An attempt that began before the removal must still use the failing sender.
  await waitForDueTasks(server);
  sendPush.mockRestore();

  expect(await listSentMessages(server, mechanic.user.id)).toEqual([]);
});

it('retries a failed send', async () => {
  sendSms.mockRejectedValueOnce(new Error('Gateway responded with status 500'));

  const job = await createJob(admin);

  expect(await listJobDeliveries(admin, job)).toMatchObject([{ status: 'sent' }]);
});

it('stores a failure after one attempt and three retries', async () => {
  const { delivery } = await createJobWithFailedSms();

  expect([sendSms.mock.calls.length, delivery.status]).toEqual([4, 'failed']);
});

it('resends a failed SMS on request', async () => {
  const { job, resendPath } = await createJobWithFailedSms();
  sendSms.mockRestore();

  await readBody(admin.post(resendPath));

  expect(await listSentMessages(server, job.customerPhone)).toHaveLength(1);
});

it('does not resend an SMS to a number that staff have corrected', async () => {
  const { job, resendPath } = await createJobWithFailedSms();
  await readBody(admin.patch(`/customers/${job.customerId}`).send({ phone: generatePhone() }));

  expect((await admin.post(resendPath)).status).toBe(404);
});

it("fails an SMS above the garage's daily limit", async () => {
  const job = await advanceJob(admin, await createJob(admin), 'in_progress');

  const deliveries = await listJobDeliveries(admin, job);

  expect(deliveries.filter((delivery) => delivery.failureReason === 'daily_limit')).toHaveLength(1);
});

it('sends a pending notification whose task was lost', async () => {
  const job = await createJob(admin);
  await drainTaskQueue(server);
  await server.database.executeStatement(
    `UPDATE notifications SET status = 'pending' WHERE ref_id = $1`,
    [job.id],
  );
  server.clock.advanceMinutes(2);

  await runScheduledTask(server, 'enqueue_stalled_deliveries');

  expect(await listJobDeliveries(admin, job)).toMatchObject([{ status: 'sent' }]);
});
