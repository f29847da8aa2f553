import { Body, Controller, Post } from '@nestjs/common';
import { Audience, CurrentStaff, CurrentUserId } from '../common/access/decorators.js';
import type { Staff } from '../common/access/session.js';
import { IdParam, Returns } from '../common/decorators.js';
import { TrackedJobId } from '../tracking/tracked-job-id.js';
import {
  type ApprovalPreview,
  approvalPreviewSchema,
  type LineSelection,
  lineSelectionSchema,
} from './estimates.schemas.js';
import { EstimatesService } from './estimates.service.js';

/** These routes change nothing. They use POST because 200 line IDs do not fit in a URL. */
@Controller()
export class EstimatePreviewsController {
  constructor(private readonly estimatesService: EstimatesService) {}

  @Post('estimates/:id/preview')
  @Audience('staff')
  @Returns(approvalPreviewSchema)
  previewApproval(
    @CurrentStaff() staff: Staff,
    @IdParam() estimateId: string,
    @Body({ schema: lineSelectionSchema }) selection: LineSelection,
  ): Promise<ApprovalPreview> {
    return this.estimatesService.previewApproval(staff, estimateId, selection);
  }

  @Post('me/estimates/:id/preview')
  @Audience('user')
  @Returns(approvalPreviewSchema)
  previewOwnApproval(
    @CurrentUserId() ownerUserId: string,
    @IdParam() estimateId: string,
    @Body({ schema: lineSelectionSchema }) selection: LineSelection,
  ): Promise<ApprovalPreview> {
    return this.estimatesService.previewApproval({ ownerUserId }, estimateId, selection);
  }

  @Post('tracking/:token/estimates/:id/preview')
  @Audience('public')
  @Returns(approvalPreviewSchema)
  previewTrackedApproval(
    @TrackedJobId() trackedJobId: string,
    @IdParam() estimateId: string,
    @Body({ schema: lineSelectionSchema }) selection: LineSelection,
  ): Promise<ApprovalPreview> {
    return this.estimatesService.previewApproval({ trackedJobId }, estimateId, selection);
  }
}
