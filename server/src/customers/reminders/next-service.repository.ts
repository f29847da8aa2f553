import type { DatabaseClient } from '../../common/database/database-client.js';
import type { JobReminder, Reminder } from './reminders.schemas.js';

interface RecordReminder extends JobReminder {
  id: string;
  serviceId: string | null;
  /** 0 for the job's `nextService`. */
  sortIndex: number;
}

/** Selects the reminders of the delivery of `jobIdSql` as a JSON array of `JobReminder`. */
export function createJobRemindersSql(jobIdSql: string, condition = 'true'): string {
  return `(
    SELECT coalesce(json_agg(
      json_build_object('title', title, 'dueDate', due_date, 'dueOdometer', due_odometer)
      ORDER BY sort_index), '[]')
    FROM reminders
    WHERE service_record_id = (SELECT id FROM service_records WHERE job_id = ${jobIdSql})
      AND ${condition})`;
}

export function listRecordReminders(
  client: DatabaseClient,
  serviceRecordId: string,
): Promise<RecordReminder[]> {
  return client.queryRows(
    `SELECT id, service_id, sort_index, title, due_date, due_odometer
     FROM reminders WHERE service_record_id = $1 ORDER BY sort_index`,
    [serviceRecordId],
  );
}

export async function deleteNextService(
  client: DatabaseClient,
  serviceRecordId: string,
): Promise<void> {
  await client.executeStatement(
    'DELETE FROM reminders WHERE service_record_id = $1 AND sort_index = 0',
    [serviceRecordId],
  );
}

export async function updateRecordReminder(
  client: DatabaseClient,
  reminderId: string,
  {
    vehicleId,
    dueOdometer,
    odometerUnit,
  }: Pick<Reminder, 'vehicleId' | 'dueOdometer' | 'odometerUnit'>,
): Promise<void> {
  await client.executeStatement(
    'UPDATE reminders SET vehicle_id = $2, due_odometer = $3, odometer_unit = $4 WHERE id = $1',
    [reminderId, vehicleId, dueOdometer, odometerUnit],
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

/** Lists the open reminders of the garage's row `vehicleId`, in that row's unit, earliest first. */
export function listOpenReminders(
  client: DatabaseClient,
  vehicleId: string,
): Promise<(JobReminder & { isDue: boolean })[]> {
  return client.queryRows(
    `SELECT title, due_date, is_due_for_garage AS is_due,
       convert_distance(due_odometer, reminders.odometer_unit, vehicles.odometer_unit) AS due_odometer
     FROM reminders JOIN vehicles ON vehicles.id = vehicle_id
     WHERE vehicle_id = $1 AND service_record_id IS NOT NULL AND NOT is_superseded
       AND NOT is_archived
     ORDER BY is_due DESC, due_date, title`,
    [vehicleId],
  );
}
