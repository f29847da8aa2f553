import { addHours } from 'date-fns/addHours';
import { getISODay } from 'date-fns/getISODay';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { Location } from '@/api/schema.generated';
import { formatTimeOfDay } from '@/lib/dates';

export type OpeningPeriod = Location['hours'][number];

const MAX_PERIODS_PER_DAY = 4;
const DEFAULT_BREAK_START = '12:00';

function addHour(time: string): string {
  return lightFormat(addHours(parseISO(`2000-01-01T${time}`), 1), 'HH:mm');
}

export function listDayPeriods<Period extends OpeningPeriod>(
  hours: Period[],
  weekday: number,
): Period[] {
  return hours.filter((period) => period.weekday === weekday);
}

export function listSortedPeriods<Period extends OpeningPeriod>(
  hours: Period[],
  weekday: number,
): Period[] {
  return listDayPeriods(hours, weekday).sort((first, second) =>
    first.opensAt.localeCompare(second.opensAt),
  );
}

/** Returns the periods of a `YYYY-MM-DD` date, in ascending order. */
export function listDatePeriods<Period extends OpeningPeriod>(
  { hours, closureDates }: { hours: Period[]; closureDates: string[] },
  date: string,
): Period[] {
  return closureDates.includes(date) ? [] : listSortedPeriods(hours, getISODay(parseISO(date)));
}

export function formatOpeningPeriod({ opensAt, closesAt }: OpeningPeriod): string {
  return `${formatTimeOfDay(opensAt)} – ${formatTimeOfDay(closesAt)}`;
}

export function hasOverlappingPeriods(hours: OpeningPeriod[]): boolean {
  return hours.some(
    ({ weekday, opensAt }) =>
      listDayPeriods(hours, weekday).filter(
        (period) => period.opensAt <= opensAt && opensAt < period.closesAt,
      ).length > 1,
  );
}

/** Splits the last of `dayPeriods` by a one-hour break. Returns undefined if no break fits. */
export function insertBreak(dayPeriods: OpeningPeriod[]): OpeningPeriod[] | undefined {
  const period = dayPeriods.at(-1);
  if (!period?.opensAt || dayPeriods.length >= MAX_PERIODS_PER_DAY) {
    return undefined;
  }
  const breakStart = [DEFAULT_BREAK_START, addHour(period.opensAt)].find(
    (time) => period.opensAt < time && time < addHour(time) && addHour(time) < period.closesAt,
  );
  if (!breakStart) {
    return undefined;
  }
  return [
    ...dayPeriods.slice(0, -1),
    { ...period, closesAt: breakStart },
    { ...period, opensAt: addHour(breakStart) },
  ];
}

/** Merges the period at `index` with the next one. */
export function removeBreak(dayPeriods: OpeningPeriod[], index: number): OpeningPeriod[] {
  const [first, second] = dayPeriods.slice(index);
  return first && second
    ? [
        ...dayPeriods.slice(0, index),
        { ...first, closesAt: second.closesAt },
        ...dayPeriods.slice(index + 2),
      ]
    : dayPeriods;
}

/** Gives every open weekday the periods of `sourceWeekday`. */
export function copyDayPeriods(hours: OpeningPeriod[], sourceWeekday: number): OpeningPeriod[] {
  const openWeekdays = [...new Set(hours.map(({ weekday }) => weekday))];
  return openWeekdays.flatMap((weekday) =>
    listDayPeriods(hours, sourceWeekday).map((period) => ({ ...period, weekday })),
  );
}

export function hasUniformHours(hours: OpeningPeriod[]): boolean {
  const dayKeys = hours.map(({ weekday }) =>
    listDayPeriods(hours, weekday)
      .map(({ opensAt, closesAt }) => opensAt + closesAt)
      .join(),
  );
  return new Set(dayKeys).size <= 1;
}
