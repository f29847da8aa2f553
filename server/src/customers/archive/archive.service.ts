import { Injectable } from '@nestjs/common';
import { lockUsersByPhone } from '../../accounts/users/users.repository.js';
import type { Staff } from '../../common/access/session.js';
import { recordChange } from '../../common/audit/audit.repository.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { Database } from '../../common/database/database.js';
import { ApiError, requireFound } from '../../common/errors/api-error.js';
import {
  disconnectSubscribers,
  publishChange,
} from '../../common/live-events/live-events.repository.js';
import { type CustomerRow, findCustomer, lockCustomer } from '../customers.repository.js';
import { LinkingService } from '../linking/linking.service.js';
import { deleteVehicleLinks } from '../linking/vehicle-links.repository.js';
import { lockVehicleLists, rejectDuplicatePlate } from '../vehicles/plate-uniqueness.repository.js';
import { findCustomerVehicle, listCustomerVehicles } from '../vehicles/vehicles.repository.js';
import {
  deleteCustomer,
  deleteVehicles,
  findReferencingRecord,
  listOpenRecords,
  setArchiveState,
} from './archive.repository.js';
import type { ArchiveTarget } from './archive.schemas.js';

/** The customer's lock blocks new jobs and bookings for the customer and its vehicles. */
async function lockTarget(
  client: DatabaseClient,
  { garageId }: Staff,
  { customerId, vehicleId }: ArchiveTarget,
): Promise<CustomerRow> {
  const customer = requireFound(await lockCustomer(client, garageId, customerId), 'customer', {
    customerId,
  });
  if (vehicleId) {
    requireFound(await findCustomerVehicle(client, customerId, vehicleId), 'vehicle', {
      vehicleId,
      customerId,
    });
  }
  return customer;
}

function formatTarget({ customerId, vehicleId }: ArchiveTarget): string {
  return vehicleId ? `vehicleId ${vehicleId}` : `customerId ${customerId}`;
}

/** Archives, restores and deletes a garage's customers and vehicles. */
@Injectable()
export class ArchiveService {
  constructor(
    private readonly database: Database,
    private readonly linkingService: LinkingService,
  ) {}

  setArchiveState(staff: Staff, target: ArchiveTarget, isArchived: boolean): Promise<void> {
    return this.database.runTransaction(staff, async (client) => {
      await lockTarget(client, staff, target);
      const [openRecord] = isArchived ? await listOpenRecords(client, target) : [];
      if (openRecord) {
        throw new ApiError(
          'HAS_OPEN_RECORDS',
          `${formatTarget(target)} has an open ${openRecord.resource}`,
        );
      }
      if ((await setArchiveState(client, target, isArchived)) > 0 && target.vehicleId) {
        await rejectDuplicatePlate(client, target.vehicleId);
      }
      await publishChange(client, 'customer', target.customerId, [staff.garageId]);
    });
  }

  /** Deleting a customer also deletes its vehicles. */
  deleteTarget(staff: Staff, target: ArchiveTarget): Promise<void> {
    const { customerId, vehicleId } = target;
    return this.database.runTransaction(staff, async (client) => {
      const customer = await findCustomer(client, staff.garageId, customerId);
      const phones = customer?.phone ? [customer.phone] : [];
      // `linkCustomersByPhone` locks users, which precede customers in the lock order.
      await lockUsersByPhone(client, phones);
      const { name, linkedUserId } = await lockTarget(client, staff, target);
      const vehicles = await listCustomerVehicles(client, customerId);
      const vehicle = vehicles.find(({ id }) => id === vehicleId);
      const vehicleIds = vehicleId ? [vehicleId] : vehicles.map(({ id }) => id);
      const record = await findReferencingRecord(client, vehicleId ? null : customerId, vehicleIds);
      if (record) {
        throw new ApiError('HAS_RECORDS', `${formatTarget(target)} has a ${record.kind}`);
      }
      if (linkedUserId) {
        await lockVehicleLists(client, [linkedUserId]);
        await disconnectSubscribers(client, [linkedUserId]);
      }
      await deleteVehicleLinks(client, vehicleIds);
      await deleteVehicles(client, vehicleIds);
      await recordChange(
        client,
        vehicle
          ? { entity: 'vehicle', customerId, subject: vehicle.plate, before: vehicle }
          : { entity: 'customer', subject: name, before: {} },
      );
      if (!vehicleId) {
        await deleteCustomer(client, customerId);
        // Ends a phone conflict: the other customer takes the released number.
        await this.linkingService.linkCustomersByPhone(client, phones);
      }
      await publishChange(client, 'customer', customerId, [staff.garageId]);
    });
  }
}
