import { Module } from '@nestjs/common';
import { LinkingModule } from '../linking/linking.module.js';
import { RemindersModule } from '../reminders/reminders.module.js';
import { CustomerImportsService } from './customer-imports.service.js';
import { ImportsController } from './imports.controller.js';
import { ImportsService } from './imports.service.js';

@Module({
  imports: [LinkingModule, RemindersModule],
  controllers: [ImportsController],
  providers: [CustomerImportsService, ImportsService],
})
export class ImportsModule {}
