import type { DatabaseClient } from '../../common/database/database-client.js';
import { publishChange } from '../../common/live-events/live-events.repository.js';
import { publishVehicleChange } from '../vehicles/vehicles.repository.js';

/**
 * Links each vehicle of the linked customers to the owner's row with the same plate, which is
 * created when it is absent, unless the owner deleted it. Returns the owners' rows that gained a link.
 */
export async function linkVehiclesByPlate(
  client: DatabaseClient,
  customerIds: string[],
): Promise<{ id: string; ownerUserId: string; garageVehicleId: string }[]> {
  await client.executeStatement(
    `INSERT INTO vehicles (owner_user_id, is_created_by_link,
       plate, search_text, make, model, year, vin, odometer_unit, body_type, paint_color)
     SELECT linked_user_id, true, plate, vehicles.search_text, make, model, year, vin, odometer_unit,
       body_type, paint_color
     FROM customers
     JOIN vehicles ON vehicles.garage_customer_id = customers.id
     WHERE customers.id = ANY ($1) AND linked_user_id IS NOT NULL AND linked_vehicle_id IS NULL
       AND NOT EXISTS (
         SELECT FROM vehicle_tombstones AS tombstones
         WHERE tombstones.owner_user_id = linked_user_id
           AND (tombstones.plate = vehicles.plate OR tombstones.vehicle_id = vehicles.id)
       )
     ON CONFLICT (owner_user_id, plate) WHERE owner_user_id IS NOT NULL DO NOTHING`,
    [customerIds],
  );
  return client.queryRows(
    `UPDATE vehicles SET linked_vehicle_id = owner_vehicles.id
     FROM customers
     JOIN vehicles AS owner_vehicles ON owner_vehicles.owner_user_id = customers.linked_user_id
     WHERE customers.id = ANY ($1)
       AND vehicles.garage_customer_id = customers.id
       AND vehicles.plate = owner_vehicles.plate
       AND vehicles.linked_vehicle_id IS NULL
     RETURNING owner_vehicles.id, owner_vehicles.owner_user_id, vehicles.id AS garage_vehicle_id`,
    [customerIds],
  );
}

/** Also deletes an owner's row that linking created and that has no other link or own data. */
export async function deleteVehicleLinks(
  client: DatabaseClient,
  garageVehicleIds: string[],
): Promise<void> {
  await client.executeStatement(
    `DELETE FROM vehicles AS owner_vehicles
     WHERE id IN (SELECT linked_vehicle_id FROM vehicles WHERE id = ANY ($1))
       AND is_created_by_link
       AND NOT EXISTS (
         SELECT FROM vehicles WHERE linked_vehicle_id = owner_vehicles.id AND id <> ALL ($1)
       )
       AND NOT EXISTS (SELECT FROM odometer_readings WHERE vehicle_id = owner_vehicles.id)
       AND NOT EXISTS (SELECT FROM service_records WHERE vehicle_id = owner_vehicles.id)
       AND NOT EXISTS (SELECT FROM reminders WHERE vehicle_id = owner_vehicles.id)`,
    [garageVehicleIds],
  );
  await client.executeStatement(
    'UPDATE vehicles SET linked_vehicle_id = NULL WHERE id = ANY ($1)',
    [garageVehicleIds],
  );
}

export async function clearOwnerVehicleLinks(
  client: DatabaseClient,
  userId: string,
): Promise<void> {
  await client.executeStatement(
    `UPDATE vehicles SET linked_vehicle_id = NULL
     WHERE linked_vehicle_id IN (SELECT id FROM vehicles WHERE owner_user_id = $1)`,
    [userId],
  );
}

/** Locks the customers linked to `userId` in share mode, and returns their IDs. */
export async function lockLinkedCustomers(
  client: DatabaseClient,
  userId: string,
): Promise<string[]> {
  const customers = await client.queryRows<{ id: string }>(
    'SELECT id FROM customers WHERE linked_user_id = $1 ORDER BY id FOR SHARE',
    [userId],
  );
  return customers.map((customer) => customer.id);
}

/** Foreign keys clear the links and delete the owner's readings, log entries and reminders. */
export async function deleteOwnVehicle(
  client: DatabaseClient,
  userId: string,
  vehicleId: string,
): Promise<void> {
  await client.executeStatement(
    `INSERT INTO vehicle_tombstones (owner_user_id, plate, vehicle_id)
     SELECT $1, plate, id FROM vehicles WHERE id = ANY (list_vehicle_row_ids($2))
     ON CONFLICT DO NOTHING`,
    [userId, vehicleId],
  );
  await client.executeStatement('DELETE FROM vehicles WHERE id = $1', [vehicleId]);
}

export async function deleteTombstones(
  client: DatabaseClient,
  userId: string,
  plate: string,
): Promise<void> {
  await client.executeStatement(
    'DELETE FROM vehicle_tombstones WHERE owner_user_id = $1 AND plate = $2',
    [userId, plate],
  );
}

/** A vehicle's links also determine which jobs and bookings its owner sees. */
export async function publishLinkChange(
  client: DatabaseClient,
  vehicleId: string,
  userId: string,
): Promise<void> {
  await publishVehicleChange(client, vehicleId, userId);
  await publishChange(client, 'job', vehicleId, [userId]);
  await publishChange(client, 'booking', vehicleId, [userId]);
}
