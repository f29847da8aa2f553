-- An unregistered email also gets a row, so its expiry and attempts match a registered one's.
CREATE TABLE password_reset_codes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email_hash text NOT NULL UNIQUE,
  user_id uuid UNIQUE REFERENCES users ON DELETE CASCADE,
  -- NULL until the send task has generated the code, which it does only for a user.
  code_hash text,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz(3) NOT NULL
);
