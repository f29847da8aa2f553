import { ApiError, FieldError } from '../../../common/errors/api-error.js';
import { convertToThousandths, roundFraction, sumDecimals } from '../../../pricing/decimals.js';
import type { OrderStatusInput, PartOrder, PartOrderUpdate } from './part-orders.schemas.js';

type OrderStatus = PartOrder['status'];
type Transitions = Partial<Record<OrderStatus, OrderStatus[]>>;

const PART_TRANSITIONS: Transitions = {
  ordered: ['received', 'cancelled'],
  received: ['ordered', 'to_return'],
  to_return: ['received', 'credited'],
  credited: ['to_return'],
};

const CORE_TRANSITIONS: Transitions = {
  to_return: ['cancelled', 'credited'],
  credited: ['to_return'],
};

export function requireOrderStatus(order: PartOrder, expectedStatus: OrderStatus): void {
  if (order.status !== expectedStatus) {
    const message = `Expected status ${expectedStatus} for partOrderId ${order.id}, found ${order.status}`;
    throw new ApiError('ORDER_CONFLICT', message);
  }
}

export function validateOrderUpdate(
  order: PartOrder,
  { supplierId, qty, expectedAt }: PartOrderUpdate,
): void {
  if ((supplierId ?? qty ?? expectedAt) !== undefined) {
    requireOrderStatus(order, 'ordered');
  }
}

export function validateStatusChange(
  order: PartOrder,
  { status, expectedStatus, qty = order.qty }: OrderStatusInput,
): void {
  requireOrderStatus(order, expectedStatus);
  const transitions = order.isCore ? CORE_TRANSITIONS : PART_TRANSITIONS;
  if (!transitions[order.status]?.includes(status)) {
    throw new FieldError(
      'VALIDATION_FAILED',
      'status',
      `No transition from ${order.status} to ${status}`,
    );
  }
  if (qty > order.qty) {
    throw new FieldError(
      'VALIDATION_FAILED',
      'qty',
      `Expected at most ${order.qty}, received ${qty}`,
    );
  }
}

/** An order's quantity is in stock exactly while its status is `received`. A core never is. */
export function calculateStockDelta(
  previousStatus: OrderStatus,
  { status, qty, isCore }: PartOrder,
): number {
  return isCore ? 0 : qty * (Number(status === 'received') - Number(previousStatus === 'received'));
}

/**
 * Returns the mean unit cost of `receipts`, weighted by `qty`, or null if none has a cost.
 * The rest of `lineQty` counts at `stockUnitCost`, unless that is 0.
 */
export function calculateLineCost(
  receipts: Pick<PartOrder, 'qty' | 'unitCost'>[],
  { lineQty, stockUnitCost }: { lineQty: number; stockUnitCost: number },
  currency: string,
): number | null {
  const batches = receipts.flatMap(({ qty, unitCost }) =>
    unitCost === null ? [] : { qty, unitCost },
  );
  if (batches.length === 0) {
    return null;
  }
  const stockQty = sumDecimals([lineQty, ...batches.map(({ qty }) => -qty)]);
  if (stockQty > 0 && stockUnitCost > 0) {
    batches.push({ qty: stockQty, unitCost: stockUnitCost });
  }
  const totalCost = batches.reduce(
    (sum, { qty, unitCost }) => sum + convertToThousandths(qty) * convertToThousandths(unitCost),
    0n,
  );
  const totalQty = sumDecimals(batches.map(({ qty }) => qty));
  return roundFraction(totalCost, convertToThousandths(totalQty), currency);
}
