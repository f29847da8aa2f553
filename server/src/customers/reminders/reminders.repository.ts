import type { DatabaseClient } from '../../common/database/database-client.js';
import { createOwnJobCondition } from '../linking/record-visibility.repository.js';
import { VEHICLE_SUMMARY_JSON } from '../vehicles/vehicles.repository.js';
import { createReplacedCondition } from './due-check.repository.js';
import type { ReminderSchedule } from './reminder-rules.js';
import type { Reminder, ReminderQuery } from './reminders.schemas.js';

export interface ReminderRow extends Reminder {
  customerId: string | null;
  dueFrom: string | null;
  /** The vehicle's current reading. */
  odometer: number | null;
  /** Orders due reminders first, then by date. */
  sortKey: string;
}

type ReminderValues = ReminderSchedule &
  Pick<Reminder, 'title' | 'odometerUnit'> &
  Partial<Pick<Reminder, 'repeatMonths' | 'repeatDistance'>>;

/** The reminders of user $1 at instant $2. A delivery of any garage can replace an earlier one. */
const SELECT_OWN_REMINDERS = `
  SELECT * FROM (
    SELECT reminders.id, title, due_date, due_from, state.status, jobs.location_id, jobs.customer_id,
      garages.name AS garage_name, vehicles.id AS vehicle_id, vehicles.odometer_unit,
      ${VEHICLE_SUMMARY_JSON} AS vehicle, state.due_odometer, reading.odometer,
      state.due_odometer - reading.odometer AS remaining_distance, repeat_months,
      convert_distance(repeat_distance, reminders.odometer_unit, vehicles.odometer_unit)
        AS repeat_distance,
      resolution IS NOT NULL AND NOT is_replaced AND NOT EXISTS (
        SELECT FROM reminders AS successor
        WHERE successor.previous_reminder_id = reminders.id AND successor.resolution IS NOT NULL
      ) AS can_reopen,
      least(1, greatest(0,
        ($2::timestamptz::date - records.date)::float / nullif(due_date - records.date, 0),
        (get_odometer(vehicles.id, records.odometer_unit) - records.odometer)::float
          / nullif(reminders.due_odometer - records.odometer, 0))) AS progress,
      is_location_bookable(jobs.location_id),
      concat(state.status <> 'due', coalesce(due_date::text, 'none'), reminders.id) COLLATE "C"
        AS sort_key
    FROM vehicles
    JOIN reminders ON reminders.vehicle_id = ANY (list_vehicle_row_ids(vehicles.id))
    LEFT JOIN service_records AS records ON records.id = reminders.service_record_id
    LEFT JOIN jobs ON jobs.id = records.job_id
    LEFT JOIN garages ON garages.id = jobs.garage_id
    CROSS JOIN get_odometer(vehicles.id, vehicles.odometer_unit) AS reading (odometer)
    CROSS JOIN LATERAL (
      SELECT is_superseded OR ${createReplacedCondition('ANY (list_vehicle_row_ids(vehicles.id))')}
        AS is_replaced
    ) AS replacement
    CROSS JOIN LATERAL (
      SELECT convert_distance(due_odometer, reminders.odometer_unit, vehicles.odometer_unit)
          AS due_odometer,
        CASE
          WHEN resolution IS NOT NULL THEN resolution
          WHEN is_replaced THEN 'done'
          WHEN is_reminder_due(reminders, vehicles.id, $2) THEN 'due'
          ELSE 'upcoming'
        END AS status
    ) AS state
    WHERE vehicles.owner_user_id = $1 AND ${createOwnJobCondition('records.job_id')}
  ) AS own_reminders`;

export function listOwnReminders(
  client: DatabaseClient,
  userId: string,
  now: Date,
  query: ReminderQuery,
): Promise<ReminderRow[]> {
  return client.queryRows(
    `${SELECT_OWN_REMINDERS}
     WHERE ($3::uuid IS NULL OR vehicle_id = $3)
       AND ($4::boolean IS NULL OR (status IN ('upcoming', 'due')) = $4)
       AND ($5::text IS NULL OR sort_key > $5)
     ORDER BY sort_key
     LIMIT $6`,
    [userId, now, query.vehicleId, query.isOpen, query.cursor, query.limit + 1],
  );
}

export function findOwnReminder(
  client: DatabaseClient,
  userId: string,
  now: Date,
  reminderId: string,
): Promise<ReminderRow | undefined> {
  return client.queryOptionalRow(`${SELECT_OWN_REMINDERS} WHERE id = $3`, [
    userId,
    now,
    reminderId,
  ]);
}

/** Replaces the schedule if `serviceRecordId` already has a reminder at `sortIndex`. */
export function upsertReminder(
  client: DatabaseClient,
  reminder: ReminderValues & {
    vehicleId: string;
    serviceRecordId?: string;
    sortIndex?: number;
    serviceId?: string | null;
    isRegular?: boolean;
    previousReminderId?: string;
  },
): Promise<{ id: string }> {
  return client.queryRow(
    `INSERT INTO reminders
       (vehicle_id, service_record_id, title, due_date, due_from, due_odometer, odometer_unit,
        repeat_months, repeat_distance, previous_reminder_id, sort_index, service_id, is_regular,
        job_location_id)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13,
       (SELECT location_id FROM jobs WHERE id = (SELECT job_id FROM service_records WHERE id = $2)))
     ON CONFLICT (service_record_id, sort_index)
       DO UPDATE SET due_date = $4, due_from = $5, due_odometer = $6
     RETURNING id`,
    [
      reminder.vehicleId,
      reminder.serviceRecordId,
      reminder.title,
      reminder.dueDate,
      reminder.dueFrom,
      reminder.dueOdometer,
      reminder.odometerUnit,
      reminder.repeatMonths,
      reminder.repeatDistance,
      reminder.previousReminderId,
      reminder.sortIndex ?? 0,
      reminder.serviceId,
      reminder.isRegular ?? true,
    ],
  );
}

export async function updateReminder(
  client: DatabaseClient,
  id: string,
  {
    title,
    dueDate,
    dueFrom,
    dueOdometer,
    odometerUnit,
    repeatMonths,
    repeatDistance,
  }: ReminderValues,
): Promise<void> {
  await client.executeStatement(
    `UPDATE reminders
     SET title = $2, due_date = $3, due_from = $4, due_odometer = $5, odometer_unit = $6,
       repeat_months = $7, repeat_distance = $8
     WHERE id = $1`,
    [id, title, dueDate, dueFrom, dueOdometer, odometerUnit, repeatMonths, repeatDistance],
  );
}

/** Also deletes the occurrence that an earlier completion created. A null `resolution` reopens. */
export async function updateResolution(
  client: DatabaseClient,
  id: string,
  resolution: 'done' | 'dismissed' | null,
): Promise<void> {
  await client.executeStatement(
    `WITH successor AS (DELETE FROM reminders WHERE previous_reminder_id = $1)
     UPDATE reminders SET resolution = $2 WHERE id = $1`,
    [id, resolution],
  );
}

export async function deleteVehicleReminders(
  client: DatabaseClient,
  vehicleId: string,
): Promise<void> {
  await client.executeStatement('DELETE FROM reminders WHERE vehicle_id = $1', [vehicleId]);
}
