import { getISODay, parseISO } from 'date-fns';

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

interface ResolvedPeriod extends OpeningPeriod {
  openUntil: string;
}

function getClosingTime({ weekday, closesAt }: OpeningPeriod, hours: OpeningPeriod[]): string {
  const nextPeriod = hours.find(
    (period) => period.weekday === weekday && period.opensAt === closesAt,
  );
  return nextPeriod ? getClosingTime(nextPeriod, hours) : closesAt;
}

/** `openUntil` spans adjoining periods: it is 17:00 for both 09:00-12:00 and 12:00-17:00. */
export function resolveClosingTimes(hours: OpeningPeriod[]): ResolvedPeriod[] {
  return hours.map((period) => ({ ...period, openUntil: getClosingTime(period, hours) }));
}

export function isClosureDate({ closureDates = [] }: OpeningSchedule, date: string): boolean {
  return closureDates.includes(date);
}

export function listOpeningPeriods(schedule: OpeningSchedule, date: string): ResolvedPeriod[] {
  if (isClosureDate(schedule, date)) {
    return [];
  }
  const weekday = getISODay(parseISO(date));
  return resolveClosingTimes(schedule.hours.filter((period) => period.weekday === weekday));
}

function isOverlapping(first: OpeningPeriod, second: OpeningPeriod): boolean {
  return (
    first.weekday === second.weekday &&
    first.opensAt < second.closesAt &&
    second.opensAt < first.closesAt
  );
}

export function hasOverlappingPeriods(periods: OpeningPeriod[]): boolean {
  return periods.some((period, index) =>
    periods.slice(index + 1).some((laterPeriod) => isOverlapping(period, laterPeriod)),
  );
}
