import type { Location } from '@/api/schema.generated';
import { useCurrentGarage, useIsAdmin } from '@/context/account-context';
import { usePreferences } from './use-preferences';

/** The location of the location switcher. Undefined means all locations. */
export function useSelectedLocation(): Location | undefined {
  const { locations } = useCurrentGarage();
  const isAdmin = useIsAdmin();
  const [{ selectedLocationId }] = usePreferences();
  if (selectedLocationId === null && isAdmin && locations.length > 1) {
    return undefined;
  }
  return locations.find((location) => location.id === selectedLocationId) ?? locations[0];
}

/** The country in which staff type national phone numbers. */
export function useGarageCountryCode(): string | undefined {
  const { locations } = useCurrentGarage();
  return (useSelectedLocation() ?? locations[0])?.countryCode;
}
