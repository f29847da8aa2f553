-- True for a staff message that was sent while the customer had neither the app nor SMS.
ALTER TABLE messages ADD is_undelivered boolean NOT NULL DEFAULT false;

CREATE INDEX ON notifications (customer_id, sequence_number) WHERE channel = 'sms';
CREATE INDEX ON customers (garage_id, search_text, id) WHERE is_archived;
CREATE INDEX ON vehicles USING gin (lower(translate(vin, '- ', '')) gin_trgm_ops)
  WHERE vin IS NOT NULL AND garage_id IS NOT NULL;
DROP INDEX vehicles_garage_id_search_text_id_garage_customer_id_idx;
CREATE INDEX ON vehicles (garage_id, search_text) INCLUDE (id, garage_customer_id, is_archived);

CREATE OR REPLACE VIEW due_customer_vehicles AS
SELECT vehicles.garage_id, vehicles.garage_customer_id AS customer_id, reminders.vehicle_id,
  title, due_date, due_odometer, reminders.odometer_unit
FROM reminders
JOIN vehicles ON vehicles.id = reminders.vehicle_id
WHERE is_due_for_garage AND NOT is_superseded AND service_record_id IS NOT NULL
  AND NOT vehicles.is_archived;
