import type { DatabaseClient } from '../common/database/database-client.js';
import type { Stage } from './stage-rules.js';

export interface StageChange {
  stage: Stage;
  byUserId: string | null;
  byName: string;
  note?: string | null;
  isNoteInternal?: boolean;
}

interface StageEvent extends Required<StageChange> {
  id: string;
  at: string;
}

export async function insertStageEvent(
  client: DatabaseClient,
  jobId: string,
  { stage, byUserId, byName, note, isNoteInternal = false }: StageChange,
  now: Date,
): Promise<void> {
  await client.executeStatement(
    `INSERT INTO stage_events (job_id, stage, at, by_user_id, by_name, note, is_note_internal)
     VALUES ($1, $2, $3, $4, $5, $6, $7)`,
    [jobId, stage, now, byUserId, byName, note, isNoteInternal],
  );
}

/** Newest first. */
export function listStageEvents(client: DatabaseClient, jobId: string): Promise<StageEvent[]> {
  return client.queryRows(
    'SELECT * FROM stage_events WHERE job_id = $1 ORDER BY sequence_number DESC',
    [jobId],
  );
}

export async function hideStageNotes(client: DatabaseClient, jobId: string): Promise<void> {
  await client.executeStatement(
    'UPDATE stage_events SET is_note_internal = true WHERE job_id = $1 AND note IS NOT NULL',
    [jobId],
  );
}
