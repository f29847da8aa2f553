import type { DatabaseClient } from '../../common/database/database-client.js';
import { isSameCondition } from './check-in-rules.js';
import type { CheckIn, CheckInUpdate, Signature } from './check-ins.schemas.js';

export interface CheckInRow extends CheckIn {
  /** The media of `photoIds`, in the same order. */
  mediaIds: string[];
}

/** A job without a `check_ins` row has null values. `comebackOf` is null outside `locationIds`. */
export async function getCheckIn(
  client: DatabaseClient,
  locationIds: string[],
  jobId: string,
): Promise<CheckInRow> {
  const row = await client.queryRow<Omit<CheckInRow, 'hasUnsignedChanges'>>(
    `SELECT fuel_level, key_tag, damage_note, signature, photos.*,
       (SELECT json_build_object('id', id, 'number', number) FROM jobs AS original
        WHERE original.id = jobs.comeback_of_job_id AND original.location_id = ANY ($2)) AS comeback_of
     FROM jobs
     LEFT JOIN check_ins ON job_id = jobs.id
     CROSS JOIN (
       SELECT coalesce(json_agg(id ORDER BY sequence_number), '[]') AS photo_ids,
         coalesce(json_agg(media_id ORDER BY sequence_number), '[]') AS media_ids
       FROM job_photos WHERE job_id = $1 AND is_existing_damage
     ) AS photos
     WHERE jobs.id = $1`,
    [jobId, locationIds],
  );
  const hasUnsignedChanges = row.signature !== null && !isSameCondition(row.signature, row);
  return { ...row, hasUnsignedChanges };
}

export async function upsertCheckIn(
  client: DatabaseClient,
  jobId: string,
  { fuelLevel, keyTag, damageNote }: CheckInUpdate,
): Promise<void> {
  await client.executeStatement(
    `INSERT INTO check_ins (job_id, fuel_level, key_tag, damage_note) VALUES ($1, $2, $3, $4)
     ON CONFLICT (job_id) DO UPDATE SET fuel_level = $2, key_tag = $3, damage_note = $4`,
    [jobId, fuelLevel, keyTag, damageNote],
  );
}

/** A null `signature` deletes the stored one. */
export async function storeSignature(
  client: DatabaseClient,
  jobId: string,
  signature: Signature | null,
): Promise<void> {
  await client.executeStatement(
    `INSERT INTO check_ins (job_id, signature) VALUES ($1, $2)
     ON CONFLICT (job_id) DO UPDATE SET signature = $2`,
    [jobId, signature],
  );
}
