import { Injectable } from '@nestjs/common';
import type { Staff } from '../../common/access/session.js';
import { recordChange } from '../../common/audit/audit.repository.js';
import { Clock } from '../../common/clock.js';
import { formatMessageAmount } from '../../common/currencies.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { Database } from '../../common/database/database.js';
import { findPendingEstimate, priceApprovedWork, priceWork } from '../estimates/estimate-rules.js';
import { insertEstimate } from '../estimates/estimates.repository.js';
import { lockEditableJob } from '../job-access.js';
import { JobNotifier } from '../job-notifier.service.js';
import { type JobRow, publishJobChange } from '../jobs.repository.js';
import type { Job } from '../jobs.schemas.js';
import { JobsService } from '../jobs.service.js';
import { formatJobReference } from '../quotes/quote-rules.js';
import type { JobWork } from '../work/group-rules.js';
import { getJobWork } from '../work/job-work.repository.js';
import { isSent } from '../work/line-rules.js';
import { getCurrentSettings, getPricingSettings, hasOutdatedTaxes } from './job-tax-rules.js';
import { getJobTaxRow, snapshotJobTaxes } from './job-taxes.repository.js';

@Injectable()
export class JobTaxesService {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly jobNotifier: JobNotifier,
    private readonly jobsService: JobsService,
  ) {}

  /** Changes nothing if the job already has the current taxes, so a repeat notifies once. */
  applyCurrentTaxes(staff: Staff, jobId: string): Promise<Job> {
    return this.database.runTransaction(staff, async (client) => {
      const job = await lockEditableJob(client, staff, jobId);
      const taxRow = await getJobTaxRow(client, jobId);
      if (hasOutdatedTaxes(taxRow)) {
        await snapshotJobTaxes(client, jobId, getCurrentSettings(taxRow));
        const work = await getJobWork(client, job);
        const before = getPricingSettings(taxRow);
        await recordChange(client, { entity: 'job', jobId, before, after: work.pricing });
        await this.replacePendingEstimate(client, staff, work);
        await this.notifyCustomer(client, job, work);
        await publishJobChange(client, job);
      }
      return this.jobsService.loadJob(client, staff, jobId);
    });
  }

  private async replacePendingEstimate(
    client: DatabaseClient,
    staff: Staff,
    work: JobWork,
  ): Promise<void> {
    const estimate = findPendingEstimate(work);
    if (estimate) {
      const content = priceWork(work, isSent);
      const version = { ...estimate, ...content, sentByName: staff.name, isNotified: true };
      await insertEstimate(client, version, this.clock.getCurrentTime());
    }
  }

  private notifyCustomer(client: DatabaseClient, job: JobRow, work: JobWork): Promise<void> {
    const { currency } = work.pricing;
    const approvedWork = priceApprovedWork(work);
    const pendingWork = findPendingEstimate(work) && priceWork(work, isSent);
    const total = (pendingWork ?? approvedWork)?.total;
    const summary = `The tax on ${formatJobReference(job)} was updated.`;
    const text = [
      summary,
      approvedWork &&
        `The approved total is now ${formatMessageAmount(approvedWork.total, currency)}.`,
      pendingWork && 'An estimate is waiting for your answer.',
    ]
      .filter(Boolean)
      .join(' ');
    return this.jobNotifier.notifyCustomer(client, job, {
      kind: 'taxes_changed',
      text,
      smsText: pendingWork
        ? `${job.isQuote ? 'Quote' : 'Job'} ${job.number} has an estimate to approve, with new tax.`
        : summary,
      smsAmount: total === undefined ? undefined : { label: 'New total', value: total },
    });
  }
}
