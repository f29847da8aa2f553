import {
  type AuditedValues,
  type Change,
  listFieldChanges,
} from '../../common/audit/audit-rules.js';
import type { Payment } from '../../jobs/job-payments.schemas.js';
import { type Allocation, sumAmounts } from '../ledger/allocation-rules.js';

type AllocatedPayment = AuditedValues &
  Pick<Payment, 'kind'> & { customerId: string; allocations: Allocation[] };

function getJobShare(payment: AllocatedPayment, jobId: string | null): AuditedValues {
  const allocations = payment.allocations.filter((row) => (row.jobId ?? null) === jobId);
  return { ...payment, amount: sumAmounts(allocations) };
}

/**
 * Returns one change for each affected job, and one for the customer's credit. Each has only its own
 * share as `amount`, because a payment can cover jobs of several locations.
 */
export function listCorrectionChanges(
  previousPayment: AllocatedPayment,
  payment: AllocatedPayment,
  reason: string | null,
): Change[] {
  const allocations = [...previousPayment.allocations, ...payment.allocations];
  return [...new Set(allocations.map(({ jobId }) => jobId ?? null))]
    .map((jobId) => ({
      entity: payment.kind,
      jobId,
      customerId: jobId ? null : payment.customerId,
      before: getJobShare(previousPayment, jobId),
      after: getJobShare(payment, jobId),
    }))
    .filter((change) => listFieldChanges(change).length > 0)
    .map((change) => ({ ...change, after: { ...change.after, reason } }));
}
