import { isStockShortage } from '../../catalog/inventory/stock-rules.js';
import { sumDecimals } from '../../pricing/decimals.js';
import type { Job } from '../jobs.schemas.js';
import { listApprovedLines } from './approval-rules.js';
import type { LineRow } from './line-rules.js';

/** Returns the billable stock lines with `isUsed` false. An unapproved increase keeps its new `qty`. */
export function listRemainingPartLines(lines: LineRow[]): LineRow[] {
  const approvedIds = listApprovedLines(lines).map(({ id }) => id);
  return lines.filter(({ id, partId, isUsed }) => partId && !isUsed && approvedIds.includes(id));
}

/** Returns one entry for each part whose `qty` the remaining lines would make negative. */
export function listStockShortages(lines: LineRow[]): Job['stockShortages'] {
  const remainingLines = listRemainingPartLines(lines);
  const linesByPartId = new Map(remainingLines.map((line) => [line.partId, line]));
  return [...linesByPartId.values()].flatMap(({ partId, description, stockQty }) => {
    const requiredQty = sumDecimals(
      remainingLines.filter((line) => line.partId === partId).map(({ qty }) => qty),
    );
    return stockQty !== null && isStockShortage(stockQty, -requiredQty)
      ? { description, requiredQty, stockQty }
      : [];
  });
}
