import type { DatabaseClient } from '../common/database/database-client.js';
import { calculateLineTotal } from '../common/money.js';
import type { LineItem, LineItemInput } from './line-items.schemas.js';

const LINE_ITEM_COLUMNS = `*, status = 'approved' AS approved,
  (SELECT qty FROM parts WHERE id = line_items.part_id) AS stock_qty`;

/** The status of a new or edited line. A discount needs no approval. */
function getInitialStatus(kind: LineItem['kind']): LineItem['status'] {
  return kind === 'discount' ? 'approved' : 'draft';
}

/** Returns undefined when the part is not at the job's location, or the service not its garage's. */
export function insertLineItem(
  client: DatabaseClient,
  jobId: string,
  { taxable = true, isOptional = false, ...input }: LineItemInput,
): Promise<LineItem | undefined> {
  const { kind, description, qty, unitPrice, partId, serviceId } = input;
  const total = calculateLineTotal(qty, unitPrice);
  const status = getInitialStatus(kind);
  return client.queryOptionalRow(
    `INSERT INTO line_items (job_id, kind, description, qty, unit_price, total, taxable, status,
       part_id, service_id, is_optional)
     SELECT id, $2, $3, $4, $5, $6, $7, $8, $9::uuid, $10::uuid, $11
     FROM jobs
     WHERE id = $1
       AND ($9 IS NULL OR EXISTS (SELECT FROM parts WHERE id = $9 AND location_id = jobs.location_id))
       AND ($10 IS NULL OR EXISTS (SELECT FROM services WHERE id = $10 AND garage_id = jobs.garage_id))
     RETURNING ${LINE_ITEM_COLUMNS}`,
    [
      jobId,
      kind,
      description,
      qty,
      unitPrice,
      total,
      taxable,
      status,
      partId,
      serviceId,
      isOptional,
    ],
  );
}

export function updateLineItem(
  client: DatabaseClient,
  { id, kind, description, qty, unitPrice, taxable, isOptional }: LineItem,
): Promise<LineItem> {
  const total = calculateLineTotal(qty, unitPrice);
  return client.queryRow(
    `UPDATE line_items
     SET description = $2, qty = $3, unit_price = $4, total = $5, taxable = $6, status = $7,
       is_optional = $8, is_offer_closed = false
     WHERE id = $1
     RETURNING ${LINE_ITEM_COLUMNS}`,
    [id, description, qty, unitPrice, total, taxable, getInitialStatus(kind), isOptional],
  );
}

export function updateLineUsage(
  client: DatabaseClient,
  lineItemId: string,
  isUsed: boolean,
): Promise<LineItem> {
  return client.queryRow(
    `UPDATE line_items SET is_used = $2 WHERE id = $1 RETURNING ${LINE_ITEM_COLUMNS}`,
    [lineItemId, isUsed],
  );
}

export async function replaceLineStatus(
  client: DatabaseClient,
  jobId: string,
  currentStatus: LineItem['status'],
  newStatus: LineItem['status'],
): Promise<void> {
  await client.executeStatement(
    'UPDATE line_items SET status = $3 WHERE job_id = $1 AND status = $2',
    [jobId, currentStatus, newStatus],
  );
}

export async function updateLineStatus(
  client: DatabaseClient,
  lineItemIds: string[],
  status: LineItem['status'],
): Promise<void> {
  await client.executeStatement('UPDATE line_items SET status = $2 WHERE id = ANY ($1)', [
    lineItemIds,
    status,
  ]);
}

export async function deleteLineItem(client: DatabaseClient, lineItemId: string): Promise<void> {
  await client.executeStatement('DELETE FROM line_items WHERE id = $1', [lineItemId]);
}

/** Has no scope filter: the caller checks access by locking the line's job. */
export function findLineItem(
  client: DatabaseClient,
  lineItemId: string,
): Promise<LineItem | undefined> {
  return client.queryOptionalRow(`SELECT ${LINE_ITEM_COLUMNS} FROM line_items WHERE id = $1`, [
    lineItemId,
  ]);
}

export function listLineItems(client: DatabaseClient, ...jobIds: string[]): Promise<LineItem[]> {
  return client.queryRows(
    `SELECT ${LINE_ITEM_COLUMNS} FROM line_items WHERE job_id = ANY ($1) ORDER BY sequence_number`,
    [jobIds],
  );
}
