import { calculateLineTotal, isDiscount } from '../../pricing/total-rules.js';
import { type LineItem, type LineValues, lineValuesSchema } from './line-items.schemas.js';

export interface LineRow extends Omit<LineItem, 'approved' | 'isOptional' | 'isCapped'> {
  /** The values of the newest approval. An edit within them keeps the approval. */
  approvedValues: LineValues | null;
}

type LineEdit = Partial<Omit<LineValues, 'total'> & Pick<LineRow, 'groupId'>>;

/** True for an addition or an increase that is neither approved nor declined. */
export function isUnapproved({ status }: Pick<LineRow, 'status'>): boolean {
  return status === 'draft' || status === 'sent';
}

export function isSent({ status }: Pick<LineRow, 'status'>): boolean {
  return status === 'sent';
}

function isCoveredByApproval(line: LineRow): boolean {
  const { approvedValues } = line;
  if (!approvedValues) {
    return isDiscount(line);
  }
  const addsTax = isDiscount(line)
    ? approvedValues.taxable && !line.taxable
    : !approvedValues.taxable && line.taxable;
  return line.total <= approvedValues.total && !addsTax;
}

export function editLine(line: LineRow, edit: LineEdit): LineRow {
  const values = { ...line, ...edit };
  const editedLine = { ...values, total: calculateLineTotal(values.qty, values.unitPrice) };
  if (isCoveredByApproval(editedLine)) {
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
export function applyLineEdit(lines: LineRow[], line: LineRow, edit: LineEdit): LineRow[] {
  const isDeclinedWithLine = ({ status, groupId }: LineRow): boolean =>
    line.status === 'declined' && status === 'declined' && groupId === line.groupId;
  const editedLine = editLine(line, edit);
  const revisedLines = transformLines(lines, isDeclinedWithLine, (other) => editLine(other, {}));
  const newLines = revisedLines.with(lines.indexOf(line), editedLine);
  return isDiscount(line)
    ? newLines
    : moveRemainingDiscounts(newLines, line.groupId, editedLine.groupId);
}
