import type { DatabaseClient } from '../../common/database/database-client.js';
import type { ScheduleConflict, ScheduleConflictQuery } from './schedule-conflicts.schemas.js';

/** The requested and confirmed bookings of location $1 after $2 that its schedule does not allow. */
const SELECT_CONFLICTS = `
  WITH occupancy AS (
    SELECT instant, sum(delta) OVER (ORDER BY instant) AS booking_count
    FROM bookings, LATERAL (VALUES (starts_at, 1), (ends_at, -1)) AS event (instant, delta)
    WHERE location_id = $1 AND starts_at > $2::timestamptz - interval '1 day'
      AND status IN ('confirmed', 'checked_in')
  ), overbooked_instants AS (
    SELECT instant FROM occupancy WHERE booking_count > (SELECT bays FROM locations WHERE id = $1)
  )
  SELECT bookings.id, starts_at AS start, time_zone, reason,
    (SELECT name FROM customers WHERE id = bookings.customer_id) AS customer_name
  FROM bookings
  JOIN locations ON locations.id = bookings.location_id
  CROSS JOIN LATERAL timezone(time_zone, starts_at) AS local_start
  CROSS JOIN LATERAL (
    SELECT CASE
      WHEN to_char(local_start, 'YYYY-MM-DD') = ANY (closure_dates) THEN 'closure_date'
      WHEN NOT EXISTS (
        SELECT FROM jsonb_to_recordset(hours) AS (weekday integer, "opensAt" time, "closesAt" time)
        WHERE weekday = extract(isodow FROM local_start) AND "opensAt" <= local_start::time
          AND timezone(time_zone, ends_at) <= local_start::date + "closesAt"
      ) THEN 'outside_hours'
      WHEN status = 'confirmed' AND starts_at IN (SELECT instant FROM overbooked_instants)
        THEN 'over_capacity'
    END AS reason
  ) AS conflict
  WHERE location_id = $1 AND starts_at > $2 AND status IN ('requested', 'confirmed')
    AND reason IS NOT NULL`;

export function listScheduleConflicts(
  client: DatabaseClient,
  locationId: string,
  { cursor, limit }: ScheduleConflictQuery,
  now: Date,
): Promise<ScheduleConflict[]> {
  return client.queryRows(
    `${SELECT_CONFLICTS} AND ($3::timestamptz IS NULL OR (starts_at, bookings.id) > ($3, $4))
     ORDER BY starts_at, bookings.id
     LIMIT $5`,
    [locationId, now, cursor?.start, cursor?.id, limit + 1],
  );
}

export async function countScheduleConflicts(
  client: DatabaseClient,
  locationId: string,
  now: Date,
): Promise<number> {
  const { count } = await client.queryRow<{ count: number }>(
    `SELECT count(*) FROM (${SELECT_CONFLICTS}) AS conflicts`,
    [locationId, now],
  );
  return count;
}
