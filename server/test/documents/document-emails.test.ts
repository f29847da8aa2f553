import { randomUUID } from 'node:crypto';
import { extractText } from 'unpdf';
import { beforeEach, expect, it, vi } from 'vitest';
import { RateLimitsService } from '../../src/common/rate-limits/rate-limits.service.js';
import { EMAIL_LIMIT } from '../../src/documents/emails/document-emails.service.js';
import { issueCreditNote } from '../factories/credit-notes.js';
import { emailDocument, requestDocumentEmail } from '../factories/emails.js';
import { sendLines } from '../factories/estimates.js';
import { createGarage } from '../factories/garages.js';
import { createInvoice } from '../factories/invoices.js';
import { createJob } from '../factories/jobs.js';
import { recordDeposit } from '../factories/ledger.js';
import { updateGarageSettings } from '../factories/pricing.js';
import { readBody } from '../support/api-client.js';
import { startSmtpServer } from '../support/smtp-server.js';
import { drainTaskQueue, listSentMessages, useTestServer } from '../support/test-server.js';

const server = useTestServer();
let admin;
let email;
let job;

beforeEach(async () => {
  admin = await createGarage(server);
  email = `${randomUUID()}@example.com`;
  job = await createJob(admin, { customer: { email } });
});

function requestStatementEmail(overrides?) {
  return requestDocumentEmail(admin, 'statement', job.customerId, overrides);
}

it('delivers an invoice with its PDF to an SMTP server', async () => {
  const { mailSender, messages } = await startSmtpServer();
  vi.spyOn(server.outbox.fakeSenders.mailSender, 'send').mockImplementation((...parameters) =>
    mailSender.send(...parameters),
  );
  await updateGarageSettings(admin, { email: 'office@example.com' });

  await emailDocument(admin, 'invoice', (await createInvoice(admin, { job })).id);

  await drainTaskQueue(server);
  const [{ recipients, header, body }] = messages;
  const [, base64] = /Content-Type: application\/pdf.*?\n\n([^-]+)/s.exec(body);
  const { text } = await extractText(new Uint8Array(Buffer.from(base64, 'base64')));
  expect(recipients).toEqual([email]);
  expect(header.split('\r\n')).toEqual(
    expect.arrayContaining([
      'From: Northside Auto <mail@example.com>',
      'Reply-To: office@example.com',
      'Subject: Invoice INV-000001 from Northside Auto',
    ]),
  );
  expect(text[0]).toContain('INV-000001');
});

it.each([
  ['estimate', () => sendLines(admin, job)],
  ['invoice', () => createInvoice(admin, { job })],
  [
    'credit_note',
    async () =>
      (await issueCreditNote(admin, await createInvoice(admin, { job }), { amount: 10 }))
        .creditNotes[0],
  ],
  ['receipt', async () => (await recordDeposit(admin, job, 50)).deposits[0]],
])("shows an emailed %s in the job's activity", async (kind, createDocument) => {
  await emailDocument(admin, kind, (await createDocument()).id);

  await drainTaskQueue(server);
  const { deliveries } = await readBody(admin.get(`/jobs/${job.id}/activity`));
  expect(deliveries[0]).toMatchObject({ channel: 'email', recipientEmail: email, status: 'sent' });
});

it('directs replies to the admin when the garage has no address', async () => {
  await readBody(requestStatementEmail());

  expect(await listSentMessages(server, email)).toMatchObject([{ replyTo: admin.user.email }]);
});

it("prefers recipientEmail to the customer's address", async () => {
  const recipientEmail = `fleet-${email}`;

  await readBody(requestStatementEmail({ recipientEmail }));

  expect(await listSentMessages(server, recipientEmail)).toHaveLength(1);
});

it('requires recipientEmail for a customer without an address', async () => {
  await readBody(admin.patch(`/customers/${job.customerId}`).send({ email: null }));

  const { body } = await requestStatementEmail().expect(400);

  expect(body.fieldErrors).toHaveProperty('recipientEmail');
});

it('sends one email for a repeated Idempotency-Key', async () => {
  await readBody(requestStatementEmail().set('Idempotency-Key', email));
  await readBody(requestStatementEmail().set('Idempotency-Key', email));

  expect(await listSentMessages(server, email)).toHaveLength(1);
});

it("rejects an email above the garage's daily limit", async () => {
  const rateLimitsService = server.app.get(RateLimitsService);
  for (let index = 1; index < EMAIL_LIMIT.maxHitCount; index += 1) {
    await rateLimitsService.recordHit(EMAIL_LIMIT, admin.garage.id);
  }
  await readBody(requestStatementEmail());

  const { body } = await requestStatementEmail().expect(429);

  expect(body.code).toBe('EMAIL_LIMIT');
});
