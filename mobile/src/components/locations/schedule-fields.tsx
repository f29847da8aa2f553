import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { FieldRow } from '@/components/form/field-frame';
import { TextField } from '@/components/form/text-fields';
import type { LocationValues } from './location-schema';
import { OpeningHoursField } from './opening-hours-field';

export function ScheduleFields(): ReactElement {
  const { control } = useFormContext<LocationValues>();
  return (
    <>
      <OpeningHoursField control={control} />
      <FieldRow>
        <TextField
          control={control}
          name="slotMinutes"
          label="Slot length"
          kind="integer"
          unit="min"
          hint="Between start times"
        />
        <TextField
          control={control}
          name="bays"
          label="Bays"
          kind="integer"
          hint="Bookings at once"
        />
      </FieldRow>
    </>
  );
}
