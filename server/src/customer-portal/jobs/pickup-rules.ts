import { addCalendarDays, getCalendarDate, getInstant } from '../../common/calendar.js';
import {
  listOpeningPeriods,
  type OpeningSchedule,
} from '../../garages/locations/opening-hours-rules.js';
import type { PickupPeriod } from './customer-jobs.schemas.js';

/** More than one, so that a cached response stays valid after the closing time. */
const OPENING_DAY_COUNT = 3;

/** Merges adjoining periods, and orders the result by `opensAt`. */
function listDatePeriods(schedule: OpeningSchedule, date: string): PickupPeriod[] {
  const periods = listOpeningPeriods(schedule, date);
  return periods
    .filter(({ opensAt }) => periods.every(({ closesAt }) => closesAt !== opensAt))
    .sort((left, right) => left.opensAt.localeCompare(right.opensAt))
    .map(({ opensAt, openUntil }) => ({
      opensAt: getInstant(date, opensAt, schedule.timeZone).toISOString(),
      closesAt: getInstant(date, openUntil, schedule.timeZone).toISOString(),
    }));
}

/** Returns the periods that close after `now`, on the next `OPENING_DAY_COUNT` days that have one. */
export function listPickupPeriods(schedule: OpeningSchedule, now: Date): PickupPeriod[] {
  const periodsByDay: PickupPeriod[][] = [];
  let date = getCalendarDate(now, schedule.timeZone);
  while (schedule.hours.length > 0 && periodsByDay.length < OPENING_DAY_COUNT) {
    const periods = listDatePeriods(schedule, date).filter(
      ({ closesAt }) => new Date(closesAt) > now,
    );
    if (periods.length > 0) {
      periodsByDay.push(periods);
    }
    date = addCalendarDays(date, 1);
  }
  return periodsByDay.flat();
}
