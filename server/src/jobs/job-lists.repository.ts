import type { DatabaseClient } from '../common/database/database-client.js';
import { type JobRow, SELECT_JOB_ROWS } from './jobs.repository.js';
import type { JobQuery } from './jobs.schemas.js';
import type { Stage } from './stage-rules.js';

/** Matches the normalized forms of "JC-000123" and "123". */
const JOB_NUMBER_PATTERN = /^(?:jc)?(\d{1,9})$/;

/** Reads one page per location and merges them: `location_id = ANY` cannot use the index order. */
export function listJobs(
  client: DatabaseClient,
  garageId: string,
  locationIds: string[],
  query: JobQuery,
): Promise<JobRow[]> {
  return client.queryRows(
    `WITH jobs AS (
       SELECT page.*
       FROM unnest($2::uuid[]) AS scope (location_id), LATERAL (
         SELECT * FROM jobs
         WHERE location_id = scope.location_id
           AND ($3::uuid IS NULL OR customer_id = $3)
           AND ($4::uuid IS NULL OR mechanic_id = $4)
           AND ($5::job_stage IS NULL OR stage = $5)
           AND ($6::boolean IS NULL OR is_open = $6)
           AND ($7::text IS NULL OR sequence_number = $8
             OR customer_id = ANY (ARRAY(
               SELECT id FROM customers WHERE garage_id = $1 AND search_text LIKE $7))
             OR vehicle_id = ANY (ARRAY(
               SELECT id FROM vehicles WHERE garage_id = $1 AND search_text LIKE $7)))
           AND ($9::integer IS NULL OR sequence_number < $9)
         ORDER BY sequence_number DESC
         LIMIT $10
       ) AS page
       ORDER BY sequence_number DESC
       LIMIT $10
     )
     ${SELECT_JOB_ROWS}
     ORDER BY jobs.sequence_number DESC`,
    [
      garageId,
      locationIds,
      query.customerId,
      query.mechanicId,
      query.stage,
      query.isOpen,
      query.search && `%${query.search}%`,
      query.search?.match(JOB_NUMBER_PATTERN)?.[1],
      query.cursor,
      query.limit + 1,
    ],
  );
}

export function countOpenJobsByStage(
  client: DatabaseClient,
  locationIds: string[],
  mechanicId: string,
): Promise<{ stage: Stage; jobCount: number; assignedCount: number }[]> {
  return client.queryRows(
    `SELECT stage, count(*) AS job_count, count(*) FILTER (WHERE mechanic_id = $2) AS assigned_count
     FROM jobs
     WHERE location_id = ANY ($1) AND is_open
     GROUP BY stage
     ORDER BY stage`,
    [locationIds, mechanicId],
  );
}
