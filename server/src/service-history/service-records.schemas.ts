import { z } from 'zod';
import { calendarDateSchema } from '../common/calendar.js';
import { mediaSchema } from '../common/media/media.schemas.js';
import { createPageQuerySchema } from '../common/pagination.js';
import { idSchema, noteSchema } from '../common/schemas.js';
import {
  deviceTimeZoneSchema,
  odometerSchema,
  odometerUnitSchema,
} from '../customers/vehicles/vehicles.schemas.js';
import { garageFieldsSchema } from '../garages/garages.schemas.js';
import { priceSchema } from '../pricing/pricing.schemas.js';

export const serviceRecordInputSchema = z
  .object({
    date: calendarDateSchema.describe('Not in the future'),
    odometer: odometerSchema.nullish(),
    description: noteSchema,
    cost: priceSchema,
    currency: garageFieldsSchema.shape.currency
      .optional()
      .describe("Defaults to that of the vehicle's newest record, or USD"),
    timeZone: deviceTimeZoneSchema,
    receiptMediaId: idSchema.nullish().describe('Media that the caller uploaded'),
  })
  .meta({ id: 'ServiceRecordInput' });
export type ServiceRecordInput = z.output<typeof serviceRecordInputSchema>;

export const serviceRecordUpdateSchema = serviceRecordInputSchema
  .partial()
  .meta({ id: 'ServiceRecordUpdate' });
export type ServiceRecordUpdate = z.output<typeof serviceRecordUpdateSchema>;

export const serviceRecordQuerySchema = createPageQuerySchema(
  z.object({ date: calendarDateSchema, sequenceNumber: z.int() }),
);
export type ServiceRecordQuery = z.output<typeof serviceRecordQuerySchema>;

export const serviceRecordSchema = z
  .object({
    id: idSchema,
    vehicleId: idSchema,
    source: z.enum(['job', 'owner']),
    date: z.string(),
    odometer: z.number().nullable(),
    odometerUnit: odometerUnitSchema,
    description: z.string(),
    cost: z.number(),
    currency: z.string(),
    jobId: idSchema.nullable(),
    garageName: z.string().nullable(),
    receipt: mediaSchema.nullable(),
  })
  .meta({ id: 'ServiceRecord' });
export type ServiceRecord = z.output<typeof serviceRecordSchema>;
export type ServiceRecordRow = Omit<ServiceRecord, 'receipt'> & { receiptMediaId: string | null };

export const historySummarySchema = z
  .object({
    recordCount: z.number(),
    annualCosts: z
      .array(z.object({ currency: z.string(), amount: z.number() }))
      .describe('The cost of the last 12 months, per currency'),
  })
  .meta({ id: 'HistorySummary' });
export type HistorySummary = z.output<typeof historySummarySchema>;
