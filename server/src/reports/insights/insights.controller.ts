import { Controller, Get, Query } from '@nestjs/common';
import { Audience, CurrentStaff } from '../../common/access/decorators.js';
import type { Staff } from '../../common/access/session.js';
import { Returns } from '../../common/decorators.js';
import {
  type Insights,
  type InsightsQuery,
  insightsQuerySchema,
  insightsSchema,
} from './insights.schemas.js';
import { InsightsService } from './insights.service.js';

@Controller('insights')
export class InsightsController {
  constructor(private readonly insightsService: InsightsService) {}

  @Get()
  @Audience('admin')
  @Returns(insightsSchema)
  getInsights(
    @CurrentStaff() staff: Staff,
    @Query({ schema: insightsQuerySchema }) query: InsightsQuery,
  ): Promise<Insights> {
    return this.insightsService.getInsights(staff, query);
  }
}
