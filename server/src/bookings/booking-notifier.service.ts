import { Injectable, type OnModuleInit } from '@nestjs/common';
import { SYSTEM_ACTOR } from '../common/access/actor.js';
import { Clock } from '../common/clock.js';
import type { DatabaseClient } from '../common/database/database-client.js';
import { Database } from '../common/database/database.js';
import { publishChange } from '../common/live-events/live-events.repository.js';
import { TaskRunner } from '../common/tasks/task-runner.service.js';
import { listLocationUserIds } from '../garages/staff/staff.repository.js';
import { Notifier } from '../notifications/notifier.service.js';
import { composeSms } from '../notifications/sms-rules.js';
import { type BookingEvent, describeBookingEvent } from './booking-message-rules.js';
import { calculateExpiryCutoff } from './booking-rules.js';
import {
  type BookingRow,
  claimDueReminders,
  declineExpiredRequests,
} from './bookings.repository.js';

export type Party = 'garage' | 'owner';

@Injectable()
export class BookingNotifier implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly taskRunner: TaskRunner,
    private readonly notifier: Notifier,
  ) {}

  onModuleInit(): void {
    this.taskRunner.scheduleTask('send_booking_reminders', '*/5 * * * *', () =>
      this.sendReminders(),
    );
    this.taskRunner.scheduleTask('expire_booking_requests', '*/15 * * * *', () =>
      this.expireRequests(),
    );
  }

  /** Notifies the party other than `actingParty`, and publishes the change to both. */
  async notifyBookingEvent(
    client: DatabaseClient,
    booking: BookingRow,
    event: BookingEvent,
    actingParty: Party,
  ): Promise<void> {
    if (actingParty === 'garage') {
      await this.notifyCustomer(client, booking, event);
    } else {
      await this.notifyStaff(client, booking, event);
    }
    await this.publishBookingChange(client, booking);
  }

  async publishBookingChange(client: DatabaseClient, booking: BookingRow): Promise<void> {
    const { quoteId } = booking;
    if (quoteId) {
      await publishChange(client, 'job', quoteId, [
        booking.locationId,
        booking.ownerUserId,
        quoteId,
      ]);
    }
    await publishChange(client, 'booking', booking.id, [booking.locationId, booking.ownerUserId]);
  }

  private sendReminders(): Promise<void> {
    return this.database.runTransaction(SYSTEM_ACTOR, async (client) => {
      for (const booking of await claimDueReminders(client, this.clock.getCurrentTime())) {
        await this.notifyCustomer(client, booking, 'reminder');
      }
    });
  }

  private expireRequests(): Promise<void> {
    return this.database.runTransaction(SYSTEM_ACTOR, async (client) => {
      const cutoff = calculateExpiryCutoff(this.clock.getCurrentTime());
      for (const booking of await declineExpiredRequests(client, cutoff)) {
        await this.notifyBookingEvent(client, booking, 'expired', 'garage');
      }
    });
  }

  private notifyCustomer(
    client: DatabaseClient,
    booking: BookingRow,
    event: BookingEvent,
  ): Promise<void> {
    const { parts, text } = describeBookingEvent(booking, event);
    return this.notifier.notifyCustomer(
      client,
      { customerId: booking.customerId, userId: booking.ownerUserId },
      {
        kind: `booking_${event}`,
        refType: 'owner_booking',
        refId: booking.id,
        title: booking.garageName,
        text: `Your ${text}`,
      },
      composeSms(booking.garageName, 'Your ', ...parts),
    );
  }

  private async notifyStaff(
    client: DatabaseClient,
    booking: BookingRow,
    event: BookingEvent,
  ): Promise<void> {
    const userIds = await listLocationUserIds(client, booking);
    await this.notifier.notifyUsers(client, userIds, {
      kind: `booking_${event}`,
      refType: 'garage_booking',
      refId: booking.id,
      title: `${booking.customerName} · ${booking.vehicle.make} ${booking.vehicle.model}`,
      text: `A ${describeBookingEvent(booking, event).text}`,
      staffLocationId: booking.locationId,
    });
  }
}
