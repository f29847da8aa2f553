import { calculateLineTotal, isAdjustment, isInScope } from '../../pricing/line-total-rules.js';
import type { PricingSettings } from '../../pricing/pricing.schemas.js';
import { isRemovedDiscount, omitRemovedDiscounts } from '../work/approval-rules.js';
import type { JobWork } from '../work/group-rules.js';
import { lineValuesSchema } from '../work/line-items.schemas.js';
import { editLine, type LineRow } from '../work/line-rules.js';
import type { Estimate, EstimateLine } from './estimates.schemas.js';

/** True for an answer from the customer's app or tracking link, and false for one that staff recorded. */
export function isCustomerAnswer({ responseChannel }: Estimate): boolean {
  return responseChannel === 'app' || responseChannel === 'link';
}

/** Returns `line` as `estimate` answered it. Every version that lists an adjustment includes it. */
function findAnsweredLine(estimate: Estimate, line: LineRow): EstimateLine | undefined {
  return estimate.lines.find(
    ({ id, isPreviouslyApproved }) =>
      id === line.id && (isAdjustment(line) || !isPreviouslyApproved),
  );
}

function isLineApproved({ status, partialApproval }: Estimate, line: LineRow): boolean {
  return status === 'approved' && !partialApproval?.declinedLineIds.includes(line.id);
}

/** Approving the removal of a discount deletes its line, so earlier prices cannot be restored. */
function hasRemovedDiscount({ status, lines }: Estimate, line: LineRow): boolean {
  return (
    status === 'approved' &&
    lines.some((other) => isRemovedDiscount(other) && isInScope(other, line))
  );
}

/** `answers` holds the answered versions, newest first. */
function withdrawLineAnswer(line: LineRow, answers: Estimate[], pricing: PricingSettings): LineRow {
  const lineAnswers = answers.filter((answer) => findAnsweredLine(answer, line));
  const approval = lineAnswers.find(
    (answer) => !isCustomerAnswer(answer) && isLineApproved(answer, line),
  );
  const withdrawnAnswers = answers.filter(
    (answer) => isCustomerAnswer(answer) && answer.version > (approval?.version ?? 0),
  );
  const isDiscountLost = withdrawnAnswers.some((answer) => hasRemovedDiscount(answer, line));
  const isAffected =
    line.status === 'declined'
      ? lineAnswers.slice(0, 1).some(isCustomerAnswer)
      : isDiscountLost || withdrawnAnswers.some((answer) => lineAnswers.includes(answer));
  if (!isAffected) {
    return line;
  }
  const values = approval && !isDiscountLost && findAnsweredLine(approval, line);
  // A version stores the capped `total` of a discount.
  const approvedValues = values
    ? lineValuesSchema.parse({ ...values, total: calculateLineTotal(values, pricing.currency) })
    : null;
  return editLine(
    { ...line, status: 'draft', approvedValues, previousValues: approvedValues },
    {},
    pricing,
  );
}

/** Returns the lines with only the answers that staff recorded. All other work becomes a draft. */
export function withdrawCustomerAnswers({ lines, estimates, pricing }: JobWork): LineRow[] {
  const answers = estimates.filter((estimate) => estimate.responseChannel !== null);
  return omitRemovedDiscounts(lines.map((line) => withdrawLineAnswer(line, answers, pricing)));
}
