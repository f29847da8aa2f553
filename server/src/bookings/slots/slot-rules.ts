import { addMinutes, differenceInMinutes, subMilliseconds } from 'date-fns';
import { addCalendarDays, getCalendarDate, getInstant } from '../../common/calendar.js';
import {
  listOpeningPeriods,
  type OpeningSchedule,
} from '../../garages/locations/opening-hours-rules.js';

/** The number of calendar dates that one booking can cover. */
export const MAX_BOOKING_DAY_COUNT = 14;

export interface Schedule extends OpeningSchedule {
  slotMinutes: number;
}

/** UTC instants from `toISOString`, which compare correctly as text. */
export interface Interval {
  start: string;
  end: string;
}

export function containsInstant({ start, end }: Interval, instant: string): boolean {
  return start <= instant && instant < end;
}

/** An `end` at midnight belongs to the preceding date. */
export function getEndDate({ end }: Interval, timeZone: string): string {
  return getCalendarDate(subMilliseconds(end, 1), timeZone);
}

/** The dates after `startDate` that a booking from `startDate` can cover. */
export function listLaterDates(startDate: string): string[] {
  return Array.from({ length: MAX_BOOKING_DAY_COUNT - 1 }, (_, index) =>
    addCalendarDays(startDate, index + 1),
  );
}

/** Omits a remainder that is shorter than `slotMinutes`. */
function splitInterval({ start, end }: Interval, slotMinutes: number): Interval[] {
  const slotCount = Math.floor(differenceInMinutes(end, start) / slotMinutes);
  return Array.from({ length: slotCount }, (_, index) => ({
    start: addMinutes(start, index * slotMinutes).toISOString(),
    end: addMinutes(start, (index + 1) * slotMinutes).toISOString(),
  }));
}

/** The opening periods of `date`, in order. */
export function listOpeningIntervals(schedule: OpeningSchedule, date: string): Interval[] {
  return listOpeningPeriods(schedule, date)
    .map(({ opensAt, closesAt }) => ({
      start: getInstant(date, opensAt, schedule.timeZone).toISOString(),
      end: getInstant(date, closesAt, schedule.timeZone).toISOString(),
    }))
    .sort((first, second) => first.start.localeCompare(second.start));
}

/**
 * True if `booking` starts in an opening period, and ends between the opening and closing of its
 * last date. `listIntervals` lets a caller cache the opening intervals of a date.
 */
export function isWithinOpeningHours(
  schedule: OpeningSchedule,
  booking: Interval,
  listIntervals = (date: string): Interval[] => listOpeningIntervals(schedule, date),
): boolean {
  const startIntervals = listIntervals(getCalendarDate(booking.start, schedule.timeZone));
  if (!startIntervals.some((interval) => containsInstant(interval, booking.start))) {
    return false;
  }
  if (startIntervals.some(({ end }) => booking.end <= end)) {
    return true;
  }
  const endIntervals = listIntervals(getEndDate(booking, schedule.timeZone));
  return (
    endIntervals.some(({ start }) => start < booking.end) &&
    endIntervals.some(({ end }) => booking.end <= end)
  );
}

/** Every slot of `date`, in order, regardless of bookings and the current time. */
export function listDaySlots(schedule: Schedule, date: string): Interval[] {
  return listOpeningIntervals(schedule, date).flatMap((interval) =>
    splitInterval(interval, schedule.slotMinutes),
  );
}

/** The end of each slot and of each opening period of `date`, in order. */
function listDayEnds(schedule: Schedule, date: string): string[] {
  const ends = listOpeningIntervals(schedule, date)
    .flatMap((interval) => [...splitInterval(interval, schedule.slotMinutes), interval])
    .map(({ end }) => end);
  return [...new Set(ends)];
}

/** One slot after `start`, or less for an existing `booking` that is shorter than a slot. */
function getEarliestEnd({ slotMinutes }: Schedule, start: string, booking?: Interval): string {
  const minuteCount = booking ? differenceInMinutes(booking.end, booking.start) : slotMinutes;
  return addMinutes(start, Math.min(slotMinutes, minuteCount)).toISOString();
}

/**
 * Validates an interval with an explicit `end`. An existing `booking` may keep its start, and be
 * shortened, after a change of `schedule`.
 */
export function isPermittedInterval(
  schedule: Schedule,
  interval: Interval,
  booking?: Interval,
): boolean {
  const { start, end } = interval;
  const date = getCalendarDate(start, schedule.timeZone);
  const hasSameStart = start === booking?.start;
  return (
    (hasSameStart || listDaySlots(schedule, date).some((slot) => slot.start === start)) &&
    end >= getEarliestEnd(schedule, start, booking) &&
    getEndDate(interval, schedule.timeZone) < addCalendarDays(date, MAX_BOOKING_DAY_COUNT) &&
    ((hasSameStart && end <= booking.end) || isWithinOpeningHours(schedule, interval))
  );
}

/** Returns `booking.end` and the ends that `booking` can have on the date of its start, in order. */
export function listPermittedEnds(schedule: Schedule, booking: Interval): string[] {
  const earliestEnd = getEarliestEnd(schedule, booking.start, booking);
  const date = getCalendarDate(booking.start, schedule.timeZone);
  const isExtensible = listOpeningIntervals(schedule, date).some((interval) =>
    containsInstant(interval, booking.start),
  );
  const ends = listDayEnds(schedule, date).filter(
    (end) => end >= earliestEnd && (isExtensible || end < booking.end),
  );
  return [...new Set([...ends, booking.end])].sort();
}

/** Returns the ends that `booking` can have after the date of its start, in order. */
export function listLaterDayEnds(schedule: Schedule, { start }: Interval): string[] {
  const ends = listLaterDates(getCalendarDate(start, schedule.timeZone)).flatMap((date) =>
    listDayEnds(schedule, date),
  );
  return ends[0] && isWithinOpeningHours(schedule, { start, end: ends[0] }) ? ends : [];
}
