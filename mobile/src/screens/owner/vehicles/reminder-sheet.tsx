import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import * as yup from 'yup';
import { useSaveReminder } from '@/api/reminders';
import type { Reminder, Vehicle } from '@/api/schema.generated';
import { DateTimeField, SwitchField } from '@/components/form/choice-fields';
import { FieldRow } from '@/components/form/field-frame';
import { FormSheet } from '@/components/form/form-sheet';
import { TextField } from '@/components/form/text-fields';
import { useAppForm } from '@/components/form/use-app-form';
import { Button } from '@/components/ui/button';
import { odometerSchema } from '@/components/vehicles/vehicle-schema';
import { createNumberSchema, shortTextSchema } from '@/lib/field-schemas';
import { getDeviceTimeZone } from '@/lib/locale';
import { localizeSpelling } from '@/lib/spelling';
import { showSuccessToast } from '@/lib/toasts';

/** Outputs undefined while `isRepeating` is false. */
function createIntervalSchema(max: number): yup.NumberSchema {
  return createNumberSchema({ min: 1, max }).when('isRepeating', ([isRepeating], schema) =>
    isRepeating ? schema : schema.transform(() => undefined),
  );
}

const reminderSchema = yup.object({
  title: shortTextSchema.required('Say what it is for'),
  dueDate: yup.string().defined(),
  dueOdometer: odometerSchema
    .optional()
    .when('dueDate', ([dueDate], schema) =>
      dueDate ? schema : schema.required('Choose a date or enter a reading'),
    ),
  isRepeating: yup.boolean().required(),
  repeatMonths: createIntervalSchema(240).when(
    ['isRepeating', 'repeatDistance'],
    ([isRepeating, repeatDistance], schema) =>
      isRepeating && !repeatDistance ? schema.required('Enter months or a distance') : schema,
  ),
  repeatDistance: createIntervalSchema(999_999),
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
      isRepeating: Boolean(reminder?.repeatMonths ?? reminder?.repeatDistance),
      repeatMonths: reminder?.repeatMonths ?? undefined,
      repeatDistance: reminder?.repeatDistance ?? undefined,
    },
    onSubmit: ({ title, dueDate, dueOdometer, repeatMonths, repeatDistance }) =>
      saveReminder({
        vehicleId: vehicle.id,
        title,
        dueDate: dueDate || null,
        dueOdometer: dueOdometer ?? null,
        repeatMonths: repeatMonths ?? null,
        repeatDistance: repeatDistance ?? null,
        timeZone: getDeviceTimeZone(),
      }),
    onSuccess() {
      showSuccessToast('Reminder saved');
      onClose();
    },
  });
  const { control } = form;
  const [dueDate, isRepeating] = useWatch({ control, name: ['dueDate', 'isRepeating'] });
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
        placeholder={localizeSpelling('e.g. Winter tyres')}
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
      <SwitchField
        control={control}
        name="isRepeating"
        label="Repeat"
        hint="Marking it as done sets the next one."
      />
      {isRepeating && (
        <FieldRow>
          <TextField
            control={control}
            name="repeatMonths"
            label="Every"
            kind="integer"
            unit="months"
          />
          <TextField
            control={control}
            name="repeatDistance"
            label="Or every"
            kind="integer"
            unit={vehicle.odometerUnit}
          />
        </FieldRow>
      )}
    </FormSheet>
  );
}
