CREATE TABLE media (
  id uuid PRIMARY KEY,
  -- A garage keeps its photos when the uploader's account is deleted.
  uploader_user_id uuid REFERENCES users ON DELETE SET NULL,
  content_hash text NOT NULL,
  uploaded_at timestamptz(3) NOT NULL,
  UNIQUE (uploader_user_id, content_hash)
);

CREATE TABLE job_photos (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  job_id uuid NOT NULL REFERENCES jobs,
  media_id uuid NOT NULL REFERENCES media,
  caption text,
  is_shared boolean NOT NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON job_photos (job_id, sequence_number);
CREATE INDEX ON job_photos (media_id);

ALTER TABLE service_records ADD receipt_media_id uuid REFERENCES media;
CREATE INDEX ON service_records (receipt_media_id) WHERE receipt_media_id IS NOT NULL;
