import { FieldError } from '../../common/errors/api-error.js';
import { normalizeSearchText } from '../../common/search-text.js';

export const MIN_MODEL_YEAR = 1950;

const PLATE_SEPARATOR_PATTERN = /[ -/:-@[-`{-\u00BF\u0640\u2000-\u2BFF\u3001-\u3004\u30FB\u30FC]/g;

export function getMaxModelYear(now: Date): number {
  return now.getUTCFullYear() + 1;
}

export function validateModelYear(fieldName: string, year: number, now: Date): void {
  const maxYear = getMaxModelYear(now);
  if (year > maxYear) {
    const message = `Expected at most ${maxYear}, received ${year}`;
    throw new FieldError('VALIDATION_FAILED', fieldName, message);
  }
}

export function normalizePlate(plate: string): string {
  return plate.replace(/\s/g, '').toUpperCase();
}

/** The letters and digits by which plates compare. Equals the SQL function `get_plate_key`. */
export function getPlateKey(plate: string): string {
  const storedPlate = normalizePlate(plate);
  return storedPlate.normalize('NFKC').replace(PLATE_SEPARATOR_PATTERN, '') || storedPlate;
}

/** False for a placeholder such as "N/A", "UNKNOWN" or "0", which many vehicles can share. */
export function isPlausibleVin(text: string): boolean {
  return /[1-9]/.test(text);
}

/** The text by which VINs compare. Empty for an absent `vin` or a placeholder. */
export function getVinKey(vin: string | null | undefined): string {
  return vin && isPlausibleVin(vin) ? normalizeSearchText(vin) : '';
}

export function getDefaultOdometerUnit(countryCode: string | undefined): 'km' | 'mi' {
  return countryCode === 'US' || countryCode === 'GB' ? 'mi' : 'km';
}

export function formatVehicleName(vehicle: { year: number; make: string; model: string }): string {
  return [vehicle.year, vehicle.make, vehicle.model].filter(Boolean).join(' ');
}

/** Returns the make and model. With `isModelAmbiguous` the plate leads, so truncation keeps it. */
export function formatMessageVehicle(
  { plate, make, model }: { plate: string; make: string; model: string },
  isModelAmbiguous: boolean,
): string {
  return isModelAmbiguous ? `${plate} ${make} ${model}` : `${make} ${model}`;
}
