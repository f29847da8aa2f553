import { lockJobLedger } from '../../../billing/ledger/ledger-access.js';
import type { Staff } from '../../../common/access/session.js';
import type { DatabaseClient } from '../../../common/database/database-client.js';
import { requireFound } from '../../../common/errors/api-error.js';
import type { JobRow } from '../../../jobs/jobs.repository.js';
import { findPartOrder, lockPartOrderRow } from './part-orders.repository.js';
import type { PartOrderRow } from './part-orders.schemas.js';

/** Locks the customer and job of the order, which guard its line and invoice, and then the order. */
export async function lockPartOrder(
  client: DatabaseClient,
  staff: Staff,
  partOrderId: string,
): Promise<{ order: PartOrderRow; job: JobRow | null }> {
  const loadOrder = async (): Promise<PartOrderRow> =>
    requireFound(await findPartOrder(client, staff.locationIds, partOrderId), 'part order', {
      partOrderId,
    });
  const { jobId } = await loadOrder();
  const job = jobId ? await lockJobLedger(client, staff, jobId) : null;
  await lockPartOrderRow(client, partOrderId);
  return { order: await loadOrder(), job };
}
