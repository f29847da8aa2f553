import { z } from 'zod';
import { idSchema } from '../../common/schemas.js';

export const exportKindSchema = z.enum([
  'customers',
  'vehicles',
  'jobs',
  'invoices',
  'credit-notes',
  'payments',
  'parts',
]);
export type ExportKind = z.output<typeof exportKindSchema>;

export const exportQuerySchema = z.object({
  locationId: idSchema.optional().describe('Does not filter customers and vehicles'),
});
export type ExportQuery = z.output<typeof exportQuerySchema>;

export const historyPdfQuerySchema = z.object({
  countryCode: z
    .string()
    .regex(/^([A-Z]{2}|\d{3})$/)
    .default('US')
    .describe("The device's region, which selects the paper size and the formats"),
});
export type HistoryPdfQuery = z.output<typeof historyPdfQuerySchema>;
