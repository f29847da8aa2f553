import { addCalendarDays, getCalendarDate } from '../../src/common/calendar.js';

export const DEMO_TIME_ZONE = 'America/Toronto';

/** Returns the `YYYY-MM-DD` date that is `dayOffset` days after today in `DEMO_TIME_ZONE`. */
export function getDemoDate(dayOffset: number): string {
  return addCalendarDays(getCalendarDate(new Date(), DEMO_TIME_ZONE), dayOffset);
}
