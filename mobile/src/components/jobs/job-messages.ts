import type { JobSummary, LineItem, Stage } from '@/api/schema.generated';
import { STAGE_APPEARANCE } from '@/constants/stages';
import { formatDay, formatDayAndTime } from '@/lib/dates';
import { formatQuantity } from '@/lib/money';
import { getFirstName, joinDetails } from '@/lib/text';

/** The promised time of an open job, or the day on which a job closed. */
export function formatJobTime(job: JobSummary, now: Date): string | null {
  return job.isOpen
    ? job.promisedAt && `due ${formatDayAndTime(job.promisedAt, job.timeZone, now)}`
    : formatDay(job.stageChangedAt, job.timeZone, now);
}

export function formatAssignment(job: JobSummary, now: Date): string {
  return joinDetails(job.mechanicName && getFirstName(job.mechanicName), formatJobTime(job, now));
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
