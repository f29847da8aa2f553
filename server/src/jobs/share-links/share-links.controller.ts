import { Controller, Get, Param, Post } from '@nestjs/common';
import type { UserActor } from '../../common/access/actor.js';
import { Audience, CurrentActor } from '../../common/access/decorators.js';
import { IdParam, Returns } from '../../common/decorators.js';
import type { TrackingActor } from '../job-access.js';
import { CurrentTrackingActor, TrackingRoute } from '../tracking/tracking.decorators.js';
import {
  type SharedJob,
  sharedJobSchema,
  type ShareLink,
  shareLinkSchema,
  shareTokenSchema,
} from './share-links.schemas.js';
import { ShareLinksService } from './share-links.service.js';

@Controller()
export class ShareLinksController {
  constructor(private readonly shareLinksService: ShareLinksService) {}

  @Post('me/jobs/:id/share-link')
  @Audience('user')
  @Returns(shareLinkSchema)
  createOwnShareLink(
    @CurrentActor() owner: UserActor,
    @IdParam() jobId: string,
  ): Promise<ShareLink> {
    return this.shareLinksService.createShareLink(owner, jobId);
  }

  @Post('tracking/:token/share-link')
  @TrackingRoute()
  @Returns(shareLinkSchema)
  createTrackedShareLink(@CurrentTrackingActor() actor: TrackingActor): Promise<ShareLink> {
    return this.shareLinksService.createShareLink(actor, actor.jobId);
  }

  @Get('shared-jobs/:token')
  @Audience('public')
  @Returns(sharedJobSchema)
  getSharedJob(@Param('token', { schema: shareTokenSchema }) token: string): Promise<SharedJob> {
    return this.shareLinksService.getSharedJob(token);
  }
}
