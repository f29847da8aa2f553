import { Injectable } from '@nestjs/common';
import type { Staff } from '../common/access/session.js';
import { recordChange } from '../common/audit/audit.repository.js';
import { Clock } from '../common/clock.js';
import type { DatabaseClient } from '../common/database/database-client.js';
import { Database } from '../common/database/database.js';
import { ApiError } from '../common/errors/api-error.js';
import { getIntervalSources } from '../customers/reminders/service-intervals.repository.js';
import { incrementCounter } from '../garages/counters.repository.js';
import { priceApprovedWork, priceWork } from '../jobs/estimates/estimate-rules.js';
import { rejectInvoicedJob } from '../jobs/job-access.js';
import { JobNotifier } from '../jobs/job-notifier.service.js';
import { getJobParties } from '../jobs/job-views.repository.js';
import { createPaymentLabel } from '../jobs/updates/payment-label-rules.js';
import type { JobRow } from '../jobs/jobs.repository.js';
import { rejectQuote } from '../jobs/quotes/quote-guards.js';
import { insertBilledHours, reverseBilledHours } from '../jobs/time/billed-hours.repository.js';
import { listUnapprovedLines } from '../jobs/work/approval-rules.js';
import { getJobWork } from '../jobs/work/job-work.repository.js';
import { validateExpectedTotal } from '../jobs/work/limit-rules.js';
import { declineLine, isUnapproved, transformLines } from '../jobs/work/line-rules.js';
import { createDeclineMover, WorkWriter } from '../jobs/work/work-writer.service.js';
import type { Totals } from '../pricing/pricing.schemas.js';
import { type BilledWork, createInvoiceDetails } from './details/invoice-detail-rules.js';
import { getDetailSources } from './details/invoice-details.repository.js';
import { lockInvoice } from './invoice-access.js';
import {
  calculateInvoiceCosts,
  createInvoiceLines,
  type InvoiceCosts,
} from './invoice-line-rules.js';
import { calculateInvoiceDates, validateVoid } from './invoice-rules.js';
import {
  getInvoice,
  getInvoiceTerms,
  insertInvoice,
  markInvoiceVoid,
  publishInvoiceChange,
} from './invoices.repository.js';
import type { Invoice, InvoiceInput, VoidInput } from './invoices.schemas.js';
import { applyDeposits, moveAllocations, reserveSurplus } from './ledger/allocation-writer.js';
import { listInvoiceAllocations } from './ledger/allocations.repository.js';
import { lockJobLedger } from './ledger/ledger-access.js';
import { insertSalesEntry } from './sales-entries/sales-entries.repository.js';
import { createInvoiceEntry, createVoidEntry } from './sales-entries/sales-entry-rules.js';

/** Issues and voids invoices. */
@Injectable()
export class InvoiceIssuer {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly workWriter: WorkWriter,
    private readonly jobNotifier: JobNotifier,
  ) {}

  createInvoice(staff: Staff, jobId: string, input: InvoiceInput): Promise<Invoice> {
    return this.database.runTransaction(staff, async (client) => {
      const job = await lockJobLedger(client, staff, jobId);
      rejectQuote(job);
      const billing = await this.prepareBilling(client, staff, job, input);
      const sources = await getDetailSources(client, jobId, billing);
      const sequenceNumber = await incrementCounter(client, job.garageId, 'invoice');
      const now = this.clock.getCurrentTime();
      const dates = calculateInvoiceDates(now, await getInvoiceTerms(client, job));
      const intervalSources = await getIntervalSources(client, job);
      const details = createInvoiceDetails(sources, intervalSources, billing.estimates, now);
      const newInvoice = { ...billing, ...dates, details, jobId, sequenceNumber };
      const invoiceId = await insertInvoice(client, newInvoice, now);
      await applyDeposits(client, jobId);
      const invoice = await getInvoice(client, invoiceId);
      await insertSalesEntry(client, invoiceId, createInvoiceEntry(invoice));
      await insertBilledHours(client, invoiceId);
      const after = { total: invoice.total };
      await recordChange(client, { entity: 'invoice', jobId, subject: invoice.number, after });
      const text = `Invoice ${invoice.number} was issued for job ${job.number}.`;
      const parties = await getJobParties(client, jobId);
      const message = {
        kind: 'invoice_issued',
        text,
        smsText: text,
        smsAmount:
          invoice.balance > 0
            ? { label: createPaymentLabel(parties, invoice), value: invoice.balance }
            : { label: 'Paid', value: invoice.total },
      };
      await this.jobNotifier.notifyCustomer(client, job, message, parties);
      await publishInvoiceChange(client, job, invoiceId);
      return invoice;
    });
  }

  voidInvoice(
    staff: Staff,
    invoiceId: string,
    { reason, shouldKeepPayments }: VoidInput,
  ): Promise<Invoice> {
    return this.database.runTransaction(staff, async (client) => {
      const { job, invoice } = await lockInvoice(client, staff, invoiceId);
      validateVoid(invoice, shouldKeepPayments);
      const payments = await listInvoiceAllocations(client, invoiceId);
      await moveAllocations(client, payments, { jobId: job.id });
      await reserveSurplus(client, job.id);
      const now = this.clock.getCurrentTime();
      await markInvoiceVoid(client, invoiceId, { reason, byName: staff.name }, now);
      const voidEntry = createVoidEntry(invoice, now);
      await insertSalesEntry(client, invoiceId, voidEntry);
      await reverseBilledHours(client, invoiceId, voidEntry.date);
      await recordChange(client, {
        entity: 'invoice',
        jobId: job.id,
        subject: invoice.number,
        before: { status: invoice.status },
        after: { status: 'void', reason },
      });
      const smsText = `Invoice ${invoice.number} for job ${job.number} was withdrawn.`;
      await this.jobNotifier.notifyCustomer(client, job, {
        kind: 'invoice_voided',
        text: invoice.paid > 0 ? `${smsText} What you paid counts toward the new one.` : smsText,
        smsText,
      });
      await publishInvoiceChange(client, job, invoiceId);
      return getInvoice(client, invoiceId);
    });
  }

  /** Returns the approved lines and totals, and declines the other lines. `job` must be locked. */
  private async prepareBilling(
    client: DatabaseClient,
    staff: Staff,
    job: JobRow,
    { shouldOmitUnapprovedLines, expectedJobTotal }: InvoiceInput,
  ): Promise<BilledWork & InvoiceCosts & { totals: Totals }> {
    await rejectInvoicedJob(client, job);
    const work = await getJobWork(client, job);
    const unapprovedCount = listUnapprovedLines(work.lines).length;
    if (unapprovedCount > 0 && !shouldOmitUnapprovedLines) {
      throw new ApiError(
        'UNAPPROVED_LINES',
        `jobId ${job.id} has ${unapprovedCount} unapproved lines. Approve them or set shouldOmitUnapprovedLines.`,
      );
    }
    validateExpectedTotal(
      'expectedJobTotal',
      expectedJobTotal,
      priceWork(work, isUnapproved).total,
    );
    const approvedWork = priceApprovedWork(work);
    if (!approvedWork) {
      throw new ApiError('NO_APPROVED_LINES', `jobId ${job.id} has no approved line`);
    }
    if (unapprovedCount > 0) {
      const newLines = transformLines(work.lines, isUnapproved, declineLine);
      await this.workWriter.saveLines(client, createDeclineMover(staff), work.lines, newLines);
      await this.workWriter.publishWork(client, staff, job);
    }
    const lines = createInvoiceLines(approvedWork, work);
    const costs = calculateInvoiceCosts(lines, work.pricing.currency);
    return { ...costs, lines, estimates: work.estimates, totals: approvedWork };
  }
}
