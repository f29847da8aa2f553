import { Module } from '@nestjs/common';
import { CustomersModule } from '../customers/customers.module.js';
import { CustomerImportsService } from './customer-imports.service.js';
import { ImportsController } from './imports.controller.js';
import { ImportsService } from './imports.service.js';

@Module({
  imports: [CustomersModule],
  controllers: [ImportsController],
  providers: [CustomerImportsService, ImportsService],
})
export class ImportsModule {}
