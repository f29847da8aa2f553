// The caller of each function holds the customer's lock.
import type { DatabaseClient } from '../../common/database/database-client.js';
import { publishChange } from '../../common/live-events/live-events.repository.js';
import { getJob, publishJobChange } from '../../jobs/jobs.repository.js';
import { findNonVoidInvoice } from '../invoices.repository.js';
import {
  type Allocation,
  type AllocationTarget,
  CREDIT_TARGET,
  takeAmount,
} from './allocation-rules.js';
import {
  insertAllocation,
  listDepositAllocations,
  listSurplusAllocations,
  recalculateInvoicePaid,
  reduceAllocation,
} from './allocations.repository.js';

/** Recalculates `invoices.paid`, and publishes a change of each invoice and job in `targets`. */
export async function refreshTargets(
  client: DatabaseClient,
  targets: AllocationTarget[],
): Promise<void> {
  for (const id of new Set(targets.flatMap(({ invoiceId }) => invoiceId ?? []))) {
    const { locationId } = await recalculateInvoicePaid(client, id);
    await publishChange(client, 'invoice', id, [locationId]);
  }
  for (const id of new Set(targets.flatMap(({ jobId }) => jobId ?? []))) {
    await publishJobChange(client, await getJob(client, id));
  }
}

export async function addAllocations(
  client: DatabaseClient,
  paymentId: string,
  shares: (AllocationTarget & { amount: number })[],
): Promise<void> {
  for (const share of shares) {
    await insertAllocation(client, { ...share, paymentId });
  }
  await refreshTargets(client, shares);
}

/** Moves the `amount` of each of `shares` from its row to `target`. */
export async function moveAllocations(
  client: DatabaseClient,
  shares: Allocation[],
  target: AllocationTarget,
): Promise<void> {
  for (const share of shares) {
    await reduceAllocation(client, share);
    await insertAllocation(client, { ...target, paymentId: share.paymentId, amount: share.amount });
  }
  await refreshTargets(client, [...shares, target]);
}

/** Reserves for `jobId` again what `applyDeposits` turned into credit, unless it has been used. */
export async function reserveSurplus(client: DatabaseClient, jobId: string): Promise<void> {
  await moveAllocations(client, await listSurplusAllocations(client, jobId), { jobId });
}

/** If `jobId` has an invoice, pays it from the job's deposits. Their remainder becomes credit. */
export async function applyDeposits(client: DatabaseClient, jobId: string): Promise<void> {
  const deposits = await listDepositAllocations(client, jobId);
  const invoice = deposits.length > 0 && (await findNonVoidInvoice(client, jobId));
  if (invoice) {
    const shares = takeAmount(deposits, invoice.balance);
    await moveAllocations(client, shares, { jobId, invoiceId: invoice.id });
    await moveAllocations(client, await listDepositAllocations(client, jobId), CREDIT_TARGET);
  }
}
