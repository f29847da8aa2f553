import { Controller, Get, Post, Put, Query } from '@nestjs/common';
import { Audience, CurrentStaff } from '../../common/access/decorators.js';
import type { Staff } from '../../common/access/session.js';
import { IdParam, Returns, ReturnsNoContent } from '../../common/decorators.js';
import { Idempotent } from '../../common/idempotency/idempotent.decorator.js';
import { createPageSchema, type Page } from '../../common/pagination.js';
import { JsonBody } from '../../common/request-body/json-body.decorator.js';
import { FollowUpTextsService } from './follow-up-texts.service.js';
import {
  type FollowUp,
  type FollowUpCount,
  followUpCountSchema,
  type FollowUpDraft,
  followUpDraftSchema,
  type FollowUpQuery,
  followUpQuerySchema,
  followUpSchema,
  type FollowUpScope,
  followUpScopeSchema,
  type FollowUpStatusInput,
  followUpStatusInputSchema,
  type FollowUpText,
  followUpTextSchema,
} from './follow-ups.schemas.js';
import { FollowUpsService } from './follow-ups.service.js';

@Controller('follow-ups')
export class FollowUpsController {
  constructor(
    private readonly followUpsService: FollowUpsService,
    private readonly followUpTextsService: FollowUpTextsService,
  ) {}

  @Get()
  @Audience('staff')
  @Returns(createPageSchema(followUpSchema))
  listFollowUps(
    @CurrentStaff() staff: Staff,
    @Query({ schema: followUpQuerySchema }) query: FollowUpQuery,
  ): Promise<Page<FollowUp>> {
    return this.followUpsService.listFollowUps(staff, query);
  }

  @Get('count')
  @Audience('staff')
  @Returns(followUpCountSchema)
  countFollowUps(
    @CurrentStaff() staff: Staff,
    @Query({ schema: followUpScopeSchema }) query: FollowUpScope,
  ): Promise<FollowUpCount> {
    return this.followUpsService.countFollowUps(staff, query);
  }

  @Put(':id/status')
  @Audience('staff')
  @ReturnsNoContent()
  setFollowUpStatus(
    @CurrentStaff() staff: Staff,
    @IdParam() id: string,
    @JsonBody(followUpStatusInputSchema) input: FollowUpStatusInput,
  ): Promise<void> {
    return this.followUpsService.setFollowUpStatus(staff, id, input);
  }

  @Get(':id/draft')
  @Audience('staff')
  @Returns(followUpDraftSchema)
  getFollowUpDraft(@CurrentStaff() staff: Staff, @IdParam() id: string): Promise<FollowUpDraft> {
    return this.followUpTextsService.getDraft(staff, id);
  }

  @Post(':id/texts')
  @Audience('staff')
  @Idempotent()
  @ReturnsNoContent()
  sendFollowUpText(
    @CurrentStaff() staff: Staff,
    @IdParam() id: string,
    @JsonBody(followUpTextSchema) { text }: FollowUpText,
  ): Promise<void> {
    return this.followUpTextsService.sendText(staff, id, text);
  }
}
