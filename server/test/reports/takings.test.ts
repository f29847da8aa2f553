import { beforeAll, expect, it } from 'vitest';
import { createGarage } from '../factories/garages.js';
import { createInvoice, recordPayment } from '../factories/invoices.js';
import { requestPaymentCorrection } from '../factories/ledger.js';
import { createStaffMember } from '../factories/staff.js';
import { listAllItems, readBody } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';
import { APRIL, createMonthEndLedger, MARCH } from './month-end-ledger.js';

const server = useTestServer();

let admin;
let advisor;
let vancouverId;

beforeAll(async () => {
  ({ admin, advisor, vancouverId } = await createMonthEndLedger(server));
});

function getTakings(query, client = admin) {
  return readBody(client.get('/reports/takings').query(query));
}

it("ends a month at each location's midnight", async () => {
  expect(await getTakings(MARCH)).toMatchObject({ total: 380.4, paymentCount: 3 });
});

it('subtracts a refund from the total and from its method', async () => {
  expect(await getTakings(APRIL)).toMatchObject({
    total: -20.8,
    byMethod: [
      { method: 'cheque', total: 30, paymentCount: 1 },
      { method: 'cash', total: 20, paymentCount: 1 },
      { method: 'card', total: -70.8, paymentCount: 3 },
    ],
  });
});

it('sums by the person who recorded the payment', async () => {
  expect((await getTakings(MARCH)).byPerson).toEqual([
    { byName: 'Sam Okafor', total: 265.4, paymentCount: 1 },
    { byName: 'Amira Malik', total: 115, paymentCount: 2 },
  ]);
});

it("counts a payment at the location that received it, not the invoice's", async () => {
  const query = { from: MARCH.from, to: APRIL.to, locationId: vancouverId };

  expect((await getTakings(query)).total).toBe(15);
});

it('includes the newest payments', async () => {
  expect((await getTakings(MARCH)).payments.items).toMatchObject([
    { customerName: 'Dev', amount: 15, date: '2027-03-31', locationName: 'Queen East' },
    { customerName: 'Ada', amount: 265.4, allocations: [{ number: 'INV-000001' }] },
    { customerName: 'Ada', amount: 100, isDeposit: true },
  ]);
});

it.each([
  [{}, [5, 25, -100.8, 30, 20, 15, 265.4, 100]],
  [{ method: 'cash' }, [20, 15, 265.4]],
  [{ byName: 'Sam Okafor' }, [265.4]],
])('pages through the payments that match %o', async (filter, expectedAmounts) => {
  const query = { from: MARCH.from, to: APRIL.to, limit: 2, ...filter };

  const payments = await listAllItems(admin, '/reports/takings/payments', query);

  expect(payments.map(({ amount }) => amount)).toEqual(expectedAmounts);
});

it('omits a payment that a correction removed', async () => {
  const otherAdmin = await createGarage(server);
  const { payments } = await recordPayment(otherAdmin, await createInvoice(otherAdmin), 50);
  await readBody(requestPaymentCorrection(otherAdmin, payments[0], { amount: 0 }));

  expect(await getTakings({ to: payments[0].date }, otherAdmin)).toMatchObject({
    paymentCount: 0,
    byMethod: [],
    payments: { items: [] },
  });
});

it("gives an advisor today's takings at their own location", async () => {
  server.clock.setTime('2027-03-31T23:59-04:00');

  expect(await getTakings({}, advisor)).toMatchObject({ from: '2027-03-31', total: 265.4 });
});

it.each(['', '/payments', '/csv', '/pdf'])(
  'denies an advisor /reports/takings%s for a period that starts yesterday',
  async (suffix) => {
    server.clock.setTime('2027-04-01T00:05-04:00');

    const response = await advisor.get(`/reports/takings${suffix}`).query({ from: '2027-03-31' });

    expect(response.status).toBe(403);
  },
);

it("denies a mechanic today's takings", async () => {
  const mechanic = await createStaffMember(admin);

  expect((await mechanic.get('/reports/takings')).status).toBe(403);
});

it('rejects from after to', async () => {
  const response = await admin.get('/reports/takings').query({ from: APRIL.from, to: MARCH.to });

  expect(response.status).toBe(400);
});
