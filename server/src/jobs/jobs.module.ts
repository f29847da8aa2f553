import { Module } from '@nestjs/common';
import { CatalogModule } from '../catalog/catalog.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { CheckInsController } from './check-ins/check-ins.controller.js';
import { CheckInsService } from './check-ins/check-ins.service.js';
import { AnswerWithdrawalService } from './estimates/answer-withdrawal.service.js';
import { EstimatePreviewsController } from './estimates/estimate-previews.controller.js';
import { EstimatePreviewsService } from './estimates/estimate-previews.service.js';
import { EstimateResponsesService } from './estimates/estimate-responses.service.js';
import { EstimateVersionsController } from './estimates/estimate-versions.controller.js';
import { EstimatesController } from './estimates/estimates.controller.js';
import { EstimatesService } from './estimates/estimates.service.js';
import { JobNotifier } from './job-notifier.service.js';
import { JobsController } from './jobs.controller.js';
import { JobsService } from './jobs.service.js';
import { PriceProposalsController } from './price-proposals/price-proposals.controller.js';
import { PriceProposalsService } from './price-proposals/price-proposals.service.js';
import { ShareLinksController } from './share-links/share-links.controller.js';
import { ShareLinksService } from './share-links/share-links.service.js';
import { StageRecorder } from './stage-recorder.service.js';
import { JobTaxesController } from './taxes/job-taxes.controller.js';
import { JobTaxesService } from './taxes/job-taxes.service.js';
import { TimeEntriesController } from './time/time-entries.controller.js';
import { TimeEntriesService } from './time/time-entries.service.js';
import { TimersController } from './time/timers.controller.js';
import { TimersService } from './time/timers.service.js';
import { TrackingService } from './tracking/tracking.service.js';
import { ProgressNotifier } from './updates/progress-notifier.service.js';
import { LineGroupsController } from './work/line-groups.controller.js';
import { LineGroupsService } from './work/line-groups.service.js';
import { LineItemsController } from './work/line-items.controller.js';
import { LineItemsService } from './work/line-items.service.js';
import { PartUsageService } from './work/part-usage.service.js';
import { ServicePackagesService } from './work/service-packages.service.js';
import { WorkSuggestionsController } from './work/work-suggestions.controller.js';
import { WorkSuggestionsService } from './work/work-suggestions.service.js';
import { WorkWriter } from './work/work-writer.service.js';

@Module({
  imports: [CatalogModule, NotificationsModule],
  controllers: [
    CheckInsController,
    EstimatePreviewsController,
    EstimateVersionsController,
    EstimatesController,
    JobsController,
    JobTaxesController,
    LineGroupsController,
    LineItemsController,
    PriceProposalsController,
    ShareLinksController,
    TimeEntriesController,
    TimersController,
    WorkSuggestionsController,
  ],
  providers: [
    CheckInsService,
    AnswerWithdrawalService,
    EstimatePreviewsService,
    EstimateResponsesService,
    EstimatesService,
    JobNotifier,
    JobsService,
    JobTaxesService,
    LineGroupsService,
    LineItemsService,
    PartUsageService,
    PriceProposalsService,
    ProgressNotifier,
    ServicePackagesService,
    ShareLinksService,
    StageRecorder,
    TimeEntriesService,
    TimersService,
    TrackingService,
    WorkSuggestionsService,
    WorkWriter,
  ],
  exports: [
    AnswerWithdrawalService,
    JobNotifier,
    JobsService,
    LineItemsService,
    PartUsageService,
    ServicePackagesService,
    ShareLinksService,
    StageRecorder,
    TrackingService,
    WorkWriter,
  ],
})
export class JobsModule {}
