-- Most locations are small and a few are very large. For a per-location subquery the planner assumes
-- the average one, and would sort all rows of a large one. This makes it plan for a large one.
ALTER TABLE jobs ALTER location_id SET (n_distinct = 20);
ALTER TABLE invoices ALTER location_id SET (n_distinct = 20);
ALTER TABLE bookings ALTER location_id SET (n_distinct = 20);
ALTER TABLE parts ALTER location_id SET (n_distinct = 20);

-- For search terms under three characters, which a trigram index cannot answer.
CREATE INDEX ON vehicles (garage_id, search_text) INCLUDE (id, garage_customer_id);
