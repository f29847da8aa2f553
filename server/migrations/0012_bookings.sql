ALTER TABLE customers
  -- True when an owner's booking created the customer, so the link does not depend on the phone.
  ADD is_created_by_booking boolean NOT NULL DEFAULT false,
  -- True for such a customer until the owner confirms the number.
  ADD is_phone_unconfirmed boolean NOT NULL DEFAULT false;
DROP INDEX customers_phone_key;
CREATE UNIQUE INDEX customers_phone_key ON customers (phone, garage_id) WHERE NOT is_phone_unconfirmed;

CREATE TABLE bookings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  garage_id uuid NOT NULL,
  location_id uuid NOT NULL,
  customer_id uuid NOT NULL,
  -- The garage's vehicle row.
  vehicle_id uuid NOT NULL,
  service_id uuid,
  starts_at timestamptz(3) NOT NULL,
  ends_at timestamptz(3) NOT NULL CHECK (ends_at > starts_at),
  note text,
  status text NOT NULL
    CHECK (status IN ('requested', 'confirmed', 'declined', 'cancelled', 'checked_in', 'no_show')),
  -- NULL unless a reminder is still to be sent.
  remind_at timestamptz(3),
  UNIQUE (location_id, id),
  FOREIGN KEY (garage_id, location_id) REFERENCES locations (garage_id, id),
  FOREIGN KEY (garage_id, customer_id) REFERENCES customers (garage_id, id),
  FOREIGN KEY (customer_id, vehicle_id) REFERENCES vehicles (garage_customer_id, id),
  FOREIGN KEY (garage_id, service_id) REFERENCES services (garage_id, id)
);
CREATE INDEX ON bookings (location_id, starts_at, id);
CREATE INDEX ON bookings (location_id, starts_at, id) WHERE status = 'requested';
CREATE INDEX ON bookings (vehicle_id);
CREATE INDEX ON bookings (remind_at) WHERE remind_at IS NOT NULL;

ALTER TABLE jobs
  ADD booking_id uuid,
  ADD FOREIGN KEY (location_id, booking_id) REFERENCES bookings (location_id, id);
CREATE UNIQUE INDEX jobs_booking_key ON jobs (booking_id) WHERE booking_id IS NOT NULL;
