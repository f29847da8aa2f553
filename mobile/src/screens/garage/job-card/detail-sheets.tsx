import { addHours, startOfHour } from 'date-fns';
import { formatInTimeZone, fromZonedTime } from 'date-fns-tz';
import type { ReactElement } from 'react';
import * as yup from 'yup';
import { useUpdateJob } from '@/api/jobs';
import type { Job } from '@/api/schema.generated';
import { useStaff } from '@/api/staff';
import { DateTimeField } from '@/components/form/choice-fields';
import { FieldRow } from '@/components/form/field-frame';
import { FormSheet } from '@/components/form/form-sheet';
import { useAppForm } from '@/components/form/use-app-form';
import { TextSheet } from '@/components/garage/text-sheet';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { MenuItems } from '@/components/ui/menu-sheet';
import { QueryState } from '@/components/ui/query-state';
import { STAFF_ROLE_LABELS } from '@/constants/staff-roles';
import { colors } from '@/constants/theme';
import { getCalendarDate } from '@/lib/dates';
import { longTextSchema } from '@/lib/field-schemas';

interface DetailSheetProps {
  job: Job;
  onClose: () => void;
}

const promisedTimeSchema = yup.object({
  date: yup.string().required('Choose a day'),
  time: yup.string().required('Choose a time'),
});

export function ComplaintSheet({ job, onClose }: DetailSheetProps): ReactElement {
  const updateJob = useUpdateJob(job.id);
  return (
    <TextSheet
      title="Customer reported"
      label="In their words"
      hint="The customer sees this too."
      schema={longTextSchema.required('Describe what the customer reported')}
      defaultValue={job.complaint}
      submitLabel="Save"
      onSubmit={(complaint) => updateJob({ complaint })}
      onClose={onClose}
    />
  );
}

export function MechanicSheet({ job, onClose }: DetailSheetProps): ReactElement {
  const query = useStaff();
  const updateJob = useUpdateJob(job.id);
  const unassignItem = job.mechanicId !== null && {
    title: 'Nobody for now',
    icon: 'user-slash' as const,
    color: colors.textMuted,
    onPress: () => updateJob({ mechanicId: null }),
  };
  return (
    <BottomSheet title="Assign a mechanic" onClose={onClose}>
      <QueryState query={query} isInline>
        {(staffMembers) => {
          const items = staffMembers
            .filter((member) => member.locationIds.includes(job.locationId))
            .map((member) => ({
              title: member.name,
              subtitle: STAFF_ROLE_LABELS[member.role],
              icon: 'user-gear' as const,
              isSelected: member.id === job.mechanicId,
              onPress: () => updateJob({ mechanicId: member.id }),
            }));
          return <MenuItems items={[...items, unassignItem]} onClose={onClose} />;
        }}
      </QueryState>
    </BottomSheet>
  );
}

export function PromisedTimeSheet({ job, onClose }: DetailSheetProps): ReactElement {
  const updateJob = useUpdateJob(job.id);
  const initialTime = job.promisedAt ?? startOfHour(addHours(new Date(), 4));
  const form = useAppForm({
    schema: promisedTimeSchema,
    defaultValues: {
      date: getCalendarDate(initialTime, job.timeZone),
      time: formatInTimeZone(initialTime, job.timeZone, 'HH:mm'),
    },
    onSubmit: ({ date, time }) =>
      updateJob({ promisedAt: fromZonedTime(`${date}T${time}`, job.timeZone).toISOString() }),
    onSuccess: onClose,
  });
  return (
    <FormSheet
      title="Promised time"
      subtitle="The customer sees when to expect the vehicle."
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
