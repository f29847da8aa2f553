import type { DatabaseClient } from '../../common/database/database-client.js';
import { listEstimates } from '../estimates/estimates.repository.js';
import { JOB_TAX_RATE } from '../job-views.repository.js';
import type { JobWork } from './group-rules.js';
import { listLineGroups } from './line-groups.repository.js';
import { listLineItems } from './line-items.repository.js';

async function getJobTaxRate(client: DatabaseClient, jobId: string): Promise<number> {
  const { taxRatePct } = await client.queryRow<{ taxRatePct: number }>(
    {
      name: 'get_job_tax_rate',
      text: `SELECT ${JOB_TAX_RATE} FROM jobs JOIN garages ON garages.id = garage_id WHERE jobs.id = $1`,
    },
    [jobId],
  );
  return taxRatePct;
}

export async function getJobWork(client: DatabaseClient, job: { id: string }): Promise<JobWork> {
  return {
    // Lines are read first, so that a line that is added concurrently is not read without its group.
    lines: await listLineItems(client, job.id),
    groups: await listLineGroups(client, job.id),
    estimates: await listEstimates(client, job.id),
    taxRatePct: await getJobTaxRate(client, job.id),
  };
}
