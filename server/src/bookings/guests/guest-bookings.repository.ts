import type { DatabaseClient } from '../../common/database/database-client.js';
import { ACTIVE_STATUSES } from '../booking-rules.js';
import { type BookingRow, type Guest, SELECT_BOOKING_ROWS } from '../bookings.repository.js';
import type { GuestBookingLink } from './guest-bookings.schemas.js';

export type GuestBookingRow = BookingRow & { guest: Guest };

export function findGuestBooking(
  client: DatabaseClient,
  token: string,
  earliestEnd: Date,
): Promise<GuestBookingRow | undefined> {
  return client.queryOptionalRow(
    `${SELECT_BOOKING_ROWS} WHERE guest_token = $1 AND ends_at >= $2`,
    [token, earliestEnd],
  );
}

/** Compares only what guests entered, so the result reveals no stored customer or vehicle. */
export function findDuplicateRequest(
  client: DatabaseClient,
  { locationId, start }: Pick<BookingRow, 'locationId' | 'start'>,
  { phone, vehicle }: Guest,
): Promise<GuestBookingLink | undefined> {
  return client.queryOptionalRow(
    `SELECT guest_token AS token FROM bookings
     WHERE location_id = $1 AND starts_at = $2 AND status = ANY ($3) AND guest ->> 'phone' = $4
       AND get_plate_key(guest #>> '{vehicle,plate}') = get_plate_key($5)
     LIMIT 1`,
    [locationId, start, ACTIVE_STATUSES, phone, vehicle.plate],
  );
}

export async function storeGuestMatch(
  client: DatabaseClient,
  bookingId: string,
  customerId: string,
  vehicleId: string,
): Promise<void> {
  await client.executeStatement(
    'UPDATE bookings SET customer_id = $2, vehicle_id = $3 WHERE id = $1',
    [bookingId, customerId, vehicleId],
  );
}

/**
 * Erases `guest` from the bookings that end before `earliestEnd`, and deletes those without a
 * customer. Also deletes their notifications to the guest and to staff, which contain its values.
 */
export async function eraseExpiredGuests(client: DatabaseClient, earliestEnd: Date): Promise<void> {
  await client.executeStatement(
    `WITH erased AS (
       UPDATE bookings SET guest = NULL, guest_token = NULL
       WHERE guest_token IS NOT NULL AND ends_at < $1 AND customer_id IS NOT NULL
       RETURNING id
     ), deleted AS (
       DELETE FROM bookings WHERE guest_token IS NOT NULL AND ends_at < $1 AND customer_id IS NULL
       RETURNING id
     )
     DELETE FROM notifications
     WHERE ref_id = ANY (ARRAY(SELECT id FROM erased UNION ALL SELECT id FROM deleted))
       AND customer_id IS NULL`,
    [earliestEnd],
  );
}
