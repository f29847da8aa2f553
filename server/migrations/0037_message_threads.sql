-- A summary of each job's messages, so that one index orders a location's inbox.
CREATE TABLE message_threads (
  job_id uuid PRIMARY KEY REFERENCES jobs,
  -- A copy of jobs.location_id.
  location_id uuid NOT NULL,
  last_sequence_number bigint NOT NULL,
  -- The customer's messages that staff have not read.
  unread_count integer NOT NULL,
  is_unread boolean NOT NULL GENERATED ALWAYS AS (unread_count > 0) STORED
);

INSERT INTO message_threads (job_id, location_id, last_sequence_number, unread_count)
SELECT jobs.id, location_id, max(messages.sequence_number),
  count(*) FILTER (WHERE sender = 'customer' AND NOT is_read)
FROM messages JOIN jobs ON jobs.id = job_id
GROUP BY jobs.id;

CREATE INDEX ON message_threads (location_id, is_unread, last_sequence_number);
ANALYZE message_threads;

CREATE OR REPLACE VIEW due_customer_vehicles AS
SELECT vehicles.garage_id, vehicles.garage_customer_id AS customer_id, reminders.vehicle_id,
  title, due_date, due_odometer, reminders.odometer_unit
FROM reminders
JOIN vehicles ON vehicles.id = reminders.vehicle_id
WHERE is_due_for_garage AND NOT is_superseded AND service_record_id IS NOT NULL;
