-- Set on a `reminder_due` notification, which is deleted with its reminder.
ALTER TABLE notifications ADD reminder_id uuid REFERENCES reminders ON DELETE CASCADE;

-- A garage's notification refers to the vehicle's newest delivery at its `created_at`.
UPDATE notifications SET reminder_id = (
  SELECT reminders.id FROM vehicles
  JOIN jobs ON jobs.vehicle_id = vehicles.id
  JOIN service_records ON service_records.job_id = jobs.id
  JOIN reminders ON reminders.service_record_id = service_records.id
  WHERE vehicles.linked_vehicle_id = notifications.ref_id
    AND jobs.customer_id = notifications.customer_id
    AND jobs.delivered_at <= notifications.created_at
  ORDER BY service_records.sequence_number DESC
  LIMIT 1
)
WHERE kind = 'reminder_due' AND customer_id IS NOT NULL;

CREATE INDEX ON notifications (reminder_id) WHERE reminder_id IS NOT NULL;
