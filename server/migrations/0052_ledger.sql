ALTER TABLE invoices
  DROP balance,
  DROP status,
  ADD customer_id uuid REFERENCES customers,
  -- The total of the invoice's credit notes.
  ADD credited numeric(16, 3) NOT NULL DEFAULT 0 CHECK (credited BETWEEN 0 AND total - paid);

UPDATE invoices SET customer_id = jobs.customer_id FROM jobs WHERE jobs.id = job_id;

ALTER TABLE invoices
  ALTER customer_id SET NOT NULL,
  ADD balance numeric(16, 3) NOT NULL
    GENERATED ALWAYS AS (CASE WHEN voided_at IS NULL THEN total - credited - paid ELSE 0 END) STORED,
  ADD status text NOT NULL GENERATED ALWAYS AS (
    CASE
      WHEN voided_at IS NOT NULL THEN 'void'
      WHEN paid + credited >= total THEN 'paid'
      WHEN paid > 0 THEN 'partial'
      ELSE 'unpaid'
    END
  ) STORED;
CREATE INDEX ON invoices (location_id, status, sequence_number);
CREATE INDEX ON invoices (location_id) INCLUDE (balance) WHERE balance > 0;
CREATE INDEX ON invoices (customer_id, balance);

ALTER TABLE payments
  ADD customer_id uuid REFERENCES customers,
  ADD location_id uuid REFERENCES locations,
  -- The date of receipt, in the location's time zone. `at` is the time of recording.
  ADD date date,
  ADD reference text,
  ADD deposit_job_id uuid REFERENCES jobs,
  ADD by_user_id uuid REFERENCES users ON DELETE SET NULL,
  -- A removed entry has the amount 0, so a sum needs no filter.
  DROP CONSTRAINT payments_amount_check,
  ADD CONSTRAINT payments_amount_check CHECK (amount >= 0),
  DROP CONSTRAINT payments_method_check,
  ADD CONSTRAINT payments_method_check CHECK (method IN ('cash', 'card', 'transfer', 'cheque', 'other'));

UPDATE payments
SET customer_id = invoices.customer_id, location_id = invoices.location_id,
  date = timezone(invoices.time_zone, at)::date
FROM invoices WHERE invoices.id = invoice_id;

-- The rows of a payment sum to its amount. A row with `refund_id` is refunded. Otherwise it pays
-- `invoice_id`, or else is reserved for `job_id`, or else is credit.
CREATE TABLE payment_allocations (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  payment_id uuid NOT NULL REFERENCES payments,
  amount numeric(16, 3) NOT NULL CHECK (amount > 0),
  job_id uuid REFERENCES jobs,
  invoice_id uuid REFERENCES invoices CHECK (invoice_id IS NULL OR job_id IS NOT NULL),
  refund_id uuid REFERENCES payments
);

-- An invoice's refunds, then its paid amount, take consecutive ranges of its payments' running total.
WITH entries AS (
  SELECT id, invoice_id, kind, amount,
    sum(amount) OVER (PARTITION BY invoice_id, kind ORDER BY sequence_number) AS running_total
  FROM payments
), targets AS (
  SELECT invoice_id, id AS refund_id, amount, running_total FROM entries WHERE kind = 'refund'
  UNION ALL
  SELECT invoice_id, NULL, sum(CASE kind WHEN 'refund' THEN -amount ELSE amount END),
    sum(amount) FILTER (WHERE kind = 'payment')
  FROM entries GROUP BY invoice_id
)
INSERT INTO payment_allocations (payment_id, amount, job_id, invoice_id, refund_id)
SELECT entries.id, share.amount, invoices.job_id, invoices.id, targets.refund_id
FROM entries
JOIN targets USING (invoice_id)
JOIN invoices ON invoices.id = entries.invoice_id
CROSS JOIN LATERAL (
  SELECT least(entries.running_total, targets.running_total)
    - greatest(entries.running_total - entries.amount, targets.running_total - targets.amount) AS amount
) AS share
WHERE entries.kind = 'payment' AND share.amount > 0;

CREATE INDEX ON payment_allocations (payment_id);
CREATE INDEX ON payment_allocations (job_id, invoice_id);
CREATE INDEX ON payment_allocations (invoice_id);
CREATE INDEX ON payment_allocations (refund_id) WHERE refund_id IS NOT NULL;

ALTER TABLE payments
  DROP invoice_id,
  ALTER customer_id SET NOT NULL,
  ALTER location_id SET NOT NULL,
  ALTER date SET NOT NULL;
CREATE INDEX ON payments (customer_id, date, sequence_number);
CREATE INDEX ON payments (location_id, date);
CREATE INDEX ON payments (location_id, sequence_number);
CREATE INDEX ON payments (by_user_id) WHERE by_user_id IS NOT NULL;

-- The values that a payment or refund had before each correction.
CREATE TABLE payment_corrections (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  payment_id uuid NOT NULL REFERENCES payments,
  previous_amount numeric(16, 3) NOT NULL,
  previous_method text NOT NULL,
  previous_date date NOT NULL,
  previous_reference text,
  reason text,
  by_name text NOT NULL,
  at timestamptz(3) NOT NULL
);
CREATE INDEX ON payment_corrections (payment_id);
