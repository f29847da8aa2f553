import { Injectable } from '@nestjs/common';
import type { Staff } from '../../common/access/session.js';
import { Database } from '../../common/database/database.js';
import { requireFound } from '../../common/errors/api-error.js';
import { type JobActor, requireJob } from '../job-access.js';
import { calculateJobBalance } from '../job-balance-rules.js';
import { getJobView } from '../job-views.repository.js';
import { getJobWork } from '../work/job-work.repository.js';
import { calculateApproval, createGroupFilter } from './answer-rules.js';
import { priceWork, requirePendingEstimate } from './estimate-rules.js';
import { findEstimate } from './estimates.repository.js';
import type {
  ApprovalPreview,
  GroupSelection,
  LineSelection,
  WorkPreview,
} from './estimates.schemas.js';

/** Prices an approval without storing it. */
@Injectable()
export class EstimatePreviewsService {
  constructor(private readonly database: Database) {}

  async previewApproval(
    actor: JobActor,
    estimateId: string,
    selection: LineSelection,
  ): Promise<ApprovalPreview> {
    const { jobId } = requireFound(await findEstimate(this.database, estimateId), 'estimate', {
      estimateId,
    });
    const job = await requireJob(this.database, actor, jobId, {
      resourceName: 'estimate',
      lookup: { estimateId },
    });
    const work = await getJobWork(this.database, job);
    return calculateApproval(work, requirePendingEstimate(work, estimateId), selection);
  }

  async previewDirectApproval(
    staff: Staff,
    jobId: string,
    selection: GroupSelection,
  ): Promise<WorkPreview> {
    const job = await requireJob(this.database, staff, jobId);
    const work = await getJobWork(this.database, job);
    const pricedWork = priceWork(work, createGroupFilter(work, selection));
    const jobView = await getJobView(this.database, jobId);
    return { ...pricedWork, ...calculateJobBalance(jobView, pricedWork.total) };
  }
}
