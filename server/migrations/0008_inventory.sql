CREATE TABLE parts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  location_id uuid NOT NULL REFERENCES locations,
  sku text NOT NULL,
  name text NOT NULL,
  -- Always the sum of the part's stock moves.
  qty numeric(15, 3) NOT NULL DEFAULT 0,
  cost numeric(15, 2) NOT NULL CHECK (cost >= 0),
  price numeric(15, 2) NOT NULL CHECK (price >= 0),
  min_qty numeric(12, 3) NOT NULL CHECK (min_qty >= 0),
  is_archived boolean NOT NULL DEFAULT false,
  is_low_stock boolean NOT NULL GENERATED ALWAYS AS (qty <= min_qty AND NOT is_archived) STORED,
  -- The normalized name, then the SKU. It is also the sort key of the parts list.
  search_text text COLLATE "C" NOT NULL
);
CREATE UNIQUE INDEX parts_sku_key ON parts (location_id, lower(sku));
CREATE INDEX ON parts (location_id, is_archived, search_text, id);
CREATE INDEX ON parts (location_id, search_text, id) WHERE is_low_stock;
CREATE INDEX ON parts USING gin (location_id, search_text gin_trgm_ops);

CREATE TABLE stock_moves (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  part_id uuid NOT NULL REFERENCES parts,
  delta numeric(15, 3) NOT NULL CHECK (delta <> 0),
  reason text NOT NULL CHECK (reason IN ('job', 'purchase', 'adjust')),
  job_id uuid REFERENCES jobs CHECK ((job_id IS NOT NULL) = (reason = 'job')),
  note text,
  by_name text NOT NULL,
  at timestamptz(3) NOT NULL
);
CREATE INDEX ON stock_moves (part_id, sequence_number);
