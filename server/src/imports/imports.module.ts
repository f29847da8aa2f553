import { Module } from '@nestjs/common';
import { LinkingModule } from '../linking/linking.module.js';
import { RemindersModule } from '../reminders/reminders.module.js';
import { ImportsController } from './imports.controller.js';
import { ImportsService } from './imports.service.js';

@Module({
  imports: [LinkingModule, RemindersModule],
  controllers: [ImportsController],
  providers: [ImportsService],
})
export class ImportsModule {}
