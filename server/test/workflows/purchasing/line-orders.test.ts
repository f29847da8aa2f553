import { beforeEach, describe, expect, it, vi } from 'vitest';
import { issueCreditNote } from '../../factories/credit-notes.js';
import { approveLines, PART_LINE } from '../../factories/estimates.js';
import { createGarage } from '../../factories/garages.js';
import { issueInvoice, requestVoid } from '../../factories/invoices.js';
import { createJob, editJob, getTrackedJob, reloadJob } from '../../factories/jobs.js';
import {
  changeOrderStatus,
  createPartOrder,
  createSupplier,
  EXPECTED_AT,
  requestOrderStatus,
  requestPartOrders,
} from '../../factories/part-orders.js';
import { createStaffMember } from '../../factories/staff.js';
import { listAllItems, readBody } from '../../support/api-client.js';
import { drainTaskQueue, listSentMessages, useTestServer } from '../../support/test-server.js';

const server = useTestServer();
let admin;
let supplier;
let job;
let line;
let order;

beforeEach(async () => {
  admin = await createGarage(server);
  supplier = await createSupplier(admin);
  job = await createJob(admin);
  [line] = (await approveLines(admin, job, [{ ...PART_LINE, qty: 2 }])).lines;
  order = await createPartOrder(admin, supplier, { lineItemId: line.id, qty: 2 });
});

function listOrders() {
  return listAllItems(admin, `/jobs/${job.id}/part-orders`);
}

it('sets isWaitingForParts and partsDueAt', async () => {
  expect(await reloadJob(admin, job)).toMatchObject({
    isWaitingForParts: true,
    partsDueAt: EXPECTED_AT,
  });
});

it.each(['received', 'cancelled'])(
  'clears isWaitingForParts when the last order is %s',
  async (status) => {
    await changeOrderStatus(admin, order, status);

    expect(await reloadJob(admin, job)).toMatchObject({
      isWaitingForParts: false,
      partsDueAt: null,
    });
  },
);

it.each([true, false])(
  'keeps isWaitingForParts %s after a partial receipt',
  async (isWaitingForParts) => {
    await editJob(admin, job, { isWaitingForParts });

    await changeOrderStatus(admin, order, 'received', { qty: 1 });

    expect(await reloadJob(admin, job)).toMatchObject({ isWaitingForParts });
  },
);

it('splits the order on a partial receipt', async () => {
  await changeOrderStatus(admin, order, 'received', { qty: 0.5, supplierReference: 'LP-1' });

  expect(await listOrders()).toMatchObject([
    { status: 'ordered', qty: 1.5, supplierReference: null },
    { status: 'received', qty: 0.5, supplierReference: 'LP-1' },
  ]);
});

it('rejects a qty above that of the order', async () => {
  const response = await requestOrderStatus(admin, order, 'received', { qty: 3 }).expect(400);

  expect(response.body.fieldErrors).toHaveProperty('qty');
});

it('rejects a second order for a line that is on order', async () => {
  const response = await requestPartOrders(admin, supplier, [
    { lineItemId: line.id, qty: 2 },
  ]).expect(409);

  expect(response.body.code).toBe('ALREADY_ORDERED');
});

it('stores the mean cost of the receipts on the approved line', async () => {
  await changeOrderStatus(admin, order, 'received', { qty: 1, unitCost: 10 });
  await changeOrderStatus(admin, order, 'received', { unitCost: 15 });

  expect((await reloadJob(admin, job)).lineItems).toMatchObject([
    { unitCost: 12.5, status: 'approved' },
  ]);
});

it('notifies the mechanic of a receipt', async () => {
  const mechanic = await createStaffMember(admin);
  await editJob(admin, job, { mechanicId: mechanic.user.staff.id });

  await changeOrderStatus(admin, order, 'received');

  const [notification] = await listAllItems(mechanic, '/me/notifications');
  expect(notification.text).toBe('Parts arrived: 2 × Brake pad set.');
});

it('keeps the order of a deleted line', async () => {
  await readBody(admin.delete(`/line-items/${line.id}`));

  expect(await listOrders()).toMatchObject([
    { status: 'ordered', lineItemId: null, isObsolete: true },
  ]);
});

it("omits orders from the customer's job", async () => {
  expect(JSON.stringify(await getTrackedJob(admin, job))).not.toMatch(/Lakeside|2040-/);
});

describe('the email to the supplier', () => {
  function emailOrder() {
    return readBody(admin.post(`/part-orders/${order.id}/email`));
  }

  it('is sent once for a repeated request', async () => {
    await emailOrder();
    await emailOrder();

    expect(await listSentMessages(server, supplier.email)).toMatchObject([
      { text: expect.stringContaining('2 × Brake pad set') },
    ]);
  });

  it('reports its failure in emailStatus', async () => {
    const sendMail = vi
      .spyOn(server.outbox.fakeSenders.mailSender, 'send')
      .mockRejectedValue(new Error('Connection refused'));

    await emailOrder();
    await drainTaskQueue(server);
    sendMail.mockRestore();

    expect(await listOrders()).toMatchObject([{ emailStatus: 'failed' }]);
  });
});

describe('a cost after invoicing', () => {
  let invoice;

  beforeEach(async () => {
    server.clock.setTime('2027-03-01T15:00Z');
    invoice = await issueInvoice(admin, job);
  });

  function getSales() {
    return readBody(
      admin.get('/reports/sales').query({ from: invoice.issueDate, to: invoice.issueDate }),
    );
  }

  it("changes only the gross profit of the invoice's month", async () => {
    server.clock.setTime(new Date(EXPECTED_AT));

    await changeOrderStatus(admin, order, 'received', { unitCost: 18 });

    expect(await getSales()).toMatchObject({
      subtotal: 60,
      tax: 12,
      invoiceCount: 1,
      cost: 36,
      grossProfit: 24,
      uncostedLineCount: 0,
    });
  });

  it('can be corrected', async () => {
    await changeOrderStatus(admin, order, 'received', { unitCost: 180 });

    await readBody(admin.patch(`/part-orders/${order.id}`).send({ unitCost: 18 }));

    expect(await getSales()).toMatchObject({ cost: 36 });
  });

  it('is reversed by a void', async () => {
    await changeOrderStatus(admin, order, 'received', { unitCost: 18 });

    await readBody(requestVoid(admin, invoice));

    expect(await getSales()).toMatchObject({ cost: 0, grossProfit: 0, uncostedSubtotal: 0 });
  });

  it('includes an earlier credit note in gross profit', async () => {
    await issueCreditNote(admin, invoice, { amount: 12 });

    await changeOrderStatus(admin, order, 'received', { unitCost: 18 });

    expect(await getSales()).toMatchObject({ grossProfit: 14, uncostedSubtotal: 0 });
  });
});
