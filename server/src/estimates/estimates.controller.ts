import { Body, Controller, Post } from '@nestjs/common';
import { Audience, CurrentStaff, CurrentUserId } from '../common/access/decorators.js';
import type { Staff } from '../common/access/session.js';
import { IdParam, Returns, ReturnsCreated } from '../common/decorators.js';
import { IdempotencyHeader, type IdempotencyKey } from '../common/idempotency/idempotency-key.js';
import { type Job, jobSchema } from '../jobs/jobs.schemas.js';
import type { TrackingAccess } from '../tracking/customer-access.js';
import { TrackedJobAccess } from '../tracking/tracked-job-id.js';
import { EstimateResponsesService } from './estimate-responses.service.js';
import {
  type DirectApproval,
  directApprovalSchema,
  type Estimate,
  type EstimateInput,
  estimateInputSchema,
  type EstimateResponse,
  estimateResponseSchema,
  estimateSchema,
  type RecordedResponse,
  recordedResponseSchema,
} from './estimates.schemas.js';
import { EstimatesService } from './estimates.service.js';

@Controller()
export class EstimatesController {
  constructor(
    private readonly estimatesService: EstimatesService,
    private readonly responsesService: EstimateResponsesService,
  ) {}

  @Post('jobs/:id/estimate/send')
  @Audience('staff')
  @ReturnsCreated(estimateSchema)
  sendEstimate(
    @CurrentStaff() staff: Staff,
    @IdParam() jobId: string,
    @Body({ schema: estimateInputSchema.default({}) }) input: EstimateInput,
    @IdempotencyHeader() idempotencyKey: IdempotencyKey,
  ): Promise<Estimate> {
    return this.estimatesService.sendEstimate(staff, jobId, input, idempotencyKey);
  }

  @Post('jobs/:id/estimate/approval')
  @Audience('staff')
  @ReturnsCreated(estimateSchema)
  recordDirectApproval(
    @CurrentStaff() staff: Staff,
    @IdParam() jobId: string,
    @Body({ schema: directApprovalSchema }) approval: DirectApproval,
    @IdempotencyHeader() idempotencyKey: IdempotencyKey,
  ): Promise<Estimate> {
    return this.responsesService.recordDirectApproval(staff, jobId, approval, idempotencyKey);
  }

  @Post('jobs/:id/estimate/revision')
  @Audience('staff')
  @Returns(jobSchema)
  reviseEstimate(
    @CurrentStaff() staff: Staff,
    @IdParam() jobId: string,
    @IdempotencyHeader() idempotencyKey: IdempotencyKey,
  ): Promise<Job> {
    return this.estimatesService.reviseEstimate(staff, jobId, idempotencyKey);
  }

  @Post('estimates/:id/response')
  @Audience('staff')
  @Returns(estimateSchema)
  recordEstimateResponse(
    @CurrentStaff() staff: Staff,
    @IdParam() estimateId: string,
    @Body({ schema: recordedResponseSchema }) response: RecordedResponse,
    @IdempotencyHeader() idempotencyKey: IdempotencyKey,
  ): Promise<Estimate> {
    return this.responsesService.respondToEstimate(staff, estimateId, response, idempotencyKey);
  }

  @Post('me/estimates/:id/response')
  @Audience('user')
  @Returns(estimateSchema)
  respondToOwnEstimate(
    @CurrentUserId() ownerUserId: string,
    @IdParam() estimateId: string,
    @Body({ schema: estimateResponseSchema }) response: EstimateResponse,
    @IdempotencyHeader() idempotencyKey: IdempotencyKey,
  ): Promise<Estimate> {
    const answer = { ...response, responseChannel: 'app' } as const;
    return this.responsesService.respondToEstimate(
      { ownerUserId },
      estimateId,
      answer,
      idempotencyKey,
    );
  }

  @Post('tracking/:token/estimates/:id/response')
  @Audience('public')
  @Returns(estimateSchema)
  respondToTrackedEstimate(
    @TrackedJobAccess() access: TrackingAccess,
    @IdParam() estimateId: string,
    @Body({ schema: estimateResponseSchema }) response: EstimateResponse,
    @IdempotencyHeader() idempotencyKey: IdempotencyKey,
  ): Promise<Estimate> {
    const answer = { ...response, responseChannel: 'link' } as const;
    return this.responsesService.respondToEstimate(access, estimateId, answer, idempotencyKey);
  }
}
