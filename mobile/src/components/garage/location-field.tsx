import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { ChipsField } from '@/components/form/choice-fields';
import { useCurrentGarage } from '@/context/account-context';
import { useSelectedLocation } from '@/hooks/use-selected-location';

/** The `locationId` of a new record. Renders only while all locations are selected. */
export function LocationField(): ReactElement | null {
  const { locations } = useCurrentGarage();
  const selectedLocation = useSelectedLocation();
  const { control } = useFormContext<{ locationId: string }>();

  if (selectedLocation) {
    return null;
  }
  const options = locations.map(({ id, name }) => ({ value: id, label: name }));
  return <ChipsField control={control} name="locationId" label="Location" options={options} />;
}
