import type { CustomerJobSummary } from '@/api/schema.generated';
import { STAGE_APPEARANCE } from '@/constants/stages';
import { formatDay, formatTime } from '@/lib/dates';

/** Returns null when `promisedAt` is null, or the job is ready or closed. */
export function formatPromisedTime(job: CustomerJobSummary, now: Date): string | null {
  if (!job.promisedAt || !job.isOpen || job.stage === 'ready') {
    return null;
  }
  return `ready ${formatDay(job.promisedAt, job.timeZone, now)} by ${formatTime(job.promisedAt, job.timeZone)}`;
}

/** Describes a closed job, such as "Delivered yesterday". */
export function formatClosingDay(job: CustomerJobSummary, now: Date): string {
  return `${STAGE_APPEARANCE[job.stage].label} ${formatDay(job.stageChangedAt, job.timeZone, now)}`;
}
