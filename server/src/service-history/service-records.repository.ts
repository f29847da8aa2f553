import type { DatabaseClient } from '../common/database/database-client.js';
import type { ServiceRecordRow } from './service-records.schemas.js';

type NewRecord = Pick<ServiceRecordRow, 'vehicleId' | 'date' | 'odometer' | 'odometerUnit'> &
  Partial<Pick<ServiceRecordRow, 'jobId' | 'description' | 'cost' | 'currency' | 'receiptMediaId'>>;

export type StoredRecord = Pick<
  ServiceRecordRow,
  'id' | 'vehicleId' | 'date' | 'odometer' | 'odometerUnit'
>;

/** A job's record always has an `odometer`. */
export type JobRecord = StoredRecord & { odometer: number };

export function insertServiceRecord(
  client: DatabaseClient,
  record: NewRecord,
): Promise<StoredRecord> {
  return client.queryRow(
    `INSERT INTO service_records
       (vehicle_id, job_id, date, odometer, odometer_unit, description, cost, currency,
        receipt_media_id)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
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
      record.receiptMediaId,
    ],
  );
}

export async function updateServiceRecord(
  client: DatabaseClient,
  {
    id,
    date,
    odometer,
    odometerUnit,
    description,
    cost,
    currency,
    receiptMediaId,
  }: ServiceRecordRow,
): Promise<void> {
  await client.executeStatement(
    `UPDATE service_records
     SET date = $2, odometer = $3, odometer_unit = $4, description = $5, cost = $6, currency = $7,
       receipt_media_id = $8
     WHERE id = $1`,
    [id, date, odometer, odometerUnit, description, cost, currency, receiptMediaId],
  );
}

/** Also deletes the record's odometer reading and reminder. */
export async function deleteServiceRecord(client: DatabaseClient, id: string): Promise<void> {
  await client.executeStatement('DELETE FROM service_records WHERE id = $1', [id]);
}

export function findJobRecord(
  client: DatabaseClient,
  jobId: string,
): Promise<JobRecord | undefined> {
  return client.queryOptionalRow('SELECT * FROM service_records WHERE job_id = $1', [jobId]);
}

export async function updateJobRecord(client: DatabaseClient, record: StoredRecord): Promise<void> {
  await client.executeStatement(
    'UPDATE service_records SET vehicle_id = $2, odometer = $3, odometer_unit = $4 WHERE id = $1',
    [record.id, record.vehicleId, record.odometer, record.odometerUnit],
  );
}
