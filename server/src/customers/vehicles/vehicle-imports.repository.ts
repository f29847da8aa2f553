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
       WHERE garage_customer_id = ${CUSTOMER_ID_BY_PHONE} AND plate_key = get_plate_key(input.plate)
       LIMIT 1
     ) AS vehicle`,
    [garageId, JSON.stringify(vehicles.map(({ phone, plate }) => ({ phone, plate })))],
  );
}

/** Returns the `vehicles` whose existing customer lacks the plate, and locks these customers. */
async function lockMissingVehicles(
  client: DatabaseClient,
  garageId: string,
  vehicles: ImportedVehicle[],
): Promise<ImportedVehicle[]> {
  if (vehicles.length === 0) {
    return [];
  }
  const rows = await client.queryRows<{ id: string; customerId: string }>(
    `SELECT input.id, customer.id AS customer_id
     FROM json_to_recordset($2) AS input (id uuid, phone text, plate text), LATERAL (
       SELECT id FROM customers
       WHERE phone = input.phone AND garage_id = $1 AND NOT is_phone_unconfirmed AND (
         SELECT true FROM vehicles
         WHERE garage_customer_id = customers.id AND plate_key = get_plate_key(input.plate)
         LIMIT 1
       ) IS NULL
       FOR NO KEY UPDATE
     ) AS customer`,
    [garageId, JSON.stringify(vehicles, ['id', 'phone', 'plate'])],
  );
  const customerIds = new Map(rows.map(({ id, customerId }) => [id, customerId]));
  return vehicles.flatMap((vehicle) => {
    const customerId = customerIds.get(vehicle.id);
    return customerId ? { ...vehicle, customerId } : [];
  });
}

/** Also records each new vehicle's odometer reading. Returns the number of inserted vehicles. */
export async function insertMissingVehicles(
  client: DatabaseClient,
  garageId: string,
  vehicles: ImportedVehicle[],
  now: Date,
): Promise<number> {
  const uncheckedVehicles = vehicles.filter(({ customerId }) => customerId === null);
  const lockedVehicles = await lockMissingVehicles(client, garageId, uncheckedVehicles);
  const missingVehicles = [
    ...vehicles.filter(({ customerId }) => customerId !== null),
    // A second statement, whose snapshot includes the plates that previous lock holders added.
    ...(await lockMissingVehicles(client, garageId, lockedVehicles)),
  ];
  return client.executeStatement(
    `WITH input AS (
       SELECT * FROM json_to_recordset($2) AS (id uuid, "customerId" uuid, plate text,
         "searchText" text, make text, model text, year integer, vin text, odometer integer,
         "odometerUnit" text, note text)
     ),
     inserted AS (
       INSERT INTO vehicles (id, garage_id, garage_customer_id, plate, search_text, make, model,
         year, vin, odometer_unit, note)
       SELECT id, $1::uuid, "customerId", plate, "searchText",
         make, model, year, vin, "odometerUnit", note
       FROM input
       RETURNING id
     ),
     readings AS (
       INSERT INTO odometer_readings (vehicle_id, read_at, value, unit)
       SELECT id, $3, odometer, "odometerUnit"
       FROM inserted JOIN input USING (id)
       WHERE odometer IS NOT NULL
     )
     SELECT FROM inserted`,
    [garageId, JSON.stringify(missingVehicles), now],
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
