import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import type { Vehicle, VehicleInput } from '@/api/schema.generated';
import type { ApiMutation } from '@/api/use-api-mutation';
import { ChipsField } from '@/components/form/choice-fields';
import { FieldRow } from '@/components/form/field-frame';
import { FormContent } from '@/components/form/form-screen';
import { TextField } from '@/components/form/text-fields';
import { useAppForm } from '@/components/form/use-app-form';
import { showSuccessToast } from '@/lib/toasts';
import { BLANK_VEHICLE, vehicleSchema, type VehicleValues } from './vehicle-schema';

const UNIT_OPTIONS = [
  { value: 'km', label: 'km' },
  { value: 'mi', label: 'miles' },
];

export function VehicleFields(): ReactElement {
  const { control } = useFormContext<VehicleValues>();
  return (
    <>
      <FieldRow>
        <TextField control={control} name="plate" label="Plate" kind="code" />
        <TextField control={control} name="year" label="Year" kind="integer" maxLength={4} />
      </FieldRow>
      <FieldRow>
        <TextField control={control} name="make" label="Make" kind="name" />
        <TextField control={control} name="model" label="Model" kind="name" />
      </FieldRow>
      <FieldRow>
        <TextField control={control} name="odometer" label="Odometer" kind="integer" />
        <ChipsField control={control} name="odometerUnit" label="Unit" options={UNIT_OPTIONS} />
      </FieldRow>
    </>
  );
}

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
      <VehicleFields />
      <TextField
        control={form.control}
        name="vin"
        label="VIN (optional)"
        kind="code"
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
      />
    </FormContent>
  );
}
