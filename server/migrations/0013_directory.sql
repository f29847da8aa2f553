CREATE EXTENSION IF NOT EXISTS unaccent;

-- Removes case, accents, spaces and punctuation.
CREATE FUNCTION create_search_key(value text) RETURNS text
LANGUAGE sql IMMUTABLE
RETURN regexp_replace(lower(unaccent('unaccent', value)), '[[:space:][:punct:]]', '', 'g');

ALTER TABLE garages
  ADD search_key text COLLATE "C" NOT NULL GENERATED ALWAYS AS (create_search_key(name)) STORED;
ALTER TABLE locations
  ADD search_key text COLLATE "C" NOT NULL
    GENERATED ALWAYS AS (create_search_key(name || town || coalesce(postcode, ''))) STORED;

-- The great-circle distance, by the haversine formula. NULL if a coordinate is NULL.
CREATE FUNCTION calculate_distance_km(lat1 float8, lng1 float8, lat2 float8, lng2 float8)
RETURNS float8
LANGUAGE sql IMMUTABLE
RETURN 12742 * asin(sqrt(float8smaller(1,
  sin(radians(lat2 - lat1) / 2) ^ 2
  + cos(radians(lat1)) * cos(radians(lat2)) * sin(radians(lng2 - lng1) / 2) ^ 2
)));

-- The cities that tell towns of one name and region apart.
CREATE INDEX ON localities USING spgist (point(lng, lat)) WHERE population >= 50000;

CREATE TABLE reviews (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  job_id uuid NOT NULL CONSTRAINT reviews_job_key UNIQUE REFERENCES jobs,
  location_id uuid NOT NULL REFERENCES locations,
  stars integer NOT NULL CHECK (stars BETWEEN 1 AND 5),
  text text,
  reviewer_first_name text NOT NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON reviews (location_id, sequence_number);

-- Running totals of reviews, so that the directory reads one row per location.
CREATE TABLE location_ratings (
  location_id uuid PRIMARY KEY REFERENCES locations,
  review_count integer NOT NULL,
  star_total integer NOT NULL
);
