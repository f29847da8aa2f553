import type { DatabaseClient } from '../common/database/database-client.js';
import type { ServiceRecord } from './service-records.schemas.js';

type NewRecord = Pick<ServiceRecord, 'vehicleId' | 'date' | 'odometer' | 'odometerUnit'> &
  Partial<Pick<ServiceRecord, 'jobId' | 'description' | 'cost' | 'currency'>>;

export type StoredRecord = Pick<
  ServiceRecord,
  'id' | 'vehicleId' | 'date' | 'odometer' | 'odometerUnit'
>;

export function insertServiceRecord(
  client: DatabaseClient,
  record: NewRecord,
): Promise<StoredRecord> {
  return client.queryRow(
    `INSERT INTO service_records
       (vehicle_id, job_id, date, odometer, odometer_unit, description, cost, currency)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     RETURNING *`,
    [
      record.vehicleId,
      record.jobId,
      record.date,
      record.odometer,
      record.odometerUnit,
      record.description,
      record.cost,
      record.currency,
    ],
  );
}

export async function updateServiceRecord(
  client: DatabaseClient,
  { id, date, odometer, odometerUnit, description, cost, currency }: ServiceRecord,
): Promise<void> {
  await client.executeStatement(
    `UPDATE service_records
     SET date = $2, odometer = $3, odometer_unit = $4, description = $5, cost = $6, currency = $7
     WHERE id = $1`,
    [id, date, odometer, odometerUnit, description, cost, currency],
  );
}

/** Also deletes the record's odometer reading and reminder. */
export async function deleteServiceRecord(client: DatabaseClient, id: string): Promise<void> {
  await client.executeStatement('DELETE FROM service_records WHERE id = $1', [id]);
}

export function findJobRecord(
  client: DatabaseClient,
  jobId: string,
): Promise<StoredRecord | undefined> {
  return client.queryOptionalRow('SELECT * FROM service_records WHERE job_id = $1', [jobId]);
}
