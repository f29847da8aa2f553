import { z } from 'zod';
import { calendarDateSchema } from '../../common/calendar.js';
import { idSchema } from '../../common/schemas.js';

export const dayLoadQuerySchema = z.object({
  locationId: idSchema.optional(),
  from: calendarDateSchema.describe("In each location's time zone"),
  dayCount: z.coerce.number().int().min(1).max(31).default(7),
});
export type DayLoadQuery = z.output<typeof dayLoadQuerySchema>;

export const dayLoadSchema = z
  .object({
    date: z.iso.date(),
    capacityMinutes: z.number().describe('Opening minutes multiplied by bays'),
    bookedMinutes: z
      .number()
      .describe('Opening minutes that bookings hold. Overbooking can exceed capacityMinutes.'),
    isOverbooked: z.boolean().describe('At some instant, a location has more bookings than bays'),
  })
  .meta({ id: 'DayLoad' });
export type DayLoad = z.output<typeof dayLoadSchema>;
