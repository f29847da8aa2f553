ALTER TABLE garages
  ADD tax_id text,
  -- 0 means that an invoice is due on its issue date.
  ADD payment_terms_days integer NOT NULL DEFAULT 0 CHECK (payment_terms_days >= 0);

CREATE TABLE services (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  garage_id uuid NOT NULL REFERENCES garages,
  name text NOT NULL,
  default_labour_hours numeric(12, 3) NOT NULL CHECK (default_labour_hours > 0),
  labour_rate numeric(15, 2) NOT NULL CHECK (labour_rate >= 0),
  price numeric(15, 2) NOT NULL
    GENERATED ALWAYS AS (round(default_labour_hours * labour_rate, 2)) STORED,
  is_archived boolean NOT NULL DEFAULT false,
  UNIQUE (garage_id, id)
);
CREATE UNIQUE INDEX services_name_key ON services (garage_id, lower(name)) WHERE NOT is_archived;
CREATE INDEX ON services (garage_id, is_archived, lower(name), id);
