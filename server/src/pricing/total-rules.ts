import { Decimal } from 'decimal.js';
import { roundAmount, sumDecimals } from './decimals.js';
import type { PricedLine, Totals } from './pricing.schemas.js';

export function calculateLineTotal(qty: number, unitPrice: number): number {
  return roundAmount(new Decimal(qty).times(unitPrice));
}

export function sumTotals(lines: { total: number }[]): number {
  return sumDecimals(lines.map((line) => line.total));
}

/** `groupId` is null for a discount on the whole job. */
export type LineAmount = Pick<PricedLine, 'kind' | 'total' | 'taxable'> & {
  groupId: string | null;
};

export function isDiscount(line: Pick<LineAmount, 'kind'>): boolean {
  return line.kind === 'discount';
}

export function isInDiscountScope(discount: LineAmount, line: LineAmount): boolean {
  return discount.groupId === null || discount.groupId === line.groupId;
}

/** Limits each discount's `total` to what remains of its work. A group's discounts apply first. */
export function capDiscounts<Line extends LineAmount>(lines: Line[]): Line[] {
  const cappedLines = lines.map((line) => ({ ...line }));
  const countedLines = cappedLines.filter((line) => !isDiscount(line));
  const groupDiscounts = cappedLines.filter((line) => isDiscount(line) && line.groupId !== null);
  const jobDiscounts = cappedLines.filter((line) => line.groupId === null);
  for (const discount of [...groupDiscounts, ...jobDiscounts]) {
    const remainder = sumTotals(countedLines.filter((line) => isInDiscountScope(discount, line)));
    discount.total = Math.max(discount.total, 0 - remainder);
    countedLines.push(discount);
  }
  return cappedLines;
}

/** Tax is rounded once, on the taxable work less its taxable discounts. */
export function calculateTotals(lines: LineAmount[], taxRatePct: number): Totals {
  const subtotal = sumTotals(capDiscounts(lines));
  const taxableSubtotal = sumTotals(capDiscounts(lines.filter((line) => line.taxable)));
  const tax = roundAmount(new Decimal(taxableSubtotal).times(taxRatePct).dividedBy(100));
  return { subtotal, taxRatePct, tax, total: sumDecimals([subtotal, tax]) };
}
