import { Injectable } from '@nestjs/common';
import { Database } from '../common/database/database.js';
import { requireFound } from '../common/errors/api-error.js';
import type { IdempotencyKey } from '../common/idempotency/idempotency-key.js';
import { IdempotencyService } from '../common/idempotency/idempotency.service.js';
import { createPage, type Page } from '../common/pagination.js';
import { publishChange } from '../live/live.repository.js';
import { findOwnVehicle, listOwnVehicles } from './vehicles.repository.js';
import type { Vehicle, VehicleInput, VehicleQuery, VehicleUpdate } from './vehicles.schemas.js';
import { VehiclesService } from './vehicles.service.js';

@Injectable()
export class OwnVehiclesService {
  constructor(
    private readonly database: Database,
    private readonly idempotencyService: IdempotencyService,
    private readonly vehiclesService: VehiclesService,
  ) {}

  async listVehicles(userId: string, query: VehicleQuery): Promise<Page<Vehicle>> {
    const vehicles = await listOwnVehicles(this.database, userId, query);
    return createPage(vehicles, query.limit, (vehicle) => vehicle.plate);
  }

  async getVehicle(userId: string, vehicleId: string): Promise<Vehicle> {
    return requireFound(await findOwnVehicle(this.database, userId, vehicleId), 'Vehicle');
  }

  createVehicle(
    userId: string,
    input: VehicleInput,
    idempotencyKey: IdempotencyKey,
  ): Promise<Vehicle> {
    return this.idempotencyService.runTransaction(idempotencyKey, async (client) => {
      const vehicle = await this.vehiclesService.addVehicle(client, { ownerUserId: userId }, input);
      await publishChange(client, 'vehicle', vehicle.id, [userId]);
      return vehicle;
    });
  }

  updateVehicle(userId: string, vehicleId: string, update: VehicleUpdate): Promise<Vehicle> {
    return this.database.runTransaction(async (client) => {
      requireFound(await findOwnVehicle(client, userId, vehicleId), 'Vehicle');
      await publishChange(client, 'vehicle', vehicleId, [userId]);
      return this.vehiclesService.applyUpdate(client, vehicleId, update);
    });
  }
}
