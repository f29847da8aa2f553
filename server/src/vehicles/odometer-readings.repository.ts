import type { DatabaseClient } from '../common/database/database-client.js';
import type { OdometerUnit } from './vehicles.schemas.js';

interface OdometerReading {
  vehicleId: string;
  readAt: Date;
  value: number;
  unit: OdometerUnit;
}

export async function insertOdometerReading(
  client: DatabaseClient,
  reading: OdometerReading,
): Promise<void> {
  await client.executeStatement(
    'INSERT INTO odometer_readings (vehicle_id, read_at, value, unit) VALUES ($1, $2, $3, $4)',
    [reading.vehicleId, reading.readAt, reading.value, reading.unit],
  );
}
