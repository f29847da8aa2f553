import { Module } from '@nestjs/common';
import { PartsController } from './inventory/parts.controller.js';
import { PartsService } from './inventory/parts.service.js';
import { StockTransfersService } from './inventory/stock-transfers.service.js';
import { StockController } from './inventory/stock.controller.js';
import { StockService } from './inventory/stock.service.js';
import { ServicesController } from './services/services.controller.js';
import { ServicesService } from './services/services.service.js';

@Module({
  controllers: [PartsController, ServicesController, StockController],
  providers: [PartsService, ServicesService, StockService, StockTransfersService],
  exports: [StockService],
})
export class CatalogModule {}
