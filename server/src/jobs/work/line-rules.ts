import { calculateLineTotal, isAdjustment, isDiscount } from '../../pricing/line-total-rules.js';
import type { LineKind, PricingSettings } from '../../pricing/pricing.schemas.js';
import { type LineItem, type LineValues, lineValuesSchema } from './line-items.schemas.js';

export interface LineRow extends Omit<LineItem, 'approved' | 'isOptional' | 'isCapped'> {
  /** The values of the newest approval. An edit within them keeps the approval. */
  approvedValues: LineValues | null;
  isJobWide: boolean;
  lineKinds: LineKind[] | null;
}

export type LineEdit = Partial<
  Omit<LineValues, 'total'> & Pick<LineRow, 'groupId' | 'isJobWide' | 'isUnpriced'>
>;

/** The values of `taxable`, by the share of the line's amount that affects tax. */
const TAXABLE_ORDER = [false, null, true];

/** True for an addition or an increase that is neither approved nor declined. */
export function isUnapproved({ status }: Pick<LineRow, 'status'>): boolean {
  return status === 'draft' || status === 'sent';
}

export function isSent({ status }: Pick<LineRow, 'status'>): boolean {
  return status === 'sent';
}

function hasTaxIncrease(line: LineRow, approved: LineValues, pricing: PricingSettings): boolean {
  const change = TAXABLE_ORDER.indexOf(line.taxable) - TAXABLE_ORDER.indexOf(approved.taxable);
  const taxChange = isDiscount(line) ? -change : change;
  // An exempt customer pays an inclusive price less its tax, so less tax is a higher total.
  return pricing.isTaxInclusive && pricing.isTaxExempt ? taxChange < 0 : taxChange > 0;
}

/** A change between an amount and a rate is always an increase. */
function hasPriceIncrease(line: LineRow, approved: LineValues, currency: string): boolean {
  if (line.ratePct === null || approved.ratePct === null) {
    return (
      line.ratePct !== approved.ratePct ||
      calculateLineTotal(line, currency) > calculateLineTotal(approved, currency)
    );
  }
  return isDiscount(line)
    ? line.ratePct < approved.ratePct
    : line.ratePct > approved.ratePct ||
        (line.maxAmount ?? Infinity) > (approved.maxAmount ?? Infinity);
}

function isCoveredByApproval(line: LineRow, pricing: PricingSettings): boolean {
  const { approvedValues } = line;
  if (!approvedValues) {
    return isAdjustment(line);
  }
  return (
    !hasPriceIncrease(line, approvedValues, pricing.currency) &&
    !hasTaxIncrease(line, approvedValues, pricing)
  );
}

export function editLine(line: LineRow, edit: LineEdit, pricing: PricingSettings): LineRow {
  const values = { ...line, ...edit };
  const editedLine = { ...values, total: calculateLineTotal(values, pricing.currency) };
  if (isCoveredByApproval(editedLine, pricing)) {
    return { ...editedLine, status: 'approved', previousValues: null };
  }
  return {
    ...editedLine,
    status: isSent(line) ? 'sent' : 'draft',
    previousValues: line.status === 'approved' ? lineValuesSchema.parse(line) : line.previousValues,
  };
}

/** Declines an addition, and restores the values from before an increase. */
export function declineLine<Line extends Pick<LineRow, 'status' | 'previousValues'>>(
  line: Line,
): Line {
  if (!line.previousValues) {
    return { ...line, status: 'declined' };
  }
  return { ...line, ...line.previousValues, status: 'approved', previousValues: null };
}

/** Sets `previousValues` from the priced `approvedLines`, because the amount of a rate is not stored. */
export function pricePreviousValues(line: LineRow, approvedLines: LineRow[]): LineRow {
  const approvedLine = line.previousValues && approvedLines.find(({ id }) => id === line.id);
  return approvedLine ? { ...line, previousValues: lineValuesSchema.parse(approvedLine) } : line;
}

/** Returns `lines` with `transformLine` applied to those that `isSelected` accepts. */
export function transformLines<Line>(
  lines: Line[],
  isSelected: (line: Line) => boolean,
  transformLine: (line: Line) => Line,
): Line[] {
  return lines.map((line) => (isSelected(line) ? transformLine(line) : line));
}

/** The discounts of a group that has no work left move to `targetGroupId`. */
function moveRemainingDiscounts(
  lines: LineRow[],
  sourceGroupId: string | null,
  targetGroupId: string | null,
): LineRow[] {
  const isInSourceGroup = (line: LineRow): boolean => line.groupId === sourceGroupId;
  return lines.filter(isInSourceGroup).every(isDiscount)
    ? transformLines(lines, isInSourceGroup, (line) => ({ ...line, groupId: targetGroupId }))
    : lines;
}

/** Editing a declined line resets every declined line of its group to status `draft`. */
export function applyLineEdit(
  lines: LineRow[],
  line: LineRow,
  edit: LineEdit,
  pricing: PricingSettings,
): LineRow[] {
  const isDeclinedWithLine = ({ status, groupId }: LineRow): boolean =>
    line.status === 'declined' && status === 'declined' && groupId === line.groupId;
  const editedLine = editLine(line, edit, pricing);
  const revisedLines = transformLines(lines, isDeclinedWithLine, (other) =>
    editLine(other, {}, pricing),
  );
  const newLines = revisedLines.with(lines.indexOf(line), editedLine);
  return isAdjustment(line)
    ? newLines
    : moveRemainingDiscounts(newLines, line.groupId, editedLine.groupId);
}
