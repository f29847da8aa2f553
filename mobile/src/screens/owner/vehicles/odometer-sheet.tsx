import type { ReactElement } from 'react';
import * as yup from 'yup';
import type { Vehicle } from '@/api/schema.generated';
import { useUpdateOwnVehicle } from '@/api/vehicles';
import { FormSheet } from '@/components/form/form-sheet';
import { TextField } from '@/components/form/text-fields';
import { useAppForm } from '@/components/form/use-app-form';
import { useOdometerCheck } from '@/components/vehicles/use-odometer-check';
import { odometerSchema } from '@/components/vehicles/vehicle-schema';
import { showSuccessToast } from '@/lib/toasts';

const readingSchema = yup.object({ odometer: odometerSchema });

export function OdometerSheet({
  vehicle,
  onClose,
}: {
  vehicle: Vehicle;
  onClose: () => void;
}): ReactElement {
  const updateVehicle = useUpdateOwnVehicle(vehicle.id);
  const confirmReading = useOdometerCheck();
  const form = useAppForm({
    schema: readingSchema,
    defaultValues: {},
    confirmSubmission: ({ odometer }) => confirmReading(odometer, vehicle),
    onSubmit: updateVehicle,
    onSuccess() {
      showSuccessToast('Odometer updated');
      onClose();
    },
  });
  return (
    <FormSheet title="Update the odometer" form={form} submitLabel="Save reading" onClose={onClose}>
      <TextField
        control={form.control}
        name="odometer"
        label="Today’s reading"
        hint="Reminders by distance depend on it."
        placeholder={vehicle.odometer?.toString()}
        kind="integer"
        unit={vehicle.odometerUnit}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
      />
    </FormSheet>
  );
}
