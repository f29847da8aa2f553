import fc from 'fast-check';
import { expect, it } from 'vitest';
import { sumAmounts } from '../../src/billing/ledger/allocation-rules.js';
import { sumDecimals } from '../../src/pricing/decimals.js';
import { addLineItem, requestDirectApproval } from '../factories/estimates.js';
import { createGarage } from '../factories/garages.js';
import { requestInvoice, requestPayment, requestRefund } from '../factories/invoices.js';
import { createJob, reloadJob, requestStageMove } from '../factories/jobs.js';
import {
  createCustomerJob,
  getAccount,
  listCustomerPayments,
  recordDeposit,
  requestCreditAllocation,
  requestCustomerPayment,
  requestCustomerRefund,
  requestDeposit,
  requestPaymentCorrection,
  requestVoidWithPayments,
} from '../factories/ledger.js';
import { useTestServer } from '../support/test-server.js';
import { BULK_TEST_TIMEOUT_MS } from '../support/timeouts.js';

const server = useTestServer();

const ACTIONS = {
  recordDeposit: (admin, job, { amount }) => requestDeposit(admin, job, amount),
  issueInvoice: async (admin, job) => {
    if (job.unapprovedWork.length > 0) {
      await requestDirectApproval(admin, job).expect(201);
    }
    return requestInvoice(admin, job);
  },
  payInvoice: (admin, { invoice }, { amount }) => invoice && requestPayment(admin, invoice, amount),
  payAccount: (admin, job, { amount }) => requestCustomerPayment(admin, job, amount),
  refundInvoice: (admin, { invoice }, { amount }) =>
    invoice && requestRefund(admin, invoice, amount),
  refundCredit: (admin, job, { amount, isVariant }) =>
    requestCustomerRefund(admin, job, amount, isVariant ? { jobId: job.id } : {}),
  applyCredit: (admin, job, { amount, isVariant }) =>
    requestCreditAllocation(admin, job, isVariant ? { amount } : {}),
  creditInvoice: (admin, { invoice }, { amount, isVariant }) =>
    invoice &&
    admin
      .post(`/invoices/${invoice.id}/credit-notes`)
      .send({ amount, reason: 'Goodwill', refundMethod: isVariant ? 'cash' : undefined }),
  voidInvoice: (admin, { invoice }) => invoice && requestVoidWithPayments(admin, invoice),
  cancelJob: (admin, job) => requestStageMove(admin, job, 'cancelled', { note: 'Sold the car' }),
  correctPayment: async (admin, job, { amount, index, isVariant }) => {
    const payments = await listCustomerPayments(admin, job);
    const payment = payments[index % payments.length];
    return payment && requestPaymentCorrection(admin, payment, { amount: isVariant ? 0 : amount });
  },
  changeCustomer: (admin, job, { isVariant }, customerIds) =>
    admin.patch(`/jobs/${job.id}`).send({
      customerId: customerIds.find((id) => id !== job.customerId),
      shouldMoveDeposits: isVariant,
    }),
};

const actionArbitrary = fc.noBias(
  fc.record({
    name: fc.constantFrom(...Object.keys(ACTIONS), 'issueInvoice', 'recordDeposit'),
    index: fc.nat(100),
    amount: fc
      .oneof(fc.integer({ min: 1, max: 3000 }), fc.integer({ min: 1, max: 20_000 }))
      .map((cents) => cents / 100),
    isVariant: fc.boolean(),
  }),
);

async function assertLedgerBalanced(admin, customerId) {
  const entries = await listCustomerPayments(admin, { customerId });
  const { credit, depositTotal, balance } = await getAccount(admin, { customerId });
  const invoices = await server.database.queryRows(
    'SELECT paid, balance FROM invoices WHERE customer_id = $1',
    [customerId],
  );
  const sumEntries = (kind) => sumAmounts(entries.filter((entry) => entry.kind === kind));
  const allocated = sumDecimals([depositTotal, ...invoices.map(({ paid }) => paid)]);

  expect(sumEntries('payment')).toBe(sumDecimals([allocated, credit, sumEntries('refund')]));
  expect(invoices.filter((invoice) => invoice.balance < 0)).toEqual([]);
  expect(sumDecimals([balance, credit])).toBe(sumDecimals(invoices.map((row) => row.balance)));
}

it(
  'keeps payments equal to allocations, credit and refunds',
  { timeout: BULK_TEST_TIMEOUT_MS },
  async () => {
    const admin = await createGarage(server, { taxRatePct: 8.25 });
    const succeededNames = new Set();
    const actionsArbitrary = fc.array(actionArbitrary, { minLength: 40, maxLength: 40 });
    const property = fc.asyncProperty(actionsArbitrary, async (actions) => {
      const jobs = [await createJob(admin), await createJob(admin)];
      const customerIds = jobs.map(({ customerId }) => customerId);
      jobs.push(await createCustomerJob(admin, jobs[0]));
      await Promise.all(jobs.map((job) => addLineItem(admin, job)));
      // Exceeds the job's total, so that its invoice leaves credit.
      await recordDeposit(admin, jobs[0], 300);
      for (const action of actions) {
        const job = await reloadJob(admin, jobs[action.index % jobs.length]);
        const response = await ACTIONS[action.name](admin, job, action, customerIds);
        expect(response?.serverError, action.name).not.toBe(true);
        if (response?.ok) {
          succeededNames.add(action.name);
          await Promise.all(customerIds.map((id) => assertLedgerBalanced(admin, id)));
        }
      }
    });

    await fc.assert(property, { seed: 20_270_109, numRuns: 8, endOnFailure: true });

    expect(succeededNames).toEqual(new Set(Object.keys(ACTIONS)));
  },
);
