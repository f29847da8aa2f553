import { runInBatches } from '../common/database/batches.js';
import type { DatabaseClient } from '../common/database/database-client.js';
import { createSearchText } from './customers.repository.js';
import type { CustomerInput } from './customers.schemas.js';

const MIN_ANALYZE_ROW_COUNT = 1000;

const SELECT_BY_PHONE = `SELECT id FROM customers
  WHERE garage_id = $1 AND phone = ANY ($2) AND NOT is_phone_unconfirmed`;

export function countExistingCustomers(
  client: DatabaseClient,
  garageId: string,
  phones: string[],
): Promise<number> {
  return client.executeStatement(SELECT_BY_PHONE, [garageId, phones]);
}

/** Returns the IDs of the customers that are linked to an account. */
export async function lockLinkedCustomersByPhone(
  client: DatabaseClient,
  garageId: string,
  phones: string[],
): Promise<string[]> {
  const customers = await client.queryRows<{ id: string }>(
    `${SELECT_BY_PHONE} AND linked_user_id IS NOT NULL FOR NO KEY UPDATE`,
    [garageId, phones],
  );
  return customers.map((customer) => customer.id);
}

/** Returns the number of inserted customers. */
export async function insertMissingCustomers(
  client: DatabaseClient,
  garageId: string,
  customers: CustomerInput[],
): Promise<number> {
  // Two imports that insert the same phone numbers in a different order would deadlock.
  await client.executeStatement('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [
    `customer-import:${garageId}`,
  ]);
  const insertedCount = await runInBatches(
    customers,
    (customer) => ({ ...customer, searchText: createSearchText(customer.name, customer.phone) }),
    (json) =>
      client.executeStatement(
        `INSERT INTO customers (garage_id, name, phone, email, address, is_sms_refused, search_text)
       SELECT $1, * FROM json_to_recordset($2) AS input (name text, phone text, email text,
         address text, "isSmsRefused" boolean, "searchText" text)
       ON CONFLICT (phone, garage_id) WHERE NOT is_phone_unconfirmed DO NOTHING`,
        [garageId, json],
      ),
  );
  if (insertedCount >= MIN_ANALYZE_ROW_COUNT) {
    // With statistics that show an empty garage, each vehicle's foreign key check scans all of
    // the garage's customers.
    await client.executeStatement('ANALYZE customers (garage_id)');
  }
  return insertedCount;
}
