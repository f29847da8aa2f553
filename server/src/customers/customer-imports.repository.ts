import type { DatabaseClient } from '../common/database/database-client.js';
import type { CustomerInput } from './customers.schemas.js';

export type ImportedCustomer = CustomerInput & { id: string; phone: string; searchText: string };

const INPUT = `json_to_recordset($2) AS input (id uuid, name text, phone text, email text,
  address text, "isSmsRefused" boolean, "searchText" text, "alternatePhone" text, note text,
  "isTaxExempt" boolean, "taxId" text, "paymentTermsDays" integer)`;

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

/** Serializes a garage's imports, which would deadlock on the same phones in a different order. */
export async function lockCustomerImport(client: DatabaseClient, garageId: string): Promise<void> {
  await client.executeStatement('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [
    `customer-import:${garageId}`,
  ]);
}

/** Returns the inserted customers. */
export function insertMissingCustomers(
  client: DatabaseClient,
  garageId: string,
  customers: ImportedCustomer[],
): Promise<{ phone: string }[]> {
  return client.queryRows(
    `INSERT INTO customers (garage_id, id, name, phone, email, address, is_sms_refused, search_text,
       alternate_phone, note, is_tax_exempt, tax_id, payment_terms_days)
     SELECT $1, * FROM ${INPUT}
     ON CONFLICT (phone, garage_id) WHERE NOT is_phone_unconfirmed DO NOTHING
     RETURNING phone`,
    [garageId, JSON.stringify(customers)],
  );
}

export async function updateContactDetails(
  client: DatabaseClient,
  garageId: string,
  customers: ImportedCustomer[],
): Promise<void> {
  await client.executeStatement(
    `UPDATE customers
     SET email = input.email, address = input.address, is_sms_refused = "isSmsRefused",
       search_text = "searchText", alternate_phone = "alternatePhone", note = input.note,
       is_tax_exempt = "isTaxExempt", tax_id = "taxId", payment_terms_days = "paymentTermsDays"
     FROM ${INPUT}
     WHERE customers.id = (
       SELECT id FROM customers
       WHERE phone = input.phone AND garage_id = $1 AND NOT is_phone_unconfirmed
     )`,
    [garageId, JSON.stringify(customers)],
  );
}

/** With statistics that show an empty garage or table, each foreign key check scans its rows. */
export async function refreshPlannerStatistics(client: DatabaseClient): Promise<void> {
  await client.executeStatement('ANALYZE customers (garage_id), vehicles (garage_id)');
}
