ALTER TABLE garages ADD closed_at timestamptz(3);
