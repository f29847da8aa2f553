import type { Location } from '@/api/schema.generated';
import { useAllLocations, useCurrentGarage, useIsAdmin } from '@/context/account-context';
import { usePreferences } from './use-preferences';

/** Counts archived locations, because only the selection of all locations lists their records. */
export function useCanSelectAllLocations(): boolean {
  const locationCount = useAllLocations().length;
  return useIsAdmin() && locationCount > 1;
}

/** The location of the location switcher. Undefined means all locations. */
export function useSelectedLocation(): Location | undefined {
  const { locations } = useCurrentGarage();
  const canSelectAll = useCanSelectAllLocations();
  const [{ selectedLocationId }] = usePreferences();
  if (selectedLocationId === null && canSelectAll) {
    return undefined;
  }
  return locations.find((location) => location.id === selectedLocationId) ?? locations[0];
}

/** The country in which staff type national phone numbers. */
export function useGarageCountryCode(): string | undefined {
  const { locations } = useCurrentGarage();
  return (useSelectedLocation() ?? locations[0])?.countryCode;
}
