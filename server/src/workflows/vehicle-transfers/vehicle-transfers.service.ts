import { Injectable } from '@nestjs/common';
import type { Staff } from '../../common/access/session.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { Database } from '../../common/database/database.js';
import { ApiError, FieldError } from '../../common/errors/api-error.js';
import { publishChange } from '../../common/live-events/live-events.repository.js';
import { listOpenRecords, setArchiveState } from '../../customers/archive/archive.repository.js';
import { CustomersService } from '../../customers/customers.service.js';
import { LinkingService } from '../../customers/linking/linking.service.js';
import { lockVehicleHistory } from '../../customers/reminders/due-check.repository.js';
import { DueCheckService } from '../../customers/reminders/due-check.service.js';
import { deleteVehicleReminders } from '../../customers/reminders/reminders.repository.js';
import { CustomerVehiclesService } from '../../customers/vehicles/customer-vehicles.service.js';
import {
  recordVehicleChange,
  recordVehicleTransfer,
} from '../../customers/vehicles/vehicle-changes.js';
import {
  listCustomerVehicles,
  updateVehicle,
} from '../../customers/vehicles/vehicles.repository.js';
import type { Vehicle } from '../../customers/vehicles/vehicles.schemas.js';
import {
  lockCustomersAndJobs,
  rejectEqualIds,
  requireCustomerVehicle,
  type VehicleKey,
} from '../merges/merge-guards.js';
import { findSameVehicle } from '../merges/vehicle-merge-rules.js';
import { joinOwnershipChains } from '../merges/vehicle-merges.repository.js';
import { findSuccessorVehicle } from './vehicle-transfers.repository.js';
import type { VehicleTransferInput } from './vehicle-transfers.schemas.js';

async function rejectUntransferableVehicle(
  client: DatabaseClient,
  key: VehicleKey,
  { id, isArchived }: Vehicle,
): Promise<void> {
  if (isArchived && (await findSuccessorVehicle(client, id))) {
    throw new ApiError('VEHICLE_TRANSFERRED', `vehicleId ${id} is already transferred`);
  }
  const [openRecord] = await listOpenRecords(client, key);
  if (openRecord) {
    throw new ApiError('HAS_OPEN_RECORDS', `vehicleId ${id} has an open ${openRecord.resource}`);
  }
}

@Injectable()
export class VehicleTransfersService {
  constructor(
    private readonly database: Database,
    private readonly customersService: CustomersService,
    private readonly customerVehiclesService: CustomerVehiclesService,
    private readonly dueCheckService: DueCheckService,
    private readonly linkingService: LinkingService,
  ) {}

  /** Returns the buyer's row. */
  transferVehicle(staff: Staff, key: VehicleKey, input: VehicleTransferInput): Promise<Vehicle> {
    const { garageId } = staff;
    return this.database.runTransaction(staff, async (client) => {
      const buyerId = await this.resolveBuyerId(client, staff, input);
      rejectEqualIds('newCustomerId', buyerId, key.customerId);
      const customerIds = [key.customerId, buyerId];
      await lockCustomersAndJobs(client, garageId, customerIds);
      const soldVehicle = await requireCustomerVehicle(client, key);
      await rejectUntransferableVehicle(client, key, soldVehicle);

      await setArchiveState(client, key, true);
      const { id: vehicleId } =
        (await this.reuseBuyerVehicle(client, soldVehicle, buyerId)) ??
        (await this.customerVehiclesService.addVehicle(client, garageId, buyerId, {
          ...soldVehicle,
          odometer: undefined,
        }));
      await joinOwnershipChains(client, vehicleId, soldVehicle.id);
      await recordVehicleTransfer(client, soldVehicle, { ...key, garageId }, buyerId);
      await setArchiveState(client, { customerId: buyerId }, false);

      await lockVehicleHistory(client, soldVehicle.id);
      await deleteVehicleReminders(client, soldVehicle.id);
      await this.dueCheckService.checkVehicle(client, soldVehicle.id);
      for (const customerId of customerIds) {
        await publishChange(client, 'customer', customerId, [garageId]);
      }
      return requireCustomerVehicle(client, { customerId: buyerId, vehicleId });
    });
  }

  private async resolveBuyerId(
    client: DatabaseClient,
    { garageId, locationIds }: Staff,
    { newCustomerId, newCustomer }: VehicleTransferInput,
  ): Promise<string> {
    if (newCustomerId) {
      return newCustomerId;
    }
    if (!newCustomer) {
      throw new FieldError(
        'VALIDATION_FAILED',
        'newCustomerId',
        'Required when newCustomer is undefined',
      );
    }
    return this.customersService.addCustomer(client, garageId, locationIds, newCustomer);
  }

  /** The buyer has a row for the vehicle after an earlier intake, or as a previous owner. */
  private async reuseBuyerVehicle(
    client: DatabaseClient,
    soldVehicle: Vehicle,
    buyerId: string,
  ): Promise<Vehicle | undefined> {
    const vehicle = findSameVehicle(soldVehicle, await listCustomerVehicles(client, buyerId));
    if (vehicle) {
      const after = await updateVehicle(client, {
        ...vehicle,
        vin: vehicle.vin ?? soldVehicle.vin,
      });
      await recordVehicleChange(client, { before: vehicle, after });
      await setArchiveState(client, { customerId: buyerId, vehicleId: vehicle.id }, false);
      await this.linkingService.linkVehicles(client, [buyerId]);
    }
    return vehicle;
  }
}
