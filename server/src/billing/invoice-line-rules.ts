import type { PricedWork } from '../jobs/estimates/estimates.schemas.js';
import { splitDiscounts } from '../pricing/discount-split-rules.js';
import { isCappedDiscount } from '../pricing/line-total-rules.js';
import type { PricingSettings } from '../pricing/pricing.schemas.js';
import { type InvoiceLine, invoiceLineSchema } from './invoices.schemas.js';

/** A capped discount is billed as one amount, so that `qty` times `unitPrice` is always `total`. */
export function createInvoiceLines(
  { groups, lines }: PricedWork,
  pricing: PricingSettings,
): InvoiceLine[] {
  // A job gets its automatic fees before any work, but an invoice lists ungrouped lines last.
  const sortedLines = splitDiscounts(lines, pricing).toSorted(
    (first, second) => Number(first.groupId === null) - Number(second.groupId === null),
  );
  return sortedLines.map((line) =>
    invoiceLineSchema.parse({
      ...line,
      ...(isCappedDiscount(line, pricing.currency) && { qty: 1, unitPrice: line.total }),
      groupTitle: groups.find(({ id }) => id === line.groupId)?.title ?? null,
    }),
  );
}
