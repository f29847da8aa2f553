import { beforeEach, describe, expect, it } from 'vitest';
import { addCalendarDays } from '../../src/common/calendar.js';
import { createGarage } from '../factories/garages.js';
import { createInvoice, recordPayment, requestPayment } from '../factories/invoices.js';
import {
  createCustomerInvoice,
  getAccount,
  listCustomerPayments,
  requestCustomerPayment,
} from '../factories/ledger.js';
import { createLocation, createStaffMember } from '../factories/staff.js';
import { readBody } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

let admin;
let oldInvoice;
let newInvoice;

beforeEach(async () => {
  server.clock.setTime('2027-02-01T03:00:00Z');
  admin = await createGarage(server);
  oldInvoice = await createInvoice(admin);
  newInvoice = await createCustomerInvoice(admin, oldInvoice);
});

function requestAccountPayment(amount, overrides?) {
  return requestCustomerPayment(admin, oldInvoice, amount, overrides);
}

describe("a customer's payment", () => {
  it('pays the oldest invoice first', async () => {
    expect((await readBody(requestAccountPayment(200))).allocations).toMatchObject([
      { invoiceId: oldInvoice.id, amount: 144 },
      { invoiceId: newInvoice.id, amount: 56 },
    ]);
  });

  it('follows allocations', async () => {
    await readBody(
      requestAccountPayment(100, { allocations: [{ invoiceId: newInvoice.id, amount: 100 }] }),
    );

    const { openInvoices } = await getAccount(admin, oldInvoice);
    expect(openInvoices).toMatchObject([{ balance: 144 }, { balance: 44 }]);
  });

  it('has a preview of every open invoice', async () => {
    const request = admin.post(`/customers/${oldInvoice.customerId}/payments/preview`);

    expect(await readBody(request.send({ amount: 100 }))).toEqual({
      amount: 100,
      remainingBalance: 188,
      allocations: [
        { invoiceId: oldInvoice.id, amount: 100, remainingBalance: 44 },
        { invoiceId: newInvoice.id, amount: 0, remainingBalance: 144 },
      ],
    });
  });

  it('is rejected above the sum of the balances', async () => {
    expect((await requestAccountPayment(288.01)).body.code).toBe('OVERPAYMENT');
  });

  it("is not allocated to another customer's invoice", async () => {
    const allocations = [{ invoiceId: (await createInvoice(admin)).id, amount: 10 }];

    expect((await requestAccountPayment(10, { allocations })).status).toBe(404);
  });

  it("is dated today in the location's time zone", async () => {
    expect((await readBody(requestAccountPayment(10))).date).toBe('2027-01-31');
  });

  it('is rejected with a date after the local date', async () => {
    const { body } = await requestAccountPayment(10, { date: '2027-02-01' });

    expect(body.fieldErrors).toHaveProperty('date');
  });

  it('appears on each invoice with its share and reference', async () => {
    await readBody(requestAccountPayment(200, { reference: '004471', date: '2027-01-29' }));

    expect((await readBody(admin.get(`/invoices/${newInvoice.id}`))).payments).toMatchObject([
      { amount: 56, totalAmount: 200, method: 'cheque', reference: '004471', date: '2027-01-29' },
    ]);
  });

  it('neither overpays nor deadlocks among 30 concurrent payments through both routes', async () => {
    const responses = await Promise.all(
      Array.from({ length: 10 }).flatMap(() => [
        requestAccountPayment(16),
        requestPayment(admin, newInvoice, 16),
        requestPayment(admin, oldInvoice, 16),
      ]),
    );

    const errorCodes = responses.filter(({ ok }) => !ok).map(({ body }) => body.code);
    expect(errorCodes).toEqual(Array(12).fill('OVERPAYMENT'));
    expect((await getAccount(admin, oldInvoice)).balance).toBe(0);
  });
});

describe('an account', () => {
  it('ages each balance from its due date', async () => {
    await server.database.executeStatement('UPDATE invoices SET due_date = $2 WHERE id = $1', [
      oldInvoice.id,
      addCalendarDays(oldInvoice.issueDate, -31),
    ]);

    expect(await getAccount(admin, oldInvoice)).toMatchObject({
      overdueBalance: 144,
      ageing: { notDue: 144, days1To30: 0, days31To60: 144 },
      openInvoices: [{ overdueDays: 31 }, { overdueDays: 0 }],
    });
  });

  it('pages its payments by date of receipt, newest first', async () => {
    for (const date of ['2027-01-20', '2027-01-10', '2027-01-30']) {
      await readBody(requestAccountPayment(10, { date }));
    }

    const payments = await listCustomerPayments(admin, oldInvoice, { limit: 2 });

    expect(payments.map(({ date }) => date)).toEqual(['2027-01-30', '2027-01-20', '2027-01-10']);
  });
});

describe('for staff of another location', () => {
  let advisor;
  let localInvoice;

  beforeEach(async () => {
    const { id: locationId } = await createLocation(admin);
    advisor = await createStaffMember(admin, { role: 'advisor', locationId });
    localInvoice = await createCustomerInvoice(advisor, oldInvoice);
  });

  it('the balance covers only that location', async () => {
    expect((await getAccount(advisor, oldInvoice)).balance).toBe(144);
  });

  it('a payment skips older invoices outside that location', async () => {
    const { allocations } = await readBody(requestCustomerPayment(advisor, oldInvoice, 100));

    expect(allocations).toMatchObject([{ invoiceId: localInvoice.id }]);
  });
});

describe('a stored balance of 2,183.50 yen', () => {
  beforeEach(async () => {
    admin = await createGarage(server, { currency: 'JPY', taxRatePct: 10 });
    oldInvoice = await createInvoice(admin, { lines: [{ qty: 1, unitPrice: 1985 }] });
    await server.database.executeStatement(
      'UPDATE invoices SET tax = 198.5, total = 2183.5 WHERE id = $1',
      [oldInvoice.id],
    );
  });

  it('is payable on the invoice', async () => {
    expect((await recordPayment(admin, oldInvoice, 2183.5)).status).toBe('paid');
  });

  it('is payable on the account', async () => {
    await readBody(requestAccountPayment(2183.5));

    expect((await getAccount(admin, oldInvoice)).balance).toBe(0);
  });
});
