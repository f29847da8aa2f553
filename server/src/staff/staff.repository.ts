import type { Staff } from '../common/access/session.js';
import type { DatabaseClient } from '../common/database/database-client.js';
import { ApiError } from '../common/errors/api-error.js';
import { mapUniqueViolation } from '../common/errors/unique-violation.js';

/** A row of the `staff_scopes` view as a `Staff` object. */
export const STAFF_JSON = `json_build_object(
  'id', id, 'userId', user_id, 'name', name,
  'garageId', garage_id, 'role', role, 'locationIds', location_ids)`;

const rejectSecondMembership = mapUniqueViolation(
  'staff_members_user_id_key',
  new ApiError('ALREADY_STAFF', 'The user is already a staff member of a garage'),
);

export async function insertStaffMember(
  client: DatabaseClient,
  member: Pick<Staff, 'garageId' | 'userId' | 'role' | 'locationIds'>,
): Promise<void> {
  await client
    .executeStatement(
      `WITH member AS (
         INSERT INTO staff_members (garage_id, user_id, role) VALUES ($1, $2, $3) RETURNING id
       )
       INSERT INTO staff_locations (garage_id, staff_member_id, location_id)
       SELECT $1, member.id, unnest($4::uuid[]) FROM member`,
      [member.garageId, member.userId, member.role, member.locationIds],
    )
    .catch(rejectSecondMembership);
}

export function listStaffAtLocations(
  client: DatabaseClient,
  garageId: string,
  locationIds: string[],
): Promise<Staff[]> {
  return client.queryRows(
    'SELECT * FROM staff_scopes WHERE garage_id = $1 AND location_ids && $2 ORDER BY name, id',
    [garageId, locationIds],
  );
}
