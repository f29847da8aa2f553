import { sumDecimals } from '../../pricing/decimals.js';
import {
  isAdjustment,
  isDiscount,
  listWorkInScope,
  type PricingLine,
} from '../../pricing/line-total-rules.js';
import type { PricingSettings } from '../../pricing/pricing.schemas.js';
import { calculateTotals } from '../../pricing/total-rules.js';
import { lineValuesSchema } from './line-items.schemas.js';
import { declineLine, editLine, isUnapproved, type LineRow, transformLines } from './line-rules.js';

/** The subset of a line that job lists and the service history load. */
export type CountableLine = PricingLine &
  Pick<LineRow, 'status' | 'previousValues' | 'description'>;

/** Includes a fee whose change from an amount to `ratePct` awaits an answer. */
function isWorkWithAmount(line: CountableLine): boolean {
  return !isAdjustment(line) && (line.ratePct === null || line.previousValues?.ratePct === null);
}

/**
 * The lines that count if the unapproved lines that `isIncluded` accepts are approved and the others
 * declined. A discount or an automatic fee counts if work in its scope counts. No line counts unless
 * some work has an amount, because a fee with `ratePct` has no price alone.
 */
export function listCountedLines<Line extends CountableLine>(
  lines: Line[],
  isIncluded: (line: Line) => boolean,
): Line[] {
  const remainingLines = transformLines(
    lines,
    (line) => isUnapproved(line) && !isIncluded(line),
    declineLine,
  ).filter((line) => line.status !== 'declined');
  if (!remainingLines.some(isWorkWithAmount)) {
    return [];
  }
  return remainingLines.filter(
    (line) => !isAdjustment(line) || listWorkInScope(line, remainingLines).length > 0,
  );
}

/** The lines of `Job.totals`: those with status `approved`, `sent` or `draft`. */
export function listActiveLines<Line extends CountableLine>(lines: Line[]): Line[] {
  return listCountedLines(lines, () => true);
}

export function sumLabourHours(lines: CountableLine[]): number {
  const labourLines = lines.filter((line) => line.kind === 'labour');
  return sumDecimals(labourLines.map((line) => line.qty));
}

/** The lines that an invoice bills. An unanswered increase has its previous values. */
export function listApprovedLines<Line extends CountableLine>(lines: Line[]): Line[] {
  return listCountedLines(lines, () => false);
}

export function listUnapprovedLines(lines: LineRow[]): LineRow[] {
  return listActiveLines(lines).filter(isUnapproved);
}

/** Every line of the approved version stores its values, which replace those of earlier approvals. */
export function approveLines(lines: LineRow[], isApproved: (line: LineRow) => boolean): LineRow[] {
  const versionLines = listCountedLines(lines, isApproved);
  const newLines = lines.map((line): LineRow => {
    const versionLine = versionLines.find(({ id }) => id === line.id);
    if (!versionLine) {
      return line;
    }
    const approvedValues = lineValuesSchema.parse(versionLine);
    return isUnapproved(versionLine)
      ? { ...line, approvedValues, status: 'approved', previousValues: null }
      : { ...line, approvedValues };
  });
  return omitRemovedDiscounts(newLines);
}

export function isRemovedDiscount(line: PricingLine): boolean {
  return isDiscount(line) && line.unitPrice === 0 && line.ratePct === null;
}

/** Omits each removed discount whose removal awaits no answer. */
export function omitRemovedDiscounts(lines: LineRow[]): LineRow[] {
  return lines.filter((line) => !isRemovedDiscount(line) || isUnapproved(line));
}

/** Removing an approved discount is an increase: the line remains, unapproved, with `unitPrice` 0. */
export function removeLine(lines: LineRow[], line: LineRow, pricing: PricingSettings): LineRow[] {
  const isCounted = listApprovedLines(lines).some(({ id }) => id === line.id);
  const zeroLine = editLine(line, { unitPrice: 0, ratePct: null }, pricing);
  return isDiscount(line) && isCounted && isUnapproved(zeroLine)
    ? lines.with(lines.indexOf(line), zeroLine)
    : lines.filter(({ id }) => id !== line.id);
}

export function calculateApprovedTotal(lines: CountableLine[], pricing: PricingSettings): number {
  return calculateTotals(listApprovedLines(lines), pricing).total;
}

/** The highest total that edits can reach without another approval. */
export function calculateApprovalLimit(lines: LineRow[], pricing: PricingSettings): number {
  const approvalLines = lines
    .filter((line) => line.approvedValues)
    .map((line): LineRow => ({ ...line, ...line.approvedValues, status: 'approved' }));
  return Math.max(
    calculateApprovedTotal(approvalLines, pricing),
    calculateApprovedTotal(lines, pricing),
  );
}

/** Joins the descriptions of the approved labour, or else of the approved sublet work or parts. */
export function describeApprovedWork(lines: CountableLine[]): string | undefined {
  const approvedLines = listApprovedLines(lines);
  const describedLines = ['labour', 'sublet', 'part']
    .map((kind) => approvedLines.filter((line) => line.kind === kind))
    .find((kindLines) => kindLines.length > 0);
  return describedLines?.map((line) => line.description).join(', ');
}
