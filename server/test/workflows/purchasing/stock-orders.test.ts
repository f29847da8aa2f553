import { beforeEach, describe, expect, it } from 'vitest';
import { approveLines, PART_LINE, sendLines } from '../../factories/estimates.js';
import { createGarage } from '../../factories/garages.js';
import { createJob } from '../../factories/jobs.js';
import {
  changeOrderStatus,
  createPartOrder,
  createSupplier,
  requestOrderStatus,
  requestPartOrders,
} from '../../factories/part-orders.js';
import { createPart } from '../../factories/parts.js';
import { createLocation } from '../../factories/staff.js';
import { listAllItems, readBody } from '../../support/api-client.js';
import { useTestServer } from '../../support/test-server.js';

const server = useTestServer();
let admin;
let supplier;
let part;

beforeEach(async () => {
  admin = await createGarage(server);
  supplier = await createSupplier(admin);
  part = await createPart(admin, { qty: 1, minQty: null });
});

async function getStock() {
  const { qty } = await readBody(admin.get(`/parts/${part.id}`));
  const moves = await listAllItems(admin, `/parts/${part.id}/stock-moves`);
  return { qty, deltas: moves.map(({ delta }) => delta).toReversed() };
}

async function approveStockLine(qty) {
  const estimate = await approveLines(admin, await createJob(admin), [
    { ...PART_LINE, partId: part.id, qty },
  ]);
  return estimate.lines[0].id;
}

describe('stock', () => {
  let order;

  beforeEach(async () => {
    order = await createPartOrder(admin, supplier, { partId: part.id, qty: 4 });
  });

  it('increases once for two concurrent receipts', async () => {
    const responses = await Promise.all(
      [1, 2].map(() => requestOrderStatus(admin, order, 'received')),
    );

    expect(responses.map(({ status }) => status)).toEqual(expect.arrayContaining([200, 409]));
    expect(await getStock()).toEqual({ qty: 5, deltas: [1, 4] });
  });

  it.each([
    ['an undone receipt', 'ordered', {}, { qty: 1, deltas: [1, 4, -4] }],
    ['a returned part', 'to_return', { qty: 1 }, { qty: 4, deltas: [1, 4, -1] }],
    ['a returned core', 'to_return', { isCore: true }, { qty: 5, deltas: [1, 4] }],
  ])('equals its moves after %s', async (_name, status, input, expectedStock) => {
    await changeOrderStatus(
      admin,
      await changeOrderStatus(admin, order, 'received'),
      status,
      input,
    );

    expect(await getStock()).toEqual(expectedStock);
  });

  it('counts a part that is received for a line and used once', async () => {
    const lineItemId = await approveStockLine(3);
    await changeOrderStatus(
      admin,
      await createPartOrder(admin, supplier, { lineItemId, qty: 2 }),
      'received',
    );

    await readBody(admin.post(`/line-items/${lineItemId}/stock-moves`).send({}));

    expect(await getStock()).toEqual({ qty: 0, deltas: [1, 2, -3] });
  });
});

describe('suggestions', () => {
  async function listGroups() {
    return (await readBody(admin.get('/order-suggestions'))).groups;
  }

  it('allocates stock to the older line', async () => {
    await approveStockLine(1);
    const lineItemId = await approveStockLine(2);

    expect(await listGroups()).toMatchObject([
      { supplier: null, cost: 36, items: [{ lineItemId, qty: 2 }] },
    ]);
  });

  it('allocates received stock to the line that it was ordered for', async () => {
    const olderLineId = await approveStockLine(3);
    const item = { lineItemId: await approveStockLine(2), qty: 2 };

    await changeOrderStatus(admin, await createPartOrder(admin, supplier, item), 'received');

    expect(await listGroups()).toMatchObject([{ items: [{ lineItemId: olderLineId, qty: 2 }] }]);
  });

  it('omits an unapproved line', async () => {
    await sendLines(admin, await createJob(admin));

    expect(await listGroups()).toEqual([]);
  });

  it('omits a low-stock part that is on order', async () => {
    await createPartOrder(admin, supplier, {
      partId: (await createPart(admin, { qty: 1 })).id,
      qty: 3,
    });

    expect(await listGroups()).toEqual([]);
  });

  it('lists a low-stock part under its supplier', async () => {
    const { id: partId } = await createPart(admin, { qty: 1, minQty: 2 });

    await readBody(
      admin.put('/order-suggestions/supplier').send({ partId, supplierId: supplier.id }),
    );

    expect(await listGroups()).toMatchObject([{ supplier, items: [{ partId, qty: 3 }] }]);
  });

  it('names another location that has the SKU', async () => {
    const source = await createPart(admin, {
      sku: part.sku,
      locationId: (await createLocation(admin)).id,
    });
    await approveStockLine(2);

    expect(await listGroups()).toMatchObject([{ items: [{ transferSource: { id: source.id } }] }]);
  });
});

it.each(['ordered', 'received'])('pages the orders with status %s', async (status) => {
  for (const qty of [2, 3]) {
    await changeOrderStatus(
      admin,
      await createPartOrder(admin, supplier, { partId: part.id, qty }),
      'received',
      { qty: 1 },
    );
  }

  expect(await listAllItems(admin, '/part-orders', { status, limit: 1 })).toMatchObject([
    { status },
    { status },
  ]);
});

it('filters the orders by partId', async () => {
  const order = await createPartOrder(admin, supplier, { partId: part.id, qty: 2 });
  await createPartOrder(admin, supplier, { partId: (await createPart(admin)).id, qty: 3 });

  const orders = await listAllItems(admin, '/part-orders', { partId: part.id });

  expect(orders).toMatchObject([{ id: order.id }]);
});

it('stores no order when shouldEmail is set for a supplier without an email', async () => {
  await readBody(admin.patch(`/suppliers/${supplier.id}`).send({ email: null }));

  await requestPartOrders(admin, supplier, [{ partId: part.id, qty: 1 }], {
    shouldEmail: true,
  }).expect(400);

  expect(await listAllItems(admin, '/part-orders')).toEqual([]);
});
