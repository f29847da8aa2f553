import type { DatabaseClient } from '../../common/database/database-client.js';
import type { PhoneConflict, PhoneConflictQuery } from './phone-conflicts.schemas.js';

/** A conflict is derived, so it ends with a merge or with a change of either customer's `phone`. */
export function listPhoneConflicts(
  client: DatabaseClient,
  garageId: string,
  { customerId, cursor, limit }: PhoneConflictQuery,
): Promise<PhoneConflict[]> {
  return client.queryRows(
    `SELECT customers.phone, customers.id AS customer_id, customers.name AS customer_name,
       other.id AS other_customer_id, other.name AS other_customer_name,
       (other.linked_user_id <> users.id) IS TRUE AS has_different_accounts
     FROM customers
     JOIN users ON users.id = customers.linked_user_id
       AND users.phone = customers.phone AND users.is_phone_confirmed
     JOIN customers AS other ON other.garage_id = $1
       AND other.phone = customers.phone AND NOT other.is_phone_unconfirmed
     WHERE customers.garage_id = $1 AND customers.is_phone_unconfirmed
       AND ($2::uuid IS NULL OR $2 IN (customers.id, other.id))
       AND ($3::uuid IS NULL OR customers.id > $3)
     ORDER BY customers.id
     LIMIT $4`,
    [garageId, customerId, cursor, limit + 1],
  );
}
