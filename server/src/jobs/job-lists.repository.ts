import type { DatabaseClient } from '../common/database/database-client.js';
import { bindParameters } from '../common/database/named-parameters.js';
import { createSearchPatterns } from '../common/search-text.js';
import { type JobView, SELECT_JOB_VIEWS } from './job-views.repository.js';
import type { JobQuery } from './jobs.schemas.js';
import { type Stage, STAGES } from './stage-rules.js';

/** Matches the normalized forms of "JC-000123" and "123". */
const JOB_NUMBER_PATTERN = /^(?:jc)?(\d{1,9})$/;

/** Above this many matching customers and vehicles, `NEWEST_MATCHING_JOBS` is the faster query. */
export const MAX_SPARSE_MATCH_COUNT = 1500;

const FILTER_CONDITIONS = `location_id = ANY ($locationIds)
  AND ($customerId::uuid IS NULL OR customer_id = $customerId)
  AND ($mechanicId::uuid IS NULL OR mechanic_id = $mechanicId)
  AND ($stage::job_stage IS NULL OR stage = $stage)
  AND ($isOpen::boolean IS NULL OR is_open = $isOpen)
  AND ($cursor::integer IS NULL OR sequence_number < $cursor)`;
const PAGE_ORDER = 'ORDER BY sequence_number DESC LIMIT $rowLimit';

/** Reads one page per location and merges them: `location_id = ANY` cannot use the index order. */
const NEWEST_JOBS = `
  SELECT page.*
  FROM unnest($locationIds::uuid[]) AS scope (id), LATERAL (
    SELECT * FROM jobs WHERE location_id = scope.id AND ${FILTER_CONDITIONS} ${PAGE_ORDER}
  ) AS page
  ${PAGE_ORDER}`;

/** `OFFSET 0` keeps the join order, so only the newest matches are read from the table. */
const JOBS_OF_MATCHES = `
  SELECT jobs.*
  FROM (
    SELECT sequence_number FROM jobs
    WHERE customer_id = ANY ($customerIds) AND location_id = ANY ($locationIds)
    UNION SELECT sequence_number FROM jobs
    WHERE vehicle_id = ANY ($vehicleIds) AND location_id = ANY ($locationIds)
    UNION SELECT $jobNumber::integer
    ORDER BY 1 DESC
  ) AS matches (job_number), LATERAL (
    SELECT * FROM jobs
    WHERE garage_id = $garageId AND sequence_number = job_number AND ${FILTER_CONDITIONS}
    OFFSET 0
  ) AS jobs
  ORDER BY job_number DESC LIMIT $rowLimit`;

const NEWEST_MATCHING_JOBS = `
  SELECT * FROM jobs
  WHERE garage_id = $garageId AND ${FILTER_CONDITIONS} AND (sequence_number = $jobNumber
    OR (SELECT search_text LIKE $customerPattern FROM customers WHERE id = customer_id)
    OR (SELECT search_text LIKE $platePattern FROM vehicles WHERE id = vehicle_id))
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
  const filters = { garageId, locationIds, customerId, mechanicId, stage, isOpen, cursor };

  function queryPage(
    candidatesSql: string,
    matches: Record<string, unknown> = {},
  ): Promise<JobView[]> {
    const sql = `WITH jobs AS (${candidatesSql}) ${SELECT_JOB_VIEWS} ORDER BY jobs.sequence_number DESC`;
    return client.queryRows(
      ...bindParameters(sql, { ...filters, ...matches, rowLimit: limit + 1 }),
    );
  }

  if (!search) {
    return customerId
      ? queryPage(JOBS_OF_MATCHES, { jobNumber: null, customerIds: [customerId], vehicleIds: [] })
      : queryPage(NEWEST_JOBS);
  }
  const patterns = createSearchPatterns(search);
  const jobNumber = search.match(JOB_NUMBER_PATTERN)?.[1];
  const [customerIds, vehicleIds] = await Promise.all([
    listMatchingIds(client, 'customers', garageId, patterns.customer),
    listMatchingIds(client, 'vehicles', garageId, patterns.plate),
  ]);
  return customerIds.length + vehicleIds.length > MAX_SPARSE_MATCH_COUNT
    ? queryPage(NEWEST_MATCHING_JOBS, {
        jobNumber,
        customerPattern: patterns.customer,
        platePattern: patterns.plate,
      })
    : queryPage(JOBS_OF_MATCHES, { jobNumber, customerIds, vehicleIds });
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
     ORDER BY array_position($3::job_stage[], stage)`,
    [locationIds, mechanicId, STAGES],
  );
}
