import { addCalendarDays, addCalendarMonths, getInstant } from '../../common/calendar.js';
import { FieldError } from '../../common/errors/api-error.js';

export const ADVANCE_NOTICE_DAYS = 14;

export interface ReminderSchedule {
  dueDate: string | null;
  /** The instant at which the advance notice for `dueDate` begins. */
  dueFrom: string | null;
  dueOdometer: number | null;
}

export function createSchedule(
  { dueDate = null, dueOdometer = null }: Partial<ReminderSchedule>,
  timeZone = 'UTC',
): ReminderSchedule {
  if (dueDate === null && dueOdometer === null) {
    throw new FieldError('VALIDATION_FAILED', 'dueDate', 'Required when dueOdometer is null');
  }
  const noticeDate = dueDate && addCalendarDays(dueDate, -ADVANCE_NOTICE_DAYS);
  const dueFrom = noticeDate && getInstant(noticeDate, '00:00', timeZone).toISOString();
  return { dueDate, dueFrom, dueOdometer };
}

export function isDateDue(dueDate: string, currentDate: string): boolean {
  return dueDate <= addCalendarDays(currentDate, ADVANCE_NOTICE_DAYS);
}

export type DueLimits = Omit<ReminderSchedule, 'dueFrom'>;

interface RepeatingReminder extends DueLimits {
  repeatMonths: number | null;
  repeatDistance: number | null;
  /** The vehicle's current reading. */
  odometer: number | null;
}

/**
 * Returns the limits of the next occurrence after a completion on `today`, or null without an
 * interval. With `repeatDistance`, both intervals start at the completion. `repeatMonths` alone
 * counts from `dueDate`, so that a renewal keeps its date.
 */
export function calculateNextLimits(reminder: RepeatingReminder, today: string): DueLimits | null {
  const { repeatMonths, repeatDistance } = reminder;
  if (repeatDistance) {
    return {
      dueDate: repeatMonths ? addCalendarMonths(today, repeatMonths) : null,
      dueOdometer: (reminder.odometer ?? reminder.dueOdometer ?? 0) + repeatDistance,
    };
  }
  if (!repeatMonths) {
    return null;
  }
  const startDate = reminder.dueDate ?? today;
  let monthCount = repeatMonths;
  while (addCalendarMonths(startDate, monthCount) <= today) {
    monthCount += repeatMonths;
  }
  return { dueDate: addCalendarMonths(startDate, monthCount), dueOdometer: null };
}
