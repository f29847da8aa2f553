import type { OdometerUnit, Vehicle, VehicleSummary } from '@/api/schema.generated';
import { formatNumber } from './intl-formats';
import { joinDetails } from './text';

const KILOMETRES_BY_UNIT = { km: 1, mi: 1.609344 };
const MAX_MODEL_LENGTH = 20;

/** Omits the empty `year` and `make` of a quote's described vehicle. */
export function formatVehicleName({
  year,
  make,
  model,
}: Pick<VehicleSummary, 'year' | 'make' | 'model'>): string {
  return [year, make, model].filter(Boolean).join(' ');
}

export function formatMakeAndModel({
  make,
  model,
}: Pick<VehicleSummary, 'make' | 'model'>): string {
  return `${make} ${model}`.trim();
}

/** Adds the make to a model that consists only of digits, such as "3". */
export function formatModel(vehicle: Pick<VehicleSummary, 'make' | 'model'>): string {
  return /^\d+$/.test(vehicle.model) ? formatMakeAndModel(vehicle) : vehicle.model;
}

/** Truncates a long model, so that a row's line limit does not hide the plate. */
export function formatModelAndPlate(
  vehicle: Pick<VehicleSummary, 'make' | 'model' | 'plate'>,
): string {
  const model = formatModel(vehicle);
  const isTruncated = Boolean(vehicle.plate) && model.length > MAX_MODEL_LENGTH;
  return joinDetails(
    isTruncated ? `${model.slice(0, MAX_MODEL_LENGTH - 1).trimEnd()}…` : model,
    vehicle.plate,
  );
}

export function getDefaultOdometerUnit(countryCode: string | undefined): OdometerUnit {
  return countryCode === 'US' || countryCode === 'GB' ? 'mi' : 'km';
}

export function convertDistance(
  distance: number,
  sourceUnit: OdometerUnit,
  targetUnit: OdometerUnit,
): number {
  return Math.round((distance * KILOMETRES_BY_UNIT[sourceUnit]) / KILOMETRES_BY_UNIT[targetUnit]);
}

/** A no-break space keeps `unit` on the line of the number. */
export function formatDistance(distance: number, unit: OdometerUnit): string {
  return `${formatNumber(distance)}\u00A0${unit}`;
}

/** Returns null for a vehicle without a reading. */
export function formatOdometer({ odometer, odometerUnit }: Vehicle): string | null {
  return odometer === null ? null : formatDistance(odometer, odometerUnit);
}
