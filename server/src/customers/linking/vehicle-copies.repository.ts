import type { DatabaseClient } from '../../common/database/database-client.js';

/** Returns the customer's row that is linked to the owner's vehicle, creating it when necessary. */
export async function copyVehicleToCustomer(
  client: DatabaseClient,
  ownerVehicleId: string,
  garageId: string,
  customerId: string,
): Promise<{ id: string }> {
  const linkedVehicle = await client.queryOptionalRow<{ id: string }>(
    'SELECT id FROM vehicles WHERE linked_vehicle_id = $1 AND garage_customer_id = $2',
    [ownerVehicleId, customerId],
  );
  return (
    linkedVehicle ??
    client.queryRow(
      `INSERT INTO vehicles (garage_id, garage_customer_id, is_created_by_booking, linked_vehicle_id,
         plate, search_text, make, model, year, vin, odometer_unit, body_type, paint_color)
       SELECT $2, $3, true, id, plate, search_text, make, model, year, vin, odometer_unit,
         body_type, paint_color
       FROM vehicles
       WHERE id = $1
       ON CONFLICT (garage_customer_id, plate) DO UPDATE SET linked_vehicle_id = $1
       RETURNING id`,
      [ownerVehicleId, garageId, customerId],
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

/** Also moves the vehicles' jobs and bookings. */
export async function moveVehiclesToCustomer(
  client: DatabaseClient,
  vehicleIds: string[],
  customerId: string,
): Promise<void> {
  await client.executeStatement('UPDATE vehicles SET garage_customer_id = $2 WHERE id = ANY ($1)', [
    vehicleIds,
    customerId,
  ]);
  for (const table of ['bookings', 'jobs']) {
    await client.executeStatement(
      `UPDATE ${table} SET customer_id = $2 WHERE vehicle_id = ANY ($1)`,
      [vehicleIds, customerId],
    );
  }
}
