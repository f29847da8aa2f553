import { Module } from '@nestjs/common';
import { ExportsController } from './exports/exports.controller.js';
import { ExportsService } from './exports/exports.service.js';
import { InsightsController } from './insights/insights.controller.js';
import { InsightsService } from './insights/insights.service.js';

@Module({
  controllers: [ExportsController, InsightsController],
  providers: [ExportsService, InsightsService],
})
export class ReportsModule {}
