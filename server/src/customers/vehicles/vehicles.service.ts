import { Injectable } from '@nestjs/common';
import { Clock } from '../../common/clock.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { lockVehicleHistory } from '../reminders/due-check.repository.js';
import { DueCheckService } from '../reminders/due-check.service.js';
import { insertOdometerReading } from './odometer-readings.repository.js';
import {
  changeJobUnits,
  lockJobsForUnitChange,
  relabelDistances,
} from './odometer-units.repository.js';
import { rejectDuplicatePlate } from './plate-uniqueness.repository.js';
import { recordVehicleChange } from './vehicle-changes.js';
import { getPlateKey, validateModelYear } from './vehicle-rules.js';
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
    validateModelYear('year', input.year, this.clock.getCurrentTime());
    const vehicle = await insertVehicle(client, parent, input);
    await rejectDuplicatePlate(client, vehicle.id);
    await recordVehicleChange(client, { after: vehicle });
    return input.odometer === undefined
      ? vehicle
      : this.recordOdometer(client, vehicle, input.odometer);
  }

  async applyUpdate(
    client: DatabaseClient,
    vehicleId: string,
    update: VehicleUpdate,
  ): Promise<Vehicle> {
    const hasUnitChanged = await this.applyUnitChange(client, vehicleId, update);
    const previousVehicle = await lockVehicle(client, vehicleId);
    const values = { ...previousVehicle, ...update };
    validateModelYear('year', values.year, this.clock.getCurrentTime());
    const vehicle = await updateVehicle(client, values);
    if (getPlateKey(vehicle.plate) !== getPlateKey(previousVehicle.plate)) {
      await rejectDuplicatePlate(client, vehicleId);
    }
    if (update.odometer !== undefined && update.odometer !== vehicle.odometer) {
      return this.recordOdometer(client, vehicle, update.odometer);
    }
    if (hasUnitChanged) {
      await this.dueCheckService.checkVehicle(client, vehicleId);
    }
    return vehicle;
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
    return { ...vehicle, odometer, latestReading: { value: odometer, unit: vehicle.odometerUnit } };
  }

  /** Changes only the distances that belong to `vehicleId`. Returns whether its unit differs. */
  private async applyUnitChange(
    client: DatabaseClient,
    vehicleId: string,
    { odometerUnit: unit, odometerUnitChange = 'convert' }: VehicleUpdate,
  ): Promise<boolean> {
    if (!unit) {
      return false;
    }
    await lockJobsForUnitChange(client, vehicleId, unit);
    const { odometerUnit: previousUnit } = await lockVehicle(client, vehicleId);
    if (unit === previousUnit) {
      return false;
    }
    await lockVehicleHistory(client, vehicleId);
    if (odometerUnitChange === 'relabel') {
      await relabelDistances(client, vehicleId, unit);
    }
    await changeJobUnits(client, vehicleId, unit, odometerUnitChange);
    return true;
  }
}
