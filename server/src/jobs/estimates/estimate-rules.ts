import { ApiError } from '../../common/errors/api-error.js';
import { sumDecimals } from '../../pricing/decimals.js';
import { priceLines, sumTotals } from '../../pricing/line-total-rules.js';
import { calculateTotals } from '../../pricing/total-rules.js';
import { isBeforeStage, type Stage } from '../stage-rules.js';
import {
  listApprovedLines,
  listCountedLines,
  listUnapprovedLines,
} from '../work/approval-rules.js';
import { getGroupTitle, type JobWork, listGroupLines } from '../work/group-rules.js';
import { isUnapproved, type LineRow, pricePreviousValues } from '../work/line-rules.js';
import { EMBEDDED_ESTIMATE_COUNT, type JobEstimates } from './estimate-versions.schemas.js';
import {
  type Estimate,
  type EstimateLine,
  type PricedWork,
  pricedWorkSchema,
} from './estimates.schemas.js';

/** The response schema reduces `estimateSummaries` to the fields of a summary. */
export function selectJobEstimates({ estimates }: JobWork): JobEstimates {
  return { estimates: estimates.slice(0, EMBEDDED_ESTIMATE_COUNT), estimateSummaries: estimates };
}

export function findPendingEstimate({ estimates }: JobWork): Estimate | undefined {
  return estimates.find(({ status }) => status === 'sent');
}

export function requirePendingEstimate(work: JobWork, estimateId: string): Estimate {
  const estimate = findPendingEstimate(work);
  if (estimate?.id !== estimateId) {
    throw new ApiError(
      'ESTIMATE_NOT_PENDING',
      `estimateId ${estimateId} does not have status sent`,
    );
  }
  return estimate;
}

export function hasNewWork({ lines }: PricedWork): boolean {
  return lines.some((line) => !line.isPreviouslyApproved);
}

/** Prices the approved work together with the unapproved lines that `isIncluded` accepts. */
export function priceWork(work: JobWork, isIncluded: (line: LineRow) => boolean): PricedWork {
  const { currency } = work.pricing;
  const countedLines = listCountedLines(work.lines, isIncluded);
  const approvedLines = priceLines(listApprovedLines(work.lines), currency);
  const lines = priceLines(countedLines, currency).map((line): EstimateLine => {
    const isNew = isUnapproved(line) || !approvedLines.some(({ id }) => id === line.id);
    const isGroupOptional = work.groups.some(
      ({ id, isOptional }) => id === line.groupId && isOptional,
    );
    return {
      ...pricePreviousValues(line, approvedLines),
      isPreviouslyApproved: !isNew,
      isOptional: isNew && isGroupOptional,
    };
  });
  const groups = work.groups
    .filter(({ id }) => lines.some((line) => line.groupId === id))
    .map(({ id, title }) => {
      const groupLines = listGroupLines(lines, id);
      const subtotal = sumTotals(groupLines);
      const approvedSubtotal = sumTotals(listGroupLines(approvedLines, id));
      return {
        id,
        title: getGroupTitle(title, groupLines),
        isOptional: groupLines.some((line) => line.isOptional),
        isPreviouslyApproved: groupLines.every((line) => line.isPreviouslyApproved),
        subtotal,
        additionalSubtotal: sumDecimals([subtotal, -approvedSubtotal]),
      };
    });
  const totals = calculateTotals(countedLines, work.pricing);
  const previouslyApprovedTotal = calculateTotals(approvedLines, work.pricing).total;
  const additionalTotal = sumDecimals([totals.total, -previouslyApprovedTotal]);
  // Parsing removes the staff-only fields of the lines.
  return pricedWorkSchema.parse({
    ...totals,
    groups,
    lines,
    previouslyApprovedTotal,
    additionalTotal,
  });
}

export function priceApprovedWork(work: JobWork): PricedWork | null {
  const approvedWork = priceWork(work, () => false);
  return approvedWork.lines.length > 0 ? approvedWork : null;
}

export function canSendEstimate(work: JobWork): boolean {
  const hasDraft = listUnapprovedLines(work.lines).some((line) => line.status === 'draft');
  return hasDraft || findPendingEstimate(work)?.isNotified === false;
}

/** A version with only increases leaves a `stage` after `in_progress` unchanged. */
export function shouldAwaitApproval(stage: Stage, { lines }: PricedWork): boolean {
  const hasAddition = lines.some((line) => !line.isPreviouslyApproved && !line.previousValues);
  const firstKeptStage = hasAddition ? 'delivered' : 'quality_check';
  return stage !== 'awaiting_approval' && isBeforeStage(stage, firstKeptStage);
}
