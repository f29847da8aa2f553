import { minutesInDay } from 'date-fns/constants';
import { beforeEach, describe, expect, it } from 'vitest';
import { addCalendarDays } from '../../src/common/calendar.js';
import { issueCreditNote } from '../factories/credit-notes.js';
import { createGarage } from '../factories/garages.js';
import { createInvoice, issueInvoice, recordPayment } from '../factories/invoices.js';
import { createJob, editJob } from '../factories/jobs.js';
import {
  createCustomerInvoice,
  createCustomerJob,
  recordDeposit,
  requestCustomerPayment,
  requestVoidWithPayments,
} from '../factories/ledger.js';
import { createLocation, createStaffMember } from '../factories/staff.js';
import { readBody } from '../support/api-client.js';
import { readPdfText } from '../support/pdf-text.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let admin;
let invoice;

// An invoice of 144.00, due at issue and with 100.00 paid, 40 days ago.
beforeEach(async () => {
  admin = await createGarage(server);
  await readBody(admin.patch(`/garages/${admin.garage.id}`).send({ paymentTermsDays: 0 }));
  invoice = await recordPayment(admin, await createInvoice(admin), 100);
  server.clock.advanceMinutes(40 * minutesInDay);
});

function requestStatement(query = {}, staff = admin) {
  return staff.get(`/customers/${invoice.customerId}/statement/pdf`).query(query);
}

it('prints a running balance', async () => {
  expect(await readPdfText(requestStatement({ from: invoice.issueDate }))).toMatch(
    /Opening balance \$0\.00.*\$144\.00 \$144\.00.*Cash payment -\$100\.00 \$44\.00.*Closing balance \$44\.00/,
  );
});

describe("an invoice's purchase order", () => {
  beforeEach(async () => {
    const job = await createJob(admin);
    await editJob(admin, job, { purchaseOrder: 'PO-77' });
    invoice = await createInvoice(admin, { job });
  });

  it('is printed beside its plate', async () => {
    expect(await readPdfText(requestStatement())).toMatch(/CKTR482 ·.*PO-77/);
  });

  it('is listed in the account', async () => {
    const account = await readBody(admin.get(`/customers/${invoice.customerId}/account`));

    expect(account.openInvoices).toMatchObject([{ purchaseOrder: 'PO-77' }]);
  });
});

it('sums the entries before from in the opening balance', async () => {
  const from = addCalendarDays(invoice.issueDate, 1);

  expect(await readPdfText(requestStatement({ from }))).toContain('Opening balance $44.00');
});

it('ages a balance by its due date', async () => {
  expect(await readPdfText(requestStatement())).toContain('31–60 DAYS LATE $44.00');
});

it('ages the balances as of to, also after a later void and reissue', async () => {
  await readBody(requestVoidWithPayments(admin, invoice));
  await recordPayment(admin, await issueInvoice(admin, { id: invoice.jobId }), 44);
  const to = addCalendarDays(invoice.issueDate, 10);

  expect(await readPdfText(requestStatement({ to }))).toContain('1–30 DAYS LATE $44.00');
});

it('reverses a void invoice on the date of the void', async () => {
  await readBody(requestVoidWithPayments(admin, invoice));
  const from = addCalendarDays(invoice.issueDate, 1);

  expect(await readPdfText(requestStatement({ from }))).toMatch(
    /Cancelled invoice INV-000001.* -\$144\.00 -\$100\.00/,
  );
});

it('lists a payment of several invoices once', async () => {
  await createCustomerInvoice(admin, invoice);
  await readBody(requestCustomerPayment(admin, invoice, 150));

  expect(await readPdfText(requestStatement())).toContain('Cheque payment -$150.00 $38.00');
});

it("excludes an open job's deposit from the amount due", async () => {
  await recordDeposit(admin, await createCustomerJob(admin, invoice), 30);

  expect(await readPdfText(requestStatement())).toContain(
    'Closing balance $14.00 Deposits held for open jobs $30.00 Amount due $44.00',
  );
});

it.each([
  [undefined, 'IN CREDIT $16.00'],
  ['cash', 'AMOUNT DUE $0.00'],
])(
  'prints a credit above the balance with refundMethod %s as "%s"',
  async (refundMethod, expectedText) => {
    await issueCreditNote(admin, invoice, { amount: 60, refundMethod });

    expect(await readPdfText(requestStatement())).toContain(expectedText);
  },
);

it("omits the entries outside the caller's locations", async () => {
  const staff = await createStaffMember(admin, { locationId: (await createLocation(admin)).id });

  expect(await readPdfText(requestStatement({ from: invoice.issueDate }, staff))).not.toMatch(
    /INV-|Cash|44\.00/,
  );
});

it('rejects from after to', async () => {
  const response = await requestStatement({ from: '2020-02-01', to: '2020-01-31' });

  expect(response.status).toBe(400);
});

it('names its locations when it omits others', async () => {
  const { id: locationId } = await createLocation(admin);
  const advisor = await createStaffMember(admin, { role: 'advisor', locationId });

  expect(await readPdfText(requestStatement({}, advisor))).toContain('covers only Queen East');
});

it('names no location when it covers all of them', async () => {
  await createLocation(admin);

  expect(await readPdfText(requestStatement())).not.toContain('covers only');
});
