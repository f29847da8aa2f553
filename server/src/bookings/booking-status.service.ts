import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import type { DatabaseClient } from '../common/database/database-client.js';
import { ApiError, FieldError } from '../common/errors/api-error.js';
import type { Location } from '../garages/locations/locations.schemas.js';
import { BookingNotifier, type Party } from './booking-notifier.service.js';
import {
  type BookingStatus,
  calculateReminderTime,
  isBeforeCheckIn,
  isStatusChangeAllowed,
} from './booking-rules.js';
import {
  type BookingRow,
  type BookingState,
  requireBooking,
  updateBooking,
  updateBookingVehicle,
} from './bookings.repository.js';
import type { BookingUpdate, StatusOptions } from './bookings.schemas.js';
import { GuestMatchService } from './guests/guest-match.service.js';
import { requireLockedSchedule } from './schedule.repository.js';
import { isWithinOpeningHours } from './slots/slot-rules.js';
import { SlotsService } from './slots/slots.service.js';

type BookingKey = Pick<BookingRow, 'id' | 'locationId'>;

function createChangeError({ id, status }: BookingRow, change: string): ApiError {
  return new ApiError(
    'INVALID_BOOKING_CHANGE',
    `bookingId ${id} with status ${status} cannot be ${change}`,
  );
}

/** Updates existing bookings. Callers check the scope. */
@Injectable()
export class BookingStatusService {
  constructor(
    private readonly clock: Clock,
    private readonly slotsService: SlotsService,
    private readonly guestMatchService: GuestMatchService,
    private readonly bookingNotifier: BookingNotifier,
  ) {}

  async changeStatus(
    client: DatabaseClient,
    key: BookingKey,
    status: BookingStatus,
    actingParty: Party | null,
    { expectedStart, shouldOverbook, shouldIgnoreHours, match }: StatusOptions = {},
  ): Promise<BookingRow> {
    const { booking, location } = await this.lockBooking(client, key);
    if (expectedStart && expectedStart !== booking.start) {
      throw new ApiError(
        'BOOKING_RESCHEDULED',
        `expectedStart is ${expectedStart}, but start is ${booking.start}`,
      );
    }
    if (booking.status === status) {
      return booking;
    }
    if (!isStatusChangeAllowed(booking.status, status)) {
      throw createChangeError(booking, status);
    }
    let { isOverbooked } = booking;
    if (status === 'confirmed') {
      ({ isOverbooked } = await this.slotsService.requireFreeBay(
        client,
        location,
        booking,
        booking.id,
        shouldOverbook,
      ));
      if (!shouldIgnoreHours && !isWithinOpeningHours(location, booking)) {
        const message = `start ${booking.start} or end ${booking.end} is outside the opening hours`;
        throw new ApiError('BOOKING_OUTSIDE_HOURS', message);
      }
    }
    const matchedBooking =
      status === 'confirmed'
        ? await this.guestMatchService.requireMatch(client, booking, match)
        : booking;
    if (status === 'checked_in') {
      // The job's `received` message follows, so a notification would be a duplicate.
      await this.bookingNotifier.publishBookingChange(client, matchedBooking);
    } else {
      await this.bookingNotifier.notifyBookingEvent(client, matchedBooking, status, actingParty);
    }
    return this.storeState(client, { ...matchedBooking, isOverbooked }, { status });
  }

  /**
   * A new `start` sets `status` to `confirmed` for the garage, and to `requested` for an owner.
   * `checked_in` allows only a new `end`.
   */
  async rescheduleBooking(
    client: DatabaseClient,
    key: BookingKey,
    update: BookingUpdate,
    actingParty: Party,
  ): Promise<BookingRow> {
    const { booking, location } = await this.lockBooking(client, key);
    const start = update.start ?? booking.start;
    const isExtension = start === booking.start;
    if (isExtension && !update.end) {
      return booking;
    }
    if (!isBeforeCheckIn(booking.status) && !(booking.status === 'checked_in' && isExtension)) {
      throw createChangeError(booking, 'rescheduled');
    }
    const interval = await this.slotsService.resolveInterval(
      client,
      location,
      { ...update, start },
      booking,
    );
    if (actingParty === 'owner' && booking.vehicleId) {
      await this.slotsService.rejectDuplicateRequest(
        client,
        booking.vehicleId,
        interval,
        booking.id,
      );
    }
    const rescheduledStatus = actingParty === 'garage' ? 'confirmed' : 'requested';
    const status = isExtension ? booking.status : rescheduledStatus;
    const matchedBooking = isExtension
      ? booking
      : await this.guestMatchService.requireMatch(
          client,
          { ...booking, ...interval },
          update.match,
        );
    const updatedBooking = await this.storeState(client, matchedBooking, { ...interval, status });
    if (isExtension) {
      const shouldNotify = status !== 'requested' && updatedBooking.end > booking.end;
      await this.bookingNotifier.notifyBookingEvent(
        client,
        updatedBooking,
        'extended',
        shouldNotify ? actingParty : null,
      );
    } else {
      await this.bookingNotifier.notifyBookingEvent(
        client,
        updatedBooking,
        'rescheduled',
        actingParty,
      );
    }
    return updatedBooking;
  }

  /** Sets `checked_in` without a notification: the creation of the job sends one. */
  async claimForJob(
    client: DatabaseClient,
    key: BookingKey,
    customerId: string | undefined,
  ): Promise<void> {
    const { booking } = await this.lockBooking(client, key);
    if (booking.jobId) {
      throw new ApiError(
        'BOOKING_HAS_JOB',
        `bookingId ${booking.id} already has jobId ${booking.jobId}`,
      );
    }
    if (booking.status !== 'confirmed' && booking.status !== 'checked_in') {
      throw createChangeError(booking, 'checked_in');
    }
    if (booking.customerId !== customerId) {
      const message = `Expected ${booking.customerId} for bookingId ${booking.id}, received ${customerId}`;
      throw new FieldError('VALIDATION_FAILED', 'customerId', message);
    }
    await this.storeState(client, booking, { status: 'checked_in' });
    await this.bookingNotifier.publishBookingChange(client, booking);
  }

  /**
   * A booking keeps its customer. It takes `job.vehicleId` if that is also the job's customer, and
   * otherwise returns to status `confirmed`.
   */
  async applyJobEdit(
    client: DatabaseClient,
    key: BookingKey,
    job: { customerId: string; vehicleId: string },
  ): Promise<void> {
    const { booking } = await this.lockBooking(client, key);
    if (booking.customerId === job.customerId) {
      await updateBookingVehicle(client, booking.id, job.vehicleId);
    } else {
      await this.storeState(client, booking, { status: 'confirmed' });
    }
    await this.bookingNotifier.publishBookingChange(client, booking);
  }

  private async lockBooking(
    client: DatabaseClient,
    { id, locationId }: BookingKey,
  ): Promise<{ booking: BookingRow; location: Location }> {
    const location = await requireLockedSchedule(client, locationId);
    return {
      location,
      booking: await requireBooking(client, [locationId], id),
    };
  }

  private async storeState(
    client: DatabaseClient,
    booking: BookingRow,
    state: Partial<BookingState>,
  ): Promise<BookingRow> {
    const updatedBooking = { ...booking, ...state };
    const remindAt = calculateReminderTime(updatedBooking, this.clock.getCurrentTime());
    await updateBooking(client, updatedBooking, remindAt);
    return updatedBooking;
  }
}
