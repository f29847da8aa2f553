import { FieldError } from '../../common/errors/api-error.js';
import type { StaffAccess } from './staff.schemas.js';

/** Returns the values to store. An admin has every location, so none is stored for that role. */
export function resolveStaffAccess(
  { role, locationIds }: StaffAccess,
  garageLocationIds: string[],
): StaffAccess {
  if (role === 'admin') {
    return { role, locationIds: [] };
  }
  if (locationIds.length === 0) {
    throw new FieldError(
      'VALIDATION_FAILED',
      'locationIds',
      `Expected at least one ID for role ${role}, received none`,
    );
  }
  const unknownId = locationIds.find((id) => !garageLocationIds.includes(id));
  if (unknownId) {
    throw new FieldError('NOT_FOUND', 'locationIds', `No location with locationId ${unknownId}`);
  }
  return { role, locationIds: [...new Set(locationIds)] };
}
