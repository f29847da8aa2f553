import type { DatabaseClient } from '../../common/database/database-client.js';

/** The owner's row for a vehicle, or the garage's row while it has no link. */
interface RootVehicle {
  id: string;
  ownerUserId: string | null;
}

interface CustomerReference {
  customerId: string;
  garageId: string;
}

/**
 * True if a later delivery replaces the row `reminders`, whose service record is the row `records`.
 * `vehicleIdSql` selects the vehicle rows of those deliveries.
 */
export function createReplacedCondition(vehicleIdSql: string): string {
  return `EXISTS (
    SELECT FROM reminders AS later
    JOIN service_records ON service_records.id = later.service_record_id
    WHERE later.vehicle_id = ${vehicleIdSql}
      AND service_records.sequence_number > records.sequence_number
      AND is_reminder_replaced(reminders, later))`;
}

/** Serializes writes to the records and reminders of a vehicle, across its linked rows. */
export function lockVehicleHistory(
  client: DatabaseClient,
  vehicleId: string,
): Promise<RootVehicle | undefined> {
  return client.queryOptionalRow(
    {
      name: 'lock_vehicle_history',
      text: `SELECT id, owner_user_id, pg_advisory_xact_lock(hashtextextended(id::text, 0))
       FROM vehicles
       WHERE id = (SELECT coalesce(linked_vehicle_id, id) FROM vehicles WHERE id = $1)`,
    },
    [vehicleId],
  );
}

/** Recomputes `is_due_for_garage` and `is_superseded`. Returns the affected customers. */
export function updateGarageStates(
  client: DatabaseClient,
  rootVehicleId: string,
  now: Date,
): Promise<CustomerReference[]> {
  return client.queryRows(
    {
      name: 'update_garage_states',
      text: `WITH states AS MATERIALIZED (
         SELECT reminders.id, is_reminder_due(reminders, reminders.vehicle_id, $2) AS is_due,
           ${createReplacedCondition('reminders.vehicle_id')} AS has_successor
         FROM reminders
         LEFT JOIN service_records AS records ON records.id = reminders.service_record_id
         WHERE reminders.vehicle_id = ANY (list_vehicle_row_ids($1))
       ), changed AS (
         UPDATE reminders SET is_due_for_garage = is_due, is_superseded = has_successor
         FROM states
         WHERE states.id = reminders.id
           AND (is_due_for_garage, is_superseded) <> (is_due, has_successor)
         RETURNING vehicle_id
       )
       SELECT garage_id, garage_customer_id AS customer_id
       FROM vehicles
       WHERE id IN (SELECT vehicle_id FROM changed) AND garage_id IS NOT NULL`,
    },
    [rootVehicleId, now],
  );
}

/** Returns the reminders whose state changed. */
export function updateOwnerStates(
  client: DatabaseClient,
  rootVehicleId: string,
  now: Date,
): Promise<{ id: string }[]> {
  return client.queryRows(
    {
      name: 'update_owner_states',
      text: `UPDATE reminders SET is_due_for_owner = NOT is_due_for_owner
       WHERE vehicle_id = ANY (list_vehicle_row_ids($1))
         AND NOT is_superseded
         AND is_due_for_owner <> is_reminder_due(reminders, $1, $2)
       RETURNING id`,
    },
    [rootVehicleId, now],
  );
}

/** Lists the vehicles with a reminder whose `due_from` is by `instant` and whose due flag is unset. */
export function listUncheckedVehicles(
  client: DatabaseClient,
  instant: Date,
): Promise<{ id: string }[]> {
  return client.queryRows(
    `SELECT DISTINCT vehicle_id AS id
     FROM reminders
     WHERE due_from <= $1 AND NOT is_superseded AND NOT (is_due_for_garage AND is_due_for_owner)`,
    [instant],
  );
}
