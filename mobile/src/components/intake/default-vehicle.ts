import type { Customer } from '@/api/schema.generated';
import { matchesSearch, normalizeSearchText } from '@/lib/search-text';

/** The form's `vehicleId` until one of several vehicles is chosen. */
export const UNSELECTED_VEHICLE_ID = '';

/** The initial `vehicleId` for a returning customer: an ID, null for a new vehicle, or unselected. */
export function getDefaultVehicleId(
  customer: Customer,
  typedPlate: string,
  searchText: string,
): string | null {
  const vehicles = customer.vehicles.filter(({ isArchived }) => !isArchived);
  if (typedPlate !== '') {
    const plateText = normalizeSearchText(typedPlate);
    return vehicles.find(({ plate }) => normalizeSearchText(plate) === plateText)?.id ?? null;
  }
  if (vehicles.length <= 1) {
    return vehicles[0]?.id ?? null;
  }
  // A search that the customer's own fields satisfy matches every vehicle.
  const [match, ...otherMatches] = vehicles.filter(({ plate, vin }) =>
    matchesSearch([customer.name, customer.phone, customer.alternatePhone, plate, vin], searchText),
  );
  return match && otherMatches.length === 0 ? match.id : UNSELECTED_VEHICLE_ID;
}
