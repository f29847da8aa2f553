import { Injectable } from '@nestjs/common';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { LinkingService } from '../../customers/linking/linking.service.js';
import { moveVehiclesToCustomer } from '../../customers/linking/vehicle-copies.repository.js';
import { deleteVehicleLinks } from '../../customers/linking/vehicle-links.repository.js';
import { findStrictMatch } from '../../customers/linking/vehicle-matching-rules.js';
import { recordVehicleTransfer } from '../../customers/vehicles/vehicle-changes.js';
import { listCustomerVehicles, lockVehicle } from '../../customers/vehicles/vehicles.repository.js';
import { VehiclesService } from '../../customers/vehicles/vehicles.service.js';
import type { CheckedInJob } from '../../jobs/jobs.repository.js';
import { hasOtherRecords } from './vehicle-reassignment.repository.js';

/** Handles a vehicle that was registered under the wrong customer. */
@Injectable()
export class VehicleReassignmentService {
  constructor(
    private readonly linkingService: LinkingService,
    private readonly vehiclesService: VehiclesService,
  ) {}

  /**
   * Returns the ID of the row of `customerId` for the vehicle of `job`. A missing row is moved from
   * the previous customer, or copied if it has other records. Both customers and `job` are locked.
   */
  async reassignVehicle(
    client: DatabaseClient,
    job: CheckedInJob,
    customerId: string,
  ): Promise<string> {
    const vehicle = await lockVehicle(client, job.vehicleId);
    const candidates = await listCustomerVehicles(client, customerId);
    const match = findStrictMatch(vehicle, candidates);
    if (match) {
      return match.id;
    }
    let { vehicleId } = job;
    if (await hasOtherRecords(client, job)) {
      const parent = { garageId: job.garageId, garageCustomerId: customerId };
      const values = { ...vehicle, odometer: undefined, note: null };
      vehicleId = (await this.vehiclesService.addVehicle(client, parent, values)).id;
    } else {
      await deleteVehicleLinks(client, [vehicleId]);
      await moveVehiclesToCustomer(client, [vehicleId], customerId);
      await recordVehicleTransfer(client, vehicle, job, customerId);
    }
    await this.linkingService.linkVehicles(client, [customerId]);
    return vehicleId;
  }
}
