import type { DatabaseClient } from '../../../common/database/database-client.js';
import { SUPPLIER_JSON } from '../suppliers/suppliers.repository.js';
import type { LineDemand, LowStockPart } from './suggestion-rules.js';

const MAX_LOW_STOCK_COUNT = 100;

/** Reads `parts`. $2 lists the locations that can be a transfer's source. */
function createStockColumnsSql(sourceCondition: string): string {
  return `parts.id AS part_id, parts.qty AS stock_qty,
  (SELECT json_build_object('id', source.id, 'name', source.name, 'qty', source.qty,
     'locationId', source.location_id,
     'locationName', (SELECT name FROM locations WHERE id = source.location_id))
   FROM parts AS source
   WHERE source.location_id = ANY ($2) AND lower(source.sku) = lower(parts.sku)
     AND source.id <> parts.id AND NOT source.is_archived AND ${sourceCondition}
   ORDER BY source.qty DESC LIMIT 1) AS transfer_source`;
}

function createSupplierSql(targetId: string): string {
  return `(SELECT ${SUPPLIER_JSON} FROM supplier_assignments JOIN suppliers ON suppliers.id = supplier_id
    WHERE target_id = ${targetId} AND NOT suppliers.is_archived) AS supplier`;
}

function createOrderQtySql(condition: string): string {
  return `(SELECT coalesce(sum(qty), 0) FROM part_orders WHERE ${condition})`;
}

/**
 * Returns the approved, unused part lines of the open jobs before `quality_check`, oldest first,
 * and then those of booked quotes. `OFFSET 0` keeps the plan at one index probe per open job.
 */
export function listLineDemands(
  client: DatabaseClient,
  locationIds: string[],
  sourceLocationIds: string[],
): Promise<LineDemand[]> {
  return client.queryRows(
    `SELECT line.id, line.id AS line_item_id, line.job_id, jobs.number AS job_number, jobs.location_id,
       (SELECT model FROM vehicles WHERE id = jobs.vehicle_id) AS vehicle_model,
       line.description, line.part_number, line.unit_cost,
       least(line.qty, (line.previous_values ->> 'qty')::numeric) AS qty,
       ${createStockColumnsSql('source.qty > 0')}, ${createSupplierSql('coalesce(parts.id, line.id)')},
       ${createOrderQtySql(`line_item_id = line.id AND status = 'ordered'`)} AS ordered_qty,
       ${createOrderQtySql(`line_item_id = line.id AND status = 'received'`)} AS received_qty,
       ${createOrderQtySql(`part_id = parts.id AND line_item_id IS NULL AND status = 'ordered'`)}
         AS stock_ordered_qty
     FROM (
       SELECT id, number, location_id, vehicle_id, is_quote FROM jobs
       WHERE location_id = ANY ($1) AND is_open AND stage NOT IN ('quality_check', 'ready')
       UNION ALL
       SELECT id, number, location_id, vehicle_id, is_quote FROM jobs
       WHERE lost_reason IS NULL AND id = ANY (ARRAY(
         SELECT quote_id FROM bookings
         WHERE quote_id IS NOT NULL AND location_id = ANY ($1) AND status IN ('confirmed', 'checked_in')))
     ) AS jobs
     CROSS JOIN LATERAL (
       SELECT * FROM line_items
       WHERE job_id = jobs.id AND kind = 'part' AND NOT is_used
         AND (status = 'approved' OR previous_values IS NOT NULL)
       OFFSET 0
     ) AS line
     LEFT JOIN parts ON parts.id = line.part_id
     ORDER BY jobs.is_quote, line.sequence_number`,
    [locationIds, sourceLocationIds],
  );
}

/** Omits a part that has an open order for stock. */
export function listLowStockParts(
  client: DatabaseClient,
  locationIds: string[],
  sourceLocationIds: string[],
): Promise<LowStockPart[]> {
  return client.queryRows(
    `SELECT parts.id, parts.location_id, name AS description, sku AS part_number, min_qty,
       nullif(cost, 0) AS unit_cost, ${createSupplierSql('parts.id')},
       ${createStockColumnsSql('source.qty > coalesce(source.min_qty, 0)')},
       NULL AS line_item_id, NULL AS job_id, NULL AS job_number, NULL AS vehicle_model
     FROM unnest($1::uuid[]) AS scope (location_id)
     CROSS JOIN LATERAL (
       SELECT * FROM parts
       WHERE location_id = scope.location_id AND is_low_stock AND NOT EXISTS (
         SELECT FROM part_orders WHERE part_id = parts.id AND line_item_id IS NULL AND status = 'ordered')
       ORDER BY search_text, id LIMIT $3
     ) AS parts
     ORDER BY search_text, parts.id`,
    [locationIds, sourceLocationIds, MAX_LOW_STOCK_COUNT],
  );
}
