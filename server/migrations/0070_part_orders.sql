CREATE TABLE suppliers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  garage_id uuid NOT NULL REFERENCES garages,
  name text NOT NULL,
  phone text,
  email text,
  is_archived boolean NOT NULL DEFAULT false
);
CREATE UNIQUE INDEX suppliers_name_key ON suppliers (garage_id, lower(name)) WHERE NOT is_archived;

-- The supplier last chosen for a stock part, or for a line without one.
CREATE TABLE supplier_assignments (
  part_id uuid REFERENCES parts,
  line_item_id uuid UNIQUE REFERENCES line_items ON DELETE CASCADE,
  target_id uuid PRIMARY KEY GENERATED ALWAYS AS (coalesce(part_id, line_item_id)) STORED,
  supplier_id uuid NOT NULL REFERENCES suppliers,
  CHECK (num_nonnulls(part_id, line_item_id) = 1)
);

-- A status change of part of `qty` splits the row, so a row's whole quantity has its status.
CREATE TABLE part_orders (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  location_id uuid NOT NULL REFERENCES locations,
  supplier_id uuid NOT NULL REFERENCES suppliers,
  -- NULL for an order for stock.
  job_id uuid REFERENCES jobs,
  line_item_id uuid REFERENCES line_items ON DELETE SET NULL,
  -- NULL for a part that is not in the inventory, and therefore moves no stock.
  part_id uuid REFERENCES parts CHECK (part_id IS NOT NULL OR job_id IS NOT NULL),
  description text NOT NULL,
  part_number text,
  qty numeric(12, 3) NOT NULL CHECK (qty > 0),
  unit_cost numeric(15, 3) CHECK (unit_cost >= 0),
  status text NOT NULL CHECK (status IN ('ordered', 'received', 'to_return', 'credited', 'cancelled')),
  -- True for the old unit that is returned in exchange for a received part.
  is_core boolean NOT NULL CHECK (NOT is_core OR status NOT IN ('ordered', 'received')),
  supplier_reference text,
  credit_amount numeric(15, 3) CHECK (credit_amount IS NULL OR credit_amount >= 0 AND status = 'credited'),
  -- The email to the supplier.
  notification_id uuid REFERENCES notifications ON DELETE SET NULL,
  expected_at timestamptz(3) NOT NULL,
  status_changed_at timestamptz(3) NOT NULL
);
CREATE INDEX ON part_orders (location_id, expected_at, id) WHERE status = 'ordered';
CREATE INDEX ON part_orders (location_id, status, status_changed_at, id);
CREATE INDEX ON part_orders (job_id);
CREATE INDEX ON part_orders (line_item_id);
CREATE INDEX ON part_orders (part_id) WHERE status = 'ordered';
CREATE INDEX ON part_orders (notification_id) WHERE notification_id IS NOT NULL;

-- The email of a part order has no attachment.
ALTER TABLE unsent_emails
  ALTER file_name DROP NOT NULL,
  ALTER content DROP NOT NULL,
  ADD CHECK ((file_name IS NULL) = (content IS NULL));
