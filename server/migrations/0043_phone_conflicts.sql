-- The candidates for a garage's phone conflicts.
CREATE INDEX ON customers (garage_id, id) WHERE is_phone_unconfirmed;
