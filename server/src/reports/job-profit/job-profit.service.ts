import { Injectable } from '@nestjs/common';
import type { Staff } from '../../common/access/session.js';
import { Database } from '../../common/database/database.js';
import { ApiError } from '../../common/errors/api-error.js';
import { requireJob } from '../../jobs/job-access.js';
import { getJobPricing } from '../../jobs/taxes/job-taxes.repository.js';
import { listLineItems } from '../../jobs/work/line-items.repository.js';
import { calculateJobProfit, estimateJobSales } from './job-profit-rules.js';
import { findInvoicedSales } from './job-profit.repository.js';
import type { JobProfit } from './job-profit.schemas.js';

@Injectable()
export class JobProfitService {
  constructor(private readonly database: Database) {}

  async getJobProfit(staff: Staff, jobId: string): Promise<JobProfit> {
    const { database } = this;
    await requireJob(database, staff, jobId);
    if (staff.role === 'mechanic') {
      throw new ApiError('FORBIDDEN', `Expected role admin or advisor, received ${staff.role}`);
    }
    const sales =
      (await findInvoicedSales(database, jobId)) ??
      estimateJobSales(await listLineItems(database, jobId), await getJobPricing(database, jobId));
    return calculateJobProfit(sales);
  }
}
