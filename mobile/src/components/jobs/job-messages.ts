import type { JobSummary, LineItem, Stage } from '@/api/schema.generated';
import { STAGE_APPEARANCE } from '@/constants/stages';
import { formatDay, formatDayAndTime, formatDayOrTime } from '@/lib/dates';
import { formatNumber } from '@/lib/intl-formats';
import { formatQuantity } from '@/lib/money';
import { formatCount, getFirstName, joinDetails } from '@/lib/text';
import { sumRemainingHours } from './job-rules';

/** The day on which `job` closed, the time since which it is ready, or else its promised time. */
export function formatJobTime(job: JobSummary, now: Date): string | null {
  if (!job.isOpen) {
    return formatDay(job.stageChangedAt, job.timeZone, now);
  }
  return job.stage === 'ready'
    ? `since ${formatDayOrTime(job.stageChangedAt, job.timeZone, now)}`
    : job.promisedAt && `due ${formatDayOrTime(job.promisedAt, job.timeZone, now)}`;
}

/** Returns null when no labour remains on `jobs`. */
export function formatRemainingHours(jobs: JobSummary[]): string | null {
  const hourCount = sumRemainingHours(jobs);
  return hourCount > 0 ? `${formatNumber(hourCount, { maximumFractionDigits: 1 })} h` : null;
}

export function formatPartsStatus({ partsDueAt, timeZone }: JobSummary, now: Date): string {
  return partsDueAt
    ? `Parts due ${formatDayOrTime(partsDueAt, timeZone, now)}`
    : 'Waiting for parts';
}

export function formatWorkload(jobs: JobSummary[]): string {
  return joinDetails(formatCount(jobs.length, 'job'), formatRemainingHours(jobs));
}

/** The mechanic, then the promised time of an open job or the day on which a job closed. */
export function formatAssignment(job: JobSummary, now: Date): string {
  const dueText = job.promisedAt && `due ${formatDayAndTime(job.promisedAt, job.timeZone, now)}`;
  return joinDetails(
    job.mechanicName && getFirstName(job.mechanicName),
    job.isOpen ? dueText : formatJobTime(job, now),
  );
}

export function getShortStageLabel(stage: Stage): string {
  return stage === 'awaiting_approval' ? 'Approval' : STAGE_APPEARANCE[stage].label;
}

export function formatMoveLabel(stage: Stage): string {
  return `Move to ${STAGE_APPEARANCE[stage].label.toLowerCase()}`;
}

export function formatPartList(lines: LineItem[]): string {
  return lines.map((line) => `${formatQuantity(line.qty)} × ${line.description}`).join(', ');
}
