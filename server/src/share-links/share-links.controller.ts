import { Controller, Get, Param, Post } from '@nestjs/common';
import { Audience, CurrentUserId } from '../common/access/decorators.js';
import { IdParam, Returns } from '../common/decorators.js';
import { TrackedJobId } from '../tracking/tracked-job-id.js';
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
    @CurrentUserId() userId: string,
    @IdParam() jobId: string,
  ): Promise<ShareLink> {
    return this.shareLinksService.createOwnShareLink(userId, jobId);
  }

  @Post('tracking/:token/share-link')
  @Audience('public')
  @Returns(shareLinkSchema)
  createTrackedShareLink(@TrackedJobId() jobId: string): Promise<ShareLink> {
    return this.shareLinksService.createShareLink(jobId);
  }

  @Get('shared-jobs/:token')
  @Audience('public')
  @Returns(sharedJobSchema)
  getSharedJob(@Param('token', { schema: shareTokenSchema }) token: string): Promise<SharedJob> {
    return this.shareLinksService.getSharedJob(token);
  }
}
