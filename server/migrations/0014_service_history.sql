-- A job's record belongs to the garage's vehicle row, and a log entry to the owner's.
CREATE TABLE service_records (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  vehicle_id uuid NOT NULL REFERENCES vehicles ON DELETE CASCADE,
  job_id uuid UNIQUE REFERENCES jobs,
  date date NOT NULL,
  odometer integer NOT NULL CHECK (odometer >= 0),
  odometer_unit text NOT NULL CHECK (odometer_unit IN ('km', 'mi')),
  -- NULL on a job's record, where these three are derived from the job.
  description text,
  cost numeric(15, 2) CHECK (cost >= 0),
  currency text,
  CHECK (num_nulls(description, cost, currency) = CASE WHEN job_id IS NULL THEN 0 ELSE 3 END)
);
CREATE INDEX ON service_records (vehicle_id, date, sequence_number);

ALTER TABLE odometer_readings
  ADD service_record_id uuid UNIQUE REFERENCES service_records ON DELETE CASCADE;

CREATE TABLE reminders (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  vehicle_id uuid NOT NULL REFERENCES vehicles ON DELETE CASCADE,
  -- Set on a garage's next-service reminder, and NULL on an owner's own.
  service_record_id uuid UNIQUE REFERENCES service_records ON DELETE CASCADE,
  title text NOT NULL,
  due_date date,
  -- The local midnight at which the advance notice for due_date begins.
  due_from timestamptz(3) CHECK ((due_from IS NULL) = (due_date IS NULL)),
  due_odometer integer CHECK (num_nonnulls(due_date, due_odometer) > 0),
  odometer_unit text NOT NULL CHECK (odometer_unit IN ('km', 'mi')),
  -- The garage's state, which depends only on its own deliveries and readings.
  is_superseded boolean NOT NULL DEFAULT false,
  is_due_for_garage boolean NOT NULL DEFAULT false,
  -- The owner's state. A change of is_due_for_owner to true sends the notification.
  is_due_for_owner boolean NOT NULL DEFAULT false,
  resolution text CHECK (resolution IN ('done', 'dismissed'))
);
CREATE INDEX ON reminders (vehicle_id);
CREATE INDEX ON reminders (vehicle_id)
  WHERE is_due_for_garage AND NOT is_superseded AND service_record_id IS NOT NULL;
CREATE INDEX ON reminders (due_from)
  WHERE NOT is_superseded AND NOT (is_due_for_garage AND is_due_for_owner);

-- A vehicle row and the garage rows that are linked to it.
CREATE FUNCTION list_vehicle_row_ids(target_vehicle_id uuid) RETURNS uuid[]
LANGUAGE sql STABLE
RETURN target_vehicle_id || ARRAY(SELECT id FROM vehicles WHERE linked_vehicle_id = target_vehicle_id);

-- The odometer is that of reading_vehicle_id. The advance notice is 500 km, or 311 miles.
CREATE FUNCTION is_reminder_due(reminder reminders, reading_vehicle_id uuid, instant timestamptz)
RETURNS boolean
LANGUAGE sql STABLE
RETURN (
  (reminder).due_from <= instant
  OR get_odometer(reading_vehicle_id, (reminder).odometer_unit)
    >= (reminder).due_odometer - convert_distance(500, 'km', (reminder).odometer_unit)
) IS TRUE;

CREATE VIEW due_customer_vehicles AS
SELECT vehicles.garage_id, vehicles.garage_customer_id AS customer_id, reminders.vehicle_id
FROM reminders
JOIN vehicles ON vehicles.id = reminders.vehicle_id
WHERE is_due_for_garage AND NOT is_superseded AND service_record_id IS NOT NULL;

-- A vehicle that its owner deleted, and each garage row that was linked to it. Linking copies
-- neither these rows nor these plates into the account again.
CREATE TABLE vehicle_tombstones (
  owner_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  plate text NOT NULL,
  vehicle_id uuid NOT NULL,
  PRIMARY KEY (owner_user_id, plate, vehicle_id)
);
