import { beforeEach, describe, expect, it } from 'vitest';
import { createCustomer } from '../factories/customers.js';
import {
  addLineItem,
  approveLines,
  buildDiscount,
  declineLines,
  LABOUR_LINE,
  PART_LINE,
  sendLines,
  updateLineItem,
} from '../factories/estimates.js';
import { createGarage } from '../factories/garages.js';
import {
  advanceJob,
  createJob,
  editJob,
  getTrackedJob,
  getTrackingToken,
} from '../factories/jobs.js';
import { createApiClient, readBody } from '../support/api-client.js';
import { listSentMessages, useTestServer } from '../support/test-server.js';

const server = useTestServer();
let admin;
let job;

beforeEach(async () => {
  admin = await createGarage(server);
  job = await createJob(admin, { customer: { name: 'Wendell Price' } });
});

async function answerByLink(lines, status = 'approved') {
  const { id } = await sendLines(admin, job, lines);
  const path = `/tracking/${getTrackingToken(job)}/estimates/${id}/response`;
  await readBody(createApiClient(server).post(path).send({ status }));
}

async function changeCustomer() {
  return editJob(admin, job, { customerId: (await createCustomer(admin)).id });
}

it.each(['approved', 'declined'])('returns work that the link %s to the draft', async (status) => {
  await answerByLink([LABOUR_LINE], status);

  expect(await changeCustomer()).toMatchObject({
    lineItems: [{ status: 'draft' }],
    estimates: [{ status: 'withdrawn' }],
    canCreateInvoice: false,
    canSendEstimate: true,
  });
});

it('does not restore a withdrawn approval when the line is edited', async () => {
  await answerByLink([LABOUR_LINE]);
  const { lineItems } = await changeCustomer();

  expect(await updateLineItem(admin, lineItems[0], { qty: 1 })).toMatchObject({ status: 'draft' });
});

it("hides the previous customer's name from the new one", async () => {
  await answerByLink([LABOUR_LINE]);

  const trackedJob = await getTrackedJob(admin, await changeCustomer());

  expect(JSON.stringify(trackedJob)).not.toContain('Wendell');
});

describe("an estimate's note to the previous customer", () => {
  const note = 'Hello Wendell';

  beforeEach(async () => {
    await addLineItem(admin, job);
    await readBody(admin.post(`/jobs/${job.id}/estimate/send`).send({ note }));
  });

  it('is hidden from the new customer', async () => {
    const trackedJob = await getTrackedJob(admin, await changeCustomer());

    expect(JSON.stringify(trackedJob)).not.toContain(note);
  });

  it('is kept in the internal note', async () => {
    await changeCustomer();

    const { notes } = await readBody(admin.get(`/jobs/${job.id}/activity`));

    expect(notes).toMatchObject([{ text: expect.stringContaining(note) }]);
  });
});

it('keeps only the new work of a later approval that staff recorded', async () => {
  await answerByLink([LABOUR_LINE]);
  await approveLines(admin, job, [PART_LINE]);

  expect(await changeCustomer()).toMatchObject({
    stage: 'in_progress',
    lineItems: [{ status: 'draft' }, { status: 'approved' }],
  });
});

it('keeps a decline that staff recorded', async () => {
  await answerByLink([LABOUR_LINE]);
  await declineLines(admin, job, [PART_LINE]);

  expect((await changeCustomer()).lineItems).toMatchObject([
    { status: 'draft' },
    { status: 'declined' },
  ]);
});

it('returns an increase to the total that staff recorded', async () => {
  const { lines, total } = await approveLines(admin, job, [LABOUR_LINE]);
  await updateLineItem(admin, lines[0], { qty: 5 });
  await answerByLink([]);

  expect(await changeCustomer()).toMatchObject({
    approvedTotal: total,
    lineItems: [{ qty: 5, status: 'draft' }],
  });
});

it('withdraws the approval of work whose discount removal the link approved', async () => {
  const { lines } = await approveLines(admin, job, [LABOUR_LINE, buildDiscount(10)]);
  await readBody(admin.delete(`/line-items/${lines[1].id}`));
  await answerByLink([]);

  expect(await changeCustomer()).toMatchObject({ approvedTotal: 0 });
});

it('withdraws a pending version that counts the withdrawn work', async () => {
  await answerByLink([LABOUR_LINE]);
  await sendLines(admin, job, [PART_LINE]);

  expect((await changeCustomer()).estimates).toMatchObject([
    { status: 'withdrawn' },
    { status: 'withdrawn' },
  ]);
});

it('keeps a withdrawn answer in the sales report of its day', async () => {
  await answerByLink([LABOUR_LINE]);

  await changeCustomer();

  const report = await readBody(admin.get('/reports/sales').query({ from: '2000-01-01' }));
  expect(report).toMatchObject({ quotedTotal: 108, approvedTotal: 108 });
});

it('keeps an unanswered estimate pending', async () => {
  await sendLines(admin, job);

  expect(await changeCustomer()).toMatchObject({
    stage: 'awaiting_approval',
    estimateStatus: 'sent',
  });
});

it('returns the job to its stage before the estimate', async () => {
  await advanceJob(admin, job, 'inspection');
  await answerByLink([LABOUR_LINE]);

  expect((await changeCustomer()).stage).toBe('inspection');
});

it('sends the link once when the stage changes', async () => {
  await answerByLink([LABOUR_LINE]);

  const { customerPhone, trackingUrl } = await changeCustomer();

  expect(await listSentMessages(server, customerPhone)).toMatchObject([
    { text: expect.stringContaining(trackingUrl) },
  ]);
});

it('keeps the stage of finished work', async () => {
  await answerByLink([LABOUR_LINE]);
  await advanceJob(admin, job, 'ready');

  expect((await changeCustomer()).stage).toBe('ready');
});
