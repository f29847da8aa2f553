import type { Vehicle } from '@/api/schema.generated';

function normalizePlate(text: string): string {
  return text.replace(/[\s-]/g, '').toUpperCase();
}

/** The vehicle to preselect for a returning customer. Undefined when `typedPlate` is a new one. */
export function findDefaultVehicle(
  vehicles: Vehicle[],
  typedPlate: string,
  searchText: string,
): Vehicle | undefined {
  if (typedPlate !== '') {
    return vehicles.find(({ plate }) => normalizePlate(plate) === normalizePlate(typedPlate));
  }
  const search = normalizePlate(searchText);
  return vehicles.find(({ plate }) => normalizePlate(plate).includes(search)) ?? vehicles[0];
}
