import type { DatabaseClient } from '../../common/database/database-client.js';
import { lockVehicleLists } from './plate-uniqueness.repository.js';
import { requireOwnVehicle } from './vehicles.repository.js';
import type { Vehicle } from './vehicles.schemas.js';

/** Locks the vehicle list of `userId`, which blocks the deletion or merge of `vehicleId`. */
export async function lockOwnVehicle(
  client: DatabaseClient,
  userId: string,
  vehicleId: string,
): Promise<Vehicle> {
  await lockVehicleLists(client, [userId]);
  return requireOwnVehicle(client, userId, vehicleId);
}
