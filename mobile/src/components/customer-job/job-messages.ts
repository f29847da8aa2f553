import type { CustomerJobSummary, PickupPeriod, SharedJob, Stage } from '@/api/schema.generated';
import { STAGE_APPEARANCE } from '@/constants/stages';
import {
  addCalendarDays,
  formatDay,
  formatShortDate,
  formatTime,
  getCalendarDate,
} from '@/lib/dates';
import { localizeSpelling } from '@/lib/spelling';
import { formatModel } from '@/lib/vehicles';

const PREDICATE_BY_STAGE: Record<Exclude<Stage, 'cancelled'>, string> = {
  received: 'is checked in',
  inspection: 'is being inspected',
  awaiting_approval: 'is waiting for approval',
  in_progress: 'is being repaired',
  quality_check: 'is nearly ready',
  ready: 'is ready',
  delivered: 'is back on the road',
};

/** Formats `stage` as a sentence, such as "Your Civic is ready". */
export function formatStageSentence(
  { stage, vehicle }: Pick<SharedJob, 'stage' | 'vehicle'>,
  determiner: 'Your' | 'The',
): string {
  return stage === 'cancelled'
    ? STAGE_APPEARANCE.cancelled.headline
    : `${determiner} ${formatModel(vehicle)} ${PREDICATE_BY_STAGE[stage]}`;
}

/** A job stays at `awaiting_approval` when its estimate is declined or edited. */
export function formatApprovalHeadline({ estimateStatus }: CustomerJobSummary): string {
  if (estimateStatus === 'sent') {
    return STAGE_APPEARANCE.awaiting_approval.headline;
  }
  if (estimateStatus === 'declined') {
    return 'You declined the estimate';
  }
  return `The garage is ${estimateStatus ? 'updating' : 'preparing'} your estimate`;
}

export function formatHeadline(job: CustomerJobSummary): string {
  return job.stage === 'awaiting_approval'
    ? formatApprovalHeadline(job)
    : formatStageSentence(job, 'Your');
}

/** Returns "today", "tomorrow" or a date such as "on Wed, Jan 13". `instant` is today or later. */
export function formatUpcomingDay(instant: string, timeZone: string, now: Date): string {
  const date = getCalendarDate(instant, timeZone);
  const tomorrow = addCalendarDays(getCalendarDate(now, timeZone), 1);
  return date > tomorrow ? `on ${formatShortDate(date)}` : formatDay(instant, timeZone, now);
}

/** Returns null when `promisedAt` is null. */
export function formatPromisedTime(
  { promisedAt, timeZone }: Pick<CustomerJobSummary, 'promisedAt' | 'timeZone'>,
  now: Date,
): string | null {
  if (promisedAt === null) {
    return null;
  }
  const time = formatTime(promisedAt, timeZone);
  return new Date(promisedAt) > now
    ? `Ready ${formatUpcomingDay(promisedAt, timeZone, now)} by ${time}`
    : `Taking longer than planned. It was due ${formatDay(promisedAt, timeZone, now)} by ${time}`;
}

/** Formats the remaining `pickupPeriods` of the first day that has any. Returns null if none remains. */
export function formatPickupTime(
  { pickupPeriods, timeZone }: Pick<CustomerJobSummary, 'pickupPeriods' | 'timeZone'>,
  now: Date,
): string | null {
  const periods = pickupPeriods.filter(({ closesAt }) => new Date(closesAt) > now);
  const [firstPeriod] = periods;
  if (!firstPeriod) {
    return null;
  }

  function formatPeriod({ opensAt, closesAt }: PickupPeriod): string {
    const prefix = new Date(opensAt) > now ? `from ${formatTime(opensAt, timeZone)} to` : 'by';
    return `${prefix} ${formatTime(closesAt, timeZone)}`;
  }

  const date = getCalendarDate(firstPeriod.opensAt, timeZone);
  const periodText = periods
    .filter(({ opensAt }) => getCalendarDate(opensAt, timeZone) === date)
    .map(formatPeriod)
    .join(' or ');
  return new Date(firstPeriod.opensAt) > now
    ? `Closed now. Pick it up ${formatUpcomingDay(firstPeriod.opensAt, timeZone, now)} ${periodText}`
    : `Pick it up ${periodText}`;
}

/** Describes a closed job, such as "Picked up yesterday". */
export function formatClosingDay(job: CustomerJobSummary, now: Date): string {
  const label = job.stage === 'delivered' ? 'Picked up' : localizeSpelling('Cancelled');
  return `${label} ${formatDay(job.stageChangedAt, job.timeZone, now)}`;
}
