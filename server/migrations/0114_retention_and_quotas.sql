-- The expression separates delivery records from inbox entries, which expire sooner.
CREATE INDEX notifications_retention_idx ON notifications (
  ((channel IN ('sms', 'email') OR channel = 'push' AND customer_id IS NOT NULL)::int), created_at
) WHERE kind NOT IN ('service_due', 'declined_work');

-- quota_owner_id is the uploader's garage, or else the uploader. Earlier uploads count for nobody.
ALTER TABLE media ADD quota_owner_id uuid, ADD byte_count integer NOT NULL DEFAULT 0;
CREATE INDEX ON media (quota_owner_id) INCLUDE (byte_count);
