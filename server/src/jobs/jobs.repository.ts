import type { DatabaseClient } from '../common/database/database-client.js';
import { publishChange } from '../common/live-events/live-events.repository.js';
import { VEHICLE_SUMMARY_JSON } from '../customers/vehicles/vehicles.repository.js';
import type { Totals } from '../pricing/money.js';
import type { JobSummary } from './jobs.schemas.js';
import type { Stage } from './stage-rules.js';
import type { CountableLine } from './work/approval-rules.js';
import { COUNTABLE_LINES_JSON } from './work/line-items.repository.js';

export interface JobRow extends Omit<JobSummary, 'total'> {
  taxRatePct: number;
  lineAmounts: CountableLine[];
  invoice: (JobSummary['invoice'] & Totals) | null;
  pendingEstimateTotal: number | null;
  sequenceNumber: number;
  garageId: string;
  garageName: string;
  locationAddress: string;
  locationPhone: string | null;
  customerPhone: string;
  /** The account that follows the job through its linked vehicle. */
  ownerUserId: string | null;
  ownerVehicleId: string | null;
  trackingToken: string;
}

type NewJob = Pick<
  JobRow,
  | 'garageId'
  | 'sequenceNumber'
  | 'locationId'
  | 'customerId'
  | 'vehicleId'
  | 'odometerIn'
  | 'odometerUnit'
  | 'complaint'
  | 'trackingToken'
> & { bookingId?: string };

/** Selects `JobRow`s from `jobs`, which is the table or a common table expression of that name. */
export const SELECT_JOB_ROWS = `
  SELECT jobs.id, jobs.garage_id, jobs.sequence_number, jobs.number, jobs.location_id,
    jobs.customer_id, jobs.vehicle_id, jobs.booking_id, jobs.mechanic_id, jobs.odometer_in,
    jobs.odometer_unit, jobs.complaint, jobs.stage, jobs.is_open, jobs.is_waiting_for_parts,
    jobs.tracking_token, jobs.promised_at, jobs.created_at, jobs.stage_changed_at, jobs.delivered_at,
    ${VEHICLE_SUMMARY_JSON} AS vehicle, vehicles.linked_vehicle_id AS owner_vehicle_id,
    customers.name AS customer_name, customers.phone AS customer_phone,
    locations.name AS location_name, locations.address AS location_address,
    locations.phone AS location_phone, locations.time_zone,
    garages.name AS garage_name, garages.currency,
    coalesce(jobs.fixed_tax_rate_pct, garages.tax_rate_pct) AS tax_rate_pct,
    (SELECT ${COUNTABLE_LINES_JSON} FROM line_items WHERE job_id = jobs.id) AS line_amounts,
    (SELECT status FROM estimates WHERE job_id = jobs.id ORDER BY version DESC LIMIT 1)
      AS estimate_status,
    (SELECT total FROM estimates WHERE job_id = jobs.id AND status = 'sent')
      AS pending_estimate_total,
    (SELECT json_build_object(
       'id', id, 'number', number, 'status', status, 'total', total, 'paid', paid, 'balance', balance,
       'subtotal', subtotal, 'taxRatePct', tax_rate_pct, 'tax', tax)
     FROM invoices WHERE job_id = jobs.id AND voided_at IS NULL) AS invoice,
    (SELECT json_build_object(
       'staff', count(*) FILTER (WHERE sender = 'customer'),
       'customer', count(*) FILTER (WHERE sender = 'staff'))
     FROM messages WHERE job_id = jobs.id AND NOT is_read) AS unread_message_count,
    (SELECT coalesce((SELECT name FROM users WHERE id = user_id), former_name)
     FROM staff_members WHERE id = jobs.mechanic_id) AS mechanic_name,
    (SELECT owner_user_id FROM vehicles AS linked WHERE linked.id = vehicles.linked_vehicle_id)
  FROM jobs
  JOIN vehicles ON vehicles.id = jobs.vehicle_id
  JOIN garages ON garages.id = jobs.garage_id
  JOIN customers ON customers.id = jobs.customer_id
  JOIN locations ON locations.id = jobs.location_id`;

/** Has no scope filter: the caller has already established access to `jobId`. */
export function getJob(client: DatabaseClient, jobId: string): Promise<JobRow> {
  return client.queryRow({ name: 'get_job', text: `${SELECT_JOB_ROWS} WHERE jobs.id = $1` }, [
    jobId,
  ]);
}

export function findJob(
  client: DatabaseClient,
  locationIds: string[],
  jobId: string,
): Promise<JobRow | undefined> {
  return client.queryOptionalRow(
    {
      name: 'find_job',
      text: `${SELECT_JOB_ROWS} WHERE jobs.id = $2 AND jobs.location_id = ANY ($1)`,
    },
    [locationIds, jobId],
  );
}

/**
 * Every write to a job or its child rows takes this lock first, which serializes them. The row is
 * read by a second statement, whose snapshot includes the previous lock holder's child rows.
 */
export async function lockJob(
  client: DatabaseClient,
  locationIds: string[],
  jobId: string,
): Promise<JobRow | undefined> {
  const rowCount = await client.executeStatement(
    'SELECT FROM jobs WHERE id = $2 AND location_id = ANY ($1) FOR NO KEY UPDATE',
    [locationIds, jobId],
  );
  return rowCount === 0 ? undefined : getJob(client, jobId);
}

/** `lockJob` for a caller that checks access itself. */
export async function lockJobById(client: DatabaseClient, jobId: string): Promise<JobRow> {
  await client.executeStatement('SELECT FROM jobs WHERE id = $1 FOR NO KEY UPDATE', [jobId]);
  return getJob(client, jobId);
}

export async function insertJob(client: DatabaseClient, job: NewJob, now: Date): Promise<JobRow> {
  const { id } = await client.queryRow<{ id: string }>(
    `INSERT INTO jobs (garage_id, sequence_number, location_id, customer_id, vehicle_id,
       odometer_in, odometer_unit, complaint, tracking_token, created_at, stage_changed_at,
       booking_id)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $10, $11)
     RETURNING id`,
    [
      job.garageId,
      job.sequenceNumber,
      job.locationId,
      job.customerId,
      job.vehicleId,
      job.odometerIn,
      job.odometerUnit,
      job.complaint,
      job.trackingToken,
      now,
      job.bookingId,
    ],
  );
  return getJob(client, id);
}

export async function updateJob(client: DatabaseClient, job: JobRow): Promise<void> {
  await client.executeStatement(
    `UPDATE jobs SET complaint = $2, mechanic_id = $3, promised_at = $4, is_waiting_for_parts = $5
     WHERE id = $1`,
    [job.id, job.complaint, job.mechanicId, job.promisedAt, job.isWaitingForParts],
  );
}

export async function fixJobTaxRate(client: DatabaseClient, job: JobRow): Promise<void> {
  await client.executeStatement('UPDATE jobs SET fixed_tax_rate_pct = $2 WHERE id = $1', [
    job.id,
    job.taxRatePct,
  ]);
}

/**
 * A job that is ready or closed no longer waits for parts. A reopened job keeps its mechanic only
 * if that member still works at its location.
 */
export async function updateJobStage(
  client: DatabaseClient,
  jobId: string,
  stage: Stage,
  now: Date,
): Promise<void> {
  await client.executeStatement(
    `UPDATE jobs SET stage = $2, stage_changed_at = $3,
       is_waiting_for_parts = is_waiting_for_parts AND $2::job_stage < 'ready',
       mechanic_id = CASE WHEN is_open THEN mechanic_id ELSE (
         SELECT id FROM staff_scopes WHERE id = mechanic_id AND location_id = ANY (location_ids)
       ) END
     WHERE id = $1`,
    [jobId, stage, now],
  );
}

/** Tells the location's staff, the owner and open tracking pages to refetch the job. */
export function publishJobChange(client: DatabaseClient, job: JobRow): Promise<void> {
  return publishChange(client, 'job', job.id, [job.locationId, job.ownerUserId, job.id]);
}
