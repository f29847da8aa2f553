import type { DatabaseClient } from '../../common/database/database-client.js';
import { createArchivedLocationError } from './location-rules.js';
import type { Location, TimeZone } from './locations.schemas.js';

export type LocationFields = Omit<Location, 'id' | 'garageId' | 'isArchived'>;

const FIELD_COLUMNS = `name, address, town, postcode, country_code, phone, time_zone, lat, lng,
  hours, closure_dates, slot_minutes, bays, region, taxes`;
const FIELD_PARAMETERS = '$2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16';

function listFieldValues(location: LocationFields): unknown[] {
  return [
    location.name,
    location.address,
    location.town,
    location.postcode,
    location.countryCode,
    location.phone,
    location.timeZone,
    location.lat,
    location.lng,
    JSON.stringify(location.hours),
    location.closureDates,
    location.slotMinutes,
    location.bays,
    location.region,
    location.taxes && JSON.stringify(location.taxes),
  ];
}

export function insertLocation(
  client: DatabaseClient,
  garageId: string,
  fields: LocationFields,
): Promise<Location> {
  return client.queryRow(
    `INSERT INTO locations (garage_id, ${FIELD_COLUMNS}) VALUES ($1, ${FIELD_PARAMETERS})
     RETURNING *`,
    [garageId, ...listFieldValues(fields)],
  );
}

export function updateLocation(
  client: DatabaseClient,
  locationId: string,
  fields: LocationFields,
): Promise<Location> {
  return client.queryRow(
    `UPDATE locations SET (${FIELD_COLUMNS}) = (${FIELD_PARAMETERS}) WHERE id = $1 RETURNING *`,
    [locationId, ...listFieldValues(fields)],
  );
}

/** Booking writes take the same row lock, so none is validated against an outdated schedule. */
export function lockLocation(
  client: DatabaseClient,
  garageId: string,
  locationId: string,
): Promise<Location | undefined> {
  return client.queryOptionalRow(
    'SELECT * FROM locations WHERE garage_id = $1 AND id = $2 FOR NO KEY UPDATE',
    [garageId, locationId],
  );
}

export function setLocationArchived(
  client: DatabaseClient,
  locationId: string,
  isArchived: boolean,
): Promise<Location> {
  return client.queryRow('UPDATE locations SET is_archived = $2 WHERE id = $1 RETURNING *', [
    locationId,
    isArchived,
  ]);
}

/** Archived locations come last. */
export function listLocationsById(
  client: DatabaseClient,
  locationIds: string[],
): Promise<Location[]> {
  return client.queryRows(
    'SELECT * FROM locations WHERE id = ANY ($1) ORDER BY is_archived, sequence_number',
    [locationIds],
  );
}

export async function listActiveLocationIds(
  client: DatabaseClient,
  locationIds: string[],
): Promise<string[]> {
  const locations = await client.queryRows<{ id: string }>(
    'SELECT id FROM locations WHERE id = ANY ($1) AND NOT is_archived',
    [locationIds],
  );
  return locations.map(({ id }) => id);
}

/** Throws if all of `locationIds` are archived. The caller locks the garage or its memberships. */
export async function requireActiveLocation(
  client: DatabaseClient,
  locationIds: string[],
): Promise<void> {
  const activeIds = await listActiveLocationIds(client, locationIds);
  if (activeIds.length === 0) {
    throw createArchivedLocationError(locationIds);
  }
}

export function listTimeZones(client: DatabaseClient, countryCode: string): Promise<TimeZone[]> {
  return client.queryRows(
    `SELECT DISTINCT time_zone AS id FROM localities
     WHERE country_code = $1 AND time_zone IS NOT NULL
     ORDER BY time_zone`,
    [countryCode],
  );
}
