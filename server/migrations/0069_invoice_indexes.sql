-- One covering index serves the unpaid total, the overdue filter and the receivables report.
DROP INDEX invoices_location_id_balance_idx, invoices_location_id_sequence_number_idx1;
CREATE INDEX invoices_open_idx ON invoices (location_id, sequence_number)
  INCLUDE (balance, customer_id, due_date, time_zone) WHERE balance > 0;

-- For an export of a date range.
CREATE INDEX ON invoices (location_id, issue_date);
