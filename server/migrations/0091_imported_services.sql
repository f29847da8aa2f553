-- A garage's service history from its previous system. It is separate from service_records, so
-- that no owner route, reminder or report reads it.
CREATE TABLE imported_services (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  vehicle_id uuid NOT NULL REFERENCES vehicles ON DELETE CASCADE,
  -- The location whose follow-ups list next_due_date.
  location_id uuid NOT NULL REFERENCES locations,
  date date NOT NULL,
  odometer integer CHECK (odometer >= 0),
  odometer_unit text NOT NULL CHECK (odometer_unit IN ('km', 'mi')),
  description text NOT NULL,
  total numeric CHECK (total >= 0),
  currency text NOT NULL,
  document_number text,
  next_due_date date
);
CREATE INDEX ON imported_services (vehicle_id, date, id);
CREATE INDEX ON imported_services (location_id, next_due_date, id) WHERE next_due_date IS NOT NULL;
