-- The default makes the idle time of existing sessions count from this migration.
-- An expired session keeps its row, so that its device is told why it ended.
ALTER TABLE sessions
  ADD last_used_at timestamptz(3) NOT NULL DEFAULT now(),
  ADD is_expired boolean NOT NULL DEFAULT false;
CREATE INDEX ON sessions (last_used_at) WHERE NOT is_expired;

CREATE TABLE email_codes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
  email text NOT NULL,
  -- NULL until the send task has generated the code.
  code_hash text,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz(3) NOT NULL
);

-- Holds a previous email until the send task has notified it of the change.
CREATE TABLE email_change_notices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  email text NOT NULL
);
CREATE INDEX ON email_change_notices (user_id);

ALTER TABLE locations ADD is_archived boolean NOT NULL DEFAULT false;

CREATE FUNCTION is_location_bookable(location_id uuid) RETURNS boolean
LANGUAGE sql STABLE PARALLEL SAFE
RETURN EXISTS (
  SELECT FROM locations
  JOIN garages ON garages.id = locations.garage_id
  WHERE locations.id = location_id AND NOT locations.is_archived AND garages.closed_at IS NULL
);
