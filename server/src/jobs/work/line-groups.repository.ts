import { recordChange } from '../../common/audit/audit.repository.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { createStaffNameSql } from '../../garages/staff/staff.repository.js';
import type { GroupRow } from './group-rules.js';
import type { LineGroupUpdate } from './line-groups.schemas.js';

export const GROUP_COLUMNS = `*, ${createStaffNameSql('mechanic_id')} AS mechanic_name`;

/** Records the change if the group has a `title`. */
export async function insertLineGroup(
  client: DatabaseClient,
  jobId: string,
  { title, isOptional = false }: LineGroupUpdate,
): Promise<GroupRow> {
  const group = await client.queryRow<GroupRow>(
    `INSERT INTO line_groups (job_id, title, is_optional) VALUES ($1, $2, $3)
     RETURNING ${GROUP_COLUMNS}`,
    [jobId, title, isOptional],
  );
  if (title) {
    await recordChange(client, { entity: 'group', jobId, subject: title, after: group });
  }
  return group;
}

/** Returns undefined when the job has no group with `groupId`. */
export function updateLineGroup(
  client: DatabaseClient,
  jobId: string,
  groupId: string,
  { title, isOptional, mechanicId }: LineGroupUpdate,
): Promise<GroupRow | undefined> {
  return client.queryOptionalRow(
    `UPDATE line_groups SET title = coalesce($3, title), is_optional = coalesce($4, is_optional),
       mechanic_id = CASE WHEN $5 THEN $6 ELSE mechanic_id END
     WHERE job_id = $1 AND id = $2
     RETURNING ${GROUP_COLUMNS}`,
    [jobId, groupId, title, isOptional, mechanicId !== undefined, mechanicId],
  );
}

/** Also deletes the groups' discounts. The groups must have no other line. */
export function deleteLineGroups(client: DatabaseClient, groupIds: string[]): Promise<GroupRow[]> {
  return client.queryRows(
    `WITH deleted_groups AS (
       DELETE FROM line_groups WHERE id = ANY ($1) RETURNING ${GROUP_COLUMNS}
     ), deleted_discounts AS (
       DELETE FROM line_items
       WHERE kind = 'discount' AND (job_id, group_id) IN (SELECT job_id, id FROM deleted_groups)
     )
     TABLE deleted_groups`,
    [groupIds],
  );
}

/** Has no scope filter: the caller checks access by locking the group's job. */
export function findLineGroup(
  client: DatabaseClient,
  groupId: string,
): Promise<GroupRow | undefined> {
  return client.queryOptionalRow(`SELECT ${GROUP_COLUMNS} FROM line_groups WHERE id = $1`, [
    groupId,
  ]);
}

export function listLineGroups(client: DatabaseClient, ...jobIds: string[]): Promise<GroupRow[]> {
  return client.queryRows(
    `SELECT ${GROUP_COLUMNS} FROM line_groups WHERE job_id = ANY ($1) ORDER BY sequence_number`,
    [jobIds],
  );
}
