import type { DatabaseClient } from '../common/database/database-client.js';
import type { Location } from '../garages/locations/locations.schemas.js';
import { BAY_HOLDING_STATUSES } from './booking-rules.js';
import type { Interval } from './slots/slot-rules.js';

/** Returns undefined for a location of a closed garage. */
export function findSchedule(
  client: DatabaseClient,
  locationId: string,
): Promise<Location | undefined> {
  return client.queryOptionalRow(
    `SELECT locations.* FROM locations
     JOIN garages ON garages.id = locations.garage_id
     WHERE locations.id = $1 AND garages.closed_at IS NULL`,
    [locationId],
  );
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

/** Locks the garage's schedules in ID order, which blocks every booking write. */
export async function lockGarageSchedules(client: DatabaseClient, garageId: string): Promise<void> {
  await client.executeStatement(
    'SELECT FROM locations WHERE garage_id = $1 ORDER BY id FOR NO KEY UPDATE',
    [garageId],
  );
}

/** Locks the schedules of every garage that has a row linked to `ownerVehicleId`, in ID order. */
export async function lockVehicleSchedules(
  client: DatabaseClient,
  ownerVehicleId: string,
): Promise<void> {
  await client.executeStatement(
    `SELECT FROM locations
     WHERE garage_id IN (SELECT garage_id FROM vehicles WHERE linked_vehicle_id = $1)
     ORDER BY id
     FOR NO KEY UPDATE`,
    [ownerVehicleId],
  );
}

/** A booking lasts less than a day, which bounds the index scan. */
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
       AND starts_at > $3::timestamptz - interval '1 day' AND starts_at < $4 AND ends_at > $3`,
    [locationId, BAY_HOLDING_STATUSES, start, end, excludedBookingId],
  );
}
