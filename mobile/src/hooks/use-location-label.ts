import { useAllLocations } from '@/context/account-context';
import { useSelectedLocation } from './use-selected-location';

/** The location's name while all locations are selected, and otherwise undefined. */
export function useLocationLabel(locationId: string): string | undefined {
  const locations = useAllLocations();
  const selectedLocation = useSelectedLocation();
  return selectedLocation ? undefined : locations.find(({ id }) => id === locationId)?.name;
}
