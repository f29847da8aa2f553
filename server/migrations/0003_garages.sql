CREATE TABLE garages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  owner_user_id uuid REFERENCES users ON DELETE SET NULL,
  currency text NOT NULL,
  tax_rate_pct numeric(6, 3) NOT NULL CHECK (tax_rate_pct BETWEEN 0 AND 100)
);

CREATE TABLE garage_counters (
  garage_id uuid NOT NULL REFERENCES garages,
  name text NOT NULL,
  value integer NOT NULL,
  PRIMARY KEY (garage_id, name)
);

CREATE TABLE locations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  garage_id uuid NOT NULL REFERENCES garages,
  name text NOT NULL,
  address text NOT NULL,
  town text NOT NULL,
  postcode text,
  country_code text NOT NULL,
  phone text,
  time_zone text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  hours jsonb NOT NULL,
  slot_minutes integer NOT NULL CHECK (slot_minutes > 0),
  bays integer NOT NULL CHECK (bays > 0),
  UNIQUE (garage_id, id)
);

CREATE TABLE staff_members (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  garage_id uuid NOT NULL REFERENCES garages,
  user_id uuid UNIQUE REFERENCES users ON DELETE SET NULL,
  role text NOT NULL CHECK (role IN ('admin', 'advisor', 'mechanic')),
  UNIQUE (garage_id, id)
);

CREATE TABLE staff_locations (
  garage_id uuid NOT NULL,
  staff_member_id uuid NOT NULL,
  location_id uuid NOT NULL,
  PRIMARY KEY (staff_member_id, location_id),
  FOREIGN KEY (garage_id, staff_member_id) REFERENCES staff_members (garage_id, id),
  FOREIGN KEY (garage_id, location_id) REFERENCES locations (garage_id, id)
);

-- The one definition of a staff member's scope: an admin has every location of the garage.
CREATE VIEW staff_scopes AS
SELECT
  staff_members.id,
  staff_members.garage_id,
  staff_members.user_id,
  staff_members.role,
  users.name,
  ARRAY(
    SELECT locations.id
    FROM locations
    WHERE locations.garage_id = staff_members.garage_id
      AND (
        staff_members.role = 'admin'
        OR locations.id IN (
          SELECT location_id FROM staff_locations WHERE staff_member_id = staff_members.id
        )
      )
    ORDER BY locations.sequence_number
  ) AS location_ids
FROM staff_members
JOIN users ON users.id = staff_members.user_id;
