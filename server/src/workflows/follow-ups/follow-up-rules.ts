import { getCalendarDate } from '../../common/calendar.js';
import { isDateDue } from '../../customers/reminders/reminder-rules.js';
import type { FollowUpRow } from './follow-ups.schemas.js';

/** True for a listed service that has no `date`, or whose advance notice has not begun. */
export function isDueByDistance({ kind, date, timeZone }: FollowUpRow, now: Date): boolean {
  return (
    kind === 'service_due' && (date === null || !isDateDue(date, getCalendarDate(now, timeZone)))
  );
}
