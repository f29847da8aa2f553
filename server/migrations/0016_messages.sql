CREATE TABLE messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  job_id uuid NOT NULL REFERENCES jobs,
  sender text NOT NULL CHECK (sender IN ('staff', 'customer')),
  -- A copy of the name: the garage's record outlives the account.
  staff_name text CHECK ((staff_name IS NOT NULL) = (sender = 'staff')),
  text text NOT NULL,
  sent_at timestamptz(3) NOT NULL,
  -- Whether the other party has read it. All staff share one read state.
  is_read boolean NOT NULL DEFAULT false
);
CREATE INDEX ON messages (job_id, sequence_number);
CREATE INDEX ON messages (job_id, sender) WHERE NOT is_read;
