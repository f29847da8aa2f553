import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { subHours } from 'date-fns/subHours';
import type { JobSummary } from '@/api/schema.generated';
import { getCalendarDate } from '@/lib/dates';

/** The server flags a timer that runs past this hour. */
const OVERNIGHT_HOUR = 3;

type RunningTimer = JobSummary['runningTimers'][number];

export function findRunningTimer(
  job: JobSummary,
  staffId: string | undefined,
): RunningTimer | undefined {
  return job.runningTimers.find(({ mechanicId }) => mechanicId === staffId);
}

/** Is 0 while the device's clock is behind `startedAt`. */
export function getTimerSeconds({ startedAt }: RunningTimer, now: Date): number {
  return Math.max(0, differenceInSeconds(now, startedAt));
}

export function isOvernightTimer(
  { startedAt }: RunningTimer,
  timeZone: string,
  now: Date,
): boolean {
  const getWorkDate = (instant: Date | string): string =>
    getCalendarDate(subHours(instant, OVERNIGHT_HOUR), timeZone);
  return getWorkDate(now) > getWorkDate(startedAt);
}
