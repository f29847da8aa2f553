import { isAfter } from 'date-fns/isAfter';
import type { JobSummary } from '@/api/schema.generated';

export function isPastPromisedTime({ isOpen, stage, promisedAt }: JobSummary, now: Date): boolean {
  return isOpen && stage !== 'ready' && promisedAt !== null && isAfter(now, promisedAt);
}

/** True for the mechanic of `job` or of one of its groups. */
export function isAssignedTo(job: JobSummary, staffId: string | undefined): boolean {
  return job.mechanicId === staffId || job.groupMechanicIds.some((id) => id === staffId);
}

/** Sorts the earliest `promisedAt` first. Jobs without one follow, oldest first. */
export function sortByPromisedTime(jobs: JobSummary[]): JobSummary[] {
  const getPromisedTime = ({ promisedAt }: JobSummary): number =>
    promisedAt ? Date.parse(promisedAt) : Number.MAX_SAFE_INTEGER;
  return [...jobs].sort(
    (first, second) =>
      getPromisedTime(first) - getPromisedTime(second) ||
      Date.parse(first.createdAt) - Date.parse(second.createdAt),
  );
}

/** Excludes jobs at stage `ready`, whose labour is complete. */
export function sumRemainingHours(jobs: JobSummary[]): number {
  return jobs.reduce((sum, job) => sum + (job.stage === 'ready' ? 0 : job.labourHours), 0);
}
