import { Controller, Get, Post, Query } from '@nestjs/common';
import { Audience, CurrentSession } from '../common/access/decorators.js';
import type { Session } from '../common/access/session.js';
import { Returns, ReturnsNoContent } from '../common/decorators.js';
import { createPageSchema, type Page } from '../common/pagination.js';
import { JsonBody } from '../common/request-body/json-body.decorator.js';
import { InboxService } from './inbox.service.js';
import {
  type Notification,
  type NotificationQuery,
  notificationQuerySchema,
  notificationSchema,
  type ReadReceipt,
  readReceiptSchema,
  type UnreadCount,
  unreadCountSchema,
} from './notifications.schemas.js';

@Controller('me/notifications')
export class InboxController {
  constructor(private readonly inboxService: InboxService) {}

  @Get()
  @Audience('user')
  @Returns(createPageSchema(notificationSchema))
  listNotifications(
    @CurrentSession() session: Session,
    @Query({ schema: notificationQuerySchema }) query: NotificationQuery,
  ): Promise<Page<Notification>> {
    return this.inboxService.listNotifications(session, query);
  }

  @Get('unread-count')
  @Audience('user')
  @Returns(unreadCountSchema)
  countUnreadNotifications(@CurrentSession() session: Session): Promise<UnreadCount> {
    return this.inboxService.countUnreadNotifications(session);
  }

  @Post('read')
  @Audience('user')
  @ReturnsNoContent()
  markNotificationsRead(
    @CurrentSession() session: Session,
    @JsonBody(readReceiptSchema) receipt: ReadReceipt,
  ): Promise<void> {
    return this.inboxService.markNotificationsRead(session.userId, receipt.refId);
  }
}
