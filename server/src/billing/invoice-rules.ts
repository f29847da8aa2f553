import { addCalendarDays, getCalendarDate } from '../common/calendar.js';
import { ApiError } from '../common/errors/api-error.js';
import { type PricedLine, pricedLineSchema } from '../pricing/pricing.schemas.js';
import { calculateLineTotal } from '../pricing/total-rules.js';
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

/** A capped discount is billed as one amount, so that `qty` times `unitPrice` is always `total`. */
export function createInvoiceLine(line: PricedLine): PricedLine {
  const isCapped = line.total !== calculateLineTotal(line.qty, line.unitPrice);
  return pricedLineSchema.parse(isCapped ? { ...line, qty: 1, unitPrice: line.total } : line);
}

export function validateVoid({ id, paid }: Invoice, shouldKeepPayments = false): void {
  if (paid > 0 && !shouldKeepPayments) {
    throw new ApiError('INVOICE_HAS_PAYMENTS', `invoiceId ${id} has paid ${paid}, expected 0`);
  }
}
