import { z } from 'zod';
import { calendarDateSchema } from '../../common/calendar.js';
import { idSchema } from '../../common/schemas.js';
import { csvOptionsSchema } from '../reports.schemas.js';

export const exportKindSchema = z.enum([
  'customers',
  'vehicles',
  'jobs',
  'invoices',
  'credit-notes',
  'sales-journal',
  'payments',
  'parts',
]);
export type ExportKind = z.output<typeof exportKindSchema>;

export const exportQuerySchema = z
  .object({
    locationId: idSchema.optional().describe('Does not filter customers and vehicles'),
    from: calendarDateSchema.optional().describe("Inclusive, in each location's time zone"),
    to: calendarDateSchema.optional().describe("Inclusive, in each location's time zone"),
    ...csvOptionsSchema.shape,
  })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    message: 'Expected a date on or after from',
  });
export type ExportQuery = z.output<typeof exportQuerySchema>;

/** Inclusive PostgreSQL dates, which can be infinite. */
export type ExportRange = Required<Pick<ExportQuery, 'from' | 'to'>>;

export const historyPdfQuerySchema = z.object({
  countryCode: z
    .string()
    .regex(/^([A-Z]{2}|\d{3})$/)
    .default('US')
    .describe("The device's region, which selects the paper size and the formats"),
});
export type HistoryPdfQuery = z.output<typeof historyPdfQuerySchema>;
