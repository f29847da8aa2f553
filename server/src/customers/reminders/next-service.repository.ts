import type { DatabaseClient } from '../../common/database/database-client.js';
import type { Reminder } from './reminders.schemas.js';

export async function updateRecordReminder(
  client: DatabaseClient,
  serviceRecordId: string,
  {
    vehicleId,
    dueOdometer,
    odometerUnit,
  }: Pick<Reminder, 'vehicleId' | 'dueOdometer' | 'odometerUnit'>,
): Promise<void> {
  await client.executeStatement(
    `UPDATE reminders SET vehicle_id = $2, due_odometer = $3, odometer_unit = $4
     WHERE service_record_id = $1`,
    [serviceRecordId, vehicleId, dueOdometer, odometerUnit],
  );
}

/** Clears the previous account's state on the reminders of `jobIds`, and deletes its notifications. */
export async function resetJobReminders(client: DatabaseClient, jobIds: string[]): Promise<void> {
  await client.executeStatement(
    `WITH changed AS (
       UPDATE reminders SET resolution = NULL, is_due_for_owner = false
       WHERE service_record_id IN (SELECT id FROM service_records WHERE job_id = ANY ($1))
       RETURNING id
     )
     DELETE FROM notifications WHERE reminder_id IN (SELECT id FROM changed)`,
    [jobIds],
  );
}

/** Returns the reminder of the newest delivery of the garage's row `vehicleId`, in that row's unit. */
export function findNextService(
  client: DatabaseClient,
  vehicleId: string,
): Promise<(Pick<Reminder, 'dueDate' | 'dueOdometer'> & { isDue: boolean }) | undefined> {
  return client.queryOptionalRow(
    `SELECT due_date, is_due_for_garage AS is_due,
       convert_distance(due_odometer, reminders.odometer_unit, vehicles.odometer_unit) AS due_odometer
     FROM reminders JOIN vehicles ON vehicles.id = vehicle_id
     WHERE vehicle_id = $1 AND service_record_id IS NOT NULL AND NOT is_superseded
       AND NOT is_archived`,
    [vehicleId],
  );
}
