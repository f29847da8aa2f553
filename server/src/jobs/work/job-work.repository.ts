import type { DatabaseClient } from '../../common/database/database-client.js';
import { listEstimates } from '../estimates/estimates.repository.js';
import { getJobPricing } from '../taxes/job-taxes.repository.js';
import type { JobWork } from './group-rules.js';
import { listLineGroups } from './line-groups.repository.js';
import { listLineItems } from './line-items.repository.js';

/** `pricing` saves a query when the caller has already read the job's settings. */
export async function getJobWork(
  client: DatabaseClient,
  job: { id: string },
  pricing?: JobWork['pricing'],
): Promise<JobWork> {
  return {
    // Lines are read first, so that a line that is added concurrently is not read without its group.
    lines: await listLineItems(client, job.id),
    groups: await listLineGroups(client, job.id),
    estimates: await listEstimates(client, job.id),
    pricing: pricing ?? (await getJobPricing(client, job.id)),
  };
}
