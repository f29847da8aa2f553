import { addMinutes, differenceInMinutes, isAfter } from 'date-fns';
import type { Booking, Location } from '@/api/schema.generated';
import { listDatePeriods } from '@/components/locations/opening-hours-rules';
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

export function listOpeningIntervals(location: Location, date: string): MinuteInterval[] {
  return listDatePeriods(location, date).map(({ opensAt, closesAt }) => ({
    startMinute: parseMinuteOfDay(opensAt),
    endMinute: parseMinuteOfDay(closesAt),
  }));
}

/** Lists the booking's end, and each slot end up to it or up to the end of its opening period. */
export function listEndInstants({ start, end, timeZone }: Booking, location: Location): string[] {
  const { startMinute } = getMinuteInterval(start, end, timeZone);
  const period = listOpeningIntervals(location, getCalendarDate(start, timeZone)).find(
    (interval) => interval.startMinute <= startMinute && startMinute < interval.endMinute,
  );
  const minuteCount = Math.max(
    differenceInMinutes(end, start),
    period ? period.endMinute - startMinute : 0,
  );
  const slotCount = Math.floor(minuteCount / location.slotMinutes);
  const slotEnds = Array.from({ length: slotCount }, (_, index) =>
    addMinutes(start, (index + 1) * location.slotMinutes).toISOString(),
  );
  return [...new Set([...slotEnds, end])].sort();
}
