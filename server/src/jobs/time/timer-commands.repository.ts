import type { DatabaseClient } from '../../common/database/database-client.js';

export interface TimerCommand {
  jobId: string;
  mechanicId: string;
  action: 'start' | 'stop';
  tappedAt: string;
}

export interface StoredTimerCommand extends TimerCommand {
  sequenceNumber: number;
  locationId: string;
  timeZone: string;
  /** The job's first delivery or cancellation since `tappedAt`. */
  jobClosedAt: string | null;
}

export async function insertTimerCommand(
  client: DatabaseClient,
  { jobId, mechanicId, action, tappedAt }: TimerCommand,
): Promise<void> {
  await client.executeStatement(
    'INSERT INTO timer_commands (job_id, mechanic_id, action, tapped_at) VALUES ($1, $2, $3, $4)',
    [jobId, mechanicId, action, tappedAt],
  );
}

export function listTimerCommandsSince(
  client: DatabaseClient,
  mechanicId: string,
  tappedAt: string,
): Promise<StoredTimerCommand[]> {
  return client.queryRows(
    `SELECT timer_commands.*, jobs.location_id, locations.time_zone,
       (SELECT min(at) FROM stage_events
        WHERE job_id = jobs.id AND stage >= 'delivered' AND at >= tapped_at) AS job_closed_at
     FROM timer_commands
     JOIN jobs ON jobs.id = job_id
     JOIN locations ON locations.id = jobs.location_id
     WHERE timer_commands.mechanic_id = $1 AND tapped_at >= $2
     ORDER BY tapped_at, timer_commands.sequence_number`,
    [mechanicId, tappedAt],
  );
}

export async function deleteTimerCommand(
  client: DatabaseClient,
  sequenceNumber: number,
): Promise<void> {
  await client.executeStatement('DELETE FROM timer_commands WHERE sequence_number = $1', [
    sequenceNumber,
  ]);
}
