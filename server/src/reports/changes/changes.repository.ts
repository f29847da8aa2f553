import type { ChangeKind } from '../../common/audit/audited-entities.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { bindParameters } from '../../common/database/named-parameters.js';
import { createStaffNameSql } from '../../garages/staff/staff.repository.js';
import type { ChangeAuthor, ChangeEntry, ChangePageQuery, ChangeQuery } from './changes.schemas.js';

interface GarageFilter extends Pick<ChangeQuery, 'staffId' | 'kind'> {
  garageId: string;
  startAt?: Date;
  /** Exclusive. */
  endAt?: Date;
}

function listEntries(
  client: DatabaseClient,
  condition: string,
  parameters: Record<string, unknown>,
  { cursor, limit }: ChangePageQuery,
): Promise<ChangeEntry[]> {
  const sql = `SELECT id::text, at, author_type, staff_id, by_name, kind, entity, action, subject,
      fields, job_id, customer_id,
      (SELECT number FROM jobs WHERE id = entry.job_id) AS job_number,
      (SELECT name FROM customers WHERE id = entry.customer_id) AS customer_name
    FROM audit_entries AS entry
    WHERE ${condition} AND ($cursorAt::timestamptz IS NULL OR (at, id) < ($cursorAt, $cursorId))
    ORDER BY entry.at DESC, entry.id DESC
    LIMIT $rowLimit`;
  const page = { cursorAt: cursor?.at, cursorId: cursor?.id, rowLimit: limit + 1 };
  return client.queryRows(...bindParameters(sql, { ...parameters, ...page }));
}

/** Has no scope filter: the caller has already established access to `filter.jobId`. */
export function listJobChanges(
  client: DatabaseClient,
  filter: { jobId: string; hiddenKinds: ChangeKind[] },
  query: ChangePageQuery,
): Promise<ChangeEntry[]> {
  return listEntries(client, 'job_id = $jobId AND kind <> ALL ($hiddenKinds)', filter, query);
}

export function listGarageChanges(
  client: DatabaseClient,
  { garageId, staffId, kind, startAt, endAt }: GarageFilter,
  query: ChangePageQuery,
): Promise<ChangeEntry[]> {
  const condition = `garage_id = $garageId
    AND ($staffId::uuid IS NULL OR staff_id = $staffId)
    AND ($kind::text IS NULL OR kind = $kind)
    AND ($startAt::timestamptz IS NULL OR at >= $startAt)
    AND ($endAt::timestamptz IS NULL OR at < $endAt)`;
  return listEntries(client, condition, { garageId, staffId, kind, startAt, endAt }, query);
}

/** Former members come last. */
export function listChangeAuthors(
  client: DatabaseClient,
  garageId: string,
): Promise<ChangeAuthor[]> {
  return client.queryRows(
    `SELECT id, ${createStaffNameSql('author.id')} AS name, user_id IS NULL AS is_former
     FROM staff_members AS author
     WHERE garage_id = $1
     ORDER BY is_former, name, id`,
    [garageId],
  );
}
