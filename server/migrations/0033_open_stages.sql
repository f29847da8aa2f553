-- Lists the closed stages, so that is_open does not depend on the order of job_stage.
-- PostgreSQL 15 cannot alter a generation expression. Dropping the column also drops its index.
ALTER TABLE jobs
  DROP COLUMN is_open,
  ADD COLUMN is_open boolean NOT NULL
    GENERATED ALWAYS AS (stage NOT IN ('delivered', 'cancelled')) STORED;

CREATE INDEX ON jobs (location_id, sequence_number) WHERE is_open;
ANALYZE jobs;
