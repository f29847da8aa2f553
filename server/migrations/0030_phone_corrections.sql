-- True for a message that was exchanged before staff changed the customer's phone.
ALTER TABLE messages ADD is_staff_only boolean NOT NULL DEFAULT false;

-- On a garage's row: true when an owner's booking copied it from the owner's row.
ALTER TABLE vehicles ADD is_created_by_booking boolean NOT NULL DEFAULT false;

-- Jobs and bookings follow such a vehicle when it moves to another customer.
ALTER TABLE jobs
  DROP CONSTRAINT jobs_customer_id_vehicle_id_fkey,
  ADD FOREIGN KEY (customer_id, vehicle_id) REFERENCES vehicles (garage_customer_id, id)
    ON UPDATE CASCADE;
ALTER TABLE bookings
  DROP CONSTRAINT bookings_customer_id_vehicle_id_fkey,
  ADD FOREIGN KEY (customer_id, vehicle_id) REFERENCES vehicles (garage_customer_id, id)
    ON UPDATE CASCADE;
