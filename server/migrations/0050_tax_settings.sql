ALTER TABLE garages
  ADD tax_name text NOT NULL DEFAULT 'Tax',
  ADD is_tax_inclusive boolean NOT NULL DEFAULT false,
  ADD automatic_fees jsonb NOT NULL DEFAULT '[]';

-- NULL applies the garage's tax to every line kind.
ALTER TABLE locations ADD taxes jsonb CHECK (jsonb_array_length(taxes) <= 4);

ALTER TABLE customers
  ADD is_tax_exempt boolean NOT NULL DEFAULT false,
  ADD tax_id text,
  -- NULL applies the garage's terms.
  ADD payment_terms_days integer CHECK (payment_terms_days BETWEEN 0 AND 365);

-- Amounts get three decimals. A column's type cannot change while a generated column reads it.
ALTER TABLE parts ALTER cost TYPE numeric(16, 3), ALTER price TYPE numeric(16, 3);
ALTER TABLE service_records ALTER cost TYPE numeric(16, 3);
ALTER TABLE payments ALTER amount TYPE numeric(16, 3);
ALTER TABLE line_items ALTER unit_price TYPE numeric(16, 3), ALTER total TYPE numeric(16, 3);
ALTER TABLE estimates
  ALTER subtotal TYPE numeric(16, 3),
  ALTER tax TYPE numeric(16, 3),
  ALTER total TYPE numeric(16, 3),
  ALTER previously_approved_total TYPE numeric(16, 3);

-- The rounding of a service's price depends on the garage's currency, so it is calculated on read.
ALTER TABLE services DROP price, ALTER labour_rate TYPE numeric(16, 3);

ALTER TABLE invoices
  DROP balance,
  DROP status,
  ALTER subtotal TYPE numeric(16, 3),
  ALTER tax TYPE numeric(16, 3),
  ALTER total TYPE numeric(16, 3),
  ALTER paid TYPE numeric(16, 3);
ALTER TABLE invoices
  ADD balance numeric(16, 3) NOT NULL
    GENERATED ALWAYS AS (CASE WHEN voided_at IS NULL THEN total - paid ELSE 0 END) STORED,
  ADD status text NOT NULL GENERATED ALWAYS AS (
    CASE
      WHEN voided_at IS NOT NULL THEN 'void'
      WHEN paid >= total THEN 'paid'
      WHEN paid > 0 THEN 'partial'
      ELSE 'unpaid'
    END
  ) STORED;
CREATE INDEX ON invoices (location_id, status, sequence_number);
CREATE INDEX ON invoices (location_id) INCLUDE (balance) WHERE balance > 0;
