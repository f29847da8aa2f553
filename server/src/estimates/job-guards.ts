import { ApiError } from '../common/errors/api-error.js';
import type { JobRow } from '../jobs/jobs.repository.js';

/** A non-void invoice locks the job's lines and estimates. */
export function rejectInvoicedJob({ number, invoice }: JobRow): void {
  if (invoice) {
    throw new ApiError('JOB_INVOICED', `Job ${number} has the non-void invoice ${invoice.number}`);
  }
}
