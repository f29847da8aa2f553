-- The normalized local and former names of towns. There is no foreign key, because checking one
-- for every row slows the load, and both tables are written by one statement.
CREATE TABLE locality_names (
  search_key text COLLATE "C" NOT NULL,
  locality_id integer NOT NULL,
  PRIMARY KEY (search_key, locality_id)
);

-- NULL when the region is unknown, as for coordinates that the user entered.
ALTER TABLE locations ADD region text;
UPDATE locations SET region = localities.region
FROM localities
WHERE (localities.lat, localities.lng) = (locations.lat, locations.lng);

-- The migrate command then loads the towns again, with their names and regions. Postcodes are kept.
DELETE FROM localities WHERE postcode IS NULL;
-- The postal abbreviation of `region`, or its full name where `region` is the abbreviation.
ALTER TABLE localities ADD region_alias text;
