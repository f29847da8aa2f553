import type { DatabaseClient } from '../../common/database/database-client.js';
import { publishChange } from '../../common/live-events/live-events.repository.js';
import type { JobRow } from '../../jobs/jobs.repository.js';
import type { MessageQuery, ThreadMessage, ThreadParty } from './messages.schemas.js';

export interface NewMessage extends Pick<
  ThreadMessage,
  'sender' | 'text' | 'isUndelivered' | 'isSms'
> {
  staffName: string | null;
}

const MESSAGE_COLUMNS = `id, sequence_number, sender, text, sent_at, is_read, is_staff_only,
  is_undelivered, is_sms, split_part(staff_name, ' ', 1) AS staff_first_name`;

export function listMessages(
  client: DatabaseClient,
  jobId: string,
  reader: ThreadParty,
  { cursor, limit }: MessageQuery,
): Promise<(ThreadMessage & { sequenceNumber: number })[]> {
  return client.queryRows(
    `SELECT ${MESSAGE_COLUMNS} FROM messages
     WHERE job_id = $1 AND ($2::bigint IS NULL OR sequence_number < $2)
       AND ($4 = 'staff' OR NOT is_staff_only)
     ORDER BY sequence_number DESC
     LIMIT $3`,
    [jobId, cursor, limit + 1, reader],
  );
}

export function insertMessage(
  client: DatabaseClient,
  jobId: string,
  { sender, staffName, text, isUndelivered, isSms }: NewMessage,
  now: Date,
): Promise<ThreadMessage> {
  return client.queryRow(
    `INSERT INTO messages (job_id, sender, staff_name, text, sent_at, is_undelivered, is_sms)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     RETURNING ${MESSAGE_COLUMNS}`,
    [jobId, sender, staffName, text, now, isUndelivered, isSms],
  );
}

/** Excludes undelivered messages, of which the customer was not notified. */
export async function countUnreadStaffMessages(
  client: DatabaseClient,
  jobId: string,
): Promise<number> {
  const { count } = await client.queryRow<{ count: number }>(
    `SELECT count(*) FROM messages
     WHERE job_id = $1 AND sender = 'staff' AND NOT is_read AND NOT is_undelivered`,
    [jobId],
  );
  return count;
}

/** Marks the other party's messages up to `lastMessageId`. Returns the number that changed. */
export function markMessagesRead(
  client: DatabaseClient,
  jobId: string,
  reader: ThreadParty,
  lastMessageId: string,
): Promise<number> {
  return client.executeStatement(
    `UPDATE messages SET is_read = true
     WHERE job_id = $1 AND sender <> $2 AND NOT is_read
       AND sequence_number <= (SELECT sequence_number FROM messages WHERE id = $3 AND job_id = $1)`,
    [jobId, reader, lastMessageId],
  );
}

/** Also removes the messages from the customer's unread count. Returns the jobs that changed. */
export function hideMessagesFromCustomer(
  client: DatabaseClient,
  jobIds: string[],
): Promise<Pick<JobRow, 'id' | 'locationId'>[]> {
  return client.queryRows(
    `WITH changed_jobs AS (
       UPDATE messages SET is_staff_only = true, is_read = is_read OR sender = 'staff'
       FROM jobs
       WHERE jobs.id = job_id AND job_id = ANY ($1) AND NOT is_staff_only
       RETURNING jobs.id, location_id
     )
     SELECT DISTINCT * FROM changed_jobs`,
    [jobIds],
  );
}

/** The live topic of a tracking page's thread. Share links subscribe only to `jobId` itself. */
export function getThreadTopic(jobId: string): string {
  return `${jobId}:messages`;
}

/** Also reports a change of the job, whose summary holds the unread counts. */
export async function publishThreadChange(client: DatabaseClient, job: JobRow): Promise<void> {
  const topics = [job.locationId, job.ownerUserId, getThreadTopic(job.id)];
  await publishChange(client, 'message', job.id, topics);
  await publishChange(client, 'job', job.id, topics);
}
