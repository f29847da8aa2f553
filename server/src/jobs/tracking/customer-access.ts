import type { DatabaseClient } from '../../common/database/database-client.js';
import { ApiError, requireFound } from '../../common/errors/api-error.js';
import { findOwnJob } from '../../customer-portal/jobs/customer-jobs.repository.js';
import { getJob, type JobRow, lockJobById } from '../jobs.repository.js';

/** The token that the caller sent, and the job that it resolved to. */
export interface TrackingAccess {
  jobId: string;
  trackingToken: string;
}

export type CustomerAccess = TrackingAccess | { jobId: string; ownerUserId: string };

function requireCustomerAccess(job: JobRow, access: CustomerAccess): JobRow {
  const hasAccess =
    'ownerUserId' in access
      ? job.ownerUserId === access.ownerUserId
      : job.trackingToken === access.trackingToken;
  if (!hasAccess) {
    throw new ApiError('NOT_FOUND', 'Job not found');
  }
  return job;
}

export async function requireCustomerJob(
  client: DatabaseClient,
  access: CustomerAccess,
): Promise<JobRow> {
  return 'ownerUserId' in access
    ? requireFound(await findOwnJob(client, access.ownerUserId, access.jobId), 'Job')
    : requireCustomerAccess(await getJob(client, access.jobId), access);
}

/** Checks `access` again under the lock, because a concurrent phone correction can revoke it. */
export async function lockCustomerJob(
  client: DatabaseClient,
  access: CustomerAccess,
): Promise<JobRow> {
  const { id: jobId } = await requireCustomerJob(client, access);
  return requireCustomerAccess(await lockJobById(client, jobId), access);
}
