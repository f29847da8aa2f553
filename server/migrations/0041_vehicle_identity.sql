-- A plate does not identify a vehicle: it moves to the next one, and stored rows can share a key.
-- Forms reject a new duplicate under the lock of the customer or of the owner's vehicle list.
ALTER TABLE vehicles DROP CONSTRAINT vehicles_customer_plate_key;
DROP INDEX vehicles_owner_plate_key;

-- Linked rows differ in their plate only if the owner changed it.
UPDATE vehicles SET plate = owner_vehicles.plate, search_text = owner_vehicles.search_text
FROM vehicles AS owner_vehicles
WHERE owner_vehicles.id = vehicles.linked_vehicle_id AND owner_vehicles.plate <> vehicles.plate;

CREATE INDEX ON vehicles (garage_customer_id, plate_key);
CREATE INDEX ON vehicles (owner_user_id, plate) WHERE owner_user_id IS NOT NULL;

-- Rows, because an import can lock more owners than PostgreSQL has advisory locks.
CREATE TABLE vehicle_list_locks (
  owner_user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE
);

-- A tombstone holds the fields that identify a vehicle. The unlinked rows of linked customers are
-- those that a tombstone excluded, so they supply these fields.
DROP TABLE vehicle_tombstones;
CREATE TABLE vehicle_tombstones (
  owner_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  vehicle_id uuid NOT NULL,
  plate text NOT NULL,
  make text NOT NULL,
  year integer NOT NULL,
  vin text,
  PRIMARY KEY (owner_user_id, vehicle_id)
);
INSERT INTO vehicle_tombstones
SELECT linked_user_id, vehicles.id, plate, make, year, vin
FROM customers JOIN vehicles ON garage_customer_id = customers.id
WHERE linked_user_id IS NOT NULL AND linked_vehicle_id IS NULL;

CREATE FUNCTION get_job_user_id(target_job_id uuid) RETURNS uuid
LANGUAGE sql STABLE STRICT
RETURN (
  SELECT linked_user_id FROM customers
  WHERE id = (SELECT customer_id FROM jobs WHERE id = target_job_id)
);
