import { Controller, Delete, Patch, Post } from '@nestjs/common';
import { Audience, CurrentStaff } from '../../common/access/decorators.js';
import type { Staff } from '../../common/access/session.js';
import { IdParam, Returns, ReturnsCreated, ReturnsNoContent } from '../../common/decorators.js';
import { Idempotent } from '../../common/idempotency/idempotent.decorator.js';
import { createPageSchema, type Page } from '../../common/pagination.js';
import { JsonBody } from '../../common/request-body/json-body.decorator.js';
import {
  type JobServiceInput,
  jobServiceInputSchema,
  type LineItem,
  type LineItemInput,
  lineItemInputSchema,
  lineItemSchema,
  type LineItemUpdate,
  lineItemUpdateSchema,
  type StockConfirmation,
  stockConfirmationSchema,
} from './line-items.schemas.js';
import { LineItemsService } from './line-items.service.js';
import { ServicePackagesService } from './service-packages.service.js';

@Controller()
export class LineItemsController {
  constructor(
    private readonly lineItemsService: LineItemsService,
    private readonly packagesService: ServicePackagesService,
  ) {}

  @Post('jobs/:id/line-items')
  @Audience('staff')
  @Idempotent()
  @ReturnsCreated(lineItemSchema)
  createLineItem(
    @CurrentStaff() staff: Staff,
    @IdParam() jobId: string,
    @JsonBody(lineItemInputSchema) input: LineItemInput,
  ): Promise<LineItem> {
    return this.lineItemsService.createLineItem(staff, jobId, input);
  }

  @Post('jobs/:id/services')
  @Audience('staff')
  @Idempotent()
  @ReturnsCreated(createPageSchema(lineItemSchema))
  addJobService(
    @CurrentStaff() staff: Staff,
    @IdParam() jobId: string,
    @JsonBody(jobServiceInputSchema) input: JobServiceInput,
  ): Promise<Page<LineItem>> {
    return this.packagesService.addJobService(staff, jobId, input);
  }

  @Patch('line-items/:id')
  @Audience('staff')
  @Returns(lineItemSchema)
  updateLineItem(
    @CurrentStaff() staff: Staff,
    @IdParam() lineItemId: string,
    @JsonBody(lineItemUpdateSchema) update: LineItemUpdate,
  ): Promise<LineItem> {
    return this.lineItemsService.updateLineItem(staff, lineItemId, update);
  }

  @Delete('line-items/:id')
  @Audience('staff')
  @ReturnsNoContent()
  deleteLineItem(@CurrentStaff() staff: Staff, @IdParam() lineItemId: string): Promise<void> {
    return this.lineItemsService.deleteLineItem(staff, lineItemId);
  }

  @Post('line-items/:id/stock-moves')
  @Audience('staff')
  @Returns(lineItemSchema)
  useLinePart(
    @CurrentStaff() staff: Staff,
    @IdParam() lineItemId: string,
    @JsonBody(stockConfirmationSchema.default({})) confirmation: StockConfirmation,
  ): Promise<LineItem> {
    return this.lineItemsService.setLineUsage(staff, lineItemId, { ...confirmation, isUsed: true });
  }

  @Delete('line-items/:id/stock-moves')
  @Audience('staff')
  @Returns(lineItemSchema)
  returnLinePart(@CurrentStaff() staff: Staff, @IdParam() lineItemId: string): Promise<LineItem> {
    return this.lineItemsService.setLineUsage(staff, lineItemId, { isUsed: false });
  }
}
