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
import { lockMemberships } from '../../garages/staff/staff.repository.js';
import { retractPendingEstimate } from '../../jobs/estimates/estimates.repository.js';
import { getJob } from '../../jobs/jobs.repository.js';
import { StageRecorder } from '../../jobs/stage-recorder.service.js';
import { MembershipService } from '../memberships/membership.service.js';
import { lockOpenJobs } from './open-jobs.repository.js';

@Injectable()
export class GarageClosureService {
  constructor(
    private readonly authService: AuthService,
    private readonly bookingStatusService: BookingStatusService,
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly membershipService: MembershipService,
    private readonly stageRecorder: StageRecorder,
  ) {}

  async closeGarage(staff: Staff, garageId: string, password: string): Promise<void> {
    if (garageId !== staff.garageId) {
      throw new ApiError('NOT_FOUND', 'Garage not found');
    }
    await this.authService.requirePassword(staff.userId, password, 'password');
    await this.database.runTransaction(staff, async (client) => {
      await lockMemberships(client, garageId);
      // Job writes use the same lock order: the garage, then jobs, then staff members.
      await lockGarage(client, staff, garageId);
      await this.cancelOpenJobs(client, staff);
      await this.membershipService.removeAllMembers(client, garageId);
      await lockGarageSchedules(client, garageId);
      await this.bookingStatusService.cancelGarageBookings(client, garageId);
      await markGarageClosed(client, garageId, this.clock.getCurrentTime());
    });
  }

  private async cancelOpenJobs(client: DatabaseClient, admin: Staff): Promise<void> {
    for (const { id } of await lockOpenJobs(client, admin.locationIds)) {
      await this.stageRecorder.recordStageChange(client, await getJob(client, id), {
        stage: 'cancelled',
        byUserId: admin.userId,
        byName: admin.name,
        note: 'The garage is no longer on Baylight. Call them about your vehicle.',
      });
      await retractPendingEstimate(client, id, 'withdrawn');
    }
  }
}
