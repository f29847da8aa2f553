import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { issueCreditNote } from '../factories/credit-notes.js';
import { LABOUR_LINE, PART_LINE } from '../factories/estimates.js';
import { createGarage } from '../factories/garages.js';
import { createInvoice, recordPayment } from '../factories/invoices.js';
import { createJob, editJob } from '../factories/jobs.js';
import {
  createCustomerInvoice,
  requestCustomerPayment,
  requestPaymentCorrection,
} from '../factories/ledger.js';
import { readBody } from '../support/api-client.js';
import { readPdfText } from '../support/pdf-text.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let admin;

describe('an invoice', () => {
  let invoice;
  let unpaidText;
  let paidText;

  beforeAll(async () => {
    admin = await createGarage(server);
    await readBody(
      admin.patch(`/garages/${admin.garage.id}`).send({
        invoiceTitle: 'Tax invoice',
        invoiceFooter: 'Warranty of 12 months',
        paymentInstructions: 'Pay at the counter',
        paymentUrl: 'https://pay.example.com/northside',
      }),
    );
    const job = await createJob(admin, { customer: { taxId: 'RT0042' } });
    await editJob(admin, job, { purchaseOrder: 'PO-77', workDone: 'Road tested' });
    const part = { ...PART_LINE, partNumber: 'BP-1', partCondition: 'used', unitCost: 17.25 };
    invoice = await createInvoice(admin, { job, lines: [LABOUR_LINE, part] });
    unpaidText = await readPdfText(admin.get(`/invoices/${invoice.id}/pdf`));
    await recordPayment(admin, invoice, 144);
    paidText = await readPdfText(admin.get(`/invoices/${invoice.id}/pdf`));
  });

  it.each([
    'Tax invoice INV-000001',
    'AMOUNT DUE $144.00',
    'Tax ID RT0042',
    'DATE OF SUPPLY',
    'PURCHASE ORDER PO-77',
    'CUSTOMER REPORTED Grinding noise when braking',
    'WORK DONE Road tested',
    'Part no. BP-1 · Used',
    'Labour $90.00 Parts $30.00',
    'Tax 20% on $120.00 $24.00',
    'Noor Haddad approved $144.00 by phone',
    'HOW TO PAY Pay at the counter https://pay.example.com/northside',
    'NEXT SERVICE',
    'Warranty of 12 months',
  ])('prints "%s"', (expectedText) => {
    expect(unpaidText).toContain(expectedText);
  });

  it('omits unitCost', () => {
    expect(unpaidText).not.toContain('17.25');
  });

  it('is marked when it is paid', () => {
    expect(paidText).toContain('STATUS PAID');
  });

  it('has no payment instructions when it is paid', () => {
    expect(paidText).not.toContain('HOW TO PAY');
  });
});

describe('a credit note', () => {
  let invoice;

  beforeEach(async () => {
    admin = await createGarage(server);
    invoice = await createInvoice(admin);
  });

  async function readCreditNoteText(input) {
    const { creditNotes } = await issueCreditNote(admin, invoice, input);
    return readPdfText(admin.get(`/credit-notes/${creditNotes.at(-1).id}/pdf`));
  }

  it('prints its lines and their tax', async () => {
    expect(await readCreditNoteText({ lineIds: [invoice.lines[1].id] })).toContain(
      'Brake pad set 1 $30.00 Subtotal $30.00 Tax 20% on $30.00 $6.00 Credited (CAD) $36.00',
    );
  });

  it('adjusts lines that exceed the uncredited total', async () => {
    await issueCreditNote(admin, invoice, { amount: 120 });

    expect(await readCreditNoteText({ lineIds: [invoice.lines[1].id] })).toContain(
      'Adjustment -$10.00 Subtotal $20.00',
    );
  });

  it('omits the reason', async () => {
    expect(await readCreditNoteText({ amount: 30 })).not.toContain('Goodwill');
  });
});

describe('a receipt', () => {
  let payment;
  const readReceiptText = () => readPdfText(admin.get(`/payments/${payment.id}/receipt/pdf`));

  beforeEach(async () => {
    admin = await createGarage(server);
    const invoice = await createCustomerInvoice(admin, await createInvoice(admin));
    payment = await readBody(requestCustomerPayment(admin, invoice, 200, { note: 'Slow payer' }));
  });

  it("lists each invoice's share", async () => {
    expect(await readReceiptText()).toContain(
      'Invoice INV-000001 $144.00 Invoice INV-000002 $56.00 Total (CAD) $200.00',
    );
  });

  it('omits the note', async () => {
    expect(await readReceiptText()).not.toContain('Slow payer');
  });

  it('is marked void after the removal of its payment', async () => {
    await readBody(requestPaymentCorrection(admin, payment, { amount: 0 }));

    expect(await readReceiptText()).toContain('VOID');
  });
});

it('says that the total of each kind has tax when prices include it', async () => {
  admin = await createGarage(server, { isTaxInclusive: true });
  const invoice = await createInvoice(admin, { lines: [LABOUR_LINE] });

  const text = await readPdfText(admin.get(`/invoices/${invoice.id}/pdf`));

  expect(text).toContain('Labour, with tax $90.00 Before tax $75.00');
});

it('does not say that an untaxed kind has tax', async () => {
  admin = await createGarage(server, { isTaxInclusive: true });
  const invoice = await createInvoice(admin, {
    lines: [LABOUR_LINE, { ...PART_LINE, taxable: false }],
  });

  const text = await readPdfText(admin.get(`/invoices/${invoice.id}/pdf`));

  expect(text).toContain('Parts $30.00 Before tax');
});
