import { Injectable } from '@nestjs/common';
import type { UserActor } from '../../common/access/actor.js';
import { Database } from '../../common/database/database.js';
import { createPage, type Page } from '../../common/pagination.js';
import { LinkingService } from '../linking/linking.service.js';
import { VehicleCorrectionsService } from '../linking/vehicle-corrections.service.js';
import { lockLinkedCustomers, publishLinkChange } from '../linking/vehicle-links.repository.js';
import { listOwnVehicles, requireOwnVehicle } from './vehicles.repository.js';
import type { Vehicle, VehicleInput, VehicleQuery, VehicleUpdate } from './vehicles.schemas.js';
import { VehiclesService } from './vehicles.service.js';

@Injectable()
export class OwnVehiclesService {
  constructor(
    private readonly database: Database,
    private readonly linkingService: LinkingService,
    private readonly correctionsService: VehicleCorrectionsService,
    private readonly vehiclesService: VehiclesService,
  ) {}

  async listVehicles(userId: string, query: VehicleQuery): Promise<Page<Vehicle>> {
    const vehicles = await listOwnVehicles(this.database, userId, query);
    return createPage(vehicles, query.limit, ({ plate, id }) => ({ plate, id }));
  }

  getVehicle(userId: string, vehicleId: string): Promise<Vehicle> {
    return requireOwnVehicle(this.database, userId, vehicleId);
  }

  createVehicle(actor: UserActor, input: VehicleInput): Promise<Vehicle> {
    const { userId } = actor;
    return this.database.runTransaction(actor, async (client) => {
      const customerIds = await lockLinkedCustomers(client, userId);
      const vehicle = await this.vehiclesService.addVehicle(client, { ownerUserId: userId }, input);
      await this.linkingService.linkVehicles(client, customerIds);
      return vehicle;
    });
  }

  updateVehicle(userId: string, vehicleId: string, update: VehicleUpdate): Promise<Vehicle> {
    return this.database.runTransaction({ userId }, async (client) => {
      const customerIds = await lockLinkedCustomers(client, userId);
      const previousVehicle = await requireOwnVehicle(client, userId, vehicleId);
      const vehicle = await this.vehiclesService.applyUpdate(client, vehicleId, update);
      await this.correctionsService.propagateOwnerChange(client, {
        previous: previousVehicle,
        current: vehicle,
      });
      await this.linkingService.linkVehicles(client, customerIds);
      await publishLinkChange(client, vehicleId, userId);
      return vehicle;
    });
  }
}
