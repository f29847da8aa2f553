import { Injectable, type OnModuleInit } from '@nestjs/common';
import { SYSTEM_ACTOR } from '../common/access/actor.js';
import { Clock } from '../common/clock.js';
import type { DatabaseClient } from '../common/database/database-client.js';
import { Database } from '../common/database/database.js';
import { publishChange } from '../common/live-events/live-events.repository.js';
import { TaskRunner } from '../common/tasks/task-runner.service.js';
import { BookingLinksService } from '../garages/locations/booking-links.service.js';
import { listLocationUserIds } from '../garages/staff/staff.repository.js';
import type { Message } from '../notifications/notifications.repository.js';
import { Notifier } from '../notifications/notifier.service.js';
import { hasOptedOut } from '../notifications/sms-consent-rules.js';
import { findSmsConsent } from '../notifications/sms-consent.repository.js';
import { composeSms } from '../notifications/sms-rules.js';
import { type BookingEvent, describeBookingEvent } from './booking-message-rules.js';
import { calculateExpiryCutoff } from './booking-rules.js';
import {
  type BookingRow,
  claimDueReminders,
  declineExpiredRequests,
} from './bookings.repository.js';

export type Party = 'garage' | 'owner';

async function hasCustomerOptedOut(
  client: DatabaseClient,
  { customerId, ownerUserId }: BookingRow,
): Promise<boolean> {
  const consent = customerId ? await findSmsConsent(client, customerId, ownerUserId) : undefined;
  return consent !== undefined && hasOptedOut(consent);
}

@Injectable()
export class BookingNotifier implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly taskRunner: TaskRunner,
    private readonly notifier: Notifier,
    private readonly bookingLinksService: BookingLinksService,
  ) {}

  onModuleInit(): void {
    this.taskRunner.scheduleTask('send_booking_reminders', '*/5 * * * *', () =>
      this.sendReminders(),
    );
    this.taskRunner.scheduleTask('expire_booking_requests', '*/15 * * * *', () =>
      this.expireRequests(),
    );
  }

  /** Notifies the party other than `actingParty`, or neither for null. Publishes the change to both. */
  async notifyBookingEvent(
    client: DatabaseClient,
    booking: BookingRow,
    event: BookingEvent,
    actingParty: Party | null,
  ): Promise<void> {
    if (actingParty === 'garage') {
      await this.notifyCustomer(client, booking, event);
    } else if (actingParty === 'owner') {
      await this.notifyStaff(client, booking, event);
    }
    await this.publishBookingChange(client, booking);
  }

  /** A guest without the customer's phone gets a separate SMS, and neither sees the other's data. */
  async notifyCustomer(
    client: DatabaseClient,
    booking: BookingRow,
    event: BookingEvent,
  ): Promise<void> {
    const { customerId, customerPhone, guest } = booking;
    const message: Message = {
      kind: `booking_${event}`,
      refType: 'owner_booking',
      refId: booking.id,
      title: booking.garageName,
      text: `Your ${describeBookingEvent(booking, event).text}`,
    };
    const isGuestSeparate = guest !== null && (!customerId || guest.phone !== customerPhone);
    if (isGuestSeparate && !(await hasCustomerOptedOut(client, booking))) {
      const guestBooking = { ...booking, vehicle: guest.vehicle, isModelAmbiguous: false };
      const text = this.composeBookingSms(guestBooking, event);
      await this.notifier.enqueueSms(client, guest.phone, { ...message, text });
    }
    if (customerId) {
      await this.notifier.notifyCustomer(
        client,
        { customerId, userId: booking.ownerUserId },
        message,
        this.composeBookingSms(isGuestSeparate ? { ...booking, guestToken: null } : booking, event),
      );
    }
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

  private composeBookingSms(booking: BookingRow, event: BookingEvent): string {
    const { garageName, guestToken, quoteToken } = booking;
    const url = guestToken
      ? this.bookingLinksService.createGuestBookingUrl(guestToken)
      : quoteToken && this.bookingLinksService.createQuoteUrl(quoteToken);
    const link = url ? ` ${url}` : '';
    return composeSms(garageName, 'Your ', ...describeBookingEvent(booking, event).parts, link);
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
