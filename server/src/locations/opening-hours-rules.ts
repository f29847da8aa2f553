import { TZDate } from '@date-fns/tz';
import { format, getISODay } from 'date-fns';

interface OpeningPeriod {
  weekday: number;
  opensAt: string;
  closesAt: string;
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

/** Returns the `HH:mm` closing time in `timeZone`, or null if the location is closed at `now`. */
export function findClosingTime(
  periods: OpeningPeriod[],
  timeZone: string,
  now: Date,
): string | null {
  const localTime = new TZDate(now, timeZone);
  const dayPeriods = periods.filter((period) => period.weekday === getISODay(localTime));
  return findPeriodEnd(dayPeriods, format(localTime, 'HH:mm'));
}

export function hasOverlappingPeriods(periods: OpeningPeriod[]): boolean {
  return periods.some((period, index) =>
    periods.slice(index + 1).some((laterPeriod) => isOverlapping(period, laterPeriod)),
  );
}
