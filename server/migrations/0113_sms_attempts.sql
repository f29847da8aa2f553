-- Each garage's latest SMS attempt to a number, for routing replies. Unlike a notification, a row
-- also exists after a gateway timeout, and is not deleted with its customer, reminder or garage.
CREATE TABLE sms_attempts (
  phone_hash text NOT NULL,
  sender_garage_id uuid NOT NULL,
  attempted_at timestamptz(3) NOT NULL,
  PRIMARY KEY (phone_hash, sender_garage_id)
);
