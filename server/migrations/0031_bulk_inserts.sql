-- Partial, because these columns are NULL in every row that a garage imports.
ALTER TABLE vehicles DROP CONSTRAINT vehicles_owner_plate_key;
CREATE UNIQUE INDEX vehicles_owner_plate_key ON vehicles (owner_user_id, plate)
  WHERE owner_user_id IS NOT NULL;

ALTER TABLE odometer_readings DROP CONSTRAINT odometer_readings_service_record_id_key;
CREATE UNIQUE INDEX ON odometer_readings (service_record_id) WHERE service_record_id IS NOT NULL;
