import { recordChange } from '../../common/audit/audit.repository.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import type { ArchiveTarget } from './archive.schemas.js';

/** Records the change, and returns the number of rows that changed. */
export async function setArchiveState(
  client: DatabaseClient,
  { customerId, vehicleId }: ArchiveTarget,
  isArchived: boolean,
): Promise<number> {
  const rows = await client.queryRows<{ plate?: string }>(
    `UPDATE ${vehicleId ? 'vehicles' : 'customers'} SET is_archived = $2
     WHERE id = $1 AND is_archived <> $2
     RETURNING *`,
    [vehicleId ?? customerId, isArchived],
  );
  const values = { before: { isArchived: !isArchived }, after: { isArchived } };
  for (const { plate } of rows) {
    const entity = vehicleId ? 'vehicle' : 'customer';
    await recordChange(client, { entity, customerId, subject: plate, ...values });
  }
  return rows.length;
}

/** Lists the open jobs, and the bookings before check-in. */
export function listOpenRecords(
  client: DatabaseClient,
  { customerId, vehicleId }: ArchiveTarget,
): Promise<{ resource: 'job' | 'booking'; id: string; locationId: string }[]> {
  const columnName = vehicleId ? 'vehicle_id' : 'customer_id';
  return client.queryRows(
    `SELECT 'job' AS resource, id, location_id FROM jobs WHERE ${columnName} = $1 AND is_open
     UNION ALL
     SELECT 'booking', id, location_id FROM bookings
     WHERE ${columnName} = $1 AND status IN ('requested', 'confirmed')`,
    [vehicleId ?? customerId],
  );
}

/** Returns the kind of a record that references `customerId` or one of `vehicleIds`. */
export function findReferencingRecord(
  client: DatabaseClient,
  customerId: string | null,
  vehicleIds: string[],
): Promise<{ kind: string } | undefined> {
  return client.queryOptionalRow(
    `SELECT 'job' AS kind FROM jobs WHERE customer_id = $1 OR vehicle_id = ANY ($2)
     UNION SELECT 'booking' FROM bookings WHERE customer_id = $1 OR vehicle_id = ANY ($2)
     UNION SELECT 'payment' FROM payments WHERE customer_id = $1
     UNION SELECT 'void invoice' FROM invoices WHERE customer_id = $1 AND voided_at IS NOT NULL
     UNION SELECT 'transfer' FROM vehicles WHERE previous_vehicle_id = ANY ($2)
     ORDER BY 1 LIMIT 1`,
    [customerId, vehicleIds],
  );
}

export async function deleteVehicles(client: DatabaseClient, vehicleIds: string[]): Promise<void> {
  await client.executeStatement('DELETE FROM vehicles WHERE id = ANY ($1)', [vehicleIds]);
}

export async function deleteCustomer(client: DatabaseClient, customerId: string): Promise<void> {
  await client.executeStatement('DELETE FROM notifications WHERE customer_id = $1', [customerId]);
  await client.executeStatement('DELETE FROM customers WHERE id = $1', [customerId]);
}
