import type { DatabaseClient } from '../../../common/database/database-client.js';
import { requireFound } from '../../../common/errors/api-error.js';
import type { OrderTargetInput, PartOrder } from './part-orders.schemas.js';

/** The fields that an order copies from its line or stock part. */
export type OrderTarget = Pick<
  PartOrder,
  'locationId' | 'jobId' | 'lineItemId' | 'partId' | 'description' | 'partNumber' | 'unitCost'
>;

const SELECT_LINE_TARGET = `
  SELECT location_id, job_id, line_items.id AS line_item_id, part_id, description, part_number, unit_cost
  FROM line_items JOIN jobs ON jobs.id = job_id
  WHERE line_items.id = $2 AND kind = 'part' AND location_id = ANY ($1)`;

const SELECT_PART_TARGET = `
  SELECT location_id, NULL AS job_id, NULL AS line_item_id, id AS part_id, name AS description,
    sku AS part_number, nullif(cost, 0) AS unit_cost
  FROM parts WHERE id = $2 AND location_id = ANY ($1)`;

export async function requireOrderTarget(
  client: DatabaseClient,
  locationIds: string[],
  { lineItemId, partId }: OrderTargetInput,
): Promise<OrderTarget> {
  const target = await client.queryOptionalRow<OrderTarget>(
    lineItemId ? SELECT_LINE_TARGET : SELECT_PART_TARGET,
    [locationIds, lineItemId ?? partId],
  );
  return requireFound(target, 'part', lineItemId ? { lineItemId } : { partId: String(partId) });
}

/** True when open orders cover the whole quantity of `lineItemId`. */
export function isLineOnOrder(client: DatabaseClient, lineItemId: string): Promise<boolean> {
  return client.hasRows(
    `SELECT id FROM line_items WHERE id = $1
       AND qty <= (SELECT sum(qty) FROM part_orders WHERE line_item_id = $1 AND status = 'ordered')`,
    [lineItemId],
  );
}
