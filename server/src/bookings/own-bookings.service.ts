import { Injectable } from '@nestjs/common';
import type { UserActor } from '../common/access/actor.js';
import { Clock } from '../common/clock.js';
import { Database } from '../common/database/database.js';
import { createPage, type Page } from '../common/pagination.js';
import { VehicleSelectionService } from '../customers/vehicle-selection.service.js';
import { BookingNotifier } from './booking-notifier.service.js';
import { type BookingStatus, calculateReminderTime } from './booking-rules.js';
import { BookingStatusService } from './booking-status.service.js';
import { type BookingRow, insertBooking } from './bookings.repository.js';
import type {
  OwnBooking,
  OwnBookingInput,
  OwnBookingQuery,
  OwnBookingUpdate,
} from './bookings.schemas.js';
import { listOwnBookings, requireOwnBooking } from './own-bookings.repository.js';
import { requireLockedSchedule } from './schedule.repository.js';
import { SlotsService } from './slots/slots.service.js';

@Injectable()
export class OwnBookingsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly vehicleSelectionService: VehicleSelectionService,
    private readonly slotsService: SlotsService,
    private readonly statusService: BookingStatusService,
    private readonly bookingNotifier: BookingNotifier,
  ) {}

  async listBookings(userId: string, query: OwnBookingQuery): Promise<Page<OwnBooking>> {
    const bookings = await listOwnBookings(
      this.database,
      userId,
      query,
      this.clock.getCurrentTime(),
    );
    return createPage(bookings, query.limit, ({ start, id }) => ({ start, id }));
  }

  getBooking(userId: string, bookingId: string): Promise<BookingRow> {
    return requireOwnBooking(this.database, userId, bookingId);
  }

  requestBooking(actor: UserActor, input: OwnBookingInput): Promise<OwnBooking> {
    const { userId } = actor;
    return this.database.runTransaction(actor, async (client) => {
      const location = await requireLockedSchedule(client, input.locationId);
      const { garageId } = location;
      const garageRecordIds = await this.vehicleSelectionService.resolveOwnVehicle(
        client,
        garageId,
        userId,
        input.vehicleId,
      );
      const interval = await this.slotsService.resolveInterval(client, location, input);
      await this.slotsService.rejectDuplicateRequest(client, garageRecordIds.vehicleId, interval);
      const state = { ...interval, status: 'requested' } as const;
      const booking = await insertBooking(
        client,
        { ...input, ...state, ...garageRecordIds, garageId },
        calculateReminderTime(state, this.clock.getCurrentTime()),
      );
      await this.bookingNotifier.notifyBookingEvent(client, booking, 'requested', 'owner');
      return booking;
    });
  }

  rescheduleBooking(
    userId: string,
    bookingId: string,
    update: OwnBookingUpdate,
  ): Promise<OwnBooking> {
    return this.database.runTransaction({ userId }, async (client) => {
      const booking = await requireOwnBooking(client, userId, bookingId);
      return this.statusService.rescheduleBooking(client, booking, update, 'owner');
    });
  }

  changeStatus(userId: string, bookingId: string, status: BookingStatus): Promise<OwnBooking> {
    return this.database.runTransaction({ userId }, async (client) => {
      const booking = await requireOwnBooking(client, userId, bookingId);
      return this.statusService.changeStatus(client, booking, status, 'owner');
    });
  }
}
