import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import type { DatabaseClient } from '../common/database/database-client.js';
import { requireFound } from '../common/errors/api-error.js';
import { publishChange } from '../common/live-events/live-events.repository.js';
import type { PendingDelivery } from './deliveries.repository.js';
import { NotificationDispatcher } from './notification-dispatcher.service.js';
import {
  insertNotifications,
  listPushRecipients,
  type Message,
  type Recipient,
} from './notifications.repository.js';
import { selectSmsPhone } from './sms-consent-rules.js';
import { findSmsConsent } from './sms-consent.repository.js';
import { type Email, insertUnsentEmail } from './unsent-emails.repository.js';

/** Stores notifications in the caller's transaction. They are sent after it commits. */
@Injectable()
export class Notifier {
  constructor(
    private readonly clock: Clock,
    private readonly notificationDispatcher: NotificationDispatcher,
  ) {}

  /** Stores an in-app notification for each of `userIds`, and a push for each of their sessions. */
  async notifyUsers(client: DatabaseClient, userIds: string[], message: Message): Promise<void> {
    const inboxes = userIds.map((userId): Recipient => ({
      channel: 'inapp',
      userId,
      destination: null,
    }));
    const devices = await listPushRecipients(client, userIds);
    await this.storeMessage(client, [...inboxes, ...devices], message);
    await publishChange(client, 'notification', message.refId, userIds);
  }

  /**
   * `userId` is the account with access to `message.refId`, or null.
   * `smsText` is from `composeSms`, or null to send no SMS.
   */
  async notifyCustomer(
    client: DatabaseClient,
    { customerId, userId }: { customerId: string; userId: string | null },
    message: Message,
    smsText: string | null,
  ): Promise<void> {
    if (userId) {
      await this.notifyUsers(client, [userId], { ...message, customerId });
    }
    if (smsText === null) {
      return;
    }
    const consent = await findSmsConsent(client, customerId, userId);
    const destination = consent && selectSmsPhone(consent);
    if (destination) {
      await this.enqueueSms(client, destination, { ...message, customerId, text: smsText });
    }
  }

  /** The caller has established consent for `destination`. */
  async enqueueSms(client: DatabaseClient, destination: string, message: Message): Promise<void> {
    await this.storeMessage(client, [{ channel: 'sms', userId: null, destination }], message);
  }

  /** `message.title` is the subject. The recipient need not be a customer. Returns the notification's ID. */
  async enqueueEmail(client: DatabaseClient, email: Email, message: Message): Promise<string> {
    const recipient: Recipient = {
      channel: 'email',
      userId: null,
      destination: email.recipientEmail,
    };
    const [delivery] = await this.storeMessage(client, [recipient], message);
    const { id } = requireFound(delivery, 'inserted notification', { refId: message.refId });
    await insertUnsentEmail(client, id, email);
    return id;
  }

  private async storeMessage(
    client: DatabaseClient,
    recipients: Recipient[],
    message: Message,
  ): Promise<PendingDelivery[]> {
    const deliveries = await insertNotifications(
      client,
      recipients,
      message,
      this.clock.getCurrentTime(),
    );
    await this.notificationDispatcher.enqueueDeliveries(client, deliveries);
    return deliveries;
  }
}
