import { randomUUID } from 'node:crypto';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { listJobChanges } from '../factories/changes.js';
import { createCustomer } from '../factories/customers.js';
import {
  addLineGroup,
  addLineItem,
  approveLines,
  buildDiscount,
  LABOUR_LINE,
  PART_LINE,
  requestLineItem,
  declineLines,
  sendLines,
  updateLineItem,
} from '../factories/estimates.js';
import { createGarage } from '../factories/garages.js';
import { createInvoice, recordPayment, requestVoid } from '../factories/invoices.js';
import { advanceJob, createJob, editJob, getTrackingToken } from '../factories/jobs.js';
import {
  createCustomerInvoice,
  recordDeposit,
  requestCustomerPayment,
  requestPaymentCorrection,
} from '../factories/ledger.js';
import { createStaffMember } from '../factories/staff.js';
import { createApiClient, listAllItems, readBody } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

let admin;
let mechanic;
let job;

beforeAll(async () => {
  admin = await createGarage(server);
  mechanic = await createStaffMember(admin);
});

beforeEach(async () => {
  job = await createJob(admin);
});

async function findNewestChange(entity) {
  return (await listJobChanges(admin, job.id)).find((change) => change.entity === entity);
}

describe('work', () => {
  it('stores the author and the values of a deleted line', async () => {
    const line = await addLineItem(admin, job);
    await readBody(mechanic.delete(`/line-items/${line.id}`));

    expect(await findNewestChange('line')).toMatchObject({
      action: 'deleted',
      subject: line.description,
      staffId: mechanic.user.staff.id,
      byName: 'Sam Okafor',
      values: { qty: [2, null], unitPrice: [45, null] },
    });
  });

  it('stores only the changed fields, in one entry', async () => {
    const line = await addLineItem(admin, job, PART_LINE);
    await updateLineItem(admin, line, { qty: 1, unitPrice: 25, unitCost: 12 });

    expect((await findNewestChange('line')).values).toEqual({
      unitPrice: [30, 25],
      unitCost: [null, 12],
    });
  });

  it('stores a discount as a positive amount', async () => {
    await addLineItem(admin, job);
    await addLineItem(mechanic, job, buildDiscount(10));

    expect((await findNewestChange('discount')).values.amount).toEqual([null, 10]);
  });

  it('stores the discount and the group that are deleted with their last line', async () => {
    const group = await addLineGroup(admin, job, { lines: [LABOUR_LINE, buildDiscount(10)] });
    await readBody(admin.delete(`/line-items/${group.lines[0].id}`));

    const deletions = (await listJobChanges(admin, job.id)).filter(
      ({ action }) => action === 'deleted',
    );
    expect(deletions.map(({ entity }) => entity)).toEqual(['group', 'discount', 'line']);
  });

  it('stores the new title of a group', async () => {
    const group = await addLineGroup(admin, job);
    await readBody(admin.patch(`/line-groups/${group.id}`).send({ title: 'Rear brakes' }));

    expect((await findNewestChange('group')).values).toEqual({
      title: ['Front brakes', 'Rear brakes'],
    });
  });

  it('stores the move of a line to another group', async () => {
    const { lines } = await addLineGroup(admin, job, { lines: [LABOUR_LINE] });
    const target = await addLineGroup(admin, job, { title: 'Rear brakes' });
    await updateLineItem(admin, lines[0], { groupId: target.id });

    expect((await findNewestChange('line')).values).toEqual({
      groupTitle: ['Front brakes', 'Rear brakes'],
    });
  });
});

describe('approvals', () => {
  it('attributes an answer through the tracking link to the customer', async () => {
    const estimate = await sendLines(admin, job);
    const path = `/tracking/${getTrackingToken(job)}/estimates/${estimate.id}/response`;
    await readBody(createApiClient(server).post(path).send({ status: 'approved' }));

    expect(await findNewestChange('estimate')).toMatchObject({
      authorType: 'customer',
      byName: null,
      values: { status: ['sent', 'approved'], approvedTotal: [0, 144] },
    });
  });

  it('stores no approval for a declined increase', async () => {
    const { lines } = await approveLines(admin, job, [LABOUR_LINE]);
    await updateLineItem(admin, lines[0], { unitPrice: 60 });
    await declineLines(admin, job, []);

    expect((await findNewestChange('approval')).values.status).toEqual(['approved', 'draft']);
  });
});

describe('billing', () => {
  it('stores a deposit', async () => {
    await recordDeposit(mechanic, job, 50);

    expect((await findNewestChange('deposit')).values).toMatchObject({
      amount: [null, 50],
      method: [null, 'card'],
    });
  });

  it("stores the job's share of a payment for several invoices", async () => {
    await createInvoice(admin, { job });
    await createCustomerInvoice(admin, job);
    await readBody(requestCustomerPayment(admin, job, 288));

    expect((await findNewestChange('payment')).values.amount).toEqual([null, 144]);
  });

  it('stores the correction of a payment', async () => {
    const { payments } = await recordPayment(admin, await createInvoice(admin, { job }), 100);
    await readBody(requestPaymentCorrection(admin, payments[0], { amount: 10 }));

    expect((await findNewestChange('payment')).values).toEqual({ amount: [100, 10] });
  });

  it('stores the reason for voiding an invoice', async () => {
    await readBody(requestVoid(admin, await createInvoice(admin, { job }), 'Wrong price'));

    expect((await findNewestChange('invoice')).values.reason).toEqual([null, 'Wrong price']);
  });
});

it('stores the unassignment that the removal of a member causes', async () => {
  const { id: mechanicId } = (await createStaffMember(admin)).user.staff;
  await editJob(admin, job, { mechanicId });
  await readBody(admin.delete(`/staff/${mechanicId}`));

  const changes = await listJobChanges(admin, job.id);
  expect(changes.map(({ values }) => values.mechanicName)).toEqual([
    ['Sam Okafor', null],
    [null, 'Sam Okafor'],
  ]);
});

it("stores a change of the job's customer", async () => {
  const customer = await createCustomer(admin, { name: 'Lena Fischer' });
  await editJob(admin, job, { customerId: customer.id });

  expect((await findNewestChange('job')).values.customerName).toEqual([
    'Noor Haddad',
    'Lena Fischer',
  ]);
});

it('pages the changes, newest first', async () => {
  for (const description of ['First', 'Second', 'Third']) {
    await addLineItem(admin, job, { description });
  }

  const changes = await listAllItems(admin, `/jobs/${job.id}/changes`, { limit: 2 });
  expect(changes.map(({ subject }) => subject)).toEqual(['Third', 'Second', 'First']);
});

describe('stores no entry for', () => {
  it('a stage move', async () => {
    await advanceJob(admin, job, 'ready');

    expect(await listJobChanges(admin, job.id)).toEqual([]);
  });

  it('an edit that changes nothing', async () => {
    await updateLineItem(admin, await addLineItem(admin, job), { unitPrice: 45 });

    expect(await listJobChanges(admin, job.id)).toMatchObject([{ action: 'created' }]);
  });

  it('a repeated request', async () => {
    const key = randomUUID();
    await readBody(requestLineItem(admin, job).set('Idempotency-Key', key));
    await readBody(requestLineItem(admin, job).set('Idempotency-Key', key));

    expect(await listJobChanges(admin, job.id)).toHaveLength(1);
  });
});
