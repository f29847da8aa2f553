import type { DatabaseClient } from '../../common/database/database-client.js';
import { FieldError } from '../../common/errors/api-error.js';

const IS_SAME_VEHICLE = 'original.vehicle_id = ANY (list_ownership_chain_ids(jobs.vehicle_id))';

/** A null `originalJobId` clears the reference. */
export async function updateComeback(
  client: DatabaseClient,
  locationIds: string[],
  jobId: string,
  originalJobId: string | null,
): Promise<void> {
  const rowCount = await client.executeStatement(
    `UPDATE jobs SET comeback_of_job_id = $2
     WHERE id = $1 AND ($2::uuid IS NULL OR EXISTS (
       SELECT FROM jobs AS original
       WHERE original.id = $2 AND original.location_id = ANY ($3) AND original.stage = 'delivered'
         AND original.sequence_number < jobs.sequence_number AND ${IS_SAME_VEHICLE}
     ))`,
    [jobId, originalJobId, locationIds],
  );
  if (rowCount === 0) {
    const message = `Expected an earlier, delivered job of the same vehicle, received ${originalJobId}`;
    throw new FieldError('INVALID_COMEBACK', 'comebackOfJobId', message);
  }
}

/** Clears the references from and to `jobId` whose two jobs have different vehicles. */
export async function clearMismatchedComebacks(
  client: DatabaseClient,
  jobId: string,
): Promise<void> {
  await client.executeStatement(
    `UPDATE jobs SET comeback_of_job_id = NULL
     FROM jobs AS original
     WHERE (jobs.id = $1 OR jobs.comeback_of_job_id = $1)
       AND original.id = jobs.comeback_of_job_id AND NOT ${IS_SAME_VEHICLE}`,
    [jobId],
  );
}
