import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { colors } from '@/constants/theme';
import { formatDayOrTime } from '@/lib/dates';
import { formatMoney } from '@/lib/money';
import { formatCount } from '@/lib/text';
import type { AttentionItem } from './today-rules';

export interface AttentionMessage {
  text: string;
  color?: string;
  actionLabel: string;
}

function formatDelay(start: string, now: Date): string {
  const minuteCount = Math.max(1, differenceInMinutes(now, start));
  const hourCount = Math.floor(minuteCount / 60);
  if (hourCount >= 24) {
    return formatCount(Math.floor(hourCount / 24), 'day');
  }
  return hourCount > 0 ? `${hourCount}\u00A0h` : `${minuteCount}\u00A0min`;
}

export function describeLateArrival(start: string, now: Date): AttentionMessage {
  return { text: `${formatDelay(start, now)} late`, color: colors.warning, actionLabel: 'Call' };
}

export function describeAttentionItem({ job, reason }: AttentionItem, now: Date): AttentionMessage {
  switch (reason) {
    case 'overdue':
      return {
        text: `Promised for ${formatDayOrTime(job.promisedAt ?? now, job.timeZone, now)}`,
        color: colors.danger,
        actionLabel: 'New time',
      };
    case 'unread':
      return {
        text: formatCount(job.unreadMessageCount.staff, 'new message'),
        color: colors.accent,
        actionLabel: 'Reply',
      };
    case 'unanswered':
      return {
        text: `No answer for ${formatDelay(job.estimateSentAt ?? job.stageChangedAt, now)} · ${formatMoney(job.total, job.currency)}`,
        color: colors.warning,
        actionLabel: 'Call',
      };
    case 'unpaid':
      return {
        text: `Ready · ${formatMoney(job.invoice?.balance ?? job.total, job.currency)} to pay`,
        color: colors.warning,
        actionLabel: 'Collect',
      };
    case 'uninvoiced':
      return { text: 'Ready · no invoice yet', color: colors.warning, actionLabel: 'Invoice' };
    case 'unassigned':
      return { text: 'No mechanic yet', actionLabel: 'Assign' };
  }
}
