import { Injectable } from '@nestjs/common';
import { lockGarageSchedules } from '../../bookings/schedule.repository.js';
import type { Staff } from '../../common/access/session.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { Database } from '../../common/database/database.js';
import { ApiError } from '../../common/errors/api-error.js';
import { disconnectSubscribers } from '../../common/live-events/live-events.repository.js';
import { setArchiveState } from '../../customers/archive/archive.repository.js';
import type { Customer, CustomerFields } from '../../customers/customers.schemas.js';
import { CustomersService } from '../../customers/customers.service.js';
import { LinkingService } from '../../customers/linking/linking.service.js';
import { deleteVehicleLinks } from '../../customers/linking/vehicle-links.repository.js';
import { hasVinConflict } from '../../customers/linking/vehicle-matching-rules.js';
import { lockVehicleHistory } from '../../customers/reminders/due-check.repository.js';
import { DueCheckService } from '../../customers/reminders/due-check.service.js';
import { recordVehicleChange } from '../../customers/vehicles/vehicle-changes.js';
import { lockVehicle, updateVehicle } from '../../customers/vehicles/vehicles.repository.js';
import { joinNotes } from './customer-merge-rules.js';
import {
  lockCustomersAndJobs,
  rejectEqualIds,
  requireCustomerVehicle,
  type VehicleKey,
} from './merge-guards.js';
import { mergeRows } from './merges.repository.js';
import {
  joinOwnershipChains,
  listVehicleLinks,
  setVehicleLink,
} from './vehicle-merges.repository.js';

/** A merge changes any number of records, so the garage and the linked account refetch all. */
export function publishMerge(
  client: DatabaseClient,
  { garageId, linkedUserId }: Pick<CustomerFields, 'garageId' | 'linkedUserId'>,
): Promise<void> {
  return disconnectSubscribers(client, linkedUserId ? [garageId, linkedUserId] : [garageId]);
}

@Injectable()
export class VehicleMergesService {
  constructor(
    private readonly database: Database,
    private readonly customersService: CustomersService,
    private readonly dueCheckService: DueCheckService,
    private readonly linkingService: LinkingService,
  ) {}

  mergeVehicles(
    staff: Staff,
    customerId: string,
    vehicleId: string,
    duplicateVehicleId: string,
  ): Promise<Customer> {
    rejectEqualIds('duplicateVehicleId', duplicateVehicleId, vehicleId);
    return this.database.runTransaction(staff, async (client) => {
      await lockGarageSchedules(client, staff.garageId);
      await lockCustomersAndJobs(client, staff.garageId, [customerId]);
      await this.applyMerge(
        client,
        { customerId, vehicleId },
        { customerId, vehicleId: duplicateVehicleId },
      );
      await this.linkingService.linkVehicles(client, [customerId]);
      const customer = await this.customersService.loadCustomer(client, staff, customerId);
      await publishMerge(client, customer);
      return customer;
    });
  }

  /** The caller has locked the garage's schedules, the vehicles' customers and their jobs. */
  async applyMerge(
    client: DatabaseClient,
    targetKey: VehicleKey,
    duplicateKey: VehicleKey,
  ): Promise<void> {
    const vehicle = await requireCustomerVehicle(client, targetKey);
    const duplicate = await requireCustomerVehicle(client, duplicateKey);
    if (hasVinConflict(vehicle, duplicate)) {
      throw new ApiError(
        'VIN_MISMATCH',
        `vehicleId ${vehicle.id} and duplicateVehicleId ${duplicate.id} have different VINs`,
      );
    }
    const vehicleIds = [vehicle.id, duplicate.id];
    for (const acquireLock of [lockVehicle, lockVehicleHistory]) {
      for (const vehicleId of vehicleIds.toSorted()) {
        await acquireLock(client, vehicleId);
      }
    }
    const [keptLink, otherLink] = await listVehicleLinks(client, vehicleIds);
    if (otherLink) {
      await deleteVehicleLinks(client, [otherLink.id]);
    }
    await joinOwnershipChains(client, duplicate.id, vehicle.id);
    await mergeRows(client, 'vehicles', vehicle.id, duplicate.id);
    const mergedVehicle = await updateVehicle(client, {
      ...vehicle,
      vin: vehicle.vin ?? duplicate.vin,
      bodyType: vehicle.bodyType ?? duplicate.bodyType,
      paintColor: vehicle.paintColor ?? duplicate.paintColor,
      note: joinNotes([vehicle.note, duplicate.note]),
    });
    const after = { ...mergedVehicle, duplicateName: duplicate.plate };
    await recordVehicleChange(client, { before: vehicle, after });
    await setArchiveState(client, targetKey, vehicle.isArchived && duplicate.isArchived);
    if (keptLink) {
      await setVehicleLink(client, vehicle.id, keptLink.linkedVehicleId);
    }
    await this.dueCheckService.checkVehicle(client, vehicle.id);
  }
}
