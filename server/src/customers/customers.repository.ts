import type { DatabaseClient } from '../common/database/database-client.js';
import { bindParameters } from '../common/database/named-parameters.js';
import { DEFAULT_PAGE_SIZE } from '../common/pagination.js';
import { FieldError, REDACTED, requireFound } from '../common/errors/api-error.js';
import { mapUniqueViolation } from '../common/errors/unique-violation.js';
import { createSearchText } from './customer-rules.js';
import type {
  CustomerFields,
  CustomerInput,
  CustomerQuery,
  CustomerSummary,
} from './customers.schemas.js';
import { createSearchPatterns } from './search/search-rules.js';
import { CUSTOMER_MATCH, VIN_OR_WORD_MATCHES } from './search/search.repository.js';
import { VEHICLE_SUMMARY_JSON } from './vehicles/vehicles.repository.js';

export interface CustomerRow extends CustomerFields {
  isCreatedByBooking: boolean;
}

const SELECT_CUSTOMER = 'SELECT * FROM customers WHERE garage_id = $1 AND id = $2';

const FROM_ACTIVE_VEHICLES =
  'FROM vehicles WHERE garage_customer_id = customers.id AND NOT vehicles.is_archived';

const SELECT_DUE_SERVICES = `
  SELECT json_build_object(
    'vehicle', ${VEHICLE_SUMMARY_JSON}, 'title', title, 'dueDate', due_date,
    'dueOdometer', due_odometer, 'odometerUnit', due.odometer_unit,
    'remainingDistance', due_odometer - get_odometer(vehicles.id, due.odometer_unit)
  )
  FROM due_customer_vehicles AS due JOIN vehicles ON vehicles.id = due.vehicle_id
  WHERE due.customer_id = customers.id
  ORDER BY due_date, plate`;

const rejectDuplicatePhone = mapUniqueViolation(
  'customers_phone_key',
  new FieldError(
    'DUPLICATE_CUSTOMER_PHONE',
    'phone',
    `Another customer of the garage has phone ${REDACTED}`,
  ),
);

export async function insertCustomer(
  client: DatabaseClient,
  garageId: string,
  input: CustomerInput,
): Promise<string> {
  const { id } = await client
    .queryRow<{ id: string }>(
      `INSERT INTO customers (garage_id, name, phone, email, address, is_sms_refused, search_text,
         alternate_phone, note, is_tax_exempt, tax_id, payment_terms_days)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)
       RETURNING id`,
      [
        garageId,
        input.name,
        input.phone,
        input.email,
        input.address,
        input.isSmsRefused ?? false,
        createSearchText(input.name, input.phone, false, input.alternatePhone),
        input.alternatePhone,
        input.note,
        input.isTaxExempt ?? false,
        input.taxId,
        input.paymentTermsDays,
      ],
    )
    .catch(rejectDuplicatePhone);
  return id;
}

export async function updateCustomer(
  client: DatabaseClient,
  customer: CustomerFields,
): Promise<void> {
  const { name, phone, isPhoneUnconfirmed, alternatePhone } = customer;
  const searchText = createSearchText(name, phone, isPhoneUnconfirmed, alternatePhone);
  const sql = `UPDATE customers SET name = $name, phone = $phone, alternate_phone = $alternatePhone,
      email = $email, address = $address, note = $note, is_sms_refused = $isSmsRefused,
      is_phone_unconfirmed = $isPhoneUnconfirmed, is_archived = $isArchived,
      is_tax_exempt = $isTaxExempt, tax_id = $taxId, payment_terms_days = $paymentTermsDays,
      search_text = $searchText
    WHERE id = $id`;
  await client
    .executeStatement(...bindParameters(sql, { ...customer, searchText }))
    .catch(rejectDuplicatePhone);
}

export function findCustomer(
  client: DatabaseClient,
  garageId: string,
  customerId: string,
): Promise<CustomerFields | undefined> {
  return client.queryOptionalRow(SELECT_CUSTOMER, [garageId, customerId]);
}

export async function requireCustomer(
  client: DatabaseClient,
  garageId: string,
  customerId: string,
): Promise<CustomerFields> {
  return requireFound(await findCustomer(client, garageId, customerId), 'customer', { customerId });
}

export function lockCustomer(
  client: DatabaseClient,
  garageId: string,
  customerId: string,
): Promise<CustomerRow | undefined> {
  return client.queryOptionalRow(`${SELECT_CUSTOMER} FOR NO KEY UPDATE`, [garageId, customerId]);
}

export function listCustomers(
  client: DatabaseClient,
  garageId: string,
  { search, isServiceDue, isArchived, cursor, limit }: CustomerQuery,
): Promise<(CustomerSummary & { searchText: string })[]> {
  const pageOrder = 'ORDER BY search_text, id LIMIT $rowLimit';
  const conditions = search
    ? [
        CUSTOMER_MATCH,
        `id IN (SELECT garage_customer_id FROM vehicles
          WHERE garage_id = $garageId AND search_text LIKE $platePattern AND NOT is_archived)`,
        `id IN (SELECT garage_customer_id FROM (${VIN_OR_WORD_MATCHES}) AS vehicles
          WHERE NOT is_archived)`,
      ]
    : ['true'];
  const matchQueries = conditions.map(
    (condition) => `(SELECT id FROM candidates WHERE ${condition} ${pageOrder})`,
  );
  const sql = `WITH candidates AS NOT MATERIALIZED (
      SELECT id, search_text FROM customers
      WHERE garage_id = $garageId AND ($isArchived::boolean IS NULL OR is_archived = $isArchived)
        AND ($cursorText::text IS NULL OR (search_text, id) > ($cursorText, $cursorId))
        ${isServiceDue ? 'AND id IN (SELECT customer_id FROM due_customer_vehicles WHERE garage_id = $garageId)' : ''}
    ), matches AS (${matchQueries.join(' UNION ')})
    SELECT *,
      ARRAY(SELECT plate ${FROM_ACTIVE_VEHICLES} ORDER BY plate LIMIT $vehicleLimit) AS plates,
      ARRAY(SELECT vin ${FROM_ACTIVE_VEHICLES} AND vin IS NOT NULL
        ORDER BY plate LIMIT $vehicleLimit) AS vins,
      (SELECT count(*)::int ${FROM_ACTIVE_VEHICLES}) AS active_vehicle_count,
      to_json(ARRAY(${SELECT_DUE_SERVICES} LIMIT $vehicleLimit)) AS due_services
    FROM customers
    JOIN matches USING (id)
    ${pageOrder}`;
  return client.queryRows(
    ...bindParameters(sql, {
      ...(search && createSearchPatterns(search)),
      garageId,
      isArchived: isArchived ?? (search && !isServiceDue ? null : false),
      cursorText: cursor?.searchText,
      cursorId: cursor?.id,
      rowLimit: limit + 1,
      vehicleLimit: DEFAULT_PAGE_SIZE,
    }),
  );
}
