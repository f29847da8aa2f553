import { addDays, addMonths, format, parseISO } from 'date-fns';
import { z } from 'zod';
import { FieldError } from './errors/api-error.js';
import { toInstant, toLocalTime } from './time-zones/time-zone-rules.js';

const DATE_PATTERN = 'yyyy-MM-dd';

export const calendarDateSchema = z.iso
  .date()
  .regex(/^(19|2\d)\d\d-/, 'Expected a year from 1900 to 2999');

/** Returns the `YYYY-MM-DD` date of `instant` in `timeZone`. */
export function getCalendarDate(instant: Date | string, timeZone: string): string {
  return toLocalTime(instant, timeZone).toISOString().slice(0, 10);
}

export function addCalendarDays(date: string, dayCount: number): string {
  return format(addDays(parseISO(date), dayCount), DATE_PATTERN);
}

export function addCalendarMonths(date: string, monthCount: number): string {
  return format(addMonths(parseISO(date), monthCount), DATE_PATTERN);
}

/** Returns the instant at which clocks in `timeZone` show the `HH:mm` time on `date`. */
export function getInstant(date: string, time: string, timeZone: string): Date {
  return toInstant(new Date(`${date}T${time}Z`), timeZone);
}

export function validateDateRange(from: string, to: string): void {
  if (from > to) {
    throw new FieldError('VALIDATION_FAILED', 'from', `Expected at most ${to}, received ${from}`);
  }
}
