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
    throw new FieldError('VALIDATION_FAILED', 'locationIds', `Required for the role ${role}`);
  }
  if (locationIds.some((id) => !garageLocationIds.includes(id))) {
    throw new FieldError('NOT_FOUND', 'locationIds', 'Not a location of the garage');
  }
  return { role, locationIds: [...new Set(locationIds)] };
}
