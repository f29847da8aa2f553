ALTER TABLE staff_invites
  -- The code is derived from it, and the send task refers to it. Resending replaces it.
  ADD code_id uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  ADD send_status text NOT NULL DEFAULT 'pending'
    CHECK (send_status IN ('pending', 'sent', 'failed'));

-- A task that is already queued refers to the invite's ID.
UPDATE staff_invites
SET code_id = id, send_status = CASE WHEN code_hash IS NULL THEN 'pending' ELSE 'sent' END;
