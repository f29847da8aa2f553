import type { Location } from '@/api/schema.generated';
import { useAllLocations, useCurrentGarage } from '@/context/account-context';
import { useSelectedLocation } from '@/hooks/use-selected-location';

export function useGarageLocation(locationId: string | undefined): Location | undefined {
  return useAllLocations().find(({ id }) => id === locationId);
}

/** The location of the location switcher, or every location while all are selected. */
export function useVisibleLocations(): Location[] {
  const { locations } = useCurrentGarage();
  const selectedLocation = useSelectedLocation();
  return selectedLocation ? [selectedLocation] : locations;
}
