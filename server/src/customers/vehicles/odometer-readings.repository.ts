import type { DatabaseClient } from '../../common/database/database-client.js';
import type { OdometerUnit } from './vehicles.schemas.js';

interface OdometerReading {
  vehicleId: string;
  readAt: Date;
  value: number;
  unit: OdometerUnit;
  serviceRecordId?: string;
}

export async function insertOdometerReading(
  client: DatabaseClient,
  reading: OdometerReading,
): Promise<void> {
  await client.executeStatement(
    `INSERT INTO odometer_readings (vehicle_id, read_at, value, unit, service_record_id)
     VALUES ($1, $2, $3, $4, $5)`,
    [reading.vehicleId, reading.readAt, reading.value, reading.unit, reading.serviceRecordId],
  );
}

interface RecordReading {
  /** The service record's ID. */
  id: string;
  vehicleId: string;
  /** Null for a log entry without a reading. */
  odometer: number | null;
  odometerUnit: OdometerUnit;
}

export async function insertRecordReading(
  client: DatabaseClient,
  { id, vehicleId, odometer, odometerUnit }: RecordReading,
  readAt: Date,
): Promise<void> {
  if (odometer === null) {
    return;
  }
  await insertOdometerReading(client, {
    vehicleId,
    readAt,
    value: odometer,
    unit: odometerUnit,
    serviceRecordId: id,
  });
}

/** A null `readAt` keeps `read_at`, which orders the readings of one date. */
export async function updateRecordReading(
  client: DatabaseClient,
  record: RecordReading,
  readAt: Date | null,
): Promise<void> {
  await client.executeStatement(
    `UPDATE odometer_readings SET value = $2, unit = $3, read_at = coalesce($4, read_at)
     WHERE service_record_id = $1`,
    [record.id, record.odometer, record.odometerUnit, readAt],
  );
}

export async function deleteRecordReading(client: DatabaseClient, recordId: string): Promise<void> {
  await client.executeStatement('DELETE FROM odometer_readings WHERE service_record_id = $1', [
    recordId,
  ]);
}
