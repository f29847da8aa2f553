import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it, vi } from 'vitest';
import { createCustomer, createCustomerVehicle } from '../factories/customers.js';
import { emailDocument } from '../factories/emails.js';
import { sendLines } from '../factories/estimates.js';
import { createGarage } from '../factories/garages.js';
import { createInvoice, requestVoid } from '../factories/invoices.js';
import { createJob, editJob } from '../factories/jobs.js';
import { recordDeposit, requestPaymentCorrection } from '../factories/ledger.js';
import { requestCustomerMerge } from '../factories/merges.js';
import { readBody } from '../support/api-client.js';
import { drainTaskQueue, listSentMessages, useTestServer } from '../support/test-server.js';
import { WAIT_OPTIONS } from '../support/timeouts.js';

const server = useTestServer();
let admin;
let email;
let job;
let sendMail;

beforeEach(async () => {
  admin = await createGarage(server);
  email = `${randomUUID()}@example.com`;
  job = await createJob(admin, { customer: { email } });
  sendMail = vi
    .spyOn(server.outbox.fakeSenders.mailSender, 'send')
    .mockRejectedValue(new Error('Connection refused'));
});

/** Waits for the first attempt to fail, so that no attempt is in flight during the test's change. */
async function emailDuringOutage(...emailArguments) {
  const previousAttemptCount = sendMail.mock.calls.length;
  await emailDocument(admin, ...emailArguments);
  await vi.waitUntil(() => sendMail.mock.calls.length > previousAttemptCount, WAIT_OPTIONS);
}

function listEmailsAfterRecovery() {
  sendMail.mockRestore();
  return listSentMessages(server, email);
}

async function listDeliveries(path) {
  await drainTaskQueue(server);
  return (await readBody(admin.get(path))).deliveries;
}

async function reassignJob() {
  const { id: customerId } = await createCustomer(admin, { name: 'Pat Lee' });
  const { id: vehicleId } = await createCustomerVehicle(admin, customerId, { plate: 'AB12CD' });
  await editJob(admin, job, { customerId, vehicleId });
}

it('retries an email', async () => {
  await emailDuringOutage('invoice', (await createInvoice(admin, { job })).id);

  expect(await listEmailsAfterRecovery()).toHaveLength(1);
});

it("resends a failed estimate from the job's activity", async () => {
  await emailDuringOutage('estimate', (await sendLines(admin, job)).id);
  const [{ id }] = await listDeliveries(`/jobs/${job.id}/activity`);

  await readBody(admin.post(`/jobs/${job.id}/notifications/${id}/resend`));

  expect(await listEmailsAfterRecovery()).toMatchObject([
    { attachment: { content: expect.any(Buffer) } },
  ]);
});

it("resends a failed statement from the customer's account", async () => {
  await emailDuringOutage('statement', job.customerId);
  const [{ id }] = await listDeliveries(`/customers/${job.customerId}/emails`);

  await readBody(admin.post(`/customers/${job.customerId}/emails/${id}/resend`));

  expect(await listEmailsAfterRecovery()).toHaveLength(1);
});

it('delivers an invoice after its customer is merged into one with the same address', async () => {
  await emailDuringOutage('invoice', (await createInvoice(admin, { job })).id);

  await readBody(
    requestCustomerMerge(admin, (await createCustomer(admin, { email })).id, job.customerId),
  );

  expect(await listEmailsAfterRecovery()).toHaveLength(1);
});

it('discards queued emails when the job moves to another customer', async () => {
  await emailDuringOutage('estimate', (await sendLines(admin, job)).id);
  await emailDuringOutage('statement', job.customerId);

  await reassignJob();

  expect(await listEmailsAfterRecovery()).toEqual([]);
});

it('keeps the record of a sent email when the job moves to another customer', async () => {
  await emailDuringOutage('estimate', (await sendLines(admin, job)).id);
  await listEmailsAfterRecovery();

  await reassignJob();

  expect(await listDeliveries(`/jobs/${job.id}/activity`)).toContainEqual(
    expect.objectContaining({ recipientEmail: email, status: 'sent' }),
  );
});

it('discards a receipt whose payment belongs to another customer at delivery', async () => {
  const [{ id }] = (await recordDeposit(admin, job, 50)).deposits;
  const otherCustomer = await createCustomer(admin);
  await emailDuringOutage('receipt', id);

  await server.database.executeStatement('UPDATE payments SET customer_id = $2 WHERE id = $1', [
    id,
    otherCustomer.id,
  ]);

  expect(await listEmailsAfterRecovery()).toEqual([]);
});

it("discards an email after the customer's address is corrected", async () => {
  await emailDuringOutage('statement', job.customerId);

  await readBody(admin.patch(`/customers/${job.customerId}`).send({ email: `new-${email}` }));

  expect(await listEmailsAfterRecovery()).toEqual([]);
});

it('discards an invoice that is voided before delivery', async () => {
  const invoice = await createInvoice(admin, { job });
  await emailDuringOutage('invoice', invoice.id);

  await readBody(requestVoid(admin, invoice));

  expect(await listEmailsAfterRecovery()).toEqual([]);
});

it('discards a receipt whose payment is corrected before delivery', async () => {
  const [deposit] = (await recordDeposit(admin, job, 50)).deposits;
  await emailDuringOutage('receipt', deposit.id);

  await readBody(requestPaymentCorrection(admin, deposit, { amount: 5 }));

  expect(await listEmailsAfterRecovery()).toEqual([]);
});

it('discards an estimate that is superseded before delivery', async () => {
  await emailDuringOutage('estimate', (await sendLines(admin, job)).id);

  await sendLines(admin, job);

  expect(await listEmailsAfterRecovery()).toEqual([]);
});
