import { Module } from '@nestjs/common';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { DueCheckService } from './due-check.service.js';
import { RemindersController } from './reminders.controller.js';
import { RemindersService } from './reminders.service.js';

@Module({
  imports: [NotificationsModule],
  controllers: [RemindersController],
  providers: [DueCheckService, RemindersService],
  exports: [DueCheckService],
})
export class RemindersModule {}
