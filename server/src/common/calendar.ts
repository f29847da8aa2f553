import { tz, TZDate } from '@date-fns/tz';
import { addDays, addMonths, format, parseISO } from 'date-fns';
import { z } from 'zod';
import { FieldError } from './errors/api-error.js';

const DATE_PATTERN = 'yyyy-MM-dd';

export const calendarDateSchema = z.iso
  .date()
  .regex(/^(19|2\d)\d\d-/, 'Expected a year from 1900 to 2999');

/** Returns the `YYYY-MM-DD` date of `instant` in `timeZone`. */
export function getCalendarDate(instant: Date | string, timeZone: string): string {
  return format(new TZDate(new Date(instant), timeZone), DATE_PATTERN);
}

export function addCalendarDays(date: string, dayCount: number): string {
  return format(addDays(parseISO(date), dayCount), DATE_PATTERN);
}

export function addCalendarMonths(date: string, monthCount: number): string {
  return format(addMonths(parseISO(date), monthCount), DATE_PATTERN);
}

/** Returns the instant at which clocks in `timeZone` show the `HH:mm` time on `date`. */
export function getInstant(date: string, time: string, timeZone: string): Date {
  return new Date(parseISO(`${date}T${time}`, { in: tz(timeZone) }).getTime());
}

export function validateDateRange(from: string, to: string): void {
  if (from > to) {
    throw new FieldError('VALIDATION_FAILED', 'from', `Expected at most ${to}, received ${from}`);
  }
}
