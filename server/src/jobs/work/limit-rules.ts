import { ApiError, FieldError } from '../../common/errors/api-error.js';
import { sumDecimals } from '../../pricing/decimals.js';
import { MAX_TOTAL } from '../../pricing/pricing.schemas.js';
import { isDiscount } from '../../pricing/total-rules.js';
import { calculateApprovalLimit } from './approval-rules.js';
import type { JobWork } from './group-rules.js';
import { type LineItemUpdate, MAX_LINE_COUNT } from './line-items.schemas.js';
import type { LineRow } from './line-rules.js';

export function validateLineKind(
  kind: LineRow['kind'],
  { unitPrice, isOptional }: LineItemUpdate,
): void {
  if (isOptional && isDiscount({ kind })) {
    throw new FieldError(
      'VALIDATION_FAILED',
      'isOptional',
      'Must be false for kind discount, but is true',
    );
  }
  if (unitPrice !== undefined && unitPrice < 0 !== isDiscount({ kind })) {
    const message = `Must be negative exactly for a discount, but is ${unitPrice} for kind ${kind}`;
    throw new FieldError('VALIDATION_FAILED', 'unitPrice', message);
  }
}

/** Checks the limits that apply to a job's lines as a whole. */
export function validateLineLimits({ groups, lines }: JobWork): void {
  if (Math.max(lines.length, groups.length) > MAX_LINE_COUNT) {
    const message = `lineCount ${lines.length} or groupCount ${groups.length} exceeds ${MAX_LINE_COUNT}`;
    throw new ApiError('LINE_LIMIT', message);
  }
  const amountSum = sumDecimals(lines.map((line) => Math.abs(line.total)));
  if (amountSum > MAX_TOTAL) {
    throw new ApiError('TOTAL_LIMIT', `amountSum ${amountSum} exceeds ${MAX_TOTAL}`);
  }
}

/** Moving a line to another group can separate approved work from its approved discount. */
export function validateRegrouping(
  { lines, taxRatePct }: JobWork,
  newLines: LineRow[],
  groupId: string | null,
): void {
  const oldLimit = calculateApprovalLimit(lines, taxRatePct);
  const newLimit = calculateApprovalLimit(newLines, taxRatePct);
  if (newLimit > oldLimit) {
    const message = `${groupId} raises the approved total from ${oldLimit} to ${newLimit}`;
    throw new FieldError('EXCEEDS_APPROVED_TOTAL', 'groupId', message);
  }
}

export function validateExpectedTotal(
  fieldName: string,
  expectedTotal: number | undefined,
  total: number,
): void {
  if (expectedTotal !== undefined && expectedTotal !== total) {
    throw new ApiError(
      'TOTAL_CHANGED',
      `${fieldName} is ${expectedTotal}, but the total is ${total}`,
    );
  }
}
