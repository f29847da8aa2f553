import { Injectable, type OnModuleInit } from '@nestjs/common';
import { subDays } from 'date-fns';
import type { Actor } from '../../common/access/actor.js';
import { Clock } from '../../common/clock.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { Database } from '../../common/database/database.js';
import { FieldError, REDACTED, requireFound } from '../../common/errors/api-error.js';
import { TaskRunner } from '../../common/tasks/task-runner.service.js';
import { generateToken } from '../../common/tokens.js';
import { validateModelYear } from '../../customers/vehicles/vehicle-rules.js';
import { BookingNotifier } from '../booking-notifier.service.js';
import { BookingStatusService } from '../booking-status.service.js';
import { type BookingRow, type Guest, insertBooking } from '../bookings.repository.js';
import { requireLockedSchedule } from '../schedule.repository.js';
import { SlotsService } from '../slots/slots.service.js';
import { consumeBookingCode } from './booking-codes.repository.js';
import { BookingCodesService } from './booking-codes.service.js';
import {
  eraseExpiredGuests,
  findDuplicateRequest,
  findGuestBooking,
  type GuestBookingRow,
} from './guest-bookings.repository.js';
import type {
  GuestBooking,
  GuestBookingInput,
  GuestBookingLink,
} from './guest-bookings.schemas.js';

const LINK_LIFETIME_AFTER_END_DAYS = 90;

/** The bookings of callers without a session. No result depends on a stored customer or vehicle. */
@Injectable()
export class GuestBookingsService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly codesService: BookingCodesService,
    private readonly slotsService: SlotsService,
    private readonly statusService: BookingStatusService,
    private readonly bookingNotifier: BookingNotifier,
    private readonly taskRunner: TaskRunner,
  ) {}

  onModuleInit(): void {
    this.taskRunner.scheduleTask('erase_expired_guests', '25 3 * * *', () =>
      eraseExpiredGuests(this.database, this.getLinkCutoff()),
    );
  }

  async requestBooking(
    actor: Actor,
    input: GuestBookingInput,
    clientAddress: string,
  ): Promise<GuestBookingLink> {
    const vehicle = { ...input.vehicle, bodyType: null, paintColor: null };
    validateModelYear('vehicle.year', vehicle.year, this.clock.getCurrentTime());
    const { codeId, phone } = await this.codesService.verifyCode(input, clientAddress);
    return this.database.runTransaction({ ...actor, linkKey: input.locationId }, async (client) => {
      if (!(await consumeBookingCode(client, codeId))) {
        throw new FieldError('CODE_EXPIRED', 'code', `${REDACTED} was already used or replaced`);
      }
      return this.storeRequest(client, input, { name: input.name, phone, vehicle });
    });
  }

  async getBooking(token: string): Promise<BookingRow & GuestBooking> {
    const booking = await this.requireBooking(this.database, token);
    return { ...booking, ...booking.guest };
  }

  cancelBooking(token: string): Promise<void> {
    return this.database.runTransaction({ userId: null, linkKey: token }, async (client) => {
      const booking = await this.requireBooking(client, token);
      await this.statusService.changeStatus(client, booking, 'cancelled', 'owner');
    });
  }

  /** Returns the link of the existing request if `guest` already has one for `start`. */
  private async storeRequest(
    client: DatabaseClient,
    { locationId, start, serviceId, note }: GuestBookingInput,
    guest: Guest,
  ): Promise<GuestBookingLink> {
    const location = await requireLockedSchedule(client, locationId);
    const existingLink = await findDuplicateRequest(client, { locationId, start }, guest);
    if (existingLink) {
      return existingLink;
    }
    const token = generateToken();
    const booking = await insertBooking(
      client,
      {
        ...(await this.slotsService.resolveInterval(client, location, { start, serviceId })),
        status: 'requested',
        garageId: location.garageId,
        locationId,
        customerId: null,
        vehicleId: null,
        serviceId,
        note,
        guest,
        guestToken: token,
      },
      null,
    );
    await this.bookingNotifier.notifyBookingEvent(client, booking, 'requested', 'owner');
    await this.bookingNotifier.notifyCustomer(client, booking, 'requested');
    return { token };
  }

  private async requireBooking(client: DatabaseClient, token: string): Promise<GuestBookingRow> {
    const booking = await findGuestBooking(client, token, this.getLinkCutoff());
    return requireFound(booking, 'booking link', { token: REDACTED });
  }

  /** A link is expired if its booking's `end` is before the returned instant. */
  private getLinkCutoff(): Date {
    return subDays(this.clock.getCurrentTime(), LINK_LIFETIME_AFTER_END_DAYS);
  }
}
