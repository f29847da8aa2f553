ALTER TABLE notifications
  -- True while a process waits for the gateway's response.
  ADD is_sending boolean NOT NULL DEFAULT false,
  DROP CONSTRAINT notifications_failure_reason_check;
