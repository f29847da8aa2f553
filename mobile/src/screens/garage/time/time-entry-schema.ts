import * as yup from 'yup';
import type { TimeEntry } from '@/api/schema.generated';
import { getCalendarDate, getInstant, getTimeOfDay } from '@/lib/dates';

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
    startTime: getTimeOfDay(startedAt, timeZone),
    endDate: getCalendarDate(endedAt ?? startedAt, timeZone),
    endTime: endedAt ? getTimeOfDay(endedAt, timeZone) : '',
  };
}

/** An unchanged time keeps the seconds that it has in `entry`, so that it overlaps no adjacent entry. */
export function createEntryRange(
  values: TimeEntryValues,
  timeZone: string,
  entry?: TimeEntry,
): { startedAt: string; endedAt: string } {
  function resolveInstant(date: string, time: string, storedInstant?: string | null): string {
    return storedInstant &&
      getCalendarDate(storedInstant, timeZone) === date &&
      getTimeOfDay(storedInstant, timeZone) === time
      ? storedInstant
      : getInstant(date, time, timeZone).toISOString();
  }
  return {
    startedAt: resolveInstant(values.startDate, values.startTime, entry?.startedAt),
    endedAt: resolveInstant(values.endDate, values.endTime, entry?.endedAt),
  };
}
