import { FULL_LOCATION_ADDRESS } from '../common/addresses.js';
import type { DatabaseClient } from '../common/database/database-client.js';
import { requireFound } from '../common/errors/api-error.js';
import {
  OWNER_VEHICLE_ID,
  RECORD_OWNER_ID,
} from '../customers/linking/record-visibility.repository.js';
import {
  IS_MODEL_AMBIGUOUS,
  VEHICLE_SUMMARY_JSON,
} from '../customers/vehicles/vehicles.repository.js';
import { createUnreachableReasonSql } from '../notifications/reachability.repository.js';
import { ACTIVE_STATUSES } from './booking-rules.js';
import type { Booking, BookingQuery, OwnBooking } from './bookings.schemas.js';
import { createEndsAfterSql } from './schedule.repository.js';
import type { BookingInterval } from './slots/duration-rules.js';

/** Uses literals, because the partial index `bookings_quote_key` does not match a parameter. */
export const IS_BOOKING_ACTIVE = `bookings.status IN ('${ACTIVE_STATUSES.join("', '")}')`;

/** What a caller without a session entered. An SMS code proved `phone`. */
export interface Guest extends Pick<Booking, 'vehicle'> {
  name: string;
  phone: string;
}

export interface BookingRow extends Booking, OwnBooking, BookingInterval {
  /** Staff confirmed it although no bay was free. */
  isOverbooked: boolean;
  isModelAmbiguous: boolean;
  garageId: string;
  countryCode: string;
  /** The account that sees the booking, if any. */
  ownerUserId: string | null;
  guest: Guest | null;
  guestToken: string | null;
  /** The tracking token of `quoteId`. */
  quoteToken: string | null;
  /** `locationAddress` with the town and postcode. */
  directionsAddress: string;
}

export type BookingState = Pick<Booking, 'status'> & BookingInterval;

type NewBooking = BookingState &
  Pick<BookingRow, 'garageId' | 'locationId' | 'customerId' | 'vehicleId' | 'isOverbooked'> &
  Partial<Pick<BookingRow, 'serviceId' | 'note' | 'guest' | 'guestToken' | 'quoteId'>>;

export const SELECT_BOOKING_ROWS = `
  SELECT bookings.*, starts_at AS start, ends_at AS end,
    CASE WHEN vehicles.id IS NULL THEN (guest -> 'vehicle')::json ELSE ${VEHICLE_SUMMARY_JSON} END
      AS vehicle,
    ${IS_MODEL_AMBIGUOUS},
    coalesce(customers.name, guest ->> 'name') AS customer_name,
    CASE WHEN customers.id IS NULL THEN guest ->> 'phone' ELSE customers.phone END AS customer_phone,
    is_phone_unconfirmed IS TRUE AS is_phone_unconfirmed,
    customers.alternate_phone AS customer_alternate_phone,
    ${createUnreachableReasonSql(RECORD_OWNER_ID)},
    locations.name AS location_name, locations.address AS location_address,
    ${FULL_LOCATION_ADDRESS} AS directions_address,
    locations.phone AS location_phone, locations.time_zone, locations.country_code,
    ${OWNER_VEHICLE_ID} AS owner_vehicle_id,
    (SELECT name FROM garages WHERE id = bookings.garage_id) AS garage_name,
    is_location_bookable(bookings.location_id),
    (SELECT name FROM services WHERE id = bookings.service_id) AS service_name,
    (SELECT id FROM jobs WHERE booking_id = bookings.id) AS job_id,
    (SELECT tracking_token FROM jobs
     WHERE id = bookings.quote_id AND customer_id = bookings.customer_id) AS quote_token,
    ${RECORD_OWNER_ID} AS owner_user_id
  FROM bookings
  LEFT JOIN vehicles ON vehicles.id = bookings.vehicle_id
  LEFT JOIN customers ON customers.id = bookings.customer_id
  JOIN locations ON locations.id = bookings.location_id`;

export async function insertBooking(
  client: DatabaseClient,
  booking: NewBooking,
  remindAt: Date | null,
): Promise<BookingRow> {
  const { status, start, end, garageId, locationId, customerId, vehicleId, serviceId, note } =
    booking;
  const row = await client.queryOptionalRow<{ id: string }>(
    `INSERT INTO bookings (status, starts_at, ends_at, remind_at,
       garage_id, location_id, customer_id, vehicle_id, service_id, note, duration_minutes,
       guest, guest_token, quote_id, is_overbooked)
     SELECT $1::text, $2::timestamptz, $3, $4, $5::uuid, $6, $7, $8, $9::uuid, $10, $11, $12, $13,
       $14, $15
     WHERE $9 IS NULL
       OR EXISTS (SELECT FROM services WHERE id = $9 AND garage_id = $5 AND NOT is_archived)
     RETURNING id`,
    [
      status,
      start,
      end,
      remindAt,
      garageId,
      locationId,
      customerId,
      vehicleId,
      serviceId,
      note,
      booking.durationMinutes,
      booking.guest,
      booking.guestToken,
      booking.quoteId,
      booking.isOverbooked,
    ],
  );
  const { id } = requireFound(row, 'service', { serviceId: String(serviceId) });
  return client.queryRow(`${SELECT_BOOKING_ROWS} WHERE bookings.id = $1`, [id]);
}

export async function updateBooking(
  client: DatabaseClient,
  { id, status, start, end, durationMinutes, isOverbooked }: BookingRow,
  remindAt: Date | null,
): Promise<void> {
  await client.executeStatement(
    `UPDATE bookings SET status = $1, starts_at = $2, ends_at = $3, remind_at = $4,
       duration_minutes = $6, is_overbooked = $7
     WHERE id = $5`,
    [status, start, end, remindAt, id, durationMinutes, isOverbooked],
  );
}

export async function updateBookingVehicle(
  client: DatabaseClient,
  bookingId: string,
  vehicleId: string,
): Promise<void> {
  await client.executeStatement('UPDATE bookings SET vehicle_id = $2 WHERE id = $1', [
    bookingId,
    vehicleId,
  ]);
}

/** Clears and returns the due reminders in one statement, so only one process receives each. */
export async function claimDueReminders(client: DatabaseClient, now: Date): Promise<BookingRow[]> {
  return client.queryRows(
    `WITH bookings AS (
       UPDATE bookings SET remind_at = NULL
       WHERE id = ANY (ARRAY(
         SELECT id FROM bookings WHERE remind_at <= $1 FOR NO KEY UPDATE SKIP LOCKED))
       RETURNING *
     )
     ${SELECT_BOOKING_ROWS}
     WHERE starts_at > $1`,
    [now],
  );
}

/** Declines and returns the requests whose `start` is at or before `cutoff`. */
export function declineExpiredRequests(
  client: DatabaseClient,
  cutoff: Date,
): Promise<BookingRow[]> {
  return client.queryRows(
    `WITH bookings AS (
       UPDATE bookings SET status = 'declined'
       WHERE id = ANY (ARRAY(
         SELECT id FROM bookings WHERE status = 'requested' AND starts_at <= $1
         FOR NO KEY UPDATE SKIP LOCKED))
       RETURNING *
     )
     ${SELECT_BOOKING_ROWS}`,
    [cutoff],
  );
}

export function findBooking(
  client: DatabaseClient,
  locationIds: string[],
  bookingId: string,
): Promise<BookingRow | undefined> {
  return client.queryOptionalRow(
    `${SELECT_BOOKING_ROWS} WHERE bookings.id = $2 AND location_id = ANY ($1)`,
    [locationIds, bookingId],
  );
}

export async function requireBooking(
  client: DatabaseClient,
  locationIds: string[],
  bookingId: string,
): Promise<BookingRow> {
  return requireFound(await findBooking(client, locationIds, bookingId), 'booking', { bookingId });
}

export function listBookings(
  client: DatabaseClient,
  locationIds: string[],
  { date, status, cursor, limit }: BookingQuery,
): Promise<BookingRow[]> {
  return client.queryRows(
    `WITH bookings AS (
       SELECT page.*
       FROM locations, LATERAL (
         SELECT * FROM bookings
         WHERE location_id = locations.id
           AND ($2::date IS NULL OR (${createEndsAfterSql('SELECT to_instant(time_zone, $2::date)')}
             AND starts_at < (SELECT to_instant(time_zone, $2::date + 1))))
           AND ($3::text IS NULL OR status = $3)
           AND ($4::timestamptz IS NULL OR (starts_at, id) > ($4, $5))
         ORDER BY starts_at, id
         LIMIT $6
       ) AS page
       WHERE locations.id = ANY ($1)
       ORDER BY starts_at, page.id
       LIMIT $6
     )
     ${SELECT_BOOKING_ROWS}
     ORDER BY starts_at, bookings.id`,
    [locationIds, date, status, cursor?.start, cursor?.id, limit + 1],
  );
}

export function listFutureLocationBookings(
  client: DatabaseClient,
  locationIds: string[],
  now: Date,
): Promise<BookingRow[]> {
  return client.queryRows(
    `${SELECT_BOOKING_ROWS} WHERE bookings.location_id = ANY ($1) AND starts_at > $2`,
    [locationIds, now],
  );
}
