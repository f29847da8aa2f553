import { Injectable } from '@nestjs/common';
import { requireLocationInScope, selectLocationIds, type Staff } from '../common/access/session.js';
import { Clock } from '../common/clock.js';
import { Database } from '../common/database/database.js';
import { createPage, type Page } from '../common/pagination.js';
import { VehicleSelectionService } from '../customers/vehicle-selection.service.js';
import { BookingNotifier } from './booking-notifier.service.js';
import { type BookingStatus, calculateReminderTime } from './booking-rules.js';
import { BookingStatusService } from './booking-status.service.js';
import { insertBooking, listBookings, requireBooking } from './bookings.repository.js';
import type {
  Booking,
  BookingDetail,
  BookingInput,
  BookingQuery,
  BookingUpdate,
  StatusOptions,
} from './bookings.schemas.js';
import {
  listBayHoldingIntervals,
  requireLockedSchedule,
  requireSchedule,
} from './schedule.repository.js';
import { countFreeBays } from './slots/capacity-rules.js';
import { isWithinOpeningHours, listLaterDayEnds, listPermittedEnds } from './slots/slot-rules.js';
import { SlotsService } from './slots/slots.service.js';

@Injectable()
export class BookingsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly vehicleSelectionService: VehicleSelectionService,
    private readonly slotsService: SlotsService,
    private readonly statusService: BookingStatusService,
    private readonly bookingNotifier: BookingNotifier,
  ) {}

  async listBookings(staff: Staff, query: BookingQuery): Promise<Page<Booking>> {
    const bookings = await listBookings(
      this.database,
      selectLocationIds(staff, query.locationId),
      query,
    );
    return createPage(bookings, query.limit, ({ start, id }) => ({ start, id }));
  }

  async getBooking(staff: Staff, bookingId: string): Promise<BookingDetail> {
    const booking = await requireBooking(this.database, staff.locationIds, bookingId);
    const location = await requireSchedule(this.database, booking.locationId);
    const otherBookings = await listBayHoldingIntervals(
      this.database,
      location.id,
      booking,
      bookingId,
    );
    return {
      ...booking,
      freeBayCount: countFreeBays(location.bays, otherBookings, booking),
      permittedEnds: listPermittedEnds(location, booking),
      laterDayEnds: listLaterDayEnds(location, booking),
      isOutsideHours: !isWithinOpeningHours(location, booking),
    };
  }

  createBooking(staff: Staff, input: BookingInput): Promise<Booking> {
    return this.database.runTransaction(staff, async (client) => {
      const locationId = requireLocationInScope(staff, input.locationId);
      const location = await requireLockedSchedule(client, locationId);
      const interval = await this.slotsService.resolveInterval(client, location, input);
      const { customerId, vehicle } = await this.vehicleSelectionService.resolveSelection(
        client,
        staff.garageId,
        input,
      );
      const state = { ...interval, status: 'confirmed' } as const;
      const booking = await insertBooking(
        client,
        { ...input, ...state, garageId: staff.garageId, customerId, vehicleId: vehicle.id },
        calculateReminderTime(state, this.clock.getCurrentTime()),
      );
      await this.bookingNotifier.notifyBookingEvent(client, booking, 'confirmed', 'garage');
      return booking;
    });
  }

  rescheduleBooking(staff: Staff, bookingId: string, update: BookingUpdate): Promise<Booking> {
    return this.database.runTransaction(staff, async (client) => {
      const booking = await requireBooking(client, staff.locationIds, bookingId);
      return this.statusService.rescheduleBooking(client, booking, update, 'garage');
    });
  }

  changeStatus(
    staff: Staff,
    bookingId: string,
    status: BookingStatus,
    options?: StatusOptions,
  ): Promise<Booking> {
    return this.database.runTransaction(staff, async (client) => {
      const booking = await requireBooking(client, staff.locationIds, bookingId);
      return this.statusService.changeStatus(client, booking, status, 'garage', options);
    });
  }
}
