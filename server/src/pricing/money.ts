import { Decimal } from 'decimal.js';
import { z } from 'zod';

/** Below this, every amount with two decimals is exact as a JSON number. */
export const MAX_TOTAL = 999_999_999_999;

export function createDecimalSchema(min: number, max: number, decimalCount: number): z.ZodNumber {
  return z
    .number()
    .min(min)
    .max(max)
    .refine(
      (value) => new Decimal(value).decimalPlaces() <= decimalCount,
      `Expected at most ${decimalCount} decimals`,
    );
}

export const MAX_PRICE = 99_999_999;
export const MAX_QUANTITY = 99_999;

export const priceSchema = createDecimalSchema(0, MAX_PRICE, 2);
/** A total that the caller displayed. Tax can double the largest subtotal. */
export const expectedTotalSchema = createDecimalSchema(0, 2 * MAX_TOTAL, 2);
export const quantitySchema = createDecimalSchema(0.001, MAX_QUANTITY, 3);

export const totalsSchema = z
  .object({ subtotal: z.number(), taxRatePct: z.number(), tax: z.number(), total: z.number() })
  .meta({ id: 'Totals' });
export type Totals = z.output<typeof totalsSchema>;

/** A line of a job, an estimate or an invoice. */
export const pricedLineSchema = z
  .object({
    id: z.uuid(),
    kind: z.enum(['labour', 'part', 'discount']),
    description: z.string(),
    qty: z.number(),
    unitPrice: z.number(),
    total: z.number(),
    taxable: z.boolean(),
  })
  .meta({ id: 'PricedLine' });
export type PricedLine = z.output<typeof pricedLineSchema>;

function roundAmount(amount: Decimal): number {
  return amount.toDecimalPlaces(2, Decimal.ROUND_HALF_UP).toNumber();
}

export function sumDecimals(values: number[]): number {
  return Decimal.sum(0, ...values).toNumber();
}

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
