import { TZDate } from '@date-fns/tz';
import { format, getISODay, parseISO } from 'date-fns';
import { getCalendarDate } from '../../common/calendar.js';

interface OpeningPeriod {
  weekday: number;
  opensAt: string;
  closesAt: string;
}

export interface OpeningSchedule {
  hours: OpeningPeriod[];
  closureDates?: string[];
  timeZone: string;
}

export function listOpeningPeriods(
  { hours, closureDates }: OpeningSchedule,
  date: string,
): OpeningPeriod[] {
  const weekday = getISODay(parseISO(date));
  return closureDates?.includes(date) ? [] : hours.filter((period) => period.weekday === weekday);
}

function isOverlapping(first: OpeningPeriod, second: OpeningPeriod): boolean {
  return (
    first.weekday === second.weekday &&
    first.opensAt < second.closesAt &&
    second.opensAt < first.closesAt
  );
}

/** Follows adjoining periods, so 09:00-12:00 and 12:00-17:00 end at 17:00. */
function findPeriodEnd(periods: OpeningPeriod[], time: string): string | null {
  const period = periods.find(({ opensAt, closesAt }) => opensAt <= time && time < closesAt);
  return period ? (findPeriodEnd(periods, period.closesAt) ?? period.closesAt) : null;
}

/** Returns the local `HH:mm` closing time, or null if the location is closed at `now`. */
export function findClosingTime(schedule: OpeningSchedule, now: Date): string | null {
  const periods = listOpeningPeriods(schedule, getCalendarDate(now, schedule.timeZone));
  return findPeriodEnd(periods, format(new TZDate(now, schedule.timeZone), 'HH:mm'));
}

export function hasOverlappingPeriods(periods: OpeningPeriod[]): boolean {
  return periods.some((period, index) =>
    periods.slice(index + 1).some((laterPeriod) => isOverlapping(period, laterPeriod)),
  );
}
