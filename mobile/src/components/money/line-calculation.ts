import type { PricedLine, Service } from '@/api/schema.generated';
import { formatMoney, formatQuantity } from '@/lib/money';
import { formatCount, joinDetails } from '@/lib/text';

const LABEL_BY_KIND = { labour: 'Labour', part: 'Part', discount: 'Discount' };

/** Formats `qty` and `unitPrice`, such as "2 h × $45.00". */
function formatLineCalculation(
  { kind, qty, unitPrice }: Pick<PricedLine, 'kind' | 'qty' | 'unitPrice'>,
  currency: string,
): string {
  const unit = kind === 'labour' ? ' h' : '';
  return `${formatQuantity(qty)}${unit} × ${formatMoney(unitPrice, currency)}`;
}

export function formatLineTitle({ kind, description }: PricedLine, groupTitle?: string): string {
  return description === groupTitle ? LABEL_BY_KIND[kind] : description;
}

/** Formats the calculation, which a discount does not have, and the tax exemption. */
export function formatLineDetail(line: Omit<PricedLine, 'id'>, currency: string): string {
  const calculation = line.kind !== 'discount' && formatLineCalculation(line, currency);
  return joinDetails(calculation, !line.taxable && 'no tax');
}

/** Formats the labour and the part count, such as "2 h × $45.00 · plus 2 parts". */
export function formatServiceContent(
  { defaultLabourHours, labourRate, parts }: Service,
  currency: string,
): string {
  return joinDetails(
    formatLineCalculation(
      { kind: 'labour', qty: defaultLabourHours, unitPrice: labourRate },
      currency,
    ),
    parts.length > 0 && `plus ${formatCount(parts.length, 'part')}`,
  );
}
