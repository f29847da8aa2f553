import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import type { DatabaseClient } from '../common/database/database-client.js';
import { requireFound } from '../common/errors/api-error.js';
import { publishChange } from '../common/live-events/live-events.repository.js';
import { insertNotifications, type Message, type Recipient } from './notifications.repository.js';
import { selectSmsPhone, type SmsConsent } from './sms-consent-rules.js';
import { findSmsConsent } from './sms-consent.repository.js';
import { type Email, insertUnsentEmail } from './unsent-emails.repository.js';

interface CustomerRecipient {
  customerId: string;
  /** The account with access to the message's `refId`, or null. */
  userId: string | null;
  /** Saves a query when the caller has already read it. */
  smsConsent?: SmsConsent;
}

/** Stores notifications in the caller's transaction. They are sent after it commits. */
@Injectable()
export class Notifier {
  constructor(private readonly clock: Clock) {}

  /** Stores an in-app notification for each of `userIds`, and a push for each of their sessions. */
  async notifyUsers(client: DatabaseClient, userIds: string[], message: Message): Promise<void> {
    const inboxes = userIds.map((userId): Recipient => ({ channel: 'inapp', userId }));
    await this.storeMessage(client, inboxes, message);
  }

  /** `smsText` is from `composeSms`, or null to send no SMS. */
  async notifyCustomer(
    client: DatabaseClient,
    { customerId, userId, smsConsent }: CustomerRecipient,
    message: Message,
    smsText: string | null,
  ): Promise<void> {
    const recipients: Recipient[] = userId ? [{ channel: 'inapp', userId }] : [];
    if (smsText !== null) {
      const consent = smsConsent ?? (await findSmsConsent(client, customerId, userId));
      const destination = consent && selectSmsPhone(consent);
      if (destination) {
        recipients.push({ channel: 'sms', destination, text: smsText });
      }
    }
    await this.storeMessage(client, recipients, { ...message, customerId });
  }

  /** The caller has established consent for `destination`. */
  async enqueueSms(client: DatabaseClient, destination: string, message: Message): Promise<void> {
    await this.storeMessage(client, [{ channel: 'sms', destination }], message);
  }

  /** `message.title` is the subject. The recipient need not be a customer. Returns the notification's ID. */
  async enqueueEmail(client: DatabaseClient, email: Email, message: Message): Promise<string> {
    const recipient: Recipient = { channel: 'email', destination: email.recipientEmail };
    const [delivery] = await this.storeMessage(client, [recipient], message);
    const { id } = requireFound(delivery, 'inserted notification', { refId: message.refId });
    await insertUnsentEmail(client, id, email);
    return id;
  }

  private async storeMessage(
    client: DatabaseClient,
    recipients: Recipient[],
    message: Message,
  ): Promise<{ id: string }[]> {
    if (recipients.length === 0) {
      return [];
    }
    const deliveries = await insertNotifications(
      client,
      recipients,
      message,
      this.clock.getCurrentTime(),
    );
    const userIds = recipients.flatMap(({ userId }) => userId ?? []);
    await publishChange(client, 'notification', message.refId, userIds);
    return deliveries;
  }
}
