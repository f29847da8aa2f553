import type { DatabaseClient } from '../common/database/database-client.js';
import { requireFound } from '../common/errors/api-error.js';
import {
  IS_OWN_RECORD,
  OWNER_VEHICLE_ID,
} from '../customers/linking/record-visibility.repository.js';
import { ACTIVE_STATUSES } from './booking-rules.js';
import { type BookingRow, SELECT_BOOKING_ROWS } from './bookings.repository.js';
import type { OwnBookingQuery } from './bookings.schemas.js';
import { lockOwnerSchedules } from './schedule.repository.js';

const SELECT_OWN_BOOKINGS = `${SELECT_BOOKING_ROWS} WHERE ${IS_OWN_RECORD}`;

export async function requireOwnBooking(
  client: DatabaseClient,
  userId: string,
  bookingId: string,
): Promise<BookingRow> {
  const booking = await client.queryOptionalRow<BookingRow>(
    `${SELECT_OWN_BOOKINGS} AND bookings.id = $2`,
    [userId, bookingId],
  );
  return requireFound(booking, 'booking', { bookingId });
}

export function listOwnBookings(
  client: DatabaseClient,
  userId: string,
  { period, cursor, limit }: OwnBookingQuery,
  now: Date,
): Promise<BookingRow[]> {
  const isUpcoming = period && period === 'upcoming';
  const [comparison, direction] = period === 'past' ? ['<', 'DESC'] : ['>', 'ASC'];
  return client.queryRows(
    `${SELECT_OWN_BOOKINGS}
       AND ($2::boolean IS NULL
         OR $2 = (ends_at > $3 AND bookings.status = ANY ($7)
           AND NOT EXISTS (SELECT FROM jobs WHERE booking_id = bookings.id)))
       AND ($4::timestamptz IS NULL OR (starts_at, bookings.id) ${comparison} ($4, $5))
     ORDER BY starts_at ${direction}, bookings.id ${direction}
     LIMIT $6`,
    [userId, isUpcoming, now, cursor?.start, cursor?.id, limit + 1, ACTIVE_STATUSES],
  );
}

export function listFutureVehicleBookings(
  client: DatabaseClient,
  ownerVehicleId: string,
  now: Date,
): Promise<BookingRow[]> {
  return client.queryRows(
    `${SELECT_BOOKING_ROWS}
     WHERE vehicles.linked_vehicle_id = $1 AND ${OWNER_VEHICLE_ID} IS NOT NULL AND starts_at > $2`,
    [ownerVehicleId, now],
  );
}

/** Locks the schedules of the user's garages in ID order, then lists the user's future bookings. */
export async function lockFutureOwnBookings(
  client: DatabaseClient,
  userId: string,
  now: Date,
): Promise<BookingRow[]> {
  await lockOwnerSchedules(client, userId);
  return client.queryRows(`${SELECT_OWN_BOOKINGS} AND starts_at > $2`, [userId, now]);
}
