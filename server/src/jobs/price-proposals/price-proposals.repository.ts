import type { DatabaseClient } from '../../common/database/database-client.js';
import type { JobTaxRow } from '../taxes/job-tax-rules.js';

/** Returns the markup, and the tax settings of a new job at `locationId`. */
export function getMarkupSettings(
  client: DatabaseClient,
  locationId: string,
): Promise<JobTaxRow & { markupPct: number | null }> {
  return client.queryRow(
    `SELECT markup_pct, currency, tax_name, tax_rate_pct, is_tax_inclusive,
       locations.taxes AS location_taxes, false AS is_tax_exempt, NULL AS tax_settings
     FROM locations JOIN garages ON garages.id = locations.garage_id
     WHERE locations.id = $1`,
    [locationId],
  );
}
