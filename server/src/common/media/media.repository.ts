import type { DatabaseClient } from '../database/database-client.js';

interface NewMedia {
  id: string;
  uploaderUserId: string;
  contentHash: string;
  /** The uploader's garage, or else the uploader. */
  quotaOwnerId: string;
  /** The total of all variants. */
  byteCount: number;
}

/** Returns the existing ID when the same user has already uploaded the same bytes. */
export function upsertMedia(
  client: DatabaseClient,
  media: NewMedia,
  now: Date,
): Promise<{ id: string }> {
  return client.queryRow(
    `INSERT INTO media (id, uploader_user_id, content_hash, uploaded_at, quota_owner_id, byte_count)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (uploader_user_id, content_hash) DO UPDATE SET uploaded_at = $4
     RETURNING id`,
    [media.id, media.uploaderUserId, media.contentHash, now, media.quotaOwnerId, media.byteCount],
  );
}

export async function sumStoredBytes(
  client: DatabaseClient,
  quotaOwnerId: string,
): Promise<number> {
  const { byteCount } = await client.queryRow<{ byteCount: number }>(
    'SELECT coalesce(sum(byte_count), 0) AS byte_count FROM media WHERE quota_owner_id = $1',
    [quotaOwnerId],
  );
  return byteCount;
}

/** The lock prevents deletion until the transaction has stored its reference. */
export function lockOwnMedia(
  client: DatabaseClient,
  userId: string,
  mediaId: string,
): Promise<{ id: string } | undefined> {
  return client.queryOptionalRow(
    'SELECT id FROM media WHERE id = $2 AND uploader_user_id = $1 FOR KEY SHARE',
    [userId, mediaId],
  );
}

export async function listMediaIds(
  client: DatabaseClient,
  afterId: string | undefined,
  limit: number,
): Promise<string[]> {
  const rows = await client.queryRows<{ id: string }>(
    'SELECT id FROM media WHERE $1::uuid IS NULL OR id > $1 ORDER BY id LIMIT $2',
    [afterId, limit],
  );
  return rows.map((row) => row.id);
}

/** Needs one NOT EXISTS for each foreign key to `media`. */
export function deleteUnreferencedMedia(
  client: DatabaseClient,
  mediaIds: string[],
  uploadedBefore: Date,
): Promise<{ id: string }[]> {
  return client.queryRows(
    `DELETE FROM media
     WHERE id = ANY ($1) AND uploaded_at < $2
       AND NOT EXISTS (SELECT FROM job_photos WHERE media_id = media.id)
       AND NOT EXISTS (SELECT FROM service_records WHERE receipt_media_id = media.id)
       AND NOT EXISTS (SELECT FROM garages WHERE logo_media_id = media.id)
       AND NOT EXISTS (SELECT FROM invoices WHERE logo_media_id = media.id)
     RETURNING id`,
    [mediaIds, uploadedBefore],
  );
}
