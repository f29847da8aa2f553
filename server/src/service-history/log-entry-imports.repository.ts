import type { DatabaseClient } from '../common/database/database-client.js';
import type { ServiceRecord } from './service-records.schemas.js';

export interface ImportedLogEntry extends Pick<
  ServiceRecord,
  'date' | 'odometer' | 'odometerUnit' | 'description' | 'cost' | 'currency'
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
export async function insertMissingLogEntries(
  client: DatabaseClient,
  vehicleId: string,
  entries: ImportedLogEntry[],
): Promise<Pick<ServiceRecord, 'id' | 'date'>[]> {
  const batches: Pick<ServiceRecord, 'id' | 'date'>[][] = [];
  // `currency` does not identify an entry, because its default can change between two imports.
  for (const currency of new Set(entries.map((entry) => entry.currency))) {
    const batch = entries.filter((entry) => entry.currency === currency);
    batches.push(
      await client.queryRows(
        `INSERT INTO service_records
           (vehicle_id, currency, date, odometer, odometer_unit, description, cost)
         SELECT $1::uuid, $3, * FROM (${SELECT_MISSING_ENTRIES}) AS entries ORDER BY date, odometer
         RETURNING id, date`,
        [vehicleId, JSON.stringify(batch), currency],
      ),
    );
  }
  return batches.flat();
}
