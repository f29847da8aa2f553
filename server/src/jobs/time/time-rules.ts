import { addHours, clamp, isAfter } from 'date-fns';
import { addCalendarDays, getCalendarDate, getInstant } from '../../common/calendar.js';
import { FieldError } from '../../common/errors/api-error.js';

const OVERNIGHT_TIME = '03:00';
const MAX_ENTRY_HOURS = 24;
/** A smaller offset may be network latency, whose variation would reorder consecutive commands. */
const MIN_CLOCK_OFFSET_MS = 30_000;

/** A null `endedAt` is unbounded. */
export interface TimeRange {
  startedAt: string;
  endedAt: string | null;
}

/** Both are read from the device's clock: at the tap, and when the request is sent. */
export interface DeviceTimes {
  tappedAt?: string;
  sentAt?: string;
}

/** Converts `tappedAt` to the server's clock, and limits it to the range `jobCreatedAt` to `now`. */
export function resolveTapTime(
  { tappedAt, sentAt }: DeviceTimes,
  jobCreatedAt: string,
  now: Date,
): string {
  if (!tappedAt) {
    return now.toISOString();
  }
  const offsetMs = sentAt ? now.getTime() - Date.parse(sentAt) : 0;
  const time = Date.parse(tappedAt) + (Math.abs(offsetMs) < MIN_CLOCK_OFFSET_MS ? 0 : offsetMs);
  return clamp(time, { start: jobCreatedAt, end: now }).toISOString();
}

/** Returns the first `OVERNIGHT_TIME` in `timeZone` after `startedAt`. */
export function getOvernightTime(startedAt: string, timeZone: string): Date {
  const date = getCalendarDate(startedAt, timeZone);
  const isSameDay = isAfter(getInstant(date, OVERNIGHT_TIME, timeZone), startedAt);
  return getInstant(addCalendarDays(date, isSameDay ? 0 : 1), OVERNIGHT_TIME, timeZone);
}

/**
 * Returns the first part of `range` that overlaps none of `entries`, which end after
 * `range.startedAt` and are sorted by `startedAt`.
 */
export function findFreeRange(range: TimeRange, entries: TimeRange[]): TimeRange | undefined {
  const [entry, ...laterEntries] = entries;
  if (range.endedAt !== null && isAfter(range.startedAt, range.endedAt)) {
    return undefined;
  }
  if (!entry || (range.endedAt !== null && isAfter(entry.startedAt, range.endedAt))) {
    return range;
  }
  if (isAfter(entry.startedAt, range.startedAt)) {
    return { ...range, endedAt: entry.startedAt };
  }
  return entry.endedAt === null
    ? undefined
    : findFreeRange({ ...range, startedAt: entry.endedAt }, laterEntries);
}

export function validateEntryRange({ startedAt, endedAt }: TimeRange, now: Date): void {
  if (
    endedAt === null ||
    !isAfter(endedAt, startedAt) ||
    isAfter(endedAt, now) ||
    isAfter(endedAt, addHours(startedAt, MAX_ENTRY_HOURS))
  ) {
    throw new FieldError(
      'INVALID_TIME_RANGE',
      'endedAt',
      `Expected a past time within ${MAX_ENTRY_HOURS} hours after startedAt ${startedAt}, received ${endedAt}`,
    );
  }
}
