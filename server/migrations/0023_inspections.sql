-- A garage without a row uses the default checklist.
CREATE TABLE checklists (
  garage_id uuid PRIMARY KEY REFERENCES garages,
  item_names text[] NOT NULL
);

-- A job's first result copies the checklist, so later edits to the checklist do not change the job.
CREATE TABLE inspection_items (
  job_id uuid NOT NULL REFERENCES jobs,
  name text NOT NULL,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  rating text CHECK (rating IN ('good', 'advisory', 'urgent')),
  note text,
  line_item_id uuid REFERENCES line_items ON DELETE SET NULL,
  PRIMARY KEY (job_id, name)
);

CREATE INDEX ON inspection_items (line_item_id) WHERE line_item_id IS NOT NULL;

CREATE TABLE shared_inspections (
  job_id uuid PRIMARY KEY REFERENCES jobs,
  shared_at timestamptz(3) NOT NULL
);

-- No foreign key: the app uploads photos independently of results, so a photo may arrive first.
ALTER TABLE job_photos ADD inspection_item_name text;
