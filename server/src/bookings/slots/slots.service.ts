import { Injectable } from '@nestjs/common';
import { addCalendarDays } from '../../common/calendar.js';
import { Clock } from '../../common/clock.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { Database } from '../../common/database/database.js';
import { ApiError } from '../../common/errors/api-error.js';
import { createSinglePage } from '../../common/pagination.js';
import { createArchivedLocationError } from '../../garages/locations/location-rules.js';
import type { Location } from '../../garages/locations/locations.schemas.js';
import { findBooking } from '../bookings.repository.js';
import {
  findOverlappingVehicleBooking,
  listBayHoldingIntervals,
  requireSchedule,
} from '../schedule.repository.js';
import { countFreeBays } from './capacity-rules.js';
import { type BookingInterval, type Duration, listDayIntervals } from './duration-rules.js';
import { findInterval, type IntervalRequest, resolveDuration } from './interval-lookup.js';
import type { Interval } from './slot-rules.js';
import type { SlotList, SlotQuery } from './slots.schemas.js';

const LOOKAHEAD_DAY_COUNT = 60;

interface SlotSearch extends SlotQuery {
  duration: Duration;
}

@Injectable()
export class SlotsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async listOpenSlots(locationId: string, query: SlotQuery): Promise<SlotList> {
    const location = await requireSchedule(this.database, locationId);
    if (location.isArchived) {
      throw createArchivedLocationError([locationId]);
    }
    const booking = query.excludedBookingId
      ? await findBooking(this.database, [locationId], query.excludedBookingId)
      : undefined;
    const duration = await resolveDuration(this.database, location, query, booking);
    const search = { ...query, duration };
    const slots = await this.listOpenSlotsOfDay(location, search);
    const nextOpenDate = slots.length === 0 ? await this.findNextOpenDate(location, search) : null;
    return { ...createSinglePage(slots), nextOpenDate };
  }

  /**
   * Returns the bookable interval that begins at `request.start`. Without `request.end` it has the
   * duration of `booking`, or else of the requested work. A past start is accepted only if it equals
   * `booking.start`. `location` must be locked.
   */
  async resolveInterval(
    client: DatabaseClient,
    location: Location,
    request: IntervalRequest,
    booking?: BookingInterval & { id: string; isOverbooked: boolean },
  ): Promise<BookingInterval & { isOverbooked: boolean }> {
    const { start, end } = request;
    const interval = await findInterval(client, location, request, booking);
    if (!interval || (this.hasPassed(start) && start !== booking?.start)) {
      throw new ApiError(
        'SLOT_UNAVAILABLE',
        `start ${start} must be the start of a future slot, and end ${end ?? '(derived from the duration)'} must be within the opening hours and the permitted length`,
      );
    }
    const isShortened = booking && start === booking.start && interval.end <= booking.end;
    const { isOverbooked } = await this.requireFreeBay(
      client,
      location,
      interval,
      booking?.id,
      isShortened || request.shouldOverbook,
    );
    return { ...interval, isOverbooked: isOverbooked && (!isShortened || booking.isOverbooked) };
  }

  async requireFreeBay(
    client: DatabaseClient,
    location: Location,
    interval: Interval,
    excludedBookingId?: string,
    shouldOverbook = false,
  ): Promise<{ isOverbooked: boolean }> {
    if (location.isArchived) {
      throw createArchivedLocationError([location.id]);
    }
    if (this.hasPassed(interval.end)) {
      throw new ApiError('SLOT_UNAVAILABLE', `end ${interval.end} is in the past`);
    }
    const bookings = await listBayHoldingIntervals(
      client,
      location.id,
      interval,
      excludedBookingId,
    );
    const isOverbooked = countFreeBays(location.bays, bookings, interval) === 0;
    if (isOverbooked && !shouldOverbook) {
      throw new ApiError(
        'SLOT_FULL',
        `No free bay at locationId ${location.id} from start ${interval.start} to end ${interval.end}`,
      );
    }
    return { isOverbooked };
  }

  /** Throws if the garage's `vehicleId` has another active booking during `interval`. */
  async rejectDuplicateRequest(
    client: DatabaseClient,
    vehicleId: string,
    interval: Interval,
    excludedBookingId?: string,
  ): Promise<void> {
    const booking = await findOverlappingVehicleBooking(
      client,
      vehicleId,
      interval,
      excludedBookingId,
    );
    if (booking) {
      throw new ApiError(
        'DUPLICATE_BOOKING',
        `The vehicle already has a booking between start ${interval.start} and end ${interval.end}`,
      );
    }
  }

  private async listOpenSlotsOfDay(
    location: Location,
    { date, duration, excludedBookingId, shouldIncludeFull }: SlotSearch,
  ): Promise<SlotList['items']> {
    const slots = listDayIntervals(location, date, duration).filter(
      (slot) => !this.hasPassed(slot.start),
    );
    const [start, end] = [slots.at(0)?.start, slots.at(-1)?.end];
    if (!start || !end) {
      return [];
    }
    const bookings = await listBayHoldingIntervals(
      this.database,
      location.id,
      { start, end },
      excludedBookingId,
    );
    return slots
      .map((slot) => ({ ...slot, freeBayCount: countFreeBays(location.bays, bookings, slot) }))
      .filter((slot) => slot.freeBayCount > 0 || shouldIncludeFull);
  }

  private async findNextOpenDate(location: Location, search: SlotSearch): Promise<string | null> {
    for (let dayCount = 1; dayCount <= LOOKAHEAD_DAY_COUNT; dayCount += 1) {
      const date = addCalendarDays(search.date, dayCount);
      if ((await this.listOpenSlotsOfDay(location, { ...search, date })).length > 0) {
        return date;
      }
    }
    return null;
  }

  private hasPassed(instant: string): boolean {
    return instant < this.clock.getCurrentTime().toISOString();
  }
}
