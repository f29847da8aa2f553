import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { addCalendarDays, formatCalendarDate } from '@/lib/dates';

/** `YYYY-MM-DD` dates. Both ends are inclusive. */
export type DateRange = {
  from: string;
  to: string;
};

/** `offset` counts units from the current one, so the period advances at midnight. */
interface RelativePeriod {
  unit: 'day' | 'week' | 'month';
  offset: number;
}

export type Period = RelativePeriod | DateRange;

export const CURRENT_DAY: RelativePeriod = { unit: 'day', offset: 0 };
export const CURRENT_WEEK: RelativePeriod = { unit: 'week', offset: 0 };
export const CURRENT_MONTH: RelativePeriod = { unit: 'month', offset: 0 };

export const PERIOD_PRESETS: { label: string; period: RelativePeriod }[] = [
  { label: 'Today', period: CURRENT_DAY },
  { label: 'Yesterday', period: { unit: 'day', offset: -1 } },
  { label: 'This week', period: CURRENT_WEEK },
  { label: 'This month', period: CURRENT_MONTH },
  { label: 'Last month', period: { unit: 'month', offset: -1 } },
];

function getStartDate({ unit, offset }: RelativePeriod, today: string): string {
  const date = parseISO(today);
  const startDateByUnit = {
    day: addDays(date, offset),
    week: addWeeks(startOfISOWeek(date), offset),
    month: addMonths(startOfMonth(date), offset),
  };
  return lightFormat(startDateByUnit[unit], 'yyyy-MM-dd');
}

/** Moves `period` by `stepCount` times its own length. */
export function shiftPeriod(period: Period, stepCount: number): Period {
  if ('unit' in period) {
    return { ...period, offset: period.offset + stepCount };
  }
  const dayCount = differenceInCalendarDays(parseISO(period.to), parseISO(period.from)) + 1;
  return {
    from: addCalendarDays(period.from, dayCount * stepCount),
    to: addCalendarDays(period.to, dayCount * stepCount),
  };
}

/** A week starts on Monday. The current week and month end on `today`. */
export function getDateRange(period: Period, today: string): DateRange {
  if (!('unit' in period)) {
    return period;
  }
  const nextStartDate = getStartDate({ ...period, offset: period.offset + 1 }, today);
  return {
    from: getStartDate(period, today),
    to: period.offset === 0 ? today : addCalendarDays(nextStartDate, -1),
  };
}

export function findPresetLabel(period: Period): string | undefined {
  return PERIOD_PRESETS.find(
    (preset) =>
      'unit' in period &&
      preset.period.unit === period.unit &&
      preset.period.offset === period.offset,
  )?.label;
}

/** States a year that both dates share once, and omits it when it is the year of `today`. */
export function formatDateRange({ from, to }: DateRange, today: string): string {
  const dates = [...new Set([from, to])];
  const isMultiYear = !to.startsWith(from.slice(0, 4));
  const isCurrentYear = to.startsWith(today.slice(0, 4));
  return dates
    .map((date) => {
      const year = isMultiYear || (date === to && !isCurrentYear) ? 'numeric' : undefined;
      return formatCalendarDate(date, { year, month: 'short', day: 'numeric' });
    })
    .join(' – ');
}

/** Returns text such as "Today, Jan 13", "Jan 4 – Jan 10" or "December 2026". */
export function formatPeriod(
  period: Period,
  today: string,
  monthFormat: 'long' | 'short' = 'long',
): string {
  const range = getDateRange(period, today);
  const unit = 'unit' in period ? period.unit : undefined;
  if (unit === 'month') {
    return formatCalendarDate(range.from, { year: 'numeric', month: monthFormat });
  }
  const presetLabel = findPresetLabel(period);
  const rangeLabel = formatDateRange(range, today);
  if (unit === 'day') {
    return `${presetLabel ?? formatCalendarDate(range.from, { weekday: 'short' })}, ${rangeLabel}`;
  }
  return presetLabel ?? rangeLabel;
}
