import type { JobSummary, LineItem, Stage } from '@/api/schema.generated';
import { STAGE_APPEARANCE } from '@/constants/stages';
import { formatDay, formatDayAndTime } from '@/lib/dates';
import { formatQuantity } from '@/lib/money';
import { getFirstName, joinDetails } from '@/lib/text';

/** The mechanic, then the promised time of an open job or the day on which a job closed. */
export function formatAssignment(job: JobSummary, now: Date): string {
  const dueText = job.promisedAt && `due ${formatDayAndTime(job.promisedAt, job.timeZone, now)}`;
  return joinDetails(
    job.mechanicName && getFirstName(job.mechanicName),
    job.isOpen ? dueText : formatDay(job.stageChangedAt, job.timeZone, now),
  );
}

export function formatMoveLabel(stage: Stage): string {
  return `Move to ${STAGE_APPEARANCE[stage].label.toLowerCase()}`;
}

export function formatPartList(lines: LineItem[]): string {
  return lines.map((line) => `${formatQuantity(line.qty)} × ${line.description}`).join(', ');
}
