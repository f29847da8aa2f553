import type { OdometerUnit, VehicleSummary } from '@/api/schema.generated';

export function formatVehicleName({
  year,
  make,
  model,
}: Pick<VehicleSummary, 'year' | 'make' | 'model'>): string {
  return `${year} ${make} ${model}`;
}

export function formatDistance(distance: number, unit: OdometerUnit): string {
  return `${distance.toLocaleString()} ${unit}`;
}
