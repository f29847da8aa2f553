import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { TextField } from '@/components/form/text-fields';
import { longTextSchema, shortTextSchema } from '@/lib/field-schemas';

export const complaintSchema = longTextSchema.required('Describe the work to price');
export const vehicleDescriptionSchema = shortTextSchema.required('Describe the vehicle');

export function VehicleDescriptionField(): ReactElement {
  const { control } = useFormContext<{ vehicleDescription: string }>();
  return (
    <TextField
      control={control}
      name="vehicleDescription"
      label="Year, make and model"
      placeholder="e.g. 2018 Mazda 3"
      hint="No plate needed until they book."
      kind="name"
    />
  );
}

export function ComplaintField(): ReactElement {
  const { control } = useFormContext<{ complaint: string }>();
  return (
    <TextField
      control={control}
      name="complaint"
      label="What they want priced"
      hint="The customer sees this."
      kind="multiline"
    />
  );
}
