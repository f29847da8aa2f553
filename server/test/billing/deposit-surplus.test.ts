import { beforeEach, expect, it } from 'vitest';
import { approveLines, PART_LINE } from '../factories/estimates.js';
import { createGarage } from '../factories/garages.js';
import { createInvoice, issueInvoice } from '../factories/invoices.js';
import { createJob, reloadJob } from '../factories/jobs.js';
import {
  getAccount,
  listCustomerPayments,
  recordDeposit,
  requestCustomerRefund,
  requestPaymentCorrection,
  requestVoidWithPayments,
} from '../factories/ledger.js';
import { readBody } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

let admin;
let job;
let invoice;

// Two deposits of 100 pay an invoice of 144, and leave a credit of 56.
beforeEach(async () => {
  admin = await createGarage(server);
  job = await recordDeposit(admin, await createJob(admin), 100);
  await recordDeposit(admin, job, 100);
  invoice = await createInvoice(admin, { job });
});

async function refundCredit(amount) {
  await readBody(requestCustomerRefund(admin, job, amount));
  return (await listCustomerPayments(admin, job))[0];
}

it('pays a higher reissue from the whole deposit', async () => {
  await readBody(requestVoidWithPayments(admin, invoice));
  await approveLines(admin, job, [PART_LINE]);

  expect(await issueInvoice(admin, job)).toMatchObject({ total: 180, balance: 0 });
});

it('does not reserve a refunded surplus for the reissue', async () => {
  await refundCredit(50);

  await readBody(requestVoidWithPayments(admin, invoice));

  expect((await reloadJob(admin, job)).depositTotal).toBe(150);
});

it('replaces a removed deposit with the surplus of another', async () => {
  await readBody(requestPaymentCorrection(admin, job.deposits[0], { amount: 0 }));

  expect(await getAccount(admin, job)).toMatchObject({ invoiceBalance: 44, credit: 0 });
});

it('takes an increased refund from the credit', async () => {
  await readBody(requestPaymentCorrection(admin, await refundCredit(5), { amount: 50 }));

  expect((await getAccount(admin, job)).credit).toBe(6);
});

it('rejects increasing a refund above the credit', async () => {
  const response = await requestPaymentCorrection(admin, await refundCredit(5), { amount: 56.01 });

  expect(response.body.code).toBe('REFUND_EXCEEDS_PAID');
});
