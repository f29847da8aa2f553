import { z } from 'zod';
import { calendarDateSchema } from '../../common/calendar.js';
import { createPageQuerySchema } from '../../common/pagination.js';
import { idSchema, instantInputSchema, instantSchema, noteSchema } from '../../common/schemas.js';
import {
  odometerUnitSchema,
  vehicleSummarySchema,
} from '../../customers/vehicles/vehicles.schemas.js';
import type { SmsConsent } from '../../notifications/sms-consent-rules.js';

export const MAX_FOLLOW_UP_COUNT = 99;

const kindSchema = z
  .enum(['service_due', 'declined_work', 'unanswered_quote', 'overdue_invoice'])
  .meta({ id: 'FollowUpKind' });

export const followUpSchema = z
  .object({
    id: idSchema.describe(
      "The ID of the reminder, imported service, job, quote's estimate or invoice",
    ),
    kind: kindSchema,
    title: z.string().describe("The reminder's title, the declined work, or the document's number"),
    date: z
      .string()
      .nullable()
      .describe('When the service or invoice is due, the job was opened, or the quote was sent'),
    remainingDistance: z.number().nullable().describe('Until the service is due, in odometerUnit'),
    odometerUnit: odometerUnitSchema.nullable(),
    isDueByDistance: z
      .boolean()
      .describe('True for a service whose date alone would not list it yet'),
    amount: z
      .number()
      .nullable()
      .describe("The declined lines as quoted, the quote's total, or the invoice's balance"),
    isUrgent: z.boolean().describe('True for declined work on an urgent inspection finding'),
    status: z.enum(['open', 'snoozed', 'done']),
    statusDate: z.string().nullable().describe('The end of a snooze, or the date of completion'),
    jobId: idSchema.nullable().describe('Null for an imported service'),
    timeZone: z.string(),
    customerId: idSchema,
    customerName: z.string(),
    customerPhone: z.string().nullable(),
    textChannel: z
      .enum(['sms', 'app'])
      .nullable()
      .describe('Null without consent to SMS and without the app'),
    vehicle: vehicleSummarySchema,
    lastText: z.object({ createdAt: instantSchema, isFailed: z.boolean() }).nullable(),
  })
  .meta({ id: 'FollowUp' });
export type FollowUp = z.output<typeof followUpSchema>;

export interface FollowUpRow extends Omit<FollowUp, 'textChannel' | 'isDueByDistance'> {
  /** The index in `FOLLOW_UP_SOURCES`. */
  sourceIndex: number;
  sortKey: string;
  locationId: string;
  garageName: string;
  isModelAmbiguous: boolean;
  currency: string;
  trackingToken: string;
  ownerUserId: string | null;
  smsConsent: SmsConsent;
}

export const followUpScopeSchema = z.object({ locationId: idSchema.optional() });
export type FollowUpScope = z.output<typeof followUpScopeSchema>;

export const followUpQuerySchema = createPageQuerySchema(
  z.object({
    sourceIndex: z.int(),
    sortKey: z.union([calendarDateSchema, instantInputSchema]),
    id: idSchema,
  }),
).extend({
  ...followUpScopeSchema.shape,
  kind: kindSchema.optional(),
  isDismissed: z
    .stringbool()
    .default(false)
    .describe('True lists the snoozed follow-ups, and those marked done in the last 30 days'),
});
export type FollowUpQuery = z.output<typeof followUpQuerySchema>;

export const followUpCountSchema = z
  .object({
    openCount: z.number().describe(`At most ${MAX_FOLLOW_UP_COUNT}`),
    hasMore: z.boolean(),
  })
  .meta({ id: 'FollowUpCount' });
export type FollowUpCount = z.output<typeof followUpCountSchema>;

export const followUpStatusInputSchema = z
  .object({
    status: followUpSchema.shape.status,
    snoozeDays: z.int().min(1).max(365).optional().describe('For snoozed. The default is 7.'),
  })
  .meta({ id: 'FollowUpStatusInput' });
export type FollowUpStatusInput = z.output<typeof followUpStatusInputSchema>;

export const followUpDraftSchema = z
  .object({
    text: z.string(),
    link: z.string().describe('Appended to the text of an SMS'),
    maxLength: z.number().describe('The length of text that fits one segment with the link'),
    textChannel: followUpSchema.shape.textChannel,
  })
  .meta({ id: 'FollowUpDraft' });
export type FollowUpDraft = z.output<typeof followUpDraftSchema>;

export const followUpTextSchema = z.object({ text: noteSchema });
export type FollowUpText = z.output<typeof followUpTextSchema>;
