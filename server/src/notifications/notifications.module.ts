import { Module } from '@nestjs/common';
import { NotificationDispatcher } from './notification-dispatcher.service.js';
import { InboxController } from './inbox.controller.js';
import { InboxService } from './inbox.service.js';
import { SendGate } from './limits/send-gate.service.js';
import { NotificationRetentionService } from './notification-retention.service.js';
import { Notifier } from './notifier.service.js';
import { PushDeliveryService } from './push-delivery.service.js';

@Module({
  controllers: [InboxController],
  providers: [
    NotificationDispatcher,
    InboxService,
    NotificationRetentionService,
    Notifier,
    PushDeliveryService,
    SendGate,
  ],
  exports: [NotificationDispatcher, Notifier, SendGate],
})
export class NotificationsModule {}
