import { Injectable } from '@nestjs/common';
import type { UserActor } from '../../common/access/actor.js';
import { Database } from '../../common/database/database.js';
import { ApiError, FieldError } from '../../common/errors/api-error.js';
import { lockLinkedCustomers, publishLinkChange } from '../linking/vehicle-links.repository.js';
import { hasVinConflict } from '../linking/vehicle-matching-rules.js';
import { lockVehicleHistory } from '../reminders/due-check.repository.js';
import { DueCheckService } from '../reminders/due-check.service.js';
import { mergeOwnVehicleRows } from './own-vehicle-merges.repository.js';
import { lockVehicle, requireOwnVehicle } from './vehicles.repository.js';
import type { Vehicle } from './vehicles.schemas.js';

@Injectable()
export class OwnVehicleMergesService {
  constructor(
    private readonly database: Database,
    private readonly dueCheckService: DueCheckService,
  ) {}

  mergeVehicles(actor: UserActor, vehicleId: string, duplicateVehicleId: string): Promise<Vehicle> {
    const { userId } = actor;
    return this.database.runTransaction(actor, async (client) => {
      await lockLinkedCustomers(client, userId);
      const vehicle = await requireOwnVehicle(client, userId, vehicleId);
      const duplicate = await requireOwnVehicle(client, userId, duplicateVehicleId);
      if (duplicate.id === vehicle.id) {
        throw new FieldError(
          'VALIDATION_FAILED',
          'duplicateVehicleId',
          `Must differ from vehicleId ${vehicleId}`,
        );
      }
      if (hasVinConflict(vehicle, duplicate)) {
        throw new ApiError(
          'VIN_MISMATCH',
          `vehicleId ${vehicleId} and duplicateVehicleId ${duplicateVehicleId} have different VINs`,
        );
      }
      for (const id of [vehicle.id, duplicate.id].sort()) {
        await lockVehicleHistory(client, id);
        await publishLinkChange(client, id, userId);
      }
      await mergeOwnVehicleRows(client, vehicleId, duplicateVehicleId);
      await this.dueCheckService.checkVehicle(client, vehicleId);
      return lockVehicle(client, vehicleId);
    });
  }
}
