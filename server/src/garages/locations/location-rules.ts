import { ApiError } from '../../common/errors/api-error.js';
import { normalizeSearchText } from '../../common/search-text.js';
import type { Location, LocationInput, LocationUpdate } from './locations.schemas.js';

const LOCALITY_FIELD_NAMES = ['town', 'postcode', 'countryCode'] as const;

function isFieldChanged(
  location: Location,
  update: LocationUpdate,
  name: 'address' | (typeof LOCALITY_FIELD_NAMES)[number],
): boolean {
  const input = { ...location, ...update };
  return normalizeSearchText(input[name] ?? '') !== normalizeSearchText(location[name] ?? '');
}

export function hasLocalityChange(location: Location, update: LocationUpdate): boolean {
  return (
    update.localityId !== undefined ||
    LOCALITY_FIELD_NAMES.some((name) => isFieldChanged(location, update, name))
  );
}

/**
 * Omits the stored values that `update` invalidates, so that they are derived again: the coordinates
 * after any address change, and the time zone after a change of locality.
 */
export function mergeLocationUpdate(location: Location, update: LocationUpdate): LocationInput {
  const { lat, lng, timeZone, ...savedFields } = location;
  const isLocalityChanged = hasLocalityChange(location, update);
  const hasNewCoordinates = update.lat !== undefined || update.lng !== undefined;
  const isPositionChanged =
    hasNewCoordinates || isLocalityChanged || isFieldChanged(location, update, 'address');
  return {
    ...(!isPositionChanged && { lat, lng }),
    ...(!isLocalityChanged && { timeZone }),
    ...savedFields,
    ...update,
  };
}

export function createArchivedLocationError(locationIds: string[]): ApiError {
  return new ApiError('LOCATION_ARCHIVED', `locationId ${locationIds.join(', ')} is archived`);
}
