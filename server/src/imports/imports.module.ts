import { Module } from '@nestjs/common';
import { CustomersModule } from '../customers/customers.module.js';
import { CustomerImportsService } from './customer-imports.service.js';
import { HistoryImportsController } from './history-imports.controller.js';
import { HistoryImportsService } from './history-imports.service.js';
import { ImportExecutor } from './import-executor.service.js';
import { ImportsController } from './imports.controller.js';
import { ImportsService } from './imports.service.js';

@Module({
  imports: [CustomersModule],
  controllers: [HistoryImportsController, ImportsController],
  providers: [CustomerImportsService, HistoryImportsService, ImportExecutor, ImportsService],
})
export class ImportsModule {}
