import { beforeEach, expect, it } from 'vitest';
import {
  addLineItem,
  PART_LINE,
  requestDirectApproval,
  sendLines,
} from '../factories/estimates.js';
import { createGarage } from '../factories/garages.js';
import { createJob, getTrackedJob, reloadJob } from '../factories/jobs.js';
import { readBody } from '../support/api-client.js';
import { listSentMessages, useTestServer } from '../support/test-server.js';

const server = useTestServer();
let admin;
let job;
let labour;

beforeEach(async () => {
  admin = await createGarage(server);
  job = await createJob(admin);
  labour = await addLineItem(admin, job);
  await addLineItem(admin, job, PART_LINE);
});

function approveDirectly(input?) {
  return readBody(requestDirectApproval(admin, job, input));
}

it('stores an approved version', async () => {
  expect(await approveDirectly({ expectedTotal: 144 })).toMatchObject({
    version: 1,
    status: 'approved',
    responseChannel: 'in_person',
    total: 144,
  });
});

it('moves an earlier job to in_progress without a request to the customer', async () => {
  await approveDirectly();

  const texts = (await listSentMessages(server, job.customerPhone)).map(({ text }) => text);
  expect(texts.toSorted()).toEqual([
    expect.stringContaining('has been received'),
    expect.stringContaining('is in progress'),
  ]);
});

it("fixes the job's tax rate", async () => {
  await approveDirectly();

  await readBody(admin.patch(`/garages/${admin.garage.id}`).send({ taxRatePct: 25 }));

  expect((await reloadJob(admin, job)).total).toBe(144);
});

it('leaves the other groups in the draft', async () => {
  await approveDirectly({ groupIds: [labour.groupId], expectedTotal: 108 });

  expect((await reloadJob(admin, job)).unapprovedWork).toMatchObject([
    { title: PART_LINE.description, status: 'draft' },
  ]);
});

it('leaves the other groups of a waiting estimate waiting', async () => {
  await sendLines(admin, job, []);

  await approveDirectly({ groupIds: [labour.groupId] });

  expect((await getTrackedJob(admin, job)).estimates[0]).toMatchObject({
    status: 'sent',
    previouslyApprovedTotal: 108,
    additionalTotal: 36,
  });
});

it('is refused when the total has changed', async () => {
  const response = await requestDirectApproval(admin, job, { expectedTotal: 108 });

  expect(response).toMatchObject({ status: 409, body: { code: 'TOTAL_CHANGED' } });
});

it('is refused without unapproved work', async () => {
  await approveDirectly();

  expect((await requestDirectApproval(admin, job)).body.code).toBe('NOTHING_TO_APPROVE');
});

it("is refused for another job's group", async () => {
  const { groupId } = await addLineItem(admin, await createJob(admin));

  const response = await requestDirectApproval(admin, job, { groupIds: [groupId] });

  expect(response.body.fieldErrors.groupIds).toContain(groupId);
});

it('has a preview of the selected groups', async () => {
  const request = admin
    .post(`/jobs/${job.id}/estimate/preview`)
    .send({ groupIds: [labour.groupId] });

  expect((await readBody(request)).total).toBe(108);
});

it('subtracts the deposit from the amount due of a preview', async () => {
  await readBody(admin.post(`/jobs/${job.id}/deposits`).send({ amount: 50, method: 'card' }));
  const request = admin
    .post(`/jobs/${job.id}/estimate/preview`)
    .send({ groupIds: [labour.groupId] });

  expect(await readBody(request)).toMatchObject({ depositTotal: 50, amountDue: 58 });
});
