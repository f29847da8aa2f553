import { Module } from '@nestjs/common';
import { InventoryModule } from '../inventory/inventory.module.js';
import { JobsModule } from '../jobs/jobs.module.js';
import { TrackingModule } from '../tracking/tracking.module.js';
import { BillingService } from './billing.service.js';
import { EstimateResponsesService } from './estimate-responses.service.js';
import { EstimatesController } from './estimates.controller.js';
import { EstimatesService } from './estimates.service.js';
import { LineItemsController } from './line-items.controller.js';
import { LineItemsService } from './line-items.service.js';
import { PartUsageService } from './part-usage.service.js';

@Module({
  imports: [InventoryModule, JobsModule, TrackingModule],
  controllers: [EstimatesController, LineItemsController],
  providers: [
    BillingService,
    EstimateResponsesService,
    EstimatesService,
    LineItemsService,
    PartUsageService,
  ],
  exports: [BillingService, LineItemsService, PartUsageService],
})
export class EstimatesModule {}
