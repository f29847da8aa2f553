import { Injectable } from '@nestjs/common';
import type { Staff } from '../../common/access/session.js';
import { recordChange } from '../../common/audit/audit.repository.js';
import { getCalendarDate } from '../../common/calendar.js';
import { Clock } from '../../common/clock.js';
import { Database } from '../../common/database/database.js';
import { incrementCounter } from '../../garages/counters.repository.js';
import { lockInvoice } from '../invoice-access.js';
import { InvoiceReader } from '../invoice-reader.service.js';
import { rejectVoidInvoice } from '../invoice-rules.js';
import { getInvoice, publishInvoiceChange } from '../invoices.repository.js';
import type { Invoice } from '../invoices.schemas.js';
import { PaymentRecorder } from '../payment-recorder.service.js';
import { insertSalesEntry } from '../sales-entries/sales-entries.repository.js';
import { createCreditEntry } from '../sales-entries/sales-entry-rules.js';
import { priceCredit } from './credit-note-rules.js';
import { insertCreditNote } from './credit-notes.repository.js';
import type { CreditNoteInput, CreditPreview, CreditSelection } from './credit-notes.schemas.js';

@Injectable()
export class CreditNotesService {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly invoiceReader: InvoiceReader,
    private readonly paymentRecorder: PaymentRecorder,
  ) {}

  async previewCreditNote(
    staff: Staff,
    invoiceId: string,
    selection: CreditSelection,
  ): Promise<CreditPreview> {
    const invoice = await this.invoiceReader.getInvoice(staff, invoiceId);
    rejectVoidInvoice(invoice);
    return priceCredit(invoice, selection);
  }

  createCreditNote(staff: Staff, invoiceId: string, input: CreditNoteInput): Promise<Invoice> {
    return this.database.runTransaction(staff, async (client) => {
      const { job, invoice } = await lockInvoice(client, staff, invoiceId);
      const credit = priceCredit(invoice, input);
      const release = { amount: credit.excess, method: input.refundMethod };
      await this.paymentRecorder.releasePaidAmount(client, staff, invoice, release);
      const sequenceNumber = await incrementCounter(client, job.garageId, 'credit_note');
      const now = this.clock.getCurrentTime();
      const creditNote = {
        ...credit,
        invoiceId,
        sequenceNumber,
        issueDate: getCalendarDate(now, invoice.timeZone),
        lineIds: [...new Set(input.lineIds)],
        reason: input.reason,
        byName: staff.name,
      };
      const id = await insertCreditNote(client, creditNote, now);
      await insertSalesEntry(client, invoiceId, createCreditEntry(invoice, { ...creditNote, id }));
      await recordChange(client, {
        entity: 'credit_note',
        jobId: job.id,
        subject: invoice.number,
        after: creditNote,
      });
      await publishInvoiceChange(client, job, invoiceId);
      return getInvoice(client, invoiceId);
    });
  }
}
