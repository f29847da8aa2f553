import { addCalendarDays, getCalendarDate } from '../common/calendar.js';
import { ApiError } from '../common/errors/api-error.js';
import type { Invoice } from './invoices.schemas.js';

export interface InvoiceTerms {
  timeZone: string;
  paymentTermsDays: number;
}

export function calculateInvoiceDates(
  issuedAt: Date,
  { timeZone, paymentTermsDays }: InvoiceTerms,
): Pick<Invoice, 'issueDate' | 'dueDate'> {
  const issueDate = getCalendarDate(issuedAt, timeZone);
  return { issueDate, dueDate: addCalendarDays(issueDate, paymentTermsDays) };
}

export function rejectVoidInvoice({ id, status }: Invoice): void {
  if (status === 'void') {
    throw new ApiError('INVOICE_VOID', `invoiceId ${id} has status void`);
  }
}

export function validateVoid({ id, paid, credited }: Invoice, shouldKeepPayments = false): void {
  if (credited > 0) {
    throw new ApiError(
      'INVOICE_HAS_CREDIT_NOTES',
      `invoiceId ${id} has credited ${credited}, expected 0`,
    );
  }
  if (paid > 0 && !shouldKeepPayments) {
    throw new ApiError('INVOICE_HAS_PAYMENTS', `invoiceId ${id} has paid ${paid}, expected 0`);
  }
}
