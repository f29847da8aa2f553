-- Set on removal, when user_id becomes NULL. Closed jobs show it as the mechanic's name.
ALTER TABLE staff_members ADD former_name text;

-- With a partial index, clearing user_id is not a key update, so it does not block (and deadlock
-- with) the foreign key checks of concurrent job updates.
ALTER TABLE staff_members DROP CONSTRAINT staff_members_user_id_key;
CREATE UNIQUE INDEX staff_members_user_id_key ON staff_members (user_id) WHERE user_id IS NOT NULL;

-- Accepting or revoking an invite deletes its row.
CREATE TABLE staff_invites (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  garage_id uuid NOT NULL REFERENCES garages,
  email text NOT NULL CHECK (email = lower(email)),
  role text NOT NULL CHECK (role IN ('admin', 'advisor', 'mechanic')),
  -- Empty for an admin, who has every location.
  location_ids uuid[] NOT NULL,
  inviter_name text NOT NULL,
  -- NULL until the send task has generated the code.
  code_hash text,
  expires_at timestamptz(3) NOT NULL,
  UNIQUE (garage_id, email)
);

CREATE INDEX ON staff_invites (email);
