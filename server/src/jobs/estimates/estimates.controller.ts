import { Body, Controller, Post } from '@nestjs/common';
import type { Actor } from '../../common/access/actor.js';
import {
  Audience,
  CurrentActor,
  CurrentStaff,
  CurrentUserId,
} from '../../common/access/decorators.js';
import type { Staff } from '../../common/access/session.js';
import { IdParam, Returns, ReturnsCreated } from '../../common/decorators.js';
import { Idempotent } from '../../common/idempotency/idempotent.decorator.js';
import { type Job, jobSchema } from '../jobs.schemas.js';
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
  @Idempotent()
  @ReturnsCreated(estimateSchema)
  sendEstimate(
    @CurrentStaff() staff: Staff,
    @IdParam() jobId: string,
    @Body({ schema: estimateInputSchema.default({}) }) input: EstimateInput,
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
    @Body({ schema: directApprovalSchema }) approval: DirectApproval,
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
    @Body({ schema: recordedResponseSchema }) response: RecordedResponse,
    @CurrentActor() actor: Actor,
  ): Promise<Estimate> {
    return this.responsesService.respondToEstimate(staff, estimateId, response, actor);
  }

  @Post('me/estimates/:id/response')
  @Audience('user')
  @Idempotent()
  @Returns(estimateSchema)
  respondToOwnEstimate(
    @CurrentUserId() ownerUserId: string,
    @IdParam() estimateId: string,
    @Body({ schema: estimateResponseSchema }) response: EstimateResponse,
    @CurrentActor() actor: Actor,
  ): Promise<Estimate> {
    const answer = { ...response, responseChannel: 'app' } as const;
    return this.responsesService.respondToEstimate({ ownerUserId }, estimateId, answer, actor);
  }

  @Post('tracking/:token/estimates/:id/response')
  @Audience('public')
  @Idempotent()
  @Returns(estimateSchema)
  respondToTrackedEstimate(
    @TrackedJobAccess() access: TrackingAccess,
    @IdParam() estimateId: string,
    @Body({ schema: estimateResponseSchema }) response: EstimateResponse,
    @CurrentActor() actor: Actor,
  ): Promise<Estimate> {
    const answer = { ...response, responseChannel: 'link' } as const;
    return this.responsesService.respondToEstimate(access, estimateId, answer, actor);
  }
}
