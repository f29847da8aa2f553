import type { DatabaseClient } from '../common/database/database-client.js';
import { publishChange } from '../common/live-events/live-events.repository.js';
import { RECORD_OWNER_ID } from '../customers/linking/record-visibility.repository.js';
import type { JobSummary } from './jobs.schemas.js';
import { shouldClearWaitingForParts } from './stage-rules.js';

/** The columns of `jobs`, and the owner that the access check needs. */
export interface JobRow extends Pick<
  JobSummary,
  | 'id'
  | 'number'
  | 'locationId'
  | 'customerId'
  | 'vehicleId'
  | 'bookingId'
  | 'mechanicId'
  | 'odometerIn'
  | 'odometerUnit'
  | 'complaint'
  | 'stage'
  | 'isOpen'
  | 'isWaitingForParts'
  | 'promisedAt'
  | 'createdAt'
  | 'stageChangedAt'
  | 'deliveredAt'
> {
  garageId: string;
  /** Null exactly if `isQuote` is true. */
  sequenceNumber: number | null;
  isQuote: boolean;
  trackingToken: string;
  workDone: string | null;
  purchaseOrder: string | null;
  /** The customer's account. Can predate a lock wait: notifications use `getJobParties`. */
  ownerUserId: string | null;
}

export interface AccessibleJob extends JobRow {
  /** Can predate a lock wait. */
  hasPendingEstimate: boolean;
}

/** A row that is not a quote. */
export interface CheckedInJob extends JobRow {
  vehicleId: string;
}

/** A job is in the scope if it matches the field that is set. */
export interface JobScope {
  locationIds?: string[];
  trackingToken?: string;
  ownerUserId?: string;
}

export type NewJob = Pick<
  CheckedInJob,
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

export const JOB_COLUMNS = `jobs.id, jobs.garage_id, jobs.sequence_number, jobs.number, jobs.location_id,
  jobs.customer_id, jobs.vehicle_id, jobs.booking_id, jobs.mechanic_id, jobs.odometer_in,
  jobs.odometer_unit, jobs.complaint, jobs.stage, jobs.is_open, jobs.is_waiting_for_parts,
  jobs.tracking_token, jobs.promised_at, jobs.created_at, jobs.stage_changed_at, jobs.delivered_at,
  jobs.work_done, jobs.purchase_order, jobs.is_quote`;

/** A condition on `jobs`: a quote that has an estimate and is not lost. */
export const IS_SENT_QUOTE = `jobs.is_quote AND jobs.lost_reason IS NULL
  AND EXISTS (SELECT FROM estimates WHERE job_id = jobs.id OFFSET 0)`;

export const JOB_OWNER_ID = `(SELECT ${RECORD_OWNER_ID} FROM customers
  LEFT JOIN vehicles ON vehicles.id = jobs.vehicle_id WHERE customers.id = jobs.customer_id)`;
export const JOB_ROW_COLUMNS = `${JOB_COLUMNS}, ${JOB_OWNER_ID} AS owner_user_id`;

/** The parameters are the job's ID and the fields of `JobScope`. */
export const IS_JOB_IN_SCOPE = `jobs.id = $1
  AND (jobs.location_id = ANY ($2) OR jobs.tracking_token = $3 OR ${JOB_OWNER_ID} = $4)`;
const SELECT_JOB_IN_SCOPE = `SELECT ${JOB_ROW_COLUMNS},
    EXISTS (SELECT FROM estimates WHERE job_id = jobs.id AND status = 'sent') AS has_pending_estimate
  FROM jobs WHERE ${IS_JOB_IN_SCOPE}`;

/** Has no scope filter: the caller has already established access to `jobId`. */
export function getJob(client: DatabaseClient, jobId: string): Promise<JobRow> {
  return client.queryRow(
    { name: 'get_job', text: `SELECT ${JOB_ROW_COLUMNS} FROM jobs WHERE id = $1` },
    [jobId],
  );
}

export function findJobInScope(
  client: DatabaseClient,
  { locationIds, trackingToken, ownerUserId }: JobScope,
  jobId: string,
  shouldLock: boolean,
): Promise<AccessibleJob | undefined> {
  const statement = shouldLock
    ? { name: 'lock_job', text: `${SELECT_JOB_IN_SCOPE} FOR NO KEY UPDATE` }
    : { name: 'find_job', text: SELECT_JOB_IN_SCOPE };
  return client.queryOptionalRow(statement, [jobId, locationIds, trackingToken, ownerUserId]);
}

export function insertJob(client: DatabaseClient, job: NewJob, now: Date): Promise<CheckedInJob> {
  return client.queryRow(
    {
      name: 'insert_job',
      text: `INSERT INTO jobs (garage_id, sequence_number, location_id, customer_id, vehicle_id,
         odometer_in, odometer_unit, complaint, tracking_token, created_at, stage_changed_at,
         booking_id)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $10, $11)
       RETURNING ${JOB_ROW_COLUMNS}`,
    },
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
}

export async function updateJob(client: DatabaseClient, job: JobRow): Promise<void> {
  await client.executeStatement(
    {
      name: 'update_job',
      text: `UPDATE jobs SET complaint = $2, mechanic_id = $3, promised_at = $4, is_waiting_for_parts = $5,
         work_done = $6, purchase_order = $7
       WHERE id = $1`,
    },
    [
      job.id,
      job.complaint,
      job.mechanicId,
      job.promisedAt,
      job.isWaitingForParts,
      job.workDone,
      job.purchaseOrder,
    ],
  );
}

/** A change of `customer_id` clears `booking_id`, because a booking keeps its own customer. */
export async function updateJobIntake(client: DatabaseClient, job: JobRow): Promise<void> {
  await client.executeStatement(
    `UPDATE jobs SET customer_id = $2, vehicle_id = $3, odometer_in = $4, odometer_unit = $5,
       booking_id = CASE WHEN customer_id = $2 THEN booking_id END
     WHERE id = $1`,
    [job.id, job.customerId, job.vehicleId, job.odometerIn, job.odometerUnit],
  );
}

/** Publishes the change. A job that is ready or closed does not start waiting. */
export async function setWaitingForParts(
  client: DatabaseClient,
  job: JobRow,
  isWaiting: boolean,
): Promise<void> {
  await client.executeStatement('UPDATE jobs SET is_waiting_for_parts = $2 WHERE id = $1', [
    job.id,
    isWaiting && !shouldClearWaitingForParts(job.stage),
  ]);
  await publishJobChange(client, job);
}

/** Publishes a `job` event to the topics of the location, the owner and the job. */
export function publishJobChange(client: DatabaseClient, job: JobRow): Promise<void> {
  return publishChange(client, 'job', job.id, [job.locationId, job.ownerUserId, job.id]);
}
