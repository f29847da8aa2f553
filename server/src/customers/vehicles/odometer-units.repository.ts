import type { DatabaseClient } from '../../common/database/database-client.js';
import { publishChange } from '../../common/live-events/live-events.repository.js';
import { listLocationsById } from '../../garages/locations/locations.repository.js';
import { getDefaultOdometerUnit } from './vehicle-rules.js';
import { READING_UNIT } from './vehicles.repository.js';
import type { OdometerUnit, OdometerUnitChange } from './vehicles.schemas.js';

/** Returns the default unit in the country of the oldest of `locationIds`. */
export async function getLocationOdometerUnit(
  client: DatabaseClient,
  locationIds: string[],
): Promise<OdometerUnit> {
  const [location] = await listLocationsById(client, locationIds);
  return getDefaultOdometerUnit(location?.countryCode);
}

/** Locks the jobs that `changeJobUnits` updates. */
export async function lockJobsForUnitChange(
  client: DatabaseClient,
  vehicleId: string,
  unit: OdometerUnit,
): Promise<void> {
  await client.executeStatement(
    'SELECT FROM jobs WHERE vehicle_id = $1 AND odometer_unit <> $2 ORDER BY id FOR NO KEY UPDATE',
    [vehicleId, unit],
  );
}

/** A job, its service record and its reminder are read in the job's unit, so they change together. */
export async function changeJobUnits(
  client: DatabaseClient,
  vehicleId: string,
  unit: OdometerUnit,
  change: OdometerUnitChange,
): Promise<void> {
  const assignDistance = (columnName: string): string =>
    `odometer_unit = $2,
     ${columnName} = convert_distance(${columnName}, odometer_unit, coalesce($3, odometer_unit))`;
  const jobs = await client.queryRows<{ id: string; locationId: string; userId: string | null }>(
    `WITH changed_jobs AS (
       UPDATE jobs SET ${assignDistance('odometer_in')}
       WHERE vehicle_id = $1 AND odometer_unit <> $2
       RETURNING id, location_id, customer_id
     ), changed_records AS (
       UPDATE service_records SET ${assignDistance('odometer')}
       WHERE job_id IN (SELECT id FROM changed_jobs)
       RETURNING id
     ), changed_reminders AS (
       UPDATE reminders SET ${assignDistance('due_odometer')}
       WHERE service_record_id IN (SELECT id FROM changed_records)
     )
     SELECT changed_jobs.id, location_id, linked_user_id AS user_id
     FROM changed_jobs JOIN customers ON customers.id = customer_id`,
    [vehicleId, unit, change === 'convert' ? unit : null],
  );
  for (const { id, locationId, userId } of jobs) {
    await publishChange(client, 'job', id, [locationId, userId, id]);
  }
}

/**
 * Sets `unit` on the row's readings, log entries, imported services and own reminders, and keeps their
 * stored numbers. A job's readings follow that job, so the call precedes `changeJobUnits`.
 * A conversion needs no write, because each row has its unit.
 */
export async function relabelDistances(
  client: DatabaseClient,
  vehicleId: string,
  unit: OdometerUnit,
): Promise<void> {
  await client.executeStatement(
    `WITH changed_readings AS (
       UPDATE odometer_readings SET unit = $2, value = convert_distance(value, unit, ${READING_UNIT})
       WHERE vehicle_id = $1
     ), changed_entries AS (
       UPDATE service_records SET odometer_unit = $2 WHERE vehicle_id = $1 AND job_id IS NULL
     ), changed_imports AS (
       UPDATE imported_services SET odometer_unit = $2 WHERE vehicle_id = $1
     )
     UPDATE reminders SET odometer_unit = $2 WHERE vehicle_id = $1 AND service_record_id IS NULL`,
    [vehicleId, unit],
  );
}
