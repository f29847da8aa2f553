ALTER TABLE line_items
  ADD part_number text,
  ADD part_condition text CHECK (part_condition IN ('new', 'used', 'reconditioned')),
  ADD unit_cost numeric(15, 3) CHECK (unit_cost >= 0);

ALTER TABLE jobs
  ADD purchase_order text,
  ADD work_done text;

ALTER TABLE garages
  ADD invoice_title text NOT NULL DEFAULT 'Invoice',
  ADD invoice_footer text,
  ADD payment_instructions text,
  ADD payment_url text CHECK (payment_url ILIKE 'https://%');

ALTER TABLE invoices
  -- A snapshot taken at issue. NULL for an invoice of release 1.0.0.
  ADD details jsonb,
  -- The cost of the part and sublet lines that have a unitCost.
  ADD cost_total numeric NOT NULL DEFAULT 0,
  -- The number of part and sublet lines without a unitCost.
  ADD uncosted_line_count integer NOT NULL DEFAULT 0;

UPDATE invoices
SET uncosted_line_count = (
  SELECT count(*) FROM jsonb_array_elements(lines) AS line WHERE line ->> 'kind' IN ('part', 'sublet')
)
WHERE lines @> '[{"kind": "part"}]' OR lines @> '[{"kind": "sublet"}]';
