import { z } from 'zod';
import { customerInvoiceSchema } from '../../billing/invoices.schemas.js';
import { mediaSchema } from '../../common/media/media.schemas.js';
import { createPageQuerySchema } from '../../common/pagination.js';
import { idSchema, instantInputSchema, instantSchema } from '../../common/schemas.js';
import { jobReminderSchema } from '../../customers/reminders/reminders.schemas.js';
import { paymentOptionsSchema } from '../../garages/invoice-settings.schemas.js';
import { inspectionReportSchema } from '../../job-content/inspections/inspections.schemas.js';
import { jobPhotoSchema } from '../../job-content/photos/job-photos.schemas.js';
import { jobEstimatesSchema } from '../../jobs/estimates/estimate-versions.schemas.js';
import { pricedWorkSchema } from '../../jobs/estimates/estimates.schemas.js';
import { jobBalanceSchema } from '../../jobs/job-payments.schemas.js';
import { jobProgressSchema, stageSchema } from '../../jobs/jobs.schemas.js';
import { customerQuoteStateSchema } from '../../jobs/quotes/quote-state.schemas.js';
import { reviewSchema } from '../reviews/reviews.schemas.js';

export const ownJobQuerySchema = createPageQuerySchema(
  z.object({ createdAt: instantInputSchema, id: idSchema }),
).extend({ isOpen: z.stringbool().optional() });
export type OwnJobQuery = z.output<typeof ownJobQuerySchema>;

const pickupPeriodSchema = z
  .object({ opensAt: instantSchema, closesAt: instantSchema })
  .meta({ id: 'PickupPeriod' });
export type PickupPeriod = z.output<typeof pickupPeriodSchema>;

export const customerJobSummarySchema = jobProgressSchema
  .extend({
    garageName: z.string(),
    pendingEstimateTotal: z.number().nullable(),
    ownerVehicleId: idSchema.nullable(),
    pickupPeriods: z
      .array(pickupPeriodSchema)
      .describe("The location's current and next opening periods. Empty unless stage is ready."),
  })
  .meta({ id: 'CustomerJobSummary' });
export type CustomerJobSummary = z.output<typeof customerJobSummarySchema>;

const timelineEventSchema = z
  .object({ id: idSchema, stage: stageSchema, at: instantSchema, note: z.string().nullable() })
  .meta({ id: 'TimelineEvent' });

export const customerJobSchema = customerJobSummarySchema
  .extend({
    quote: customerQuoteStateSchema.nullable().describe('Null for a job'),
    garageLogo: mediaSchema.nullable(),
    locationAddress: z.string(),
    directionsAddress: z.string().describe('locationAddress with the town and postcode'),
    locationPhone: z.string().nullable(),
    ...jobBalanceSchema.shape,
    ...paymentOptionsSchema.shape,
    mechanicFirstName: z.string().nullable(),
    approvedWork: pricedWorkSchema.nullable().describe('The work that is approved now'),
    invoice: customerInvoiceSchema.nullable().describe('The non-void invoice'),
    ...jobEstimatesSchema.shape,
    photos: z.array(jobPhotoSchema).describe('Shared photos, newest first'),
    inspection: inspectionReportSchema,
    reminders: z
      .array(jobReminderSchema)
      .describe('Set at delivery, in odometerUnit. Omits those that a later delivery replaces.'),
    review: reviewSchema.nullable(),
    timeline: z.array(timelineEventSchema).describe('Newest first'),
  })
  .meta({ id: 'CustomerJob' });
export type CustomerJob = z.output<typeof customerJobSchema>;
