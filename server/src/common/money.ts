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

/** Tax is rounded once, on the sum of the taxable lines. A discount cannot make it negative. */
export function calculateTotals(
  lines: Pick<PricedLine, 'total' | 'taxable'>[],
  taxRatePct: number,
): Totals {
  const subtotal = sumDecimals(lines.map((line) => line.total));
  const taxableSubtotal = sumDecimals(lines.map((line) => (line.taxable ? line.total : 0)));
  const tax = roundAmount(Decimal.max(0, taxableSubtotal).times(taxRatePct).dividedBy(100));
  return { subtotal, taxRatePct, tax, total: sumDecimals([subtotal, tax]) };
}
