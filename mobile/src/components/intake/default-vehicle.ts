import type { Customer, Vehicle } from '@/api/schema.generated';
import { matchesSearch, normalizeSearchText } from '@/lib/search-text';

/** The form's `vehicleId` until one of several vehicles is chosen. */
export const UNSELECTED_VEHICLE_ID = '';

/** The initial `vehicleId` for a returning customer: an ID, null for a new vehicle, or unselected. */
export function getDefaultVehicleId(
  customer: Customer,
  candidates: Vehicle[],
  typedPlate: string,
  searchText: string,
): string | null {
  const vehicles = candidates.filter(({ isArchived }) => !isArchived);
  if (typedPlate !== '') {
    const plateText = normalizeSearchText(typedPlate);
    return vehicles.find(({ plate }) => normalizeSearchText(plate) === plateText)?.id ?? null;
  }
  if (customer.activeVehicleCount <= 1) {
    return customer.vehicles.find(({ isArchived }) => !isArchived)?.id ?? null;
  }
  const customerTexts = [customer.name, customer.phone, customer.alternatePhone];
  if (matchesSearch(customerTexts, searchText)) {
    return UNSELECTED_VEHICLE_ID;
  }
  const [match, ...otherMatches] = vehicles.filter(({ plate, vin }) =>
    matchesSearch([...customerTexts, plate, vin], searchText),
  );
  return match && otherMatches.length === 0 ? match.id : UNSELECTED_VEHICLE_ID;
}
