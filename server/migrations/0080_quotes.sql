-- A quote is a row of jobs without a sequence_number. Check-in assigns one.
ALTER TABLE jobs
  ALTER sequence_number DROP NOT NULL,
  ALTER vehicle_id DROP NOT NULL,
  ADD quote_number integer,
  ADD vehicle_description text,
  -- The last day of acceptance, in the location's time zone.
  ADD expiry_date date,
  ADD lost_reason text,
  DROP number,
  DROP is_open;

ALTER TABLE jobs
  ADD number text NOT NULL GENERATED ALWAYS AS (coalesce(
    format_document_number('JC', sequence_number), format_document_number('Q', quote_number)
  )) STORED,
  ADD is_quote boolean NOT NULL GENERATED ALWAYS AS (sequence_number IS NULL) STORED,
  ADD is_open boolean NOT NULL GENERATED ALWAYS AS (
    sequence_number IS NOT NULL AND stage NOT IN ('delivered', 'cancelled')
  ) STORED,
  ADD CONSTRAINT jobs_quote_check CHECK (CASE WHEN sequence_number IS NULL
    THEN stage = 'received' AND expiry_date IS NOT NULL
      AND num_nonnulls(vehicle_id, vehicle_description) > 0
    ELSE vehicle_id IS NOT NULL AND lost_reason IS NULL
  END);

CREATE INDEX ON jobs (location_id, sequence_number) WHERE is_open;
CREATE UNIQUE INDEX ON jobs (garage_id, quote_number) WHERE quote_number IS NOT NULL;
CREATE INDEX jobs_quotes_idx ON jobs (location_id, quote_number)
  WHERE is_quote AND lost_reason IS NULL;
CREATE INDEX jobs_lost_quotes_idx ON jobs (location_id, quote_number) WHERE lost_reason IS NOT NULL;

-- Check-in clears it, and sets jobs.booking_id.
ALTER TABLE bookings ADD quote_id uuid REFERENCES jobs;
CREATE INDEX ON bookings (quote_id) WHERE quote_id IS NOT NULL;
CREATE UNIQUE INDEX bookings_quote_key ON bookings (quote_id)
  WHERE quote_id IS NOT NULL AND status IN ('requested', 'confirmed', 'checked_in');

ANALYZE jobs;
