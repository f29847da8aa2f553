-- One row per invoice, void and credit note, never updated. The last two have negative amounts.
CREATE TABLE sales_entries (
  sequence_number bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  kind text NOT NULL CHECK (kind IN ('invoice', 'void', 'credit_note')),
  invoice_id uuid NOT NULL,
  credit_note_id uuid CHECK ((credit_note_id IS NOT NULL) = (kind = 'credit_note')),
  location_id uuid NOT NULL,
  -- Both in the invoice's time zone.
  date date NOT NULL,
  invoice_date date NOT NULL,
  subtotal numeric(16, 3) NOT NULL,
  tax numeric(16, 3) NOT NULL,
  labour_subtotal numeric(16, 3) NOT NULL,
  part_subtotal numeric(16, 3) NOT NULL,
  fee_subtotal numeric(16, 3) NOT NULL,
  sublet_subtotal numeric(16, 3) NOT NULL,
  -- Sales to a tax-exempt customer, and lines without a tax for any other customer.
  exempt_subtotal numeric(16, 3) NOT NULL,
  untaxed_subtotal numeric(16, 3) NOT NULL,
  -- Of the part and sublet lines with a unit cost. The other part and sublet lines are uncosted.
  cost numeric NOT NULL,
  uncosted_subtotal numeric(16, 3) NOT NULL,
  uncosted_line_count integer NOT NULL,
  CHECK (subtotal = labour_subtotal + part_subtotal + fee_subtotal + sublet_subtotal)
);

CREATE TABLE sales_entry_taxes (
  sequence_number bigint NOT NULL,
  location_id uuid NOT NULL,
  date date NOT NULL,
  name text NOT NULL,
  rate_pct numeric(6, 3) NOT NULL,
  taxable_amount numeric(16, 3) NOT NULL,
  amount numeric(16, 3) NOT NULL
);

CREATE FUNCTION pg_temp.prorate_amount(amount numeric, weight numeric, total_weight numeric)
RETURNS numeric LANGUAGE sql AS $$
  SELECT coalesce(round(amount * weight / nullif(total_weight, 0), greatest(2, min_scale(amount))), 0)
$$;

-- No stored line has a unit cost. Each kind gets the increase of the rounded running total.
INSERT INTO sales_entries (kind, invoice_id, credit_note_id, location_id, date, invoice_date, subtotal,
  tax, part_subtotal, sublet_subtotal, fee_subtotal, labour_subtotal, exempt_subtotal,
  untaxed_subtotal, cost, uncosted_subtotal, uncosted_line_count)
SELECT events.kind, invoices.id, credit_note_id, location_id, date, issue_date, events.subtotal,
  events.tax, part_sum, sublet_sum - part_sum, fee_sum - sublet_sum, events.subtotal - fee_sum,
  CASE WHEN is_tax_exempt THEN events.subtotal ELSE 0 END,
  CASE WHEN is_tax_exempt THEN 0 ELSE untaxed_sum END,
  0, sublet_sum, line_count * line_count_factor
FROM (
  SELECT 'invoice', id, NULL::uuid, issued_at, issue_date, subtotal, tax, '{}'::uuid[], 1 FROM invoices
  UNION ALL
  SELECT 'void', id, NULL, voided_at, timezone(time_zone, voided_at)::date, -subtotal, -tax, '{}', -1
  FROM invoices WHERE voided_at IS NOT NULL
  UNION ALL
  SELECT 'credit_note', invoice_id, id, issued_at, issue_date, -subtotal, -tax, line_ids, 0
  FROM credit_notes
) AS events (kind, invoice_id, credit_note_id, at, date, subtotal, tax, line_ids, line_count_factor)
JOIN invoices ON invoices.id = invoice_id
CROSS JOIN LATERAL (
  SELECT count(*) FILTER (WHERE kind IN ('part', 'sublet')) AS line_count,
    sum("netAmount") AS total_weight,
    sum("netAmount") FILTER (WHERE kind = 'part') AS part_weight,
    sum("netAmount") FILTER (WHERE kind IN ('part', 'sublet')) AS sublet_weight,
    sum("netAmount") FILTER (WHERE kind <> 'labour') AS fee_weight,
    sum("netAmount") FILTER (WHERE "taxNames" = '[]') AS untaxed_weight
  FROM jsonb_to_recordset(lines) AS line (id uuid, kind text, "netAmount" numeric, "taxNames" jsonb)
  WHERE line_ids = '{}' OR line.id = ANY (line_ids)
) AS weights
CROSS JOIN LATERAL (
  SELECT pg_temp.prorate_amount(events.subtotal, part_weight, total_weight) AS part_sum,
    pg_temp.prorate_amount(events.subtotal, sublet_weight, total_weight) AS sublet_sum,
    pg_temp.prorate_amount(events.subtotal, fee_weight, total_weight) AS fee_sum,
    pg_temp.prorate_amount(events.subtotal, untaxed_weight, total_weight) AS untaxed_sum
) AS running_totals
ORDER BY at, invoices.sequence_number, line_count_factor DESC;

INSERT INTO sales_entry_taxes
SELECT entries.sequence_number, entries.location_id, date, name, "ratePct",
  factor * "taxableAmount", factor * amount
FROM sales_entries AS entries
JOIN invoices ON invoices.id = entries.invoice_id
LEFT JOIN credit_notes ON credit_notes.id = credit_note_id
CROSS JOIN LATERAL (SELECT CASE kind WHEN 'invoice' THEN 1 ELSE -1 END) AS factors (factor)
CROSS JOIN jsonb_to_recordset(coalesce(credit_notes.taxes, invoices.taxes))
  AS tax_amounts (name text, "ratePct" numeric, "taxableAmount" numeric, amount numeric);

-- The new work of each answered estimate, with tax. `date` is in the location's time zone.
CREATE TABLE estimate_answers (
  estimate_id uuid PRIMARY KEY,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  location_id uuid NOT NULL,
  date date NOT NULL,
  quoted_total numeric(16, 3) NOT NULL,
  approved_total numeric(16, 3) NOT NULL
);

INSERT INTO estimate_answers (estimate_id, location_id, date, quoted_total, approved_total)
SELECT estimates.id, location_id, timezone(locations.time_zone, responded_at)::date,
  greatest(total - previously_approved_total, 0),
  CASE status WHEN 'declined' THEN 0
    ELSE greatest(least((partial_approval -> 'total')::numeric, total) - previously_approved_total, 0)
  END
FROM estimates
JOIN jobs ON jobs.id = job_id
JOIN locations ON locations.id = location_id
WHERE status IN ('approved', 'declined')
ORDER BY responded_at;

-- Added after the rows, so that each key is validated by one join.
ALTER TABLE sales_entries
  ADD FOREIGN KEY (invoice_id) REFERENCES invoices,
  ADD FOREIGN KEY (credit_note_id) REFERENCES credit_notes,
  ADD UNIQUE NULLS NOT DISTINCT (invoice_id, kind, credit_note_id);
ALTER TABLE sales_entry_taxes ADD FOREIGN KEY (sequence_number) REFERENCES sales_entries;
ALTER TABLE estimate_answers ADD FOREIGN KEY (estimate_id) REFERENCES estimates;
CREATE INDEX ON sales_entry_taxes (sequence_number);

-- Covering indexes, so that a period's figures are read by index-only scans.
CREATE INDEX sales_entries_period_idx ON sales_entries (location_id, date, sequence_number)
  INCLUDE (kind, invoice_date, subtotal, tax, labour_subtotal, part_subtotal, fee_subtotal,
    sublet_subtotal, exempt_subtotal, untaxed_subtotal, cost, uncosted_subtotal, uncosted_line_count);
CREATE INDEX sales_entry_taxes_period_idx ON sales_entry_taxes (location_id, date)
  INCLUDE (name, rate_pct, taxable_amount, amount);
CREATE INDEX estimate_answers_period_idx ON estimate_answers (location_id, date, sequence_number)
  INCLUDE (quoted_total, approved_total);
DROP INDEX payments_location_id_date_idx;
CREATE INDEX payments_period_idx ON payments (location_id, date, sequence_number)
  INCLUDE (kind, amount, method, by_name, deposit_job_id);
CREATE INDEX payment_allocations_unused_idx ON payment_allocations (payment_id)
  WHERE invoice_id IS NULL AND refund_id IS NULL;

-- Revenue is read from sales_entries.
DROP INDEX invoices_location_id_issue_date_subtotal_idx;
