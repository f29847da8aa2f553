import type { DatabaseClient } from '../../common/database/database-client.js';
import type { LinkCandidate, VehicleIdentity } from './vehicle-matching-rules.js';

/** The arguments of `decideLink` for one account. */
export interface MatchingInput {
  ownerUserId: string;
  garageVehicles: LinkCandidate[];
  ownerVehicles: LinkCandidate[];
  tombstones: VehicleIdentity[];
}

export interface VehicleLink {
  garageVehicleId: string;
  ownerVehicleId: string;
  ownerUserId: string;
  /** The owner's row does not exist yet, and is inserted as a copy of the garage's. */
  isNew: boolean;
}

interface RelinkCandidate extends VehicleIdentity {
  isCreatedByLink: boolean;
  isLinked: boolean;
}

const IDENTITY_JSON_FIELDS = `'plate', plate, 'make', make, 'year', year, 'vin', vin`;
const LINK_INPUT = `json_to_recordset($1)
  AS links ("garageVehicleId" uuid, "ownerVehicleId" uuid, "ownerUserId" uuid, "isNew" boolean)`;
const UNLINKED_VEHICLES = `customers JOIN vehicles ON garage_customer_id = customers.id
  WHERE customers.id = ANY ($1) AND linked_user_id IS NOT NULL AND linked_vehicle_id IS NULL`;

/** Returns the accounts of those `customerIds` that have an unlinked vehicle. */
export async function listPendingOwnerIds(
  client: DatabaseClient,
  customerIds: string[],
): Promise<string[]> {
  const users = await client.queryRows<{ id: string }>(
    `SELECT DISTINCT linked_user_id AS id FROM ${UNLINKED_VEHICLES}`,
    [customerIds],
  );
  return users.map((user) => user.id);
}

export function listMatchingInputs(
  client: DatabaseClient,
  customerIds: string[],
): Promise<MatchingInput[]> {
  return client.queryRows(
    `SELECT linked_user_id AS owner_user_id,
       json_agg(json_build_object('id', vehicles.id, ${IDENTITY_JSON_FIELDS},
         'isArchivedByGarage', vehicles.is_archived
       ) ORDER BY vehicles.is_archived, vin, vehicles.id) AS garage_vehicles,
       (SELECT coalesce(json_agg(json_build_object('id', id, ${IDENTITY_JSON_FIELDS},
          'isArchivedByGarage', (SELECT bool_or(is_archived AND garage_customer_id = ANY ($1)) IS TRUE
            FROM vehicles
            WHERE linked_vehicle_id = owner_vehicles.id)
        ) ORDER BY is_created_by_link, id), '[]')
        FROM vehicles AS owner_vehicles
        WHERE owner_user_id = linked_user_id AND NOT is_archived) AS owner_vehicles,
       (SELECT coalesce(json_agg(json_build_object('id', vehicle_id, ${IDENTITY_JSON_FIELDS})), '[]')
        FROM vehicle_tombstones WHERE owner_user_id = linked_user_id) AS tombstones
     FROM ${UNLINKED_VEHICLES}
     GROUP BY linked_user_id`,
    [customerIds],
  );
}

export async function insertVehicleLinks(
  client: DatabaseClient,
  links: VehicleLink[],
): Promise<void> {
  await client.executeStatement(
    `WITH copies AS (
       INSERT INTO vehicles (id, owner_user_id, is_created_by_link,
         plate, search_text, make, model, year, vin, odometer_unit, body_type, paint_color)
       SELECT "ownerVehicleId", "ownerUserId", true,
         plate, search_text, make, model, year, vin, odometer_unit, body_type, paint_color
       FROM ${LINK_INPUT} JOIN vehicles ON id = "garageVehicleId"
       WHERE "isNew"
     ), tombstones AS (
       DELETE FROM vehicle_tombstones USING ${LINK_INPUT}
       WHERE owner_user_id = "ownerUserId" AND vehicle_id = "garageVehicleId"
     )
     UPDATE vehicles SET linked_vehicle_id = "ownerVehicleId"
     FROM ${LINK_INPUT} WHERE id = "garageVehicleId"`,
    [JSON.stringify(links)],
  );
}

/** Lists the rows of `ownerUserId`, archived ones last. `isLinked` refers to `garageVehicleId`. */
export function listRelinkCandidates(
  client: DatabaseClient,
  ownerUserId: string,
  garageVehicleId: string,
): Promise<RelinkCandidate[]> {
  return client.queryRows(
    `SELECT id, plate, make, year, vin, is_created_by_link,
       id IS NOT DISTINCT FROM (SELECT linked_vehicle_id FROM vehicles WHERE id = $2) AS is_linked
     FROM vehicles WHERE owner_user_id = $1
     ORDER BY is_archived, is_created_by_link, id`,
    [ownerUserId, garageVehicleId],
  );
}

/** Also restores `ownerVehicleId` if `archiveUnusedCopy` archived it. */
export async function moveVehicleLink(
  client: DatabaseClient,
  garageVehicleId: string,
  ownerVehicleId: string,
): Promise<void> {
  await client.executeStatement(
    `WITH restored AS (UPDATE vehicles SET is_archived = false WHERE id = $2 AND is_archived)
     UPDATE vehicles SET linked_vehicle_id = $2 WHERE id = $1`,
    [garageVehicleId, ownerVehicleId],
  );
}
