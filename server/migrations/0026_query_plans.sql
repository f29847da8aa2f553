-- Most locations are small and a few are very large. For a per-location subquery the planner assumes
-- the average one, and would sort all rows of a large one. This makes it plan for a large one.
ALTER TABLE jobs ALTER location_id SET (n_distinct = 20);
ALTER TABLE invoices ALTER location_id SET (n_distinct = 20);
ALTER TABLE bookings ALTER location_id SET (n_distinct = 20);
ALTER TABLE parts ALTER location_id SET (n_distinct = 20);

-- For search terms under three characters, which a trigram index cannot answer.
CREATE INDEX ON vehicles (garage_id, search_text) INCLUDE (id, garage_customer_id);

-- A search orders the jobs of its matches from these indexes alone.
DROP INDEX jobs_customer_id_idx, jobs_vehicle_id_idx;
CREATE INDEX ON jobs (customer_id) INCLUDE (location_id, sequence_number);
CREATE INDEX ON jobs (vehicle_id) INCLUDE (location_id, sequence_number);
