import { recordChange } from '../../common/audit/audit.repository.js';
import type { DatabaseClient } from '../../common/database/database-client.js';
import { ApiError } from '../../common/errors/api-error.js';
import type { JobRow } from '../../jobs/jobs.repository.js';
import { CREDIT_TARGET, sumAmounts } from './allocation-rules.js';
import { moveAllocations } from './allocation-writer.js';
import { listDepositAllocations } from './allocations.repository.js';
import { transferAllocations } from './ledger-transfers.repository.js';

/** Moves the deposits to the new `job.customerId`, or leaves them as the previous one's credit. */
export async function reassignDeposits(
  client: DatabaseClient,
  job: JobRow,
  shouldMoveDeposits: boolean | undefined,
): Promise<void> {
  const deposits = await listDepositAllocations(client, job.id);
  if (deposits.length > 0 && shouldMoveDeposits === undefined) {
    throw new ApiError(
      'JOB_HAS_DEPOSITS',
      `jobId ${job.id} has depositTotal ${sumAmounts(deposits)}. Set shouldMoveDeposits.`,
    );
  }
  if (deposits.length > 0 && !shouldMoveDeposits) {
    const before = { amount: sumAmounts(deposits) };
    await recordChange(client, { entity: 'deposit', jobId: job.id, before });
  }
  await (shouldMoveDeposits
    ? transferAllocations(client, deposits, job.customerId)
    : moveAllocations(client, deposits, CREDIT_TARGET));
}
