import { isStockShortage } from '../../catalog/inventory/stock-rules.js';
import { sumDecimals } from '../../pricing/decimals.js';
import { listApprovedLines } from './approval-rules.js';
import type { LineRow } from './line-rules.js';

/** Returns the billable stock lines with `isUsed` false. An unapproved increase keeps its new `qty`. */
export function listRemainingPartLines(lines: LineRow[]): LineRow[] {
  const approvedIds = listApprovedLines(lines).map(({ id }) => id);
  return lines.filter(({ id, partId, isUsed }) => partId && !isUsed && approvedIds.includes(id));
}

/** True when using the remaining lines would make a part's `qty` negative. */
export function hasStockShortage(lines: LineRow[]): boolean {
  const remainingLines = listRemainingPartLines(lines);
  return remainingLines.some(({ partId, stockQty }) => {
    const quantities = remainingLines
      .filter((line) => line.partId === partId)
      .map(({ qty }) => qty);
    return stockQty !== null && isStockShortage(stockQty, -sumDecimals(quantities));
  });
}
