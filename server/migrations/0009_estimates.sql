-- NULL until the first estimate is sent. Until then the garage's current rate applies.
ALTER TABLE jobs ADD fixed_tax_rate_pct numeric(6, 3);

CREATE TABLE line_items (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  job_id uuid NOT NULL REFERENCES jobs,
  kind text NOT NULL CHECK (kind IN ('labour', 'part', 'discount')),
  description text NOT NULL,
  qty numeric(12, 3) NOT NULL CHECK (qty > 0),
  unit_price numeric(15, 2) NOT NULL CHECK ((unit_price < 0) = (kind = 'discount')),
  total numeric(15, 2) NOT NULL,
  taxable boolean NOT NULL,
  part_id uuid REFERENCES parts CHECK (part_id IS NULL OR kind = 'part'),
  service_id uuid REFERENCES services CHECK (service_id IS NULL OR kind = 'labour'),
  status text NOT NULL CHECK (status IN ('draft', 'sent', 'approved', 'declined')),
  -- True while `qty` is deducted from the part's stock.
  is_used boolean NOT NULL DEFAULT false CHECK (NOT is_used OR part_id IS NOT NULL)
);
CREATE INDEX ON line_items (job_id);

CREATE TABLE estimates (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  job_id uuid NOT NULL REFERENCES jobs,
  version integer NOT NULL,
  status text NOT NULL
    CHECK (status IN ('sent', 'approved', 'declined', 'superseded', 'withdrawn')),
  -- The lines as they were sent.
  lines jsonb NOT NULL,
  tax_rate_pct numeric(6, 3) NOT NULL,
  subtotal numeric(15, 2) NOT NULL CHECK (subtotal >= 0),
  tax numeric(15, 2) NOT NULL,
  total numeric(15, 2) NOT NULL,
  previously_approved_total numeric(15, 2) NOT NULL,
  note text,
  sent_at timestamptz(3) NOT NULL,
  sent_by_name text NOT NULL,
  responded_at timestamptz(3),
  responded_by_name text,
  response_channel text CHECK (response_channel IN ('app', 'link', 'phone', 'in_person')),
  UNIQUE (job_id, version)
);
CREATE UNIQUE INDEX estimates_pending_key ON estimates (job_id) WHERE status = 'sent';
