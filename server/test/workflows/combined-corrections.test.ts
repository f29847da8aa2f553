import { beforeEach, describe, expect, it } from 'vitest';
import { correctCustomerPhone, createCustomer } from '../factories/customers.js';
import { createGarage } from '../factories/garages.js';
import { createRepeatJob, deliverJob } from '../factories/history.js';
import { buildJobInput, createOwnerJob, editJob, requestStageMove } from '../factories/jobs.js';
import { requestCustomerMerge, requestTransfer } from '../factories/merges.js';
import { createOwner } from '../factories/users.js';
import { listAllItems, readBody } from '../support/api-client.js';
import { overlapRequests } from '../support/concurrent-requests.js';
import { useTestServer } from '../support/test-server.js';

const DUE_DELIVERY = { nextService: { dueOdometer: 50_001 } };

const server = useTestServer();
let admin;
let owner;
let job;
let customerId;

beforeEach(async () => {
  [admin, owner] = await Promise.all([createGarage(server), createOwner(server)]);
  job = await createOwnerJob(admin, owner);
  customerId = (await createCustomer(admin)).id;
});

describe("the previous customer's reminder_due notification", () => {
  async function listDueNotifications() {
    const notifications = await listAllItems(owner, '/me/notifications');
    return notifications.filter(({ kind }) => kind === 'reminder_due');
  }

  it('is deleted only for the reassigned job', async () => {
    await deliverJob(admin, job, DUE_DELIVERY);
    const [expectedNotification] = await listDueNotifications();
    const secondJob = await deliverJob(admin, await createRepeatJob(admin, job), DUE_DELIVERY);
    expect(await listDueNotifications()).toHaveLength(2);

    await editJob(admin, secondJob, { customerId });

    expect(await listDueNotifications()).toEqual([expectedNotification]);
  });

  it('is deleted when the job is reopened before the edit', async () => {
    const deliveredJob = await deliverJob(admin, job, DUE_DELIVERY);
    await readBody(requestStageMove(admin, deliveredJob, 'ready', { note: 'Wrong customer' }));

    await editJob(admin, job, { customerId });

    expect(await listDueNotifications()).toEqual([]);
  });
});

it("clears the previous account's dismissal in a phone correction", async () => {
  const newOwner = await createOwner(server);
  await deliverJob(admin, job);
  const [{ id }] = await listAllItems(owner, '/me/reminders');
  await readBody(owner.patch(`/me/reminders/${id}`).send({ status: 'dismissed' }));

  await correctCustomerPhone(admin, job, newOwner.user.phone);

  expect(await listAllItems(newOwner, '/me/reminders')).toMatchObject([{ status: 'upcoming' }]);
});

it.each([
  ['job edit', () => admin.patch(`/jobs/${job.id}`).send({ customerId })],
  ['phone correction', () => admin.patch(`/customers/${job.customerId}`).send({ phone: null })],
])('keeps the job that another garage creates during a %s', async (_name, requestCorrection) => {
  const otherAdmin = await createGarage(server);
  const input = buildJobInput(otherAdmin, { customer: { phone: owner.user.phone } });

  const [creation] = await overlapRequests(
    server,
    otherAdmin.post('/jobs').send(input),
    requestCorrection(),
  );

  expect(await listAllItems(owner, '/me/jobs')).toMatchObject([{ id: creation.body.id }]);
});

it('keeps the history of a job that is reassigned, merged and transferred', async () => {
  const { vehicleId } = await editJob(admin, await deliverJob(admin, job), { customerId });
  const seller = await createCustomer(admin);
  await readBody(requestCustomerMerge(admin, seller.id, customerId));

  const { id } = await readBody(
    requestTransfer(admin, { customerId: seller.id, vehicleId }, { newCustomerId: job.customerId }),
  );

  expect(
    await listAllItems(admin, `/customers/${job.customerId}/vehicles/${id}/jobs`),
  ).toMatchObject([{ id: job.id, customerId: seller.id }]);
});
