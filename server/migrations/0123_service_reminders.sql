-- A delivery sets one reminder for each of its services that has an interval.
ALTER TABLE reminders
  -- NULL on the default reminder, and on an owner's own.
  ADD service_id uuid REFERENCES services,
  -- False for a service that is independent of regular maintenance, such as an official test.
  ADD is_regular boolean NOT NULL DEFAULT true,
  -- The order within a delivery. Index 0 is the job's `nextService`.
  ADD sort_index smallint NOT NULL DEFAULT 0,
  DROP CONSTRAINT reminders_service_record_id_key,
  ADD UNIQUE (service_record_id, sort_index);

-- `later` belongs to a later delivery. The title identifies the same service at another garage.
CREATE FUNCTION is_reminder_replaced(earlier reminders, later reminders) RETURNS boolean
LANGUAGE sql IMMUTABLE
RETURN (
  ((earlier).service_id IS NULL AND (later).is_regular)
  OR (earlier).service_id = (later).service_id
  OR lower((earlier).title) = lower((later).title)
) IS TRUE;

-- The reminder of a `service_due` message. Without a foreign key, the job's activity keeps the
-- message after the reminder is deleted.
ALTER TABLE notifications ADD follow_up_id uuid;

-- Replaces `nextService` in an invoice's details with the list `reminders`.
UPDATE invoices
SET details = (details - 'nextService') || jsonb_build_object('reminders',
  CASE jsonb_typeof(details -> 'nextService')
    WHEN 'object' THEN jsonb_build_array(details -> 'nextService' || '{"title": "Next service"}')
    ELSE '[]'
  END)
WHERE details ? 'nextService';
