import { Injectable } from '@nestjs/common';
import { getUser } from '../accounts/users/users.repository.js';
import type { DatabaseClient } from '../common/database/database-client.js';
import { FieldError, requireFound } from '../common/errors/api-error.js';
import { publishChange } from '../common/live-events/live-events.repository.js';
import { setArchiveState } from './archive/archive.repository.js';
import { lockCustomer } from './customers.repository.js';
import type { VehicleSelection } from './customers.schemas.js';
import { CustomersService } from './customers.service.js';
import {
  insertBookingCustomer,
  insertConfirmedCustomer,
  lockLinkedCustomer,
} from './linking/customer-links.repository.js';
import { copyVehicleToCustomer } from './linking/vehicle-copies.repository.js';
import { CustomerVehiclesService } from './vehicles/customer-vehicles.service.js';
import { getLocationOdometerUnit } from './vehicles/odometer-units.repository.js';
import { lockOwnVehicle } from './vehicles/own-vehicle-access.js';
import { findCustomerVehicle } from './vehicles/vehicles.repository.js';
import type { Vehicle } from './vehicles/vehicles.schemas.js';

async function restoreSelection(
  client: DatabaseClient,
  garageId: string,
  customerId: string,
  vehicleId: string,
): Promise<void> {
  for (const target of [{ customerId }, { customerId, vehicleId }]) {
    if ((await setArchiveState(client, target, false)) > 0) {
      await publishChange(client, 'customer', customerId, [garageId]);
    }
  }
}

async function addOwnCustomer(
  client: DatabaseClient,
  garageId: string,
  userId: string,
): Promise<{ id: string }> {
  const user = await getUser(client, userId);
  return (
    (await insertConfirmedCustomer(client, garageId, user)) ??
    // The insert waited for any transaction that stored `user.phone`, and that one linked its row.
    (await lockLinkedCustomer(client, garageId, userId)) ??
    insertBookingCustomer(client, garageId, user)
  );
}

/** Finds, restores or creates the garage's customer and vehicle for a new job or booking. */
@Injectable()
export class VehicleSelectionService {
  constructor(
    private readonly customersService: CustomersService,
    private readonly customerVehiclesService: CustomerVehiclesService,
  ) {}

  async resolveSelection(
    client: DatabaseClient,
    garageId: string,
    selection: VehicleSelection,
  ): Promise<{ customerId: string; vehicle: Vehicle }> {
    const customerId = await this.resolveCustomerId(client, garageId, selection);
    const vehicle = await this.resolveVehicle(client, garageId, customerId, selection);
    await restoreSelection(client, garageId, customerId, vehicle.id);
    return { customerId, vehicle };
  }

  /** An owner's own booking links by user ID, so it needs no confirmed phone number. */
  async resolveOwnVehicle(
    client: DatabaseClient,
    garageId: string,
    userId: string,
    ownerVehicleId: string,
  ): Promise<{ customerId: string; vehicleId: string }> {
    const customer =
      (await lockLinkedCustomer(client, garageId, userId)) ??
      (await addOwnCustomer(client, garageId, userId));
    const ownerVehicle = await lockOwnVehicle(client, userId, ownerVehicleId);
    const vehicle = await copyVehicleToCustomer(client, ownerVehicle, garageId, customer.id);
    await publishChange(client, 'customer', customer.id, [garageId]);
    await restoreSelection(client, garageId, customer.id, vehicle.id);
    return { customerId: customer.id, vehicleId: vehicle.id };
  }

  async resolveCustomerId(
    client: DatabaseClient,
    garageId: string,
    { customerId, newCustomer, locationId }: VehicleSelection,
  ): Promise<string> {
    if (customerId) {
      return requireFound(await lockCustomer(client, garageId, customerId), 'customer', {
        customerId,
      }).id;
    }
    if (!newCustomer) {
      throw new FieldError(
        'VALIDATION_FAILED',
        'customerId',
        'Required when newCustomer is undefined',
      );
    }
    return this.customersService.addCustomer(client, garageId, [locationId], newCustomer);
  }

  private async resolveVehicle(
    client: DatabaseClient,
    garageId: string,
    customerId: string,
    { vehicleId, newVehicle, locationId }: VehicleSelection,
  ): Promise<Vehicle> {
    if (vehicleId) {
      return requireFound(await findCustomerVehicle(client, customerId, vehicleId), 'vehicle', {
        vehicleId,
        customerId,
      });
    }
    if (!newVehicle) {
      throw new FieldError(
        'VALIDATION_FAILED',
        'vehicleId',
        'Required when newVehicle is undefined',
      );
    }
    const odometerUnit =
      newVehicle.odometerUnit ?? (await getLocationOdometerUnit(client, [locationId]));
    const input = { ...newVehicle, odometerUnit };
    return this.customerVehiclesService.addVehicle(client, garageId, customerId, input);
  }
}
