import { DatabaseClient } from '../../common/database/database-client.js';
import type { JobRow } from '../../jobs/jobs.repository.js';

/** Returns the row of `customerId` with the VIN of `vehicleId`, or its plate unless the VINs differ. */
export function findEquivalentVehicle(
  client: DatabaseClient,
  vehicleId: string,
  customerId: string,
): Promise<{ id: string } | undefined> {
  return client.queryOptionalRow(
    `SELECT vehicles.id FROM vehicles, vehicles AS source
     WHERE source.id = $1 AND vehicles.garage_customer_id = $2 AND NOT vehicles.is_archived
       AND coalesce(vehicles.vin = source.vin, vehicles.plate_key = source.plate_key)
     ORDER BY vehicles.id = source.id DESC, vehicles.vin IS NULL, vehicles.id
     LIMIT 1`,
    [vehicleId, customerId],
  );
}

/** True if `job.vehicleId` has another job, a booking, or a previous or later owner. */
export async function hasOtherRecords(client: DatabaseClient, job: JobRow): Promise<boolean> {
  const rowCount = await client.executeStatement(
    `SELECT FROM jobs WHERE vehicle_id = $1 AND id <> $2
     UNION ALL SELECT FROM bookings WHERE vehicle_id = $1
     UNION ALL SELECT FROM vehicles WHERE previous_vehicle_id = $1
     UNION ALL SELECT FROM vehicles WHERE id = $1 AND previous_vehicle_id IS NOT NULL
     LIMIT 1`,
    [job.vehicleId, job.id],
  );
  return rowCount > 0;
}
