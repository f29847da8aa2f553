import type { DatabaseClient } from '../../common/database/database-client.js';

/** Moves everything of the owner's row `duplicateId` to `vehicleId`, and deletes the empty row. */
export async function mergeOwnVehicleRows(
  client: DatabaseClient,
  vehicleId: string,
  duplicateId: string,
): Promise<void> {
  for (const [tableName, columnName] of [
    ['vehicles', 'linked_vehicle_id'],
    ['odometer_readings', 'vehicle_id'],
    ['service_records', 'vehicle_id'],
    ['reminders', 'vehicle_id'],
    ['notifications', 'ref_id'],
  ]) {
    await client.executeStatement(
      `UPDATE ${tableName} SET ${columnName} = $1 WHERE ${columnName} = $2`,
      [vehicleId, duplicateId],
    );
  }
  await client.executeStatement(
    `WITH duplicate AS (DELETE FROM vehicles WHERE id = $2 RETURNING *)
     UPDATE vehicles SET vin = coalesce(vehicles.vin, duplicate.vin),
       body_type = coalesce(vehicles.body_type, duplicate.body_type),
       paint_color = coalesce(vehicles.paint_color, duplicate.paint_color),
       is_created_by_link = vehicles.is_created_by_link AND duplicate.is_created_by_link
     FROM duplicate WHERE vehicles.id = $1`,
    [vehicleId, duplicateId],
  );
}
