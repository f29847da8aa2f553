import type { DatabaseClient } from '../../common/database/database-client.js';
import type { Period } from './insights-rules.js';
import type { MechanicWorkload, TopService, WeeklyRevenue } from './insights.schemas.js';

const TOP_SERVICE_COUNT = 5;

/**
 * The jobs of locations $1 that were delivered from local date $2 to $3. `OFFSET 0` prevents the
 * planner from flattening the subquery, so each location is one index range scan.
 */
const DELIVERED_JOBS = `
  (SELECT id, time_zone FROM locations WHERE id = ANY ($1)) AS locations
  CROSS JOIN LATERAL (
    SELECT id, created_at, delivered_at FROM jobs
    WHERE location_id = locations.id
      AND delivered_at >= (SELECT to_instant(locations.time_zone, $2::date))
      AND delivered_at < (SELECT to_instant(locations.time_zone, $3::date + 1))
    OFFSET 0
  ) AS jobs`;

const IS_APPROVED_LABOUR = `line_items.kind = 'labour' AND line_items.status = 'approved'`;

export function listWeeklyRevenue(
  client: DatabaseClient,
  locationIds: string[],
  period: Period,
): Promise<WeeklyRevenue[]> {
  return client.queryRows(
    `SELECT start_date,
       (SELECT coalesce(sum(subtotal), 0) FROM sales_entries
        WHERE location_id = ANY ($1) AND date BETWEEN start_date AND end_date) AS revenue
     FROM generate_series(0, $3::date - $2::date, 7) AS day_offset,
       LATERAL (VALUES ($2::date + day_offset, least($2::date + day_offset + 6, $3::date)))
         AS week (start_date, end_date)
     ORDER BY day_offset`,
    [locationIds, period.firstDate, period.lastDate],
  );
}

export function summarizeDeliveries(
  client: DatabaseClient,
  locationIds: string[],
  period: Period,
): Promise<{ jobCount: number; turnaroundHours: number | null }> {
  return client.queryRow(
    `SELECT count(*) AS job_count,
       round(extract(epoch FROM avg(delivered_at - created_at)) / 3600, 2) AS turnaround_hours
     FROM ${DELIVERED_JOBS}`,
    [locationIds, period.firstDate, period.lastDate],
  );
}

/** Counts the comebacks that were opened in `period` and are not cancelled. */
export async function countComebacks(
  client: DatabaseClient,
  locationIds: string[],
  period: Period,
): Promise<number> {
  const { jobCount } = await client.queryRow<{ jobCount: number }>(
    `SELECT coalesce(sum((
       SELECT count(*) FROM jobs
       WHERE location_id = locations.id AND comeback_of_job_id IS NOT NULL AND stage <> 'cancelled'
         AND created_at >= (SELECT to_instant(locations.time_zone, $2::date))
         AND created_at < (SELECT to_instant(locations.time_zone, $3::date + 1))
     )), 0) AS job_count
     FROM locations WHERE id = ANY ($1)`,
    [locationIds, period.firstDate, period.lastDate],
  );
  return jobCount;
}

/** PostgreSQL probes the index for an array in sorted order, which is faster than a join's order. */
export function listTopServices(
  client: DatabaseClient,
  locationIds: string[],
  period: Period,
): Promise<TopService[]> {
  return client.queryRows(
    `SELECT services.id, services.name, line_count, labour_total
     FROM (
       SELECT service_id, count(*) AS line_count, sum(total) AS labour_total
       FROM line_items
       WHERE job_id = ANY (ARRAY(SELECT jobs.id FROM ${DELIVERED_JOBS})) AND ${IS_APPROVED_LABOUR}
       GROUP BY service_id
     ) AS totals
     JOIN services ON services.id = totals.service_id
     ORDER BY line_count DESC, labour_total DESC, services.name
     LIMIT $4`,
    [locationIds, period.firstDate, period.lastDate, TOP_SERVICE_COUNT],
  );
}

/** Includes mechanics without an open job. A former staff member's jobs count as unassigned. */
export function listWorkloads(
  client: DatabaseClient,
  garageId: string,
  locationIds: string[],
): Promise<MechanicWorkload[]> {
  return client.queryRows(
    `WITH open_jobs AS (
       SELECT jobs.id, coalesce(group_mechanic_id, jobs.mechanic_id) AS mechanic_id, hours
       FROM jobs CROSS JOIN LATERAL (
         SELECT NULL::uuid, 0
         UNION ALL
         SELECT (SELECT mechanic_id FROM line_groups
             WHERE job_id = jobs.id AND mechanic_id IS NOT NULL AND id = group_id),
           CASE status WHEN 'approved' THEN qty ELSE (previous_values -> 'qty')::numeric END
         FROM line_items WHERE job_id = jobs.id AND kind = 'labour' AND status <> 'declined'
       ) AS labour (group_mechanic_id, hours)
       WHERE location_id = ANY ($2) AND is_open
     ), staff AS (
       SELECT id, name, role = 'mechanic' AND location_ids && $2 AS is_local_mechanic
       FROM staff_scopes WHERE garage_id = $1
     )
     SELECT staff.id AS mechanic_id, staff.name AS mechanic_name,
       count(DISTINCT open_jobs.id) AS open_job_count, coalesce(sum(hours), 0) AS labour_hours
     FROM open_jobs
     FULL JOIN staff ON staff.id = open_jobs.mechanic_id
     WHERE open_jobs.id IS NOT NULL OR staff.is_local_mechanic
     GROUP BY staff.id, staff.name
     ORDER BY staff.id IS NULL, open_job_count DESC, labour_hours DESC, staff.name`,
    [garageId, locationIds],
  );
}
