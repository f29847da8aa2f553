import { addCalendarDays, getInstant } from '../../common/calendar.js';
import { FieldError } from '../../common/errors/api-error.js';

const ADVANCE_NOTICE_DAYS = 14;
export const SERVICE_INTERVAL_DAYS = 180;
export const SERVICE_INTERVAL_BY_UNIT = { km: 10_000, mi: 6_214 };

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
