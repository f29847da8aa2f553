import { type ReactElement, useEffect, useRef } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import type { Vehicle, VehicleUpdate } from '@/api/schema.generated';
import { ChipsField } from '@/components/form/choice-fields';
import { convertDistance, formatOdometer } from '@/lib/vehicles';

type UnitChangeValues = Pick<Vehicle, 'odometerUnit'> &
  Pick<VehicleUpdate, 'odometer' | 'odometerUnitChange'>;

const UNIT_NAMES = { km: 'kilometres', mi: 'miles' };
const CHANGE_OPTIONS = [
  { value: 'relabel', label: 'Relabel' },
  { value: 'convert', label: 'Convert' },
] as const;

/** Returns `vehicle` with its reading in `odometerUnit`. One entered in that unit keeps its value. */
export function applyUnitChange(
  vehicle: Vehicle,
  { odometerUnit, odometerUnitChange }: UnitChangeValues,
): Vehicle {
  const { latestReading } = vehicle;
  // The comparison fails when `vehicle.odometer` is a later reading of a linked vehicle.
  if (
    latestReading?.unit === odometerUnit &&
    convertDistance(latestReading.value, odometerUnit, vehicle.odometerUnit) === vehicle.odometer
  ) {
    return { ...vehicle, odometer: latestReading.value, odometerUnit };
  }
  const odometer =
    vehicle.odometer !== null && odometerUnitChange === 'convert'
      ? convertDistance(vehicle.odometer, vehicle.odometerUnit, odometerUnit)
      : vehicle.odometer;
  return { ...vehicle, odometer, odometerUnit };
}

/** Visible while the form's unit differs from that of `vehicle`. Updates an unedited `odometer`. */
export function UnitChangeField({ vehicle }: { vehicle: Vehicle }): ReactElement | null {
  const { control, getValues, setValue } = useFormContext<UnitChangeValues>();
  const [odometerUnit, odometerUnitChange] = useWatch({
    control,
    name: ['odometerUnit', 'odometerUnitChange'],
  });
  const { odometer } = applyUnitChange(vehicle, { odometerUnit, odometerUnitChange });
  const shouldDirty = odometer !== vehicle.odometer;
  const previousOdometerRef = useRef(odometer);
  useEffect(() => {
    if (odometer !== null && getValues('odometer') === previousOdometerRef.current) {
      setValue('odometer', odometer, { shouldDirty });
    }
    previousOdometerRef.current = odometer;
  }, [odometer, shouldDirty, getValues, setValue]);

  if (odometerUnit === vehicle.odometerUnit) {
    return null;
  }
  const options = CHANGE_OPTIONS.map(({ value, label }) => {
    const reading = formatOdometer(
      applyUnitChange(vehicle, { odometerUnit, odometerUnitChange: value }),
    );
    return { value, label: reading ? `${label}: ${reading}` : label };
  });
  return (
    <ChipsField
      control={control}
      name="odometerUnitChange"
      label="What about your readings and reminders so far?"
      hint={`Relabel keeps the numbers, if they were ${UNIT_NAMES[odometerUnit]} all along. Readings entered in ${UNIT_NAMES[odometerUnit]} stay as entered.`}
      options={options}
    />
  );
}
