import type { DirectoryLocationSummary } from '@/api/schema.generated';
import { listDatePeriods } from '@/components/locations/opening-hours-rules';
import {
  addCalendarDays,
  formatCalendarDate,
  formatTimeOfDay,
  getCalendarDate,
  getTimeOfDay,
} from '@/lib/dates';

const DAYS_PER_WEEK = 7;

type Schedule = Pick<DirectoryLocationSummary, 'hours' | 'closureDates' | 'timeZone'>;

function formatNextOpeningDay(schedule: Schedule, today: string): string {
  for (let dayOffset = 1; dayOffset < DAYS_PER_WEEK; dayOffset += 1) {
    const date = addCalendarDays(today, dayOffset);
    const [period] = listDatePeriods(schedule, date);
    if (period) {
      return `Opens ${formatCalendarDate(date, { weekday: 'short' })} ${formatTimeOfDay(period.opensAt)}`;
    }
  }
  return 'Closed now';
}

/** `label` names the closing time of an open location, or else its next opening within a week. */
export function getOpeningStatus(
  schedule: Schedule,
  now: Date,
): { isOpen: boolean; label: string } {
  const today = getCalendarDate(now, schedule.timeZone);
  const time = getTimeOfDay(now, schedule.timeZone);
  const period = listDatePeriods(schedule, today).find(({ closesAt }) => time < closesAt);
  if (!period) {
    return { isOpen: false, label: formatNextOpeningDay(schedule, today) };
  }
  return period.opensAt <= time
    ? { isOpen: true, label: `Open until ${formatTimeOfDay(period.openUntil)}` }
    : { isOpen: false, label: `Opens ${formatTimeOfDay(period.opensAt)}` };
}
