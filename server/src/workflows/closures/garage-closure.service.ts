import { Injectable } from '@nestjs/common';
import { AuthService } from '../../accounts/auth/auth.service.js';
import { BookingStatusService } from '../../bookings/booking-status.service.js';
import { lockGarageSchedules } from '../../bookings/schedule.repository.js';
import type { Staff } from '../../common/access/session.js';
import { Clock } from '../../common/clock.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { Database } from '../../common/database/database.js';
import { ApiError } from '../../common/errors/api-error.js';
import { lockGarage, markGarageClosed } from '../../garages/garages.repository.js';
import { lockMemberships, lockStaffMembers } from '../../garages/staff/staff.repository.js';
import { getJob } from '../../jobs/jobs.repository.js';
import { JobCancellationService } from '../jobs/job-cancellation.service.js';
import { lockOpenJobs } from '../jobs/job-locks.repository.js';
import { MembershipService } from '../memberships/membership.service.js';

@Injectable()
export class GarageClosureService {
  constructor(
    private readonly authService: AuthService,
    private readonly bookingStatusService: BookingStatusService,
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly jobCancellationService: JobCancellationService,
    private readonly membershipService: MembershipService,
  ) {}

  async closeGarage(staff: Staff, garageId: string, password: string): Promise<void> {
    if (garageId !== staff.garageId) {
      throw new ApiError('NOT_FOUND', `No garage with garageId ${garageId}`);
    }
    await this.authService.requirePassword(staff.userId, password, 'password');
    await this.database.runTransaction(staff, async (client) => {
      await lockMemberships(client, garageId);
      await lockGarage(client, staff, garageId);
      await lockStaffMembers(client, garageId);
      await lockGarageSchedules(client, garageId);
      await this.cancelOpenJobs(client, staff);
      await this.membershipService.removeAllMembers(client, garageId);
      await this.bookingStatusService.cancelGarageBookings(client, garageId);
      await markGarageClosed(client, garageId, this.clock.getCurrentTime());
    });
  }

  private async cancelOpenJobs(client: DatabaseClient, admin: Staff): Promise<void> {
    for (const { id } of await lockOpenJobs(client, admin.locationIds)) {
      await this.jobCancellationService.cancelJob(client, admin, await getJob(client, id), {
        note: 'The garage is no longer on Baylight. Call them about your vehicle.',
      });
    }
  }
}
