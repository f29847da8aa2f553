import type { DatabaseClient } from '../../common/database/database-client.js';
import type { OdometerUnit } from './vehicles.schemas.js';

interface IntakeReading {
  /** The job's ID. */
  id: string;
  vehicleId: string;
  odometerIn: number;
  odometerUnit: OdometerUnit;
}

/** Sets `job_id` on the reading that the transaction has just inserted. The customer is locked. */
export async function markIntakeReading(client: DatabaseClient, job: IntakeReading): Promise<void> {
  await client.executeStatement(
    `WITH readings AS MATERIALIZED (SELECT sequence_number FROM odometer_readings WHERE vehicle_id = $2)
     UPDATE odometer_readings SET job_id = $1
     WHERE sequence_number = (SELECT max(sequence_number) FROM readings)`,
    [job.id, job.vehicleId],
  );
}

export async function updateIntakeReading(
  client: DatabaseClient,
  job: IntakeReading,
): Promise<void> {
  await client.executeStatement(
    'UPDATE odometer_readings SET vehicle_id = $2, value = $3, unit = $4 WHERE job_id = $1',
    [job.id, job.vehicleId, job.odometerIn, job.odometerUnit],
  );
}

export async function updateDeliveryReading(
  client: DatabaseClient,
  record: { id: string; vehicleId: string; odometer: number; odometerUnit: OdometerUnit },
): Promise<void> {
  await client.executeStatement(
    'UPDATE odometer_readings SET vehicle_id = $2, value = $3, unit = $4 WHERE service_record_id = $1',
    [record.id, record.vehicleId, record.odometer, record.odometerUnit],
  );
}
