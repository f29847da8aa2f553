import { Controller, Get, Post, Query } from '@nestjs/common';
import { Audience, CurrentStaff } from '../../common/access/decorators.js';
import type { Staff } from '../../common/access/session.js';
import { IdParam, Returns, ReturnsCreated } from '../../common/decorators.js';
import { Idempotent } from '../../common/idempotency/idempotent.decorator.js';
import { createPageSchema, type Page } from '../../common/pagination.js';
import { JsonBody } from '../../common/request-body/json-body.decorator.js';
import { type JobQuery, jobQuerySchema } from '../../jobs/jobs.schemas.js';
import { type LineItem, lineItemSchema } from '../../jobs/work/line-items.schemas.js';
import {
  type Inspection,
  type InspectionResult,
  inspectionResultSchema,
  inspectionSchema,
  type ItemReference,
  itemReferenceSchema,
  type JobCards,
  type JobCardsQuery,
  jobCardsQuerySchema,
  jobCardsSchema,
  type RemainingItems,
  remainingItemsSchema,
} from './inspections.schemas.js';
import { InspectionsService } from './inspections.service.js';

@Controller()
export class InspectionsController {
  constructor(private readonly inspectionsService: InspectionsService) {}

  @Get('inspections/open')
  @Audience('staff')
  @Returns(createPageSchema(inspectionSchema))
  listOpenInspections(
    @CurrentStaff() staff: Staff,
    @Query({ schema: jobQuerySchema.pick({ cursor: true, limit: true }) }) query: JobQuery,
  ): Promise<Page<Inspection>> {
    return this.inspectionsService.listOpenInspections(staff, query);
  }

  @Get('job-cards')
  @Audience('staff')
  @Returns(jobCardsSchema)
  listJobCards(
    @CurrentStaff() staff: Staff,
    @Query({ schema: jobCardsQuerySchema }) query: JobCardsQuery,
  ): Promise<JobCards> {
    return this.inspectionsService.listJobCards(staff, query.ids);
  }

  @Get('jobs/:id/inspection')
  @Audience('staff')
  @Returns(inspectionSchema)
  getInspection(@CurrentStaff() staff: Staff, @IdParam() jobId: string): Promise<Inspection> {
    return this.inspectionsService.getInspection(staff, jobId);
  }

  @Post('jobs/:id/inspection/results')
  @Audience('staff')
  @Idempotent()
  @Returns(inspectionSchema)
  recordInspectionResult(
    @CurrentStaff() staff: Staff,
    @IdParam() jobId: string,
    @JsonBody(inspectionResultSchema) result: InspectionResult,
  ): Promise<Inspection> {
    return this.inspectionsService.recordResult(staff, jobId, result);
  }

  @Post('jobs/:id/inspection/remaining-good')
  @Audience('staff')
  @Idempotent()
  @Returns(inspectionSchema)
  markRemainingItemsGood(
    @CurrentStaff() staff: Staff,
    @IdParam() jobId: string,
    @JsonBody(remainingItemsSchema) { itemNames }: RemainingItems,
  ): Promise<Inspection> {
    return this.inspectionsService.markRemainingGood(staff, jobId, itemNames);
  }

  @Post('jobs/:id/inspection/share')
  @Audience('staff')
  @Returns(inspectionSchema)
  shareInspection(@CurrentStaff() staff: Staff, @IdParam() jobId: string): Promise<Inspection> {
    return this.inspectionsService.shareInspection(staff, jobId);
  }

  @Post('jobs/:id/inspection/line-items')
  @Audience('staff')
  @Idempotent()
  @ReturnsCreated(lineItemSchema)
  quoteFinding(
    @CurrentStaff() staff: Staff,
    @IdParam() jobId: string,
    @JsonBody(itemReferenceSchema) { name }: ItemReference,
  ): Promise<LineItem> {
    return this.inspectionsService.quoteFinding(staff, jobId, name);
  }
}
