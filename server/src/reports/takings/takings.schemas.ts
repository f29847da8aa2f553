import { z } from 'zod';
import { customerPaymentSchema } from '../../billing/accounts/accounts.schemas.js';
import { createPageSchema } from '../../common/pagination.js';
import { nameSchema } from '../../common/schemas.js';
import { paymentMethodSchema } from '../../jobs/job-payments.schemas.js';
import { periodReportSchema, recordQuerySchema } from '../reports.schemas.js';

export const takingsPaymentQuerySchema = recordQuerySchema.extend({
  method: paymentMethodSchema.optional(),
  byName: nameSchema.optional(),
});
export type TakingsPaymentQuery = z.output<typeof takingsPaymentQuerySchema>;

export const takingsPaymentSchema = customerPaymentSchema
  .omit({ corrections: true })
  .extend({
    amount: z.number().describe('Negative for a refund'),
    customerName: z.string(),
    locationName: z.string(),
  })
  .meta({ id: 'TakingsPayment' });
export type TakingsPayment = z.output<typeof takingsPaymentSchema>;

const takingsSumSchema = z.object({
  total: z.number().describe('Payments and deposits less refunds'),
  paymentCount: z.number().describe('Includes deposits and refunds'),
});
export type TakingsSum = z.output<typeof takingsSumSchema>;

export const takingsReportSchema = periodReportSchema
  .extend({
    ...takingsSumSchema.shape,
    byMethod: z
      .array(takingsSumSchema.extend({ method: paymentMethodSchema }))
      .describe('Largest total first'),
    byPerson: z
      .array(takingsSumSchema.extend({ byName: z.string() }))
      .describe('Largest total first'),
    payments: createPageSchema(takingsPaymentSchema).describe(
      'The first page of /reports/takings/payments',
    ),
  })
  .meta({ id: 'TakingsReport' });
export type TakingsReport = z.output<typeof takingsReportSchema>;
