import { screen, waitFor } from '@testing-library/react-native';
import { addHours } from 'date-fns';
import { approveLines, PART_LINE } from '../../../server/test/factories/estimates';
import { createJob } from '../../../server/test/factories/jobs';
import {
  changeOrderStatus,
  createPartOrder,
  createSupplier,
} from '../../../server/test/factories/part-orders';
import { createPart } from '../../../server/test/factories/parts';
import { listAllItems, readBody } from '../../../server/test/support/api-client';
import {
  fillFields,
  pressButton,
  pressControl,
  selectChip,
  selectSegment,
  waitUntilAbsent,
  waitUntilVisible,
} from '../support/interactions';
import { createMorningGarage } from '../support/morning-garage';
import { renderApp } from '../support/render-app';

let admin;
let job;
let line;

beforeEach(async () => {
  admin = await createMorningGarage();
  job = await createJob(admin);
  [line] = (await approveLines(admin, job, [{ ...PART_LINE, qty: 2 }])).lines;
});

async function orderLine() {
  return createPartOrder(admin, await createSupplier(admin), { lineItemId: line.id, qty: 2 });
}

function listOrders() {
  return listAllItems(admin, `/jobs/${job.id}/part-orders`);
}

it('emails an order to a new supplier', async () => {
  await renderApp({ account: admin, path: 'garage/inventory?segment=to_order' });
  await pressButton('Supplier for Brake pad set');
  await pressButton('Add supplier');
  await fillFields({ Name: 'Apex', 'Email (optional)': 'apex@example.com' });
  await pressButton('Save supplier');

  await pressButton('Email order');
  await pressButton('Send order');

  await screen.findByText('Nothing to order');
  expect(await listOrders()).toMatchObject([
    { qty: 2, supplier: { name: 'Apex' }, emailStatus: expect.any(String) },
  ]);
});

it('names the job of each quantity in the order sheet', async () => {
  await renderApp({ account: admin, path: 'garage/inventory?segment=to_order' });
  await pressControl('checkbox', /Brake pad set/);

  await pressButton('Mark ordered');

  await waitUntilVisible('Order parts');
  await waitFor(() =>
    expect(
      screen.queryAllByText(/^For .*JC-000001$/, { includeHiddenElements: true }),
    ).toHaveLength(2),
  );
});

it('receives an order on the job card', async () => {
  await orderLine();
  await renderApp({ account: admin, path: `jobs/${job.id}` });
  await screen.findByText(/Ordered, due/);

  await pressButton('Receive: Brake pad set');
  await fillFields({ 'Your cost each': '17.50' });
  await pressButton('Mark received');

  await screen.findByText('Received today');
  expect(await listOrders()).toMatchObject([{ status: 'received', unitCost: 17.5 }]);
});

it('keeps a concurrent change to an order field that was not edited', async () => {
  const order = await orderLine();
  const expectedAt = addHours(order.expectedAt, 1).toISOString();
  await renderApp({ account: admin, path: 'garage/inventory?segment=on_order' });
  await pressButton(/2 × Brake pad set/);
  await pressButton(/^Edit order/);
  await fillFields({ Quantity: '1' });
  await readBody(admin.patch(`/part-orders/${order.id}`).send({ expectedAt }));

  await pressButton('Save');

  await waitFor(async () => expect(await listOrders()).toMatchObject([{ qty: 1, expectedAt }]));
});

it('shows the quantity on order on the page of a part', async () => {
  const part = await createPart(admin);
  await createPartOrder(admin, await createSupplier(admin), { partId: part.id, qty: 4 });

  await renderApp({ account: admin, path: `parts/${part.id}` });

  await waitUntilVisible('4 × Oil filter');
});

it('reports the remaining quantity after a partial receipt', async () => {
  await orderLine();
  await renderApp({ account: admin, path: 'garage/inventory?segment=on_order' });

  await pressButton('Receive: Brake pad set');
  await fillFields({ 'Quantity received': '1' });
  await pressButton('Mark received');

  await waitFor(() => expect(screen.queryByText('1 received, 1 still on order')).toBeOnTheScreen());
});

it('holds a core in Returns until it is credited', async () => {
  await changeOrderStatus(admin, await orderLine(), 'received');
  await renderApp({ account: admin, path: 'garage/inventory?segment=on_order' });
  await selectChip('Received');
  await pressButton(/2 × Brake pad set/);
  await pressButton(/Return to supplier/);
  await selectChip('Old core');
  await pressButton('Add to Returns');
  await waitUntilAbsent('What goes back');

  await selectSegment('Returns 1');
  await pressButton('Credit: Brake pad set');
  await fillFields({ 'Amount credited (optional)': '40' });
  await pressButton('Mark credited');

  await screen.findByText('Nothing to return');
  expect(await listOrders()).toMatchObject([
    { status: 'received' },
    { status: 'credited', isCore: true, creditAmount: 40 },
  ]);
});

it('leads from an empty Returns list to the received parts', async () => {
  await changeOrderStatus(admin, await orderLine(), 'received');
  await renderApp({ account: admin, path: 'garage/inventory?segment=returns' });

  await pressButton('See received parts');

  await waitUntilVisible('2 × Brake pad set');
});
