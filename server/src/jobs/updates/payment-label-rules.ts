import { formatMessageDate } from '../../notifications/message-time-rules.js';

/** Labels the amount due in an SMS. `invoice` is undefined until the job is invoiced. */
export function createPaymentLabel(
  { hasPaymentTerms, countryCode }: { hasPaymentTerms: boolean; countryCode: string },
  invoice: { issueDate: string; dueDate: string } | undefined,
): string {
  if (!invoice) {
    return hasPaymentTerms ? 'On account' : 'To pay';
  }
  return hasPaymentTerms && invoice.dueDate > invoice.issueDate
    ? `To pay by ${formatMessageDate(invoice.dueDate, countryCode)}`
    : 'To pay';
}
