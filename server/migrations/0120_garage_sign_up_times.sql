-- Null for a garage of release 1.0.0, which the send limits treat as established.
ALTER TABLE garages ADD signed_up_at timestamptz(3);
