import { Module } from '@nestjs/common';
import { ChangesController } from './changes/changes.controller.js';
import { ChangesService } from './changes/changes.service.js';
import { ExportsController } from './exports/exports.controller.js';
import { ExportsService } from './exports/exports.service.js';
import { HoursController } from './hours/hours.controller.js';
import { HoursService } from './hours/hours.service.js';
import { InsightsController } from './insights/insights.controller.js';
import { InsightsService } from './insights/insights.service.js';
import { JobProfitController } from './job-profit/job-profit.controller.js';
import { JobProfitService } from './job-profit/job-profit.service.js';
import { ReceivablesController } from './receivables/receivables.controller.js';
import { ReceivablesService } from './receivables/receivables.service.js';
import { ReportFilesService } from './report-files/report-files.service.js';
import { ReportScopesService } from './report-scopes.service.js';
import { SalesController } from './sales/sales.controller.js';
import { SalesService } from './sales/sales.service.js';
import { TakingsController } from './takings/takings.controller.js';
import { TakingsService } from './takings/takings.service.js';

@Module({
  controllers: [
    ChangesController,
    ExportsController,
    HoursController,
    InsightsController,
    JobProfitController,
    ReceivablesController,
    SalesController,
    TakingsController,
  ],
  providers: [
    ChangesService,
    ExportsService,
    HoursService,
    InsightsService,
    JobProfitService,
    ReceivablesService,
    ReportFilesService,
    ReportScopesService,
    SalesService,
    TakingsService,
  ],
})
export class ReportsModule {}
