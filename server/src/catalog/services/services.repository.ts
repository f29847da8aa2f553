import type { DatabaseClient } from '../../common/database/database-client.js';
import { FieldError } from '../../common/errors/api-error.js';
import { mapUniqueViolation } from '../../common/errors/unique-violation.js';
import type { ServiceInput, ServiceQuery, ServiceRow, ServiceUpdate } from './services.schemas.js';

function mapDuplicateName(nameDescription: string): (error: unknown) => never {
  const message = `An active service already has ${nameDescription}`;
  return mapUniqueViolation(
    'services_name_key',
    new FieldError('DUPLICATE_SERVICE_NAME', 'name', message),
  );
}

function serializeParts(parts: ServiceInput['parts']): string | undefined {
  return parts && JSON.stringify(parts.map(({ sku, name = sku, qty }) => ({ sku, name, qty })));
}

const SELECT_SERVICE = 'SELECT * FROM services WHERE garage_id = $1 AND id = $2';

export function lockService(
  client: DatabaseClient,
  garageId: string,
  serviceId: string,
): Promise<ServiceRow | undefined> {
  return client.queryOptionalRow(`${SELECT_SERVICE} FOR NO KEY UPDATE`, [garageId, serviceId]);
}

export function findService(
  client: DatabaseClient,
  garageId: string,
  serviceId: string,
): Promise<ServiceRow | undefined> {
  return client.queryOptionalRow(SELECT_SERVICE, [garageId, serviceId]);
}

/** Has no scope filter: the caller has already established access to `bookingId`. */
export function findBookedService(
  client: DatabaseClient,
  bookingId: string,
): Promise<ServiceRow | undefined> {
  return client.queryOptionalRow(
    'SELECT * FROM services WHERE id = (SELECT service_id FROM bookings WHERE id = $1)',
    [bookingId],
  );
}

/** Resolves each SKU to the location's part. A SKU that is absent or archived there has no row. */
export function listStockedServiceParts(
  client: DatabaseClient,
  parts: ServiceRow['parts'],
  locationId: string,
): Promise<{ partId: string; description: string; qty: number; unitPrice: number }[]> {
  return client.queryRows(
    `SELECT parts.id AS part_id, name AS description, service_part.qty, price AS unit_price
     FROM unnest($2::text[], $3::numeric[]) WITH ORDINALITY AS service_part (sku, qty, ordinal)
     JOIN parts ON location_id = $1 AND lower(parts.sku) = lower(service_part.sku)
     WHERE NOT is_archived
     ORDER BY ordinal`,
    [locationId, parts.map(({ sku }) => sku), parts.map(({ qty }) => qty)],
  );
}

export function listServices(
  client: DatabaseClient,
  garageId: string,
  { isArchived, cursor, limit }: ServiceQuery,
): Promise<ServiceRow[]> {
  return client.queryRows(
    `SELECT * FROM services
     WHERE garage_id = $1 AND is_archived = $2
       AND ($3::text IS NULL OR (lower(unaccent(name)), id) > (lower(unaccent($3)), $4))
     ORDER BY lower(unaccent(name)), id
     LIMIT $5`,
    [garageId, isArchived, cursor?.name, cursor?.id, limit + 1],
  );
}

export function insertService(
  client: DatabaseClient,
  garageId: string,
  input: ServiceInput,
): Promise<ServiceRow> {
  return client
    .queryRow<ServiceRow>(
      `INSERT INTO services (garage_id, name, default_labour_hours, labour_rate, parts,
         interval_months, interval_distance, interval_unit, taxable)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
       RETURNING *`,
      [
        garageId,
        input.name,
        input.defaultLabourHours,
        input.labourRate,
        serializeParts(input.parts ?? []),
        input.intervalMonths,
        input.intervalDistance,
        input.intervalUnit ?? 'km',
        input.taxable ?? true,
      ],
    )
    .catch(mapDuplicateName(`name ${input.name}`));
}

export function updateService(
  client: DatabaseClient,
  garageId: string,
  serviceId: string,
  { name, defaultLabourHours, labourRate, isArchived, parts, taxable, ...interval }: ServiceUpdate,
): Promise<ServiceRow | undefined> {
  return client
    .queryOptionalRow<ServiceRow>(
      `UPDATE services
       SET name = coalesce($3, name),
         default_labour_hours = coalesce($4, default_labour_hours),
         labour_rate = coalesce($5, labour_rate),
         is_archived = coalesce($6, is_archived),
         parts = coalesce($7, parts),
         interval_months = CASE WHEN $8 THEN $9 ELSE interval_months END,
         interval_distance = CASE WHEN $10 THEN $11 ELSE interval_distance END,
         interval_unit = coalesce($12, interval_unit),
         taxable = coalesce($13, taxable)
       WHERE garage_id = $1 AND id = $2
       RETURNING *`,
      [
        garageId,
        serviceId,
        name,
        defaultLabourHours,
        labourRate,
        isArchived,
        serializeParts(parts),
        interval.intervalMonths !== undefined,
        interval.intervalMonths,
        interval.intervalDistance !== undefined,
        interval.intervalDistance,
        interval.intervalUnit,
        taxable,
      ],
    )
    .catch(mapDuplicateName(name ? `name ${name}` : `the name of serviceId ${serviceId}`));
}
