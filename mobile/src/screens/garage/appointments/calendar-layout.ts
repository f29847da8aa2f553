import type { BookingTimes } from '@/components/bookings/booking-times';
import { getCalendarDate, getTimeOfDay } from '@/lib/dates';

const MINUTES_PER_DAY = 24 * 60;

/** Wall-clock minutes after midnight. `endMinute` is exclusive. */
export interface MinuteInterval {
  startMinute: number;
  endMinute: number;
}

/** Converts an `HH:mm` time to minutes after midnight. */
export function parseMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

export function getMinuteOfDay(instant: Date | string, timeZone: string): number {
  return parseMinuteOfDay(getTimeOfDay(instant, timeZone));
}

/** Clips a booking to the `YYYY-MM-DD` `date`. */
export function getMinuteInterval(
  { start, end, timeZone }: BookingTimes,
  date: string,
): MinuteInterval {
  const startMinute = getCalendarDate(start, timeZone) < date ? 0 : getMinuteOfDay(start, timeZone);
  const endMinute =
    getCalendarDate(end, timeZone) > date ? MINUTES_PER_DAY : getMinuteOfDay(end, timeZone);
  // The wall clock repeats an hour when daylight saving ends.
  return { startMinute, endMinute: endMinute > startMinute ? endMinute : endMinute + 60 };
}

/** Moves a bound at midnight to the opening or closing time, unless nothing of `interval` remains. */
export function trimOvernightHours(
  interval: MinuteInterval,
  openingIntervals: MinuteInterval[],
): MinuteInterval {
  const openingMinute = Math.min(...openingIntervals.map((opening) => opening.startMinute));
  const closingMinute = Math.max(...openingIntervals.map((opening) => opening.endMinute));
  const startMinute = interval.startMinute === 0 ? openingMinute : interval.startMinute;
  const endMinute = interval.endMinute === MINUTES_PER_DAY ? closingMinute : interval.endMinute;
  return startMinute < endMinute ? { startMinute, endMinute } : interval;
}

/** Gives each interval the first column that is free at its start. The result is sorted by start. */
export function assignColumns<Interval extends MinuteInterval>(
  intervals: Interval[],
): (Interval & { columnIndex: number })[] {
  const sortedIntervals = [...intervals].sort(
    (first, second) => first.startMinute - second.startMinute || second.endMinute - first.endMinute,
  );
  const columnEndMinutes: number[] = [];
  return sortedIntervals.map((interval) => {
    const freeIndex = columnEndMinutes.findIndex((minute) => minute <= interval.startMinute);
    const columnIndex = freeIndex === -1 ? columnEndMinutes.length : freeIndex;
    columnEndMinutes[columnIndex] = interval.endMinute;
    return { ...interval, columnIndex };
  });
}

/** One column per bay, or more when requests or overbookings exceed `bayCount`. */
export function countColumns(events: { columnIndex: number }[], bayCount: number): number {
  return Math.max(bayCount, ...events.map(({ columnIndex }) => columnIndex + 1));
}

/** Lists the whole hours from the earliest start to the latest end of `intervals`. */
export function listCoveringHours(intervals: MinuteInterval[]): number[] {
  const firstMinute = Math.min(...intervals.map(({ startMinute }) => startMinute));
  const lastMinute = Math.max(...intervals.map(({ endMinute }) => endMinute));
  return Array.from({ length: 24 }, (_, hour) => hour).filter(
    (hour) => (hour + 1) * 60 > firstMinute && hour * 60 < lastMinute,
  );
}
