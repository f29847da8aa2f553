import { Injectable } from '@nestjs/common';
import { BookingStatusService } from '../../bookings/booking-status.service.js';
import { findBookedService } from '../../catalog/services/services.repository.js';
import { requireLocationInScope, type Staff } from '../../common/access/session.js';
import { Clock } from '../../common/clock.js';
import { Database } from '../../common/database/database.js';
import { generateToken } from '../../common/tokens.js';
import { VehicleSelectionService } from '../../customers/vehicle-selection.service.js';
import { markIntakeReading } from '../../customers/vehicles/job-readings.repository.js';
import { VehiclesService } from '../../customers/vehicles/vehicles.service.js';
import { incrementCounter } from '../../garages/counters.repository.js';
import { lockOpenGarage } from '../../garages/garages.repository.js';
import { requireActiveLocation } from '../../garages/locations/locations.repository.js';
import { lockStaffMemberForShare } from '../../garages/staff/staff.repository.js';
import { insertJob } from '../../jobs/jobs.repository.js';
import type { Job } from '../../jobs/jobs.schemas.js';
import { JobsService } from '../../jobs/jobs.service.js';
import { StageRecorder } from '../../jobs/stage-recorder.service.js';
import { insertAutomaticFees } from '../../jobs/work/line-items.repository.js';
import { ServicePackagesService } from '../../jobs/work/service-packages.service.js';
import { QuoteCheckInService } from '../quotes/quote-check-in.service.js';
import type { JobInput } from './job-creation.schemas.js';

@Injectable()
export class JobCreationService {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly bookingStatusService: BookingStatusService,
    private readonly vehicleSelectionService: VehicleSelectionService,
    private readonly vehiclesService: VehiclesService,
    private readonly jobsService: JobsService,
    private readonly packagesService: ServicePackagesService,
    private readonly quoteCheckInService: QuoteCheckInService,
    private readonly stageRecorder: StageRecorder,
  ) {}

  /** Stores only `id` with the idempotency key, so a replay is independent of the `Job` schema. */
  async createJob(staff: Staff, input: JobInput): Promise<Job> {
    const { id: jobId } = await this.database.runTransaction(staff, async (client) => {
      requireLocationInScope(staff, input.locationId);
      await lockOpenGarage(client, staff.garageId);
      await requireActiveLocation(client, [input.locationId]);
      if (input.mechanicId) {
        await lockStaffMemberForShare(client, staff.garageId, input.mechanicId);
      }
      const { quote, bookingId } = await this.quoteCheckInService.claimQuote(client, staff, input);
      if (bookingId) {
        const bookingKey = { id: bookingId, locationId: input.locationId };
        await this.bookingStatusService.claimForJob(client, bookingKey, input.customerId);
      }
      const { customerId, vehicle } = await this.vehicleSelectionService.resolveSelection(
        client,
        staff.garageId,
        input,
      );
      await this.vehiclesService.recordOdometer(client, vehicle, input.odometerIn);
      const newJob = {
        ...input,
        bookingId,
        garageId: staff.garageId,
        sequenceNumber: await incrementCounter(client, staff.garageId, 'job'),
        customerId,
        vehicleId: vehicle.id,
        odometerUnit: vehicle.odometerUnit,
        trackingToken: generateToken(),
      };
      const job = quote
        ? await this.quoteCheckInService.convertQuote(client, staff, quote, newJob)
        : await insertJob(client, newJob, this.clock.getCurrentTime());
      await markIntakeReading(client, job);
      if (!quote) {
        await insertAutomaticFees(client, job);
      }
      const { mechanicId, promisedAt } = input;
      await this.jobsService.applyUpdate(client, staff, job, { mechanicId, promisedAt });
      await this.stageRecorder.recordStageChange(client, job, {
        stage: 'received',
        byUserId: staff.userId,
        byName: staff.name,
      });
      const service = !quote && bookingId && (await findBookedService(client, bookingId));
      if (service) {
        await this.packagesService.addServiceLines(client, staff, job, service);
      }
      return { id: job.id };
    });
    return this.jobsService.getJob(staff, jobId);
  }
}
