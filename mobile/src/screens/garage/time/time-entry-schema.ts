import { formatInTimeZone, fromZonedTime } from 'date-fns-tz';
import * as yup from 'yup';
import type { TimeEntry } from '@/api/schema.generated';
import { getCalendarDate } from '@/lib/dates';

export const timeEntrySchema = yup.object({
  mechanicId: yup.string().required('Choose who worked'),
  startDate: yup.string().required('Choose a day'),
  startTime: yup.string().required('Choose a time'),
  endDate: yup.string().required('Choose a day'),
  endTime: yup
    .string()
    .required('Choose a time')
    .when(
      ['startDate', 'startTime', 'endDate'],
      ([startDate, startTime, endDate]: string[], schema) =>
        schema.test(
          'is-after-start',
          'Must be after the start',
          (endTime) => !endTime || `${endDate}T${endTime}` >= `${startDate}T${startTime}`,
        ),
    ),
});
export type TimeEntryValues = yup.InferType<typeof timeEntrySchema>;

/** An overnight timer gets no end time, because its stored one is presumably wrong. */
export function createEntryValues(entry: TimeEntry): TimeEntryValues {
  const { mechanicId, startedAt, timeZone } = entry;
  const endedAt = entry.isOvernight ? null : entry.endedAt;
  return {
    mechanicId,
    startDate: getCalendarDate(startedAt, timeZone),
    startTime: formatInTimeZone(startedAt, timeZone, 'HH:mm'),
    endDate: getCalendarDate(endedAt ?? startedAt, timeZone),
    endTime: endedAt ? formatInTimeZone(endedAt, timeZone, 'HH:mm') : '',
  };
}

/** An unchanged time keeps the seconds that it has in `entry`, so that it overlaps no adjacent entry. */
export function createEntryRange(
  values: TimeEntryValues,
  timeZone: string,
  entry?: TimeEntry,
): { startedAt: string; endedAt: string } {
  function resolveInstant(localTime: string, storedInstant?: string | null): string {
    return storedInstant &&
      formatInTimeZone(storedInstant, timeZone, "yyyy-MM-dd'T'HH:mm") === localTime
      ? storedInstant
      : fromZonedTime(localTime, timeZone).toISOString();
  }
  return {
    startedAt: resolveInstant(`${values.startDate}T${values.startTime}`, entry?.startedAt),
    endedAt: resolveInstant(`${values.endDate}T${values.endTime}`, entry?.endedAt),
  };
}
