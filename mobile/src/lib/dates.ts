import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { formatUtcDate } from './intl-formats';
import { toInstant, toLocalTime } from './time-zones';

type Instant = Date | string;

const DAY_NAMES_BY_OFFSET: Record<number, string> = {
  [-1]: 'yesterday',
  0: 'today',
  1: 'tomorrow',
};

/** Returns the `YYYY-MM-DD` date of `instant` in `timeZone`. */
export function getCalendarDate(instant: Instant, timeZone: string): string {
  return toLocalTime(instant, timeZone).toISOString().slice(0, 10);
}

/** Returns the `HH:mm` time of `instant` in `timeZone`. */
export function getTimeOfDay(instant: Instant, timeZone: string): string {
  return toLocalTime(instant, timeZone).toISOString().slice(11, 16);
}

/** Returns 1 for Monday to 7 for Sunday. */
export function getIsoWeekday(instant: Instant, timeZone: string): number {
  return toLocalTime(instant, timeZone).getUTCDay() || 7;
}

/** Returns the instant at which clocks in `timeZone` show the `HH:mm` time on `date`. */
export function getInstant(date: string, time: string, timeZone: string): Date {
  return toInstant(new Date(`${date}T${time}:00Z`), timeZone);
}

/** Formats a `YYYY-MM-DD` date. The device's time zone cannot shift it. */
export function formatCalendarDate(
  date: string,
  options: Intl.DateTimeFormatOptions = { year: 'numeric', month: 'short', day: 'numeric' },
): string {
  return formatUtcDate(new Date(`${date}T00:00:00Z`), options);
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
  return differenceInMinutes(now, toLocalTime(now, timeZone)) === now.getTimezoneOffset();
}

export function formatTime(instant: Instant, timeZone: string): string {
  return formatTimeOfDay(getTimeOfDay(instant, timeZone));
}

/** Formats `instant` like "Wed, Jan 13 at 11:00". */
export function formatDateAtTime(instant: Instant, timeZone: string): string {
  return `${formatShortDate(getCalendarDate(instant, timeZone))} at ${formatTime(instant, timeZone)}`;
}

/** Formats an `HH:mm` time of day, up to 24:00. No-break spaces keep "3:00 p.m." on one line. */
export function formatTimeOfDay(time: string): string {
  const date = new Date(`2000-01-01T${time.replace('24:00', '00:00')}:00Z`);
  return formatUtcDate(date, { hour: 'numeric', minute: '2-digit' }).replace(/\s/g, '\u00A0');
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
  return formatCalendarDate(lightFormat(instant, 'yyyy-MM-dd'), { month: 'short', day: 'numeric' });
}
