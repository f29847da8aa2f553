CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS btree_gin;

CREATE TABLE customers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  garage_id uuid NOT NULL REFERENCES garages,
  name text NOT NULL,
  phone text NOT NULL,
  email text,
  address text,
  is_sms_refused boolean NOT NULL DEFAULT false,
  linked_user_id uuid REFERENCES users ON DELETE SET NULL,
  -- The normalized name, then the phone digits. It is also the sort key of the customer list.
  search_text text COLLATE "C" NOT NULL,
  UNIQUE (garage_id, id)
);
CREATE UNIQUE INDEX customers_phone_key ON customers (phone, garage_id);
CREATE INDEX ON customers (garage_id, search_text, id);
CREATE INDEX ON customers USING gin (garage_id, search_text gin_trgm_ops);
CREATE INDEX ON customers (linked_user_id) WHERE linked_user_id IS NOT NULL;

-- A row belongs to an owner or to a garage's customer, never to both.
CREATE TABLE vehicles (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_user_id uuid REFERENCES users ON DELETE CASCADE,
  garage_id uuid,
  garage_customer_id uuid,
  -- On a garage's row: the owner's row for the same vehicle.
  linked_vehicle_id uuid REFERENCES vehicles ON DELETE SET NULL,
  -- On an owner's row: true when linking copied it from a garage's row.
  is_created_by_link boolean NOT NULL DEFAULT false,
  plate text NOT NULL,
  search_text text COLLATE "C" NOT NULL,
  make text NOT NULL,
  model text NOT NULL,
  year integer NOT NULL,
  vin text,
  odometer_unit text NOT NULL CHECK (odometer_unit IN ('km', 'mi')),
  CHECK (num_nonnulls(owner_user_id, garage_customer_id) = 1),
  FOREIGN KEY (garage_id, garage_customer_id) REFERENCES customers (garage_id, id) MATCH FULL,
  CONSTRAINT vehicles_owner_plate_key UNIQUE (owner_user_id, plate),
  CONSTRAINT vehicles_customer_plate_key UNIQUE (garage_customer_id, plate),
  UNIQUE (garage_customer_id, id)
);
CREATE INDEX ON vehicles (linked_vehicle_id) WHERE linked_vehicle_id IS NOT NULL;
CREATE INDEX ON vehicles USING gin (garage_id, search_text gin_trgm_ops);
