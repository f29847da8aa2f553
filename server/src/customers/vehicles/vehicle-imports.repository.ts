import type { DatabaseClient } from '../../common/database/database-client.js';
import type { NewVehicle } from './vehicles.schemas.js';

export interface ImportedVehicle extends NewVehicle {
  id: string;
  customerId: string;
  searchText: string;
  isArchived: boolean;
}

/** Returns the `vehicles` whose existing customer lacks the plate. */
async function listMissingVehicles(
  client: DatabaseClient,
  vehicles: ImportedVehicle[],
): Promise<ImportedVehicle[]> {
  if (vehicles.length === 0) {
    return [];
  }
  const rows = await client.queryRows<{ id: string }>(
    `SELECT input.id
     FROM json_to_recordset($1) AS input (id uuid, "customerId" uuid, plate text), LATERAL (
       SELECT FROM customers
       WHERE customers.id = "customerId" AND (
         SELECT true FROM vehicles
         WHERE garage_customer_id = customers.id AND plate_key = get_plate_key(input.plate)
         LIMIT 1
       ) IS NULL
       LIMIT 1
     ) AS customer`,
    [JSON.stringify(vehicles, ['id', 'customerId', 'plate'])],
  );
  const missingIds = new Set(rows.map(({ id }) => id));
  return vehicles.filter(({ id }) => missingIds.has(id));
}

/** First locks the customers' users, which the import needs later and which precede customers. */
async function lockVehicleCustomers(
  client: DatabaseClient,
  vehicles: ImportedVehicle[],
): Promise<void> {
  if (vehicles.length === 0) {
    return;
  }
  const values = [vehicles.map(({ customerId }) => customerId)];
  await client.executeStatement(
    `SELECT FROM users
     WHERE phone = ANY (ARRAY(SELECT phone FROM customers WHERE id = ANY ($1)))
       OR id = ANY (ARRAY(SELECT linked_user_id FROM customers WHERE id = ANY ($1)))
     ORDER BY id FOR SHARE`,
    values,
  );
  await client.executeStatement(
    'SELECT FROM customers WHERE id = ANY ($1) ORDER BY id FOR NO KEY UPDATE',
    values,
  );
}

/**
 * Also records each new vehicle's odometer reading. Returns the number of inserted vehicles. The
 * customers of `createdCustomerIds` are uncommitted, and so need no lock.
 */
export async function insertMissingVehicles(
  client: DatabaseClient,
  garageId: string,
  vehicles: ImportedVehicle[],
  createdCustomerIds: Set<string>,
  now: Date,
): Promise<number> {
  const uncheckedVehicles = vehicles.filter(
    ({ customerId }) => !createdCustomerIds.has(customerId),
  );
  const lockedVehicles = await listMissingVehicles(client, uncheckedVehicles);
  await lockVehicleCustomers(client, lockedVehicles);
  const missingVehicles = [
    ...vehicles.filter(({ customerId }) => createdCustomerIds.has(customerId)),
    // A second statement, whose snapshot includes the plates that previous lock holders added.
    ...(await listMissingVehicles(client, lockedVehicles)),
  ];
  return client.executeStatement(
    `WITH input AS (
       SELECT * FROM json_to_recordset($2) AS (id uuid, "customerId" uuid, plate text,
         "searchText" text, make text, model text, year integer, vin text, odometer integer,
         "odometerUnit" text, note text, "isArchived" boolean)
     ),
     inserted AS (
       INSERT INTO vehicles (id, garage_id, garage_customer_id, plate, search_text, make, model,
         year, vin, odometer_unit, note, is_archived)
       SELECT id, $1::uuid, "customerId", plate, "searchText",
         make, model, year, vin, "odometerUnit", note, "isArchived"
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
