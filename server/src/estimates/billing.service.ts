import { Injectable } from '@nestjs/common';
import type { DatabaseClient } from '../common/database/database-client.js';
import { ApiError } from '../common/errors/api-error.js';
import {
  calculateTotals,
  type PricedLine,
  pricedLineSchema,
  type Totals,
} from '../common/money.js';
import type { JobRow } from '../jobs/jobs.repository.js';
import { exceedsApprovedTotal, listBillableLines } from './estimate-rules.js';
import { getJobPricing, retractPendingEstimate } from './estimates.repository.js';
import { rejectInvoicedJob } from './job-guards.js';

@Injectable()
export class BillingService {
  /** Returns what an invoice may bill, and withdraws an unanswered estimate. `job` must be locked. */
  async prepareBilling(
    client: DatabaseClient,
    job: JobRow,
  ): Promise<{ lines: PricedLine[]; totals: Totals }> {
    rejectInvoicedJob(job);
    const pricing = await getJobPricing(client, job);
    const lines = listBillableLines(pricing.lineItems).map((line) => pricedLineSchema.parse(line));
    const totals = calculateTotals(lines, job.taxRatePct);
    if (lines.length === 0) {
      throw new ApiError('NO_APPROVED_LINES', `Job ${job.number} has no approved line`);
    }
    if (totals.subtotal < 0) {
      throw new ApiError('NEGATIVE_TOTAL', `The approved subtotal ${totals.subtotal} is negative`);
    }
    if (exceedsApprovedTotal(pricing)) {
      throw new ApiError(
        'EXCEEDS_APPROVED_TOTAL',
        `The total ${totals.total} is above the last approved total`,
      );
    }
    await retractPendingEstimate(client, job.id, 'withdrawn');
    return { lines, totals };
  }
}
