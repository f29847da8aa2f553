import { ApiError } from '../common/errors/api-error.js';
import type { JobRow } from '../jobs/jobs.repository.js';

/** A non-void invoice locks the job's lines and estimates. */
export function rejectInvoicedJob({ number, invoice }: JobRow): void {
  if (invoice) {
    throw new ApiError('JOB_INVOICED', `Job ${number} has the non-void invoice ${invoice.number}`);
  }
}

/** The jobs whose estimates a staff member, an owner or a tracking link can answer. */
export type EstimateScope =
  { locationIds: string[] } | { ownerUserId: string } | { trackedJobId: string };

function isJobInScope(job: JobRow, scope: EstimateScope): boolean {
  if ('locationIds' in scope) {
    return scope.locationIds.includes(job.locationId);
  }
  return 'ownerUserId' in scope
    ? job.ownerUserId === scope.ownerUserId
    : job.id === scope.trackedJobId;
}

export function requireEstimateAccess(job: JobRow, scope: EstimateScope): void {
  if (!isJobInScope(job, scope)) {
    throw new ApiError('NOT_FOUND', 'Estimate not found');
  }
}
