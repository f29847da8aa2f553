CREATE TYPE body_type AS ENUM ('sedan', 'hatchback', 'suv', 'pickup', 'van', 'motorcycle');
CREATE TYPE paint_color AS ENUM
  ('silver', 'white', 'gray', 'black', 'blue', 'green', 'yellow', 'orange', 'red', 'brown');

ALTER TABLE vehicles
  ADD COLUMN body_type body_type,
  ADD COLUMN paint_color paint_color;
