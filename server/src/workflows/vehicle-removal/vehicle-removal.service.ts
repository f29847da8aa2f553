import { Injectable } from '@nestjs/common';
import { BookingCancellationService } from '../../bookings/booking-cancellation.service.js';
import { lockOwnerSchedules } from '../../bookings/schedule.repository.js';
import { Database } from '../../common/database/database.js';
import { LinkingService } from '../../customers/linking/linking.service.js';
import {
  deleteOwnVehicle,
  lockLinkedCustomers,
  publishLinkChange,
} from '../../customers/linking/vehicle-links.repository.js';
import { lockVehicleHistory } from '../../customers/reminders/due-check.repository.js';
import { lockOwnVehicle } from '../../customers/vehicles/own-vehicle-access.js';

@Injectable()
export class VehicleRemovalService {
  constructor(
    private readonly bookingCancellationService: BookingCancellationService,
    private readonly database: Database,
    private readonly linkingService: LinkingService,
  ) {}

  deleteVehicle(userId: string, vehicleId: string): Promise<void> {
    return this.database.runTransaction({ userId }, async (client) => {
      await lockOwnerSchedules(client, userId);
      const customerIds = await lockLinkedCustomers(client, userId);
      await lockOwnVehicle(client, userId, vehicleId);
      await this.bookingCancellationService.cancelOwnVehicleBookings(client, vehicleId);
      await lockVehicleHistory(client, vehicleId);
      await deleteOwnVehicle(client, userId, vehicleId);
      // The garages' rows can match the owner's duplicate of the deleted vehicle.
      await this.linkingService.linkVehicles(client, customerIds);
      await publishLinkChange(client, vehicleId, userId);
    });
  }
}
