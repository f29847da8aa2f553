import { subMilliseconds } from 'date-fns/subMilliseconds';
import type { Booking } from '@/api/schema.generated';
import { formatDateAtTime, formatTime, getCalendarDate } from '@/lib/dates';

export type BookingTimes = Pick<Booking, 'start' | 'end' | 'timeZone'>;

/** An `end` at midnight belongs to the preceding date. */
export function getEndDate(end: string, timeZone: string): string {
  return getCalendarDate(subMilliseconds(end, 1), timeZone);
}

/** Includes the date if it is after the date of `start`. */
export function formatBookingEnd({ start, end, timeZone }: BookingTimes): string {
  return getEndDate(end, timeZone) === getCalendarDate(start, timeZone)
    ? formatTime(end, timeZone)
    : formatDateAtTime(end, timeZone);
}
