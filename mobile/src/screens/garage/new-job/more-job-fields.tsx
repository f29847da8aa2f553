import { lightFormat } from 'date-fns/lightFormat';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { DateTimeField } from '@/components/form/choice-fields';
import { FieldRow } from '@/components/form/field-frame';
import { MoreFields } from '@/components/form/more-fields';
import { useGarageLocation } from '@/components/garage/use-garage-locations';
import type { IntakeValues } from '@/components/intake/intake-schema';
import { suggestPromisedTime } from '@/components/jobs/promised-time-rules';
import { BarcodeField } from '@/components/scanner/barcode-field';
import { VIN_FORMAT } from '@/components/scanner/barcode-formats';
import { ListCard } from '@/components/ui/card';
import { SwitchRow } from '@/components/ui/switch-row';
import type { JobValues } from './job-schema';

/** The VIN of a new vehicle, and the promised time. */
export function MoreJobFields(): ReactElement {
  const { control, setValue } = useFormContext<IntakeValues & JobValues>();
  const [locationId, vehicleId, promisedDate, vin] = useWatch({
    control,
    name: ['locationId', 'vehicleId', 'promisedDate', 'vin'],
  });
  const location = useGarageLocation(locationId);
  const isNewVehicle = vehicleId === null;
  const vinLabel = vin ? `VIN ${vin}` : 'VIN';

  function togglePromisedTime(isEnabled: boolean): void {
    const now = new Date();
    const suggestion = location && suggestPromisedTime(location, now);
    const date = suggestion?.date ?? lightFormat(now, 'yyyy-MM-dd');
    setValue('promisedDate', isEnabled ? date : '', { shouldDirty: true });
    setValue('promisedTime', suggestion?.time ?? '', { shouldValidate: !isEnabled });
  }

  return (
    <MoreFields
      summary={isNewVehicle ? `${vinLabel}, promised time` : 'Promised time'}
      fieldNames={['vin', 'promisedTime']}
    >
      {isNewVehicle && (
        <BarcodeField control={control} name="vin" label="VIN (optional)" format={VIN_FORMAT} />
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
