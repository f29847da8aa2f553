import type { DatabaseClient } from '../../common/database/database-client.js';
import { bindParameters } from '../../common/database/named-parameters.js';
import { createSearchCondition } from './garage-history.repository.js';
import type {
  ImportedService,
  ImportedServiceQuery,
  ImportTarget,
  NewImportedService,
} from './imported-services.schemas.js';

/** Groups instead of joining, so that the plan does not depend on row estimates for the JSON input. */
const SELECT_MISSING_SERVICES = `
  WITH input AS (
    SELECT * FROM json_to_recordset($1) AS ("vehicleId" uuid, date date, description text,
      total numeric, "documentNumber" text, odometer integer, "odometerUnit" text, "nextDueDate" date)
  ), entries AS (
    SELECT *, false AS is_stored FROM input
    UNION ALL
    SELECT "vehicleId", stored.*, NULL, NULL, NULL, true
    FROM (SELECT DISTINCT "vehicleId" FROM input) AS targets, LATERAL (
      SELECT DISTINCT date, description, total, document_number FROM imported_services
      WHERE vehicle_id = ANY ((SELECT list_ownership_chain_ids("vehicleId"))::uuid[])
    ) AS stored
  )
  SELECT "vehicleId", date, description, total, "documentNumber", max(odometer) AS odometer,
    max("odometerUnit") AS odometer_unit, max("nextDueDate") AS next_due_date
  FROM entries
  GROUP BY "vehicleId", date, description, total, "documentNumber"
  HAVING NOT bool_or(is_stored)`;

export function listImportTargets(
  client: DatabaseClient,
  garageId: string,
): Promise<ImportTarget[]> {
  return client.queryRows(
    'SELECT id, plate_key, vin, odometer_unit, previous_vehicle_id FROM vehicles WHERE garage_id = $1',
    [garageId],
  );
}

export function countMissingServices(
  client: DatabaseClient,
  services: NewImportedService[],
): Promise<number> {
  return client.executeStatement(SELECT_MISSING_SERVICES, [JSON.stringify(services)]);
}

/** The caller holds the garage's import lock. Returns the number of inserted rows. */
export function insertMissingServices(
  client: DatabaseClient,
  services: NewImportedService[],
  locationId: string,
  currency: string,
): Promise<number> {
  return client.executeStatement(
    `INSERT INTO imported_services (location_id, currency, vehicle_id, date, description, total,
       document_number, odometer, odometer_unit, next_due_date)
     SELECT $2::uuid, $3, * FROM (${SELECT_MISSING_SERVICES}) AS services`,
    [JSON.stringify(services), locationId, currency],
  );
}

/** Includes the entries of the rows that `previous_vehicle_id` reaches. Newest first. */
export function listImportedServices(
  client: DatabaseClient,
  locationIds: string[],
  vehicleId: string,
  { search = '', cursor, limit }: ImportedServiceQuery,
): Promise<ImportedService[]> {
  return client.queryRows(
    `SELECT * FROM imported_services
     WHERE vehicle_id = ANY ((SELECT list_ownership_chain_ids($1))::uuid[]) AND location_id = ANY ($2)
       AND ($3::date IS NULL OR (date, id) < ($3, $4::uuid))
       AND ${createSearchCondition('create_search_key(concat(document_number, description))', '$5')}
     ORDER BY date DESC, id DESC LIMIT $6`,
    [vehicleId, locationIds, cursor?.date, cursor?.id, search, limit + 1],
  );
}

export interface ImportedServiceRow extends ImportedService {
  plate: string;
  customerId: string;
  timeZone: string;
}

export function lockImportedService(
  client: DatabaseClient,
  locationIds: string[],
  importedServiceId: string,
): Promise<ImportedServiceRow | undefined> {
  return client.queryOptionalRow(
    `SELECT service.*, plate, garage_customer_id AS customer_id, locations.time_zone
     FROM imported_services AS service
     JOIN vehicles ON vehicles.id = vehicle_id
     JOIN locations ON locations.id = location_id
     WHERE service.id = $2 AND location_id = ANY ($1)
     FOR UPDATE OF service`,
    [locationIds, importedServiceId],
  );
}

export async function updateImportedService(
  client: DatabaseClient,
  service: ImportedService,
): Promise<void> {
  const sql = `UPDATE imported_services SET date = $date, description = $description,
      odometer = $odometer, total = $total, document_number = $documentNumber,
      next_due_date = $nextDueDate
    WHERE id = $id`;
  await client.executeStatement(...bindParameters(sql, service));
}

export async function deleteImportedService(
  client: DatabaseClient,
  importedServiceId: string,
): Promise<void> {
  await client.executeStatement('DELETE FROM imported_services WHERE id = $1', [importedServiceId]);
}

/** True if the row `reminders`, of the row `service_records`, replaces the imported row `service`. */
export const IS_IMPORTED_SERVICE_REPLACED = `service_records.date >= service.date
  AND (is_regular OR strpos(lower(service.description), lower(reminders.title)) > 0)`;

/** Returns the due date of the vehicle's newest entry, unless a later job's reminder replaces it. */
export function findImportedDueDate(
  client: DatabaseClient,
  locationIds: string[],
  vehicleId: string,
): Promise<{ dueDate: string; timeZone: string } | undefined> {
  return client.queryOptionalRow(
    `SELECT next_due_date AS due_date, locations.time_zone
     FROM (
       SELECT * FROM imported_services
       WHERE vehicle_id = ANY ((SELECT list_ownership_chain_ids($1))::uuid[])
       ORDER BY date DESC, next_due_date, id LIMIT 1
     ) AS service
     JOIN locations ON locations.id = location_id
     JOIN vehicles ON vehicles.id = $1 AND NOT vehicles.is_archived
     WHERE location_id = ANY ($2) AND next_due_date IS NOT NULL AND NOT EXISTS (
       SELECT FROM reminders JOIN service_records ON service_records.id = service_record_id
       WHERE reminders.vehicle_id IN ($1, service.vehicle_id) AND ${IS_IMPORTED_SERVICE_REPLACED})`,
    [vehicleId, locationIds],
  );
}
