ALTER TABLE garages ADD closed_at timestamptz(3);

-- Set from the deletion of an account until its purge. The email is free during that time.
ALTER TABLE users ADD deleted_at timestamptz(3), DROP CONSTRAINT users_email_key;
CREATE UNIQUE INDEX users_email_key ON users (email) WHERE deleted_at IS NULL;
CREATE INDEX ON users (deleted_at) WHERE deleted_at IS NOT NULL;
CREATE INDEX ON garages (owner_user_id);
