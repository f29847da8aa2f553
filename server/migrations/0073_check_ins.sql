ALTER TABLE garages ADD can_mechanics_bill boolean NOT NULL DEFAULT true;

CREATE TABLE check_ins (
  job_id uuid PRIMARY KEY REFERENCES jobs,
  fuel_level text CHECK (fuel_level IN ('empty', 'quarter', 'half', 'three_quarters', 'full')),
  key_tag text,
  damage_note text,
  -- The outline, its time, and a snapshot of the condition that was signed.
  signature jsonb
);

ALTER TABLE job_photos ADD is_existing_damage boolean NOT NULL DEFAULT false;

ALTER TABLE jobs ADD comeback_of_job_id uuid REFERENCES jobs CHECK (comeback_of_job_id <> id);
CREATE INDEX ON jobs (comeback_of_job_id) WHERE comeback_of_job_id IS NOT NULL;
CREATE INDEX jobs_comebacks_idx ON jobs (location_id, created_at)
  WHERE comeback_of_job_id IS NOT NULL AND stage <> 'cancelled';
