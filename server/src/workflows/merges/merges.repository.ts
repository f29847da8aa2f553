import type { DatabaseClient } from '../../common/database/database-client.js';
import {
  type MergeableTable,
  moveReferences,
} from '../../customers/merged-references.repository.js';

/** Updates every reference to `duplicateId` to `targetId`, then deletes the row `duplicateId`. */
export async function mergeRows(
  client: DatabaseClient,
  tableName: MergeableTable,
  targetId: string,
  duplicateId: string,
): Promise<void> {
  await moveReferences(client, tableName, targetId, duplicateId);
  // A phone correction must be able to revoke an account's access to records that staff created.
  await client.executeStatement(
    `WITH duplicate AS (DELETE FROM ${tableName} WHERE id = $2 RETURNING is_created_by_booking)
     UPDATE ${tableName} SET is_created_by_booking = false
     FROM duplicate
     WHERE id = $1 AND NOT duplicate.is_created_by_booking`,
    [targetId, duplicateId],
  );
}

export async function setCustomerLink(
  client: DatabaseClient,
  customerId: string,
  userId: string | null,
): Promise<void> {
  await client.executeStatement('UPDATE customers SET linked_user_id = $2 WHERE id = $1', [
    customerId,
    userId,
  ]);
}

export function countCustomerRecords(
  client: DatabaseClient,
  customerId: string,
): Promise<{ vehicleCount: number; jobCount: number }> {
  return client.queryRow(
    `SELECT (SELECT count(*) FROM vehicles WHERE garage_customer_id = $1) AS vehicle_count,
       (SELECT count(*) FROM jobs WHERE customer_id = $1 AND NOT is_quote) AS job_count`,
    [customerId],
  );
}
