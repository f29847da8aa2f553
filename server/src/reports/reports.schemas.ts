import { z } from 'zod';
import { calendarDateSchema } from '../common/calendar.js';
import { createPageQuerySchema } from '../common/pagination.js';
import { idSchema } from '../common/schemas.js';

export const locationQuerySchema = z.object({
  locationId: idSchema.optional().describe("By default, all of the caller's locations"),
});
export type LocationQuery = z.output<typeof locationQuerySchema>;

export const periodQuerySchema = locationQuerySchema.extend({
  from: calendarDateSchema
    .optional()
    .describe("Inclusive, in each location's time zone. Defaults to `to`."),
  to: calendarDateSchema
    .optional()
    .describe("Inclusive. Defaults to the latest of the locations' current dates."),
});
export type PeriodQuery = z.output<typeof periodQuerySchema>;

const recordKeySchema = z.object({ date: calendarDateSchema, sequenceNumber: z.int() });
export type RecordKey = z.output<typeof recordKeySchema>;

export const recordQuerySchema = createPageQuerySchema(recordKeySchema).extend(
  periodQuerySchema.shape,
);
export type RecordQuery = z.output<typeof recordQuerySchema>;

export const csvOptionsSchema = z.object({
  decimalSeparator: z
    .enum(['point', 'comma'])
    .default('point')
    .describe('With comma, the delimiter is a semicolon'),
});
export type CsvOptions = z.output<typeof csvOptionsSchema>;

export const locationCsvQuerySchema = locationQuerySchema.extend(csvOptionsSchema.shape);
export type LocationCsvQuery = z.output<typeof locationCsvQuerySchema>;

export const periodCsvQuerySchema = periodQuerySchema.extend(csvOptionsSchema.shape);
export type PeriodCsvQuery = z.output<typeof periodCsvQuerySchema>;

export const periodReportSchema = z.object({
  from: z.iso.date(),
  to: z.iso.date(),
  currency: z.string(),
});
