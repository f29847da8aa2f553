import { Injectable } from '@nestjs/common';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { ApiError } from '../../common/errors/api-error.js';
import { VehicleSelectionService } from '../../customers/vehicle-selection.service.js';
import { type BookingRow, requireBooking } from '../bookings.repository.js';
import type { GuestMatch } from '../bookings.schemas.js';
import { SlotsService } from '../slots/slots.service.js';
import { storeGuestMatch } from './guest-bookings.repository.js';

@Injectable()
export class GuestMatchService {
  constructor(
    private readonly vehicleSelectionService: VehicleSelectionService,
    private readonly slotsService: SlotsService,
  ) {}

  /**
   * Returns `booking` with a customer and vehicle, which a guest's request takes from `match`.
   * The caller holds the schedule's lock, and confirms `booking` in the same transaction.
   */
  async requireMatch(
    client: DatabaseClient,
    booking: BookingRow,
    match: GuestMatch | undefined,
  ): Promise<BookingRow> {
    const { id: bookingId, garageId, locationId } = booking;
    if (booking.customerId) {
      return booking;
    }
    if (!match) {
      throw new ApiError(
        'MATCH_REQUIRED',
        `bookingId ${bookingId} has no customerId, so match is required`,
      );
    }
    const { customerId, vehicle } = await this.vehicleSelectionService.resolveSelection(
      client,
      garageId,
      { ...match, locationId },
    );
    await this.slotsService.rejectDuplicateRequest(client, vehicle.id, booking, bookingId);
    await storeGuestMatch(client, bookingId, customerId, vehicle.id);
    return requireBooking(client, [locationId], bookingId);
  }
}
