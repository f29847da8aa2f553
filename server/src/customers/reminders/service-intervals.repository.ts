import type { DatabaseClient } from '../../common/database/database-client.js';
import type { OdometerUnit } from '../vehicles/vehicles.schemas.js';
import type { IntervalSources } from './service-interval-rules.js';

/** Distances are in `job.odometerUnit`. */
export function getIntervalSources(
  client: DatabaseClient,
  job: { id: string; vehicleId: string; odometerUnit: OdometerUnit },
): Promise<IntervalSources> {
  return client.queryRow(
    {
      name: 'get_interval_sources',
      text: `WITH labour AS (
         SELECT DISTINCT services.id, services.name, interval_months AS months,
           convert_distance(interval_distance, interval_unit, $3) AS distance
         FROM line_items LEFT JOIN services ON services.id = line_items.service_id
         WHERE job_id = $1 AND kind = 'labour' AND (status = 'approved' OR previous_values IS NOT NULL)
       )
       SELECT $3::text AS odometer_unit,
         (SELECT coalesce(json_agg(
            json_build_object('serviceId', id, 'title', name, 'months', months, 'distance', distance)
            ORDER BY months, distance, id), '[]')
          FROM labour WHERE num_nonnulls(months, distance) > 0) AS services,
         EXISTS (SELECT FROM labour WHERE num_nonnulls(months, distance) = 0) AS has_other_labour,
         (SELECT json_build_object('title', title, 'dueDate', due_date,
            'dueOdometer', convert_distance(due_odometer, reminders.odometer_unit, $3))
          FROM reminders JOIN service_records AS records ON records.id = reminders.service_record_id
          JOIN services ON services.id = reminders.service_id
          WHERE reminders.vehicle_id = $2 AND is_regular AND NOT is_superseded AND records.job_id <> $1
            AND NOT services.is_archived AND num_nonnulls(interval_months, interval_distance) > 0
          ORDER BY records.sequence_number DESC, sort_index LIMIT 1) AS open_reminder`,
    },
    [job.id, job.vehicleId, job.odometerUnit],
  );
}
