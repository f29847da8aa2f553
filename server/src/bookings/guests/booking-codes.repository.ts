import type { DatabaseClient } from '../../common/database/database-client.js';
import type { StoredCode } from '../../common/one-time-codes.js';

export interface BookingCodeKey {
  locationId: string;
  phone: string;
}

/** The row gets a new ID, so that a pending send task for the previous code finds nothing. */
export async function replaceBookingCode(
  client: DatabaseClient,
  { locationId, phone }: BookingCodeKey,
  expiresAt: Date,
): Promise<string> {
  const { id } = await client.queryRow<{ id: string }>(
    `INSERT INTO booking_codes (location_id, phone, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (location_id, phone) DO UPDATE SET
       id = excluded.id, expires_at = $3, code_hash = NULL, attempt_count = 0, is_consumed = false
     RETURNING id`,
    [locationId, phone, expiresAt],
  );
  return id;
}

export function setBookingCodeHash(
  client: DatabaseClient,
  codeId: string,
  codeHash: string,
): Promise<{ phone: string } | undefined> {
  return client.queryOptionalRow(
    `UPDATE booking_codes SET code_hash = $2
     WHERE id = $1 AND expires_at > $3 AND NOT is_consumed
     RETURNING phone`,
    [codeId, codeHash, client.clock.getCurrentTime()],
  );
}

/** Also returns a consumed code, so that a repeated request reaches its stored response. */
export function recordBookingCodeAttempt(
  client: DatabaseClient,
  { locationId, phone }: BookingCodeKey,
  now: Date,
): Promise<(StoredCode & { id: string }) | undefined> {
  return client.queryOptionalRow(
    `UPDATE booking_codes SET attempt_count = attempt_count + 1
     WHERE location_id = $1 AND phone = $2 AND expires_at > $3
     RETURNING id, code_hash, attempt_count`,
    [locationId, phone, now],
  );
}

/** Returns false if `codeId` was already consumed or replaced. */
export async function consumeBookingCode(client: DatabaseClient, codeId: string): Promise<boolean> {
  const row = await client.queryOptionalRow(
    'UPDATE booking_codes SET is_consumed = true WHERE id = $1 AND NOT is_consumed RETURNING id',
    [codeId],
  );
  return row !== undefined;
}

export async function deleteExpiredBookingCodes(client: DatabaseClient, now: Date): Promise<void> {
  await client.executeStatement('DELETE FROM booking_codes WHERE expires_at <= $1', [now]);
}
