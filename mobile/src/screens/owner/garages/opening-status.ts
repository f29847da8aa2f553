import { formatInTimeZone } from 'date-fns-tz';
import type { DirectoryLocationSummary } from '@/api/schema.generated';
import { listDatePeriods, type OpeningPeriod } from '@/components/locations/opening-hours-rules';
import { addCalendarDays, formatCalendarDate, formatTimeOfDay, getCalendarDate } from '@/lib/dates';

const DAYS_PER_WEEK = 7;

type Schedule = Pick<DirectoryLocationSummary, 'hours' | 'closureDates' | 'timeZone'>;

/** Follows adjoining periods, so 09:00-12:00 and 12:00-17:00 close at 17:00. */
function findClosingTime({ closesAt }: OpeningPeriod, periods: OpeningPeriod[]): string {
  const nextPeriod = periods.find(({ opensAt }) => opensAt === closesAt);
  return nextPeriod ? findClosingTime(nextPeriod, periods) : closesAt;
}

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
  const time = formatInTimeZone(now, schedule.timeZone, 'HH:mm');
  const periods = listDatePeriods(schedule, today);
  const period = periods.find(({ closesAt }) => time < closesAt);
  if (!period) {
    return { isOpen: false, label: formatNextOpeningDay(schedule, today) };
  }
  return period.opensAt <= time
    ? { isOpen: true, label: `Open until ${formatTimeOfDay(findClosingTime(period, periods))}` }
    : { isOpen: false, label: `Opens ${formatTimeOfDay(period.opensAt)}` };
}
