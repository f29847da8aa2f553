-- Covering indexes, so that the period figures are read by index-only scans.
CREATE INDEX ON invoices (location_id, issue_date) INCLUDE (subtotal) WHERE voided_at IS NULL;
CREATE INDEX ON jobs (location_id, delivered_at) INCLUDE (id, created_at)
  WHERE delivered_at IS NOT NULL;
CREATE INDEX ON line_items (job_id) INCLUDE (service_id, qty, total)
  WHERE kind = 'labour' AND status = 'approved';
