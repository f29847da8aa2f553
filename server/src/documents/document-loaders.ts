import { getCustomerPayment } from '../billing/accounts/accounts.repository.js';
import { findInvoice, findNonVoidInvoice } from '../billing/invoices.repository.js';
import { findPayment } from '../billing/ledger/payments.repository.js';
import type { Staff } from '../common/access/session.js';
import { getCalendarDate } from '../common/calendar.js';
import type { DatabaseClient } from '../common/database/database-client.js';
import { requireFound } from '../common/errors/api-error.js';
import type { PdfDescription } from '../common/pdf/pdf-description.js';
import { requireCustomer } from '../customers/customers.repository.js';
import { getCheckIn } from '../jobs/check-ins/check-ins.repository.js';
import { findEstimate } from '../jobs/estimates/estimates.repository.js';
import { type JobActor, requireJob } from '../jobs/job-access.js';
import { getJobView } from '../jobs/job-views.repository.js';
import { rejectQuote } from '../jobs/quotes/quote-guards.js';
import { getJobWork } from '../jobs/work/job-work.repository.js';
import { describeCreditNote } from './descriptions/credit-note-description.js';
import { describeEstimate } from './descriptions/estimate-description.js';
import { describeInvoice } from './descriptions/invoice-description.js';
import { describeJobSheet } from './descriptions/job-sheet-description.js';
import { describeReceipt } from './descriptions/receipt-description.js';
import { describeStatement } from './descriptions/statement-description.js';
import { findCreditNoteJob, getLetterhead } from './documents.repository.js';
import type { StatementQuery } from './documents.schemas.js';
import { createStatement, resolvePeriod } from './statements/statement-rules.js';
import { getPartialScopeNames, listPostings } from './statements/statements.repository.js';

export interface DocumentScope {
  customerId: string;
  locationId: string;
  /** Null for a statement, and for a payment that does not concern exactly one job. */
  jobId: string | null;
}

/** The result of a loader, which answers 404 outside the scope of its actor. */
export interface LoadedDocument extends DocumentScope {
  logoMediaId: string | null;
  description: PdfDescription;
}

export async function loadEstimate(
  client: DatabaseClient,
  actor: JobActor,
  estimateId: string,
): Promise<LoadedDocument> {
  const lookup = { estimateId };
  const estimate = requireFound(await findEstimate(client, estimateId), 'estimate', lookup);
  await requireJob(client, actor, estimate.jobId, { resourceName: 'estimate', lookup });
  const job = await getJobView(client, estimate.jobId);
  const letterhead = await getLetterhead(client, job);
  return { ...letterhead, jobId: job.id, description: describeEstimate(letterhead, job, estimate) };
}

export async function loadJobSheet(
  client: DatabaseClient,
  staff: Staff,
  jobId: string,
): Promise<LoadedDocument> {
  const letterhead = await getLetterhead(client, await requireJob(client, staff, jobId));
  const job = await getJobView(client, jobId);
  rejectQuote(job);
  const work = await getJobWork(client, job);
  const checkIn = await getCheckIn(client, staff.locationIds, jobId);
  return { ...letterhead, jobId, description: describeJobSheet(letterhead, job, work, checkIn) };
}

export async function loadInvoice(
  client: DatabaseClient,
  staff: Staff,
  invoiceId: string,
): Promise<LoadedDocument> {
  const invoice = requireFound(await findInvoice(client, staff.locationIds, invoiceId), 'invoice', {
    invoiceId,
  });
  return { ...invoice, description: describeInvoice(invoice) };
}

export async function loadJobInvoice(
  client: DatabaseClient,
  actor: JobActor,
  jobId: string,
): Promise<LoadedDocument> {
  await requireJob(client, actor, jobId);
  const invoice = requireFound(await findNonVoidInvoice(client, jobId), 'non-void invoice', {
    jobId,
  });
  return { ...invoice, description: describeInvoice(invoice) };
}

export async function loadCreditNote(
  client: DatabaseClient,
  actor: JobActor,
  creditNoteId: string,
): Promise<LoadedDocument> {
  const resourceName = 'credit note';
  const lookup = { creditNoteId };
  const { jobId } = requireFound(
    await findCreditNoteJob(client, creditNoteId),
    resourceName,
    lookup,
  );
  await requireJob(client, actor, jobId, { resourceName, lookup });
  // An invoice with a credit note cannot be void.
  const invoice = requireFound(await findNonVoidInvoice(client, jobId), resourceName, lookup);
  const creditNote = requireFound(
    invoice.creditNotes.find(({ id }) => id === creditNoteId),
    resourceName,
    lookup,
  );
  return { ...invoice, description: describeCreditNote(invoice, creditNote) };
}

export async function loadReceipt(
  client: DatabaseClient,
  { locationIds }: Staff,
  paymentId: string,
): Promise<LoadedDocument> {
  requireFound(await findPayment(client, locationIds, paymentId), 'payment', { paymentId });
  const payment = await getCustomerPayment(client, locationIds, paymentId);
  const letterhead = await getLetterhead(client, payment);
  const [firstJobId = null, otherJobId] = new Set(payment.allocations.map(({ jobId }) => jobId));
  return {
    ...letterhead,
    jobId: otherJobId ? null : firstJobId,
    description: describeReceipt(letterhead, payment),
  };
}

/** The letterhead is that of the newest posting's location. */
export async function loadStatement(
  client: DatabaseClient,
  staff: Staff,
  customerId: string,
  { now, ...query }: StatementQuery & { now: Date },
): Promise<LoadedDocument> {
  await requireCustomer(client, staff.garageId, customerId);
  const postings = await listPostings(client, staff.locationIds, customerId);
  const locationId = requireFound(postings.at(-1)?.locationId ?? staff.locationIds[0], 'location', {
    staffId: staff.id,
  });
  const letterhead = await getLetterhead(client, { locationId, customerId });
  const period = resolvePeriod(query, getCalendarDate(now, letterhead.timeZone));
  const locationNames = await getPartialScopeNames(client, staff.garageId, staff.locationIds);
  const description = describeStatement(
    letterhead,
    createStatement(postings, period),
    locationNames,
  );
  return { ...letterhead, jobId: null, description };
}
