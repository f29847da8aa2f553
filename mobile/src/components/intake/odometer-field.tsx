import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import type { Vehicle } from '@/api/schema.generated';
import { TextField } from '@/components/form/text-fields';
import { formatDistance } from '@/lib/vehicles';
import type { IntakeValues } from './intake-schema';

export function OdometerField({
  vehicle,
}: {
  vehicle: Pick<Vehicle, 'odometer' | 'odometerUnit'>;
}): ReactElement {
  const { control } = useFormContext<IntakeValues>();
  const { odometer, odometerUnit } = vehicle;
  return (
    <TextField
      control={control}
      name="odometer"
      label="Odometer"
      kind="integer"
      unit={odometerUnit}
      hint={
        odometer === null ? undefined : `Last reading: ${formatDistance(odometer, odometerUnit)}`
      }
    />
  );
}
