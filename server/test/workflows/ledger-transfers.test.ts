import { beforeEach, describe, expect, it } from 'vitest';
import { createGarage } from '../factories/garages.js';
import { createInvoice, requestRefund } from '../factories/invoices.js';
import { createJob, createOwnerJob, editJob, reloadJob } from '../factories/jobs.js';
import {
  createCustomerInvoice,
  getAccount,
  listCustomerPayments,
  recordDeposit,
  requestCustomerPayment,
  requestDeposit,
  requestVoidWithPayments,
} from '../factories/ledger.js';
import { requestCustomerMerge } from '../factories/merges.js';
import { createOwner } from '../factories/users.js';
import { readBody } from '../support/api-client.js';
import { overlapRequests } from '../support/concurrent-requests.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

let admin;
let job;
let customerId;

beforeEach(async () => {
  admin = await createGarage(server);
  job = await recordDeposit(admin, await createJob(admin), 50);
  ({ customerId } = await createJob(admin));
});

describe("changing a job's customer", () => {
  it('requires shouldMoveDeposits', async () => {
    const response = await admin.patch(`/jobs/${job.id}`).send({ customerId });

    expect(response.body.code).toBe('JOB_HAS_DEPOSITS');
  });

  it('can move the deposit', async () => {
    await editJob(admin, job, { customerId, shouldMoveDeposits: true });

    expect((await getAccount(admin, { customerId })).depositTotal).toBe(50);
    expect(await listCustomerPayments(admin, job)).toEqual([]);
  });

  it("can leave the deposit as the previous customer's credit", async () => {
    const editedJob = await editJob(admin, job, { customerId, shouldMoveDeposits: false });

    expect(editedJob.depositTotal).toBe(0);
    expect((await getAccount(admin, job)).balance).toBe(-50);
  });

  it('splits a payment that also paid another invoice', async () => {
    const invoice = await createInvoice(admin, { job });
    await createCustomerInvoice(admin, job);
    await readBody(requestCustomerPayment(admin, job, 238));
    await readBody(requestVoidWithPayments(admin, invoice));

    await editJob(admin, job, { customerId, shouldMoveDeposits: true });

    expect(await listCustomerPayments(admin, job)).toMatchObject([{ amount: 144 }]);
    expect(await listCustomerPayments(admin, { customerId })).toMatchObject([
      { amount: 94 },
      { amount: 50 },
    ]);
  });
});

it('refuses to delete a customer who has only credit', async () => {
  await editJob(admin, job, { customerId, shouldMoveDeposits: false });

  const { body } = await admin.delete(`/customers/${job.customerId}`);

  expect(body.message).toBe(`customerId ${job.customerId} has a payment`);
});

describe('a merge', () => {
  it('moves invoices, payments and deposits', async () => {
    await createCustomerInvoice(admin, job);
    await readBody(requestCustomerPayment(admin, job, 100));

    await readBody(requestCustomerMerge(admin, customerId, job.customerId));

    expect(await getAccount(admin, { customerId })).toMatchObject({
      balance: 44,
      depositTotal: 50,
    });
    expect(await listCustomerPayments(admin, { customerId })).toHaveLength(2);
  });

  it('redirects a concurrent deposit to the remaining customer', async () => {
    await overlapRequests(
      server,
      requestCustomerMerge(admin, customerId, job.customerId),
      requestDeposit(admin, job, 20),
      'payments',
    );

    expect((await getAccount(admin, { customerId })).depositTotal).toBe(70);
  });
});

it("moves a job's invoice and payments when a phone correction separates its vehicle", async () => {
  job = await createOwnerJob(admin, await createOwner(server));
  await server.database.executeStatement(
    'UPDATE vehicles SET is_created_by_booking = true WHERE id = $1',
    [job.vehicleId],
  );
  const invoice = await createInvoice(admin, { job });
  await createCustomerInvoice(admin, job);
  await readBody(requestCustomerPayment(admin, job, 200));
  await readBody(requestRefund(admin, invoice, 30));

  await readBody(admin.patch(`/customers/${job.customerId}`).send({ phone: '+14165550199' }));

  const movedJob = await reloadJob(admin, job);
  expect((await getAccount(admin, movedJob)).balance).toBe(30);
  expect(await listCustomerPayments(admin, movedJob)).toMatchObject([
    { kind: 'payment', amount: 144 },
    { kind: 'refund', amount: 30 },
  ]);
});
