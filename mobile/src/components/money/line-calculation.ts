import type { LineItem, LineValues, Service } from '@/api/schema.generated';
import { formatMoney, formatQuantity } from '@/lib/money';
import { localizeSpelling } from '@/lib/spelling';
import { formatCount, joinDetails } from '@/lib/text';

/** A line of a job, an estimate or an invoice. */
export type PricedLine = LineValues & Pick<LineItem, 'id' | 'kind'>;

export const LABEL_BY_LINE_KIND = {
  labour: localizeSpelling('Labour'),
  part: 'Part',
  fee: 'Fee',
  sublet: 'Outside work',
  discount: 'Discount',
};

export const LABEL_BY_PART_CONDITION = { new: 'New', used: 'Used', reconditioned: 'Reconditioned' };

/** Formats `qty` and `unitPrice`, such as "2 h × $45.00". */
function formatLineCalculation(
  { kind, qty, unitPrice }: Pick<PricedLine, 'kind' | 'qty' | 'unitPrice'>,
  currency: string,
): string {
  const unit = kind === 'labour' ? ' h' : '';
  return `${formatQuantity(qty)}${unit} × ${formatMoney(unitPrice, currency)}`;
}

export function formatLineTitle({ kind, description }: PricedLine, groupTitle?: string): string {
  return description === groupTitle ? LABEL_BY_LINE_KIND[kind] : description;
}

/** Formats `ratePct`, such as "10% off" or "5% up to $30.00". Returns null for a line without it. */
export function formatLineRate(
  { kind, ratePct, maxAmount }: Omit<PricedLine, 'id'>,
  currency: string,
): string | null {
  if (ratePct === null) {
    return null;
  }
  const rate = `${formatQuantity(ratePct)}%`;
  if (kind === 'discount') {
    return `${rate} off`;
  }
  return maxAmount === null ? rate : `${rate} up to ${formatMoney(maxAmount, currency)}`;
}

/** Formats the rate or the calculation, which a single amount does not have, and the tax exemption. */
export function formatLineDetail(line: Omit<PricedLine, 'id'>, currency: string): string {
  const isSingleAmount = line.kind === 'discount' || (line.kind === 'fee' && line.qty === 1);
  return joinDetails(
    isSingleAmount ? formatLineRate(line, currency) : formatLineCalculation(line, currency),
    line.taxable === false && 'no tax',
  );
}

/** Formats the labour, its tax exemption and the part count, such as "2 h × $45.00 · plus 2 parts". */
export function formatServiceContent(
  { defaultLabourHours, labourRate, parts, taxable }: Service,
  currency: string,
): string {
  return joinDetails(
    formatLineCalculation(
      { kind: 'labour', qty: defaultLabourHours, unitPrice: labourRate },
      currency,
    ),
    !taxable && 'no tax',
    parts.length > 0 && `plus ${formatCount(parts.length, 'part')}`,
  );
}
