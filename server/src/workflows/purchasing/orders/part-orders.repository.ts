import { FULL_LOCATION_ADDRESS } from '../../../common/addresses.js';
import type { DatabaseClient } from '../../../common/database/database-client.js';
import { bindParameters } from '../../../common/database/named-parameters.js';
import { publishChange } from '../../../common/live-events/live-events.repository.js';
import { SUPPLIER_JSON } from '../suppliers/suppliers.repository.js';
import type { DeliveryAddress } from './order-email-rules.js';
import type { OrderTarget } from './order-targets.repository.js';
import type {
  OrderCounts,
  PartOrder,
  PartOrderQuery,
  PartOrderRow,
} from './part-orders.schemas.js';

type OrderValues = OrderTarget &
  Pick<
    PartOrderRow,
    | 'supplierId'
    | 'qty'
    | 'status'
    | 'isCore'
    | 'supplierReference'
    | 'creditAmount'
    | 'notificationId'
    | 'expectedAt'
    | 'statusChangedAt'
  >;

/** Reads `part_orders`, which is the table or a common table expression of that name. */
const SELECT_ORDERS = `
  SELECT part_orders.*, ${SUPPLIER_JSON} AS supplier, locations.time_zone, jobs.number AS job_number,
    vehicles.model AS vehicle_model,
    concat_ws(' ', vehicles.year, vehicles.make, vehicles.model) AS vehicle_name,
    (SELECT status FROM notifications WHERE id = notification_id) AS email_status,
    jobs.id IS NOT NULL AND (jobs.stage = 'cancelled' OR jobs.lost_reason IS NOT NULL OR NOT EXISTS (
      SELECT FROM line_items WHERE id = line_item_id AND status <> 'declined' OFFSET 0)) AS is_obsolete
  FROM part_orders
  JOIN suppliers ON suppliers.id = part_orders.supplier_id
  JOIN locations ON locations.id = part_orders.location_id
  LEFT JOIN jobs ON jobs.id = part_orders.job_id
  LEFT JOIN vehicles ON vehicles.id = jobs.vehicle_id`;

/** Open orders are sorted by `expectedAt`, and the others by descending `statusChangedAt`. */
export function listPartOrders(
  client: DatabaseClient,
  locationIds: string[],
  { status, partId, cursor, limit }: PartOrderQuery,
): Promise<(PartOrderRow & { sortedAt: string })[]> {
  const [column, comparison, direction] =
    status === 'ordered' ? ['expected_at', '>', 'ASC'] : ['status_changed_at', '<', 'DESC'];
  const ordering = `ORDER BY sorted_at ${direction}, part_orders.id ${direction} LIMIT $5`;
  return client.queryRows(
    `WITH part_orders AS (
       SELECT part_orders.* FROM unnest($1::uuid[]) AS scope (location_id)
       CROSS JOIN LATERAL (
         SELECT *, ${column} AS sorted_at FROM part_orders
         WHERE location_id = scope.location_id AND status = $2
           AND ($6::uuid IS NULL OR part_id = $6)
           AND ($3::timestamptz IS NULL OR (${column}, id) ${comparison} ($3, $4))
         ${ordering}
       ) AS part_orders
       ${ordering})
     ${SELECT_ORDERS} ${ordering}`,
    [locationIds, status, cursor?.at, cursor?.id, limit + 1, partId],
  );
}

/** Has no scope filter: the caller has already established access to `jobId`. */
export function listJobPartOrders(client: DatabaseClient, jobId: string): Promise<PartOrderRow[]> {
  return client.queryRows(
    `${SELECT_ORDERS} WHERE part_orders.job_id = $1 AND part_orders.status <> 'cancelled'
     ORDER BY part_orders.sequence_number`,
    [jobId],
  );
}

export function countPartOrders(
  client: DatabaseClient,
  locationIds: string[],
): Promise<Omit<OrderCounts, 'suggestionCount'>> {
  return client.queryRow(
    `SELECT count(*) FILTER (WHERE status = 'ordered') AS ordered_count,
       count(*) FILTER (WHERE status = 'to_return') AS return_count
     FROM part_orders WHERE location_id = ANY ($1) AND status IN ('ordered', 'to_return')`,
    [locationIds],
  );
}

export function findPartOrder(
  client: DatabaseClient,
  locationIds: string[],
  partOrderId: string,
): Promise<PartOrderRow | undefined> {
  return client.queryOptionalRow(
    `${SELECT_ORDERS} WHERE part_orders.id = $2 AND part_orders.location_id = ANY ($1)`,
    [locationIds, partOrderId],
  );
}

/** True if an order for stock of the same part was received after `order`, with a cost. */
export function hasLaterReceipt(client: DatabaseClient, order: PartOrder): Promise<boolean> {
  return client.hasRows(
    `SELECT FROM part_orders
     WHERE location_id = $1 AND status = 'received' AND status_changed_at > $2
       AND part_id = $3 AND job_id IS NULL AND unit_cost IS NOT NULL
     LIMIT 1`,
    [order.locationId, order.statusChangedAt, order.partId],
  );
}

export async function lockPartOrderRow(client: DatabaseClient, partOrderId: string): Promise<void> {
  await client.executeStatement('SELECT FROM part_orders WHERE id = $1 FOR NO KEY UPDATE', [
    partOrderId,
  ]);
}

export function insertPartOrder(client: DatabaseClient, order: OrderValues): Promise<PartOrderRow> {
  const sql = `WITH part_orders AS (
      INSERT INTO part_orders (location_id, supplier_id, job_id, line_item_id, part_id, description,
        part_number, qty, unit_cost, status, is_core, supplier_reference, credit_amount,
        notification_id, expected_at, status_changed_at)
      VALUES ($locationId, $supplierId, $jobId, $lineItemId, $partId, $description,
        $partNumber, $qty, $unitCost, $status, $isCore, $supplierReference, $creditAmount,
        $notificationId, $expectedAt, $statusChangedAt)
      RETURNING *)
    ${SELECT_ORDERS}`;
  return client.queryRow(...bindParameters(sql, { ...order }));
}

export function updatePartOrder(
  client: DatabaseClient,
  order: PartOrderRow,
): Promise<PartOrderRow> {
  const sql = `WITH part_orders AS (
      UPDATE part_orders SET supplier_id = $supplierId, qty = $qty, unit_cost = $unitCost,
        status = $status, supplier_reference = $supplierReference, credit_amount = $creditAmount,
        notification_id = $notificationId, expected_at = $expectedAt, status_changed_at = $statusChangedAt
      WHERE id = $id
      RETURNING *)
    ${SELECT_ORDERS}`;
  return client.queryRow(...bindParameters(sql, { ...order }));
}

export function getDeliveryAddress(
  client: DatabaseClient,
  locationId: string,
): Promise<DeliveryAddress> {
  return client.queryRow(
    `SELECT (SELECT name FROM garages WHERE id = garage_id) AS garage_name, phone,
       ${FULL_LOCATION_ADDRESS} AS address
     FROM locations WHERE id = $1`,
    [locationId],
  );
}

export function publishOrderChange(client: DatabaseClient, order: PartOrderRow): Promise<void> {
  return publishChange(client, 'part', order.id, [order.locationId]);
}
