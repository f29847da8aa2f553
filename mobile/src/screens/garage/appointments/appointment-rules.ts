import { addMinutes, getISODay, isAfter, parseISO } from 'date-fns';
import type { Booking, Location } from '@/api/schema.generated';
import { getCalendarDate } from '@/lib/dates';
import { getMinuteInterval, type MinuteInterval, parseMinuteOfDay } from './calendar-layout';

export function isScheduled({ status }: Booking): boolean {
  return status !== 'declined' && status !== 'cancelled';
}

export function hasEnded({ end }: Booking, now: Date): boolean {
  return isAfter(now, end);
}

export function isOnCurrentDay({ start, timeZone }: Booking, now: Date): boolean {
  return getCalendarDate(start, timeZone) === getCalendarDate(now, timeZone);
}

export function listOpeningIntervals({ hours }: Location, date: string): MinuteInterval[] {
  return hours
    .filter(({ weekday }) => weekday === getISODay(parseISO(date)))
    .map(({ opensAt, closesAt }) => ({
      startMinute: parseMinuteOfDay(opensAt),
      endMinute: parseMinuteOfDay(closesAt),
    }));
}

/** Lists the end of each slot from the booking's start to the end of its opening period. */
export function listEndInstants({ start, end, timeZone }: Booking, location: Location): string[] {
  const { startMinute } = getMinuteInterval(start, end, timeZone);
  const period = listOpeningIntervals(location, getCalendarDate(start, timeZone)).find(
    (interval) => interval.startMinute <= startMinute && startMinute < interval.endMinute,
  );
  const slotCount = period
    ? Math.floor((period.endMinute - startMinute) / location.slotMinutes)
    : 0;
  return Array.from({ length: slotCount }, (_, index) =>
    addMinutes(start, (index + 1) * location.slotMinutes).toISOString(),
  );
}
