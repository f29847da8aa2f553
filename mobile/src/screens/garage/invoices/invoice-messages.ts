import type { InvoiceSummary, PaymentMethod } from '@/api/schema.generated';
import type { SolidIconName } from '@/constants/icon-names';
import { formatCalendarDate, getCalendarDate } from '@/lib/dates';
import { localizeSpelling } from '@/lib/spelling';

export const PAYMENT_METHOD_APPEARANCE: Record<
  PaymentMethod,
  { label: string; icon: SolidIconName }
> = {
  card: { label: 'Card', icon: 'credit-card' },
  cash: { label: 'Cash', icon: 'money-bill' },
  transfer: { label: 'Transfer', icon: 'building-columns' },
  cheque: { label: localizeSpelling('Cheque'), icon: 'money-check' },
  other: { label: 'Other', icon: 'coins' },
};

/** Describes the due date while a balance is open, and otherwise the issue date. */
export function describeInvoiceDate(
  invoice: InvoiceSummary,
  now: Date,
): { text: string; isOverdue: boolean } {
  if (invoice.balance === 0) {
    return { text: `Issued ${formatCalendarDate(invoice.issueDate)}`, isOverdue: false };
  }
  const today = getCalendarDate(now, invoice.timeZone);
  const isOverdue = invoice.dueDate < today;
  const day = invoice.dueDate === today ? 'today' : formatCalendarDate(invoice.dueDate);
  return { text: `${isOverdue ? 'Overdue since' : 'Due'} ${day}`, isOverdue };
}
