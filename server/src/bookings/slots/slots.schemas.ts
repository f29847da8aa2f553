import { z } from 'zod';
import { calendarDateSchema } from '../../common/calendar.js';
import { idSchema, instantSchema } from '../../common/schemas.js';

export const slotQuerySchema = z.object({
  date: calendarDateSchema.describe("In the location's time zone"),
  serviceId: idSchema
    .optional()
    .describe('Each item lasts as long as this service, in whole slots'),
  labourHours: z.coerce.number().min(0).optional().describe('Overrides the hours of serviceId'),
  shouldIncludeFull: z.stringbool().optional().describe('Adds the items whose freeBayCount is 0'),
  excludedBookingId: idSchema
    .optional()
    .describe('A booking that is being rescheduled. Each item then has its length.'),
});
export type SlotQuery = z.output<typeof slotQuerySchema>;

const openSlotSchema = z
  .object({ start: instantSchema, end: instantSchema, freeBayCount: z.number() })
  .meta({ id: 'Slot' });

export const slotListSchema = z
  .object({
    items: z.array(openSlotSchema),
    nextCursor: z.string().nullable(),
    nextOpenDate: z.iso
      .date()
      .nullable()
      .describe('When items is empty: the next date with a slot, within 60 days'),
  })
  .meta({ id: 'SlotList' });
export type SlotList = z.output<typeof slotListSchema>;
