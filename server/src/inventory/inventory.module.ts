import { Module } from '@nestjs/common';
import { PartsController } from './parts.controller.js';
import { PartsService } from './parts.service.js';
import { StockController } from './stock.controller.js';
import { StockService } from './stock.service.js';

@Module({
  controllers: [PartsController, StockController],
  providers: [PartsService, StockService],
  exports: [StockService],
})
export class InventoryModule {}
