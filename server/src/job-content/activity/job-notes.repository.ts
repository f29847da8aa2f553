import type { DatabaseClient } from '../../common/database/database-client.js';
import type { JobNote } from './job-activity.schemas.js';

export function insertJobNote(
  client: DatabaseClient,
  jobId: string,
  { text, byName }: Pick<JobNote, 'text' | 'byName'>,
  now: Date,
): Promise<JobNote> {
  return client.queryRow(
    'INSERT INTO job_notes (job_id, text, by_name, at) VALUES ($1, $2, $3, $4) RETURNING *',
    [jobId, text, byName, now],
  );
}

/** Newest first. */
export function listJobNotes(client: DatabaseClient, jobId: string): Promise<JobNote[]> {
  return client.queryRows('SELECT * FROM job_notes WHERE job_id = $1 ORDER BY at DESC', [jobId]);
}
