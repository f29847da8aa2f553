CREATE TABLE job_notes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  job_id uuid NOT NULL REFERENCES jobs,
  text text NOT NULL,
  by_name text NOT NULL,
  at timestamptz(3) NOT NULL
);
CREATE INDEX ON job_notes (job_id);
