import type { DatabaseClient } from '../common/database/database-client.js';
import type { Location } from './locations.schemas.js';

export function insertLocation(
  client: DatabaseClient,
  location: Omit<Location, 'id'>,
): Promise<Location> {
  return client.queryRow(
    `INSERT INTO locations (garage_id, name, address, town, postcode, country_code, phone,
       time_zone, lat, lng, hours, slot_minutes, bays)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)
     RETURNING *`,
    [
      location.garageId,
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
      location.slotMinutes,
      location.bays,
    ],
  );
}

export function listLocationsById(
  client: DatabaseClient,
  locationIds: string[],
): Promise<Location[]> {
  return client.queryRows('SELECT * FROM locations WHERE id = ANY ($1) ORDER BY sequence_number', [
    locationIds,
  ]);
}
