import type { DatabaseClient } from '../../common/database/database-client.js';
import { requireFound } from '../../common/errors/api-error.js';
import { publishChange } from '../../common/live-events/live-events.repository.js';
import { normalizeSearchText } from '../../common/search-text.js';
import type { NewVehicle, Vehicle, VehicleQuery } from './vehicles.schemas.js';

/** Either `ownerUserId`, or `garageId` with `garageCustomerId`. */
export interface VehicleParent {
  ownerUserId?: string;
  garageId?: string;
  garageCustomerId?: string;
}

/** A joined `vehicles` row as a `VehicleSummary` object. */
export const VEHICLE_SUMMARY_JSON = `json_build_object(
  'plate', vehicles.plate, 'make', vehicles.make, 'model', vehicles.model, 'year', vehicles.year,
  'bodyType', vehicles.body_type, 'paintColor', vehicles.paint_color)`;

/** True if the customer of a joined `vehicles` row has another active vehicle of its model. */
export const IS_MODEL_AMBIGUOUS = `EXISTS (
  SELECT FROM vehicles AS other_vehicles
  WHERE other_vehicles.garage_customer_id = vehicles.garage_customer_id
    AND other_vehicles.id <> vehicles.id AND NOT other_vehicles.is_archived
    AND lower(other_vehicles.model) = lower(vehicles.model)) AS is_model_ambiguous`;

/** The unit in which an `odometer_readings` row is read: that of its job or service record, if any. */
export const READING_UNIT = `coalesce(
  (SELECT odometer_unit FROM jobs WHERE id = odometer_readings.job_id),
  (SELECT odometer_unit FROM service_records WHERE id = odometer_readings.service_record_id),
  unit)`;

export const VEHICLE_COLUMNS = `id, owner_user_id, garage_customer_id, plate, make, model, year, vin,
  note, is_archived, previous_vehicle_id, body_type, paint_color, odometer_unit,
  get_odometer(id, odometer_unit) AS odometer,
  (SELECT json_build_object('value', convert_distance(value, unit, ${READING_UNIT}), 'unit', ${READING_UNIT})
   FROM odometer_readings WHERE vehicle_id = vehicles.id
   ORDER BY read_at DESC, sequence_number DESC LIMIT 1) AS latest_reading`;

export function insertVehicle(
  client: DatabaseClient,
  parent: VehicleParent,
  input: NewVehicle,
): Promise<Vehicle> {
  return client.queryRow<Vehicle>(
    {
      name: 'insert_vehicle',
      text: `INSERT INTO vehicles (owner_user_id, garage_id, garage_customer_id,
           plate, search_text, make, model, year, vin, odometer_unit, body_type, paint_color, note)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)
         RETURNING ${VEHICLE_COLUMNS}`,
    },
    [
      parent.ownerUserId,
      parent.garageId,
      parent.garageCustomerId,
      input.plate,
      normalizeSearchText(input.plate),
      input.make,
      input.model,
      input.year,
      input.vin,
      input.odometerUnit ?? 'km',
      input.bodyType,
      input.paintColor,
      input.note,
    ],
  );
}

export function updateVehicle(client: DatabaseClient, vehicle: Vehicle): Promise<Vehicle> {
  return client.queryRow<Vehicle>(
    `UPDATE vehicles SET
         plate = $2, search_text = $3, make = $4, model = $5, year = $6, vin = $7,
         odometer_unit = $8, body_type = $9, paint_color = $10, note = $11
       WHERE id = $1
       RETURNING ${VEHICLE_COLUMNS}`,
    [
      vehicle.id,
      vehicle.plate,
      normalizeSearchText(vehicle.plate),
      vehicle.make,
      vehicle.model,
      vehicle.year,
      vehicle.vin,
      vehicle.odometerUnit,
      vehicle.bodyType,
      vehicle.paintColor,
      vehicle.note,
    ],
  );
}

export function lockVehicle(client: DatabaseClient, vehicleId: string): Promise<Vehicle> {
  return client.queryRow(
    {
      name: 'lock_vehicle',
      text: `SELECT ${VEHICLE_COLUMNS} FROM vehicles WHERE id = $1 FOR NO KEY UPDATE`,
    },
    [vehicleId],
  );
}

export async function requireOwnVehicle(
  client: DatabaseClient,
  userId: string,
  vehicleId: string,
): Promise<Vehicle> {
  const vehicle = await client.queryOptionalRow<Vehicle>(
    {
      name: 'require_own_vehicle',
      text: `SELECT ${VEHICLE_COLUMNS} FROM vehicles
       WHERE owner_user_id = $1 AND id = $2 AND NOT is_archived`,
    },
    [userId, vehicleId],
  );
  return requireFound(vehicle, 'vehicle', { vehicleId });
}

export function listOwnVehicles(
  client: DatabaseClient,
  userId: string,
  query: VehicleQuery,
): Promise<Vehicle[]> {
  return client.queryRows(
    `SELECT ${VEHICLE_COLUMNS}
     FROM vehicles
     WHERE owner_user_id = $1 AND NOT is_archived AND ($2::text IS NULL OR (plate, id) > ($2, $3))
     ORDER BY plate, id
     LIMIT $4`,
    [userId, query.cursor?.plate, query.cursor?.id, query.limit + 1],
  );
}

export function findCustomerVehicle(
  client: DatabaseClient,
  customerId: string,
  vehicleId: string,
): Promise<Vehicle | undefined> {
  return client.queryOptionalRow(
    {
      name: 'find_customer_vehicle',
      text: `SELECT ${VEHICLE_COLUMNS} FROM vehicles WHERE garage_customer_id = $1 AND id = $2`,
    },
    [customerId, vehicleId],
  );
}

export function listCustomerVehicles(
  client: DatabaseClient,
  customerId: string,
): Promise<Vehicle[]> {
  return client.queryRows(
    {
      name: 'list_customer_vehicles',
      text: `SELECT ${VEHICLE_COLUMNS} FROM vehicles WHERE garage_customer_id = $1 ORDER BY plate`,
    },
    [customerId],
  );
}

/** Publishes a change of the vehicle, its service records and its reminders to `userId`. */
export async function publishVehicleChange(
  client: DatabaseClient,
  vehicleId: string,
  userId: string,
): Promise<void> {
  for (const resource of ['vehicle', 'service_record', 'reminder'] as const) {
    await publishChange(client, resource, vehicleId, [userId]);
  }
}
