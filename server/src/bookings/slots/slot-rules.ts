import { addMinutes, differenceInMinutes } from 'date-fns';
import { getCalendarDate, getInstant } from '../../common/calendar.js';
import {
  listOpeningPeriods,
  type OpeningSchedule,
} from '../../garages/locations/opening-hours-rules.js';

interface Schedule extends OpeningSchedule {
  slotMinutes: number;
}

/** UTC instants from `toISOString`, which compare correctly as text. */
export interface Interval {
  start: string;
  end: string;
}

export interface ExtensibleInterval extends Interval {
  /** The closing instant, which is the upper bound of a booking's `end`. */
  latestEnd: string;
}

export function containsInstant({ start, end }: Interval, instant: string): boolean {
  return start <= instant && instant < end;
}

/** Omits a remainder that is shorter than `slotMinutes`. */
function splitInterval({ start, end }: Interval, slotMinutes: number): Interval[] {
  const slotCount = Math.floor(differenceInMinutes(end, start) / slotMinutes);
  return Array.from({ length: slotCount }, (_, index) => ({
    start: addMinutes(start, index * slotMinutes).toISOString(),
    end: addMinutes(start, (index + 1) * slotMinutes).toISOString(),
  }));
}

export function listOpeningIntervals(
  schedule: OpeningSchedule,
  date: string,
): ExtensibleInterval[] {
  const { timeZone } = schedule;
  return listOpeningPeriods(schedule, date).map(({ opensAt, closesAt, openUntil }) => ({
    start: getInstant(date, opensAt, timeZone).toISOString(),
    end: getInstant(date, closesAt, timeZone).toISOString(),
    latestEnd: getInstant(date, openUntil, timeZone).toISOString(),
  }));
}

/** Returns undefined if `booking` starts outside `openingIntervals` or ends after closing. */
export function findOpeningInterval(
  openingIntervals: ExtensibleInterval[],
  booking: Interval,
): ExtensibleInterval | undefined {
  return openingIntervals.find(
    (interval) => containsInstant(interval, booking.start) && booking.end <= interval.latestEnd,
  );
}

/** Every slot of `date`, in order, regardless of bookings and the current time. */
export function listDaySlots(schedule: Schedule, date: string): ExtensibleInterval[] {
  return listOpeningIntervals(schedule, date)
    .flatMap((interval) =>
      splitInterval(interval, schedule.slotMinutes).map((slot) => ({ ...interval, ...slot })),
    )
    .sort((first, second) => first.start.localeCompare(second.start));
}

/** The intervals of `minuteCount` that begin at a slot of `date` and end by closing. */
export function listDayIntervals(
  schedule: Schedule,
  date: string,
  minuteCount: number,
): Interval[] {
  return listDaySlots(schedule, date)
    .map((slot) => ({ ...slot, end: addMinutes(slot.start, minuteCount).toISOString() }))
    .filter(({ end, latestEnd }) => end <= latestEnd);
}

/** Returns `booking.end` for a booking that is outside the opening hours. */
function getLatestEnd(schedule: Schedule, booking: Interval): string {
  const date = getCalendarDate(booking.start, schedule.timeZone);
  return (
    findOpeningInterval(listOpeningIntervals(schedule, date), booking)?.latestEnd ?? booking.end
  );
}

/**
 * Returns the slot at `start`, whose `end` is the earliest permitted end. An existing `booking` may
 * keep its start and its duration after a change of `schedule`.
 */
export function findSlot(
  schedule: Schedule,
  start: string,
  booking?: Interval,
): ExtensibleInterval | undefined {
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
  return { start, end, latestEnd: getLatestEnd(schedule, booking) };
}

/** Returns `booking.end` and each multiple of `slotMinutes` up to the latest end, in order. */
export function listPermittedEnds(schedule: Schedule, booking: Interval): string[] {
  const interval = { start: booking.start, end: getLatestEnd(schedule, booking) };
  const slotEnds = splitInterval(interval, schedule.slotMinutes).map((slot) => slot.end);
  return [...new Set([...slotEnds, booking.end])].sort();
}
