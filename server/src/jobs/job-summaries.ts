import { getTransliteration } from '../common/search-text.js';
import type { Totals } from '../pricing/pricing.schemas.js';
import { calculateTotals } from '../pricing/total-rules.js';
import type { JobSummaryView } from './job-views.repository.js';
import type { JobSummary } from './jobs.schemas.js';
import { getPricingSettings } from './taxes/job-tax-rules.js';
import { listActiveLines, listApprovedLines, sumLabourHours } from './work/approval-rules.js';

export function calculateJobTotals(
  job: JobSummaryView,
  activeLines = listActiveLines(job.lineAmounts),
): Totals {
  return job.invoice ?? calculateTotals(activeLines, getPricingSettings(job));
}

/** Adds the calculated fields to `job` itself, because copying a view costs more than pricing it. */
export function addSummaryFields<View extends JobSummaryView>(job: View): View & JobSummary {
  const activeLines = listActiveLines(job.lineAmounts);
  return Object.assign(job, {
    transliteratedCustomerName: getTransliteration(job.customerName),
    total: calculateJobTotals(job, activeLines).total,
    hasDraftLines: job.lineAmounts.some(({ status }) => status === 'draft'),
    labourHours: sumLabourHours(activeLines),
    approvedHours: sumLabourHours(listApprovedLines(job.lineAmounts)),
  });
}
