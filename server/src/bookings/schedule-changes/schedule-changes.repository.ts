import type { DatabaseClient } from '../../common/database/database-client.js';
import { ACTIVE_STATUSES } from '../booking-rules.js';
import type { Booking } from '../bookings.schemas.js';
import { createEndsAfterSql } from '../schedule.repository.js';

/** Lists the bookings that end after `now`. */
export function listActiveBookings(
  client: DatabaseClient,
  locationId: string,
  now: Date,
): Promise<Pick<Booking, 'id' | 'status' | 'start' | 'end' | 'customerName'>[]> {
  return client.queryRows(
    `SELECT id, status, starts_at AS start, ends_at AS end,
       coalesce((SELECT name FROM customers WHERE id = bookings.customer_id), guest ->> 'name')
         AS customer_name
     FROM bookings
     WHERE location_id = $1 AND status = ANY ($2)
       AND ${createEndsAfterSql('$3::timestamptz')}
     ORDER BY starts_at, id`,
    [locationId, ACTIVE_STATUSES, now],
  );
}
