import { z } from 'zod';
import { createPageQuerySchema } from '../../common/pagination.js';
import { estimateSchema, partialApprovalSchema } from './estimates.schemas.js';

/** Each version repeats all of the job's lines, so a job embeds only this many. */
export const EMBEDDED_ESTIMATE_COUNT = 3;

const estimateSummarySchema = estimateSchema
  .pick({
    id: true,
    version: true,
    status: true,
    isNotified: true,
    total: true,
    previouslyApprovedTotal: true,
    additionalTotal: true,
    note: true,
    sentAt: true,
    sentByName: true,
    respondedAt: true,
    respondedByName: true,
    responseChannel: true,
  })
  .extend({
    partialApproval: partialApprovalSchema.pick({ total: true, additionalTotal: true }).nullable(),
  })
  .meta({ id: 'EstimateSummary' });

export const jobEstimatesSchema = z.object({
  estimates: z
    .array(estimateSchema)
    .describe(`The ${EMBEDDED_ESTIMATE_COUNT} newest versions, newest first`),
  estimateSummaries: z
    .array(estimateSummarySchema)
    .describe('Every version without its lines, newest first'),
});
export type JobEstimates = z.output<typeof jobEstimatesSchema>;

const versionSchema = z.int32().positive();

export const estimateQuerySchema = createPageQuerySchema(versionSchema).extend({
  version: z.coerce.number().pipe(versionSchema).optional(),
});
export type EstimateQuery = z.output<typeof estimateQuerySchema>;
