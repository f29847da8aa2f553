import { Injectable } from '@nestjs/common';
import type { Session } from '../common/access/session.js';
import { Database } from '../common/database/database.js';
import { publishChange } from '../common/live-events/live-events.repository.js';
import { createPage, type Page } from '../common/pagination.js';
import {
  countUnreadNotifications,
  listNotifications,
  markNotificationsRead,
} from './inbox.repository.js';
import type { Notification, NotificationQuery, UnreadCount } from './notifications.schemas.js';

@Injectable()
export class InboxService {
  constructor(private readonly database: Database) {}

  async listNotifications(session: Session, query: NotificationQuery): Promise<Page<Notification>> {
    const notifications = await listNotifications(this.database, session, query);
    return createPage(notifications, query.limit, (notification) => notification.sequenceNumber);
  }

  countUnreadNotifications(session: Session): Promise<UnreadCount> {
    return countUnreadNotifications(this.database, session);
  }

  markNotificationsRead(userId: string, refId: string | undefined): Promise<void> {
    return this.database.runTransaction({ userId }, async (client) => {
      if ((await markNotificationsRead(client, userId, refId)) > 0) {
        await publishChange(client, 'notification', refId ?? userId, [userId]);
      }
    });
  }
}
