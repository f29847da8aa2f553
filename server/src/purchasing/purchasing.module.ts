import { Module } from '@nestjs/common';
import { CatalogModule } from '../catalog/catalog.module.js';
import { JobsModule } from '../jobs/jobs.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { OrderChangesService } from './orders/order-changes.service.js';
import { OrderCreationService } from './orders/order-creation.service.js';
import { OrderNotifier } from './orders/order-notifier.service.js';
import { OrderReader } from './orders/order-reader.service.js';
import { PartOrdersController } from './orders/part-orders.controller.js';
import { OrderSuggestionsController } from './suggestions/order-suggestions.controller.js';
import { OrderSuggestionsService } from './suggestions/order-suggestions.service.js';
import { SuppliersController } from './suppliers/suppliers.controller.js';
import { SuppliersService } from './suppliers/suppliers.service.js';

@Module({
  imports: [CatalogModule, JobsModule, NotificationsModule],
  controllers: [OrderSuggestionsController, PartOrdersController, SuppliersController],
  providers: [
    OrderChangesService,
    OrderCreationService,
    OrderNotifier,
    OrderReader,
    OrderSuggestionsService,
    SuppliersService,
  ],
})
export class PurchasingModule {}
