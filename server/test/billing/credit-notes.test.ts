import { beforeEach, describe, expect, it } from 'vitest';
import { issueCreditNote, requestCreditNote } from '../factories/credit-notes.js';
import { PART_LINE } from '../factories/estimates.js';
import { createGarage } from '../factories/garages.js';
import {
  createInvoice,
  recordPayment,
  requestPayment,
  requestVoid,
} from '../factories/invoices.js';
import { getTrackingToken, reloadJob } from '../factories/jobs.js';
import { createApiClient, readBody } from '../support/api-client.js';
import { readPdfText } from '../support/pdf-text.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let admin;
let invoice;

// Labour 90.00, a part 30.00, and 20% tax.
beforeEach(async () => {
  admin = await createGarage(server);
  invoice = await createInvoice(admin);
});

async function getAccountBalance() {
  const { customerId } = await reloadJob(admin, { id: invoice.jobId });
  return (await readBody(admin.get(`/customers/${customerId}/account`))).balance;
}

async function getErrorCode(input) {
  return (await requestCreditNote(admin, invoice, input)).body.code;
}

describe('a credit of 30.00 on a paid invoice', () => {
  beforeEach(() => recordPayment(admin, invoice, 144));

  it('keeps the invoice paid when it is refunded', async () => {
    expect(
      await issueCreditNote(admin, invoice, { amount: 30, refundMethod: 'card' }),
    ).toMatchObject({
      status: 'paid',
      balance: 0,
      paid: 114,
      credited: 30,
      creditNotes: [{ number: 'CN-000001', subtotal: 25, tax: 5, total: 30 }],
      payments: [
        { kind: 'payment', amount: 144 },
        { kind: 'refund', amount: 30, method: 'card' },
      ],
    });
  });

  it('leaves no credit on the account when it is refunded', async () => {
    await issueCreditNote(admin, invoice, { amount: 30, refundMethod: 'card' });

    expect(await getAccountBalance()).toBe(0);
  });

  it('becomes credit on the account without refundMethod', async () => {
    await issueCreditNote(admin, invoice, { amount: 30 });

    expect(await getAccountBalance()).toBe(-30);
  });
});

it('refunds only the excess over the balance', async () => {
  await recordPayment(admin, invoice, 124);

  const { payments } = await issueCreditNote(admin, invoice, { amount: 30, refundMethod: 'cash' });

  expect(payments.at(-1)).toMatchObject({ kind: 'refund', amount: 10 });
});

it('writes off a debt without a refund', async () => {
  await recordPayment(admin, invoice, 100);

  expect(await issueCreditNote(admin, invoice, { amount: 44, refundMethod: 'cash' })).toMatchObject(
    {
      balance: 0,
      payments: [{ amount: 100 }],
    },
  );
});

it('previews the tax, the balance and the excess', async () => {
  await recordPayment(admin, invoice, 124);

  const request = admin.post(`/invoices/${invoice.id}/credit-notes/preview`).send({ amount: 30 });

  expect(await readBody(request)).toMatchObject({ tax: 5, balance: 0, excess: 10 });
});

it("is dated today in the invoice's time zone", async () => {
  server.clock.setTime('2027-03-02T01:30Z');

  const { creditNotes } = await issueCreditNote(admin, invoice, { amount: 1 });

  expect(creditNotes[0].issueDate).toBe('2027-03-01');
});

it('numbers concurrent credits without gaps, up to the total', async () => {
  await Promise.all(
    Array.from({ length: 6 }, () => requestCreditNote(admin, invoice, { amount: 60 })),
  );

  const { creditNotes } = await issueCreditNote(admin, invoice, { amount: 24 });

  expect(creditNotes.map(({ number }) => number)).toEqual(['CN-000001', 'CN-000002', 'CN-000003']);
});

describe('a line', () => {
  const DISCOUNT_LINE = { kind: 'discount', description: 'Loyalty', qty: 1, unitPrice: -12 };

  it('is credited net of discounts', async () => {
    invoice = await createInvoice(admin, { lines: [{ qty: 2 }, PART_LINE, DISCOUNT_LINE] });

    const { creditNotes } = await issueCreditNote(admin, invoice, {
      lineIds: [invoice.lines[1].id],
    });

    expect(creditNotes).toMatchObject([{ subtotal: 27, tax: 5.4, total: 32.4 }]);
  });

  it('is credited once', async () => {
    const lineIds = [invoice.lines[1].id];
    await issueCreditNote(admin, invoice, { lineIds });

    expect(await getErrorCode({ lineIds })).toBe('LINE_CREDITED');
  });

  it('of a fully credited invoice is rejected', async () => {
    await issueCreditNote(admin, invoice, { amount: 144 });

    expect(await getErrorCode({ lineIds: [invoice.lines[0].id] })).toBe('NOTHING_TO_CREDIT');
  });

  it('of another invoice is rejected', async () => {
    const { lines } = await createInvoice(admin);

    expect(await getErrorCode({ lineIds: [lines[0].id] })).toBe('VALIDATION_FAILED');
  });

  it('is rejected together with an amount', async () => {
    expect(await getErrorCode({ amount: 1, lineIds: [invoice.lines[0].id] })).toBe(
      'VALIDATION_FAILED',
    );
  });
});

it.each([{}, { amount: 0 }, { amount: 1.005 }, { lineIds: [] }])('rejects %j', async (input) => {
  expect(await getErrorCode(input)).toBe('VALIDATION_FAILED');
});

it('rejects more than the uncredited total', async () => {
  await issueCreditNote(admin, invoice, { amount: 100 });

  expect(await getErrorCode({ amount: 44.01 })).toBe('CREDIT_EXCEEDS_TOTAL');
});

it('rejects a void invoice', async () => {
  await readBody(requestVoid(admin, invoice));

  expect(await getErrorCode({ amount: 1 })).toBe('INVOICE_VOID');
});

describe('an invoice with a credit note', () => {
  beforeEach(() => issueCreditNote(admin, invoice, { amount: 30 }));

  it('cannot be voided', async () => {
    expect((await requestVoid(admin, invoice)).body.code).toBe('INVOICE_HAS_CREDIT_NOTES');
  });

  it('rejects a payment of its original total', async () => {
    expect((await requestPayment(admin, invoice, 144)).body.code).toBe('OVERPAYMENT');
  });
});

describe('the customer', () => {
  let trackingPath;

  beforeEach(async () => {
    await issueCreditNote(admin, invoice, { amount: 30 });
    trackingPath = `/tracking/${getTrackingToken(await reloadJob(admin, { id: invoice.jobId }))}`;
  });

  it('sees the credit note', async () => {
    expect((await readBody(createApiClient(server).get(trackingPath))).invoice).toMatchObject({
      balance: 114,
      creditNotes: [{ number: 'CN-000001', total: 30 }],
    });
  });

  it('does not see its reason', async () => {
    expect((await createApiClient(server).get(trackingPath).expect(200)).text).not.toContain(
      'Goodwill',
    );
  });

  it('finds it with its tax in the PDF', async () => {
    const text = await readPdfText(createApiClient(server).get(`${trackingPath}/invoice/pdf`));

    expect(text).toMatch(
      /Credited -\$30\.00.*Balance due \$114\.00.*CN-000001 \(includes Tax \$5\.00\)/s,
    );
  });
});
