import type { AuditedValues } from '../../common/audit/audit-rules.js';
import { recordChange } from '../../common/audit/audit.repository.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { findCustomer } from '../customers.repository.js';
import type { Vehicle } from './vehicles.schemas.js';

/** Records nothing for an owner's row, which belongs to no garage. */
export async function recordVehicleChange(
  client: DatabaseClient,
  { before, after }: { before?: AuditedValues; after: Vehicle & AuditedValues },
): Promise<void> {
  const { garageCustomerId: customerId, plate: subject } = after;
  if (customerId) {
    await recordChange(client, { entity: 'vehicle', customerId, subject, before, after });
  }
}

export async function recordVehicleTransfer(
  client: DatabaseClient,
  vehicle: Vehicle,
  { garageId, customerId }: { garageId: string; customerId: string },
  newCustomerId: string,
): Promise<void> {
  const customer = await findCustomer(client, garageId, customerId);
  const newCustomer = await findCustomer(client, garageId, newCustomerId);
  await recordVehicleChange(client, {
    before: { ...vehicle, customerId, customerName: customer?.name },
    after: {
      ...vehicle,
      garageCustomerId: newCustomerId,
      customerId: newCustomerId,
      customerName: newCustomer?.name,
    },
  });
}
