import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import * as yup from 'yup';
import { useSaveReminder } from '@/api/reminders';
import type { Reminder, Vehicle } from '@/api/schema.generated';
import { DateTimeField } from '@/components/form/choice-fields';
import { FormSheet } from '@/components/form/form-sheet';
import { TextField } from '@/components/form/text-fields';
import { useAppForm } from '@/components/form/use-app-form';
import { Button } from '@/components/ui/button';
import { getDeviceTimeZone } from '@/components/vehicles/device-defaults';
import { odometerSchema } from '@/components/vehicles/vehicle-schema';
import { shortTextSchema } from '@/lib/field-schemas';
import { showSuccessToast } from '@/lib/toasts';

const reminderSchema = yup.object({
  title: shortTextSchema.required('Say what it is for'),
  dueDate: yup.string().defined(),
  dueOdometer: odometerSchema
    .optional()
    .when('dueDate', ([dueDate], schema) =>
      dueDate ? schema : schema.required('Choose a date or enter a reading'),
    ),
});

interface ReminderSheetProps {
  vehicle: Vehicle;
  /** Absent for a new reminder. */
  reminder?: Reminder;
  onClose: () => void;
}

export function ReminderSheet({ vehicle, reminder, onClose }: ReminderSheetProps): ReactElement {
  const saveReminder = useSaveReminder(reminder?.id);
  const form = useAppForm({
    schema: reminderSchema,
    defaultValues: {
      title: reminder?.title ?? '',
      dueDate: reminder?.dueDate ?? '',
      dueOdometer: reminder?.dueOdometer ?? undefined,
    },
    onSubmit: ({ title, dueDate, dueOdometer }) =>
      saveReminder({
        vehicleId: vehicle.id,
        title,
        dueDate: dueDate || null,
        dueOdometer: dueOdometer ?? null,
        timeZone: getDeviceTimeZone(),
      }),
    onSuccess() {
      showSuccessToast('Reminder saved');
      onClose();
    },
  });
  const { control } = form;
  const dueDate = useWatch({ control, name: 'dueDate' });
  return (
    <FormSheet
      title={reminder ? 'Edit reminder' : 'New reminder'}
      subtitle="By date or distance, whichever comes first."
      form={form}
      submitLabel="Save reminder"
      onClose={onClose}
    >
      <TextField
        control={control}
        name="title"
        label="Remind me about"
        placeholder="e.g. Winter tyres"
      />
      <DateTimeField control={control} name="dueDate" label="Due on" mode="date" />
      {dueDate !== '' && (
        <Button
          label="Remove date"
          variant="link"
          isCompact
          onPress={() => form.setValue('dueDate', '', { shouldDirty: true })}
        />
      )}
      <TextField
        control={control}
        name="dueOdometer"
        label="Or at odometer reading"
        kind="integer"
        unit={vehicle.odometerUnit}
      />
    </FormSheet>
  );
}
