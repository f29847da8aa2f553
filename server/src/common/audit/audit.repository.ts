import { type Actor, SYSTEM_ACTOR } from '../access/actor.js';
import type { Staff } from '../access/session.js';
import type { DatabaseClient } from '../database/database-client.js';
import { bindParameters } from '../database/named-parameters.js';
import { type Change, getChangeAction, listFieldChanges } from './audit-rules.js';
import { AUDITED_ENTITIES } from './audited-entities.js';

/** The author is matched by `user_id` when joining a garage, and by `id` after leaving it. */
const INSERT_ENTRIES = `
  WITH author AS (
    SELECT id, garage_id, (SELECT name FROM users WHERE id = $userId)
    FROM staff_members WHERE id = $staffId OR user_id = $userId
  ), entry AS (
    SELECT *, coalesce("garageId",
      (SELECT garage_id FROM jobs WHERE id = "jobId"),
      (SELECT garage_id FROM customers WHERE id = "customerId"),
      $staffGarageId) AS garage_id
    FROM ROWS FROM (jsonb_to_recordset($entries) AS ("garageId" uuid, "jobId" uuid,
      "customerId" uuid, kind text, entity text, action text, subject text, fields jsonb))
      WITH ORDINALITY
  )
  INSERT INTO audit_entries (garage_id, job_id, customer_id, at, author_type, staff_id, by_name,
    kind, entity, action, subject, fields)
  SELECT garage_id, "jobId", "customerId", $now,
    CASE WHEN author.id IS NULL THEN $nonStaffType ELSE 'staff' END, author.id, author.name,
    kind, entity, action, subject, fields
  FROM entry LEFT JOIN author USING (garage_id)
  ORDER BY ordinality`;

/**
 * Stores the changed fields of `changes` with `client.actor` and the current time, in one statement.
 * Skips a change whose audited fields are equal, and runs no statement if none remains.
 */
export async function recordChange(client: DatabaseClient, ...changes: Change[]): Promise<void> {
  const entries = changes
    .map((change) => ({
      garageId: change.garageId,
      jobId: change.jobId,
      customerId: change.customerId,
      entity: change.entity,
      subject: change.subject,
      kind: AUDITED_ENTITIES[change.entity].kind,
      action: getChangeAction(change),
      fields: listFieldChanges(change),
    }))
    .filter(({ action, fields }) => action !== 'updated' || fields.length > 0);
  if (entries.length === 0) {
    return;
  }
  const actor: Actor & Partial<Pick<Staff, 'id' | 'garageId'>> = client.actor;
  const [text, values] = bindParameters(INSERT_ENTRIES, {
    entries: JSON.stringify(entries),
    userId: actor.userId,
    staffId: actor.id,
    staffGarageId: actor.garageId,
    nonStaffType: actor === SYSTEM_ACTOR ? 'system' : 'customer',
    now: client.clock.getCurrentTime(),
  });
  await client.executeStatement({ name: 'record_change', text }, values);
}
