import type { DatabaseClient } from '../../common/database/database-client.js';
import type { OdometerUnit } from '../vehicles/vehicles.schemas.js';
import type { IntervalSources } from './service-interval-rules.js';

function createIntervalServicesSql(jobIdSql: string): string {
  return `SELECT services.* FROM line_items JOIN services ON services.id = line_items.service_id
    WHERE line_items.job_id = ${jobIdSql} AND (status = 'approved' OR previous_values IS NOT NULL)
      AND num_nonnulls(interval_months, interval_distance) > 0`;
}

/** Distances are in `job.odometerUnit`. */
export function getIntervalSources(
  client: DatabaseClient,
  job: { id: string; vehicleId: string; odometerUnit: OdometerUnit },
): Promise<IntervalSources> {
  return client.queryRow(
    {
      name: 'get_interval_sources',
      text: `WITH job_services AS (${createIntervalServicesSql('$1')})
       SELECT $3::text AS odometer_unit, min(interval_months) AS months,
         min(convert_distance(interval_distance, interval_unit, $3)) AS distance,
         (SELECT json_build_object('dueDate', due_date, 'isDue', is_due_for_garage,
            'dueOdometer', convert_distance(due_odometer, reminders.odometer_unit, $3),
            'isServiceRepeated', bool_or(earlier.id IN (SELECT id FROM job_services)))
          FROM reminders
          JOIN service_records AS records ON records.id = reminders.service_record_id
          CROSS JOIN LATERAL (${createIntervalServicesSql('records.job_id')}) AS earlier
          WHERE reminders.vehicle_id = $2 AND NOT is_superseded AND records.job_id <> $1
          GROUP BY reminders.id LIMIT 1) AS open_reminder
       FROM job_services`,
    },
    [job.id, job.vehicleId, job.odometerUnit],
  );
}

/** Returns null unless exactly one of the job's approved services has an interval. */
export async function findIntervalServiceName(
  client: DatabaseClient,
  jobId: string,
): Promise<string | null> {
  const { name } = await client.queryRow<{ name: string | null }>(
    `SELECT CASE count(DISTINCT id) WHEN 1 THEN min(name) END AS name
     FROM (${createIntervalServicesSql('$1')}) AS job_services`,
    [jobId],
  );
  return name;
}
