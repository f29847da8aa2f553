import type { VehicleValues } from '@/components/vehicles/vehicle-schema';

const YEAR_PATTERN = /^(?:19[5-9]|20[0-4])\d$/;
const NAME_PATTERN = /^((?:alfa|aston|land) \S+|mercedes benz|\S+) (.+)$/i;

/** Splits a quote's "Year, make and model" into initial form values, which the user can correct. */
export function parseVehicleDescription(description: string | null = null): Partial<VehicleValues> {
  const words = description?.match(/[^\s,]+/g) ?? [];
  // A last word is not the year if it is the only candidate for the model, as in "Peugeot 2008".
  const yearIndex = words.findIndex(
    (word, index) =>
      YEAR_PATTERN.test(word) && (index === 0 || (index > 1 && index === words.length - 1)),
  );
  const name = words.filter((_word, index) => index !== yearIndex).join(' ');
  const [, make = '', model = name] = NAME_PATTERN.exec(name) ?? [];
  return { make, model, ...(yearIndex >= 0 && { year: Number(words[yearIndex]) }) };
}
