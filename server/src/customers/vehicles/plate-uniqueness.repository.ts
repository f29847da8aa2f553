import type { DatabaseClient } from '../../common/database/database-client.js';
import { FieldError, REDACTED } from '../../common/errors/api-error.js';

/** Serializes the changes to the vehicle rows of each of `userIds`, and to their links. */
export async function lockVehicleLists(client: DatabaseClient, userIds: string[]): Promise<void> {
  // `DO UPDATE` locks the existing row even though its condition is false.
  await client.executeStatement(
    `INSERT INTO vehicle_list_locks SELECT DISTINCT unnest($1::uuid[]) ORDER BY 1
     ON CONFLICT (owner_user_id) DO UPDATE SET owner_user_id = excluded.owner_user_id WHERE false`,
    [userIds],
  );
}

/**
 * Throws if the stored plate of `vehicleId` is that of another active row of its owner or customer.
 * The caller holds the lock of that customer, or of the owner's vehicle list.
 */
export async function rejectDuplicatePlate(
  client: DatabaseClient,
  vehicleId: string,
): Promise<void> {
  const duplicateCount = await client.executeStatement(
    `SELECT FROM vehicles
     JOIN vehicles AS others ON others.owner_user_id = vehicles.owner_user_id
       OR others.garage_customer_id = vehicles.garage_customer_id
     WHERE vehicles.id = $1 AND others.id <> $1 AND others.plate_key = vehicles.plate_key
       AND NOT vehicles.is_archived AND NOT others.is_archived`,
    [vehicleId],
  );
  if (duplicateCount > 0) {
    throw new FieldError('DUPLICATE_PLATE', 'plate', `Another vehicle has plate ${REDACTED}`);
  }
}
