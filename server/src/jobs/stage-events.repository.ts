import type { DatabaseClient } from '../common/database/database-client.js';
import { type JobParties, SELECT_JOB_PARTIES } from './job-views.repository.js';
import { shouldClearWaitingForParts, type Stage } from './stage-rules.js';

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

/**
 * Updates the job and inserts the event. Reopening clears `mechanic_id` if the job's location is no
 * longer in that member's scope. Returns the parties of the stage's notification.
 */
export function storeStageChange(
  client: DatabaseClient,
  jobId: string,
  { stage, byUserId, byName, note, isNoteInternal = false }: StageChange,
  now: Date,
): Promise<JobParties> {
  return client.queryRow(
    {
      name: 'store_stage_change',
      text: `WITH updated AS (
          UPDATE jobs SET stage = $2, stage_changed_at = $3,
            is_waiting_for_parts = is_waiting_for_parts AND NOT $8,
            mechanic_id = CASE WHEN is_open THEN mechanic_id ELSE (
              SELECT id FROM staff_scopes WHERE id = mechanic_id AND location_id = ANY (location_ids)
            ) END
          WHERE id = $1
        ), inserted AS (
          INSERT INTO stage_events (job_id, stage, at, by_user_id, by_name, note, is_note_internal)
          VALUES ($1, $2, $3, $4, $5, $6, $7)
        )
        ${SELECT_JOB_PARTIES}`,
    },
    [jobId, stage, now, byUserId, byName, note, isNoteInternal, shouldClearWaitingForParts(stage)],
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
