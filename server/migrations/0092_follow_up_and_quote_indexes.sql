-- Returns the jobs of the declined work follow-ups in page order, without reading the table.
DROP INDEX jobs_location_id_created_at_idx;
CREATE INDEX jobs_created_at_idx ON jobs (location_id, created_at, id) INCLUDE (vehicle_id);

CREATE INDEX jobs_vehicle_description_idx
  ON jobs USING gin (location_id, create_search_key(vehicle_description) gin_trgm_ops)
  WHERE vehicle_description IS NOT NULL;

-- Without statistics for bookings.quote_id, the list of parts to order reads every booking.
ANALYZE bookings;
