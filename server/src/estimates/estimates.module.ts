import { Module } from '@nestjs/common';
import { InventoryModule } from '../inventory/inventory.module.js';
import { JobsModule } from '../jobs/jobs.module.js';
import { TrackingModule } from '../tracking/tracking.module.js';
import { BillingService } from './billing.service.js';
import { EstimatePreviewsController } from './estimate-previews.controller.js';
import { EstimatePreviewsService } from './estimate-previews.service.js';
import { EstimateResponsesService } from './estimate-responses.service.js';
import { EstimatesController } from './estimates.controller.js';
import { EstimatesService } from './estimates.service.js';
import { LineGroupsController } from './line-groups.controller.js';
import { LineGroupsService } from './line-groups.service.js';
import { LineItemsController } from './line-items.controller.js';
import { LineItemsService } from './line-items.service.js';
import { PartUsageService } from './part-usage.service.js';
import { ServicePackagesService } from './service-packages.service.js';
import { WorkSuggestionsController } from './work-suggestions.controller.js';
import { WorkSuggestionsService } from './work-suggestions.service.js';
import { WorkWriter } from './work-writer.service.js';

@Module({
  imports: [InventoryModule, JobsModule, TrackingModule],
  controllers: [
    EstimatePreviewsController,
    EstimatesController,
    LineGroupsController,
    LineItemsController,
    WorkSuggestionsController,
  ],
  providers: [
    BillingService,
    EstimatePreviewsService,
    EstimateResponsesService,
    EstimatesService,
    LineGroupsService,
    LineItemsService,
    PartUsageService,
    ServicePackagesService,
    WorkSuggestionsService,
    WorkWriter,
  ],
  exports: [BillingService, LineItemsService, PartUsageService, ServicePackagesService],
})
export class EstimatesModule {}
