import { z } from 'zod';
import { calendarDateSchema } from '../../common/calendar.js';
import { allowBlank, nameSchema, noteSchema } from '../../common/schemas.js';
import { paymentMethodSchema } from '../../jobs/job-payments.schemas.js';
import { createDecimalSchema, MAX_TOTAL } from '../../pricing/pricing.schemas.js';

export const ledgerAmountSchema = createDecimalSchema(0, MAX_TOTAL, 3);

export const paymentInputSchema = z
  .object({
    amount: ledgerAmountSchema.positive(),
    method: paymentMethodSchema,
    date: calendarDateSchema
      .optional()
      .describe("The date of receipt. At most today in the location's time zone, the default."),
    reference: allowBlank(nameSchema),
    note: allowBlank(noteSchema),
  })
  .meta({ id: 'PaymentInput' });
export type PaymentInput = z.output<typeof paymentInputSchema>;

export const paymentCorrectionInputSchema = paymentInputSchema
  .pick({ method: true, date: true, reference: true })
  .extend({
    amount: ledgerAmountSchema.describe('The amount of the whole payment. 0 removes it.'),
    reason: allowBlank(noteSchema),
  })
  .partial()
  .meta({ id: 'PaymentCorrectionInput', description: 'An absent field keeps its value' });
export type PaymentCorrectionInput = z.output<typeof paymentCorrectionInputSchema>;
