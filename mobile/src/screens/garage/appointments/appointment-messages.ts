import { type BookingTimes, getEndDate } from '@/components/bookings/booking-times';
import { formatTime, getCalendarDate } from '@/lib/dates';
import { formatCount } from '@/lib/text';

export function formatFreeBays(freeBayCount: number): string {
  return freeBayCount === 0 ? 'No bay free' : `${formatCount(freeBayCount, 'bay')} free`;
}

/** Separates a trailing "a.m." or "PM" from a formatted time. Without one, `dayPeriod` is empty. */
export function splitDayPeriod(timeText: string): { time: string; dayPeriod: string } {
  const [, time = timeText, dayPeriod = ''] = /^(.*\d)\s(\D+)$/.exec(timeText) ?? [];
  return { time, dayPeriod };
}

/** Omits ":00" from a 12-hour time, so that a range fits one line of a week column. */
function formatCompactTime(instant: string, timeZone: string): string {
  return formatTime(instant, timeZone).replace(/:00(?=\s)/, '');
}

/** Describes the part of a booking that is on the `YYYY-MM-DD` `date`. */
export function formatTimesOnDate({ start, end, timeZone }: BookingTimes, date: string): string {
  const [startTime, endTime] = [
    formatCompactTime(start, timeZone),
    formatCompactTime(end, timeZone),
  ];
  const isLastDay = getEndDate(end, timeZone) === date;
  if (getCalendarDate(start, timeZone) === date) {
    return isLastDay ? `${startTime} – ${endTime}` : `From ${startTime}`;
  }
  return isLastDay ? `Until ${endTime}` : 'All day';
}
