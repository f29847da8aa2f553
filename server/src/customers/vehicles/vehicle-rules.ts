export const MIN_MODEL_YEAR = 1950;

export function getMaxModelYear(now: Date): number {
  return now.getUTCFullYear() + 1;
}

export function normalizePlate(plate: string): string {
  return plate.replace(/\s/g, '').toUpperCase();
}

export function formatVehicleName(vehicle: { year: number; make: string; model: string }): string {
  return `${vehicle.year} ${vehicle.make} ${vehicle.model}`;
}
