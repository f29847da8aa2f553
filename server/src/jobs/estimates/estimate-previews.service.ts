import { Injectable } from '@nestjs/common';
import type { Staff } from '../../common/access/session.js';
import { Database } from '../../common/database/database.js';
import { requireFound } from '../../common/errors/api-error.js';
import { type JobActor, requireJob } from '../job-access.js';
import { getJobWork } from '../work/job-work.repository.js';
import { calculateApproval, createGroupFilter } from './answer-rules.js';
import { priceWork, requirePendingEstimate } from './estimate-rules.js';
import { findEstimate } from './estimates.repository.js';
import type {
  ApprovalPreview,
  GroupSelection,
  LineSelection,
  PricedWork,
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
  ): Promise<PricedWork> {
    const job = await requireJob(this.database, staff, jobId);
    const work = await getJobWork(this.database, job);
    return priceWork(work, createGroupFilter(work, selection));
  }
}
