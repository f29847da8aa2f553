import { z } from 'zod';
import { createPageQuerySchema } from '../../common/pagination.js';
import { idSchema, instantInputSchema, instantSchema } from '../../common/schemas.js';
import { locationSchema } from '../../garages/locations/locations.schemas.js';

export const updatedLocationSchema = locationSchema
  .extend({
    conflictCount: z.number().describe('Upcoming bookings that the schedule does not allow'),
  })
  .meta({ id: 'UpdatedLocation' });
export type UpdatedLocation = z.output<typeof updatedLocationSchema>;

export const scheduleConflictQuerySchema = createPageQuerySchema(
  z.object({ start: instantInputSchema, id: idSchema }),
);
export type ScheduleConflictQuery = z.output<typeof scheduleConflictQuerySchema>;

export const scheduleConflictSchema = z
  .object({
    id: idSchema.describe("The booking's ID"),
    start: instantSchema,
    timeZone: z.string(),
    customerName: z.string(),
    reason: z.enum(['closure_date', 'outside_hours', 'over_capacity']),
  })
  .meta({ id: 'ScheduleConflict' });
export type ScheduleConflict = z.output<typeof scheduleConflictSchema>;
