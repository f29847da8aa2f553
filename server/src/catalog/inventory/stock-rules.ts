import type { Staff } from '../../common/access/session.js';

export interface StockMover {
  byName: string;
  /** Whether a move may take a part's `qty` below 0. */
  isShortageAllowed: boolean;
}

export function createStockMover(
  staff: Staff,
  { confirmNegativeStock = false }: { confirmNegativeStock?: boolean } = {},
): StockMover {
  return { byName: staff.name, isShortageAllowed: confirmNegativeStock && staff.role === 'admin' };
}

/** True when a negative `delta` exceeds `stockQty`. */
export function isStockShortage(stockQty: number, delta: number): boolean {
  return delta < 0 && stockQty < -delta;
}
