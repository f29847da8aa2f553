-- Set on the reading that was taken at the job's intake, so that an edit of the job corrects it.
ALTER TABLE odometer_readings ADD job_id uuid REFERENCES jobs;

-- A job's transaction inserted that reading immediately before the job.
UPDATE odometer_readings SET job_id = jobs.id
FROM jobs, LATERAL (
  SELECT sequence_number FROM odometer_readings
  WHERE vehicle_id = jobs.vehicle_id AND service_record_id IS NULL
    AND value = jobs.odometer_in AND read_at <= jobs.created_at
  ORDER BY read_at DESC, sequence_number DESC
  LIMIT 1
) AS intake
WHERE odometer_readings.sequence_number = intake.sequence_number;

CREATE UNIQUE INDEX ON odometer_readings (job_id) WHERE job_id IS NOT NULL;

-- NULL after the job moved to another customer than the review's author.
ALTER TABLE reviews ALTER job_id DROP NOT NULL;

-- A garage's vehicle row and the rows of its previous owners.
CREATE FUNCTION list_ownership_chain_ids(target_vehicle_id uuid) RETURNS uuid[]
LANGUAGE sql STABLE
RETURN ARRAY(
  WITH RECURSIVE chain (id) AS (
    SELECT target_vehicle_id
    UNION SELECT previous_vehicle_id FROM vehicles JOIN chain USING (id)
  )
  SELECT id FROM chain WHERE id IS NOT NULL
);
