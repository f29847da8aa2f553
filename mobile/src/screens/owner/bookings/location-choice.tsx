import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import type { DirectoryLocation } from '@/api/schema.generated';
import { formatStreetAndTown } from '../garages/directory-messages';
import { type BookingValues, clearGarage } from './booking-schema';
import { ChoiceRow } from './choice-row';

export function LocationChoice({ location }: { location: DirectoryLocation }): ReactElement {
  const { setValue } = useFormContext<BookingValues>();

  function selectLocation(locationId: string): void {
    if (locationId !== location.id) {
      setValue('start', '');
      setValue('locationId', locationId);
    }
  }

  const locationItems = [location, ...location.otherLocations].map(
    ({ id, name, address, town }) => ({
      title: name,
      subtitle: name === address ? town : formatStreetAndTown({ address, town }),
      icon: 'location-dot' as const,
      isSelected: id === location.id,
      onPress: () => selectLocation(id),
    }),
  );
  return (
    <ChoiceRow
      prompt="Choose a location"
      icon="location-dot"
      items={[
        ...locationItems,
        { title: 'Another garage', icon: 'magnifying-glass', onPress: () => clearGarage(setValue) },
      ]}
    />
  );
}
