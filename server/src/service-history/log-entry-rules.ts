import { min } from 'date-fns';
import { getInstant } from '../common/calendar.js';

export const DEFAULT_CURRENCY = 'USD';

/** Returns the `readAt` of a log entry: 23:59 on `date` in `timeZone`, or `now` if that is earlier. */
export function calculateReadingTime(date: string, timeZone: string, now: Date): Date {
  return min([now, getInstant(date, '23:59', timeZone)]);
}
