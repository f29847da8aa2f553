import type { CheckIn, FuelLevel } from '@/api/schema.generated';
import { joinDetails } from '@/lib/text';

export const LABEL_BY_FUEL_LEVEL: Record<FuelLevel, string> = {
  empty: 'Empty tank',
  quarter: '¼ tank',
  half: '½ tank',
  three_quarters: '¾ tank',
  full: 'Full tank',
};

/** Returns an empty string for a check-in without content. */
export function summarizeCheckIn(checkIn: CheckIn): string {
  const { keyTag, fuelLevel, damageNote, photoIds, signature, hasUnsignedChanges } = checkIn;
  return joinDetails(
    keyTag && `Key ${keyTag}`,
    fuelLevel && LABEL_BY_FUEL_LEVEL[fuelLevel],
    (damageNote !== null || photoIds.length > 0) && 'Damage noted',
    signature && (hasUnsignedChanges ? 'Changed after signing' : 'Signed'),
  );
}
