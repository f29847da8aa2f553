import type { DatabaseClient } from '../common/database/database-client.js';
import type { JobPhoto, JobPhotoInput, JobPhotoUpdate } from './job-photos.schemas.js';

export type JobPhotoRow = Omit<JobPhoto, 'media'> & { mediaId: string };

export function listJobPhotos(client: DatabaseClient, jobId: string): Promise<JobPhotoRow[]> {
  return client.queryRows(
    'SELECT * FROM job_photos WHERE job_id = $1 ORDER BY sequence_number DESC',
    [jobId],
  );
}

export function insertJobPhoto(
  client: DatabaseClient,
  jobId: string,
  { mediaId, caption, isShared = false, inspectionItemName }: JobPhotoInput,
  now: Date,
): Promise<JobPhotoRow> {
  return client.queryRow(
    `INSERT INTO job_photos (job_id, media_id, caption, is_shared, created_at, inspection_item_name)
     VALUES ($1, $2, $3, $4, $5, $6)
     RETURNING *`,
    [jobId, mediaId, caption, isShared, now, inspectionItemName],
  );
}

export function updateJobPhoto(
  client: DatabaseClient,
  jobId: string,
  photoId: string,
  { caption, isShared, inspectionItemName }: JobPhotoUpdate,
): Promise<JobPhotoRow | undefined> {
  return client.queryOptionalRow(
    `UPDATE job_photos
     SET caption = CASE WHEN $3 THEN $4 ELSE caption END, is_shared = coalesce($5, is_shared),
       inspection_item_name = coalesce($6, inspection_item_name)
     WHERE job_id = $1 AND id = $2
     RETURNING *`,
    [jobId, photoId, caption !== undefined, caption, isShared, inspectionItemName],
  );
}

export function deleteJobPhoto(
  client: DatabaseClient,
  jobId: string,
  photoId: string,
): Promise<JobPhotoRow | undefined> {
  return client.queryOptionalRow(
    'DELETE FROM job_photos WHERE job_id = $1 AND id = $2 RETURNING *',
    [jobId, photoId],
  );
}
