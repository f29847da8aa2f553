import { updateInvoicedCost } from '../../../billing/sales-entries/invoiced-costs.repository.js';
import {
  findPart,
  lockPartById,
  publishPartChange,
  updatePart,
} from '../../../catalog/inventory/parts.repository.js';
import { recordChange } from '../../../common/audit/audit.repository.js';
import type { DatabaseClient } from '../../../common/database/database-client.js';
import type { JobRow } from '../../../jobs/jobs.repository.js';
import { findLineItem, updateLineDetails } from '../../../jobs/work/line-items.repository.js';
import { calculateLineCost } from './order-rules.js';
import { hasLaterReceipt, listJobPartOrders } from './part-orders.repository.js';
import type { PartOrder } from './part-orders.schemas.js';

/** Sets `unitCost` of the order's line from all its received orders. The caller holds the job's ledger. */
export async function recordLineCost(
  client: DatabaseClient,
  job: JobRow,
  { lineItemId }: PartOrder,
  currency: string,
): Promise<void> {
  const line = lineItemId && (await findLineItem(client, lineItemId));
  if (!line) {
    return;
  }
  const orders = await listJobPartOrders(client, job.id);
  const receipts = orders.filter(
    (order) => order.lineItemId === line.id && order.status === 'received',
  );
  const part = line.partId ? await findPart(client, [job.locationId], line.partId) : undefined;
  const unitCost = calculateLineCost(
    receipts,
    { lineQty: line.qty, stockUnitCost: part?.cost ?? 0 },
    currency,
  );
  if (unitCost !== null && unitCost !== line.unitCost) {
    await updateLineDetails(client, { ...line, unitCost });
    await recordChange(client, {
      entity: 'line',
      subject: line.description,
      jobId: job.id,
      before: { unitCost: line.unitCost },
      after: { unitCost },
    });
    await updateInvoicedCost(client, job, line.id, unitCost);
  }
}

/** Sets the part's `cost` to that of `order`, if it is the part's last received order for stock. */
export async function recordPartCost(client: DatabaseClient, order: PartOrder): Promise<void> {
  const { partId, status, unitCost } = order;
  if (!partId || status !== 'received' || unitCost === null) {
    return;
  }
  const part = await lockPartById(client, partId);
  if (!(await hasLaterReceipt(client, order))) {
    const after = await updatePart(client, { ...part, cost: unitCost });
    await recordChange(client, { entity: 'part', subject: part.name, before: part, after });
    await publishPartChange(client, part);
  }
}
