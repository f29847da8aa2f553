import type { ReactElement } from 'react';
import type { Job, TimeEntry } from '@/api/schema.generated';
import { useStaff } from '@/api/staff';
import { useCreateTimeEntry, useDeleteTimeEntry, useUpdateTimeEntry } from '@/api/time-entries';
import { ChipsField, DateTimeField } from '@/components/form/choice-fields';
import { FieldRow } from '@/components/form/field-frame';
import { FormSheet } from '@/components/form/form-sheet';
import { type AppForm, useAppForm } from '@/components/form/use-app-form';
import { Button } from '@/components/ui/button';
import { useConfirmDialog } from '@/components/ui/overlay-host';
import { getCalendarDate } from '@/lib/dates';
import { joinDetails } from '@/lib/text';
import {
  createEntryRange,
  createEntryValues,
  timeEntrySchema,
  type TimeEntryValues,
} from './time-entry-schema';

function RangeFields({ form: { control } }: { form: AppForm<TimeEntryValues> }): ReactElement {
  return (
    <>
      <FieldRow>
        <DateTimeField control={control} name="startDate" label="Start day" mode="date" />
        <DateTimeField control={control} name="startTime" label="Start time" mode="time" />
      </FieldRow>
      <FieldRow>
        <DateTimeField control={control} name="endDate" label="End day" mode="date" />
        <DateTimeField control={control} name="endTime" label="End time" mode="time" />
      </FieldRow>
    </>
  );
}

export function NewTimeEntrySheet({
  job,
  onClose,
}: {
  job: Job;
  onClose: () => void;
}): ReactElement {
  const createTimeEntry = useCreateTimeEntry(job.id);
  const { data: staffMembers = [] } = useStaff();
  const options = staffMembers
    .filter(({ locationIds }) => locationIds.includes(job.locationId))
    .map(({ id, name }) => ({ value: id, label: name }));
  const date = getCalendarDate(job.isOpen ? new Date() : job.stageChangedAt, job.timeZone);
  const form = useAppForm({
    schema: timeEntrySchema,
    defaultValues: {
      mechanicId: job.mechanicId ?? '',
      startDate: date,
      startTime: '',
      endDate: date,
      endTime: '',
    },
    onSubmit: (values) =>
      createTimeEntry({ mechanicId: values.mechanicId, ...createEntryRange(values, job.timeZone) }),
    onSuccess: onClose,
  });
  return (
    <FormSheet
      title="Add time"
      subtitle={job.number}
      form={form}
      submitLabel="Save"
      onClose={onClose}
    >
      <ChipsField control={form.control} name="mechanicId" label="Who worked" options={options} />
      <RangeFields form={form} />
    </FormSheet>
  );
}

export function EditTimeEntrySheet({
  entry,
  onClose,
}: {
  entry: TimeEntry;
  onClose: () => void;
}): ReactElement {
  const requestConfirmation = useConfirmDialog();
  const updateTimeEntry = useUpdateTimeEntry(entry.id);
  const deleteTimeEntry = useDeleteTimeEntry(entry.id);
  const form = useAppForm({
    schema: timeEntrySchema,
    defaultValues: createEntryValues(entry),
    serverValues: createEntryValues(entry),
    onSubmit: (values) => updateTimeEntry(createEntryRange(values, entry.timeZone, entry)),
    onSuccess: onClose,
  });

  async function removeEntry(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Remove this time?',
      message: `It comes off ${entry.jobNumber} and the hours of ${entry.mechanicName}.`,
      confirmLabel: 'Remove',
    });
    if (isConfirmed) {
      await deleteTimeEntry();
      onClose();
    }
  }

  return (
    <FormSheet
      title="Correct time"
      subtitle={joinDetails(entry.mechanicName, entry.jobNumber)}
      form={form}
      submitLabel="Save"
      onClose={onClose}
    >
      <RangeFields form={form} />
      <Button label="Remove this time" variant="danger" isCompact onPress={removeEntry} />
    </FormSheet>
  );
}
