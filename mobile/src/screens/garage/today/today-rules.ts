import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { Booking, JobSummary, Stage } from '@/api/schema.generated';
import { isPastPromisedTime } from '@/components/jobs/job-rules';
import { isOnCurrentDay } from '../appointments/appointment-rules';

const ARRIVAL_GRACE_PERIOD_MINUTES = 10;
const ACTIVE_STAGES: Stage[] = ['inspection', 'in_progress', 'quality_check'];

/** In descending priority. */
const ATTENTION_REASONS = [
  'overdue',
  'unread',
  'unanswered',
  'unpaid',
  'uninvoiced',
  'unassigned',
] as const;

export interface AttentionItem {
  job: JobSummary;
  reason: (typeof ATTENTION_REASONS)[number];
}

function findAttentionReason(
  job: JobSummary,
  now: Date,
  staffCount: number,
  canBill: boolean,
): AttentionItem['reason'] | undefined {
  const isReady = job.stage === 'ready';
  const isApplicable = {
    overdue: isPastPromisedTime(job, now),
    unread: job.unreadMessageCount.staff > 0,
    unanswered: job.estimateStatus === 'sent',
    unpaid:
      canBill &&
      isReady &&
      job.invoice !== null &&
      job.invoice.balance > 0 &&
      !job.invoice.isOnAccount,
    uninvoiced: canBill && isReady && job.invoice === null && job.total > 0,
    unassigned: !isReady && job.mechanicId === null && staffCount > 1,
  };
  return ATTENTION_REASONS.find((reason) => isApplicable[reason]);
}

/** Lists each job once, under its reason of highest priority. Equal reasons keep the order of `jobs`. */
export function listAttentionItems(
  jobs: JobSummary[],
  now: Date,
  staffCount: number,
  canBill: boolean,
): AttentionItem[] {
  const reasons = jobs.map((job) => findAttentionReason(job, now, staffCount, canBill));
  return ATTENTION_REASONS.flatMap((reason) =>
    jobs.filter((_job, index) => reasons[index] === reason).map((job) => ({ job, reason })),
  );
}

export function isLateArrival(booking: Booking, now: Date): boolean {
  return (
    booking.status === 'confirmed' &&
    differenceInMinutes(now, booking.start) >= ARRIVAL_GRACE_PERIOD_MINUTES &&
    isOnCurrentDay(booking, now)
  );
}

/** Returns the unblocked active job that moved last, or else the first received job of `jobs`. */
export function findCurrentJob(jobs: JobSummary[]): JobSummary | undefined {
  const unblockedJobs = jobs.filter((job) => !job.isWaitingForParts);
  const [activeJob] = unblockedJobs
    .filter((job) => ACTIVE_STAGES.includes(job.stage))
    .sort((first, second) => Date.parse(second.stageChangedAt) - Date.parse(first.stageChangedAt));
  return activeJob ?? unblockedJobs.find((job) => job.stage === 'received');
}
