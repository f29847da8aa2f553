-- A job and a booking keep their own customer when their vehicle moves to another one.
ALTER TABLE jobs DROP CONSTRAINT jobs_customer_id_vehicle_id_fkey;
ALTER TABLE bookings DROP CONSTRAINT bookings_customer_id_vehicle_id_fkey;

-- The letters and digits of an uppercase plate, or the plate if it has none. Equals getPlateKey.
-- The pattern lists punctuation and symbols, because [:alnum:] depends on the database's locale.
CREATE FUNCTION get_plate_key(plate text) RETURNS text
LANGUAGE sql IMMUTABLE
RETURN coalesce(
  nullif(regexp_replace(
    normalize(plate, NFKC),
    '[ -/:-@\[-`{-\u00BF\u0640\u2000-\u2BFF\u3001-\u3004\u30FB\u30FC]', '', 'g'
  ), ''),
  plate
);

ALTER TABLE vehicles
  DROP CONSTRAINT vehicles_garage_customer_id_id_key,
  ADD UNIQUE (garage_id, id),
  ADD plate_key text COLLATE "C" NOT NULL GENERATED ALWAYS AS (get_plate_key(plate)) STORED,
  ADD is_archived boolean NOT NULL DEFAULT false,
  ADD note text,
  -- On a buyer's row: the seller's row for the same vehicle.
  ADD previous_vehicle_id uuid REFERENCES vehicles ON DELETE SET NULL;
CREATE INDEX ON vehicles (previous_vehicle_id) WHERE previous_vehicle_id IS NOT NULL;

ALTER TABLE jobs ADD FOREIGN KEY (garage_id, vehicle_id) REFERENCES vehicles (garage_id, id);
ALTER TABLE bookings ADD FOREIGN KEY (garage_id, vehicle_id) REFERENCES vehicles (garage_id, id);
CREATE INDEX ON bookings (customer_id);

ALTER TABLE customers
  ALTER phone DROP NOT NULL,
  ADD alternate_phone text,
  ADD is_archived boolean NOT NULL DEFAULT false,
  ADD note text;
