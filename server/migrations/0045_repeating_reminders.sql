-- A log entry's odometer is optional. An entry without one has no row in odometer_readings.
ALTER TABLE service_records
  ALTER odometer DROP NOT NULL,
  ADD CHECK (job_id IS NULL OR odometer IS NOT NULL);

ALTER TABLE reminders
  ADD repeat_months integer CHECK (repeat_months > 0),
  -- In odometer_unit.
  ADD repeat_distance integer CHECK (repeat_distance > 0),
  -- The repeating reminder whose completion created this one.
  ADD previous_reminder_id uuid REFERENCES reminders ON DELETE SET NULL;
CREATE UNIQUE INDEX ON reminders (previous_reminder_id) WHERE previous_reminder_id IS NOT NULL;
