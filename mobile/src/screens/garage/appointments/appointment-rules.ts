import { isAfter } from 'date-fns/isAfter';
import type { Booking, Location } from '@/api/schema.generated';
import { listDatePeriods } from '@/components/locations/opening-hours-rules';
import { getCalendarDate } from '@/lib/dates';
import { type MinuteInterval, parseMinuteOfDay } from './calendar-layout';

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

export function isOnLaterDay({ start, timeZone }: Booking, now: Date): boolean {
  return getCalendarDate(start, timeZone) > getCalendarDate(now, timeZone);
}

/** True if more of the location's `bookings` hold a bay at one instant than it has `bays`. */
export function isOverbooked({ id, bays }: Location, bookings: Booking[]): boolean {
  const bayBookings = bookings.filter(
    ({ locationId, status }) =>
      locationId === id && (status === 'confirmed' || status === 'checked_in'),
  );
  return bayBookings.some(
    ({ start: instant }) =>
      bayBookings.filter(({ start, end }) => start <= instant && instant < end).length > bays,
  );
}
