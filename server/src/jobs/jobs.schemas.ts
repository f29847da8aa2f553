import { z } from 'zod';
import { createPageQuerySchema } from '../common/pagination.js';
import {
  allowBlank,
  idSchema,
  instantInputSchema,
  instantSchema,
  nameSchema,
  noteSchema,
} from '../common/schemas.js';
import { searchWordsSchema, transliterationSchema } from '../common/search-text.js';
import {
  odometerUnitSchema,
  vehicleSummarySchema,
} from '../customers/vehicles/vehicles.schemas.js';
import { unreachableReasonSchema } from '../notifications/notifications.schemas.js';
import { totalsSchema } from '../pricing/pricing.schemas.js';
import { jobEstimatesSchema } from './estimates/estimate-versions.schemas.js';
import { estimateStatusSchema } from './estimates/estimates.schemas.js';
import { jobBalanceSchema, paymentSchema } from './job-payments.schemas.js';
import { quoteStateSchema } from './quotes/quote-state.schemas.js';
import { STAGES } from './stage-rules.js';
import { runningTimerSchema } from './time/time-entries.schemas.js';
import { lineGroupSchema, unapprovedWorkSchema } from './work/line-groups.schemas.js';
import { lineItemSchema } from './work/line-items.schemas.js';

export const stageSchema = z.enum(STAGES).meta({ id: 'Stage' });

export const jobUpdateSchema = z
  .object({
    complaint: noteSchema,
    workDone: allowBlank(noteSchema),
    purchaseOrder: allowBlank(nameSchema),
    mechanicId: idSchema.nullable().describe("The ID of a staff member of the job's location"),
    promisedAt: instantInputSchema.nullable(),
    isWaitingForParts: z.boolean(),
  })
  .partial();
export type JobUpdate = z.output<typeof jobUpdateSchema>;

export const jobQuerySchema = createPageQuerySchema(z.int32()).extend({
  locationId: idSchema.optional(),
  customerId: idSchema.optional(),
  mechanicId: idSchema.optional(),
  stage: stageSchema.optional(),
  isOpen: z.stringbool().optional(),
  search: searchWordsSchema.describe(
    'A job number, which comes first, or parts of a plate, VIN, customer name or phone, in any order',
  ),
});
export type JobQuery = z.output<typeof jobQuerySchema>;

export const jobCountsQuerySchema = jobQuerySchema.pick({ locationId: true });
export type JobCountsQuery = z.output<typeof jobCountsQuerySchema>;

export const jobCountsSchema = z
  .object({
    openCount: z.number(),
    assignedCount: z.number().describe('Open jobs assigned to the caller'),
    stages: z.array(z.object({ stage: stageSchema, jobCount: z.number() })),
  })
  .meta({ id: 'JobCounts' });
export type JobCounts = z.output<typeof jobCountsSchema>;

const jobInvoiceSchema = z
  .object({
    id: idSchema,
    number: z.string(),
    status: z.enum(['unpaid', 'partial', 'paid']),
    total: z.number(),
    credited: z.number(),
    paid: z.number(),
    balance: z.number(),
    isOnAccount: z
      .boolean()
      .optional()
      .describe("Due after its issue date, under the customer's own payment terms"),
  })
  .meta({ id: 'JobInvoice' });

export const jobPartOrderSchema = z.object({
  lineItemId: idSchema.nullable(),
  status: z
    .enum(['ordered', 'received', 'to_return', 'credited', 'cancelled'])
    .meta({ id: 'PartOrderStatus' }),
  expectedAt: instantSchema,
});

/** The fields that both staff and the customer receive. */
export const jobProgressSchema = z.object({
  id: idSchema,
  number: z.string(),
  stage: stageSchema,
  complaint: z.string(),
  vehicle: vehicleSummarySchema,
  locationId: idSchema,
  locationName: z.string(),
  timeZone: z.string(),
  odometerIn: z.number(),
  odometerUnit: odometerUnitSchema,
  promisedAt: instantSchema.nullable(),
  isWaitingForParts: z.boolean(),
  isOpen: z.boolean(),
  createdAt: instantSchema,
  stageChangedAt: instantSchema,
  deliveredAt: instantSchema.nullable(),
  currency: z.string(),
  estimateStatus: estimateStatusSchema.nullable().describe('The status of the newest version'),
  invoice: jobInvoiceSchema.nullable().describe('The non-void invoice'),
  unreadMessageCount: z
    .object({ staff: z.number(), customer: z.number() })
    .describe('The number of messages that each party has not read'),
});

export const jobSummarySchema = jobProgressSchema
  .extend({
    customerId: idSchema,
    customerName: z.string(),
    transliteratedCustomerName: transliterationSchema,
    customerPhone: z.string().nullable(),
    customerAlternatePhone: z.string().nullable(),
    unreachableReason: unreachableReasonSchema,
    vehicleId: idSchema.nullable().describe('Null only for a quote without a vehicle'),
    vin: z.string().nullable(),
    bookingId: idSchema.nullable(),
    mechanicId: idSchema.nullable(),
    mechanicName: z.string().nullable(),
    estimateSentAt: instantSchema.nullable().describe('Null unless an estimate awaits an answer'),
    partsDueAt: instantSchema.nullable().describe('The latest expectedAt of the open part orders'),
    hasDraftLines: z.boolean().describe('The job has a line that is not sent'),
    labourHours: z.number().describe('The quantity of the labour lines that are not declined'),
    approvedHours: z.number().describe('The quantity of the approved labour lines'),
    clockedSeconds: z.number().describe('Of all staff, without running and overnight timers'),
    runningTimers: z.array(runningTimerSchema),
    groupMechanicIds: z
      .array(idSchema)
      .describe('The mechanics of the groups that are not declined'),
    total: z
      .number()
      .describe('The invoice total, or else that of the lines that are not declined'),
  })
  .meta({ id: 'JobSummary' });
export type JobSummary = z.output<typeof jobSummarySchema>;

export const jobSchema = jobSummarySchema
  .extend({
    ...jobBalanceSchema.shape,
    deposits: z.array(paymentSchema).describe('The payments that make up depositTotal'),
    trackingUrl: z.string(),
    quote: quoteStateSchema
      .nullish()
      .describe('Null for a job. A quote has stage received, isOpen false and odometerIn 0.'),
    workDone: z.string().nullable().describe('A summary for the next invoice'),
    purchaseOrder: z.string().nullable().describe("The customer's reference for the next invoice"),
    groups: z.array(lineGroupSchema),
    lineItems: z.array(lineItemSchema),
    partOrders: z.array(jobPartOrderSchema).describe('Not cancelled, by descending expectedAt'),
    unapprovedWork: z.array(unapprovedWorkSchema),
    totals: totalsSchema,
    hasOutdatedTaxes: z
      .boolean()
      .describe('The job has no invoice, and its taxes differ from the current settings'),
    additionalTotal: z.number().describe('totals.total minus approvedTotal'),
    approvedTotal: z.number().describe('What an invoice would bill, with tax'),
    ...jobEstimatesSchema.shape,
    canSendEstimate: z.boolean(),
    canReviseEstimate: z.boolean(),
    canCreateInvoice: z.boolean().describe('The job has approved work and no invoice'),
    stockShortages: z
      .array(z.object({ description: z.string(), requiredQty: z.number(), stockQty: z.number() }))
      .describe('The parts for which shouldUseRemainingParts needs confirmNegativeStock'),
    stageSequence: z.array(stageSchema).describe('The stages that next and back step through'),
  })
  .meta({ id: 'Job' });
export type Job = z.output<typeof jobSchema>;
