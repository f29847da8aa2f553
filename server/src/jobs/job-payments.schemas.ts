import { z } from 'zod';
import { idSchema, instantSchema } from '../common/schemas.js';

export const paymentMethodSchema = z
  .enum(['cash', 'card', 'transfer', 'cheque', 'other'])
  .meta({ id: 'PaymentMethod' });

/** A payment or refund, as an invoice or a job lists it. */
export const paymentSchema = z
  .object({
    id: idSchema,
    kind: z.enum(['payment', 'refund']),
    amount: z.number().describe('The share of this invoice or job. Positive for both kinds.'),
    totalAmount: z.number().describe('The amount of the whole payment, which a correction edits'),
    method: paymentMethodSchema,
    reference: z.string().nullable(),
    note: z.string().nullable(),
    isDeposit: z.boolean(),
    isCorrected: z.boolean(),
    byName: z.string(),
    at: instantSchema.describe('The time of recording'),
    date: z.iso.date().describe("The date of receipt, in the location's time zone"),
  })
  .meta({ id: 'Payment' });
export type Payment = z.output<typeof paymentSchema>;

export const jobBalanceSchema = z.object({
  depositTotal: z.number().describe('0 on an invoiced job, whose invoice counts deposits as paid'),
  hasKeptPayments: z.boolean().describe('depositTotal includes a payment of a void invoice'),
  amountDue: z
    .number()
    .describe("The invoice's balance, or else the approved total less depositTotal, at least 0"),
});
export type JobBalance = z.output<typeof jobBalanceSchema>;
