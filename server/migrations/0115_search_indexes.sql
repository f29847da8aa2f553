-- A search finds the invoice numbers and quotes of its matching customers without reading their jobs.
CREATE INDEX invoices_search_idx ON invoices (customer_id) INCLUDE (sequence_number);
CREATE INDEX jobs_customer_quotes_idx ON jobs (customer_id) WHERE is_quote;
CREATE INDEX jobs_vehicle_quotes_idx ON jobs (vehicle_id) WHERE is_quote;
