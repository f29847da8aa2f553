import { z } from 'zod';
import { idSchema } from '../../common/schemas.js';
import { periodReportSchema, recordQuerySchema } from '../reports.schemas.js';

export const clockedQuerySchema = recordQuerySchema.extend({
  mechanicId: idSchema.optional(),
  isOvernight: z.stringbool().optional(),
});
export type ClockedQuery = z.output<typeof clockedQuerySchema>;

export const billedQuerySchema = recordQuerySchema.extend({
  mechanicId: idSchema.optional(),
  isUnassigned: z.stringbool().optional(),
});
export type BilledQuery = z.output<typeof billedQuerySchema>;

export const billedLabourSchema = z
  .object({
    id: z.string(),
    date: z.iso.date(),
    invoiceId: idSchema,
    invoiceNumber: z.string(),
    plate: z.string(),
    mechanicName: z.string().nullable(),
    hours: z.number().describe('Negative for a void or a reassignment'),
  })
  .meta({ id: 'BilledLabour' });
export type BilledLabour = z.output<typeof billedLabourSchema>;

const hoursSumSchema = z.object({
  clockedHours: z.number().describe('Without running and overnight timers'),
  billedHours: z.number().describe('The quantity of invoiced labour, less voids'),
  overnightCount: z.number(),
});

const mechanicHoursSchema = hoursSumSchema
  .extend({
    mechanicId: idSchema.nullable().describe('Null for labour without a mechanic'),
    mechanicName: z.string().nullable(),
  })
  .meta({ id: 'MechanicHours' });
export type MechanicHours = z.output<typeof mechanicHoursSchema>;

export const hoursReportSchema = periodReportSchema
  .omit({ currency: true })
  .extend({ ...hoursSumSchema.shape, byMechanic: z.array(mechanicHoursSchema) })
  .meta({ id: 'HoursReport' });
export type HoursReport = z.output<typeof hoursReportSchema>;
