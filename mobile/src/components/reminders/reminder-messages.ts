import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import type { DueLimits, DueService, OdometerUnit, Reminder } from '@/api/schema.generated';
import { formatCalendarDate } from '@/lib/dates';
import { formatCount } from '@/lib/text';
import { formatDistance } from '@/lib/vehicles';

/** The server's title for a garage's reminder without a service of its own. */
export const DEFAULT_REMINDER_TITLE = 'Next service';

function joinAlternatives(...parts: (string | false)[]): string {
  return parts.filter(Boolean).join(' or ');
}

export function formatDueLimits({ dueDate, dueOdometer }: DueLimits, unit: OdometerUnit): string {
  return `Due ${joinAlternatives(
    dueDate !== null && formatCalendarDate(dueDate),
    dueOdometer !== null && `at ${formatDistance(dueOdometer, unit)}`,
  )}`;
}

/** Returns null for a reminder that does not repeat. */
export function formatRepeatText({
  repeatMonths,
  repeatDistance,
  odometerUnit,
}: Reminder): string | null {
  const intervals = joinAlternatives(
    repeatMonths !== null && (repeatMonths === 1 ? 'month' : `${repeatMonths} months`),
    repeatDistance !== null && formatDistance(repeatDistance, odometerUnit),
  );
  return intervals ? `Every ${intervals}` : null;
}

function countRemainingDays({ dueDate }: DueLimits, now: Date): number | null {
  return dueDate === null ? null : differenceInCalendarDays(parseISO(dueDate), now);
}

export function isReminderOverdue(reminder: Reminder, now: Date): boolean {
  return (countRemainingDays(reminder, now) ?? 0) < 0 || (reminder.remainingDistance ?? 0) < 0;
}

/** Formats the remaining time or distance of a due reminder, and otherwise its due values. */
export function formatDueText(reminder: DueService & Pick<Reminder, 'status'>, now: Date): string {
  const { remainingDistance, odometerUnit } = reminder;
  if (reminder.status !== 'due') {
    return formatDueLimits(reminder, odometerUnit);
  }
  const dayCount = countRemainingDays(reminder, now);
  if (dayCount !== null && dayCount < 0) {
    return `Overdue by ${formatCount(-dayCount, 'day')}`;
  }
  if (remainingDistance !== null && remainingDistance < 0) {
    return `Overdue by ${formatDistance(-remainingDistance, odometerUnit)}`;
  }
  if (dayCount === 0 || remainingDistance === 0) {
    return 'Due now';
  }
  return `Due in ${joinAlternatives(
    dayCount !== null && formatCount(dayCount, 'day'),
    remainingDistance !== null && formatDistance(remainingDistance, odometerUnit),
  )}`;
}
