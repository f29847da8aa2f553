import type { DatabaseClient } from '../common/database/database-client.js';
import { FieldError } from '../common/errors/api-error.js';
import { mapUniqueViolation } from '../common/errors/unique-violation.js';
import { formatNationalPhone } from '../common/phone.js';
import { normalizeSearchText } from '../common/search-text.js';
import type {
  CustomerFields,
  CustomerInput,
  CustomerQuery,
  CustomerSummary,
} from './customers.schemas.js';

const SELECT_CUSTOMER = 'SELECT * FROM customers WHERE garage_id = $1 AND id = $2';

const rejectDuplicatePhone = mapUniqueViolation(
  'customers_phone_key',
  new FieldError('DUPLICATE_CUSTOMER_PHONE', 'phone', 'The garage has a customer with this number'),
);

/** Includes the national form, whose trunk prefix (the 0 of 07700) is not part of E.164. */
function createSearchText(name: string, phone: string): string {
  return [name, phone, formatNationalPhone(phone)].map(normalizeSearchText).join('!');
}

export async function insertCustomer(
  client: DatabaseClient,
  garageId: string,
  { name, phone, email, address, isSmsRefused = false }: CustomerInput,
): Promise<string> {
  const { id } = await client
    .queryRow<{ id: string }>(
      `INSERT INTO customers (garage_id, name, phone, email, address, is_sms_refused, search_text)
       VALUES ($1, $2, $3, $4, $5, $6, $7)
       RETURNING id`,
      [garageId, name, phone, email, address, isSmsRefused, createSearchText(name, phone)],
    )
    .catch(rejectDuplicatePhone);
  return id;
}

export async function updateCustomer(
  client: DatabaseClient,
  { id, name, phone, email, address, isSmsRefused }: CustomerFields,
): Promise<void> {
  await client
    .executeStatement(
      `UPDATE customers SET
         name = $2, phone = $3, email = $4, address = $5, is_sms_refused = $6, search_text = $7
       WHERE id = $1`,
      [id, name, phone, email, address, isSmsRefused, createSearchText(name, phone)],
    )
    .catch(rejectDuplicatePhone);
}

export function findCustomer(
  client: DatabaseClient,
  garageId: string,
  customerId: string,
): Promise<CustomerFields | undefined> {
  return client.queryOptionalRow(SELECT_CUSTOMER, [garageId, customerId]);
}

export function lockCustomer(
  client: DatabaseClient,
  garageId: string,
  customerId: string,
): Promise<CustomerFields | undefined> {
  return client.queryOptionalRow(`${SELECT_CUSTOMER} FOR NO KEY UPDATE`, [garageId, customerId]);
}

export function listCustomers(
  client: DatabaseClient,
  garageId: string,
  { search, cursor, limit }: CustomerQuery,
): Promise<(CustomerSummary & { searchText: string })[]> {
  return client.queryRows(
    `SELECT *,
       ARRAY(SELECT plate FROM vehicles WHERE garage_customer_id = customers.id ORDER BY plate) AS plates
     FROM customers
     WHERE garage_id = $1
       AND ($2::text IS NULL OR search_text LIKE $2 OR id = ANY (ARRAY(
         SELECT garage_customer_id FROM vehicles WHERE garage_id = $1 AND search_text LIKE $2
       )))
       AND ($3::text IS NULL OR (search_text, id) > ($3, $4))
     ORDER BY search_text, id
     LIMIT $5`,
    [garageId, search && `%${search}%`, cursor?.searchText, cursor?.id, limit + 1],
  );
}

export function linkCustomersToUsers(
  client: DatabaseClient,
  phones: string[],
): Promise<CustomerFields[]> {
  return client.queryRows(
    `UPDATE customers SET linked_user_id = users.id
     FROM users
     WHERE users.phone = ANY ($1) AND users.is_phone_confirmed
       AND customers.phone = users.phone AND customers.linked_user_id IS NULL
     RETURNING customers.*`,
    [phones],
  );
}

export async function clearCustomerLink(client: DatabaseClient, customerId: string): Promise<void> {
  await client.executeStatement('UPDATE customers SET linked_user_id = NULL WHERE id = $1', [
    customerId,
  ]);
}
