import { Body, Controller, Post } from '@nestjs/common';
import { Audience, CurrentStaff, CurrentUserId } from '../common/access/decorators.js';
import type { Staff } from '../common/access/session.js';
import { IdParam, Returns, ReturnsCreated } from '../common/decorators.js';
import { IdempotencyHeader, type IdempotencyKey } from '../common/idempotency/idempotency-key.js';
import { TrackedJobId } from '../tracking/tracked-job-id.js';
import { EstimateResponsesService } from './estimate-responses.service.js';
import {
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

  @Post('estimates/:id/response')
  @Audience('staff')
  @Returns(estimateSchema)
  recordEstimateResponse(
    @CurrentStaff() staff: Staff,
    @IdParam() estimateId: string,
    @Body({ schema: recordedResponseSchema }) response: RecordedResponse,
    @IdempotencyHeader() idempotencyKey: IdempotencyKey,
  ): Promise<Estimate> {
    return this.responsesService.respondAsStaff(staff, estimateId, response, idempotencyKey);
  }

  @Post('me/estimates/:id/response')
  @Audience('user')
  @Returns(estimateSchema)
  respondToOwnEstimate(
    @CurrentUserId() userId: string,
    @IdParam() estimateId: string,
    @Body({ schema: estimateResponseSchema }) response: EstimateResponse,
    @IdempotencyHeader() idempotencyKey: IdempotencyKey,
  ): Promise<Estimate> {
    return this.responsesService.respondAsOwner(userId, estimateId, response, idempotencyKey);
  }

  @Post('tracking/:token/estimates/:id/response')
  @Audience('public')
  @Returns(estimateSchema)
  respondToTrackedEstimate(
    @TrackedJobId() jobId: string,
    @IdParam() estimateId: string,
    @Body({ schema: estimateResponseSchema }) response: EstimateResponse,
    @IdempotencyHeader() idempotencyKey: IdempotencyKey,
  ): Promise<Estimate> {
    return this.responsesService.respondByLink(jobId, estimateId, response, idempotencyKey);
  }
}
