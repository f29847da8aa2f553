import { beforeAll, beforeEach, expect, it } from 'vitest';
import { listAllItems, readBody } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';
import { createMonthEndLedger } from './month-end-ledger.js';

const server = useTestServer();

let admin;
let vancouverId;

beforeAll(async () => {
  ({ admin, vancouverId } = await createMonthEndLedger(server));
});

// 31 days after March 31 in Toronto, and 30 days in Vancouver.
beforeEach(() => {
  server.clock.setTime('2027-05-01T01:00-04:00');
});

function getReceivables(query = {}) {
  return readBody(admin.get('/reports/receivables').query(query));
}

it('sums the open balances, without the void invoice', async () => {
  expect(await getReceivables()).toMatchObject({ total: 65, invoiceCount: 2, customerCount: 2 });
});

it("ages each balance in its location's time zone", async () => {
  expect((await getReceivables()).ageing).toEqual({
    notDue: 0,
    days1To30: 25,
    days31To60: 40,
    days61To90: 0,
    over90Days: 0,
  });
});

it('lists the customers, largest balance first', async () => {
  expect((await getReceivables()).customers.items).toMatchObject([
    { customerName: 'Cora', balance: 40, overdueDays: 31, ageing: { days31To60: 40 } },
    { customerName: 'Dev', balance: 25, overdueDays: 30, ageing: { days1To30: 25 } },
  ]);
});

it('reports only the deposits of jobs that can still be invoiced', async () => {
  expect(await getReceivables()).toMatchObject({
    depositTotal: 25,
    deposits: { items: [{ customerName: 'Eve', amount: 25, date: '2027-04-02' }] },
  });
});

it("counts a cancelled job's deposit as credit", async () => {
  expect((await getReceivables()).creditTotal).toBe(5);
});

it('reports one location', async () => {
  expect(await getReceivables({ locationId: vancouverId })).toMatchObject({
    total: 25,
    depositTotal: 0,
  });
});

it.each([
  ['customers', {}, ['Cora', 'Dev']],
  ['customers', { age: 'days1To30' }, ['Dev']],
  ['deposits', { isCredit: true }, ['=Finn']],
])('pages through the %s that match %o', async (listName, filter, expectedNames) => {
  const items = await listAllItems(admin, `/reports/receivables/${listName}`, {
    ...filter,
    limit: 1,
  });

  expect(items.map(({ customerName }) => customerName)).toEqual(expectedNames);
});
