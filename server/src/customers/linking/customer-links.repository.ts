import type { User } from '../../accounts/users/users.schemas.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { createSearchText } from '../customer-rules.js';
import { updateCustomer } from '../customers.repository.js';
import type { CustomerFields } from '../customers.schemas.js';

/** Clears `isPhoneUnconfirmed` on the customers linked to a user who confirmed one of `phones`. */
async function confirmBookingCustomers(
  client: DatabaseClient,
  phones: string[],
): Promise<CustomerFields[]> {
  const customers = await client.queryRows<CustomerFields>(
    `SELECT DISTINCT ON (garage_id, users.id) customers.*, users.phone
     FROM users
     JOIN customers ON customers.linked_user_id = users.id AND is_phone_unconfirmed
     WHERE users.phone = ANY ($1) AND users.is_phone_confirmed AND NOT EXISTS (
       SELECT FROM customers AS other
       WHERE other.garage_id = customers.garage_id AND other.phone = users.phone
         AND NOT other.is_phone_unconfirmed)`,
    [phones],
  );
  for (const customer of customers) {
    await updateCustomer(client, { ...customer, isPhoneUnconfirmed: false });
  }
  return customers;
}

/** Returns the customers that changed. */
export async function linkCustomersToUsers(
  client: DatabaseClient,
  phones: string[],
): Promise<CustomerFields[]> {
  const linkedCustomers = await client.queryRows<CustomerFields>(
    `UPDATE customers SET linked_user_id = users.id
     FROM users
     WHERE users.phone = ANY ($1) AND users.is_phone_confirmed
       AND customers.phone = users.phone AND NOT is_phone_unconfirmed AND linked_user_id IS NULL
     RETURNING customers.*`,
    [phones],
  );
  return [...linkedCustomers, ...(await confirmBookingCustomers(client, phones))];
}

export function lockLinkedCustomer(
  client: DatabaseClient,
  garageId: string,
  userId: string,
): Promise<{ id: string } | undefined> {
  return client.queryOptionalRow(
    `SELECT id FROM customers WHERE garage_id = $1 AND linked_user_id = $2
     ORDER BY is_phone_unconfirmed LIMIT 1
     FOR NO KEY UPDATE`,
    [garageId, userId],
  );
}

const INSERT_BOOKING_CUSTOMER = `
  INSERT INTO customers (garage_id, linked_user_id, name, phone, is_phone_unconfirmed,
    search_text, is_created_by_booking)
  VALUES ($1, $2, $3, $4, $5, $6, true)
  ON CONFLICT (phone, garage_id) WHERE NOT is_phone_unconfirmed DO NOTHING
  RETURNING id`;

function listInsertValues(garageId: string, user: User, isPhoneUnconfirmed: boolean): unknown[] {
  const searchText = createSearchText(user.name, user.phone, isPhoneUnconfirmed);
  return [garageId, user.id, user.name, user.phone, isPhoneUnconfirmed, searchText];
}

/** Inserts nothing if `user.phone` is unconfirmed, or belongs to another customer of `garageId`. */
export async function insertConfirmedCustomer(
  client: DatabaseClient,
  garageId: string,
  user: User,
): Promise<{ id: string } | undefined> {
  return user.isPhoneConfirmed
    ? client.queryOptionalRow(INSERT_BOOKING_CUSTOMER, listInsertValues(garageId, user, false))
    : undefined;
}

/** Sets `isPhoneUnconfirmed` if `insertConfirmedCustomer` inserts nothing. */
export async function insertBookingCustomer(
  client: DatabaseClient,
  garageId: string,
  user: User,
): Promise<{ id: string }> {
  return (
    (await insertConfirmedCustomer(client, garageId, user)) ??
    client.queryRow(INSERT_BOOKING_CUSTOMER, listInsertValues(garageId, user, true))
  );
}

export async function clearCustomerLink(client: DatabaseClient, customerId: string): Promise<void> {
  await client.executeStatement('UPDATE customers SET linked_user_id = NULL WHERE id = $1', [
    customerId,
  ]);
}

/** Also clears `is_created_by_booking`, because a later link can only come from the phone. */
export function clearAccountLinks(
  client: DatabaseClient,
  userId: string,
): Promise<CustomerFields[]> {
  return client.queryRows(
    `UPDATE customers SET linked_user_id = NULL, is_created_by_booking = false
     WHERE id = ANY (ARRAY(
       SELECT id FROM customers WHERE linked_user_id = $1 ORDER BY id FOR NO KEY UPDATE))
     RETURNING *`,
    [userId],
  );
}
