import { beforeEach, expect, it } from 'vitest';
import { listJobChanges } from '../factories/changes.js';
import { createGarage } from '../factories/garages.js';
import { createInvoice, requestRefund, requestVoid } from '../factories/invoices.js';
import { createJob, reloadJob } from '../factories/jobs.js';
import {
  createCustomerInvoice,
  getAccount,
  listCustomerPayments,
  recordDeposit,
  requestCustomerPayment,
  requestPaymentCorrection,
} from '../factories/ledger.js';
import { readBody } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const PAYMENT_DATE = '2024-05-06';

const server = useTestServer();

let admin;
let invoice;
let payment;

beforeEach(async () => {
  admin = await createGarage(server);
  invoice = await createInvoice(admin);
  payment = await readBody(requestCustomerPayment(admin, invoice, 100, { date: PAYMENT_DATE }));
});

function correctPayment(input, entry = payment) {
  return readBody(requestPaymentCorrection(admin, entry, input));
}

async function getErrorCode(input) {
  return (await requestPaymentCorrection(admin, payment, input)).body.code;
}

function reloadInvoice() {
  return readBody(admin.get(`/invoices/${invoice.id}`));
}

async function recordRefund(amount) {
  return (await readBody(requestRefund(admin, invoice, amount))).payments.at(-1);
}

it('corrects the entry on its original date, without a second entry', async () => {
  await correctPayment({ amount: 10, method: 'card' });

  expect(await listCustomerPayments(admin, invoice)).toMatchObject([
    { amount: 10, method: 'card', date: PAYMENT_DATE },
  ]);
});

it('keeps the previous values', async () => {
  const { corrections } = await correctPayment({ amount: 10, date: '2024-05-07', reason: 'Typo' });

  expect(corrections).toMatchObject([
    { previousAmount: 100, previousDate: PAYMENT_DATE, reason: 'Typo', byName: 'Amira Malik' },
  ]);
});

it('records no correction for unchanged values', async () => {
  expect((await correctPayment({ amount: 100 })).corrections).toEqual([]);
});

it('removes a payment from its invoice with the amount 0', async () => {
  await correctPayment({ amount: 0 });

  expect(await reloadInvoice()).toMatchObject({ status: 'unpaid', balance: 144, payments: [] });
});

it('allocates an increase beyond its invoice to the next open one', async () => {
  await createCustomerInvoice(admin, invoice);

  expect((await correctPayment({ amount: 200 })).allocations).toMatchObject([
    { amount: 144 },
    { amount: 56 },
  ]);
});

it('takes a decrease from the newest invoice first', async () => {
  await createCustomerInvoice(admin, invoice);
  const cheque = await readBody(requestCustomerPayment(admin, invoice, 188));

  expect((await correctPayment({ amount: 50 }, cheque)).allocations).toMatchObject([
    { amount: 44 },
    { amount: 6 },
  ]);
});

it('rejects an increase above the balance', async () => {
  expect(await getErrorCode({ amount: 144.01 })).toBe('OVERPAYMENT');
});

it('rejects a future date', async () => {
  expect(await getErrorCode({ date: '2999-01-01' })).toBe('VALIDATION_FAILED');
});

it('rejects an amount below the refunded amount', async () => {
  await recordRefund(40);

  expect(await getErrorCode({ amount: 39.99 })).toBe('PAYMENT_REFUNDED');
});

it('restores the paid amount when a refund is removed', async () => {
  await correctPayment({ amount: 0 }, await recordRefund(40));

  expect(await reloadInvoice()).toMatchObject({ paid: 100, payments: [{ amount: 100 }] });
});

it("reserves a void invoice's removed refund for the job", async () => {
  const refund = await recordRefund(100);
  await readBody(requestVoid(admin, invoice));

  await correctPayment({ amount: 0 }, refund);

  expect((await getAccount(admin, invoice)).depositTotal).toBe(100);
});

it('keeps an increased deposit reserved for its job', async () => {
  const job = await recordDeposit(admin, await createJob(admin), 20);

  await correctPayment({ amount: 200 }, job.deposits[0]);

  expect((await reloadJob(admin, job)).deposits).toMatchObject([
    { amount: 200, isCorrected: true },
  ]);
});

it("records only a job's own share of a corrected payment", async () => {
  const otherInvoice = await createCustomerInvoice(admin, invoice);
  const sharedPayment = await readBody(requestCustomerPayment(admin, invoice, 150));

  await correctPayment({ amount: 140 }, sharedPayment);

  const [change] = await listJobChanges(admin, otherInvoice.jobId);
  expect(change.values).toEqual({ amount: [106, 96] });
});

it('records no correction on a job whose share is unchanged', async () => {
  await createCustomerInvoice(admin, invoice);
  const sharedPayment = await readBody(requestCustomerPayment(admin, invoice, 150));
  const expectedChanges = await listJobChanges(admin, invoice.jobId);

  await correctPayment({ amount: 140, reason: 'Mistyped' }, sharedPayment);

  expect(await listJobChanges(admin, invoice.jobId)).toEqual(expectedChanges);
});
