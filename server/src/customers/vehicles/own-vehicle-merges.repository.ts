import type { DatabaseClient } from '../../common/database/database-client.js';
import { moveReferences } from '../merged-references.repository.js';

/** Moves everything of the owner's row `duplicateId` to `vehicleId`, and deletes the empty row. */
export async function mergeOwnVehicleRows(
  client: DatabaseClient,
  vehicleId: string,
  duplicateId: string,
): Promise<void> {
  await moveReferences(client, 'vehicles', vehicleId, duplicateId);
  await client.executeStatement('UPDATE notifications SET ref_id = $1 WHERE ref_id = $2', [
    vehicleId,
    duplicateId,
  ]);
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
