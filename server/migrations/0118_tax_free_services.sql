-- Copied to the labour line that the service adds to a job.
ALTER TABLE services ADD taxable boolean NOT NULL DEFAULT true;
