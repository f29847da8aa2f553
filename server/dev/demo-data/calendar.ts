import { TZDate } from '@date-fns/tz';
import { addHours, format, getISODay, startOfHour } from 'date-fns';
import { addCalendarDays, getCalendarDate } from '../../src/common/calendar.js';

export const DEMO_TIME_ZONE = 'America/Toronto';

export const DEMO_HOURS = [
  ...[1, 2, 3, 4, 5].map((weekday) => ({ weekday, opensAt: '08:00', closesAt: '17:00' })),
  { weekday: 6, opensAt: '09:00', closesAt: '15:00' },
];

function isWithinOpeningHours(instant: Date): boolean {
  const localDate = new TZDate(instant, DEMO_TIME_ZONE);
  const time = format(localDate, 'HH:mm');
  return DEMO_HOURS.some(
    ({ weekday, opensAt, closesAt }) =>
      weekday === getISODay(localDate) && time > opensAt && time <= closesAt,
  );
}

/** Returns a full hour within `DEMO_HOURS`. A negative `hourCount` counts backwards from `start`. */
export function addOpeningHours(start: Date, hourCount: number): Date {
  let instant = startOfHour(start);
  let remainingCount = Math.abs(hourCount);
  while (remainingCount > 0) {
    instant = addHours(instant, Math.sign(hourCount));
    if (isWithinOpeningHours(instant)) {
      remainingCount -= 1;
    }
  }
  return instant;
}

/** Returns the `YYYY-MM-DD` date that is `dayOffset` days after today in `DEMO_TIME_ZONE`. */
export function getDemoDate(dayOffset: number): string {
  return addCalendarDays(getCalendarDate(new Date(), DEMO_TIME_ZONE), dayOffset);
}
