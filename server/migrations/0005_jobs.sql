CREATE TYPE job_stage AS ENUM (
  'received', 'inspection', 'awaiting_approval', 'in_progress',
  'quality_check', 'ready', 'delivered', 'cancelled'
);

-- format_document_number('JC', 123) is 'JC-000123'. A value above six digits is not truncated.
CREATE FUNCTION format_document_number(prefix text, value integer) RETURNS text
LANGUAGE sql IMMUTABLE
RETURN prefix || '-' || lpad(value::text, greatest(6, length(value::text)), '0');

CREATE TABLE jobs (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  garage_id uuid NOT NULL,
  sequence_number integer NOT NULL,
  number text NOT NULL GENERATED ALWAYS AS (format_document_number('JC', sequence_number)) STORED,
  location_id uuid NOT NULL,
  customer_id uuid NOT NULL,
  vehicle_id uuid NOT NULL,
  mechanic_id uuid,
  odometer_in integer NOT NULL,
  odometer_unit text NOT NULL CHECK (odometer_unit IN ('km', 'mi')),
  complaint text NOT NULL,
  stage job_stage NOT NULL DEFAULT 'received',
  promised_at timestamptz(3),
  is_waiting_for_parts boolean NOT NULL DEFAULT false,
  tracking_token text NOT NULL UNIQUE,
  created_at timestamptz(3) NOT NULL,
  stage_changed_at timestamptz(3) NOT NULL,
  is_open boolean NOT NULL GENERATED ALWAYS AS (stage < 'delivered') STORED,
  delivered_at timestamptz(3)
    GENERATED ALWAYS AS (CASE WHEN stage = 'delivered' THEN stage_changed_at END) STORED,
  UNIQUE (garage_id, sequence_number),
  FOREIGN KEY (garage_id, location_id) REFERENCES locations (garage_id, id),
  FOREIGN KEY (garage_id, customer_id) REFERENCES customers (garage_id, id),
  FOREIGN KEY (customer_id, vehicle_id) REFERENCES vehicles (garage_customer_id, id),
  FOREIGN KEY (garage_id, mechanic_id) REFERENCES staff_members (garage_id, id)
);
CREATE INDEX ON jobs (location_id, sequence_number);
CREATE INDEX ON jobs (location_id, sequence_number) WHERE is_open;
CREATE INDEX ON jobs (location_id, stage, sequence_number);
CREATE INDEX ON jobs (customer_id);
CREATE INDEX ON jobs (vehicle_id);

CREATE TABLE stage_events (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  job_id uuid NOT NULL REFERENCES jobs,
  stage job_stage NOT NULL,
  at timestamptz(3) NOT NULL,
  -- No foreign key, and a copy of the name: the garage's record outlives the account.
  by_user_id uuid,
  by_name text NOT NULL,
  note text,
  is_note_internal boolean NOT NULL
);
CREATE INDEX ON stage_events (job_id, sequence_number);

CREATE TABLE odometer_readings (
  sequence_number bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  vehicle_id uuid NOT NULL REFERENCES vehicles ON DELETE CASCADE,
  read_at timestamptz(3) NOT NULL,
  value integer NOT NULL CHECK (value >= 0),
  unit text NOT NULL CHECK (unit IN ('km', 'mi'))
);
CREATE INDEX ON odometer_readings (vehicle_id);

CREATE FUNCTION convert_distance(value integer, source_unit text, target_unit text) RETURNS integer
LANGUAGE sql IMMUTABLE
RETURN CASE
  WHEN source_unit = target_unit THEN value
  WHEN target_unit = 'km' THEN round(value * 1.609344)
  ELSE round(value / 1.609344)
END;

-- The most recent reading of a vehicle row and of the garage rows linked to it, in the row's unit.
-- It is derived, so removing a link also removes that garage's readings from the owner's view.
CREATE FUNCTION get_odometer(target_vehicle_id uuid, target_unit text) RETURNS integer
LANGUAGE sql STABLE
RETURN (
  SELECT convert_distance(value, unit, target_unit)
  FROM odometer_readings
  WHERE vehicle_id = ANY (
    target_vehicle_id || ARRAY(SELECT id FROM vehicles WHERE linked_vehicle_id = target_vehicle_id)
  )
  ORDER BY read_at DESC, sequence_number DESC
  LIMIT 1
);
