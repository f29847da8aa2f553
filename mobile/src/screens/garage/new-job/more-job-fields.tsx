import { lightFormat } from 'date-fns';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { DateTimeField } from '@/components/form/choice-fields';
import { FieldRow } from '@/components/form/field-frame';
import { MoreFields } from '@/components/form/more-fields';
import { TextField } from '@/components/form/text-fields';
import { useGarageLocation } from '@/components/garage/use-garage-locations';
import type { IntakeValues } from '@/components/intake/intake-schema';
import { suggestPromisedTime } from '@/components/jobs/promised-time-rules';
import { ListCard } from '@/components/ui/card';
import { SwitchRow } from '@/components/ui/switch-row';
import type { JobValues } from './job-schema';

/** The VIN of a new vehicle, and the promised time. */
export function MoreJobFields(): ReactElement {
  const { control, setValue } = useFormContext<IntakeValues & JobValues>();
  const [locationId, vehicleId, promisedDate] = useWatch({
    control,
    name: ['locationId', 'vehicleId', 'promisedDate'],
  });
  const location = useGarageLocation(locationId);
  const isNewVehicle = vehicleId === null;

  function togglePromisedTime(isEnabled: boolean): void {
    const now = new Date();
    const suggestion = location && suggestPromisedTime(location, now);
    const date = suggestion?.date ?? lightFormat(now, 'yyyy-MM-dd');
    setValue('promisedDate', isEnabled ? date : '', { shouldDirty: true });
    setValue('promisedTime', suggestion?.time ?? '', { shouldValidate: !isEnabled });
  }

  return (
    <MoreFields
      summary={isNewVehicle ? 'VIN, promised time' : 'Promised time'}
      fieldNames={['vin', 'promisedTime']}
    >
      {isNewVehicle && (
        <TextField control={control} name="vin" label="VIN (optional)" kind="code" />
      )}
      <ListCard>
        <SwitchRow
          title="Promise a time"
          subtitle="The customer sees this"
          value={promisedDate !== ''}
          onChange={togglePromisedTime}
        />
      </ListCard>
      {promisedDate !== '' && (
        <FieldRow>
          <DateTimeField control={control} name="promisedDate" label="Day" mode="date" />
          <DateTimeField control={control} name="promisedTime" label="Time" mode="time" />
        </FieldRow>
      )}
    </MoreFields>
  );
}
