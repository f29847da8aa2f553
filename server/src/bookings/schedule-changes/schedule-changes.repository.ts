import type { DatabaseClient } from '../../common/database/database-client.js';
import { ACTIVE_STATUSES } from '../booking-rules.js';
import type { BookingRow } from '../bookings.repository.js';
import { createEndsAfterSql } from '../schedule.repository.js';

/** Lists the bookings that end after `now`. */
export function listActiveBookings(
  client: DatabaseClient,
  locationId: string,
  now: Date,
): Promise<
  Pick<BookingRow, 'id' | 'status' | 'start' | 'end' | 'customerName' | 'isOverbooked'>[]
> {
  return client.queryRows(
    `SELECT id, status, starts_at AS start, ends_at AS end, is_overbooked,
       coalesce((SELECT name FROM customers WHERE id = bookings.customer_id), guest ->> 'name')
         AS customer_name
     FROM bookings
     WHERE location_id = $1 AND status = ANY ($2)
       AND ${createEndsAfterSql('$3::timestamptz')}
     ORDER BY starts_at, id`,
    [locationId, ACTIVE_STATUSES, now],
  );
}
