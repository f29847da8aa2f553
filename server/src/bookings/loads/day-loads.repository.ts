import type { DatabaseClient } from '../../common/database/database-client.js';
import { BAY_HOLDING_STATUSES } from '../booking-rules.js';
import { createEndsAfterSql } from '../schedule.repository.js';
import type { DayLoad, DayLoadQuery } from './day-loads.schemas.js';

const HOLDS_BAY_IN_PERIOD = `location_id = periods.id AND status = ANY ($4)
  AND ${createEndsAfterSql('opens_at')} AND starts_at < closes_at`;

/** Sums the active locations of `locationIds`, and omits a date on which all of them are closed. */
export function listDayLoads(
  client: DatabaseClient,
  locationIds: string[],
  { from, dayCount }: DayLoadQuery,
): Promise<DayLoad[]> {
  return client.queryRows(
    `WITH periods AS MATERIALIZED (
       SELECT locations.id, bays, dates.date,
         to_instant(time_zone, dates.date + opening."opensAt") AS opens_at,
         to_instant(time_zone, dates.date + opening."closesAt") AS closes_at
       FROM locations,
         jsonb_to_recordset(hours) AS opening (weekday integer, "opensAt" time, "closesAt" time),
         (SELECT $2::date + generate_series(0, $3::integer - 1) AS date) AS dates
       WHERE locations.id = ANY ($1) AND NOT is_archived
         AND weekday = extract(isodow FROM dates.date)
         AND dates.date <> ALL (closure_dates::date[])
     )
     SELECT to_char(date, 'YYYY-MM-DD') AS date,
       (extract(epoch FROM sum((closes_at - opens_at) * bays)) / 60)::integer AS capacity_minutes,
       coalesce(extract(epoch FROM sum(booked.duration)) / 60, 0)::integer AS booked_minutes,
       bool_or(peak.occupied_bay_count > bays) IS TRUE AS is_overbooked
     FROM periods, LATERAL (
       SELECT sum(least(ends_at, closes_at) - greatest(starts_at, opens_at)) AS duration
       FROM bookings
       WHERE ${HOLDS_BAY_IN_PERIOD}
     ) AS booked, LATERAL (
       SELECT max(bay_count) AS occupied_bay_count FROM (
         SELECT sum(delta) OVER (ORDER BY instant) AS bay_count
         FROM bookings, LATERAL (VALUES (starts_at, 1), (ends_at, -1)) AS events (instant, delta)
         WHERE ${HOLDS_BAY_IN_PERIOD}
       ) AS occupancy
     ) AS peak
     GROUP BY periods.date
     ORDER BY periods.date`,
    [locationIds, from, dayCount, BAY_HOLDING_STATUSES],
  );
}
