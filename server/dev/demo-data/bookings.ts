import { subDays } from 'date-fns';
import { BookingsService } from '../../src/bookings/bookings.service.js';
import { OwnBookingsService } from '../../src/bookings/own-bookings.service.js';
import { SlotsService } from '../../src/bookings/slots/slots.service.js';
import { OwnVehiclesService } from '../../src/customers/vehicles/own-vehicles.service.js';
import type { DevApp } from '../create-dev-app.js';
import { getDemoDate } from './calendar.js';
import { seedGuestRequest } from './guest-request.js';
import { type DemoRecords, getCyclicItem } from './jobs.js';

const BOOKED_DAY_COUNT = 5;
const WALK_IN_SLOT_INDEXES = [1, 1, 3];
const OWNER_SLOT_INDEX = 2;

async function listSlotStarts(
  { app }: DevApp,
  locationId: string,
  dayOffset: number,
  serviceId?: string,
): Promise<string[]> {
  const date = getDemoDate(dayOffset);
  const { items } = await app.get(SlotsService).listOpenSlots(locationId, { date, serviceId });
  return items.map((slot) => slot.start);
}

async function seedWalkIns(
  devApp: DevApp,
  { garage, customers, repairs }: DemoRecords,
): Promise<void> {
  const locationId = garage.mainLocation.id;
  for (let dayOffset = 0; dayOffset < BOOKED_DAY_COUNT; dayOffset += 1) {
    for (const [index, slotIndex] of WALK_IN_SLOT_INDEXES.slice(dayOffset % 2).entries()) {
      const vehicle = getCyclicItem(customers.walkInVehicles.toReversed(), dayOffset * 3 + index);
      const { serviceId } = getCyclicItem(repairs, dayOffset + index);
      const start = (await listSlotStarts(devApp, locationId, dayOffset, serviceId))[slotIndex];
      if (start) {
        await devApp.app
          .get(BookingsService)
          .createBooking(garage.advisor, { ...vehicle, locationId, serviceId, start });
      }
    }
  }
}

/** One confirmed booking and one pending request. */
async function seedOwnerBookings(
  devApp: DevApp,
  { garage, customers, repairs }: DemoRecords,
): Promise<void> {
  const { app } = devApp;
  const { ownerUserId } = customers;
  const locationId = garage.mainLocation.id;
  const { items: vehicles } = await app
    .get(OwnVehiclesService)
    .listVehicles(ownerUserId, { limit: 2 });
  for (const [index, vehicle] of vehicles.entries()) {
    const { serviceId } = getCyclicItem(repairs, index + 4);
    const days = await Promise.all(
      [4, 5, 6].map((dayOffset) => listSlotStarts(devApp, locationId, dayOffset, serviceId)),
    );
    const starts = days.flatMap((dayStarts) => dayStarts[OWNER_SLOT_INDEX] ?? []);
    const input = {
      locationId,
      serviceId,
      vehicleId: vehicle.id,
      start: getCyclicItem(starts, index),
    };
    const booking = await app
      .get(OwnBookingsService)
      .requestBooking({ userId: ownerUserId }, input);
    if (index === 0) {
      await app.get(BookingsService).changeStatus(garage.advisor, booking.id, 'confirmed');
    }
  }
}

export async function seedBookings(devApp: DevApp, records: DemoRecords): Promise<void> {
  // Booked yesterday, so that today's earlier slots are still available.
  devApp.clock.setTime(subDays(new Date(), 1));
  await seedWalkIns(devApp, records);
  await seedOwnerBookings(devApp, records);
  const locationId = records.garage.mainLocation.id;
  const days = await Promise.all(
    [7, 8, 9].map((dayOffset) => listSlotStarts(devApp, locationId, dayOffset)),
  );
  await seedGuestRequest(devApp, locationId, getCyclicItem(days.flat(), 0));
}
