import { addCalendarDays, addCalendarMonths } from '../../common/calendar.js';
import type { OdometerUnit } from '../vehicles/vehicles.schemas.js';
import type { DueLimits } from './reminder-rules.js';

export const DEFAULT_REMINDER_TITLE = 'Next service';

const DEFAULT_INTERVAL_DAYS = 180;
const DEFAULT_DISTANCE_BY_UNIT = { km: 10_000, mi: 6_214 };

export interface IntervalSources {
  odometerUnit: OdometerUnit;
  /** The shortest limits among the job's approved services. Both are null without an interval. */
  months: number | null;
  distance: number | null;
  /** The vehicle's open reminder, if another job set it with a service that has an interval. */
  openReminder: {
    dueDate: string | null;
    dueOdometer: number | null;
    isDue: boolean;
    /** True when this job repeats one of those services. */
    isServiceRepeated: boolean;
  } | null;
}

/** Null for an interval that has only `months`. */
export function getIntervalDistance({
  months,
  distance,
  odometerUnit,
}: IntervalSources): number | null {
  return months === null ? (distance ?? DEFAULT_DISTANCE_BY_UNIT[odometerUnit]) : distance;
}

/** Returns the limits of a new reminder after a delivery on `date` at `odometer`. */
export function calculateNextService(
  sources: IntervalSources,
  date: string,
  odometer: number,
): DueLimits {
  const distance = getIntervalDistance(sources);
  const defaultDate =
    sources.distance === null ? addCalendarDays(date, DEFAULT_INTERVAL_DAYS) : null;
  return {
    dueDate: sources.months === null ? defaultDate : addCalendarMonths(date, sources.months),
    dueOdometer: distance === null ? null : odometer + distance,
  };
}

function isDueEarlier(first: DueLimits, second: DueLimits): boolean {
  if (first.dueDate !== null && second.dueDate !== null) {
    return first.dueDate < second.dueDate;
  }
  return (first.dueOdometer ?? 0) < (second.dueOdometer ?? 0);
}

/**
 * Returns `openReminder` unless `nextService` replaces it. A job without an interval keeps it, as
 * does a different service while that reminder is not yet due and is the earlier one.
 */
export function findRetainedReminder(
  { months, distance, openReminder }: IntervalSources,
  nextService: DueLimits,
): DueLimits | null {
  if (!openReminder || (months === null && distance === null)) {
    return openReminder;
  }
  const { isDue, isServiceRepeated } = openReminder;
  return !isDue && !isServiceRepeated && isDueEarlier(openReminder, nextService)
    ? openReminder
    : null;
}
