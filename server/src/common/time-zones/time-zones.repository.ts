import type { DatabaseClient } from '../database/database-client.js';
import { getZoneOffsets, TIME_ZONE_DATA_VERSION, TIME_ZONE_NAMES } from './time-zone-rules.js';

// With this range, a zone's row fits in one page.
const FIRST_YEAR = 1970;
const LAST_YEAR = 2099;

/** Writes the data of `to_local_time` and `to_instant`, unless the table has the same version. */
export async function loadTimeZones(client: DatabaseClient): Promise<void> {
  const { zoneCount } = await client.queryRow<{ zoneCount: number }>(
    'SELECT count(*) AS zone_count FROM time_zones WHERE version = $1',
    [TIME_ZONE_DATA_VERSION],
  );
  if (zoneCount === TIME_ZONE_NAMES.length) {
    return;
  }
  const zones = TIME_ZONE_NAMES.map((name) => ({
    name: name.toLowerCase(),
    ...getZoneOffsets(name, FIRST_YEAR, LAST_YEAR),
  }));
  await client.executeStatement(
    `INSERT INTO time_zones (name, version, transitions, local_transitions, offset_seconds)
     SELECT name, $1, ARRAY(SELECT to_timestamp(unnest(transitions))),
       ARRAY(
         SELECT timezone('UTC',
           to_timestamp(unix_time + greatest("offsetSeconds"[index], "offsetSeconds"[index + 1])))
         FROM unnest(transitions) WITH ORDINALITY AS transition (unix_time, index) ORDER BY index
       ),
       "offsetSeconds"
     FROM jsonb_to_recordset($2) AS zones (name text, transitions bigint[], "offsetSeconds" integer[])
     ON CONFLICT (name) DO UPDATE SET version = excluded.version, transitions = excluded.transitions,
       local_transitions = excluded.local_transitions, offset_seconds = excluded.offset_seconds`,
    [TIME_ZONE_DATA_VERSION, JSON.stringify(zones)],
  );
}

/** Like `to_local_time`, with one lookup per query. `timeZoneSql` must not depend on the row. */
export function createLocalTimeSql(timeZoneSql: string, instantSql: string): string {
  const zoneSource = `FROM time_zones WHERE name = lower(${timeZoneSql} COLLATE "C")`;
  const index = `width_bucket(${instantSql}, (SELECT transitions ${zoneSource})) + 1`;
  return `(${instantSql} + (SELECT offset_seconds ${zoneSource})[${index}] * interval '1 second')::timestamp`;
}

/**
 * The date at the instant `nowSql` in the row's `time_zone`. It is calculated once per query for the
 * zones of the locations `locationIdsSql`, and per row only for a zone that none of them has.
 */
export function createCurrentDateSql(nowSql: string, locationIdsSql: string): string {
  const date = `to_local_time(time_zone, ${nowSql}::timestamptz)::date`;
  const datesByZone = `(SELECT jsonb_object_agg(time_zone, ${date}) FROM locations
    WHERE id = ANY (${locationIdsSql}))`;
  return `coalesce((${datesByZone} ->> time_zone)::date, ${date})`;
}
