import { z } from 'zod';
import { pricedLineSchema, totalsSchema } from '../common/money.js';
import { allowBlank, idSchema, instantSchema, noteSchema } from '../common/schemas.js';

export const estimateStatusSchema = z
  .enum(['sent', 'approved', 'declined', 'superseded', 'withdrawn'])
  .meta({ id: 'EstimateStatus' });

export const estimateInputSchema = z.object({
  note: allowBlank(noteSchema).describe('A message for the customer'),
});
export type EstimateInput = z.output<typeof estimateInputSchema>;

export const estimateResponseSchema = z
  .object({ status: z.enum(['approved', 'declined']) })
  .meta({ id: 'EstimateResponse' });
export type EstimateResponse = z.output<typeof estimateResponseSchema>;

export const recordedResponseSchema = estimateResponseSchema
  .extend({ responseChannel: z.enum(['phone', 'in_person']) })
  .meta({ id: 'RecordedResponse' });
export type RecordedResponse = z.output<typeof recordedResponseSchema>;

const estimateLineSchema = pricedLineSchema
  .extend({ isPreviouslyApproved: z.boolean() })
  .meta({ id: 'EstimateLine' });

export const estimateSchema = totalsSchema
  .extend({
    id: idSchema,
    jobId: idSchema,
    version: z.number(),
    status: estimateStatusSchema,
    lines: z
      .array(estimateLineSchema)
      .describe('Previously approved and new work. The totals cover both.'),
    previouslyApprovedTotal: z.number(),
    additionalTotal: z.number().describe('total minus previouslyApprovedTotal'),
    note: z.string().nullable(),
    sentAt: instantSchema,
    sentByName: z.string(),
    respondedAt: instantSchema.nullable(),
    respondedByName: z
      .string()
      .nullable()
      .describe('The customer, or the staff member who recorded it'),
    responseChannel: z.enum(['app', 'link', 'phone', 'in_person']).nullable(),
  })
  .meta({ id: 'Estimate' });
export type Estimate = z.output<typeof estimateSchema>;
