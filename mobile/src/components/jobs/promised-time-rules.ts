import { addHours } from 'date-fns/addHours';
import type { Location } from '@/api/schema.generated';
import { listDatePeriods } from '@/components/locations/opening-hours-rules';
import { addCalendarDays, getCalendarDate, getTimeOfDay } from '@/lib/dates';

const LEAD_TIME_HOURS = 4;
const MAX_DAY_OFFSET = 31;

/**
 * Returns the first open time from the start of the hour `LEAD_TIME_HOURS` after `now`, or
 * undefined if the location is closed up to `MAX_DAY_OFFSET`.
 */
export function suggestPromisedTime(
  location: Pick<Location, 'hours' | 'closureDates' | 'timeZone'>,
  now: Date,
): { date: string; time: string } | undefined {
  const earliestInstant = addHours(now, LEAD_TIME_HOURS);
  const earliestDate = getCalendarDate(earliestInstant, location.timeZone);
  const earliestTime = `${getTimeOfDay(earliestInstant, location.timeZone).slice(0, 2)}:00`;
  for (let dayOffset = 0; dayOffset <= MAX_DAY_OFFSET; dayOffset += 1) {
    const date = addCalendarDays(earliestDate, dayOffset);
    const minTime = dayOffset === 0 ? earliestTime : '00:00';
    const period = listDatePeriods(location, date).find(({ closesAt }) => minTime <= closesAt);
    if (period) {
      return { date, time: minTime < period.opensAt ? period.opensAt : minTime };
    }
  }
  return undefined;
}
