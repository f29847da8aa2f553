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

export function validateVoid({ id, paid }: Invoice, shouldKeepPayments = false): void {
  if (paid > 0 && !shouldKeepPayments) {
    throw new ApiError('INVOICE_HAS_PAYMENTS', `invoiceId ${id} has paid ${paid}, expected 0`);
  }
}
