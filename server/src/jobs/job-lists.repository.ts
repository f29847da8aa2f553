import type { DatabaseClient } from '../common/database/database-client.js';
import { createSearchPatterns } from '../common/search-text.js';
import { type JobView, SELECT_JOB_VIEWS } from './job-views.repository.js';
import type { JobQuery } from './jobs.schemas.js';
import type { Stage } from './stage-rules.js';

/** Matches the normalized forms of "JC-000123" and "123". */
const JOB_NUMBER_PATTERN = /^(?:jc)?(\d{1,9})$/;

/** Above this many matching customers and vehicles, the newest jobs fill a page sooner. */
export const MAX_SPARSE_MATCH_COUNT = 1500;

/** Parameters $1 to $7 of every list query. */
const FILTER_CONDITIONS = `location_id = ANY ($1)
  AND ($2::uuid IS NULL OR customer_id = $2)
  AND ($3::uuid IS NULL OR mechanic_id = $3)
  AND ($4::job_stage IS NULL OR stage = $4)
  AND ($5::boolean IS NULL OR is_open = $5)
  AND ($6::integer IS NULL OR sequence_number < $6)`;
const PAGE_ORDER = 'ORDER BY sequence_number DESC LIMIT $7';

/** Reads one page per location and merges them: `location_id = ANY` cannot use the index order. */
const NEWEST_JOBS = `
  SELECT page.*
  FROM unnest($1::uuid[]) AS scope (id), LATERAL (
    SELECT * FROM jobs WHERE location_id = scope.id AND ${FILTER_CONDITIONS} ${PAGE_ORDER}
  ) AS page
  ${PAGE_ORDER}`;

/** `OFFSET 0` keeps the join order, so only the newest matches are read from the table. */
const JOBS_OF_MATCHES = `
  SELECT jobs.*
  FROM (
    SELECT sequence_number FROM jobs WHERE customer_id = ANY ($10) AND location_id = ANY ($1)
    UNION SELECT sequence_number FROM jobs WHERE vehicle_id = ANY ($11) AND location_id = ANY ($1)
    UNION SELECT $9::integer
    ORDER BY 1 DESC
  ) AS matches (job_number), LATERAL (
    SELECT * FROM jobs
    WHERE garage_id = $8 AND sequence_number = job_number AND ${FILTER_CONDITIONS}
    OFFSET 0
  ) AS jobs
  ORDER BY job_number DESC LIMIT $7`;

const NEWEST_MATCHING_JOBS = `
  SELECT * FROM jobs
  WHERE garage_id = $8 AND ${FILTER_CONDITIONS} AND (sequence_number = $9
    OR (SELECT search_text LIKE $10 FROM customers WHERE id = customer_id)
    OR (SELECT search_text LIKE $11 FROM vehicles WHERE id = vehicle_id))
  ${PAGE_ORDER}`;

async function listMatchingIds(
  client: DatabaseClient,
  tableName: 'customers' | 'vehicles',
  garageId: string,
  pattern: string,
): Promise<string[]> {
  const rows = await client.queryRows<{ id: string }>(
    `SELECT id FROM ${tableName} WHERE garage_id = $1 AND search_text LIKE $2 LIMIT $3`,
    [garageId, pattern, MAX_SPARSE_MATCH_COUNT + 1],
  );
  return rows.map((row) => row.id);
}

export async function listJobs(
  client: DatabaseClient,
  garageId: string,
  locationIds: string[],
  { customerId, mechanicId, stage, isOpen, search, cursor, limit }: JobQuery,
): Promise<JobView[]> {
  function queryPage(candidatesSql: string, values: unknown[]): Promise<JobView[]> {
    return client.queryRows(
      `WITH jobs AS (${candidatesSql})
       ${SELECT_JOB_VIEWS}
       ORDER BY jobs.sequence_number DESC`,
      [locationIds, customerId, mechanicId, stage, isOpen, cursor, limit + 1, ...values],
    );
  }

  if (!search) {
    return customerId
      ? queryPage(JOBS_OF_MATCHES, [garageId, null, [customerId], []])
      : queryPage(NEWEST_JOBS, []);
  }
  const patterns = createSearchPatterns(search);
  const jobNumber = search.match(JOB_NUMBER_PATTERN)?.[1];
  const [customerIds, vehicleIds] = await Promise.all([
    listMatchingIds(client, 'customers', garageId, patterns.customer),
    listMatchingIds(client, 'vehicles', garageId, patterns.plate),
  ]);
  return customerIds.length + vehicleIds.length > MAX_SPARSE_MATCH_COUNT
    ? queryPage(NEWEST_MATCHING_JOBS, [garageId, jobNumber, patterns.customer, patterns.plate])
    : queryPage(JOBS_OF_MATCHES, [garageId, jobNumber, customerIds, vehicleIds]);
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
