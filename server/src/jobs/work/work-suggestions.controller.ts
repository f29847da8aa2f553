import { Controller, Delete, Get, Post } from '@nestjs/common';
import { Audience, CurrentStaff } from '../../common/access/decorators.js';
import type { Staff } from '../../common/access/session.js';
import { IdParam, Returns, ReturnsCreated, ReturnsNoContent } from '../../common/decorators.js';
import { Idempotent } from '../../common/idempotency/idempotent.decorator.js';
import { type LineItem, lineItemSchema } from './line-items.schemas.js';
import { type WorkSuggestions, workSuggestionsSchema } from './work-suggestions.schemas.js';
import { WorkSuggestionsService } from './work-suggestions.service.js';

@Controller('jobs/:id')
export class WorkSuggestionsController {
  constructor(private readonly suggestionsService: WorkSuggestionsService) {}

  @Get('work-suggestions')
  @Audience('staff')
  @Returns(workSuggestionsSchema)
  getWorkSuggestions(
    @CurrentStaff() staff: Staff,
    @IdParam() jobId: string,
  ): Promise<WorkSuggestions> {
    return this.suggestionsService.getWorkSuggestions(staff, jobId);
  }

  @Post('declined-lines/:lineId')
  @Audience('staff')
  @Idempotent()
  @ReturnsCreated(lineItemSchema)
  addDeclinedLine(
    @CurrentStaff() staff: Staff,
    @IdParam() jobId: string,
    @IdParam('lineId') lineId: string,
  ): Promise<LineItem> {
    return this.suggestionsService.addDeclinedLine(staff, jobId, lineId);
  }

  @Delete('declined-lines/:lineId')
  @Audience('staff')
  @ReturnsNoContent()
  dismissDeclinedLine(
    @CurrentStaff() staff: Staff,
    @IdParam() jobId: string,
    @IdParam('lineId') lineId: string,
  ): Promise<void> {
    return this.suggestionsService.dismissDeclinedLine(staff, jobId, lineId);
  }
}
