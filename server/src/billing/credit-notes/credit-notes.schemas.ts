import { z } from 'zod';
import { idSchema, noteSchema } from '../../common/schemas.js';
import { paymentMethodSchema } from '../../jobs/job-payments.schemas.js';
import { totalsSchema } from '../../pricing/pricing.schemas.js';
import { ledgerAmountSchema } from '../ledger/payments.schemas.js';

export const creditSelectionSchema = z
  .object({
    amount: ledgerAmountSchema.positive().optional().describe('Includes tax'),
    lineIds: z.array(idSchema).min(1).max(1000).optional().describe('In place of amount'),
  })
  .refine(({ amount, lineIds }) => (amount === undefined) !== (lineIds === undefined), {
    path: ['amount'],
    message: 'Expected exactly one of amount and lineIds',
  })
  .meta({ id: 'CreditSelection' });
export type CreditSelection = z.output<typeof creditSelectionSchema>;

export const creditNoteInputSchema = creditSelectionSchema
  .safeExtend({
    reason: noteSchema,
    refundMethod: paymentMethodSchema
      .optional()
      .describe(
        "Refunds the excess over the balance, which otherwise becomes the customer's credit",
      ),
  })
  .meta({ id: 'CreditNoteInput' });
export type CreditNoteInput = z.output<typeof creditNoteInputSchema>;

const creditShareSchema = totalsSchema.pick({
  subtotal: true,
  taxes: true,
  tax: true,
  total: true,
});
export type CreditShare = z.output<typeof creditShareSchema>;

export const creditPreviewSchema = creditShareSchema
  .extend({
    balance: z.number().describe("The invoice's balance after the credit"),
    excess: z.number().describe('The part of total above the current balance'),
  })
  .meta({ id: 'CreditPreview' });
export type CreditPreview = z.output<typeof creditPreviewSchema>;

export const creditNoteSchema = creditShareSchema
  .extend({
    id: idSchema,
    number: z.string(),
    issueDate: z.iso.date(),
    lineIds: z.array(idSchema).describe('Empty for a credit of an amount'),
    reason: z.string(),
    byName: z.string(),
  })
  .meta({ id: 'CreditNote', description: 'Its amounts are positive' });
export type CreditNote = z.output<typeof creditNoteSchema>;
