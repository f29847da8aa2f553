import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import type { Location } from '@/api/schema.generated';
import { addCalendarDays, formatCalendarDate, getCalendarDate } from '@/lib/dates';

/** A run of consecutive closure dates. Both ends are inclusive. */
export interface ClosurePeriod {
  firstDate: string;
  lastDate: string;
}

export function listUpcomingClosureDates(
  { closureDates, timeZone }: Pick<Location, 'closureDates' | 'timeZone'>,
  now: Date,
): string[] {
  const today = getCalendarDate(now, timeZone);
  return closureDates.filter((date) => date >= today);
}

export function groupClosureDates(sortedDates: string[]): ClosurePeriod[] {
  const periods: ClosurePeriod[] = [];
  for (const date of sortedDates) {
    const period = periods.at(-1);
    if (period && addCalendarDays(period.lastDate, 1) === date) {
      period.lastDate = date;
    } else {
      periods.push({ firstDate: date, lastDate: date });
    }
  }
  return periods;
}

export function formatClosurePeriod({ firstDate, lastDate }: ClosurePeriod): string {
  return [...new Set([firstDate, lastDate])].map((date) => formatCalendarDate(date)).join(' – ');
}

export function countClosureDays({ firstDate, lastDate }: ClosurePeriod): number {
  return lastDate ? differenceInCalendarDays(parseISO(lastDate), parseISO(firstDate)) + 1 : 1;
}
