import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import type { DatabaseClient } from '../common/database/database-client.js';
import type { Party } from './booking-notifier.service.js';
import { isBeforeCheckIn } from './booking-rules.js';
import { BookingStatusService } from './booking-status.service.js';
import { type BookingRow, listFutureLocationBookings } from './bookings.repository.js';
import { listFutureVehicleBookings, lockFutureOwnBookings } from './own-bookings.repository.js';

/** Cancels the future bookings of a vehicle, an account or a location that is being removed. */
@Injectable()
export class BookingCancellationService {
  constructor(
    private readonly clock: Clock,
    private readonly statusService: BookingStatusService,
  ) {}

  async cancelOwnVehicleBookings(client: DatabaseClient, ownerVehicleId: string): Promise<void> {
    const bookings = await listFutureVehicleBookings(
      client,
      ownerVehicleId,
      this.clock.getCurrentTime(),
    );
    await this.cancelBookings(client, bookings, 'owner');
  }

  async cancelOwnerBookings(client: DatabaseClient, userId: string): Promise<void> {
    const bookings = await lockFutureOwnBookings(client, userId, this.clock.getCurrentTime());
    await this.cancelBookings(client, bookings, 'owner');
  }

  async cancelLocationBookings(client: DatabaseClient, locationIds: string[]): Promise<void> {
    const bookings = await listFutureLocationBookings(
      client,
      locationIds,
      this.clock.getCurrentTime(),
    );
    await this.cancelBookings(client, bookings, 'garage');
  }

  private async cancelBookings(
    client: DatabaseClient,
    bookings: BookingRow[],
    actingParty: Party,
  ): Promise<void> {
    for (const booking of bookings.filter(({ status }) => isBeforeCheckIn(status))) {
      await this.statusService.changeStatus(client, booking, 'cancelled', actingParty);
    }
  }
}
