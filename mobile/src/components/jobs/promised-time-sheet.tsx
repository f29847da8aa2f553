import { isPast } from 'date-fns/isPast';
import type { ReactElement } from 'react';
import * as yup from 'yup';
import { useUpdateJob } from '@/api/jobs';
import type { JobSummary } from '@/api/schema.generated';
import { DateTimeField } from '@/components/form/choice-fields';
import { FieldRow } from '@/components/form/field-frame';
import { FormSheet } from '@/components/form/form-sheet';
import { useAppForm } from '@/components/form/use-app-form';
import { Button } from '@/components/ui/button';
import { useCurrentGarage } from '@/context/account-context';
import { getCalendarDate, getInstant, getTimeOfDay } from '@/lib/dates';
import { isPastPromisedTime } from './job-rules';
import { suggestPromisedTime } from './promised-time-rules';

function createPromisedTimeSchema(
  timeZone: string,
): yup.ObjectSchema<{ date: string; time: string }> {
  function isPastDate(date: string): boolean {
    return date !== '' && date < getCalendarDate(new Date(), timeZone);
  }

  return yup.object({
    date: yup
      .string()
      .required('Choose a day')
      .test('future', 'This day has passed', (date) => !isPastDate(date)),
    time: yup
      .string()
      .required('Choose a time')
      .test(
        'future',
        'Choose a later time',
        (time, { parent }) =>
          !time || isPastDate(parent.date) || !isPast(getInstant(parent.date, time, timeZone)),
      ),
  });
}

export function PromisedTimeSheet({
  job,
  onClose,
}: {
  job: JobSummary;
  onClose: () => void;
}): ReactElement {
  const updateJob = useUpdateJob(job.id);
  const now = new Date();
  const location = useCurrentGarage().locations.find(({ id }) => id === job.locationId);
  const initialValues =
    job.promisedAt && !isPastPromisedTime(job, now)
      ? {
          date: getCalendarDate(job.promisedAt, job.timeZone),
          time: getTimeOfDay(job.promisedAt, job.timeZone),
        }
      : location && suggestPromisedTime(location, now);
  const form = useAppForm({
    schema: createPromisedTimeSchema(job.timeZone),
    defaultValues: initialValues ?? { date: '', time: '' },
    onSubmit: ({ date, time }) =>
      updateJob({ promisedAt: getInstant(date, time, job.timeZone).toISOString() }),
    onSuccess: onClose,
  });
  return (
    <FormSheet
      title="Promised time"
      subtitle="The customer sees this time, and is told if you move it later."
      form={form}
      submitLabel="Save"
      onClose={onClose}
    >
      <FieldRow>
        <DateTimeField control={form.control} name="date" label="Day" mode="date" />
        <DateTimeField control={form.control} name="time" label="Time" mode="time" />
      </FieldRow>
      {job.promisedAt !== null && (
        <Button
          label="Remove promised time"
          variant="link"
          isCompact
          onPress={() => updateJob({ promisedAt: null }).then(onClose)}
        />
      )}
    </FormSheet>
  );
}
