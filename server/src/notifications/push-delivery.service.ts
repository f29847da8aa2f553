import { Injectable } from '@nestjs/common';
import { deletePushToken, findSessionByPushToken } from '../accounts/auth/sessions.repository.js';
import { Database } from '../common/database/database.js';
import { InvalidPushTokenError } from '../common/senders/send-error.js';
import { PushSender } from '../common/senders/senders.js';
import type { DeliveryAttempt } from './deliveries.repository.js';
import { countUnreadNotifications } from './inbox.repository.js';
import {
  inferPushPlatform,
  MAX_PUSH_TEXT_CODE_POINTS,
  MAX_PUSH_TITLE_CODE_POINTS,
  truncateText,
} from './push-rules.js';

@Injectable()
export class PushDeliveryService {
  constructor(
    private readonly database: Database,
    private readonly pushSender: PushSender,
  ) {}

  /**
   * Throws on every failure. It first deletes a token that the gateway rejects permanently, which
   * makes the delivery obsolete before its retry.
   */
  async sendPush({
    messageId,
    destination: token,
    title,
    text,
    refId,
  }: DeliveryAttempt): Promise<void> {
    const session = await findSessionByPushToken(this.database, token);
    if (!session) {
      throw new InvalidPushTokenError('No session has the push token');
    }
    const { unreadCount } = await countUnreadNotifications(this.database, session);
    try {
      await this.pushSender.send({
        id: messageId,
        token,
        platform: session.pushPlatform ?? inferPushPlatform(token),
        title: truncateText(title, MAX_PUSH_TITLE_CODE_POINTS),
        body: truncateText(text, MAX_PUSH_TEXT_CODE_POINTS),
        refId,
        badge: unreadCount,
      });
    } catch (error) {
      if (error instanceof InvalidPushTokenError) {
        await deletePushToken(this.database, token);
      }
      throw error;
    }
  }
}
