-- A version 7 UUID (RFC 9562): 48 bits of Unix time in milliseconds, then the random bits of a
-- version 4 UUID. Consecutive rows share their index pages, which makes an import faster.
CREATE FUNCTION generate_uuid_v7() RETURNS uuid
LANGUAGE sql VOLATILE
RETURN (
  lpad(to_hex((date_part('epoch', clock_timestamp()) * 1000)::bigint), 12, '0')
    || '7' || substr(gen_random_uuid()::text, 16)
)::uuid;

ALTER TABLE customers ALTER id SET DEFAULT generate_uuid_v7();
ALTER TABLE vehicles ALTER id SET DEFAULT generate_uuid_v7();

-- Partial, because these columns are NULL in every row that a garage imports.
ALTER TABLE vehicles DROP CONSTRAINT vehicles_owner_plate_key;
CREATE UNIQUE INDEX vehicles_owner_plate_key ON vehicles (owner_user_id, plate)
  WHERE owner_user_id IS NOT NULL;

ALTER TABLE odometer_readings DROP CONSTRAINT odometer_readings_service_record_id_key;
CREATE UNIQUE INDEX ON odometer_readings (service_record_id) WHERE service_record_id IS NOT NULL;
