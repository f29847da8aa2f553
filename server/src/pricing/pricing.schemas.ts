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
/** A total that the caller displayed. Each of four taxes can equal the largest subtotal. */
export const expectedTotalSchema = createDecimalSchema(0, 5 * MAX_TOTAL, 3);
export const quantitySchema = createDecimalSchema(0.001, MAX_QUANTITY, 3);

export const WORK_KINDS = ['labour', 'part', 'fee', 'sublet'] as const;
const lineKindSchema = z.enum([...WORK_KINDS, 'discount']);
export type LineKind = z.output<typeof lineKindSchema>;

export interface Tax {
  name: string;
  ratePct: number;
  lineKinds: readonly LineKind[];
}

/** Everything besides its lines that a job's totals depend on. */
export interface PricingSettings {
  currency: string;
  taxes: Tax[];
  isTaxInclusive: boolean;
  isTaxExempt: boolean;
}

const taxAmountSchema = z
  .object({
    name: z.string(),
    ratePct: z.number(),
    taxableAmount: z.number().describe('Excludes tax'),
    amount: z.number(),
    exemptAmount: z
      .number()
      .optional()
      .describe("The tax that is deducted from an exempt customer's inclusive prices"),
  })
  .meta({ id: 'TaxAmount' });
export type TaxAmount = z.output<typeof taxAmountSchema>;

export const totalsSchema = z
  .object({
    subtotal: z.number().describe('Excludes tax'),
    taxRatePct: z.number().describe('With several taxes, the highest combined rate of a line kind'),
    taxes: z.array(taxAmountSchema),
    tax: z.number().describe('The sum of taxes'),
    total: z.number(),
    isTaxInclusive: z.boolean().describe('The prices of the lines include tax'),
    isTaxExempt: z.boolean(),
  })
  .meta({ id: 'Totals' });
export type Totals = z.output<typeof totalsSchema>;

export const netAmountsSchema = z.object({
  taxNames: z.array(z.string()),
  netAmount: z.number().describe("total less the line's share of the discounts. 0 for a discount."),
  taxedAmount: z
    .number()
    .describe('What taxNames apply to: netAmount before discounts with taxable false, or 0'),
});
export type NetAmounts = z.output<typeof netAmountsSchema>;

/** A line of a job, an estimate or an invoice. */
export const pricedLineSchema = z
  .object({
    id: z.uuid(),
    kind: lineKindSchema,
    description: z.string(),
    qty: z.number(),
    unitPrice: z.number(),
    ratePct: z.number().nullable().describe('When set, qty is 1 and unitPrice is calculated'),
    maxAmount: z.number().nullable().describe('The cap of a fee with ratePct'),
    total: z.number(),
    taxable: z
      .boolean()
      .nullable()
      .describe('Null for a discount that is split over all its lines'),
  })
  .meta({ id: 'PricedLine' });
export type PricedLine = z.output<typeof pricedLineSchema>;
