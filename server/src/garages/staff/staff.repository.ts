import type { Staff } from '../../common/access/session.js';
import { acquireAdvisoryLock } from '../../common/database/advisory-locks.repository.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { ApiError } from '../../common/errors/api-error.js';
import { mapUniqueViolation } from '../../common/errors/unique-violation.js';

/** The name of the current or former staff member whose ID is `idSql`. */
export function createStaffNameSql(idSql: string): string {
  return `(SELECT coalesce((SELECT name FROM users WHERE id = user_id), former_name)
    FROM staff_members WHERE id = ${idSql})`;
}

export async function insertStaffMember(
  client: DatabaseClient,
  member: Pick<Staff, 'garageId' | 'userId' | 'role' | 'locationIds'>,
): Promise<void> {
  const duplicateError = new ApiError(
    'ALREADY_STAFF',
    `userId ${member.userId} is already a staff member of a garage`,
  );
  await client
    .executeStatement(
      `WITH member AS (
         INSERT INTO staff_members (garage_id, user_id, role) VALUES ($1, $2, $3) RETURNING id
       )
       INSERT INTO staff_locations (garage_id, staff_member_id, location_id)
       SELECT $1, member.id, unnest($4::uuid[]) FROM member`,
      [member.garageId, member.userId, member.role, member.locationIds],
    )
    .catch(mapUniqueViolation('staff_members_user_id_key', duplicateError));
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

/** Returns the user IDs of the staff who work at the location of a booking. */
export async function listLocationUserIds(
  client: DatabaseClient,
  { garageId, locationId }: { garageId: string; locationId: string },
): Promise<string[]> {
  const members = await listStaffAtLocations(client, garageId, [locationId]);
  return members.map((member) => member.userId);
}

interface JobAssignment {
  id: string;
  garageId: string;
  locationId: string;
  mechanicId: string | null;
}

/** Lists the staff of the job's location. `isAssigned` marks the mechanic of the job or of a group. */
export async function listJobStaff(
  client: DatabaseClient,
  job: JobAssignment,
): Promise<(Staff & { isAssigned: boolean })[]> {
  const members = await listStaffAtLocations(client, job.garageId, [job.locationId]);
  const groups = await client.queryRows<{ mechanicId: string }>(
    'SELECT mechanic_id FROM line_groups WHERE job_id = $1 AND mechanic_id IS NOT NULL',
    [job.id],
  );
  const mechanicIds = [job, ...groups].map(({ mechanicId }) => mechanicId);
  return members.map((member) => ({ ...member, isAssigned: mechanicIds.includes(member.id) }));
}

/** Returns the user IDs of the location's admins and advisors, and of the job's and groups' mechanics. */
export async function listJobRecipientIds(
  client: DatabaseClient,
  job: JobAssignment,
): Promise<string[]> {
  const members = await listJobStaff(client, job);
  return members
    .filter(({ role, isAssigned }) => role !== 'mechanic' || isAssigned)
    .map((member) => member.userId);
}

export function listStaffMembers(
  client: DatabaseClient,
  garageId: string,
): Promise<(Staff & { email: string })[]> {
  return client.queryRows(
    `SELECT *, (SELECT email FROM users WHERE id = user_id)
     FROM staff_scopes
     WHERE garage_id = $1
     ORDER BY name, id`,
    [garageId],
  );
}

/** Serializes the membership changes of a garage, without blocking its job writes. */
export function lockMemberships(client: DatabaseClient, garageId: string): Promise<void> {
  return acquireAdvisoryLock(client, `memberships:${garageId}`);
}

/** Blocks the assignment of a job to any member of the garage until commit. */
export async function lockStaffMembers(client: DatabaseClient, garageId: string): Promise<void> {
  await client.executeStatement(
    'SELECT FROM staff_members WHERE garage_id = $1 ORDER BY id FOR NO KEY UPDATE',
    [garageId],
  );
}

/** Blocks an edit or removal of the member until commit. */
export async function lockStaffMemberForShare(
  client: DatabaseClient,
  garageId: string,
  staffId: string,
): Promise<void> {
  await client.executeStatement(
    'SELECT FROM staff_members WHERE garage_id = $1 AND id = $2 FOR SHARE',
    [garageId, staffId],
  );
}

/** Serializes the writes to the member's time entries. Returns undefined for a former member. */
export async function lockStaffMember(
  client: DatabaseClient,
  garageId: string,
  staffId: string,
): Promise<Staff | undefined> {
  const condition = 'WHERE garage_id = $1 AND id = $2';
  const values = [garageId, staffId];
  await client.executeStatement(`SELECT FROM staff_members ${condition} FOR NO KEY UPDATE`, values);
  return client.queryOptionalRow(`SELECT * FROM staff_scopes ${condition}`, values);
}

async function replaceStaffLocations(client: DatabaseClient, member: Staff): Promise<void> {
  await client.executeStatement('DELETE FROM staff_locations WHERE staff_member_id = $1', [
    member.id,
  ]);
  await client.executeStatement(
    `INSERT INTO staff_locations (garage_id, staff_member_id, location_id)
     SELECT $1, $2, unnest($3::uuid[])`,
    [member.garageId, member.id, member.locationIds],
  );
}

export async function updateStaffAccess(client: DatabaseClient, member: Staff): Promise<Staff> {
  await client.executeStatement('UPDATE staff_members SET role = $2 WHERE id = $1', [
    member.id,
    member.role,
  ]);
  await replaceStaffLocations(client, member);
  return client.queryRow('SELECT * FROM staff_scopes WHERE id = $1', [member.id]);
}

/** Detaches the row from its user. Closed jobs still reference it. */
export async function deactivateStaffMember(client: DatabaseClient, member: Staff): Promise<void> {
  await client.executeStatement(
    'UPDATE staff_members SET user_id = NULL, former_name = $2 WHERE id = $1',
    [member.id, member.name],
  );
  await replaceStaffLocations(client, { ...member, locationIds: [] });
}
