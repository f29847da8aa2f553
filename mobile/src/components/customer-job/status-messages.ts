import type { CustomerJob } from '@/api/schema.generated';
import { formatFindingCounts } from '@/components/inspections/finding-messages';
import { formatTime } from '@/lib/dates';
import { joinDetails } from '@/lib/text';
import {
  formatClosingDay,
  formatHeadline,
  formatPickupTime,
  formatPromisedTime,
  formatUpcomingDay,
} from './job-messages';

interface StatusMessages {
  overline?: string;
  title: string;
  titleVariant: 'display' | 'title' | 'headline';
  subtitle?: string | null;
}

function formatApprovalAdvice({ estimateStatus, approvedWork }: CustomerJob): string {
  if (estimateStatus === 'sent') {
    return `Approve so that ${approvedWork ? 'the extra work' : 'work'} can start.`;
  }
  return estimateStatus === 'declined'
    ? 'Message or call the garage to agree what happens next.'
    : 'It will appear here for you to approve.';
}

function formatSubtitle(job: CustomerJob, now: Date): string | null {
  if (!job.isOpen) {
    return joinDetails(formatClosingDay(job, now), job.locationName);
  }
  if (job.stage === 'ready') {
    return `${formatPickupTime(job, now) ?? 'Pick it up'} at ${job.locationAddress}`;
  }
  if (job.stage === 'awaiting_approval') {
    return formatApprovalAdvice(job);
  }
  if (job.stage === 'inspection' && job.inspection.sharedAt !== null) {
    return `Found so far: ${formatFindingCounts(job.inspection.findings)}`;
  }
  return formatPromisedTime(job, now);
}

/** A future `promisedAt` is the title at the stages `received` and `in_progress`. */
export function getStatusMessages(job: CustomerJob, now: Date): StatusMessages {
  const { promisedAt, stage, timeZone } = job;
  if (
    (stage === 'received' || stage === 'in_progress') &&
    promisedAt &&
    new Date(promisedAt) > now
  ) {
    return {
      overline: `Ready ${formatUpcomingDay(promisedAt, timeZone, now)} by`,
      title: formatTime(promisedAt, timeZone),
      titleVariant: 'display',
    };
  }
  return {
    title: formatHeadline(job),
    titleVariant: stage === 'ready' ? 'title' : 'headline',
    subtitle: formatSubtitle(job, now),
  };
}
