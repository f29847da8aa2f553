import { Module } from '@nestjs/common';
import { DeliveryService } from './delivery.service.js';
import { InboxController } from './inbox.controller.js';
import { InboxService } from './inbox.service.js';
import { Notifier } from './notifier.service.js';

@Module({
  controllers: [InboxController],
  providers: [DeliveryService, InboxService, Notifier],
  exports: [DeliveryService, Notifier],
})
export class NotificationsModule {}
