import { scaleAmount, sumDecimals } from '../../../pricing/decimals.js';
import { MAX_QUANTITY } from '../../../pricing/pricing.schemas.js';
import type { Supplier } from '../suppliers/suppliers.schemas.js';
import type { OrderSuggestion, SuggestionGroup } from './order-suggestions.schemas.js';

type Candidate = Omit<OrderSuggestion, 'cost'> & { supplier: Supplier | null };

/** An unused part line. `qty` is its approved quantity. */
export interface LineDemand extends Candidate {
  orderedQty: number;
  receivedQty: number;
  /** The open orders of `partId` that belong to no line. */
  stockOrderedQty: number;
}

export type LowStockPart = Omit<Candidate, 'qty'> & { stockQty: number; minQty: number };

/**
 * Returns the quantities that stock and open orders do not cover. A part's stock goes first to the
 * lines that it was received for, then in the order of `lines`. Low stock is refilled to twice `minQty`.
 */
export function listShortages(lines: LineDemand[], lowStockParts: LowStockPart[]): Candidate[] {
  const allocatedQtys = new Map<string, number>();
  const lineShortages = lines
    .toSorted((first, second) => Math.sign(second.receivedQty) - Math.sign(first.receivedQty))
    .map((line) => {
      const supplyId = line.partId ?? line.id;
      const allocatedQty = allocatedQtys.get(supplyId) ?? 0;
      const availableQty = sumDecimals([
        line.stockQty ?? line.receivedQty,
        line.stockOrderedQty,
        -allocatedQty,
      ]);
      const requiredQty = sumDecimals([line.qty, -line.orderedQty]);
      const coveredQty = Math.max(0, Math.min(requiredQty, availableQty));
      allocatedQtys.set(supplyId, sumDecimals([allocatedQty, coveredQty]));
      return { ...line, qty: sumDecimals([requiredQty, -coveredQty]) };
    });
  const refills = lowStockParts.map((part) => {
    const refillQty = sumDecimals([
      2 * part.minQty,
      -part.stockQty,
      allocatedQtys.get(part.id) ?? 0,
    ]);
    return { ...part, qty: Math.min(Math.max(Math.ceil(refillQty), 1), MAX_QUANTITY) };
  });
  return [...lineShortages.filter(({ qty }) => qty > 0), ...refills];
}

/** Groups by supplier and location. The groups without a supplier come last. */
export function groupBySupplier(candidates: Candidate[], currency: string): SuggestionGroup[] {
  const groupsById = new Map<string, SuggestionGroup>();
  for (const { supplier, ...item } of candidates) {
    const { locationId, unitCost, qty } = item;
    const id = `${locationId}:${supplier?.id ?? ''}`;
    const group = groupsById.get(id) ?? { id, locationId, supplier, cost: 0, items: [] };
    const cost = unitCost === null ? null : scaleAmount(unitCost, qty, 1, currency);
    group.items.push({ ...item, cost });
    group.cost = group.cost === null || cost === null ? null : sumDecimals([group.cost, cost]);
    groupsById.set(id, group);
  }
  return [...groupsById.values()].toSorted(({ supplier: first }, { supplier: second }) =>
    first && second ? first.name.localeCompare(second.name) : Number(!first) - Number(!second),
  );
}
