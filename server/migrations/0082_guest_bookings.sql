ALTER TABLE bookings
  -- The name, phone and vehicle that were entered on the public page.
  ADD guest jsonb,
  -- The secret of the link that shows and cancels the booking.
  ADD guest_token text,
  -- Both are NULL until staff accept a guest's request.
  ALTER customer_id DROP NOT NULL,
  ALTER vehicle_id DROP NOT NULL,
  ADD CONSTRAINT bookings_guest_token_check CHECK ((guest IS NULL) = (guest_token IS NULL)),
  ADD CONSTRAINT bookings_match_check CHECK (
    num_nulls(customer_id, vehicle_id) = 0
    OR (num_nulls(customer_id, vehicle_id) = 2 AND guest IS NOT NULL
      AND status IN ('requested', 'declined', 'cancelled')));
CREATE UNIQUE INDEX ON bookings (guest_token) WHERE guest_token IS NOT NULL;

CREATE TABLE booking_codes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  location_id uuid NOT NULL REFERENCES locations ON DELETE CASCADE,
  phone text NOT NULL,
  -- NULL until the send task generates the code.
  code_hash text,
  attempt_count integer NOT NULL DEFAULT 0,
  is_consumed boolean NOT NULL DEFAULT false,
  expires_at timestamptz(3) NOT NULL,
  UNIQUE (location_id, phone)
);
CREATE INDEX ON booking_codes (expires_at);
