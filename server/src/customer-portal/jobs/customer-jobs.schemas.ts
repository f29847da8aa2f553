import { z } from 'zod';
import { createPageQuerySchema } from '../../common/pagination.js';
import { idSchema, instantInputSchema, instantSchema } from '../../common/schemas.js';
import { inspectionReportSchema } from '../../job-content/inspections/inspections.schemas.js';
import { jobPhotoSchema } from '../../job-content/photos/job-photos.schemas.js';
import { estimateSchema, pricedWorkSchema } from '../../jobs/estimates/estimates.schemas.js';
import { jobProgressSchema, stageSchema } from '../../jobs/jobs.schemas.js';
import { reviewSchema } from '../reviews/reviews.schemas.js';

export const ownJobQuerySchema = createPageQuerySchema(
  z.object({ createdAt: instantInputSchema, id: idSchema }),
).extend({ isOpen: z.stringbool().optional() });
export type OwnJobQuery = z.output<typeof ownJobQuerySchema>;

export const customerJobSummarySchema = jobProgressSchema
  .extend({
    garageName: z.string(),
    pendingEstimateTotal: z.number().nullable(),
    ownerVehicleId: idSchema.nullable(),
  })
  .meta({ id: 'CustomerJobSummary' });
export type CustomerJobSummary = z.output<typeof customerJobSummarySchema>;

const timelineEventSchema = z
  .object({ id: idSchema, stage: stageSchema, at: instantSchema, note: z.string().nullable() })
  .meta({ id: 'TimelineEvent' });

export const customerJobSchema = customerJobSummarySchema
  .extend({
    locationAddress: z.string(),
    locationPhone: z.string().nullable(),
    mechanicFirstName: z.string().nullable(),
    approvedWork: pricedWorkSchema.nullable().describe('The work that is approved now'),
    estimates: z.array(estimateSchema).describe('Newest first'),
    photos: z.array(jobPhotoSchema).describe('Shared photos, newest first'),
    inspection: inspectionReportSchema,
    review: reviewSchema.nullable(),
    timeline: z.array(timelineEventSchema).describe('Newest first'),
  })
  .meta({ id: 'CustomerJob' });
export type CustomerJob = z.output<typeof customerJobSchema>;
