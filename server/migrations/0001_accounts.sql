-- Instants are timestamptz(3), the precision of a JavaScript Date, so keyset cursors are exact.

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  email text NOT NULL UNIQUE CHECK (email = lower(email)),
  password_hash text NOT NULL,
  phone text NOT NULL,
  is_phone_confirmed boolean NOT NULL DEFAULT false,
  role text NOT NULL CHECK (role IN ('owner', 'garage')),
  sms_opt_in boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL
);
CREATE UNIQUE INDEX users_confirmed_phone_key ON users (phone) WHERE is_phone_confirmed;
CREATE INDEX ON users (phone);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  token_hash text NOT NULL UNIQUE,
  push_token text UNIQUE,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE phone_codes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
  phone text NOT NULL,
  -- NULL until the send task has generated the code.
  code_hash text,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz(3) NOT NULL
);

CREATE TABLE rate_limits (
  key text PRIMARY KEY,
  hit_count integer NOT NULL,
  expires_at timestamptz(3) NOT NULL
);

CREATE TABLE idempotency_keys (
  -- The user ID, or the hash of the tracking token for a request without a session.
  caller_id text NOT NULL,
  key text NOT NULL,
  request_hash text NOT NULL,
  response json,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (caller_id, key)
);
CREATE INDEX ON idempotency_keys (created_at);
