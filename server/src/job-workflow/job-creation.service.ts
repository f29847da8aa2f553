import { Injectable } from '@nestjs/common';
import { requireLocationInScope, type Staff } from '../common/access/session.js';
import { Clock } from '../common/clock.js';
import type { DatabaseClient } from '../common/database/database-client.js';
import { FieldError, requireFound } from '../common/errors/api-error.js';
import type { IdempotencyKey } from '../common/idempotency/idempotency-key.js';
import { IdempotencyService } from '../common/idempotency/idempotency.service.js';
import { generateToken } from '../common/tokens.js';
import { CustomerVehiclesService } from '../customers/customer-vehicles.service.js';
import { lockCustomer } from '../customers/customers.repository.js';
import { CustomersService } from '../customers/customers.service.js';
import { incrementCounter } from '../garages/counters.repository.js';
import { insertJob } from '../jobs/jobs.repository.js';
import type { Job } from '../jobs/jobs.schemas.js';
import { JobsService } from '../jobs/jobs.service.js';
import { StageRecorder } from '../jobs/stage-recorder.service.js';
import { findCustomerVehicle } from '../vehicles/vehicles.repository.js';
import type { Vehicle } from '../vehicles/vehicles.schemas.js';
import { VehiclesService } from '../vehicles/vehicles.service.js';
import type { JobInput } from './job-creation.schemas.js';

@Injectable()
export class JobCreationService {
  constructor(
    private readonly clock: Clock,
    private readonly idempotencyService: IdempotencyService,
    private readonly customersService: CustomersService,
    private readonly customerVehiclesService: CustomerVehiclesService,
    private readonly vehiclesService: VehiclesService,
    private readonly jobsService: JobsService,
    private readonly stageRecorder: StageRecorder,
  ) {}

  createJob(staff: Staff, input: JobInput, idempotencyKey: IdempotencyKey): Promise<Job> {
    return this.idempotencyService.runTransaction(idempotencyKey, async (client) => {
      requireLocationInScope(staff, input.locationId);
      const customerId = await this.resolveCustomerId(client, staff, input);
      const vehicle = await this.resolveVehicle(client, staff, customerId, input);
      const newJob = {
        ...input,
        garageId: staff.garageId,
        sequenceNumber: await incrementCounter(client, staff.garageId, 'job'),
        customerId,
        vehicleId: vehicle.id,
        odometerUnit: vehicle.odometerUnit,
        trackingToken: generateToken(),
      };
      const job = await insertJob(client, newJob, this.clock.getCurrentTime());
      const { mechanicId, promisedAt } = input;
      await this.jobsService.applyUpdate(client, staff, job, { mechanicId, promisedAt });
      await this.stageRecorder.recordStageChange(client, job, {
        stage: 'received',
        byUserId: staff.userId,
        byName: staff.name,
      });
      return this.jobsService.loadJob(client, staff, job.id);
    });
  }

  private async resolveCustomerId(
    client: DatabaseClient,
    { garageId }: Staff,
    { customerId, newCustomer, locationId }: JobInput,
  ): Promise<string> {
    if (customerId) {
      return requireFound(await lockCustomer(client, garageId, customerId), 'Customer').id;
    }
    if (!newCustomer) {
      throw new FieldError('VALIDATION_FAILED', 'customerId', 'Required without newCustomer');
    }
    return this.customersService.addCustomer(client, garageId, [locationId], newCustomer);
  }

  private async resolveVehicle(
    client: DatabaseClient,
    { garageId }: Staff,
    customerId: string,
    { vehicleId, newVehicle, odometerIn }: JobInput,
  ): Promise<Vehicle> {
    if (vehicleId) {
      const vehicle = requireFound(
        await findCustomerVehicle(client, customerId, vehicleId),
        'Vehicle',
      );
      return this.vehiclesService.recordOdometer(client, vehicle, odometerIn);
    }
    if (!newVehicle) {
      throw new FieldError('VALIDATION_FAILED', 'vehicleId', 'Required without newVehicle');
    }
    const vehicleInput = { ...newVehicle, odometer: odometerIn };
    return this.customerVehiclesService.addVehicle(client, garageId, customerId, vehicleInput);
  }
}
