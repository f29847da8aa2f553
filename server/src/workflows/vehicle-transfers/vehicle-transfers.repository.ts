import type { DatabaseClient } from '../../common/database/database-client.js';

export function findSuccessorVehicle(
  client: DatabaseClient,
  vehicleId: string,
): Promise<{ id: string } | undefined> {
  return client.queryOptionalRow('SELECT id FROM vehicles WHERE previous_vehicle_id = $1', [
    vehicleId,
  ]);
}
