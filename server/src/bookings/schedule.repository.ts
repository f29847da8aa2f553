import type { DatabaseClient } from '../common/database/database-client.js';
import { requireFound } from '../common/errors/api-error.js';
import type { Location } from '../garages/locations/locations.schemas.js';
import { ACTIVE_STATUSES, BAY_HOLDING_STATUSES } from './booking-rules.js';
import { type Interval, MAX_BOOKING_DAY_COUNT } from './slots/slot-rules.js';

/**
 * The condition that a booking ends after the SQL expression `instantSql`. The maximum length, plus
 * a day for a daylight saving change, bounds the index scan.
 */
export function createEndsAfterSql(instantSql: string): string {
  return `ends_at > (${instantSql})
    AND starts_at > (${instantSql}) - interval '${MAX_BOOKING_DAY_COUNT + 1} days'`;
}

/** Returns undefined for a location of a closed garage. */
function findSchedule(client: DatabaseClient, locationId: string): Promise<Location | undefined> {
  return client.queryOptionalRow(
    `SELECT locations.* FROM locations
     JOIN garages ON garages.id = locations.garage_id
     WHERE locations.id = $1 AND garages.closed_at IS NULL`,
    [locationId],
  );
}

export async function requireSchedule(
  client: DatabaseClient,
  locationId: string,
): Promise<Location> {
  return requireFound(await findSchedule(client, locationId), 'location', { locationId });
}

/** Every booking write takes this lock first. Capacity must be counted by a later statement. */
export async function lockSchedule(
  client: DatabaseClient,
  locationId: string,
): Promise<Location | undefined> {
  await client.executeStatement('SELECT FROM locations WHERE id = $1 FOR NO KEY UPDATE', [
    locationId,
  ]);
  // A second statement, whose snapshot includes a `closed_at` set by the previous lock holder.
  return findSchedule(client, locationId);
}

export async function requireLockedSchedule(
  client: DatabaseClient,
  locationId: string,
): Promise<Location> {
  return requireFound(await lockSchedule(client, locationId), 'location', { locationId });
}

/** Locks the garage's schedules in ID order, which blocks every booking write. */
export async function lockGarageSchedules(client: DatabaseClient, garageId: string): Promise<void> {
  await client.executeStatement(
    'SELECT FROM locations WHERE garage_id = $1 ORDER BY id FOR NO KEY UPDATE',
    [garageId],
  );
}

/** Locks the schedules of every garage that has a customer linked to `userId`, in ID order. */
export async function lockOwnerSchedules(client: DatabaseClient, userId: string): Promise<void> {
  await client.executeStatement(
    `SELECT FROM locations
     WHERE garage_id IN (SELECT garage_id FROM customers WHERE linked_user_id = $1)
     ORDER BY id
     FOR NO KEY UPDATE`,
    [userId],
  );
}

export function listBayHoldingIntervals(
  client: DatabaseClient,
  locationId: string,
  { start, end }: Interval,
  excludedBookingId?: string,
): Promise<(Interval & { id: string })[]> {
  return client.queryRows(
    `SELECT id, starts_at AS start, ends_at AS end
     FROM bookings
     WHERE location_id = $1 AND status = ANY ($2) AND id IS DISTINCT FROM $5
       AND ${createEndsAfterSql('$3::timestamptz')} AND starts_at < $4`,
    [locationId, BAY_HOLDING_STATUSES, start, end, excludedBookingId],
  );
}

export function findOverlappingVehicleBooking(
  client: DatabaseClient,
  vehicleId: string,
  { start, end }: Interval,
  excludedBookingId?: string,
): Promise<{ id: string } | undefined> {
  return client.queryOptionalRow(
    `SELECT id FROM bookings
     WHERE vehicle_id = $1 AND status = ANY ($2) AND id IS DISTINCT FROM $5
       AND ends_at > $3 AND starts_at < $4
     LIMIT 1`,
    [vehicleId, ACTIVE_STATUSES, start, end, excludedBookingId],
  );
}

export function findServiceHours(
  client: DatabaseClient,
  garageId: string,
  serviceId: string,
): Promise<{ labourHours: number } | undefined> {
  return client.queryOptionalRow(
    `SELECT default_labour_hours::float8 AS labour_hours FROM services
     WHERE garage_id = $1 AND id = $2 AND NOT is_archived`,
    [garageId, serviceId],
  );
}
