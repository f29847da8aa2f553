import type { DateRange } from '@/components/periods/period-rules';
import { formatCalendarDate } from '@/lib/dates';
import { formatCount } from '@/lib/text';
import type { AGEING_PERIODS } from '../customer-account/ageing-periods';

/** Omits the year for a range within one year, and returns undefined for a single day. */
export function formatRecordDate(date: string, { from, to }: DateRange): string | undefined {
  const year = from.slice(0, 4) === to.slice(0, 4) ? undefined : 'numeric';
  return from === to
    ? undefined
    : formatCalendarDate(date, { year, month: 'short', day: 'numeric' });
}

export function formatUncostedLines(lineCount: number): string {
  return `${formatCount(lineCount, 'line has', 'lines have')} no cost`;
}

export function formatAgeingLabel({ name, label }: (typeof AGEING_PERIODS)[number]): string {
  return name === 'notDue' ? label : `${label} overdue`;
}
