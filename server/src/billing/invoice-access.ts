import type { Staff } from '../common/access/session.js';
import type { DatabaseClient } from '../common/database/database-client.js';
import { requireFound } from '../common/errors/api-error.js';
import type { JobRow } from '../jobs/jobs.repository.js';
import { rejectVoidInvoice } from './invoice-rules.js';
import { findInvoice, getInvoice } from './invoices.repository.js';
import type { Invoice } from './invoices.schemas.js';
import { lockJobLedger } from './ledger/ledger-access.js';

/** Locks the customer and job of `invoiceId`, and rejects an invoice with status `void`. */
export async function lockInvoice(
  client: DatabaseClient,
  staff: Staff,
  invoiceId: string,
): Promise<{ job: JobRow; invoice: Invoice }> {
  const row = await findInvoice(client, staff.locationIds, invoiceId);
  const { jobId } = requireFound(row, 'invoice', { invoiceId });
  const job = await lockJobLedger(client, staff, jobId);
  // The previous lock holder may have changed the invoice since the first read.
  const invoice = await getInvoice(client, invoiceId);
  rejectVoidInvoice(invoice);
  return { job, invoice };
}
