CREATE TABLE localities (
  id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  -- The normalized postcode, or the normalized town name for a row without a postcode.
  search_key text COLLATE "C" NOT NULL,
  town text NOT NULL,
  postcode text,
  region text,
  country_code text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  -- NULL for postcodes, which take the time zone of the nearest town.
  time_zone text,
  population integer NOT NULL
);
CREATE INDEX ON localities (search_key);
CREATE INDEX ON localities USING spgist (point(lng, lat)) WHERE time_zone IS NOT NULL;
