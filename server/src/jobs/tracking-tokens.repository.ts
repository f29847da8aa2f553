import type { DatabaseClient } from '../common/database/database-client.js';
import { IS_SENT_QUOTE, JOB_ROW_COLUMNS, type JobRow } from './jobs.repository.js';

/** `lastActivityAt` is the latest of the last stage change, the last SMS and a quote's dates. */
export function findJobByTrackingToken(
  client: DatabaseClient,
  token: string,
): Promise<{ id: string; isOpen: boolean; lastActivityAt: string } | undefined> {
  return client.queryOptionalRow(
    {
      name: 'find_job_by_tracking_token',
      text: `SELECT id, is_open, greatest(stage_changed_at, expiry_date, (
         SELECT max(ends_at) FROM bookings WHERE quote_id = jobs.id
       ), (
         SELECT max(created_at) FROM notifications
         WHERE ref_id = jobs.id AND channel = 'sms' AND kind NOT IN ('service_due', 'declined_work')
       )) AS last_activity_at
       FROM jobs WHERE tracking_token = $1`,
    },
    [token],
  );
}

export async function listCustomerJobIds(
  client: DatabaseClient,
  customerId: string,
): Promise<string[]> {
  const jobs = await client.queryRows<{ id: string }>(
    'SELECT id FROM jobs WHERE customer_id = $1',
    [customerId],
  );
  return jobs.map((job) => job.id);
}

/** Returns the open jobs, and the jobs and sent quotes whose delivery or expiry is after `cutoff`. */
export function listRecentCustomerJobs(
  client: DatabaseClient,
  customerId: string,
  cutoff: Date,
): Promise<JobRow[]> {
  return client.queryRows(
    `SELECT ${JOB_ROW_COLUMNS} FROM jobs
     WHERE customer_id = $1 AND (is_open OR delivered_at > $2
       OR (${IS_SENT_QUOTE} AND expiry_date > $2))
     ORDER BY sequence_number`,
    [customerId, cutoff],
  );
}

export async function updateTrackingToken(
  client: DatabaseClient,
  jobId: string,
  token: string,
): Promise<void> {
  await client.executeStatement('UPDATE jobs SET tracking_token = $2 WHERE id = $1', [
    jobId,
    token,
  ]);
}
