import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import type { FollowUp, FollowUpCount } from '@/api/schema.generated';
import { DEFAULT_REMINDER_TITLE } from '@/components/reminders/reminder-messages';
import { formatCalendarDate, formatDay, getCalendarDate } from '@/lib/dates';
import { formatCount } from '@/lib/text';
import { formatDistance } from '@/lib/vehicles';

export function formatCountLabel(label: string, count?: FollowUpCount): string {
  return count?.openCount ? `${label} ${count.openCount}${count.hasMore ? '+' : ''}` : label;
}

function formatServiceReason(
  { title, jobId, isDueByDistance, remainingDistance, odometerUnit }: FollowUp,
  elapsedDays: number,
): string {
  // The title of an imported service, which has no jobId, describes past work.
  const subject = jobId === null || title === DEFAULT_REMINDER_TITLE ? 'Service' : title;
  if (elapsedDays > 0) {
    return `${subject} overdue by ${formatCount(elapsedDays, 'day')}`;
  }
  if (remainingDistance !== null && odometerUnit !== null) {
    if (remainingDistance < 0) {
      return `${subject} overdue by ${formatDistance(-remainingDistance, odometerUnit)}`;
    }
    if (isDueByDistance) {
      return `${subject} due in ${formatDistance(remainingDistance, odometerUnit)}`;
    }
  }
  return elapsedDays === 0
    ? `${subject} due today`
    : `${subject} due in ${formatCount(-elapsedDays, 'day')}`;
}

export function formatReason(followUp: FollowUp, now: Date): string {
  const { kind, title, date, timeZone } = followUp;
  const today = getCalendarDate(now, timeZone);
  const elapsedDays = differenceInCalendarDays(parseISO(today), parseISO(date ?? today));
  const duration = formatCount(elapsedDays, 'day');
  return {
    service_due: formatServiceReason(followUp, elapsedDays),
    declined_work: `Declined: ${title}`,
    unanswered_quote: elapsedDays > 0 ? `Quote sent ${duration} ago` : 'Quote sent today',
    overdue_invoice: `Invoice overdue by ${duration}`,
  }[kind];
}

export function formatLastText({ lastText, timeZone }: FollowUp, now: Date): string | null {
  if (!lastText) {
    return null;
  }
  return lastText.isFailed
    ? 'text failed'
    : `texted ${formatDay(lastText.createdAt, timeZone, now)}`;
}

export function formatDismissal({ status, statusDate }: FollowUp): string {
  const date = statusDate ? formatCalendarDate(statusDate, { month: 'short', day: 'numeric' }) : '';
  return `${status === 'done' ? 'Done on' : 'Snoozed until'} ${date}`;
}
