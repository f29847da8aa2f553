-- The record of changes. It has no user ID, so the purge of an account leaves no reference here.
CREATE TABLE audit_entries (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  garage_id uuid NOT NULL REFERENCES garages,
  job_id uuid REFERENCES jobs,
  customer_id uuid REFERENCES customers ON DELETE CASCADE,
  at timestamptz NOT NULL,
  author_type text NOT NULL CHECK (author_type IN ('staff', 'customer', 'system')),
  -- No foreign key: its lock on the member would follow the job's, against the lock order.
  staff_id uuid,
  by_name text,
  kind text NOT NULL,
  entity text NOT NULL,
  action text NOT NULL CHECK (action IN ('created', 'updated', 'deleted')),
  subject text,
  -- An array of { name, oldValue, newValue }.
  fields jsonb NOT NULL
);

CREATE INDEX audit_entries_garage_idx ON audit_entries (garage_id, at, id);
CREATE INDEX audit_entries_kind_idx ON audit_entries (garage_id, kind, at, id);
CREATE INDEX audit_entries_staff_idx ON audit_entries (garage_id, staff_id, at, id);
CREATE INDEX audit_entries_staff_kind_idx ON audit_entries (garage_id, staff_id, kind, at, id);
CREATE INDEX audit_entries_job_idx ON audit_entries (job_id, at, id) WHERE job_id IS NOT NULL;
CREATE INDEX audit_entries_customer_idx ON audit_entries (customer_id) WHERE customer_id IS NOT NULL;
