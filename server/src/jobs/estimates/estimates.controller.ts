import { Controller, Post } from '@nestjs/common';
import type { UserActor } from '../../common/access/actor.js';
import { Audience, CurrentActor, CurrentStaff } from '../../common/access/decorators.js';
import type { Staff } from '../../common/access/session.js';
import { IdParam, Returns, ReturnsCreated } from '../../common/decorators.js';
import { Idempotent } from '../../common/idempotency/idempotent.decorator.js';
import { JsonBody } from '../../common/request-body/json-body.decorator.js';
import type { TrackingActor } from '../job-access.js';
import { type Job, jobSchema } from '../jobs.schemas.js';
import { CurrentTrackingActor, TrackingRoute } from '../tracking/tracking.decorators.js';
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
  @Idempotent()
  @ReturnsCreated(estimateSchema)
  sendEstimate(
    @CurrentStaff() staff: Staff,
    @IdParam() jobId: string,
    @JsonBody(estimateInputSchema.default({})) input: EstimateInput,
  ): Promise<Estimate> {
    return this.estimatesService.sendEstimate(staff, jobId, input);
  }

  @Post('jobs/:id/estimate/approval')
  @Audience('staff')
  @Idempotent()
  @ReturnsCreated(estimateSchema)
  recordDirectApproval(
    @CurrentStaff() staff: Staff,
    @IdParam() jobId: string,
    @JsonBody(directApprovalSchema) approval: DirectApproval,
  ): Promise<Estimate> {
    return this.responsesService.recordDirectApproval(staff, jobId, approval);
  }

  @Post('jobs/:id/estimate/revision')
  @Audience('staff')
  @Idempotent()
  @Returns(jobSchema)
  reviseEstimate(@CurrentStaff() staff: Staff, @IdParam() jobId: string): Promise<Job> {
    return this.estimatesService.reviseEstimate(staff, jobId);
  }

  @Post('estimates/:id/response')
  @Audience('staff')
  @Idempotent()
  @Returns(estimateSchema)
  recordEstimateResponse(
    @CurrentStaff() staff: Staff,
    @IdParam() estimateId: string,
    @JsonBody(recordedResponseSchema) response: RecordedResponse,
  ): Promise<Estimate> {
    return this.responsesService.respondToEstimate(staff, estimateId, response);
  }

  @Post('me/estimates/:id/response')
  @Audience('user')
  @Idempotent()
  @Returns(estimateSchema)
  respondToOwnEstimate(
    @CurrentActor() owner: UserActor,
    @IdParam() estimateId: string,
    @JsonBody(estimateResponseSchema) response: EstimateResponse,
  ): Promise<Estimate> {
    const channelResponse = { ...response, responseChannel: 'app' } as const;
    return this.responsesService.respondToEstimate(owner, estimateId, channelResponse);
  }

  @Post('tracking/:token/estimates/:id/response')
  @TrackingRoute()
  @Idempotent()
  @Returns(estimateSchema)
  respondToTrackedEstimate(
    @CurrentTrackingActor() actor: TrackingActor,
    @IdParam() estimateId: string,
    @JsonBody(estimateResponseSchema) response: EstimateResponse,
  ): Promise<Estimate> {
    const channelResponse = { ...response, responseChannel: 'link' } as const;
    return this.responsesService.respondToEstimate(actor, estimateId, channelResponse);
  }
}
