import { expect, it } from 'vitest';
import { issueInvoice } from '../factories/invoices.js';
import { useReleasedServer } from './released-server.js';
import { RELEASED_RECORDS } from './restore-released-data.js';

const job = RELEASED_RECORDS.jobs.waitingIncrease;

const clients = useReleasedServer(
  `UPDATE public.line_items SET qty = 2, total = 200 WHERE job_id = '${job.id}' AND status = 'sent'`,
);

it('keeps the approval of a released line that was lowered and sent again', async () => {
  const invoice = await issueInvoice(clients.admin, job, { shouldOmitUnapprovedLines: true });

  expect(invoice.total).toBe(270.63);
});
