import type { PricedLine } from '@/api/schema.generated';
import { formatMoney, formatQuantity } from '@/lib/money';

/** Formats `qty` and `unitPrice`, such as "2 h × $45.00". */
export function formatLineCalculation(
  { kind, qty, unitPrice }: Pick<PricedLine, 'kind' | 'qty' | 'unitPrice'>,
  currency: string,
): string {
  const unit = kind === 'labour' ? ' h' : '';
  return `${formatQuantity(qty)}${unit} × ${formatMoney(unitPrice, currency)}`;
}
