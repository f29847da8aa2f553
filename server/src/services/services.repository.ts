import type { DatabaseClient } from '../common/database/database-client.js';
import { FieldError } from '../common/errors/api-error.js';
import { mapUniqueViolation } from '../common/errors/unique-violation.js';
import type { Service, ServiceInput, ServiceQuery, ServiceUpdate } from './services.schemas.js';

const mapDuplicateName = mapUniqueViolation(
  'services_name_key',
  new FieldError('DUPLICATE_SERVICE_NAME', 'name', 'An active service already has this name'),
);

export function listServices(
  client: DatabaseClient,
  garageId: string,
  { isArchived, cursor, limit }: ServiceQuery,
): Promise<Service[]> {
  return client.queryRows(
    `SELECT * FROM services
     WHERE garage_id = $1 AND is_archived = $2
       AND ($3::text IS NULL OR (lower(name), id) > (lower($3), $4))
     ORDER BY lower(name), id
     LIMIT $5`,
    [garageId, isArchived, cursor?.name, cursor?.id, limit + 1],
  );
}

export function insertService(
  client: DatabaseClient,
  garageId: string,
  input: ServiceInput,
): Promise<Service> {
  return client
    .queryRow<Service>(
      `INSERT INTO services (garage_id, name, default_labour_hours, labour_rate)
       VALUES ($1, $2, $3, $4)
       RETURNING *`,
      [garageId, input.name, input.defaultLabourHours, input.labourRate],
    )
    .catch(mapDuplicateName);
}

export function updateService(
  client: DatabaseClient,
  garageId: string,
  serviceId: string,
  { name, defaultLabourHours, labourRate, isArchived }: ServiceUpdate,
): Promise<Service | undefined> {
  return client
    .queryOptionalRow<Service>(
      `UPDATE services
       SET name = coalesce($3, name),
         default_labour_hours = coalesce($4, default_labour_hours),
         labour_rate = coalesce($5, labour_rate),
         is_archived = coalesce($6, is_archived)
       WHERE garage_id = $1 AND id = $2
       RETURNING *`,
      [garageId, serviceId, name, defaultLabourHours, labourRate, isArchived],
    )
    .catch(mapDuplicateName);
}
