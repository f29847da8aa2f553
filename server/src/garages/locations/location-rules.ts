import { ApiError } from '../../common/errors/api-error.js';
import { normalizeSearchText } from '../../common/search-text.js';
import type { Location, LocationInput, LocationUpdate } from './locations.schemas.js';

const LOCALITY_FIELD_NAMES = ['town', 'postcode', 'countryCode'] as const;

/**
 * Omits the stored values that `update` invalidates, so that they are derived again: the coordinates
 * after any address change, and the time zone after a change of locality.
 */
export function mergeLocationUpdate(
  { lat, lng, timeZone, ...location }: Location,
  update: LocationUpdate,
): LocationInput {
  const input = { ...location, ...update };

  function isChanged(name: 'address' | (typeof LOCALITY_FIELD_NAMES)[number]): boolean {
    return normalizeSearchText(input[name] ?? '') !== normalizeSearchText(location[name] ?? '');
  }

  const isLocalityChanged = LOCALITY_FIELD_NAMES.some(isChanged);
  const hasNewCoordinates = update.lat !== undefined || update.lng !== undefined;
  const isPositionChanged = hasNewCoordinates || isLocalityChanged || isChanged('address');
  return {
    ...(!isPositionChanged && { lat, lng }),
    ...(!isLocalityChanged && { timeZone }),
    ...input,
  };
}

export function createArchivedLocationError(locationIds: string[]): ApiError {
  return new ApiError('LOCATION_ARCHIVED', `locationId ${locationIds.join(', ')} is archived`);
}
