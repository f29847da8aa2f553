import { z } from 'zod';
import {
  allowBlank,
  idSchema,
  instantSchema,
  nameSchema,
  noteSchema,
} from '../../common/schemas.js';
import { jobSchema } from '../../jobs/jobs.schemas.js';
import { jobPhotoSchema } from '../photos/job-photos.schemas.js';

const MAX_CHECKLIST_ITEM_COUNT = 100;

/** In the order of the customer's report. */
export const RATINGS = ['urgent', 'advisory', 'good'] as const;

const ratingSchema = z.enum(RATINGS).meta({ id: 'InspectionRating' });

export const checklistSchema = z
  .object({
    itemNames: z
      .array(nameSchema)
      .min(1)
      .max(MAX_CHECKLIST_ITEM_COUNT)
      .refine(
        (names) => new Set(names.map((name) => name.toLowerCase())).size === names.length,
        'Expected unique names',
      ),
  })
  .meta({ id: 'Checklist' });
export type Checklist = z.output<typeof checklistSchema>;

export const itemReferenceSchema = z.object({ name: nameSchema });
export type ItemReference = z.output<typeof itemReferenceSchema>;

export const remainingItemsSchema = z.object({
  itemNames: z.array(nameSchema).min(1).describe('An item that already has a rating keeps it'),
});
export type RemainingItems = z.output<typeof remainingItemsSchema>;

export const inspectionResultSchema = itemReferenceSchema
  .extend({ rating: ratingSchema.optional(), note: allowBlank(noteSchema) })
  .meta({ id: 'InspectionResult' });
export type InspectionResult = z.output<typeof inspectionResultSchema>;

const inspectionItemSchema = z
  .object({
    name: z.string(),
    rating: ratingSchema.nullable(),
    note: z.string().nullable(),
    lineItemId: idSchema.nullable(),
  })
  .meta({ id: 'InspectionItem' });
export type InspectionItem = z.output<typeof inspectionItemSchema>;

export const inspectionSchema = z
  .object({
    jobId: idSchema,
    isOpen: z.boolean().describe('Whether the job is open'),
    sharedAt: instantSchema.nullable(),
    items: z.array(inspectionItemSchema).describe('Empty until the first result'),
  })
  .meta({ id: 'Inspection' });
export type Inspection = z.output<typeof inspectionSchema>;

const findingSchema = inspectionItemSchema
  .extend({
    rating: ratingSchema,
    isRepaired: z
      .boolean()
      .describe(
        'It is advisory or urgent, its line is approved, and the job is ready or delivered',
      ),
    photos: z.array(jobPhotoSchema),
  })
  .meta({ id: 'Finding' });

export const inspectionReportSchema = z
  .object({
    sharedAt: instantSchema.nullable(),
    findings: z
      .array(findingSchema)
      .describe('Urgent first. Before sharing, only those with a line in a sent estimate.'),
  })
  .meta({ id: 'InspectionReport' });
export type InspectionReport = z.output<typeof inspectionReportSchema>;

const jobIdsSchema = z.array(idSchema).max(100);

export const jobCardsQuerySchema = z.object({
  ids: z
    .string()
    .describe('Up to 100 job IDs, separated by commas')
    .transform((text) => text.split(','))
    .refine((ids) => jobIdsSchema.safeParse(ids).success, 'Expected up to 100 UUIDs'),
});
export type JobCardsQuery = z.output<typeof jobCardsQuerySchema>;

export const jobCardsSchema = z
  .object({ jobs: z.array(jobSchema), inspections: z.array(inspectionSchema) })
  .meta({ id: 'JobCards', description: 'Omits the jobs that the caller cannot access' });
export type JobCards = z.output<typeof jobCardsSchema>;
