import type { DatabaseClient } from '../../common/database/database-client.js';
import { bindParameters } from '../../common/database/named-parameters.js';
import { createIsoInstantSql } from '../../common/database/timestamps.js';
import { createStaffNameSql } from '../../garages/staff/staff.repository.js';
import type { TimeEntry, TimeEntryQuery } from './time-entries.schemas.js';

export const IS_OVERNIGHT = '(coalesce(ended_at, $now) > overnight_at IS TRUE)';

/** With the columns of `time_entries`, these form a `TimeEntry`. They need `TIME_ENTRY_JOINS`. */
export const TIME_ENTRY_COLUMNS = `jobs.number AS job_number, vehicles.plate, locations.time_zone,
  ${createStaffNameSql('time_entries.mechanic_id')} AS mechanic_name,
  round(counted_seconds / 3600.0, 2) AS hours,
  ${IS_OVERNIGHT} AS is_overnight, tapped_at IS NULL AS is_corrected`;

export const TIME_ENTRY_JOINS = `JOIN jobs ON jobs.id = time_entries.job_id
  JOIN vehicles ON vehicles.id = jobs.vehicle_id
  JOIN locations ON locations.id = jobs.location_id`;

/** The fields of `JobSummary` that derive from the entries of `jobs.id`. */
export const JOB_TIME_COLUMNS = `
  (SELECT coalesce(sum(counted_seconds), 0) FROM time_entries WHERE job_id = jobs.id)
    AS clocked_seconds,
  (SELECT coalesce(json_agg(json_build_object('mechanicId', mechanic_id,
     'startedAt', ${createIsoInstantSql('started_at')}) ORDER BY started_at), '[]')
   FROM time_entries WHERE job_id = jobs.id AND ended_at IS NULL) AS running_timers`;

const SELECT_TIME_ENTRIES = `SELECT time_entries.*, ${TIME_ENTRY_COLUMNS}
  FROM time_entries ${TIME_ENTRY_JOINS}`;

export function findTimeEntry(
  client: DatabaseClient,
  locationIds: string[],
  id: string,
  now: Date,
): Promise<TimeEntry | undefined> {
  const sql = `${SELECT_TIME_ENTRIES} WHERE time_entries.id = $id AND locations.id = ANY ($locationIds)`;
  return client.queryOptionalRow(...bindParameters(sql, { id, locationIds, now }));
}

export function listJobTimeEntries(
  client: DatabaseClient,
  filter: { jobId: string; mechanicId: string | null },
  { cursor, limit }: TimeEntryQuery,
  now: Date,
): Promise<TimeEntry[]> {
  const sql = `${SELECT_TIME_ENTRIES}
    WHERE job_id = $jobId AND ($mechanicId::uuid IS NULL OR time_entries.mechanic_id = $mechanicId)
      AND ($id::uuid IS NULL OR (started_at, time_entries.id) < ($startedAt, $id))
    ORDER BY started_at DESC, time_entries.id DESC LIMIT $rowCount`;
  const page = { id: cursor?.id, startedAt: cursor?.startedAt, rowCount: limit + 1 };
  return client.queryRows(...bindParameters(sql, { ...filter, ...page, now }));
}
