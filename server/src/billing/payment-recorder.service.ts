import { Injectable } from '@nestjs/common';
import type { Staff } from '../common/access/session.js';
import { Clock } from '../common/clock.js';
import { Database } from '../common/database/database.js';
import { lockInvoice } from './invoice-access.js';
import { validatePayment } from './invoice-rules.js';
import { getInvoice, publishInvoiceChange } from './invoices.repository.js';
import type { Invoice, Payment, PaymentInput } from './invoices.schemas.js';
import { insertPayment } from './payments.repository.js';

/** Records payments and refunds. */
@Injectable()
export class PaymentRecorder {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
  ) {}

  recordPayment(
    staff: Staff,
    invoiceId: string,
    payment: PaymentInput & Pick<Payment, 'kind'>,
  ): Promise<Invoice> {
    return this.database.runTransaction(staff, async (client) => {
      const { job, invoice } = await lockInvoice(client, staff, invoiceId);
      validatePayment(invoice, payment);
      const now = this.clock.getCurrentTime();
      await insertPayment(client, invoiceId, { ...payment, byName: staff.name }, now);
      await publishInvoiceChange(client, job, invoiceId);
      return getInvoice(client, invoiceId);
    });
  }
}
