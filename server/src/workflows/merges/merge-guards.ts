import type { DatabaseClient } from '../../common/database/database-client.js';
import { FieldError, requireFound } from '../../common/errors/api-error.js';
import { lockCustomer } from '../../customers/customers.repository.js';
import { lockVehicleLists } from '../../customers/vehicles/plate-uniqueness.repository.js';
import { findCustomerVehicle } from '../../customers/vehicles/vehicles.repository.js';
import type { Vehicle } from '../../customers/vehicles/vehicles.schemas.js';
import { lockCustomerJobs } from '../jobs/job-locks.repository.js';

export type VehicleKey = Record<'customerId' | 'vehicleId', string>;

export async function requireCustomerVehicle(
  client: DatabaseClient,
  key: VehicleKey,
): Promise<Vehicle> {
  const vehicle = await findCustomerVehicle(client, key.customerId, key.vehicleId);
  return requireFound(vehicle, 'vehicle', key);
}

export function rejectEqualIds(fieldName: string, id: string, pathId: string): void {
  if (id === pathId) {
    throw new FieldError('VALIDATION_FAILED', fieldName, `Must differ from the path's ID ${id}`);
  }
}

/** Also locks the vehicle lists of the linked accounts. Answers 404 for an ID outside `garageId`. */
export async function lockCustomersAndJobs(
  client: DatabaseClient,
  garageId: string,
  customerIds: string[],
): Promise<void> {
  const customers = [];
  for (const customerId of customerIds.toSorted()) {
    const customer = await lockCustomer(client, garageId, customerId);
    customers.push(requireFound(customer, 'customer', { customerId }));
  }
  await lockCustomerJobs(client, ...customerIds);
  await lockVehicleLists(
    client,
    customers.flatMap(({ linkedUserId }) => linkedUserId ?? []),
  );
}
