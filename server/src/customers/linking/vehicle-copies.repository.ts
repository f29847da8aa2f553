import type { DatabaseClient } from '../../common/database/database-client.js';
import { findStrictMatch, type VehicleIdentity } from './vehicle-matching-rules.js';

/** Returns the customer's row for `ownerVehicle`, creating it when necessary. */
export async function copyVehicleToCustomer(
  client: DatabaseClient,
  ownerVehicle: VehicleIdentity,
  garageId: string,
  customerId: string,
): Promise<{ id: string }> {
  const vehicles = await client.queryRows<VehicleIdentity & { linkedVehicleId: string }>(
    `SELECT id, plate, make, year, vin, linked_vehicle_id FROM vehicles
     WHERE garage_customer_id = $1 AND linked_vehicle_id IS NOT NULL
     ORDER BY is_archived, id`,
    [customerId],
  );
  return (
    vehicles.find(({ linkedVehicleId }) => linkedVehicleId === ownerVehicle.id) ??
    // The row can be linked to the owner's duplicate of `ownerVehicle`.
    findStrictMatch(ownerVehicle, vehicles) ??
    client.queryRow(
      `INSERT INTO vehicles (garage_id, garage_customer_id, is_created_by_booking, linked_vehicle_id,
         plate, search_text, make, model, year, vin, odometer_unit, body_type, paint_color)
       SELECT $2, $3, true, id, plate, search_text, make, model, year, vin, odometer_unit,
         body_type, paint_color
       FROM vehicles
       WHERE id = $1
       RETURNING id`,
      [ownerVehicle.id, garageId, customerId],
    )
  );
}

/** Returns the IDs of the customer's rows that `copyVehicleToCustomer` created. */
export async function listBookingVehicleIds(
  client: DatabaseClient,
  customerId: string,
): Promise<string[]> {
  const vehicles = await client.queryRows<{ id: string }>(
    'SELECT id FROM vehicles WHERE garage_customer_id = $1 AND is_created_by_booking',
    [customerId],
  );
  return vehicles.map((vehicle) => vehicle.id);
}

/** Also moves the jobs and bookings that belong to the vehicles' previous customer. */
export async function moveVehiclesToCustomer(
  client: DatabaseClient,
  vehicleIds: string[],
  customerId: string,
): Promise<void> {
  for (const tableName of ['bookings', 'jobs']) {
    await client.executeStatement(
      `UPDATE ${tableName} SET customer_id = $2 FROM vehicles
       WHERE vehicles.id = ANY ($1) AND vehicle_id = vehicles.id AND customer_id = garage_customer_id`,
      [vehicleIds, customerId],
    );
  }
  await client.executeStatement('UPDATE vehicles SET garage_customer_id = $2 WHERE id = ANY ($1)', [
    vehicleIds,
    customerId,
  ]);
}
