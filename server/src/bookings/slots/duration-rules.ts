import { addMinutes, differenceInMinutes, max, min } from 'date-fns';
import { getCalendarDate } from '../../common/calendar.js';
import {
  getEndDate,
  type Interval,
  listDaySlots,
  listLaterDates,
  listOpeningIntervals,
  type Schedule,
} from './slot-rules.js';

const HOURS_PER_DAY = 24;

export interface BookingInterval extends Interval {
  /** The opening minutes that the work needs. Null stands for the length of the interval. */
  durationMinutes: number | null;
}

export interface Duration {
  /** Opening minutes: breaks and closed hours do not count. */
  minuteCount: number;
  /** Lets the interval continue on later dates. */
  isMultiDay?: boolean;
}

/** Rounds `labourHours` up to whole slots, and to at least one. */
export function calculateDuration({ slotMinutes }: Schedule, labourHours = 0): Duration {
  const labourMinutes = Math.round(Math.min(labourHours, HOURS_PER_DAY) * 60);
  return { minuteCount: Math.max(1, Math.ceil(labourMinutes / slotMinutes)) * slotMinutes };
}

/** The duration that `booking` keeps when it is rescheduled. */
export function getBookingDuration({ timeZone }: Schedule, booking: BookingInterval): Duration {
  return {
    minuteCount: booking.durationMinutes ?? sumMinutes([booking]),
    isMultiDay: getEndDate(booking, timeZone) > getCalendarDate(booking.start, timeZone),
  };
}

/** An interval whose `end` precedes its `start` counts as 0. */
function sumMinutes(intervals: { start: Date | string; end: Date | string }[]): number {
  return intervals.reduce(
    (sum, { start, end }) =>
      sum + Math.max(0, differenceInMinutes(end, start, { roundingMethod: 'ceil' })),
    0,
  );
}

export function countOpeningMinutes(schedule: Schedule, interval: Interval): number {
  const startDate = getCalendarDate(interval.start, schedule.timeZone);
  const endDate = getEndDate(interval, schedule.timeZone);
  return sumMinutes(
    [startDate, ...listLaterDates(startDate)]
      .filter((date) => date <= endDate)
      .flatMap((date) => listOpeningIntervals(schedule, date))
      .map(({ start, end }) => ({
        start: max([start, interval.start]),
        end: min([end, interval.end]),
      })),
  );
}

/** Returns undefined if `openingIntervals` have fewer than `minuteCount` minutes after `start`. */
function addOpeningMinutes(
  openingIntervals: Interval[],
  start: string,
  minuteCount: number,
): string | undefined {
  let remainingMinutes = minuteCount;
  for (const interval of openingIntervals.filter(({ end }) => end > start)) {
    const periodStart = max([start, interval.start]);
    const availableMinutes = differenceInMinutes(interval.end, periodStart);
    if (remainingMinutes <= availableMinutes) {
      return addMinutes(periodStart, remainingMinutes).toISOString();
    }
    remainingMinutes -= availableMinutes;
  }
  return undefined;
}

/**
 * The intervals of `duration` that begin at a slot of `date`. Unless `isMultiDay` is set they end by
 * closing, and a duration longer than the day takes the whole day.
 */
export function listDayIntervals(schedule: Schedule, date: string, duration: Duration): Interval[] {
  const dates = duration.isMultiDay ? [date, ...listLaterDates(date)] : [date];
  const openingIntervals = dates.flatMap((day) => listOpeningIntervals(schedule, day));
  return listDaySlots(schedule, date).flatMap(({ start }, index) => {
    const end =
      addOpeningMinutes(openingIntervals, start, duration.minuteCount) ??
      (index === 0 ? openingIntervals.at(-1)?.end : undefined);
    return end ? [{ start, end }] : [];
  });
}
