import { beforeEach, expect, it } from 'vitest';
import { createGarage } from '../factories/garages.js';
import { createInvoice, recordPayment, requestRefund, requestVoid } from '../factories/invoices.js';
import { createJob, getTrackingToken } from '../factories/jobs.js';
import { createApiClient, readBody } from '../support/api-client.js';
import { readPdfPages, readPdfText } from '../support/pdf-text.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

let admin;

beforeEach(async () => {
  admin = await createGarage(server);
});

function requestPdf(invoice) {
  return admin.get(`/invoices/${invoice.id}/pdf`);
}

it('prints both parties, the vehicle, the lines and the payments', async () => {
  await readBody(admin.patch(`/garages/${admin.garage.id}`).send({ taxId: 'RT0001' }));
  const invoice = await recordPayment(admin, await createInvoice(admin), 100);

  const text = await readPdfText(requestPdf(invoice));

  const expectedTexts = [
    'INV-000001',
    'Northside Auto',
    '214 Dupont St',
    'Tax ID RT0001',
    'Noor Haddad',
    'CKTR482',
    '50,000 km',
    'Replace front brake pads',
    'Brake pad set',
    'Cash payment',
    'Balance due $44.00',
  ];
  expect(expectedTexts.filter((expectedText) => !text.includes(expectedText))).toEqual([]);
});

it.each([
  [19, 8.08, 50.58, [{ qty: 1, unitPrice: 42.5 }]],
  [
    6,
    4.8,
    184.8,
    [
      { qty: 1, unitPrice: 100, taxable: false },
      { kind: 'part', qty: 1, unitPrice: 80 },
    ],
  ],
])(
  'agrees with the API at %d percent on tax %d and total %d',
  async (taxRatePct, tax, total, lines) => {
    admin = await createGarage(server, { taxRatePct });

    const invoice = await createInvoice(admin, { lines });

    expect(invoice).toMatchObject({ tax, total });
    expect(await readPdfText(requestPdf(invoice))).toContain(
      `$${tax.toFixed(2)} Total (CAD) $${total.toFixed(2)}`,
    );
  },
);

it.each(['Łucja Żółtek', 'Олена Бойко', '王小雨'])('prints the name %s', async (name) => {
  const job = await createJob(admin, { customer: { name } });
  const invoice = await createInvoice(admin, { job });

  expect(await readPdfText(requestPdf(invoice))).toContain(name);
});

it('paginates 200 lines without losing one', async () => {
  const lines = Array.from({ length: 200 }, (_line, index) => ({ description: `Task #${index}` }));

  const pages = await readPdfPages(requestPdf(await createInvoice(admin, { lines })));

  expect(pages[1]).toMatch(/^DESCRIPTION .* Page 2 of \d+$/);
  expect(pages.join(' ').match(/Task #\d+/g)).toEqual(lines.map((line) => line.description));
});

it('continues a description that is taller than a page', async () => {
  const lines = [{ description: 'Step\n'.repeat(100) }];

  const text = await readPdfText(requestPdf(await createInvoice(admin, { lines })));

  expect(text.match(/Step/g)).toHaveLength(100);
});

it('marks a void invoice', async () => {
  const invoice = await readBody(requestVoid(admin, await createInvoice(admin)));

  expect(await readPdfText(requestPdf(invoice))).toContain('STATUS VOID');
});

it('omits the note of a refund', async () => {
  const invoice = await recordPayment(admin, await createInvoice(admin), 100);
  await readBody(requestRefund(admin, invoice, 10, 'Internal remark'));

  expect(await readPdfText(requestPdf(invoice))).not.toContain('Internal remark');
});

it('answers 404 on the tracking link after a void', async () => {
  const job = await createJob(admin);
  await readBody(requestVoid(admin, await createInvoice(admin, { job })));

  const response = await createApiClient(server).get(
    `/tracking/${getTrackingToken(job)}/invoice/pdf`,
  );

  expect(response.status).toBe(404);
});
