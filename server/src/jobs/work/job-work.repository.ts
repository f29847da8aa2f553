import { convertRowKeys, type DatabaseClient } from '../../common/database/database-client.js';
import { convertToIsoInstant } from '../../common/database/timestamps.js';
import { SELECT_JOB_ESTIMATES } from '../estimates/estimates.repository.js';
import type { Estimate } from '../estimates/estimates.schemas.js';
import { getJobPricing } from '../taxes/job-taxes.repository.js';
import type { GroupRow, JobWork } from './group-rules.js';
import { GROUP_COLUMNS } from './line-groups.repository.js';
import { LINE_ITEM_COLUMNS } from './line-items.repository.js';
import type { LineRow } from './line-rules.js';

/** The value of `STORED_WORK_JSON`. The keys of its rows are column names. */
export type StoredWork = Record<'lines' | 'groups' | 'estimates', object[]>;

/** The lines, groups and estimates of a `jobs` row, from one snapshot. */
export const STORED_WORK_JSON = `json_build_object(
  'lines', (SELECT coalesce(json_agg(line ORDER BY sequence_number), '[]')
    FROM (SELECT ${LINE_ITEM_COLUMNS} FROM line_items WHERE job_id = jobs.id) AS line),
  'groups', (SELECT coalesce(json_agg(line_group ORDER BY sequence_number), '[]')
    FROM (SELECT ${GROUP_COLUMNS} FROM line_groups WHERE job_id = jobs.id) AS line_group),
  'estimates', (SELECT coalesce(json_agg(estimate ORDER BY version DESC), '[]')
    FROM (${SELECT_JOB_ESTIMATES}) AS estimate))`;

function parseEstimate(row: object): Estimate {
  const estimate = convertRowKeys<Estimate>(row);
  return {
    ...estimate,
    sentAt: convertToIsoInstant(estimate.sentAt),
    respondedAt: estimate.respondedAt && convertToIsoInstant(estimate.respondedAt),
  };
}

export function parseStoredWork(storedWork: StoredWork, pricing: JobWork['pricing']): JobWork {
  return {
    lines: storedWork.lines.map(convertRowKeys<LineRow>),
    groups: storedWork.groups.map(convertRowKeys<GroupRow>),
    estimates: storedWork.estimates.map(parseEstimate),
    pricing,
  };
}

export async function getJobWork(client: DatabaseClient, job: { id: string }): Promise<JobWork> {
  const { storedWork } = await client.queryRow<{ storedWork: StoredWork }>(
    {
      name: 'get_job_work',
      text: `SELECT ${STORED_WORK_JSON} AS stored_work FROM (SELECT $1::uuid AS id) AS jobs`,
    },
    [job.id],
  );
  return parseStoredWork(storedWork, await getJobPricing(client, job.id));
}
