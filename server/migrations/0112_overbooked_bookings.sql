-- Set for a booking that staff confirmed although no bay was free.
ALTER TABLE bookings ADD is_overbooked boolean NOT NULL DEFAULT false;
