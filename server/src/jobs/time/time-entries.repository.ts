import { getCalendarDate } from '../../common/calendar.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { publishChange } from '../../common/live-events/live-events.repository.js';
import { getOvernightTime, type TimeRange } from './time-rules.js';

export interface TimeEntryRow extends TimeRange {
  id: string;
  jobId: string;
  locationId: string;
  mechanicId: string;
  /** Both are null for an entry that an admin added or corrected. */
  tappedAt: string | null;
  overnightAt: string | null;
}

/** Runs the write `sql`, and publishes each changed job to its staff only. */
async function writeEntries(client: DatabaseClient, sql: string, values: unknown[]): Promise<void> {
  for (const entry of await client.queryRows<TimeEntryRow>(`${sql} RETURNING *`, values)) {
    await publishChange(client, 'job', entry.jobId, [entry.locationId]);
  }
}

export function upsertTimeEntry(
  client: DatabaseClient,
  entry: Omit<TimeEntryRow, 'overnightAt'>,
  timeZone: string,
): Promise<void> {
  return writeEntries(
    client,
    `INSERT INTO time_entries (id, job_id, location_id, mechanic_id, date, started_at, ended_at,
       tapped_at, overnight_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     ON CONFLICT (id) DO UPDATE
     SET date = $5, started_at = $6, ended_at = $7, tapped_at = $8, overnight_at = $9`,
    [
      entry.id,
      entry.jobId,
      entry.locationId,
      entry.mechanicId,
      getCalendarDate(entry.startedAt, timeZone),
      entry.startedAt,
      entry.endedAt,
      entry.tappedAt,
      entry.tappedAt && getOvernightTime(entry.startedAt, timeZone),
    ],
  );
}

/** Keeps an earlier `ended_at`, which a concurrent closing of the job may have set. */
export function endTimeEntry(client: DatabaseClient, id: string, endedAt: string): Promise<void> {
  const sql = 'UPDATE time_entries SET ended_at = least(ended_at, $2) WHERE id = $1';
  return writeEntries(client, sql, [id, endedAt]);
}

export function deleteTimeEntry(client: DatabaseClient, id: string): Promise<void> {
  return writeEntries(client, 'DELETE FROM time_entries WHERE id = $1', [id]);
}

const STOP_TIMERS =
  'UPDATE time_entries SET ended_at = greatest(started_at, $1) WHERE ended_at IS NULL';

export function stopJobTimers(client: DatabaseClient, jobId: string, now: Date): Promise<void> {
  return writeEntries(client, `${STOP_TIMERS} AND job_id = $2`, [now, jobId]);
}

export function stopMemberTimer(
  client: DatabaseClient,
  mechanicId: string,
  locationIds: string[],
  now: Date,
): Promise<void> {
  const sql = `${STOP_TIMERS} AND mechanic_id = $2 AND location_id = ANY ($3)`;
  return writeEntries(client, sql, [now, mechanicId, locationIds]);
}

/** Includes the running entry. Oldest first. */
export function listEntriesEndingAfter(
  client: DatabaseClient,
  mechanicId: string,
  instant: string,
): Promise<TimeEntryRow[]> {
  return client.queryRows(
    `SELECT * FROM time_entries WHERE mechanic_id = $1 AND (ended_at IS NULL OR ended_at > $2)
     ORDER BY started_at, ended_at`,
    [mechanicId, instant],
  );
}
