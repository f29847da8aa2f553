import { Injectable } from '@nestjs/common';
import type { Staff } from '../common/access/session.js';
import type { DatabaseClient } from '../common/database/database-client.js';
import { Database } from '../common/database/database.js';
import { requireFound } from '../common/errors/api-error.js';
import type { IdempotencyKey } from '../common/idempotency/idempotency-key.js';
import { IdempotencyService } from '../common/idempotency/idempotency.service.js';
import { createSinglePage, type Page } from '../common/pagination.js';
import { LinkingService } from '../linking/linking.service.js';
import { publishChange } from '../live/live.repository.js';
import { findCustomerVehicle, listCustomerVehicles } from '../vehicles/vehicles.repository.js';
import type {
  NewVehicle,
  Vehicle,
  VehicleInput,
  VehicleUpdate,
} from '../vehicles/vehicles.schemas.js';
import { VehiclesService } from '../vehicles/vehicles.service.js';
import { findCustomer, lockCustomer } from './customers.repository.js';

@Injectable()
export class CustomerVehiclesService {
  constructor(
    private readonly database: Database,
    private readonly idempotencyService: IdempotencyService,
    private readonly linkingService: LinkingService,
    private readonly vehiclesService: VehiclesService,
  ) {}

  async listVehicles({ garageId }: Staff, customerId: string): Promise<Page<Vehicle>> {
    requireFound(await findCustomer(this.database, garageId, customerId), 'Customer');
    return createSinglePage(await listCustomerVehicles(this.database, customerId));
  }

  createVehicle(
    { garageId }: Staff,
    customerId: string,
    input: VehicleInput,
    idempotencyKey: IdempotencyKey,
  ): Promise<Vehicle> {
    return this.idempotencyService.runTransaction(idempotencyKey, async (client) => {
      requireFound(await lockCustomer(client, garageId, customerId), 'Customer');
      return this.addVehicle(client, garageId, customerId, input);
    });
  }

  /** The caller holds the customer's row lock, so the link cannot change concurrently. */
  async addVehicle(
    client: DatabaseClient,
    garageId: string,
    customerId: string,
    input: NewVehicle,
  ): Promise<Vehicle> {
    const parent = { garageId, garageCustomerId: customerId };
    const vehicle = await this.vehiclesService.addVehicle(client, parent, input);
    await this.linkingService.linkVehicles(client, [customerId]);
    await publishChange(client, 'customer', customerId, [garageId]);
    return vehicle;
  }

  updateVehicle(
    { garageId }: Staff,
    customerId: string,
    vehicleId: string,
    update: VehicleUpdate,
  ): Promise<Vehicle> {
    return this.database.runTransaction(async (client) => {
      requireFound(await lockCustomer(client, garageId, customerId), 'Customer');
      const { plate } = requireFound(
        await findCustomerVehicle(client, customerId, vehicleId),
        'Vehicle',
      );
      const vehicle = await this.vehiclesService.applyUpdate(client, vehicleId, update);
      if (vehicle.plate !== plate) {
        await this.linkingService.relinkVehicle(client, customerId, vehicleId);
      }
      await publishChange(client, 'customer', customerId, [garageId]);
      return vehicle;
    });
  }
}
