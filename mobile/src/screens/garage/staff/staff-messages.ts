import type { Location, StaffMember } from '@/api/schema.generated';
import { STAFF_ROLE_LABELS } from '@/constants/staff-roles';
import { joinDetails } from '@/lib/text';

/** Formats a role and its locations, such as "Mechanic · Queen East". */
export function formatAccess(
  { role, locationIds }: Pick<StaffMember, 'role' | 'locationIds'>,
  garageLocations: Location[],
): string {
  const locations = garageLocations.filter(({ id }) => locationIds.includes(id));
  const hasAllLocations = role === 'admin' || locations.length === garageLocations.length;
  const locationNames = hasAllLocations
    ? 'All locations'
    : locations.map(({ name }) => name).join(', ');
  return joinDetails(STAFF_ROLE_LABELS[role], garageLocations.length > 1 && locationNames);
}
