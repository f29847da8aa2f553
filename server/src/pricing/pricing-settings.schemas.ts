import { z } from 'zod';
import { getCurrencyDecimals } from '../common/currencies.js';
import { createTextSchema, nameSchema } from '../common/schemas.js';
import { createDecimalSchema, MAX_PRICE, WORK_KINDS } from './pricing.schemas.js';

export const taxNameSchema = createTextSchema(40).min(1);
export const taxRateSchema = createDecimalSchema(0, 100, 3);
export const taxIdSchema = createTextSchema(64);
export const paymentTermsDaysSchema = z.int().min(0).max(365);

export function createPriceSchema(currency: string): z.ZodNumber {
  return createDecimalSchema(0, MAX_PRICE, getCurrencyDecimals(currency));
}

function hasUniqueNames(names: string[]): boolean {
  return new Set(names.map((name) => name.toLowerCase())).size === names.length;
}

export const locationTaxSchema = z
  .object({
    name: taxNameSchema,
    ratePct: taxRateSchema,
    lineKinds: z
      .array(z.enum(WORK_KINDS))
      .min(1)
      .refine(hasUniqueNames, 'Expected each kind at most once'),
  })
  .meta({ id: 'LocationTax' });

export const locationTaxesSchema = z
  .array(locationTaxSchema)
  .max(4)
  .refine(
    (taxes) => hasUniqueNames(taxes.map(({ name }) => name)),
    'Expected a different name for each tax',
  );

const feeAmountSchema = createDecimalSchema(0.001, MAX_PRICE, 3);

export const automaticFeeSchema = z
  .object({
    description: nameSchema,
    amount: feeAmountSchema.optional(),
    ratePct: createDecimalSchema(0.001, 100, 3).optional().describe('In place of amount'),
    maxAmount: feeAmountSchema.optional().describe('The cap of a ratePct fee'),
    lineKinds: z
      .array(z.enum(['labour', 'part', 'sublet']))
      .min(1)
      .refine(hasUniqueNames, 'Expected each kind at most once')
      .optional()
      .describe('The lines that ratePct applies to. All work when absent.'),
    taxable: z.boolean().optional().describe('True when absent'),
  })
  .refine((fee) => (fee.amount === undefined) !== (fee.ratePct === undefined), {
    path: ['amount'],
    message: 'Expected exactly one of amount and ratePct',
  })
  .refine((fee) => fee.ratePct !== undefined || !(fee.maxAmount ?? fee.lineKinds), {
    path: ['ratePct'],
    message: 'Required with maxAmount or lineKinds',
  })
  .meta({ id: 'AutomaticFee' });
export type AutomaticFee = z.output<typeof automaticFeeSchema>;

export const automaticFeesSchema = z
  .array(automaticFeeSchema)
  .max(10)
  .refine(
    (fees) => hasUniqueNames(fees.map(({ description }) => description)),
    'Expected a different description for each fee',
  );
