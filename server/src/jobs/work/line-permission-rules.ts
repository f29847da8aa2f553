import { ApiError } from '../../common/errors/api-error.js';
import { isAdjustment, isDiscount } from '../../pricing/line-total-rules.js';
import type { LineRow } from './line-rules.js';

/** Returns 0 for a line without an approval. */
function getApprovedQty(line: LineRow): number {
  return line.status === 'approved' ? line.qty : (line.previousValues?.qty ?? 0);
}

export function hasApproval(line: LineRow): boolean {
  return getApprovedQty(line) > 0;
}

/** The `unitPrice` of a line with `ratePct` is derived, so it is not compared. */
export function hasUnitPriceChange(line: LineRow, editedLine: LineRow): boolean {
  return line.ratePct === null && line.unitPrice !== editedLine.unitPrice;
}

/** A move changes the base of each discount and rate in its source and target groups. */
function hasBaseChange(lines: LineRow[], line: LineRow, { groupId }: LineRow): boolean {
  const isAffected = (other: LineRow): boolean =>
    other === line || (other.groupId !== null && [line.groupId, groupId].includes(other.groupId));
  return (
    groupId !== line.groupId &&
    lines.filter(isAffected).some((other) => isDiscount(other) || other.ratePct !== null)
  );
}

/** True if `editedLine` reprices `line` or reduces approved work. A first price is not a repricing. */
export function isBillingEdit(lines: LineRow[], line: LineRow, editedLine: LineRow): boolean {
  return (
    (['ratePct', 'maxAmount', 'taxable'] as const).some(
      (name) => line[name] !== editedLine[name],
    ) ||
    (line.unitPrice !== 0 && hasUnitPriceChange(line, editedLine)) ||
    (isAdjustment(line) && editedLine.qty !== line.qty) ||
    editedLine.qty < getApprovedQty(line) ||
    hasBaseChange(lines, line, editedLine)
  );
}

export function rejectUnpricedLines(lines: LineRow[]): void {
  const lineItemIds = lines.filter(({ isUnpriced }) => isUnpriced).map(({ id }) => id);
  if (lineItemIds.length > 0) {
    throw new ApiError(
      'UNPRICED_LINES',
      `lineItemIds ${lineItemIds.join()} need a unitPrice from staff with the billing permission`,
    );
  }
}
