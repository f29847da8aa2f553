CREATE EXTENSION IF NOT EXISTS btree_gist;

ALTER TABLE line_groups ADD mechanic_id uuid REFERENCES staff_members;
CREATE INDEX line_groups_mechanic_idx ON line_groups (job_id, mechanic_id) WHERE mechanic_id IS NOT NULL;

CREATE TABLE time_entries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  job_id uuid NOT NULL REFERENCES jobs,
  mechanic_id uuid NOT NULL REFERENCES staff_members,
  location_id uuid NOT NULL,
  -- Of started_at, in the location's time zone.
  date date NOT NULL,
  started_at timestamptz(3) NOT NULL,
  ended_at timestamptz(3) CHECK (ended_at >= started_at),
  -- The time of the start command, and the first 03:00 after started_at. An admin's entry has neither.
  tapped_at timestamptz(3),
  overnight_at timestamptz(3),
  counted_seconds integer NOT NULL GENERATED ALWAYS AS (
    CASE WHEN ended_at IS NULL OR ended_at > overnight_at THEN 0
      ELSE extract(epoch FROM ended_at - started_at) END
  ) STORED,
  CHECK (ended_at IS NOT NULL OR tapped_at IS NOT NULL),
  -- Also allows one running timer per person, because two unbounded ranges overlap.
  EXCLUDE USING gist (mechanic_id WITH =, tstzrange(started_at, ended_at) WITH &&)
);
CREATE INDEX ON time_entries (job_id, started_at, id);
CREATE INDEX ON time_entries (mechanic_id, ended_at);
CREATE INDEX time_entries_period_idx ON time_entries (location_id, date, sequence_number)
  INCLUDE (mechanic_id, counted_seconds, ended_at, overnight_at);

-- Every stop, and each start that created no entry. They are replayed after a late command.
CREATE TABLE timer_commands (
  sequence_number bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  job_id uuid NOT NULL REFERENCES jobs,
  mechanic_id uuid NOT NULL REFERENCES staff_members,
  action text NOT NULL CHECK (action IN ('start', 'stop')),
  tapped_at timestamptz(3) NOT NULL
);
CREATE INDEX ON timer_commands (mechanic_id, tapped_at);

-- The labour of each invoice by mechanic. A void adds the same rows with negative hours.
CREATE TABLE billed_hours (
  sequence_number bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  invoice_id uuid NOT NULL,
  location_id uuid NOT NULL,
  date date NOT NULL,
  mechanic_id uuid,
  -- If false, mechanic_id follows the job's mechanic.
  is_group_mechanic boolean NOT NULL,
  hours numeric NOT NULL
);

INSERT INTO billed_hours (invoice_id, location_id, date, mechanic_id, is_group_mechanic, hours)
SELECT invoice_id, entries.location_id, date, mechanic_id, false,
  CASE entries.kind WHEN 'void' THEN -labour.hours ELSE labour.hours END
FROM sales_entries AS entries
JOIN invoices ON invoices.id = invoice_id
JOIN jobs ON jobs.id = job_id
CROSS JOIN LATERAL (
  SELECT sum(qty) AS hours FROM jsonb_to_recordset(lines) AS line (kind text, qty numeric)
  WHERE line.kind = 'labour'
) AS labour
WHERE entries.kind <> 'credit_note' AND labour.hours IS NOT NULL
ORDER BY entries.sequence_number;

ALTER TABLE billed_hours
  ADD FOREIGN KEY (invoice_id) REFERENCES invoices,
  ADD FOREIGN KEY (mechanic_id) REFERENCES staff_members;
CREATE INDEX ON billed_hours (invoice_id);
CREATE INDEX billed_hours_period_idx ON billed_hours (location_id, date, sequence_number)
  INCLUDE (mechanic_id, hours);
