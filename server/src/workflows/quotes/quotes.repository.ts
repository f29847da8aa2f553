import type { DatabaseClient } from '../../common/database/database-client.js';
import { bindParameters } from '../../common/database/named-parameters.js';
import {
  type CheckedInJob,
  JOB_ROW_COLUMNS,
  type JobRow,
  type NewJob,
  publishJobChange,
} from '../../jobs/jobs.repository.js';
import type { QuoteState } from '../../jobs/quotes/quote-state.schemas.js';

type NewQuote = Omit<NewJob, 'sequenceNumber' | 'vehicleId' | 'odometerIn'> &
  Pick<JobRow, 'vehicleId'> &
  Pick<QuoteState, 'vehicleDescription' | 'expiryDate'> & { quoteNumber: number };

export function insertQuote(client: DatabaseClient, quote: NewQuote, now: Date): Promise<JobRow> {
  const sql = `INSERT INTO jobs (garage_id, quote_number, location_id, customer_id, vehicle_id,
      vehicle_description, odometer_in, odometer_unit, complaint, expiry_date, tracking_token,
      created_at, stage_changed_at)
    VALUES ($garageId, $quoteNumber, $locationId, $customerId, $vehicleId,
      $vehicleDescription, 0, $odometerUnit, $complaint, $expiryDate, $trackingToken, $now, $now)
    RETURNING ${JOB_ROW_COLUMNS}`;
  return client.queryRow(...bindParameters(sql, { ...quote, now }));
}

/** Detaches the bookings of a previous customer, and publishes the change. */
export async function updateQuote(
  client: DatabaseClient,
  quote: JobRow & QuoteState,
): Promise<void> {
  const sql = `WITH detached AS (
      UPDATE bookings SET quote_id = NULL WHERE quote_id = $id AND customer_id <> $customerId
    )
    UPDATE jobs SET complaint = $complaint, expiry_date = $expiryDate, customer_id = $customerId,
      vehicle_id = $vehicleId, vehicle_description = $vehicleDescription, lost_reason = $lostReason
    WHERE id = $id`;
  await client.executeStatement(...bindParameters(sql, { ...quote }));
  await publishJobChange(client, quote);
}

/** Resets `created_at`, from which reports measure a job, and detaches the quote's bookings. */
export function convertQuoteToJob(
  client: DatabaseClient,
  quoteId: string,
  { bookingId, ...job }: NewJob,
  now: Date,
): Promise<CheckedInJob> {
  const sql = `WITH detached AS (UPDATE bookings SET quote_id = NULL WHERE quote_id = $quoteId)
    UPDATE jobs SET sequence_number = $sequenceNumber, vehicle_id = $vehicleId,
      odometer_in = $odometerIn, odometer_unit = $odometerUnit, complaint = $complaint,
      booking_id = $bookingId, expiry_date = NULL, created_at = $now
    WHERE id = $quoteId
    RETURNING ${JOB_ROW_COLUMNS}`;
  return client.queryRow(...bindParameters(sql, { ...job, bookingId, quoteId, now }));
}

export async function markLocationQuotesLost(
  client: DatabaseClient,
  locationIds: string[],
  reason: string,
): Promise<void> {
  await client.executeStatement(
    `UPDATE jobs SET lost_reason = $2
     WHERE id = ANY (ARRAY(
       SELECT id FROM jobs WHERE location_id = ANY ($1) AND is_quote AND lost_reason IS NULL
       ORDER BY id FOR NO KEY UPDATE))`,
    [locationIds, reason],
  );
}
