import { addMinutes, differenceInMinutes, max } from 'date-fns';
import { getCalendarDate, getInstant } from '../common/calendar.js';
import {
  findClosingTime,
  listOpeningPeriods,
  type OpeningSchedule,
} from '../garages/locations/opening-hours-rules.js';

interface Schedule extends OpeningSchedule {
  slotMinutes: number;
}

/** UTC instants from `toISOString`, which compare correctly as text. */
export interface Interval {
  start: string;
  end: string;
}

interface Slot extends Interval {
  /** The end of the opening period, which limits how far a booking can be extended. */
  periodEnd: string;
}

/** Every slot of a calendar date, in order, regardless of bookings and the current time. */
export function listDaySlots(schedule: Schedule, date: string): Slot[] {
  const { slotMinutes, timeZone } = schedule;
  const slots: Slot[] = [];
  for (const period of listOpeningPeriods(schedule, date)) {
    const periodEnd = getInstant(date, period.closesAt, timeZone);
    let start = getInstant(date, period.opensAt, timeZone);
    while (addMinutes(start, slotMinutes) <= periodEnd) {
      const end = addMinutes(start, slotMinutes);
      slots.push({
        start: start.toISOString(),
        end: end.toISOString(),
        periodEnd: periodEnd.toISOString(),
      });
      start = end;
    }
  }
  return slots.sort((first, second) => first.start.localeCompare(second.start));
}

/** The intervals of `minuteCount` that begin at a slot of `date` and end within its opening period. */
export function listDayIntervals(
  schedule: Schedule,
  date: string,
  minuteCount: number,
): Interval[] {
  return listDaySlots(schedule, date)
    .map((slot) => ({ ...slot, end: addMinutes(slot.start, minuteCount).toISOString() }))
    .filter(({ end, periodEnd }) => end <= periodEnd);
}

/**
 * Returns the slot at `start`, whose `end` is the earliest permitted end. An existing `booking` may
 * keep its start and its duration, which a changed schedule might no longer offer.
 */
export function findSlot(schedule: Schedule, start: string, booking?: Interval): Slot | undefined {
  const { slotMinutes, timeZone } = schedule;
  const date = getCalendarDate(start, timeZone);
  const slot = listDaySlots(schedule, date).find((candidate) => candidate.start === start);
  if (!booking) {
    return slot;
  }
  const minuteCount = Math.min(slotMinutes, differenceInMinutes(booking.end, booking.start));
  const end = addMinutes(start, minuteCount).toISOString();
  if (start !== booking.start) {
    return slot && { ...slot, end };
  }
  const closingTime = findClosingTime(schedule, new Date(start));
  const periodEnd = closingTime ? getInstant(date, closingTime, timeZone) : booking.end;
  return { start, end, periodEnd: max([periodEnd, booking.end]).toISOString() };
}

/** The number of bays that `bookings` leave free during the whole of `interval`. */
export function countFreeBays(bayCount: number, bookings: Interval[], interval: Interval): number {
  const overlaps = bookings.filter(
    ({ start, end }) => start < interval.end && interval.start < end,
  );
  // Occupancy can only peak at the start of a booking.
  const occupancies = overlaps.map(
    (booking) =>
      overlaps.filter(({ start, end }) => start <= booking.start && booking.start < end).length,
  );
  return Math.max(0, bayCount - Math.max(0, ...occupancies));
}
