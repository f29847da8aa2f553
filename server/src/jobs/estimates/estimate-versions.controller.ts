import { Controller, Get, Query } from '@nestjs/common';
import type { UserActor } from '../../common/access/actor.js';
import { Audience, CurrentActor, CurrentStaff } from '../../common/access/decorators.js';
import type { Staff } from '../../common/access/session.js';
import { IdParam, Returns } from '../../common/decorators.js';
import { createPageSchema, type Page } from '../../common/pagination.js';
import type { TrackingActor } from '../job-access.js';
import { CurrentTrackingActor, TrackingRoute } from '../tracking/tracking.decorators.js';
import { type EstimateQuery, estimateQuerySchema } from './estimate-versions.schemas.js';
import { type Estimate, estimateSchema } from './estimates.schemas.js';
import { EstimatesService } from './estimates.service.js';

@Controller()
export class EstimateVersionsController {
  constructor(private readonly estimatesService: EstimatesService) {}

  @Get('jobs/:id/estimates')
  @Audience('staff')
  @Returns(createPageSchema(estimateSchema))
  listJobEstimates(
    @CurrentStaff() staff: Staff,
    @IdParam() jobId: string,
    @Query({ schema: estimateQuerySchema }) query: EstimateQuery,
  ): Promise<Page<Estimate>> {
    return this.estimatesService.listEstimates(staff, jobId, query);
  }

  @Get('me/jobs/:id/estimates')
  @Audience('user')
  @Returns(createPageSchema(estimateSchema))
  listOwnEstimates(
    @CurrentActor() owner: UserActor,
    @IdParam() jobId: string,
    @Query({ schema: estimateQuerySchema }) query: EstimateQuery,
  ): Promise<Page<Estimate>> {
    return this.estimatesService.listEstimates(owner, jobId, query);
  }

  @Get('tracking/:token/estimates')
  @TrackingRoute()
  @Returns(createPageSchema(estimateSchema))
  listTrackedEstimates(
    @CurrentTrackingActor() actor: TrackingActor,
    @Query({ schema: estimateQuerySchema }) query: EstimateQuery,
  ): Promise<Page<Estimate>> {
    return this.estimatesService.listEstimates(actor, actor.jobId, query);
  }
}
