import type { DatabaseClient } from '../../common/database/database-client.js';
import { type JobView, SELECT_JOB_VIEWS } from '../../jobs/job-views.repository.js';
import type { VehicleJobQuery } from './garage-history.schemas.js';

const JOB_SEARCH_KEY = `create_search_key(concat(number, complaint, (
  SELECT string_agg(concat(title, description), '')
  FROM line_items LEFT JOIN line_groups ON line_groups.id = group_id
  WHERE line_items.job_id = jobs.id AND status <> 'declined'
)))`;

/** True if `searchKeySql` contains every word of `searchSql`. */
export function createSearchCondition(searchKeySql: string, searchSql: string): string {
  return `(${searchSql} = '' OR ${searchKeySql} LIKE ALL (ARRAY(
    SELECT '%' || create_search_key(word) || '%' FROM string_to_table(${searchSql}, ' ') AS word
  )))`;
}

/** Includes the jobs of the rows that `previous_vehicle_id` reaches. Newest first. */
export function listVehicleJobs(
  client: DatabaseClient,
  locationIds: string[],
  vehicleId: string,
  { search = '', cursor, limit }: VehicleJobQuery,
): Promise<JobView[]> {
  return client.queryRows(
    `WITH vehicle_jobs AS MATERIALIZED (
       SELECT * FROM jobs WHERE vehicle_id = ANY (list_ownership_chain_ids($1)) AND NOT is_quote
     ), jobs AS (
       SELECT * FROM vehicle_jobs AS jobs
       WHERE location_id = ANY ($2) AND ($3::integer IS NULL OR sequence_number < $3)
         AND ${createSearchCondition(JOB_SEARCH_KEY, '$4')}
       ORDER BY sequence_number DESC LIMIT $5
     )
     ${SELECT_JOB_VIEWS} ORDER BY jobs.sequence_number DESC`,
    [vehicleId, locationIds, cursor, search, limit + 1],
  );
}
