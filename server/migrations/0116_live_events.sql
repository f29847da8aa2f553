-- Recent live events, one row per topic, from which a reconnecting client learns what it missed.
-- Unlogged: a crash or failover empties it, and also invalidates every client's cursor.
CREATE UNLOGGED TABLE live_events (
  topic text NOT NULL,
  transaction_id xid8 NOT NULL DEFAULT pg_current_xact_id(),
  -- Both are null for a change of access.
  resource text,
  record_id text,
  created_at timestamptz NOT NULL
);

CREATE INDEX ON live_events (topic, transaction_id);
