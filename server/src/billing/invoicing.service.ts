import { Injectable } from '@nestjs/common';
import type { Staff } from '../common/access/session.js';
import { Clock } from '../common/clock.js';
import type { DatabaseClient } from '../common/database/database-client.js';
import { Database } from '../common/database/database.js';
import { ApiError, FieldError, requireFound } from '../common/errors/api-error.js';
import { publishChange } from '../common/live-events/live-events.repository.js';
import { incrementCounter } from '../garages/counters.repository.js';
import { lockJob } from '../jobs/job-access.js';
import { JobNotifier } from '../jobs/job-notifier.service.js';
import { type JobRow, publishJobChange } from '../jobs/jobs.repository.js';
import { BillingService } from './billing.service.js';
import {
  findInvoice,
  getInvoice,
  insertInvoice,
  insertPayment,
  markInvoiceVoid,
} from './invoices.repository.js';
import type {
  Invoice,
  InvoiceInput,
  Payment,
  PaymentInput,
  VoidInput,
} from './invoices.schemas.js';

/** Issues and voids invoices, and records their payments and refunds. */
@Injectable()
export class InvoicingService {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly billingService: BillingService,
    private readonly jobNotifier: JobNotifier,
  ) {}

  createInvoice(staff: Staff, jobId: string, input: InvoiceInput): Promise<Invoice> {
    return this.database.runTransaction(staff, async (client) => {
      const job = await lockJob(client, staff, jobId);
      const billing = await this.billingService.prepareBilling(client, staff, job, input);
      const sequenceNumber = await incrementCounter(client, job.garageId, 'invoice');
      const now = this.clock.getCurrentTime();
      const invoiceId = await insertInvoice(client, { ...billing, jobId, sequenceNumber }, now);
      const invoice = await getInvoice(client, invoiceId);
      const text = `Invoice ${invoice.number} was issued for job ${job.number}.`;
      await this.jobNotifier.notifyCustomer(client, job, {
        kind: 'invoice_issued',
        text,
        smsText: text,
      });
      await this.publishInvoiceChange(client, job, invoiceId);
      return invoice;
    });
  }

  recordPayment(
    staff: Staff,
    invoiceId: string,
    payment: PaymentInput & Pick<Payment, 'kind'>,
  ): Promise<Invoice> {
    return this.updateInvoice(staff, invoiceId, (client, { balance, paid }) => {
      if (payment.kind === 'payment' && payment.amount > balance) {
        throw new FieldError('OVERPAYMENT', 'amount', `Exceeds the balance of ${balance}`);
      }
      if (payment.kind === 'refund' && payment.amount > paid) {
        throw new FieldError('REFUND_EXCEEDS_PAID', 'amount', `Exceeds the paid amount of ${paid}`);
      }
      const now = this.clock.getCurrentTime();
      return insertPayment(client, invoiceId, { ...payment, byName: staff.name }, now);
    });
  }

  voidInvoice(staff: Staff, invoiceId: string, { reason }: VoidInput): Promise<Invoice> {
    return this.updateInvoice(staff, invoiceId, (client, { paid }) => {
      if (paid > 0) {
        throw new ApiError('INVOICE_HAS_PAYMENTS', `paid must be 0 to void, but is ${paid}`);
      }
      const now = this.clock.getCurrentTime();
      return markInvoiceVoid(client, invoiceId, { reason, byName: staff.name }, now);
    });
  }

  /** Runs `applyUpdate` on a non-void invoice while holding its job's lock. */
  private updateInvoice(
    staff: Staff,
    invoiceId: string,
    applyUpdate: (client: DatabaseClient, invoice: Invoice) => Promise<void>,
  ): Promise<Invoice> {
    return this.database.runTransaction(staff, async (client) => {
      const { locationIds } = staff;
      const { jobId } = requireFound(await findInvoice(client, locationIds, invoiceId), 'Invoice');
      const job = await lockJob(client, staff, jobId);
      // The previous holder of the lock may have changed the invoice since the first read.
      const invoice = await getInvoice(client, invoiceId);
      if (invoice.status === 'void') {
        throw new ApiError('INVOICE_VOID', `Invoice ${invoice.number} is void`);
      }
      await applyUpdate(client, invoice);
      await this.publishInvoiceChange(client, job, invoiceId);
      return getInvoice(client, invoiceId);
    });
  }

  private async publishInvoiceChange(
    client: DatabaseClient,
    job: JobRow,
    invoiceId: string,
  ): Promise<void> {
    await publishChange(client, 'invoice', invoiceId, [job.locationId]);
    await publishJobChange(client, job);
  }
}
