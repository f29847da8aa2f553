import type { DatabaseClient } from '../../common/database/database-client.js';
import type { LineItemInput } from './line-items.schemas.js';
import type { LineRow } from './line-rules.js';

export const LINE_ITEM_COLUMNS =
  '*, (SELECT qty FROM parts WHERE id = line_items.part_id) AS stock_qty';

/** Aggregates `line_items` into an array of `CountableLine`. */
export const COUNTABLE_LINES_JSON = `coalesce(json_agg(json_build_object(
  'kind', kind, 'groupId', group_id, 'qty', qty, 'unitPrice', unit_price, 'taxable', taxable,
  'ratePct', rate_pct, 'maxAmount', max_amount, 'lineKinds', line_kinds, 'isJobWide', is_job_wide,
  'status', status, 'previousValues', previous_values, 'description', description)
  ORDER BY sequence_number), '[]')`;

export type LineInsertion = LineItemInput & Partial<Pick<LineRow, 'isUnpriced'>>;

type NewLine = LineInsertion & Pick<LineRow, 'id' | 'groupId' | 'isJobWide' | 'total' | 'status'>;

/** Returns undefined when the part is not at the job's location, or the service not its garage's. */
export function insertLineItem(
  client: DatabaseClient,
  jobId: string,
  line: NewLine,
): Promise<LineRow | undefined> {
  return client.queryOptionalRow(
    `INSERT INTO line_items (job_id, kind, description, qty, unit_price, total, taxable, status,
       part_id, service_id, group_id, id, rate_pct, max_amount, is_job_wide,
       part_number, part_condition, unit_cost, is_unpriced)
     SELECT jobs.id, $2, $3, $4, $5, $6, $7, $8, parts.id, $10::uuid, $11, $12, $13, $14, $15,
       coalesce($16, parts.sku), $17, coalesce($18, nullif(parts.cost, 0)), $19
     FROM jobs
     LEFT JOIN parts ON parts.id = $9::uuid AND parts.location_id = jobs.location_id
     WHERE jobs.id = $1
       AND ($9 IS NULL OR parts.id IS NOT NULL)
       AND ($10 IS NULL OR EXISTS (SELECT FROM services WHERE id = $10 AND garage_id = jobs.garage_id))
     RETURNING ${LINE_ITEM_COLUMNS}`,
    [
      jobId,
      line.kind,
      line.description,
      line.qty,
      line.unitPrice,
      line.total,
      line.taxable,
      line.status,
      line.partId,
      line.serviceId,
      line.groupId,
      line.id,
      line.ratePct,
      line.maxAmount,
      line.isJobWide,
      line.partNumber,
      line.partCondition,
      line.unitCost,
      line.isUnpriced ?? false,
    ],
  );
}

/** Copies the garage's automatic fees to a new job. Like a discount, each counts where its work does. */
export async function insertAutomaticFees(
  client: DatabaseClient,
  job: { id: string; garageId: string },
): Promise<void> {
  await client.executeStatement(
    `INSERT INTO line_items (job_id, kind, description, qty, unit_price, total, taxable, status,
       rate_pct, max_amount, line_kinds)
     SELECT $1, 'fee', fee.description, 1, coalesce(amount, 0), coalesce(amount, 0),
       coalesce(taxable, true), 'approved', "ratePct", "maxAmount", "lineKinds"
     FROM garages, ROWS FROM (jsonb_to_recordset(automatic_fees) AS (description text, amount numeric,
       "ratePct" numeric, "maxAmount" numeric, "lineKinds" text[], taxable boolean))
       WITH ORDINALITY AS fee
     WHERE garages.id = $2
     ORDER BY ordinality`,
    [job.id, job.garageId],
  );
}

export async function updateLineItems(client: DatabaseClient, lines: LineRow[]): Promise<void> {
  await client.executeStatement(
    `UPDATE line_items
     SET description = line.description, qty = line.qty, unit_price = line."unitPrice",
       total = line.total, taxable = line.taxable, status = line.status, group_id = line."groupId",
       approved_values = line."approvedValues", previous_values = line."previousValues",
       rate_pct = line."ratePct", max_amount = line."maxAmount", is_job_wide = line."isJobWide",
       is_unpriced = line."isUnpriced", is_offer_closed = false
     FROM jsonb_to_recordset($2) AS line (id uuid, description text, qty numeric, "unitPrice" numeric,
       total numeric, taxable boolean, status text, "groupId" uuid, "approvedValues" jsonb,
       "previousValues" jsonb, "ratePct" numeric, "maxAmount" numeric, "isJobWide" boolean,
       "isUnpriced" boolean)
     WHERE line_items.id = ANY ($1) AND line_items.id = line.id`,
    [lines.map((line) => line.id), JSON.stringify(lines)],
  );
}

export async function updateLineDetails(
  client: DatabaseClient,
  line: Pick<LineRow, 'id' | 'partNumber' | 'partCondition' | 'unitCost'>,
): Promise<void> {
  await client.executeStatement(
    'UPDATE line_items SET part_number = $2, part_condition = $3, unit_cost = $4 WHERE id = $1',
    [line.id, line.partNumber, line.partCondition, line.unitCost],
  );
}

export async function updateLineUsage(
  client: DatabaseClient,
  lineItemId: string,
  isUsed: boolean,
): Promise<void> {
  await client.executeStatement('UPDATE line_items SET is_used = $2 WHERE id = $1', [
    lineItemId,
    isUsed,
  ]);
}

export async function returnSentLinesToDraft(client: DatabaseClient, jobId: string): Promise<void> {
  await client.executeStatement(
    `UPDATE line_items SET status = 'draft' WHERE job_id = $1 AND status = 'sent'`,
    [jobId],
  );
}

export async function deleteLineItems(client: DatabaseClient, lines: LineRow[]): Promise<void> {
  await client.executeStatement('DELETE FROM line_items WHERE id = ANY ($1)', [
    lines.map((line) => line.id),
  ]);
}

/** Has no scope filter: the caller checks access by locking the line's job. */
export function findLineItem(
  client: DatabaseClient,
  lineItemId: string,
): Promise<LineRow | undefined> {
  return client.queryOptionalRow(`SELECT ${LINE_ITEM_COLUMNS} FROM line_items WHERE id = $1`, [
    lineItemId,
  ]);
}

export function listLineItems(client: DatabaseClient, jobId: string): Promise<LineRow[]> {
  return client.queryRows(
    `SELECT ${LINE_ITEM_COLUMNS} FROM line_items WHERE job_id = $1 ORDER BY sequence_number`,
    [jobId],
  );
}
