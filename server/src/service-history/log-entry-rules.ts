import { min } from 'date-fns';
import { getInstant } from '../common/calendar.js';

export const DEFAULT_CURRENCY = 'USD';

/** An entry of an earlier day counts as read at the end of that day, and one of today at `now`. */
export function calculateReadingTime(date: string, timeZone: string, now: Date): Date {
  return min([now, getInstant(date, '23:59', timeZone)]);
}
