import { addCalendarDays, addCalendarMonths } from '../../common/calendar.js';
import type { OdometerUnit } from '../vehicles/vehicles.schemas.js';
import type { DueLimits } from './reminder-rules.js';
import type { JobReminder } from './reminders.schemas.js';

export const DEFAULT_REMINDER_TITLE = 'Next service';

const DEFAULT_INTERVAL_DAYS = 180;
const DEFAULT_DISTANCE_BY_UNIT = { km: 10_000, mi: 6_214 };
/** Includes a long-life oil change, and excludes a timing belt. */
const MAX_REGULAR_DISTANCE_BY_UNIT = { km: 40_234, mi: 25_000 };

interface ServiceInterval {
  /** Null for the default interval. */
  serviceId: string | null;
  title: string;
  months: number | null;
  distance: number | null;
}

export interface ReminderInterval extends ServiceInterval {
  /** True for regular maintenance, whose reminder replaces the default one. */
  isRegular: boolean;
}

export interface IntervalSources {
  odometerUnit: OdometerUnit;
  /** The job's approved services that have an interval, shortest first. */
  services: ServiceInterval[];
  /** True if the job also has approved labour without an interval. */
  hasOtherLabour: boolean;
  /** Another job's newest open reminder of a regular service that is still offered with an interval. */
  openReminder: JobReminder | null;
}

/** Returns one interval for each reminder of a delivery. The first is the job's `nextService`. */
export function listReminderIntervals({
  odometerUnit,
  services,
  hasOtherLabour,
}: IntervalSources): [ReminderInterval, ...ReminderInterval[]] {
  const maxDistance = MAX_REGULAR_DISTANCE_BY_UNIT[odometerUnit];
  const intervals = services
    .map((service) => ({ ...service, isRegular: (service.distance ?? Infinity) <= maxDistance }))
    .toSorted((first, second) => Number(second.isRegular) - Number(first.isRegular));
  const [firstInterval, ...otherIntervals] = intervals;
  if (firstInterval && (firstInterval.isRegular || !hasOtherLabour)) {
    return [firstInterval, ...otherIntervals];
  }
  const defaultInterval = {
    serviceId: null,
    title: DEFAULT_REMINDER_TITLE,
    months: null,
    distance: DEFAULT_DISTANCE_BY_UNIT[odometerUnit],
    isRegular: true,
  };
  return [defaultInterval, ...intervals];
}

/** Returns the limits of a new reminder after a delivery on `date` at `odometer`. */
export function calculateDueLimits(
  { serviceId, months, distance }: ServiceInterval,
  date: string,
  odometer: number,
): DueLimits {
  const defaultDate = serviceId === null ? addCalendarDays(date, DEFAULT_INTERVAL_DAYS) : null;
  return {
    dueDate: months === null ? defaultDate : addCalendarMonths(date, months),
    dueOdometer: distance === null ? null : odometer + distance,
  };
}

/** Returns the open reminder that makes the job's default reminder unnecessary. */
export function findRetainedReminder(sources: IntervalSources): JobReminder | null {
  const [{ serviceId }] = listReminderIntervals(sources);
  return serviceId === null ? sources.openReminder : null;
}

/** Returns the job's reminders after a delivery on `date` at `odometer` that names no limits. */
export function listDefaultReminders(
  sources: IntervalSources,
  date: string,
  odometer: number,
): JobReminder[] {
  const reminders = listReminderIntervals(sources).map((interval) => ({
    title: interval.title,
    ...calculateDueLimits(interval, date, odometer),
  }));
  const retainedReminder = findRetainedReminder(sources);
  return retainedReminder ? reminders.with(0, retainedReminder) : reminders;
}
