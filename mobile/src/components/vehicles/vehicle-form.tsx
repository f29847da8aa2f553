import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Vehicle, VehicleInput } from '@/api/schema.generated';
import type { ApiMutation } from '@/api/use-api-mutation';
import { FormContent } from '@/components/form/form-screen';
import { TextField } from '@/components/form/text-fields';
import { useAppForm } from '@/components/form/use-app-form';
import { showSuccessToast } from '@/lib/toasts';
import { VehiclePreview } from './appearance-fields';
import { VehicleFields } from './vehicle-fields';
import { BLANK_VEHICLE, vehicleSchema } from './vehicle-schema';

interface VehicleFormProps {
  /** Absent for a new vehicle. */
  vehicle?: Vehicle;
  onSubmit: ApiMutation<VehicleInput, Vehicle>;
}

export function VehicleForm({ vehicle, onSubmit }: VehicleFormProps): ReactElement {
  const navigation = useNavigation();
  const form = useAppForm({
    schema: vehicleSchema,
    defaultValues: { ...BLANK_VEHICLE, ...vehicle, odometer: vehicle?.odometer ?? undefined },
    serverValues:
      typeof vehicle?.odometer === 'number'
        ? { ...vehicle, odometer: vehicle.odometer }
        : undefined,
    onSubmit,
    onSuccess() {
      showSuccessToast('Vehicle saved');
      navigation.goBack();
    },
  });
  return (
    <FormContent form={form} submitLabel="Save vehicle">
      <VehiclePreview />
      <VehicleFields hasOdometer isAppearanceExpanded />
      <TextField
        control={form.control}
        name="vin"
        label="VIN (optional)"
        hint="On the registration or the driver’s door frame"
        kind="code"
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
      />
    </FormContent>
  );
}
