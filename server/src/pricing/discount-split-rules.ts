import { splitAmount, sumDecimals } from './decimals.js';
import {
  calculateLineTotal,
  isDiscount,
  type LineWithTotal,
  listDiscountLevels,
  listWorkInScope,
} from './line-total-rules.js';
import type { NetAmounts, PricingSettings } from './pricing.schemas.js';

type NetLine = LineWithTotal & NetAmounts;

function compareTaxNames(first: NetLine, second: NetLine): number {
  return first.taxNames.join().localeCompare(second.taxNames.join(), 'en');
}

/**
 * Deducts up to `amount` from `fieldNames` of `lines`, in proportion to the first of those fields.
 * Returns the part of `amount` that exceeds that field's sum.
 */
function deductAmount(
  lines: NetLine[],
  fieldNames: ['netAmount' | 'taxedAmount', ...'taxedAmount'[]],
  amount: number,
  currency: string,
): number {
  const weights = lines.map((line) => line[fieldNames[0]]);
  const deduction = Math.min(amount, sumDecimals(weights));
  const shares = splitAmount(deduction, weights, currency);
  for (const [index, line] of lines.entries()) {
    for (const fieldName of fieldNames) {
      line[fieldName] = Math.max(0, sumDecimals([line[fieldName], -(shares[index] ?? 0)]));
    }
  }
  return sumDecimals([amount, -deduction]);
}

function deductDiscount(discount: LineWithTotal, lines: NetLine[], currency: string): void {
  if (discount.taxable === null) {
    deductAmount(lines, ['netAmount', 'taxedAmount'], -discount.total, currency);
    return;
  }
  const isTargeted = (line: NetLine): boolean => line.taxNames.length > 0 === discount.taxable;
  const targetLines = lines.filter(isTargeted);
  const otherLines = lines.filter((line) => !isTargeted(line));
  // The excess lowers the price of the other lines, but not their tax.
  const excess = deductAmount(targetLines, ['netAmount'], -discount.total, currency);
  deductAmount(otherLines, ['netAmount'], excess, currency);
  // Uncapped, because an untaxed discount that caps `discount.total` leaves `taxedAmount` unchanged.
  deductAmount(targetLines, ['taxedAmount'], -calculateLineTotal(discount, currency), currency);
}

/** Adds to each of `lines`, which are results of `priceLines`, its taxes and its amounts after discounts. */
export function splitDiscounts<Line extends LineWithTotal>(
  lines: Line[],
  { taxes, currency }: PricingSettings,
): (Line & NetAmounts)[] {
  const netLines = lines.map((line) => {
    const taxNames = taxes
      .filter(({ lineKinds }) => line.taxable && lineKinds.includes(line.kind))
      .map(({ name }) => name);
    const netAmount = isDiscount(line) ? 0 : line.total;
    // V8 copies several times faster when new properties precede the spread.
    return { taxNames, netAmount, taxedAmount: taxNames.length > 0 ? netAmount : 0, ...line };
  });
  for (const discount of listDiscountLevels(lines).flat()) {
    deductDiscount(discount, listWorkInScope(discount, netLines).sort(compareTaxNames), currency);
  }
  return netLines;
}
