import type { DatabaseClient } from '../../common/database/database-client.js';
import type { CustomerRow } from '../../customers/customers.repository.js';

/** Locks the schedules of the garages at which a confirmation by `userId` can merge customers. */
export async function lockBookedSchedules(client: DatabaseClient, userId: string): Promise<void> {
  await client.executeStatement(
    `SELECT FROM locations
     WHERE garage_id IN (
       SELECT garage_id FROM customers WHERE linked_user_id = $1 AND is_phone_unconfirmed)
     ORDER BY id FOR NO KEY UPDATE`,
    [userId],
  );
}

/** Locks the customers that are linked to `userId` or that hold `phone`, in every garage. */
export function lockAccountCustomers(
  client: DatabaseClient,
  userId: string,
  phone: string,
): Promise<CustomerRow[]> {
  return client.queryRows(
    `SELECT * FROM customers
     WHERE linked_user_id = $1 OR (phone = $2 AND NOT is_phone_unconfirmed)
     ORDER BY id FOR NO KEY UPDATE`,
    [userId, phone],
  );
}
