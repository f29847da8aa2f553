import type { DatabaseClient } from '../../common/database/database-client.js';
import { publishChange } from '../../common/live-events/live-events.repository.js';
import { lockVehicleLists } from '../vehicles/plate-uniqueness.repository.js';
import { publishVehicleChange } from '../vehicles/vehicles.repository.js';

/** True for an `owner_vehicles` row that linking created and that holds none of the owner's records. */
const IS_UNUSED_COPY = `is_created_by_link
  AND NOT EXISTS (SELECT FROM odometer_readings WHERE vehicle_id = owner_vehicles.id)
  AND NOT EXISTS (SELECT FROM service_records WHERE vehicle_id = owner_vehicles.id)
  AND NOT EXISTS (SELECT FROM reminders WHERE vehicle_id = owner_vehicles.id)`;

export function listActiveLinkedVehicles(
  client: DatabaseClient,
  ownerVehicleId: string,
): Promise<{ id: string }[]> {
  return client.queryRows(
    'SELECT id FROM vehicles WHERE linked_vehicle_id = $1 AND NOT is_archived ORDER BY id',
    [ownerVehicleId],
  );
}

/** Hides an unused copy without links from its owner. The row stays, so that a link can move back. */
export async function archiveUnusedCopy(
  client: DatabaseClient,
  ownerVehicleId: string,
): Promise<void> {
  await client.executeStatement(
    `UPDATE vehicles AS owner_vehicles SET is_archived = true
     WHERE id = $1 AND ${IS_UNUSED_COPY}
       AND NOT EXISTS (SELECT FROM vehicles WHERE linked_vehicle_id = $1)`,
    [ownerVehicleId],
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
       AND ${IS_UNUSED_COPY}
       AND NOT EXISTS (
         SELECT FROM vehicles WHERE linked_vehicle_id = owner_vehicles.id AND id <> ALL ($1)
       )`,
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

/** Locks the customers of `userId` in share mode, then the vehicle list. Returns the customer IDs. */
export async function lockLinkedCustomers(
  client: DatabaseClient,
  userId: string,
): Promise<string[]> {
  const customers = await client.queryRows<{ id: string }>(
    'SELECT id FROM customers WHERE linked_user_id = $1 ORDER BY id FOR SHARE',
    [userId],
  );
  await lockVehicleLists(client, [userId]);
  return customers.map((customer) => customer.id);
}

/** Foreign keys clear the links and delete the owner's readings, log entries and reminders. */
export async function deleteOwnVehicle(
  client: DatabaseClient,
  userId: string,
  vehicleId: string,
): Promise<void> {
  await client.executeStatement(
    `INSERT INTO vehicle_tombstones (owner_user_id, vehicle_id, plate, make, year, vin)
     SELECT $1, id, plate, make, year, vin FROM vehicles WHERE id = ANY (list_vehicle_row_ids($2))
     ON CONFLICT DO NOTHING`,
    [userId, vehicleId],
  );
  await client.executeStatement('DELETE FROM vehicles WHERE id = $1', [vehicleId]);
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
