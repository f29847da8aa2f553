import { Injectable } from '@nestjs/common';
import type { Staff } from '../common/access/session.js';
import type { Change } from '../common/audit/audit-rules.js';
import { recordChange } from '../common/audit/audit.repository.js';
import { getCalendarDate } from '../common/calendar.js';
import { Clock } from '../common/clock.js';
import type { DatabaseClient } from '../common/database/database-client.js';
import { Database } from '../common/database/database.js';
import { ApiError } from '../common/errors/api-error.js';
import { rejectInvoicedJob } from '../jobs/job-access.js';
import type { Payment } from '../jobs/job-payments.schemas.js';
import type { Job } from '../jobs/jobs.schemas.js';
import { JobsService } from '../jobs/jobs.service.js';
import { rejectQuote } from '../jobs/quotes/quote-guards.js';
import { validateAmount } from '../pricing/currency-rules.js';
import { lockInvoice } from './invoice-access.js';
import { getInvoice } from './invoices.repository.js';
import type { Invoice } from './invoices.schemas.js';
import {
  allocatePayment,
  CREDIT_TARGET,
  listBalanceShares,
  takeAmount,
  validatePaymentDate,
  validateRefund,
} from './ledger/allocation-rules.js';
import { addAllocations, moveAllocations } from './ledger/allocation-writer.js';
import { listInvoiceAllocations } from './ledger/allocations.repository.js';
import { lockJobLedger } from './ledger/ledger-access.js';
import { getLedgerSettings, insertPayment } from './ledger/payments.repository.js';
import type { PaymentInput } from './ledger/payments.schemas.js';

interface LedgerEntry extends PaymentInput, Pick<Payment, 'kind'> {
  depositJobId?: string;
  /** The division of `amount` among jobs. The record of changes has one entry for each. */
  shares: { jobId?: string; amount: number }[];
}

/** Records payments, deposits and refunds. */
@Injectable()
export class PaymentRecorder {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly jobsService: JobsService,
  ) {}

  recordPayment(staff: Staff, invoiceId: string, input: PaymentInput): Promise<Invoice> {
    return this.database.runTransaction(staff, async (client) => {
      const { invoice } = await lockInvoice(client, staff, invoiceId);
      const shares = allocatePayment(listBalanceShares([invoice]), input, invoice.currency);
      const payment = { ...input, kind: 'payment' as const, shares };
      const paymentId = await this.addEntry(client, staff, invoice, payment);
      await addAllocations(client, paymentId, shares);
      return getInvoice(client, invoiceId);
    });
  }

  recordDeposit(staff: Staff, jobId: string, input: PaymentInput): Promise<Job> {
    return this.database.runTransaction(staff, async (client) => {
      const job = await lockJobLedger(client, staff, jobId);
      rejectQuote(job);
      await rejectInvoicedJob(client, job);
      if (job.stage === 'cancelled') {
        throw new ApiError('JOB_CANCELLED', `jobId ${jobId} has stage cancelled`);
      }
      const { currency } = await getLedgerSettings(client, job.locationId);
      validateAmount('amount', input.amount, currency);
      const shares = [{ jobId, amount: input.amount }];
      const deposit = { ...input, kind: 'payment' as const, depositJobId: jobId, shares };
      const paymentId = await this.addEntry(client, staff, job, deposit);
      await addAllocations(client, paymentId, shares);
      return this.jobsService.loadJob(client, staff, jobId);
    });
  }

  recordRefund(staff: Staff, invoiceId: string, input: PaymentInput): Promise<Invoice> {
    return this.database.runTransaction(staff, async (client) => {
      const { invoice } = await lockInvoice(client, staff, invoiceId);
      const sources = await listInvoiceAllocations(client, invoiceId);
      validateRefund(sources, input.amount, invoice.currency);
      await this.releasePaidAmount(client, staff, invoice, input);
      return getInvoice(client, invoiceId);
    });
  }

  /**
   * Reduces `invoice.paid` by `input.amount`: as a refund, or without `method` as the customer's
   * credit. Call it after `lockInvoice`, and before a credit note increases `invoices.credited`.
   */
  async releasePaidAmount(
    client: DatabaseClient,
    staff: Staff,
    invoice: Invoice,
    { method, ...input }: Omit<PaymentInput, 'method'> & Partial<Pick<Payment, 'method'>>,
  ): Promise<void> {
    const shares = takeAmount(await listInvoiceAllocations(client, invoice.id), input.amount);
    let target = CREDIT_TARGET;
    if (method && input.amount > 0) {
      const refundShare = { jobId: invoice.jobId, amount: input.amount };
      const refund = { ...input, method, kind: 'refund' as const, shares: [refundShare] };
      const refundId = await this.addEntry(client, staff, invoice, refund);
      target = { jobId: invoice.jobId, invoiceId: invoice.id, refundId };
    }
    await moveAllocations(client, shares, target);
  }

  /** Stores a payment or refund and returns its ID. The caller allocates its whole amount. */
  async addEntry(
    client: DatabaseClient,
    staff: Staff,
    { customerId, locationId }: { customerId: string; locationId: string },
    entry: LedgerEntry,
  ): Promise<string> {
    const now = this.clock.getCurrentTime();
    const today = getCalendarDate(now, (await getLedgerSettings(client, locationId)).timeZone);
    const { date = today, reference = null, note = null, depositJobId = null } = entry;
    validatePaymentDate(date, today);
    const parties = { customerId, locationId, byUserId: staff.userId, byName: staff.name };
    await recordChange(
      client,
      ...entry.shares.map(({ jobId, amount }): Change => ({
        entity: depositJobId ? 'deposit' : entry.kind,
        ...(jobId ? { jobId } : { customerId }),
        after: { ...entry, amount, date },
      })),
    );
    return insertPayment(
      client,
      { ...entry, ...parties, date, reference, note, depositJobId },
      now,
    );
  }
}
