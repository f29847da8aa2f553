import type { Staff } from '../common/access/session.js';
import type { DatabaseClient } from '../common/database/database-client.js';
import { ApiError, requireFound } from '../common/errors/api-error.js';
import { type JobRow, lockJob } from './jobs.repository.js';

/** A non-void invoice locks the job's lines and estimates. */
export function rejectInvoicedJob({ number, invoice }: JobRow): void {
  if (invoice) {
    throw new ApiError('JOB_INVOICED', `Job ${number} has the non-void invoice ${invoice.number}`);
  }
}

export async function lockEditableJob(
  client: DatabaseClient,
  staff: Staff,
  jobId: string,
): Promise<JobRow> {
  const job = requireFound(await lockJob(client, staff.locationIds, jobId), 'Job');
  rejectInvoicedJob(job);
  return job;
}

/** The jobs whose estimates a staff member, an owner or a tracking link can answer. */
export type EstimateScope = Staff | { ownerUserId: string } | { trackingToken: string };

function isJobInScope(job: JobRow, scope: EstimateScope): boolean {
  if ('locationIds' in scope) {
    return scope.locationIds.includes(job.locationId);
  }
  return 'ownerUserId' in scope
    ? job.ownerUserId === scope.ownerUserId
    : job.trackingToken === scope.trackingToken;
}

export function requireEstimateAccess(job: JobRow, scope: EstimateScope): void {
  if (!isJobInScope(job, scope)) {
    throw new ApiError('NOT_FOUND', 'Estimate not found');
  }
}
