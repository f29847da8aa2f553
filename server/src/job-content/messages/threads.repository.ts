import type { DatabaseClient } from '../../common/database/database-client.js';
import { JOB_VEHICLE_JSON } from '../../jobs/job-views.repository.js';
import type { JobRow } from '../../jobs/jobs.repository.js';
import type { MessageThread, ThreadQuery, UnreadThreadCount } from './threads.schemas.js';

/** The caller holds the lock of `job`, which has at least one message. */
export async function updateThreadSummary(client: DatabaseClient, job: JobRow): Promise<void> {
  await client.executeStatement(
    `INSERT INTO message_threads (job_id, location_id, last_sequence_number, unread_count)
     SELECT $1::uuid, $2, max(sequence_number),
       count(*) FILTER (WHERE sender = 'customer' AND NOT is_read)
     FROM messages WHERE job_id = $1
     ON CONFLICT (job_id) DO UPDATE
     SET last_sequence_number = excluded.last_sequence_number, unread_count = excluded.unread_count`,
    [job.id, job.locationId],
  );
}

/** Reads one page per location and merges them: `location_id = ANY` cannot use the index order. */
export function listThreads(
  client: DatabaseClient,
  locationIds: string[],
  { cursor, limit }: ThreadQuery,
): Promise<(MessageThread & NonNullable<ThreadQuery['cursor']>)[]> {
  const pageOrder = 'ORDER BY is_unread DESC, last_sequence_number DESC LIMIT $4';
  return client.queryRows(
    `WITH threads AS (
       SELECT page.* FROM unnest($1::uuid[]) AS scope (id), LATERAL (
         SELECT * FROM message_threads
         WHERE location_id = scope.id
           AND ($2::boolean IS NULL OR (is_unread, last_sequence_number) < ($2, $3))
         ${pageOrder}
       ) AS page
       ${pageOrder}
     )
     SELECT jobs.id, is_unread, last_sequence_number, unread_count, sender, text, sent_at,
       split_part(staff_name, ' ', 1) AS staff_first_name,
       customers.name AS customer_name, ${JOB_VEHICLE_JSON} AS vehicle
     FROM threads
     JOIN messages
       ON messages.job_id = threads.job_id AND messages.sequence_number = last_sequence_number
     JOIN jobs ON jobs.id = threads.job_id
     JOIN customers ON customers.id = jobs.customer_id
     LEFT JOIN vehicles ON vehicles.id = jobs.vehicle_id
     ${pageOrder}`,
    [locationIds, cursor?.isUnread, cursor?.lastSequenceNumber, limit + 1],
  );
}

export function countUnreadThreads(
  client: DatabaseClient,
  locationIds: string[],
): Promise<UnreadThreadCount> {
  return client.queryRow(
    `SELECT count(*) AS thread_count FROM message_threads
     WHERE location_id = ANY ($1) AND is_unread`,
    [locationIds],
  );
}
