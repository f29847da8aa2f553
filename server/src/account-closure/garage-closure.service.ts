import { Injectable } from '@nestjs/common';
import { AuthService } from '../auth/auth.service.js';
import { BookingStatusService } from '../bookings/booking-status.service.js';
import type { Staff } from '../common/access/session.js';
import { Clock } from '../common/clock.js';
import { Database } from '../common/database/database.js';
import { ApiError } from '../common/errors/api-error.js';
import { lockGarageSchedules, markGarageClosed } from '../garages/garage-closure.repository.js';
import { MembershipService } from '../staff/membership.service.js';

@Injectable()
export class GarageClosureService {
  constructor(
    private readonly authService: AuthService,
    private readonly bookingStatusService: BookingStatusService,
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly membershipService: MembershipService,
  ) {}

  async closeGarage(staff: Staff, garageId: string, password: string): Promise<void> {
    if (garageId !== staff.garageId) {
      throw new ApiError('NOT_FOUND', 'Garage not found');
    }
    await this.authService.requirePassword(staff.userId, password, 'password');
    await this.database.runTransaction(async (client) => {
      await this.membershipService.removeAllMembers(client, garageId);
      await lockGarageSchedules(client, garageId);
      await this.bookingStatusService.cancelGarageBookings(client, garageId);
      await markGarageClosed(client, garageId, this.clock.getCurrentTime());
    });
  }
}
