import { differenceInMinutes } from 'date-fns';
import { formatInTimeZone } from 'date-fns-tz';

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
  return parseMinuteOfDay(formatInTimeZone(instant, timeZone, 'HH:mm'));
}

/** Clips the interval at the end of the day on which it starts. */
export function getMinuteInterval(start: string, end: string, timeZone: string): MinuteInterval {
  const startMinute = getMinuteOfDay(start, timeZone);
  const endMinute = Math.min(startMinute + differenceInMinutes(end, start), MINUTES_PER_DAY);
  return { startMinute, endMinute };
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

/** One column per bay, or more when requests, which hold no bay, exceed `bayCount`. */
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
