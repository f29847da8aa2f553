import type { PricedLine, Service } from '@/api/schema.generated';
import { formatMoney, formatQuantity } from '@/lib/money';
import { formatCount, joinDetails } from '@/lib/text';

/** Formats `qty` and `unitPrice`, such as "2 h × $45.00". */
export function formatLineCalculation(
  { kind, qty, unitPrice }: Pick<PricedLine, 'kind' | 'qty' | 'unitPrice'>,
  currency: string,
): string {
  const unit = kind === 'labour' ? ' h' : '';
  return `${formatQuantity(qty)}${unit} × ${formatMoney(unitPrice, currency)}`;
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
