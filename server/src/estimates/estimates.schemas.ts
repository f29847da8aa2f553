import { z } from 'zod';
import { pricedLineSchema, totalsSchema } from '../common/money.js';
import { allowBlank, idSchema, instantSchema, noteSchema } from '../common/schemas.js';
import { MAX_LINE_COUNT } from './line-items.schemas.js';

export const estimateStatusSchema = z
  .enum(['sent', 'approved', 'declined', 'superseded', 'withdrawn'])
  .meta({ id: 'EstimateStatus' });

export const estimateInputSchema = z.object({
  note: allowBlank(noteSchema).describe('A message for the customer'),
});
export type EstimateInput = z.output<typeof estimateInputSchema>;

export const lineSelectionSchema = z
  .object({
    declinedLineIds: z
      .array(idSchema)
      .max(MAX_LINE_COUNT)
      .optional()
      .describe('Optional lines to leave out of an approval'),
  })
  .meta({ id: 'LineSelection' });
export type LineSelection = z.output<typeof lineSelectionSchema>;

const partialApprovalSchema = totalsSchema
  .extend({
    additionalTotal: z.number(),
    declinedLineIds: z.array(idSchema).describe('Includes discounts above the remaining work'),
  })
  .meta({ id: 'PartialApproval' });
export type PartialApproval = z.output<typeof partialApprovalSchema>;

export const approvalPreviewSchema = partialApprovalSchema
  .extend({ canApprove: z.boolean().describe('False when no new work remains') })
  .meta({ id: 'ApprovalPreview' });
export type ApprovalPreview = z.output<typeof approvalPreviewSchema>;

export const estimateResponseSchema = lineSelectionSchema
  .extend({ status: z.enum(['approved', 'declined']) })
  .meta({ id: 'EstimateResponse' });
export type EstimateResponse = z.output<typeof estimateResponseSchema>;

export const recordedResponseSchema = estimateResponseSchema
  .extend({ responseChannel: z.enum(['phone', 'in_person']) })
  .meta({ id: 'RecordedResponse' });
export type RecordedResponse = z.output<typeof recordedResponseSchema>;

const estimateLineSchema = pricedLineSchema
  .extend({ isPreviouslyApproved: z.boolean(), isOptional: z.boolean().default(false) })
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
    partialApproval: partialApprovalSchema
      .nullable()
      .describe('Set when only some lines were approved'),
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
