import { getCalendarDate } from '../../common/calendar.js';
import {
  isClosureDate,
  type OpeningSchedule,
} from '../../garages/locations/opening-hours-rules.js';
import { BAY_HOLDING_STATUSES, type BookingStatus, isBeforeCheckIn } from '../booking-rules.js';
import { countOccupiedBays } from '../slots/capacity-rules.js';
import { type Interval, isWithinOpeningHours, listOpeningIntervals } from '../slots/slot-rules.js';
import type { ScheduleConflict } from './schedule-changes.schemas.js';

type Conflict<Booking> = Booking & Pick<ScheduleConflict, 'reason'>;

/**
 * Returns the requested and confirmed `bookings` after `now` that `schedule` does not allow.
 * A booking with `isOverbooked` needs no bay, because staff have accepted that it has none.
 */
export function listConflicts<
  Booking extends Interval & { status: BookingStatus; isOverbooked?: boolean },
>(
  schedule: OpeningSchedule & { bays: number },
  bookings: Booking[],
  now: Date,
): Conflict<Booking>[] {
  const bayHolders = bookings.filter(
    ({ status, isOverbooked }) => BAY_HOLDING_STATUSES.includes(status) && !isOverbooked,
  );
  const intervalsByDate = new Map<string, Interval[]>();

  function listCachedIntervals(date: string): Interval[] {
    const intervals = intervalsByDate.get(date) ?? listOpeningIntervals(schedule, date);
    intervalsByDate.set(date, intervals);
    return intervals;
  }

  return bookings
    .filter(({ start, status }) => isBeforeCheckIn(status) && new Date(start) > now)
    .flatMap((booking): Conflict<Booking>[] => {
      if (!isWithinOpeningHours(schedule, booking, listCachedIntervals)) {
        const date = getCalendarDate(booking.start, schedule.timeZone);
        const reason = isClosureDate(schedule, date) ? 'closure_date' : 'outside_hours';
        return [{ ...booking, reason }];
      }
      const isOverCapacity =
        booking.status === 'confirmed' &&
        !booking.isOverbooked &&
        countOccupiedBays(bayHolders, booking.start) > schedule.bays;
      return isOverCapacity ? [{ ...booking, reason: 'over_capacity' }] : [];
    });
}
