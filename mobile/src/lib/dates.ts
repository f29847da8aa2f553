import {
  addDays,
  differenceInCalendarDays,
  differenceInMinutes,
  lightFormat,
  parseISO,
} from 'date-fns';
import { formatInTimeZone } from 'date-fns-tz';

type Instant = Date | string;

const DAY_NAMES_BY_OFFSET: Record<number, string> = {
  [-1]: 'yesterday',
  0: 'today',
  1: 'tomorrow',
};

/** Returns the `YYYY-MM-DD` date of `instant` in `timeZone`. */
export function getCalendarDate(instant: Instant, timeZone: string): string {
  return formatInTimeZone(instant, timeZone, 'yyyy-MM-dd');
}

/** Formats a `YYYY-MM-DD` date. The device's time zone cannot shift it. */
export function formatCalendarDate(
  date: string,
  options: Intl.DateTimeFormatOptions = { year: 'numeric', month: 'short', day: 'numeric' },
): string {
  return new Date(`${date}T00:00:00Z`).toLocaleDateString(undefined, {
    ...options,
    timeZone: 'UTC',
  });
}

/** Formats a `YYYY-MM-DD` date like "Wed, Jan 13". */
export function formatShortDate(date: string): string {
  return formatCalendarDate(date, { weekday: 'short', month: 'short', day: 'numeric' });
}

/** Formats a `YYYY-MM-DD` date like "Wednesday, January 13". */
export function formatLongDate(date: string): string {
  return formatCalendarDate(date, { weekday: 'long', month: 'long', day: 'numeric' });
}

export function addCalendarDays(date: string, dayCount: number): string {
  return lightFormat(addDays(parseISO(date), dayCount), 'yyyy-MM-dd');
}

/** True when clocks in `timeZone` show the same time as the device's at `now`. */
export function hasDeviceUtcOffset(timeZone: string, now: Date): boolean {
  const pattern = 'dd HH:mm';
  return formatInTimeZone(now, timeZone, pattern) === lightFormat(now, pattern);
}

/** Uses no-break spaces, so that "3:00 p.m." stays on one line. */
export function formatTime(instant: Instant, timeZone: string): string {
  return new Date(instant)
    .toLocaleTimeString(undefined, {
      hour: 'numeric',
      minute: '2-digit',
      timeZone,
    })
    .replace(/\s/g, '\u00A0');
}

/** Formats `instant` like "Wed, Jan 13 at 11:00". */
export function formatDateAtTime(instant: Instant, timeZone: string): string {
  return `${formatShortDate(getCalendarDate(instant, timeZone))} at ${formatTime(instant, timeZone)}`;
}

/** Formats an `HH:mm` time of day, up to 24:00. */
export function formatTimeOfDay(time: string): string {
  return formatTime(`2000-01-01T${time.replace('24:00', '00:00')}:00Z`, 'UTC');
}

/** Returns "today", "tomorrow", "yesterday" or a short date, with the year if it is another one. */
export function formatDay(instant: Instant, timeZone: string, now: Date): string {
  const date = getCalendarDate(instant, timeZone);
  const today = getCalendarDate(now, timeZone);
  const year = date.slice(0, 4) === today.slice(0, 4) ? undefined : 'numeric';
  return (
    DAY_NAMES_BY_OFFSET[differenceInCalendarDays(parseISO(date), parseISO(today))] ??
    formatCalendarDate(date, { year, month: 'short', day: 'numeric' })
  );
}

/** Returns the time, preceded by the day unless it is today. */
export function formatDayAndTime(instant: Instant, timeZone: string, now: Date): string {
  const day = formatDay(instant, timeZone, now);
  const time = formatTime(instant, timeZone);
  return day === 'today' ? time : `${day}, ${time}`;
}

/** Returns the time if `instant` is today, the weekday 2 to 6 days ahead, and otherwise the day. */
export function formatDayOrTime(instant: Instant, timeZone: string, now: Date): string {
  const date = getCalendarDate(instant, timeZone);
  const today = getCalendarDate(now, timeZone);
  const dayOffset = differenceInCalendarDays(parseISO(date), parseISO(today));
  if (dayOffset > 1 && dayOffset < 7) {
    return formatCalendarDate(date, { weekday: 'short' });
  }
  return dayOffset === 0 ? formatTime(instant, timeZone) : formatDay(instant, timeZone, now);
}

export function formatElapsedTime(instant: Instant, now: Date): string {
  const minutes = differenceInMinutes(now, instant);
  if (minutes < 1) {
    return 'just now';
  }
  if (minutes < 60) {
    return `${minutes} min ago`;
  }
  if (minutes < 24 * 60) {
    return `${Math.floor(minutes / 60)} h ago`;
  }
  return new Date(instant).toLocaleDateString(undefined, { month: 'short', day: 'numeric' });
}
