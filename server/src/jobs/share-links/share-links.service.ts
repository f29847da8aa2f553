import { Injectable } from '@nestjs/common';
import { Config } from '../../common/config.js';
import { Database } from '../../common/database/database.js';
import { REDACTED, requireFound } from '../../common/errors/api-error.js';
import { generateToken } from '../../common/tokens.js';
import { type CustomerActor, lockJob } from '../job-access.js';
import type { JobView } from '../job-views.repository.js';
import { rejectQuote } from '../quotes/quote-guards.js';
import { listStageEvents } from '../stage-events.repository.js';
import { TrackingService } from '../tracking/tracking.service.js';
import { findJobByShareToken, upsertShareToken } from './share-links.repository.js';
import type { SharedJob, ShareLink } from './share-links.schemas.js';

/** Creates and resolves read-only job links. */
@Injectable()
export class ShareLinksService {
  constructor(
    private readonly database: Database,
    private readonly config: Config,
    private readonly trackingService: TrackingService,
  ) {}

  createShareLink(actor: CustomerActor, jobId: string): Promise<ShareLink> {
    return this.database.runTransaction(actor, async (client) => {
      const job = await lockJob(client, actor, jobId);
      rejectQuote(job);
      this.trackingService.rejectExpiredLink(job.isOpen, job.stageChangedAt);
      const token = await upsertShareToken(client, job.id, generateToken());
      return { url: new URL(`/s/${token}`, this.config.webAppUrl).href };
    });
  }

  async resolveJob(token: string): Promise<JobView> {
    const job = requireFound(await findJobByShareToken(this.database, token), 'share link', {
      token: REDACTED,
    });
    this.trackingService.rejectExpiredLink(job.isOpen, job.stageChangedAt);
    return job;
  }

  async getSharedJob(token: string): Promise<SharedJob> {
    const job = await this.resolveJob(token);
    return { ...job, timeline: await listStageEvents(this.database, job.id) };
  }
}
