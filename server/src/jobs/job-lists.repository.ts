import type { DatabaseClient } from '../common/database/database-client.js';
import { bindParameters } from '../common/database/named-parameters.js';
import { createSearchPatterns, parseSequenceNumber } from '../customers/search/search-rules.js';
import {
  CUSTOMER_OR_VEHICLE_MATCH,
  findSparseMatches,
} from '../customers/search/search.repository.js';
import type { JobQuery } from './jobs.schemas.js';
import { type Stage, STAGES } from './stage-rules.js';

/** Excludes quotes by `sequence_number`, which is an index condition, unlike `is_quote`. */
const FILTER_CONDITIONS = `location_id = ANY ($locationIds) AND sequence_number IS NOT NULL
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
    SELECT id, sequence_number FROM jobs WHERE location_id = scope.id AND ${FILTER_CONDITIONS} ${PAGE_ORDER}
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
    EXCEPT SELECT $jobNumber::integer
    ORDER BY 1 DESC
  ) AS matches (job_number), LATERAL (
    SELECT id, sequence_number FROM jobs
    WHERE garage_id = $garageId AND sequence_number = job_number AND ${FILTER_CONDITIONS}
    OFFSET 0
  ) AS jobs
  ORDER BY job_number DESC LIMIT $rowLimit`;

const NEWEST_MATCHING_JOBS = `
  SELECT id, sequence_number FROM jobs
  WHERE garage_id = $garageId AND ${FILTER_CONDITIONS}
    AND sequence_number IS DISTINCT FROM $jobNumber
    AND ${CUSTOMER_OR_VEHICLE_MATCH}
  ${PAGE_ORDER}`;

const JOB_WITH_NUMBER = `
  SELECT id, sequence_number FROM jobs
  WHERE garage_id = $garageId AND sequence_number = $jobNumber AND ${FILTER_CONDITIONS}`;

/** Returns at least one ID more than `limit` if a next page exists. */
export async function listJobIds(
  client: DatabaseClient,
  garageId: string,
  locationIds: string[],
  { customerId, mechanicId, stage, isOpen, search, cursor, limit }: JobQuery,
): Promise<string[]> {
  const filters = { garageId, locationIds, customerId, mechanicId, stage, isOpen, cursor };

  async function queryPage(
    candidatesSql: string,
    matches: Record<string, unknown> = {},
  ): Promise<string[]> {
    const rows = await client.queryRows<{ id: string }>(
      ...bindParameters(candidatesSql, { ...filters, ...matches, rowLimit: limit + 1 }),
    );
    return rows.map((row) => row.id);
  }

  if (!search) {
    return customerId
      ? queryPage(JOBS_OF_MATCHES, { jobNumber: null, customerIds: [customerId], vehicleIds: [] })
      : queryPage(NEWEST_JOBS);
  }
  const jobNumber = parseSequenceNumber(search, 'jc');
  const parameters = {
    ...createSearchPatterns(search),
    garageId,
    jobNumber,
    // The job with `jobNumber` precedes all other matches, so its cursor skips none of them.
    cursor: cursor === jobNumber ? undefined : cursor,
  };
  const [matches, exactMatches] = await Promise.all([
    findSparseMatches(client, parameters),
    jobNumber && cursor === undefined ? queryPage(JOB_WITH_NUMBER, parameters) : [],
  ]);
  const otherMatches = await (matches
    ? queryPage(JOBS_OF_MATCHES, { ...parameters, ...matches })
    : queryPage(NEWEST_MATCHING_JOBS, parameters));
  return [...exactMatches, ...otherMatches];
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
