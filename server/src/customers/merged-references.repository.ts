import type { DatabaseClient } from '../common/database/database-client.js';

/** Every `table.column` with a foreign key to a mergeable table. A test compares it with the schema. */
export const MERGED_REFERENCES = {
  customers: [
    'audit_entries.customer_id',
    'bookings.customer_id',
    'invoices.customer_id',
    'jobs.customer_id',
    'notifications.customer_id',
    'payments.customer_id',
    'vehicles.garage_customer_id',
  ],
  vehicles: [
    'bookings.vehicle_id',
    'imported_services.vehicle_id',
    'jobs.vehicle_id',
    'odometer_readings.vehicle_id',
    'reminders.vehicle_id',
    'service_records.vehicle_id',
    'vehicles.linked_vehicle_id',
    'vehicles.previous_vehicle_id',
  ],
};

export type MergeableTable = keyof typeof MERGED_REFERENCES;

export async function moveReferences(
  client: DatabaseClient,
  tableName: MergeableTable,
  targetId: string,
  duplicateId: string,
): Promise<void> {
  // `FOR UPDATE` waits for uncommitted references, which the duplicate's deletion would cascade to.
  await client.executeStatement(`SELECT FROM ${tableName} WHERE id = $1 FOR UPDATE`, [duplicateId]);
  for (const reference of MERGED_REFERENCES[tableName]) {
    const [table, column] = reference.split('.');
    await client.executeStatement(`UPDATE ${table} SET ${column} = $1 WHERE ${column} = $2`, [
      targetId,
      duplicateId,
    ]);
  }
}
