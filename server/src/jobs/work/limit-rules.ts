import { ApiError, FieldError } from '../../common/errors/api-error.js';
import { sumDecimals } from '../../pricing/decimals.js';
import { calculateLineTotal, priceLines } from '../../pricing/line-total-rules.js';
import { MAX_TOTAL } from '../../pricing/pricing.schemas.js';
import { calculateApprovalLimit } from './approval-rules.js';
import type { JobWork } from './group-rules.js';
import { MAX_LINE_COUNT } from './line-items.schemas.js';
import type { LineRow } from './line-rules.js';

/** Checks the limits that apply to a job's lines as a whole. */
export function validateLineLimits({ groups, lines, pricing: { currency } }: JobWork): void {
  if (Math.max(lines.length, groups.length) > MAX_LINE_COUNT) {
    const message = `lineCount ${lines.length} or groupCount ${groups.length} exceeds ${MAX_LINE_COUNT}`;
    throw new ApiError('LINE_LIMIT', message);
  }
  const amountSum = sumDecimals(
    priceLines(lines, currency).map((line) => Math.abs(calculateLineTotal(line, currency))),
  );
  if (amountSum > MAX_TOTAL) {
    throw new ApiError('TOTAL_LIMIT', `amountSum ${amountSum} exceeds ${MAX_TOTAL}`);
  }
}

/**
 * Rejects a change that raises no line above its approval, but raises the approved total through other
 * lines. For example, a new `groupId` can separate work from its discount, or join it to a fee's rate.
 */
export function validateApprovalLimit(
  { lines, pricing }: JobWork,
  newLines: LineRow[],
  fieldName: string,
): void {
  const oldLimit = calculateApprovalLimit(lines, pricing);
  const newLimit = calculateApprovalLimit(newLines, pricing);
  if (newLimit > oldLimit) {
    const message = `Raises the approved total from ${oldLimit} to ${newLimit}`;
    throw new FieldError('EXCEEDS_APPROVED_TOTAL', fieldName, message);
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
