import type { DatabaseClient } from '../../common/database/database-client.js';

/** A link to a row that the owner added precedes one to a row that linking created. */
export function listVehicleLinks(
  client: DatabaseClient,
  vehicleIds: string[],
): Promise<{ id: string; linkedVehicleId: string }[]> {
  return client.queryRows(
    `SELECT vehicles.id, vehicles.linked_vehicle_id
     FROM vehicles
     JOIN vehicles AS owner_vehicles ON owner_vehicles.id = vehicles.linked_vehicle_id
     WHERE vehicles.id = ANY ($1)
     ORDER BY owner_vehicles.is_created_by_link, array_position($1, vehicles.id)`,
    [vehicleIds],
  );
}

export async function setVehicleLink(
  client: DatabaseClient,
  vehicleId: string,
  linkedVehicleId: string,
): Promise<void> {
  await client.executeStatement('UPDATE vehicles SET linked_vehicle_id = $2 WHERE id = $1', [
    vehicleId,
    linkedVehicleId,
  ]);
}

/**
 * Rewrites `previous_vehicle_id` to one acyclic list: `vehicleId`, then `previousVehicleId` and its
 * predecessors, then the other predecessors of `vehicleId`.
 */
export async function joinOwnershipChains(
  client: DatabaseClient,
  vehicleId: string,
  previousVehicleId: string,
): Promise<void> {
  await client.executeStatement(
    `WITH RECURSIVE chains (id, sort_key) AS (
       VALUES ($2::uuid, ARRAY[1, 0]), ($1::uuid, ARRAY[2, 0])
       UNION ALL
       SELECT previous_vehicle_id, ARRAY[sort_key[1], sort_key[2] + 1]
       FROM chains JOIN vehicles USING (id)
       WHERE previous_vehicle_id IS NOT NULL
     ), links AS (
       SELECT id, lead(id) OVER (ORDER BY id <> $1, min(sort_key)) AS previous_id
       FROM chains GROUP BY id
     )
     UPDATE vehicles SET previous_vehicle_id = previous_id
     FROM links
     WHERE vehicles.id = links.id AND previous_vehicle_id IS DISTINCT FROM previous_id`,
    [vehicleId, previousVehicleId],
  );
}
