import type { PricedWork } from '../jobs/estimates/estimates.schemas.js';
import type { JobWork } from '../jobs/work/group-rules.js';
import { isUncosted } from '../jobs/work/line-detail-rules.js';
import { scaleAmount, sumDecimals } from '../pricing/decimals.js';
import { splitDiscounts } from '../pricing/discount-split-rules.js';
import { isCappedDiscount } from '../pricing/line-total-rules.js';
import { invoiceLineSchema, type StoredInvoiceLine } from './invoices.schemas.js';

export interface InvoiceCosts {
  costTotal: number;
  uncostedLineCount: number;
}

/** A capped discount is billed as one amount, so that `qty` times `unitPrice` is always `total`. */
export function createInvoiceLines(
  { groups, lines }: PricedWork,
  { lines: jobLines, pricing }: JobWork,
): StoredInvoiceLine[] {
  // A job gets its automatic fees before any work, but an invoice lists ungrouped lines last.
  const sortedLines = splitDiscounts(lines, pricing).toSorted(
    (first, second) => Number(first.groupId === null) - Number(second.groupId === null),
  );
  return sortedLines.map((line) => {
    const jobLine = jobLines.find(({ id }) => id === line.id);
    const invoiceLine = invoiceLineSchema.parse({
      ...jobLine,
      ...line,
      ...(isCappedDiscount(line, pricing.currency) && { qty: 1, unitPrice: line.total }),
      groupTitle: groups.find(({ id }) => id === line.groupId)?.title ?? null,
    });
    return { ...invoiceLine, unitCost: jobLine?.unitCost };
  });
}

/** Rounds each line's cost to `currency`, like its price. */
export function calculateInvoiceCosts(
  lines: Pick<StoredInvoiceLine, 'kind' | 'qty' | 'unitCost'>[],
  currency: string,
): InvoiceCosts {
  const costs = lines.map(({ unitCost, qty }) => scaleAmount(unitCost ?? 0, qty, 1, currency));
  return { costTotal: sumDecimals(costs), uncostedLineCount: lines.filter(isUncosted).length };
}
