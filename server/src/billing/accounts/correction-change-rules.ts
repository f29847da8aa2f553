import type { AuditedValues, Change } from '../../common/audit/audit-rules.js';
import type { Payment } from '../../jobs/job-payments.schemas.js';
import type { AllocationTarget } from '../ledger/allocation-rules.js';

/** Returns one change for each job of `allocations`, or one for the customer if they have no job. */
export function listCorrectionChanges(
  before: AuditedValues & Pick<Payment, 'kind'> & { customerId: string },
  after: AuditedValues,
  allocations: AllocationTarget[],
): Change[] {
  const change = { entity: before.kind, before, after };
  const jobIds = [...new Set(allocations.flatMap(({ jobId }) => jobId ?? []))];
  return jobIds.length > 0
    ? jobIds.map((jobId) => ({ ...change, jobId }))
    : [{ ...change, customerId: before.customerId }];
}
