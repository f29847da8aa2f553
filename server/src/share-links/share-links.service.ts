import { Injectable } from '@nestjs/common';
import { Config } from '../common/config.js';
import { Database } from '../common/database/database.js';
import { requireFound } from '../common/errors/api-error.js';
import { generateToken } from '../common/tokens.js';
import { findOwnJob } from '../customer-jobs/customer-jobs.repository.js';
import { getJob, type JobRow } from '../jobs/jobs.repository.js';
import { listStageEvents } from '../jobs/stage-events.repository.js';
import { TrackingService } from '../tracking/tracking.service.js';
import { findJobByShareToken, upsertShareToken } from './share-links.repository.js';
import type { SharedJob, ShareLink } from './share-links.schemas.js';

/** The read-only link that a customer gives to someone else. */
@Injectable()
export class ShareLinksService {
  constructor(
    private readonly database: Database,
    private readonly config: Config,
    private readonly trackingService: TrackingService,
  ) {}

  async createShareLink(jobId: string): Promise<ShareLink> {
    const job = await getJob(this.database, jobId);
    this.trackingService.rejectExpiredLink(job.isOpen, job.stageChangedAt);
    const token = await upsertShareToken(this.database, jobId, generateToken());
    return { url: new URL(`/s/${token}`, this.config.webAppUrl).href };
  }

  async createOwnShareLink(userId: string, jobId: string): Promise<ShareLink> {
    requireFound(await findOwnJob(this.database, userId, jobId), 'Job');
    return this.createShareLink(jobId);
  }

  async resolveJob(token: string): Promise<JobRow> {
    const job = requireFound(await findJobByShareToken(this.database, token), 'Share link');
    this.trackingService.rejectExpiredLink(job.isOpen, job.stageChangedAt);
    return job;
  }

  async getSharedJob(token: string): Promise<SharedJob> {
    const job = await this.resolveJob(token);
    return { ...job, timeline: await listStageEvents(this.database, job.id) };
  }
}
