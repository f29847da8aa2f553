import { FieldError } from '../common/errors/api-error.js';
import { calculateTotals, sumDecimals } from '../common/money.js';
import { listExcessDiscounts } from './estimate-rules.js';
import type {
  ApprovalPreview,
  Estimate,
  LineSelection,
  PartialApproval,
} from './estimates.schemas.js';

/** Prices the sent version without `declinedLineIds`, which must all be optional lines of it. */
export function calculateApproval(
  { lines, taxRatePct, previouslyApprovedTotal }: Estimate,
  { declinedLineIds = [] }: LineSelection,
): ApprovalPreview {
  const invalidId = declinedLineIds.find(
    (id) => !lines.some((line) => line.id === id && line.isOptional),
  );
  if (invalidId) {
    throw new FieldError(
      'VALIDATION_FAILED',
      'declinedLineIds',
      `${invalidId} is not an optional line of this estimate`,
    );
  }
  const selectedLines = lines.filter((line) => !declinedLineIds.includes(line.id));
  const excessDiscounts = listExcessDiscounts(selectedLines);
  const approvedLines = selectedLines.filter((line) => !excessDiscounts.includes(line));
  const totals = calculateTotals(approvedLines, taxRatePct);
  const hasNewWork = approvedLines.some(
    (line) => line.kind !== 'discount' && !line.isPreviouslyApproved,
  );
  return {
    ...totals,
    additionalTotal: sumDecimals([totals.total, -previouslyApprovedTotal]),
    declinedLineIds: lines.filter((line) => !approvedLines.includes(line)).map((line) => line.id),
    canApprove: hasNewWork || declinedLineIds.length === 0,
  };
}

/** Returns null when `selection` approves every line. */
export function createPartialApproval(
  estimate: Estimate,
  selection: LineSelection,
): PartialApproval | null {
  const { canApprove, ...approval } = calculateApproval(estimate, selection);
  if (!canApprove) {
    throw new FieldError(
      'VALIDATION_FAILED',
      'declinedLineIds',
      'Leaves no new line to approve. Use status declined.',
    );
  }
  return approval.declinedLineIds.length > 0 ? approval : null;
}
