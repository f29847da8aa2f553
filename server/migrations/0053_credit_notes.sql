CREATE TABLE credit_notes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  garage_id uuid NOT NULL,
  location_id uuid NOT NULL,
  invoice_id uuid NOT NULL REFERENCES invoices,
  sequence_number integer NOT NULL,
  number text NOT NULL GENERATED ALWAYS AS (format_document_number('CN', sequence_number)) STORED,
  issued_at timestamptz(3) NOT NULL,
  -- In the invoice's time zone.
  issue_date date NOT NULL,
  reason text NOT NULL,
  by_name text NOT NULL,
  -- Empty for a credit of an amount.
  line_ids uuid[] NOT NULL,
  subtotal numeric(16, 3) NOT NULL CHECK (subtotal >= 0),
  taxes jsonb NOT NULL,
  tax numeric(16, 3) NOT NULL CHECK (tax >= 0),
  total numeric(16, 3) NOT NULL CHECK (total > 0 AND total = subtotal + tax),
  UNIQUE (garage_id, sequence_number),
  FOREIGN KEY (garage_id, location_id) REFERENCES locations (garage_id, id)
);
CREATE INDEX ON credit_notes (invoice_id);
CREATE INDEX ON credit_notes (location_id, sequence_number);
CREATE INDEX ON credit_notes (location_id, issue_date) INCLUDE (subtotal);

-- For the search, which also finds void invoices, and the overdue filter.
CREATE INDEX ON invoices (job_id);
CREATE INDEX ON invoices (location_id, sequence_number) WHERE balance > 0;
