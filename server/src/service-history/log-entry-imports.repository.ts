import type { DatabaseClient } from '../common/database/database-client.js';
import type { ServiceRecord } from './service-records.schemas.js';

export interface ImportedLogEntry extends Pick<
  ServiceRecord,
  'date' | 'odometer' | 'odometerUnit' | 'description' | 'cost'
> {
  /** The time of the entry's odometer reading. */
  readAt: Date;
}

const SELECT_MISSING_ENTRIES = `
  SELECT * FROM json_to_recordset($2)
    AS input (date date, odometer integer, "odometerUnit" text, description text, cost numeric)
  EXCEPT
  SELECT date, odometer, odometer_unit, description, cost FROM service_records WHERE vehicle_id = $1`;

export function countMissingLogEntries(
  client: DatabaseClient,
  vehicleId: string,
  entries: ImportedLogEntry[],
): Promise<number> {
  return client.executeStatement(SELECT_MISSING_ENTRIES, [vehicleId, JSON.stringify(entries)]);
}

/** The caller holds the lock of the vehicle's history. */
export function insertMissingLogEntries(
  client: DatabaseClient,
  vehicleId: string,
  entries: ImportedLogEntry[],
  currency: string,
): Promise<Pick<ServiceRecord, 'id' | 'date'>[]> {
  return client.queryRows(
    `INSERT INTO service_records
       (vehicle_id, currency, date, odometer, odometer_unit, description, cost)
     SELECT $1::uuid, $3, * FROM (${SELECT_MISSING_ENTRIES}) AS entries ORDER BY date, odometer
     RETURNING id, date`,
    [vehicleId, JSON.stringify(entries), currency],
  );
}
