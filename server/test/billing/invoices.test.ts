import { beforeEach, describe, expect, it } from 'vitest';
import { approveLines } from '../factories/estimates.js';
import { createGarage } from '../factories/garages.js';
import {
  createInvoice,
  recordPayment,
  requestInvoice,
  requestRefund,
  requestVoid,
} from '../factories/invoices.js';
import { createJob, reloadJob } from '../factories/jobs.js';
import { createLocation } from '../factories/staff.js';
import { listAllItems, readBody } from '../support/api-client.js';
import { readPdfText } from '../support/pdf-text.js';
import { listSentMessages, useTestServer } from '../support/test-server.js';

const server = useTestServer();

let admin;
let job;

beforeEach(async () => {
  admin = await createGarage(server);
  job = await createJob(admin);
});

describe('issuing', () => {
  it('bills the approved lines', async () => {
    await approveLines(admin, job);

    const invoice = await readBody(requestInvoice(admin, job));

    expect(invoice).toMatchObject({
      number: 'INV-000001',
      status: 'unpaid',
      subtotal: 120,
      tax: 24,
      total: 144,
    });
  });

  it('rejects a job without an approved line', async () => {
    expect((await requestInvoice(admin, job)).body.code).toBe('NO_APPROVED_LINES');
  });

  it('marks a zero total as paid', async () => {
    const invoice = await createInvoice(admin, { job, lines: [{ unitPrice: 0 }] });

    expect(invoice.status).toBe('paid');
  });

  it("dates the invoice in the location's time zone, with the payment terms", async () => {
    await readBody(admin.patch(`/garages/${admin.garage.id}`).send({ paymentTermsDays: 14 }));
    server.clock.setTime(new Date('2027-03-02T03:30:00Z'));

    const invoice = await createInvoice(admin, { job });

    expect(invoice).toMatchObject({ issueDate: '2027-03-01', dueDate: '2027-03-15' });
  });

  it.each([
    [30, true],
    [0, false],
    [undefined, false],
  ])(
    "with a customer's paymentTermsDays %s sets isOnAccount to %s",
    async (paymentTermsDays, isOnAccount) => {
      await readBody(admin.patch(`/garages/${admin.garage.id}`).send({ paymentTermsDays: 14 }));
      await readBody(admin.patch(`/customers/${job.customerId}`).send({ paymentTermsDays }));

      await createInvoice(admin, { job });

      expect((await reloadJob(admin, job)).invoice).toMatchObject({ isOnAccount });
    },
  );

  it('notifies the customer', async () => {
    await createInvoice(admin, { job });

    expect(await listSentMessages(server, job.customerPhone)).toContainEqual(
      expect.objectContaining({ text: expect.stringContaining('INV-000001') }),
    );
  });

  it('gives 20 concurrent invoices consecutive numbers', async () => {
    const jobs = await Promise.all(Array.from({ length: 20 }, () => createJob(admin)));
    await Promise.all(jobs.map((newJob) => approveLines(admin, newJob, [{}])));

    const invoices = await Promise.all(
      jobs.map((newJob) => readBody(requestInvoice(admin, newJob))),
    );

    const expectedNumbers = jobs.map((_job, index) => `INV-${String(index + 1).padStart(6, '0')}`);
    expect(new Set(invoices.map((invoice) => invoice.number))).toEqual(new Set(expectedNumbers));
  });

  it('issues one invoice for concurrent requests on one job', async () => {
    await approveLines(admin, job);

    const responses = await Promise.all(
      Array.from({ length: 10 }, () => requestInvoice(admin, job)),
    );

    const errorCodes = responses.flatMap((response) => response.body.code ?? []);
    expect(errorCodes).toEqual(Array(9).fill('JOB_INVOICED'));
  });

  it('keeps the invoice and its PDF unchanged when their sources change', async () => {
    const invoice = await createInvoice(admin, { job });
    const pdfText = await readPdfText(admin.get(`/invoices/${invoice.id}/pdf`));

    await readBody(
      admin.patch(`/garages/${admin.garage.id}`).send({ name: 'Southside', taxRatePct: 5 }),
    );
    await readBody(admin.patch(`/customers/${job.customerId}`).send({ name: 'Noor Rahman' }));
    await server.database.executeStatement(
      `UPDATE locations SET address = '1 New St' WHERE id = $1`,
      [job.locationId],
    );

    expect(await readBody(admin.get(`/invoices/${invoice.id}`))).toEqual(invoice);
    expect(await readPdfText(admin.get(`/invoices/${invoice.id}/pdf`))).toBe(pdfText);
  });
});

describe('voiding', () => {
  let invoice;

  beforeEach(async () => {
    invoice = await createInvoice(admin, { job });
  });

  it('keeps the number and the reason', async () => {
    const voidInvoice = await readBody(requestVoid(admin, invoice, 'Wrong rate'));

    expect(voidInvoice).toMatchObject({
      status: 'void',
      number: invoice.number,
      voidReason: 'Wrong rate',
    });
  });

  it('rejects a blank reason', async () => {
    expect((await requestVoid(admin, invoice, ' ')).body.fieldErrors).toHaveProperty('reason');
  });

  it('rejects an invoice with a net payment', async () => {
    await recordPayment(admin, invoice, 10);

    expect((await requestVoid(admin, invoice)).body.code).toBe('INVOICE_HAS_PAYMENTS');
  });

  it('accepts an invoice whose payments were refunded', async () => {
    await recordPayment(admin, invoice, 10);
    await readBody(requestRefund(admin, invoice, 10));

    expect((await requestVoid(admin, invoice)).body.status).toBe('void');
  });

  it('lets the job be invoiced under the next number', async () => {
    await readBody(requestVoid(admin, invoice));

    expect((await requestInvoice(admin, job)).body.number).toBe('INV-000002');
  });

  it('links the void invoice to its replacement', async () => {
    await readBody(requestVoid(admin, invoice));
    const replacement = await readBody(requestInvoice(admin, job));

    expect((await admin.get(`/invoices/${invoice.id}`)).body.replacementId).toBe(replacement.id);
  });
});

describe('listing', () => {
  beforeEach(async () => {
    const location = await createLocation(admin);
    await recordPayment(admin, await createInvoice(admin, { job }), 100);
    await createInvoice(admin, { job: await createJob(admin, { locationId: location.id }) });
    await readBody(requestVoid(admin, await createInvoice(admin)));
  });

  it.each([
    [{ limit: 1 }, ['INV-000003', 'INV-000002', 'INV-000001']],
    [{ status: 'partial' }, ['INV-000001']],
  ])('answers the query %o with %o', async (query, expectedNumbers) => {
    const invoices = await listAllItems(admin, '/invoices', query);

    expect(invoices.map((invoice) => invoice.number)).toEqual(expectedNumbers);
  });

  it('sums the balances of the non-void invoices', async () => {
    expect(await readBody(admin.get('/invoices/unpaid-total'))).toEqual({
      balance: 188,
      invoiceCount: 2,
    });
  });
});
