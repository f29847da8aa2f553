import type { DatabaseClient } from '../../common/database/database-client.js';
import type { PricingSettings } from '../../pricing/pricing.schemas.js';
import { getPricingSettings, type JobTaxRow } from './job-tax-rules.js';

/** The columns of `JobTaxRow`, from `jobs`, `garages`, `locations` and `customers`. */
export const JOB_TAX_COLUMNS = `jobs.tax_settings, garages.currency, garages.tax_name,
  garages.tax_rate_pct, garages.is_tax_inclusive, locations.taxes AS location_taxes,
  customers.is_tax_exempt`;

export function getJobTaxRow(client: DatabaseClient, jobId: string): Promise<JobTaxRow> {
  return client.queryRow(
    {
      name: 'get_job_tax_row',
      text: `SELECT ${JOB_TAX_COLUMNS}
        FROM jobs
        JOIN garages ON garages.id = jobs.garage_id
        JOIN locations ON locations.id = jobs.location_id
        JOIN customers ON customers.id = jobs.customer_id
        WHERE jobs.id = $1`,
    },
    [jobId],
  );
}

export async function getJobPricing(
  client: DatabaseClient,
  jobId: string,
): Promise<PricingSettings> {
  return getPricingSettings(await getJobTaxRow(client, jobId));
}

export async function snapshotJobTaxes(
  client: DatabaseClient,
  jobId: string,
  { taxes, isTaxInclusive, isTaxExempt }: PricingSettings,
): Promise<void> {
  await client.executeStatement('UPDATE jobs SET tax_settings = $2 WHERE id = $1', [
    jobId,
    { taxes, isTaxInclusive, isTaxExempt },
  ]);
}
