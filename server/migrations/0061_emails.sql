-- Receives replies to the garage's emails. NULL selects an admin's address.
ALTER TABLE garages ADD email text;

ALTER TABLE notifications
  DROP CONSTRAINT notifications_channel_check,
  ADD CONSTRAINT notifications_channel_check CHECK (channel IN ('inapp', 'push', 'sms', 'email'));

-- The sender and the attachment of an email notification. Deleted when it has been sent.
CREATE TABLE unsent_emails (
  notification_id uuid PRIMARY KEY REFERENCES notifications ON DELETE CASCADE,
  garage_id uuid NOT NULL REFERENCES garages,
  -- The record that the attachment was rendered from.
  document_id uuid NOT NULL,
  -- True when the destination was the customer's stored email.
  is_customer_address boolean NOT NULL,
  file_name text NOT NULL,
  content bytea NOT NULL
);

-- For an export of a date range.
CREATE INDEX ON jobs (location_id, created_at);
