import { Injectable } from '@nestjs/common';
import { AuthService } from '../../accounts/auth/auth.service.js';
import { BookingCancellationService } from '../../bookings/booking-cancellation.service.js';
import { lockGarageSchedules } from '../../bookings/schedule.repository.js';
import type { Staff } from '../../common/access/session.js';
import { Clock } from '../../common/clock.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { Database } from '../../common/database/database.js';
import { ApiError } from '../../common/errors/api-error.js';
import { lockGarage, markGarageClosed } from '../../garages/garages.repository.js';
import { lockMemberships, lockStaffMembers } from '../../garages/staff/staff.repository.js';
import { retractPendingEstimate } from '../../jobs/estimates/estimates.repository.js';
import type { CheckedInJob } from '../../jobs/jobs.repository.js';
import { StageRecorder } from '../../jobs/stage-recorder.service.js';
import { JobRecordsService } from '../../service-history/job-records.service.js';
import { JobCancellationService } from '../jobs/job-cancellation.service.js';
import { lockOpenJobs } from '../jobs/job-locks.repository.js';
import { MembershipService } from '../memberships/membership.service.js';
import { markLocationQuotesLost } from '../quotes/quotes.repository.js';

const CLOSURE_NOTE = 'The garage is no longer on Baylight. Call them about your vehicle.';

@Injectable()
export class GarageClosureService {
  constructor(
    private readonly authService: AuthService,
    private readonly bookingCancellationService: BookingCancellationService,
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly jobCancellationService: JobCancellationService,
    private readonly jobRecordsService: JobRecordsService,
    private readonly membershipService: MembershipService,
    private readonly stageRecorder: StageRecorder,
  ) {}

  async closeGarage(staff: Staff, garageId: string, password: string): Promise<void> {
    if (garageId !== staff.garageId) {
      throw new ApiError('NOT_FOUND', `No garage with garageId ${garageId}`);
    }
    await this.authService.requirePassword(staff.userId, password, 'password');
    await this.database.runBulkTransaction(staff, async (client) => {
      await lockMemberships(client, garageId);
      await lockGarage(client, staff, garageId);
      await lockStaffMembers(client, garageId);
      await lockGarageSchedules(client, garageId);
      await this.closeOpenJobs(client, staff);
      await markLocationQuotesLost(client, staff.locationIds, 'The garage closed');
      await this.membershipService.removeAllMembers(client, garageId);
      await this.bookingCancellationService.cancelLocationBookings(client, staff.locationIds);
      await markGarageClosed(client, garageId, this.clock.getCurrentTime());
    });
  }

  private async closeOpenJobs(client: DatabaseClient, admin: Staff): Promise<void> {
    for (const job of await lockOpenJobs(client, admin.locationIds)) {
      if (job.stage === 'ready') {
        await this.deliverJob(client, admin, job);
      } else {
        await this.jobCancellationService.cancelJob(client, admin, job, { note: CLOSURE_NOTE });
      }
    }
  }

  private async deliverJob(client: DatabaseClient, admin: Staff, job: CheckedInJob): Promise<void> {
    await this.stageRecorder.recordStageChange(client, job, {
      stage: 'delivered',
      byUserId: admin.userId,
      byName: admin.name,
      note: CLOSURE_NOTE,
    });
    await retractPendingEstimate(client, job.id, 'withdrawn');
    await this.jobRecordsService.recordDelivery(client, job, {});
  }
}
