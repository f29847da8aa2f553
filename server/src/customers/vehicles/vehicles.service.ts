import { Injectable } from '@nestjs/common';
import { Clock } from '../../common/clock.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { FieldError } from '../../common/errors/api-error.js';
import { DueCheckService } from '../reminders/due-check.service.js';
import { insertOdometerReading } from './odometer-readings.repository.js';
import { getMaxModelYear } from './vehicle-rules.js';
import {
  insertVehicle,
  lockVehicle,
  updateVehicle,
  type VehicleParent,
} from './vehicles.repository.js';
import type { NewVehicle, Vehicle, VehicleUpdate } from './vehicles.schemas.js';

/** Writes both owners' and garages' vehicle rows. Callers check the scope. */
@Injectable()
export class VehiclesService {
  constructor(
    private readonly clock: Clock,
    private readonly dueCheckService: DueCheckService,
  ) {}

  async addVehicle(
    client: DatabaseClient,
    parent: VehicleParent,
    input: NewVehicle,
  ): Promise<Vehicle> {
    this.validateYear(input.year);
    const vehicle = await insertVehicle(client, parent, input);
    return input.odometer === undefined
      ? vehicle
      : this.recordOdometer(client, vehicle, input.odometer);
  }

  async applyUpdate(
    client: DatabaseClient,
    vehicleId: string,
    update: VehicleUpdate,
  ): Promise<Vehicle> {
    const values = { ...(await lockVehicle(client, vehicleId)), ...update };
    this.validateYear(values.year);
    const vehicle = await updateVehicle(client, values);
    if (update.odometer === undefined || update.odometer === vehicle.odometer) {
      return vehicle;
    }
    return this.recordOdometer(client, vehicle, update.odometer);
  }

  async recordOdometer(
    client: DatabaseClient,
    vehicle: Vehicle,
    odometer: number,
  ): Promise<Vehicle> {
    await insertOdometerReading(client, {
      vehicleId: vehicle.id,
      readAt: this.clock.getCurrentTime(),
      value: odometer,
      unit: vehicle.odometerUnit,
    });
    await this.dueCheckService.checkVehicle(client, vehicle.id);
    return { ...vehicle, odometer };
  }

  private validateYear(year: number): void {
    const maxYear = getMaxModelYear(this.clock.getCurrentTime());
    if (year > maxYear) {
      throw new FieldError(
        'VALIDATION_FAILED',
        'year',
        `Expected at most ${maxYear}, received ${year}`,
      );
    }
  }
}
