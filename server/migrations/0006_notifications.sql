-- One row per message and channel.
CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  -- NULL for an SMS, which is the garage's record and may address a customer without an account.
  user_id uuid REFERENCES users ON DELETE CASCADE,
  customer_id uuid REFERENCES customers,
  -- Set on a message to staff, who see it only while the location is in their scope.
  staff_location_id uuid REFERENCES locations,
  kind text NOT NULL,
  ref_type text NOT NULL,
  ref_id uuid NOT NULL,
  title text NOT NULL,
  text text NOT NULL,
  channel text NOT NULL CHECK (channel IN ('inapp', 'push', 'sms')),
  -- The phone number or push token.
  destination text CHECK ((destination IS NULL) = (channel = 'inapp')),
  status text NOT NULL CHECK (status IN ('pending', 'sent', 'failed')),
  failure_reason text CHECK (failure_reason IN ('gateway_error', 'daily_limit')),
  attempt_count integer NOT NULL DEFAULT 0,
  read boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL,
  enqueued_at timestamptz(3) NOT NULL,
  sent_at timestamptz(3)
);
CREATE INDEX ON notifications (user_id, sequence_number) WHERE user_id IS NOT NULL;
CREATE INDEX ON notifications (user_id) WHERE channel = 'inapp' AND NOT read;
CREATE INDEX ON notifications (customer_id) WHERE customer_id IS NOT NULL;
CREATE INDEX ON notifications (ref_id);
CREATE INDEX ON notifications (enqueued_at) WHERE status = 'pending';
