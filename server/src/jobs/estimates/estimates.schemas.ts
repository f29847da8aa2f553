import { z } from 'zod';
import { allowBlank, idSchema, instantSchema, noteSchema } from '../../common/schemas.js';
import { expectedTotalSchema, totalsSchema } from '../../pricing/pricing.schemas.js';
import { jobBalanceSchema } from '../job-payments.schemas.js';
import { groupedLineSchema, MAX_LINE_COUNT } from '../work/line-items.schemas.js';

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
      .describe('Optional lines. Each declines all the new lines of its group.'),
  })
  .meta({ id: 'LineSelection' });
export type LineSelection = z.output<typeof lineSelectionSchema>;

export const partialApprovalSchema = totalsSchema
  .extend({
    additionalTotal: z.number(),
    declinedLineIds: z.array(idSchema).describe('All the new lines of the declined groups'),
    jobDiscounts: z
      .array(groupedLineSchema)
      .optional()
      .describe(
        'The discounts on the whole job and the automatic fees, priced for the approved work. Absent in approvals of release 1.0.0.',
      ),
    repricedLines: z
      .array(groupedLineSchema)
      .optional()
      .describe(
        "The grouped lines whose total differs from the version's, such as a fee with a rate of the whole job",
      ),
    repricedGroups: z
      .array(z.object({ id: idSchema, subtotal: z.number(), additionalSubtotal: z.number() }))
      .optional()
      .describe('The groups of repricedLines'),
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

const recordedChannelSchema = z.enum(['phone', 'in_person']);

export const recordedResponseSchema = estimateResponseSchema
  .extend({ responseChannel: recordedChannelSchema })
  .meta({ id: 'RecordedResponse' });
export type RecordedResponse = z.output<typeof recordedResponseSchema>;

export const groupSelectionSchema = z
  .object({
    groupIds: z
      .array(idSchema)
      .max(MAX_LINE_COUNT)
      .optional()
      .describe("IDs from the job's unapprovedWork. By default, all of it."),
  })
  .meta({ id: 'GroupSelection' });
export type GroupSelection = z.output<typeof groupSelectionSchema>;

export const directApprovalSchema = groupSelectionSchema
  .extend({
    responseChannel: recordedChannelSchema,
    expectedTotal: expectedTotalSchema
      .optional()
      .describe('The total of the previously approved and the selected work, with tax'),
  })
  .meta({ id: 'DirectApproval' });
export type DirectApproval = z.output<typeof directApprovalSchema>;

export const responseChannelSchema = z
  .enum(['app', 'link', ...recordedChannelSchema.options])
  .meta({ id: 'ResponseChannel' });

const estimateLineSchema = groupedLineSchema
  .extend({ isPreviouslyApproved: z.boolean(), isOptional: z.boolean() })
  .meta({ id: 'EstimateLine' });
export type EstimateLine = z.output<typeof estimateLineSchema>;

const estimateGroupSchema = z
  .object({
    id: idSchema,
    title: z.string(),
    isOptional: z.boolean().describe('Its new lines can be left out of an approval'),
    isPreviouslyApproved: z.boolean().describe('It has no new line and no increase'),
    subtotal: z.number(),
    additionalSubtotal: z.number().describe('The part of subtotal that is not yet approved'),
  })
  .meta({ id: 'EstimateGroup' });

export const pricedWorkSchema = totalsSchema
  .extend({
    groups: z.array(estimateGroupSchema),
    lines: z
      .array(estimateLineSchema)
      .describe('Previously approved and new work. The totals cover both.'),
    previouslyApprovedTotal: z.number(),
    additionalTotal: z.number().describe('total minus previouslyApprovedTotal'),
  })
  .meta({ id: 'PricedWork' });
export type PricedWork = z.output<typeof pricedWorkSchema>;

export const workPreviewSchema = pricedWorkSchema
  .extend(jobBalanceSchema.shape)
  .meta({ id: 'WorkPreview' });
export type WorkPreview = z.output<typeof workPreviewSchema>;

export const estimateSchema = pricedWorkSchema
  .extend({
    id: idSchema,
    jobId: idSchema,
    version: z.number(),
    status: estimateStatusSchema,
    isNotified: z
      .boolean()
      .describe(
        'False for a corrected waiting version, and for an approval recorded without sending',
      ),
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
    responseChannel: responseChannelSchema.nullable(),
  })
  .meta({ id: 'Estimate' });
export type Estimate = z.output<typeof estimateSchema>;
