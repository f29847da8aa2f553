import { Decimal } from 'decimal.js';
import { z } from 'zod';

/** Below this, every amount with three decimals is exact as a JSON number. */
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

export const priceSchema = createDecimalSchema(0, MAX_PRICE, 3);
/** A total that the caller displayed. Tax can double the largest subtotal. */
export const expectedTotalSchema = createDecimalSchema(0, 2 * MAX_TOTAL, 3);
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
