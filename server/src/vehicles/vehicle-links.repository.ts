import type { DatabaseClient } from '../common/database/database-client.js';

/**
 * Links each vehicle of the linked customers to the owner's row with the same plate, which is
 * created when it is absent. Returns the owners' rows that gained a link.
 */
export async function linkVehiclesByPlate(
  client: DatabaseClient,
  customerIds: string[],
): Promise<{ id: string; ownerUserId: string }[]> {
  await client.executeStatement(
    `INSERT INTO vehicles
       (owner_user_id, is_created_by_link, plate, search_text, make, model, year, vin, odometer_unit)
     SELECT linked_user_id, true, plate, vehicles.search_text, make, model, year, vin, odometer_unit
     FROM customers
     JOIN vehicles ON vehicles.garage_customer_id = customers.id
     WHERE customers.id = ANY ($1) AND linked_user_id IS NOT NULL AND linked_vehicle_id IS NULL
     ON CONFLICT (owner_user_id, plate) DO NOTHING`,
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
     RETURNING owner_vehicles.id, owner_vehicles.owner_user_id`,
    [customerIds],
  );
}

/** Also deletes an owner's row that linking created and that has no other link or own reading. */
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
       AND NOT EXISTS (SELECT FROM odometer_readings WHERE vehicle_id = owner_vehicles.id)`,
    [garageVehicleIds],
  );
  await client.executeStatement(
    'UPDATE vehicles SET linked_vehicle_id = NULL WHERE id = ANY ($1)',
    [garageVehicleIds],
  );
}
