import { Injectable } from '@nestjs/common';
import { addMinutes, differenceInMinutes } from 'date-fns';
import { addCalendarDays } from '../../common/calendar.js';
import { Clock } from '../../common/clock.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { Database } from '../../common/database/database.js';
import { ApiError, requireFound } from '../../common/errors/api-error.js';
import { createSinglePage } from '../../common/pagination.js';
import { createArchivedLocationError } from '../../garages/locations/location-rules.js';
import type { Location } from '../../garages/locations/locations.schemas.js';
import { findBooking } from '../bookings.repository.js';
import { findSchedule, listBayHoldingIntervals } from '../schedule.repository.js';
import { countFreeBays } from './capacity-rules.js';
import { findSlot, type Interval, listDayIntervals } from './slot-rules.js';
import type { SlotList, SlotQuery } from './slots.schemas.js';

const LOOKAHEAD_DAY_COUNT = 60;

interface SlotSearch extends SlotQuery {
  minuteCount: number;
}

@Injectable()
export class SlotsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async listOpenSlots(locationId: string, query: SlotQuery): Promise<SlotList> {
    const location = requireFound(await findSchedule(this.database, locationId), 'location', {
      locationId,
    });
    if (location.isArchived) {
      throw createArchivedLocationError([locationId]);
    }
    const booking =
      query.excludedBookingId &&
      (await findBooking(this.database, [locationId], query.excludedBookingId));
    const minuteCount = booking
      ? differenceInMinutes(booking.end, booking.start, { roundingMethod: 'ceil' })
      : location.slotMinutes;
    const search = { ...query, minuteCount };
    const slots = await this.listOpenSlotsOfDay(location, search);
    const nextOpenDate = slots.length === 0 ? await this.findNextOpenDate(location, search) : null;
    return { ...createSinglePage(slots), nextOpenDate };
  }

  /**
   * Returns the bookable interval that begins at `start`. `end` defaults to the end of that slot.
   * A past `start` is accepted only if it equals `booking.start`. `location` must be locked.
   */
  async resolveInterval(
    client: DatabaseClient,
    location: Location,
    { start, end }: { start: string; end?: string },
    booking?: Interval & { id: string },
  ): Promise<Interval> {
    const slot = findSlot(location, start, booking);
    if (!slot || (this.hasPassed(start) && start !== booking?.start)) {
      throw new ApiError('SLOT_UNAVAILABLE', `start ${start} is not the start of a future slot`);
    }
    const interval = { start, end: end ?? addMinutes(start, location.slotMinutes).toISOString() };
    if (interval.end < slot.end || interval.end > slot.latestEnd) {
      throw new ApiError(
        'SLOT_UNAVAILABLE',
        `end ${interval.end} must be from ${slot.end} to ${slot.latestEnd}`,
      );
    }
    await this.requireFreeBay(client, location, interval, booking?.id);
    return interval;
  }

  async requireFreeBay(
    client: DatabaseClient,
    location: Location,
    interval: Interval,
    excludedBookingId?: string,
  ): Promise<void> {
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
    if (countFreeBays(location.bays, bookings, interval) === 0) {
      throw new ApiError(
        'SLOT_FULL',
        `No free bay at locationId ${location.id} from start ${interval.start} to end ${interval.end}`,
      );
    }
  }

  private async listOpenSlotsOfDay(
    location: Location,
    { date, minuteCount, excludedBookingId }: SlotSearch,
  ): Promise<SlotList['items']> {
    const slots = listDayIntervals(location, date, minuteCount).filter(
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
      .filter((slot) => slot.freeBayCount > 0);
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
