CREATE TABLE invoices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  garage_id uuid NOT NULL,
  location_id uuid NOT NULL,
  job_id uuid NOT NULL REFERENCES jobs,
  sequence_number integer NOT NULL,
  number text NOT NULL GENERATED ALWAYS AS (format_document_number('INV', sequence_number)) STORED,
  issued_at timestamptz(3) NOT NULL,
  -- In the location's time zone.
  issue_date date NOT NULL,
  due_date date NOT NULL,
  -- Copies taken at issue. Later edits to their sources do not change the invoice.
  seller jsonb NOT NULL,
  customer jsonb NOT NULL,
  vehicle jsonb NOT NULL,
  lines jsonb NOT NULL,
  currency text NOT NULL,
  tax_rate_pct numeric(6, 3) NOT NULL,
  time_zone text NOT NULL,
  subtotal numeric(15, 2) NOT NULL CHECK (subtotal >= 0),
  tax numeric(15, 2) NOT NULL,
  total numeric(15, 2) NOT NULL,
  -- Payments minus refunds.
  paid numeric(15, 2) NOT NULL DEFAULT 0 CHECK (paid BETWEEN 0 AND total),
  voided_at timestamptz(3) CHECK (voided_at IS NULL OR paid = 0),
  void_reason text CHECK ((void_reason IS NULL) = (voided_at IS NULL)),
  voided_by_name text,
  balance numeric(15, 2) NOT NULL
    GENERATED ALWAYS AS (CASE WHEN voided_at IS NULL THEN total - paid ELSE 0 END) STORED,
  status text NOT NULL GENERATED ALWAYS AS (
    CASE
      WHEN voided_at IS NOT NULL THEN 'void'
      WHEN paid >= total THEN 'paid'
      WHEN paid > 0 THEN 'partial'
      ELSE 'unpaid'
    END
  ) STORED,
  UNIQUE (garage_id, sequence_number),
  FOREIGN KEY (garage_id, location_id) REFERENCES locations (garage_id, id)
);
CREATE UNIQUE INDEX invoices_job_key ON invoices (job_id) WHERE voided_at IS NULL;
CREATE INDEX ON invoices (location_id, sequence_number);
CREATE INDEX ON invoices (location_id, status, sequence_number);
CREATE INDEX ON invoices (location_id) INCLUDE (balance) WHERE balance > 0;

CREATE TABLE payments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  invoice_id uuid NOT NULL REFERENCES invoices,
  kind text NOT NULL CHECK (kind IN ('payment', 'refund')),
  amount numeric(15, 2) NOT NULL CHECK (amount > 0),
  method text NOT NULL CHECK (method IN ('cash', 'card', 'transfer')),
  note text,
  by_name text NOT NULL,
  at timestamptz(3) NOT NULL
);
CREATE INDEX ON payments (invoice_id);
