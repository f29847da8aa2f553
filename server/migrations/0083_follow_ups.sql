ALTER TABLE garages ADD should_text_service_reminders boolean NOT NULL DEFAULT false;

-- A service has its own interval when interval_months or interval_distance is set.
ALTER TABLE services
  ADD interval_months integer CHECK (interval_months > 0),
  ADD interval_distance integer CHECK (interval_distance > 0),
  ADD interval_unit text NOT NULL DEFAULT 'km' CHECK (interval_unit IN ('km', 'mi'));

-- The location of the job that set a garage's reminder. A job never changes its location.
ALTER TABLE reminders ADD job_location_id uuid;
UPDATE reminders SET job_location_id = jobs.location_id
FROM service_records JOIN jobs ON jobs.id = service_records.job_id
WHERE service_records.id = reminders.service_record_id;

-- A follow-up is derived from its source. It has a row here once staff snooze it or mark it done.
CREATE TABLE follow_up_states (
  -- A reminder, job, estimate or invoice.
  source_id uuid PRIMARY KEY,
  location_id uuid NOT NULL REFERENCES locations,
  -- The row applies only while the source keeps this date.
  source_date date,
  status text NOT NULL CHECK (status IN ('snoozed', 'done')),
  -- The local date on which a snooze ends, or on which the follow-up was marked done.
  status_date date NOT NULL
);
CREATE INDEX ON follow_up_states (location_id, status, status_date) INCLUDE (source_date);

CREATE INDEX reminders_follow_up_idx
  ON reminders (job_location_id, coalesce(due_date, '2999-12-31'), id)
  WHERE is_due_for_garage AND NOT is_superseded;
CREATE INDEX jobs_follow_up_idx ON jobs (location_id, expiry_date)
  WHERE is_quote AND lost_reason IS NULL;
CREATE INDEX invoices_follow_up_idx ON invoices (location_id, due_date, id) WHERE balance > 0;
CREATE INDEX line_items_declined_idx ON line_items (job_id)
  WHERE status = 'declined' AND NOT is_offer_closed;
CREATE INDEX inspection_items_urgent_idx ON inspection_items (job_id)
  WHERE rating = 'urgent' AND line_item_id IS NOT NULL;
