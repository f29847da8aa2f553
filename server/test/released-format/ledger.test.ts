import { describe, expect, it } from 'vitest';
import { sumDecimals } from '../../src/pricing/decimals.js';
import { recordPayment } from '../factories/invoices.js';
import { reloadJob } from '../factories/jobs.js';
import { getAccount, listCustomerPayments } from '../factories/ledger.js';
import { listAllItems, readBody } from '../support/api-client.js';
import { useReleasedServer } from './released-server.js';
import { RELEASED_RECORDS } from './restore-released-data.js';

async function getRefundedInvoice(admin) {
  const { invoice } = await reloadJob(admin, RELEASED_RECORDS.jobs.refund);
  return readBody(admin.get(`/invoices/${invoice.id}`));
}

describe('the released accounts', () => {
  const clients = useReleasedServer();

  async function mapCustomers(loadValue) {
    const customers = await listAllItems(clients.admin, '/customers');
    return Promise.all(customers.map(({ id }) => loadValue(clients.admin, { customerId: id })));
  }

  it('owe the balances of the released invoices', async () => {
    const accounts = await mapCustomers(getAccount);

    expect(sumDecimals(accounts.map(({ balance }) => balance))).toBe(1064.99);
  });

  it('list each released payment with its invoice', async () => {
    const payments = (await mapCustomers(listCustomerPayments)).flat();

    const rows = payments.map(
      ({ allocations, kind, amount }) => `${allocations[0].number} ${kind} ${amount}`,
    );
    expect(rows.toSorted()).toEqual([
      'INV-000001 payment 111.5',
      'INV-000003 payment 100',
      'INV-000004 payment 378.88',
      'INV-000004 refund 50',
    ]);
  });
});

describe('a released invoice with a refund that spans two payments', () => {
  const clients = useReleasedServer(`
    INSERT INTO public.payments (invoice_id, kind, amount, method, by_name, at)
    SELECT id, kind, amount, 'cash', 'Amira Malik', (SELECT max(at) FROM public.payments)
    FROM public.invoices, (VALUES ('payment', 30), ('refund', 340)) AS entries (kind, amount)
    WHERE sequence_number = 4;
    UPDATE public.invoices SET paid = 18.88 WHERE sequence_number = 4`);

  it('keeps its entries and can be settled', async () => {
    const invoice = await getRefundedInvoice(clients.admin);

    expect(await recordPayment(clients.admin, invoice, 360)).toMatchObject({
      status: 'paid',
      payments: [378.88, 50, 30, 340, 360].map((amount) => ({ amount })),
    });
  });
});
