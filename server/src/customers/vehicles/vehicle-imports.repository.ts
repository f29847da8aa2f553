import type { DatabaseClient } from '../../common/database/database-client.js';
import type { NewVehicle } from './vehicles.schemas.js';

export interface ImportedVehicle extends NewVehicle {
  id: string;
  /** Null selects the garage's existing customer with `phone`. */
  customerId: string | null;
  phone: string;
  searchText: string;
}

/** One index lookup per input row. A join would scan the garage for each batch. */
const CUSTOMER_ID_BY_PHONE = `(SELECT id FROM customers
  WHERE phone = input.phone AND garage_id = $1 AND NOT is_phone_unconfirmed)`;

export function countExistingVehicles(
  client: DatabaseClient,
  garageId: string,
  vehicles: ImportedVehicle[],
): Promise<number> {
  return client.executeStatement(
    `SELECT FROM json_to_recordset($2) AS input (phone text, plate text), LATERAL (
       SELECT FROM vehicles
       WHERE garage_customer_id = ${CUSTOMER_ID_BY_PHONE} AND plate = input.plate
       LIMIT 1
     ) AS vehicle`,
    [garageId, JSON.stringify(vehicles.map(({ phone, plate }) => ({ phone, plate })))],
  );
}

/** Also records each new vehicle's odometer reading. Returns the number of inserted vehicles. */
export function insertMissingVehicles(
  client: DatabaseClient,
  garageId: string,
  vehicles: ImportedVehicle[],
  now: Date,
): Promise<number> {
  return client.executeStatement(
    `WITH input AS (
       SELECT * FROM json_to_recordset($2) AS (id uuid, "customerId" uuid, phone text, plate text,
         "searchText" text, make text, model text, year integer, vin text, odometer integer,
         "odometerUnit" text)
     ),
     inserted AS (
       INSERT INTO vehicles (id, garage_id, garage_customer_id, plate, search_text, make, model,
         year, vin, odometer_unit)
       SELECT id, $1::uuid, coalesce("customerId", ${CUSTOMER_ID_BY_PHONE}), plate, "searchText",
         make, model, year, vin, "odometerUnit"
       FROM input
       ON CONFLICT (garage_customer_id, plate) DO NOTHING
       RETURNING id
     ),
     readings AS (
       INSERT INTO odometer_readings (vehicle_id, read_at, value, unit)
       SELECT id, $3, odometer, "odometerUnit"
       FROM inserted JOIN input USING (id)
       WHERE odometer IS NOT NULL
     )
     SELECT FROM inserted`,
    [garageId, JSON.stringify(vehicles), now],
  );
}

/** Each `id` is that of a service record. Among the readings of one day, the highest is the latest. */
export async function insertRecordReadings(
  client: DatabaseClient,
  records: { id: string; readAt?: Date }[],
): Promise<void> {
  await client.executeStatement(
    `INSERT INTO odometer_readings (vehicle_id, read_at, value, unit, service_record_id)
     SELECT vehicle_id, "readAt", odometer, odometer_unit, id
     FROM json_to_recordset($1) AS input (id uuid, "readAt" timestamptz)
     JOIN service_records USING (id)
     WHERE odometer IS NOT NULL
     ORDER BY date, odometer`,
    [JSON.stringify(records)],
  );
}
