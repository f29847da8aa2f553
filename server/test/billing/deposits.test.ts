import { beforeEach, describe, expect, it } from 'vitest';
import { approveLines } from '../factories/estimates.js';
import { createGarage } from '../factories/garages.js';
import { createInvoice, issueInvoice, recordPayment } from '../factories/invoices.js';
import {
  createJob,
  createOwnerJob,
  getTrackedJob,
  reloadJob,
  requestStageMove,
} from '../factories/jobs.js';
import {
  createCustomerInvoice,
  getAccount,
  listCustomerPayments,
  recordDeposit,
  requestCreditAllocation,
  requestCustomerRefund,
  requestDeposit,
  requestVoidWithPayments,
} from '../factories/ledger.js';
import { createOwner } from '../factories/users.js';
import { listAllItems, readBody } from '../support/api-client.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

let admin;
let job;

beforeEach(async () => {
  admin = await createGarage(server);
  job = await createJob(admin);
});

function cancelJob() {
  return readBody(requestStageMove(admin, job, 'cancelled', { note: 'Sold the car' }));
}

describe('a deposit', () => {
  it('reduces the amount due that the customer sees', async () => {
    await recordDeposit(admin, job, 50);
    await approveLines(admin, job);

    expect(await getTrackedJob(admin, job)).toMatchObject({ depositTotal: 50, amountDue: 94 });
  });

  it("pays its job's invoice", async () => {
    await recordDeposit(admin, job, 50);

    expect(await createInvoice(admin, { job })).toMatchObject({
      status: 'partial',
      balance: 94,
      payments: [{ amount: 50, isDeposit: true }],
    });
  });

  it('becomes credit above the invoice total', async () => {
    await recordDeposit(admin, job, 200);
    await createInvoice(admin, { job });

    expect(await getAccount(admin, job)).toMatchObject({ balance: -56, credit: 56, deposits: [] });
  });

  it("does not pay another job's invoice", async () => {
    await recordDeposit(admin, job, 50);
    await createCustomerInvoice(admin, job);

    expect(await readBody(requestCreditAllocation(admin, job))).toMatchObject({
      balance: 144,
      deposits: [{ jobId: job.id, amount: 50 }],
    });
  });

  it('can be refunded while its job is open', async () => {
    await recordDeposit(admin, job, 50);

    await readBody(requestCustomerRefund(admin, job, 20, { jobId: job.id }));

    expect((await reloadJob(admin, job)).depositTotal).toBe(30);
  });

  it('is rejected on an invoiced job', async () => {
    await createInvoice(admin, { job });

    expect((await requestDeposit(admin, job, 50)).body.code).toBe('JOB_INVOICED');
  });

  it('is rejected on a cancelled job', async () => {
    await cancelJob();

    expect((await requestDeposit(admin, job, 50)).body.code).toBe('JOB_CANCELLED');
  });

  it("locks the garage's currency", async () => {
    await recordDeposit(admin, job, 50);

    const response = await admin.patch(`/garages/${admin.garage.id}`).send({ currency: 'JPY' });

    expect(response.body.code).toBe('CURRENCY_LOCKED');
  });
});

describe('the deposit of a cancelled job', () => {
  beforeEach(async () => {
    await recordDeposit(admin, job, 50);
    await cancelJob();
  });

  it('is credit', async () => {
    expect(await getAccount(admin, job)).toMatchObject({ balance: -50, depositTotal: 0 });
  });

  it('can be refunded', async () => {
    expect((await readBody(requestCustomerRefund(admin, job, 50))).balance).toBe(0);
  });

  it('limits a refund', async () => {
    expect((await requestCustomerRefund(admin, job, 50.01)).body.code).toBe('REFUND_EXCEEDS_PAID');
  });

  it('can pay another invoice', async () => {
    await createCustomerInvoice(admin, job);

    expect(await readBody(requestCreditAllocation(admin, job))).toMatchObject({
      credit: 0,
      openInvoices: [{ balance: 94 }],
    });
  });

  it('limits an allocation of credit', async () => {
    await createCustomerInvoice(admin, job);

    const response = await requestCreditAllocation(admin, job, { amount: 50.01 });

    expect(response.body.code).toBe('INSUFFICIENT_CREDIT');
  });
});

describe('a void with shouldKeepPayments', () => {
  async function voidPaidInvoice() {
    const invoice = await recordPayment(admin, await createInvoice(admin, { job }), 100);
    return readBody(requestVoidWithPayments(admin, invoice));
  }

  it('moves the payments to the reissue', async () => {
    await voidPaidInvoice();

    expect(await issueInvoice(admin, job)).toMatchObject({
      balance: 44,
      payments: [{ amount: 100 }],
    });
  });

  it('records no refund', async () => {
    await voidPaidInvoice();

    expect(await listCustomerPayments(admin, job)).toMatchObject([
      { kind: 'payment', amount: 100 },
    ]);
  });

  it('notifies the customer', async () => {
    const owner = await createOwner(server);
    job = await createOwnerJob(admin, owner);

    await voidPaidInvoice();

    const [notification] = await listAllItems(owner, '/me/notifications');
    expect(notification.text).toBe(
      `Invoice INV-000001 for job ${job.number} was withdrawn. What you paid counts toward the new one.`,
    );
  });
});
