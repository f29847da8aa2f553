import { Controller, Post } from '@nestjs/common';
import type { UserActor } from '../../common/access/actor.js';
import { Audience, CurrentActor, CurrentStaff } from '../../common/access/decorators.js';
import type { Staff } from '../../common/access/session.js';
import { IdParam, Returns } from '../../common/decorators.js';
import { JsonBody } from '../../common/request-body/json-body.decorator.js';
import type { TrackingActor } from '../job-access.js';
import { CurrentTrackingActor, TrackingRoute } from '../tracking/tracking.decorators.js';
import { EstimatePreviewsService } from './estimate-previews.service.js';
import {
  type ApprovalPreview,
  approvalPreviewSchema,
  type GroupSelection,
  groupSelectionSchema,
  type LineSelection,
  lineSelectionSchema,
  type WorkPreview,
  workPreviewSchema,
} from './estimates.schemas.js';

/** These routes change nothing. They use POST because 200 line IDs do not fit in a URL. */
@Controller()
export class EstimatePreviewsController {
  constructor(private readonly previewsService: EstimatePreviewsService) {}

  @Post('jobs/:id/estimate/preview')
  @Audience('staff')
  @Returns(workPreviewSchema)
  previewDirectApproval(
    @CurrentStaff() staff: Staff,
    @IdParam() jobId: string,
    @JsonBody(groupSelectionSchema) selection: GroupSelection,
  ): Promise<WorkPreview> {
    return this.previewsService.previewDirectApproval(staff, jobId, selection);
  }

  @Post('estimates/:id/preview')
  @Audience('staff')
  @Returns(approvalPreviewSchema)
  previewApproval(
    @CurrentStaff() staff: Staff,
    @IdParam() estimateId: string,
    @JsonBody(lineSelectionSchema) selection: LineSelection,
  ): Promise<ApprovalPreview> {
    return this.previewsService.previewApproval(staff, estimateId, selection);
  }

  @Post('me/estimates/:id/preview')
  @Audience('user')
  @Returns(approvalPreviewSchema)
  previewOwnApproval(
    @CurrentActor() owner: UserActor,
    @IdParam() estimateId: string,
    @JsonBody(lineSelectionSchema) selection: LineSelection,
  ): Promise<ApprovalPreview> {
    return this.previewsService.previewApproval(owner, estimateId, selection);
  }

  @Post('tracking/:token/estimates/:id/preview')
  @TrackingRoute()
  @Returns(approvalPreviewSchema)
  previewTrackedApproval(
    @CurrentTrackingActor() actor: TrackingActor,
    @IdParam() estimateId: string,
    @JsonBody(lineSelectionSchema) selection: LineSelection,
  ): Promise<ApprovalPreview> {
    return this.previewsService.previewApproval(actor, estimateId, selection);
  }
}
