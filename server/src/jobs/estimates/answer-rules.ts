import { FieldError } from '../../common/errors/api-error.js';
import { calculateLineTotal } from '../../pricing/line-total-rules.js';
import { approveLines } from '../work/approval-rules.js';
import { getAnswerId, type JobWork, listGroupLines } from '../work/group-rules.js';
import { type LineValues, lineValuesSchema } from '../work/line-items.schemas.js';
import { declineLine, editLine, isSent, type LineRow, transformLines } from '../work/line-rules.js';
import { hasNewWork, priceWork } from './estimate-rules.js';
import {
  type ApprovalPreview,
  type Estimate,
  type GroupSelection,
  type LineSelection,
  type PartialApproval,
  partialApprovalSchema,
} from './estimates.schemas.js';

/** Prices the pending `estimate` without the new lines of each group that `selection` names. */
export function calculateApproval(
  work: JobWork,
  estimate: Estimate,
  selection: LineSelection,
): ApprovalPreview {
  const optionalLines = estimate.lines.filter((line) => line.isOptional);
  const declinedGroupIds = (selection.declinedLineIds ?? []).map((lineId) => {
    const line = optionalLines.find(({ id }) => id === lineId);
    if (!line) {
      const message = `${lineId} is not an optional line of estimateId ${estimate.id}`;
      throw new FieldError('VALIDATION_FAILED', 'declinedLineIds', message);
    }
    return line.groupId;
  });
  const declinedLineIds = optionalLines
    .filter((line) => declinedGroupIds.includes(line.groupId))
    .map((line) => line.id);
  const isApproved = (line: LineRow): boolean => isSent(line) && !declinedLineIds.includes(line.id);
  const approvedWork = priceWork(work, isApproved);
  const jobDiscounts = approvedWork.lines.filter((line) => line.groupId === null);
  const repricedLines = approvedWork.lines.filter(
    ({ id, groupId, total }) =>
      groupId !== null && estimate.lines.some((line) => line.id === id && line.total !== total),
  );
  const repricedGroups = approvedWork.groups.filter(({ id }) =>
    repricedLines.some((line) => line.groupId === id),
  );
  return {
    ...approvedWork,
    declinedLineIds,
    jobDiscounts,
    repricedLines,
    repricedGroups,
    canApprove: hasNewWork(approvedWork),
  };
}

/** Returns null when `selection` approves every line. */
export function createPartialApproval(
  work: JobWork,
  estimate: Estimate,
  selection: LineSelection,
): PartialApproval | null {
  const approval = calculateApproval(work, estimate, selection);
  if (!approval.canApprove) {
    const message = `${approval.declinedLineIds.join()} includes every new line, which requires status declined`;
    throw new FieldError('VALIDATION_FAILED', 'declinedLineIds', message);
  }
  return approval.declinedLineIds.length > 0 ? partialApprovalSchema.parse(approval) : null;
}

export function answerSentLines(
  lines: LineRow[],
  { status, partialApproval }: Pick<Estimate, 'status' | 'partialApproval'>,
): LineRow[] {
  if (status === 'declined') {
    return transformLines(lines, isSent, declineLine);
  }
  const isDeclined = (line: LineRow): boolean =>
    isSent(line) && (partialApproval?.declinedLineIds.includes(line.id) ?? false);
  return approveLines(transformLines(lines, isDeclined, declineLine), isSent);
}

/** Returns the predicate for the lines of `groupIds`, which by default accepts every line. */
export function createGroupFilter(
  { lines }: JobWork,
  { groupIds }: GroupSelection,
): (line: LineRow) => boolean {
  const unknownId = groupIds?.find((groupId) => listGroupLines(lines, groupId).length === 0);
  if (unknownId) {
    throw new FieldError('VALIDATION_FAILED', 'groupIds', `${unknownId} has no line on this job`);
  }
  return (line) => groupIds?.includes(getAnswerId(line)) ?? true;
}

function hasSamePrice(line: LineRow, values: LineValues, currency: string): boolean {
  return line.ratePct || values.ratePct
    ? line.ratePct === values.ratePct && line.maxAmount === values.maxAmount
    : calculateLineTotal(line, currency) === calculateLineTotal(values, currency);
}

/** Returns the declined lines of the newest version as drafts. */
export function listRevisedLines({ lines, estimates: [estimate], pricing }: JobWork): LineRow[] {
  const declinedLines = (estimate?.lines ?? []).filter(
    ({ id }) =>
      estimate?.status === 'declined' || estimate?.partialApproval?.declinedLineIds.includes(id),
  );
  return declinedLines.flatMap(({ id, previousValues, ...declinedValues }) => {
    const line = lines.find((candidate) => candidate.id === id);
    if (line?.status === 'declined') {
      return editLine(line, {}, pricing);
    }
    if (
      line?.status !== 'approved' ||
      !previousValues ||
      !hasSamePrice(line, previousValues, pricing.currency)
    ) {
      return [];
    }
    const isRenamed = line.description !== previousValues.description;
    const { description } = isRenamed ? line : declinedValues;
    return editLine(line, { ...lineValuesSchema.parse(declinedValues), description }, pricing);
  });
}
