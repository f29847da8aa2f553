import { Injectable } from '@nestjs/common';
import { addDays } from 'date-fns';
import { Clock } from '../../common/clock.js';
import { Config } from '../../common/config.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { Database } from '../../common/database/database.js';
import { ApiError, REDACTED, requireFound } from '../../common/errors/api-error.js';
import { disconnectSubscribers } from '../../common/live-events/live-events.repository.js';
import { generateToken } from '../../common/tokens.js';
import { createTrackingUrl } from '../../common/tracking-url.js';
import { getJob, publishJobChange } from '../jobs.repository.js';
import { deleteShareLinks } from '../share-links/share-links.repository.js';
import { findJobByTrackingToken, updateTrackingToken } from '../tracking-tokens.repository.js';

const LINK_LIFETIME_AFTER_CLOSE_DAYS = 90;

@Injectable()
export class TrackingService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly config: Config,
  ) {}

  createTrackingUrl(token: string): string {
    return createTrackingUrl(this.config, token);
  }

  /** Each SMS resets the expiry, so that its link is valid even for a long-closed job. */
  async resolveJobId(token: string): Promise<string> {
    const job = requireFound(await findJobByTrackingToken(this.database, token), 'tracking link', {
      token: REDACTED,
    });
    this.rejectExpiredLink(job.isOpen, job.lastActivityAt);
    return job.id;
  }

  /** Applies to the job's tracking link and to its share link. */
  rejectExpiredLink(isJobOpen: boolean, lifetimeStart: string): void {
    const expiresAt = addDays(lifetimeStart, LINK_LIFETIME_AFTER_CLOSE_DAYS);
    if (!isJobOpen && expiresAt < this.clock.getCurrentTime()) {
      throw new ApiError('TRACKING_LINK_EXPIRED', `The link expired at ${expiresAt.toISOString()}`);
    }
  }

  /** Also revokes the share links, which the holder of a previous token may have created. */
  async replaceTrackingTokens(client: DatabaseClient, jobIds: string[]): Promise<void> {
    for (const jobId of jobIds) {
      await updateTrackingToken(client, jobId, generateToken());
      await publishJobChange(client, await getJob(client, jobId));
    }
    await deleteShareLinks(client, jobIds);
    await disconnectSubscribers(client, jobIds);
  }
}
