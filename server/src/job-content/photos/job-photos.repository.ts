import type { DatabaseClient } from '../../common/database/database-client.js';
import type { JobPhoto, JobPhotoInput, JobPhotoUpdate } from './job-photos.schemas.js';

export type JobPhotoRow = Omit<JobPhoto, 'media'> & { jobId: string; mediaId: string };

export function listJobPhotos(client: DatabaseClient, jobId: string): Promise<JobPhotoRow[]> {
  return client.queryRows(
    'SELECT * FROM job_photos WHERE job_id = $1 ORDER BY sequence_number DESC',
    [jobId],
  );
}

export function findPhotoInStaffScope(
  client: DatabaseClient,
  staffId: string,
  photoId: string,
): Promise<JobPhotoRow | undefined> {
  return client.queryOptionalRow(
    `SELECT job_photos.* FROM job_photos
     JOIN jobs ON jobs.id = job_id
     JOIN staff_scopes ON staff_scopes.id = $1 AND location_id = ANY (location_ids)
     WHERE job_photos.id = $2`,
    [staffId, photoId],
  );
}

/** Has no scope filter: the caller checks a signature that covers `trackingToken`. */
export function findTrackedPhoto(
  client: DatabaseClient,
  photoId: string,
): Promise<(JobPhotoRow & { trackingToken: string }) | undefined> {
  return client.queryOptionalRow(
    `SELECT *, (SELECT tracking_token FROM jobs WHERE id = job_id) FROM job_photos WHERE id = $1`,
    [photoId],
  );
}

export function insertJobPhoto(
  client: DatabaseClient,
  jobId: string,
  {
    mediaId,
    caption,
    isShared = false,
    inspectionItemName,
    isExistingDamage = false,
  }: JobPhotoInput,
  now: Date,
): Promise<JobPhotoRow> {
  return client.queryRow(
    `INSERT INTO job_photos
       (job_id, media_id, caption, is_shared, created_at, inspection_item_name, is_existing_damage)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     RETURNING *`,
    [jobId, mediaId, caption, isShared, now, inspectionItemName, isExistingDamage],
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
