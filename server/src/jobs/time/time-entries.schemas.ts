import { z } from 'zod';
import { createPageQuerySchema } from '../../common/pagination.js';
import { idSchema, instantInputSchema, instantSchema } from '../../common/schemas.js';

export const timerInputSchema = z
  .object({
    tappedAt: instantInputSchema
      .optional()
      .describe("By the device's clock. Defaults to the time of the request."),
  })
  .meta({ id: 'TimerInput' });
export type TimerInput = z.output<typeof timerInputSchema>;

export const timeEntryInputSchema = z
  .object({ mechanicId: idSchema, startedAt: instantInputSchema, endedAt: instantInputSchema })
  .meta({ id: 'TimeEntryInput' });
export type TimeEntryInput = z.output<typeof timeEntryInputSchema>;

export const timeEntryUpdateSchema = timeEntryInputSchema
  .omit({ mechanicId: true })
  .partial()
  .meta({ id: 'TimeEntryUpdate' });
export type TimeEntryUpdate = z.output<typeof timeEntryUpdateSchema>;

export const timeEntryQuerySchema = createPageQuerySchema(
  z.object({ startedAt: instantInputSchema, id: idSchema }),
);
export type TimeEntryQuery = z.output<typeof timeEntryQuerySchema>;

export const timeEntrySchema = z
  .object({
    id: idSchema,
    jobId: idSchema,
    jobNumber: z.string(),
    plate: z.string(),
    mechanicId: idSchema,
    mechanicName: z.string(),
    timeZone: z.string(),
    startedAt: instantSchema,
    endedAt: instantSchema.nullable().describe('Null while the timer runs'),
    hours: z.number().describe('0 for a running or overnight timer'),
    isOvernight: z.boolean().describe('The timer ran past 03:00, and no admin has corrected it'),
    isCorrected: z.boolean().describe('An admin added or corrected the entry'),
  })
  .meta({ id: 'TimeEntry' });
export type TimeEntry = z.output<typeof timeEntrySchema>;

export const runningTimerSchema = timeEntrySchema.pick({ mechanicId: true, startedAt: true });
