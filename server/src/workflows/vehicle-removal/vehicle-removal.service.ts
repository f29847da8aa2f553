import { Injectable } from '@nestjs/common';
import { BookingCancellationService } from '../../bookings/booking-cancellation.service.js';
import { lockVehicleSchedules } from '../../bookings/schedule.repository.js';
import { Database } from '../../common/database/database.js';
import { requireFound } from '../../common/errors/api-error.js';
import { LinkingService } from '../../customers/linking/linking.service.js';
import {
  deleteOwnVehicle,
  lockLinkedCustomers,
  publishLinkChange,
} from '../../customers/linking/vehicle-links.repository.js';
import { findOwnVehicle } from '../../customers/vehicles/vehicles.repository.js';

@Injectable()
export class VehicleRemovalService {
  constructor(
    private readonly bookingCancellationService: BookingCancellationService,
    private readonly database: Database,
    private readonly linkingService: LinkingService,
  ) {}

  deleteVehicle(userId: string, vehicleId: string): Promise<void> {
    return this.database.runTransaction({ userId }, async (client) => {
      requireFound(await findOwnVehicle(client, userId, vehicleId), 'vehicle', { vehicleId });
      await lockVehicleSchedules(client, vehicleId);
      const customerIds = await lockLinkedCustomers(client, userId);
      await this.bookingCancellationService.cancelOwnVehicleBookings(client, vehicleId);
      await deleteOwnVehicle(client, userId, vehicleId);
      // The garages' rows can match the owner's duplicate of the deleted vehicle.
      await this.linkingService.linkVehicles(client, customerIds);
      await publishLinkChange(client, vehicleId, userId);
    });
  }
}
