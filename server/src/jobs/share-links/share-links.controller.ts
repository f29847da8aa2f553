import { Controller, Get, Param, Post } from '@nestjs/common';
import { Audience, CurrentUserId } from '../../common/access/decorators.js';
import { IdParam, Returns } from '../../common/decorators.js';
import type { TrackingAccess } from '../tracking/customer-access.js';
import { TrackedJobAccess } from '../tracking/tracked-job-id.js';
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
    @CurrentUserId() ownerUserId: string,
    @IdParam() jobId: string,
  ): Promise<ShareLink> {
    return this.shareLinksService.createShareLink({ jobId, ownerUserId });
  }

  @Post('tracking/:token/share-link')
  @Audience('public')
  @Returns(shareLinkSchema)
  createTrackedShareLink(@TrackedJobAccess() access: TrackingAccess): Promise<ShareLink> {
    return this.shareLinksService.createShareLink(access);
  }

  @Get('shared-jobs/:token')
  @Audience('public')
  @Returns(sharedJobSchema)
  getSharedJob(@Param('token', { schema: shareTokenSchema }) token: string): Promise<SharedJob> {
    return this.shareLinksService.getSharedJob(token);
  }
}
