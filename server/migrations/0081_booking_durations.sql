-- The opening minutes that a booking needs when it is rescheduled. They exclude breaks, and exceed
-- its interval if the work is longer than the day. NULL stands for the length of the interval.
ALTER TABLE bookings ADD duration_minutes integer CHECK (duration_minutes > 0);

UPDATE bookings
SET duration_minutes = greatest(
  ceil(extract(epoch FROM ends_at - starts_at) / 60),
  ceil(round(least(default_labour_hours, 24) * 60) / slot_minutes) * slot_minutes)
FROM services, locations
WHERE services.id = bookings.service_id AND locations.id = bookings.location_id
  AND bookings.status IN ('requested', 'confirmed');

-- An overlap search tests ends_at in the index, for every start within the maximum booking length.
CREATE INDEX ON bookings (location_id, starts_at, ends_at);
