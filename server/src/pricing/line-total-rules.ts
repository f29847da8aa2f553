import { roundAmount, scaleAmount, sumDecimals } from './decimals.js';
import type { LineKind, PricedLine } from './pricing.schemas.js';

/** The fields of a line that its price depends on. */
export interface PricingLine extends Omit<PricedLine, 'id' | 'description' | 'total'> {
  /** Null for a discount on the whole job, and for an automatic fee. */
  groupId: string | null;
  /** True for a fee that has a group, but whose `ratePct` applies to the whole job. */
  isJobWide?: boolean;
  /** The kinds that an automatic fee applies to. All kinds by default. */
  lineKinds?: LineKind[] | null;
}

export type LineWithTotal<Line = PricingLine> = Line & { total: number };

export function calculateLineTotal(
  { qty, unitPrice }: Pick<PricingLine, 'qty' | 'unitPrice'>,
  currency: string,
): number {
  return scaleAmount(unitPrice, qty, 1, currency);
}

export function sumTotals(lines: { total: number }[]): number {
  return sumDecimals(lines.map((line) => line.total));
}

export function isDiscount(line: Pick<PricingLine, 'kind'>): boolean {
  return line.kind === 'discount';
}

/** True for a discount or an automatic fee. Every other line is work. */
export function isAdjustment(line: Pick<PricingLine, 'kind' | 'groupId'>): boolean {
  return isDiscount(line) || line.groupId === null;
}

export function isInScope(discountOrFee: PricingLine, line: PricingLine): boolean {
  const { groupId, isJobWide, lineKinds } = discountOrFee;
  const isInGroup = groupId === null || isJobWide === true || groupId === line.groupId;
  return isInGroup && (lineKinds?.includes(line.kind) ?? true);
}

export function listWorkInScope<Line extends PricingLine>(
  discountOrFee: PricingLine,
  lines: Line[],
): Line[] {
  return lines.filter((line) => !isAdjustment(line) && isInScope(discountOrFee, line));
}

/** Returns the discounts of groups, then those of the whole job: the order in which they apply. */
export function listDiscountLevels<Line extends PricingLine>(lines: Line[]): Line[][] {
  const discounts = lines.filter(isDiscount);
  return [
    discounts.filter(({ groupId }) => groupId !== null),
    discounts.filter(({ groupId }) => groupId === null),
  ];
}

/** Sets `unitPrice` and `total` of a line with `ratePct`. */
function applyRate(line: LineWithTotal, baseLines: LineWithTotal[], currency: string): void {
  if (line.ratePct !== null) {
    const amount = scaleAmount(sumTotals(baseLines), line.ratePct, 100, currency);
    const unitPrice = isDiscount(line) ? -amount : Math.min(amount, line.maxAmount ?? amount);
    line.total = roundAmount(unitPrice, currency);
    line.unitPrice = line.total;
  }
}

/**
 * Returns copies of `lines` with their `total`. A fee's `ratePct` applies to work with amounts, before
 * discounts. A discount's `ratePct` applies to its work, after the discounts of an earlier level.
 * A discount's `total` is capped at what remains of its work.
 */
export function priceLines<Line extends PricingLine>(
  lines: Line[],
  currency: string,
): LineWithTotal<Line>[] {
  // With `{ ...line, total }`, V8 creates a hidden class for each copy, which slows every later read.
  const pricedLines = lines.map((line) =>
    Object.assign({}, line, { total: calculateLineTotal(line, currency) }),
  );
  const amountLines = pricedLines.filter(({ ratePct }) => ratePct === null);
  for (const fee of pricedLines.filter(({ kind }) => kind === 'fee')) {
    applyRate(fee, listWorkInScope(fee, amountLines), currency);
  }
  const countedLines = pricedLines.filter((line) => !isAdjustment(line));
  const listCountedInScope = (discount: PricingLine): LineWithTotal[] =>
    countedLines.filter((line) => isInScope(discount, line));
  for (const discounts of listDiscountLevels(pricedLines)) {
    for (const discount of discounts) {
      applyRate(discount, listCountedInScope(discount), currency);
    }
    for (const discount of discounts) {
      discount.total = Math.max(discount.total, 0 - sumTotals(listCountedInScope(discount)));
      countedLines.push(discount);
    }
  }
  return pricedLines;
}

/** `line` is a result of `priceLines`. */
export function isCappedDiscount(line: PricedLine, currency: string): boolean {
  return isDiscount(line) && line.total !== calculateLineTotal(line, currency);
}
