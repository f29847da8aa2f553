-- A job's read-only link. Its token is independent of the tracking token, which can approve work.
CREATE TABLE share_links (
  job_id uuid PRIMARY KEY REFERENCES jobs,
  token text NOT NULL UNIQUE
);
