import { vi } from 'vitest';
import { emailDocument } from '../factories/emails.js';
import { createInvoice } from '../factories/invoices.js';
import { drainTaskQueue } from '../support/test-server.js';

const RECIPIENT = { recipientEmail: 'noor@example.com' };

async function arrangeInvoiceEmail({ admin, job }) {
  const { id } = await createInvoice(admin, { job });
  return { body: { kind: 'invoice', documentId: id, ...RECIPIENT } };
}

async function arrangeSentStatement({ admin, job }) {
  await emailDocument(admin, 'statement', job.customerId, RECIPIENT);
  return { params: { id: job.customerId }, protectedText: RECIPIENT.recipientEmail };
}

async function arrangeFailedStatement({ server, admin, job }) {
  const sendMail = vi
    .spyOn(server.outbox.fakeSenders.mailSender, 'send')
    .mockRejectedValue(new Error('Connection refused'));
  const { params } = await arrangeSentStatement({ admin, job });
  await drainTaskQueue(server);
  sendMail.mockRestore();
  const { body } = await admin.get(`/customers/${params.id}/emails`).expect(200);
  return { params: { ...params, notificationId: body.deliveries[0].id } };
}

export const cases = {
  emailDocument: { audience: 'staff', scope: 'location', arrange: arrangeInvoiceEmail },
  listAccountEmails: { audience: 'staff', scope: 'garage', arrange: arrangeSentStatement },
  resendAccountEmail: { audience: 'staff', scope: 'garage', arrange: arrangeFailedStatement },
};
