import { beforeAll, expect, it } from 'vitest';
import { issueCreditNote } from '../factories/credit-notes.js';
import { requestVoidWithPayments } from '../factories/ledger.js';
import { listAllItems, readBody } from '../support/api-client.js';
import { readPdfText } from '../support/pdf-text.js';
import { useReleasedServer } from './released-server.js';

const clients = useReleasedServer();
let jobs;
let invoices;

async function listRecords(path) {
  const items = await listAllItems(clients.admin, path, {});
  return Promise.all(items.map(({ id }) => readBody(clients.admin.get(`${path}/${id}`))));
}

beforeAll(async () => {
  jobs = await listRecords('/jobs');
  invoices = await listRecords('/invoices');
});

it.each([
  ['/invoices/:id/pdf', () => invoices],
  ['/estimates/:id/pdf', () => jobs.flatMap(({ estimates }) => estimates)],
  ['/jobs/:id/job-sheet/pdf', () => jobs],
  ['/payments/:id/receipt/pdf', () => invoices.flatMap(({ payments }) => payments)],
  ['/customers/:id/statement/pdf', () => invoices.map(({ customerId }) => ({ id: customerId }))],
])('renders %s for every released record without a missing value', async (path, getRecords) => {
  const texts = await Promise.all(
    getRecords().map(({ id }) => readPdfText(clients.admin.get(path.replace(':id', id)))),
  );

  expect(texts).not.toEqual([]);
  expect(texts.filter((text) => /undefined|null|NaN/.test(text))).toEqual([]);
});

it('nets the sales to zero when every released invoice is credited or voided', async () => {
  const { admin } = clients;
  const [creditedInvoice, ...otherInvoices] = invoices.filter(({ status }) => status !== 'void');
  await issueCreditNote(admin, creditedInvoice, { amount: creditedInvoice.total });
  for (const invoice of otherInvoices) {
    await readBody(requestVoidWithPayments(admin, invoice));
  }

  expect(await readBody(admin.get('/reports/sales').query({ from: '2000-01-01' }))).toMatchObject({
    total: 0,
    grossProfit: 0,
    byKind: Array(4).fill({ subtotal: 0 }),
    taxes: [{ taxableAmount: 0, amount: 0 }],
  });
});
