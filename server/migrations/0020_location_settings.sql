-- Sorted YYYY-MM-DD dates, in the location's time zone.
ALTER TABLE locations ADD closure_dates text[] NOT NULL DEFAULT '{}';

CREATE INDEX ON localities (country_code, time_zone) WHERE time_zone IS NOT NULL;

ALTER TABLE garages ADD logo_media_id uuid REFERENCES media;
CREATE INDEX ON garages (logo_media_id) WHERE logo_media_id IS NOT NULL;

-- The garage's logo at issue.
ALTER TABLE invoices ADD logo_media_id uuid REFERENCES media;
CREATE INDEX ON invoices (logo_media_id) WHERE logo_media_id IS NOT NULL;
