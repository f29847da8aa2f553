import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import type { DatabaseClient } from '../common/database/database-client.js';
import { publishChange } from '../common/live-events/live-events.repository.js';
import { DeliveryService } from './delivery.service.js';
import {
  findSmsRecipient,
  insertNotifications,
  listPushRecipients,
  type Message,
  type Recipient,
} from './notifications.repository.js';

/** Writes notifications in the transaction of their cause. They are sent after it commits. */
@Injectable()
export class Notifier {
  constructor(
    private readonly clock: Clock,
    private readonly deliveryService: DeliveryService,
  ) {}

  /** In-app, and by push to each signed-in device. */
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

  /** `userId` is the customer's account, if one follows the subject. `smsText` is from `composeSms`. */
  async notifyCustomer(
    client: DatabaseClient,
    { customerId, userId }: { customerId: string; userId: string | null },
    message: Message,
    smsText: string,
  ): Promise<void> {
    if (userId) {
      await this.notifyUsers(client, [userId], { ...message, customerId });
    }
    const smsRecipient = await findSmsRecipient(client, customerId, userId);
    if (smsRecipient) {
      await this.storeMessage(client, [smsRecipient], { ...message, customerId, text: smsText });
    }
  }

  private async storeMessage(
    client: DatabaseClient,
    recipients: Recipient[],
    message: Message,
  ): Promise<void> {
    const deliveries = await insertNotifications(
      client,
      recipients,
      message,
      this.clock.getCurrentTime(),
    );
    await this.deliveryService.enqueueDeliveries(client, deliveries);
  }
}
