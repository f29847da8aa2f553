import {
  type AuditedValues,
  type Change,
  listFieldChanges,
} from '../../common/audit/audit-rules.js';
import { isDiscount } from '../../pricing/line-total-rules.js';
import type { Estimate } from '../estimates/estimates.schemas.js';
import { getGroupTitle, type GroupRow, listGroupLines } from './group-rules.js';
import type { LineRow } from './line-rules.js';

function getLineValues(line: LineRow): AuditedValues {
  const { qty, unitPrice, total, ...values } = line;
  if (line.ratePct !== null) {
    return values;
  }
  return isDiscount(line) ? { ...values, amount: Math.abs(total) } : { ...values, qty, unitPrice };
}

/** Omit `before` for an inserted line, and `after` for a deleted one. */
export function createLineChange({ before, after }: { before?: LineRow; after?: LineRow }): Change {
  const line = after ?? before;
  return {
    entity: line && isDiscount(line) ? 'discount' : 'line',
    jobId: line?.jobId,
    subject: line?.description,
    before: before && getLineValues(before),
    after: after && getLineValues(after),
  };
}

/** Omits untitled groups, which users see only as their line. */
export function listGroupDeletions(groups: GroupRow[]): Change[] {
  return groups
    .filter(({ title }) => title !== null)
    .map((group) => ({ entity: 'group', jobId: group.jobId, subject: group.title, before: group }));
}

function findLineGroupTitle(
  groups: GroupRow[],
  lines: LineRow[],
  { groupId }: LineRow,
): string | null {
  const group = groups.find(({ id }) => id === groupId);
  return group ? getGroupTitle(group.title, listGroupLines(lines, group.id)) : null;
}

/** `newLines` has no inserted line. `groups` includes the groups of both lists. */
export function listLineChanges(
  groups: GroupRow[],
  oldLines: LineRow[],
  newLines: LineRow[],
): Change[] {
  return oldLines.map((before) => {
    const after = newLines.find(({ id }) => id === before.id);
    const change = createLineChange({ before, after });
    if (!after || after.groupId === before.groupId) {
      return change;
    }
    return {
      ...change,
      before: { ...change.before, groupTitle: findLineGroupTitle(groups, oldLines, before) },
      after: { ...change.after, groupTitle: findLineGroupTitle(groups, newLines, after) },
    };
  });
}

/** A declined or undone increase returns to status `approved` without a new approval. */
function isRevertedIncrease(before: LineRow, after: LineRow): boolean {
  return (
    after.status === 'approved' && listFieldChanges(createLineChange({ before, after })).length > 0
  );
}

/** Returns one change per pair of old and new status, with its lines' descriptions as `subject`. */
export function listApprovalChanges(oldLines: LineRow[], newLines: LineRow[]): Change[] {
  const changesByTransition = new Map<string, Change>();
  for (const after of newLines) {
    const before = oldLines.find(({ id }) => id === after.id);
    if (before && before.status !== after.status && !isRevertedIncrease(before, after)) {
      const transition = `${before.status}:${after.status}`;
      const subject = [changesByTransition.get(transition)?.subject, after.description]
        .filter(Boolean)
        .join(', ');
      changesByTransition.set(transition, {
        entity: 'approval',
        jobId: after.jobId,
        subject,
        before,
        after,
      });
    }
  }
  return [...changesByTransition.values()];
}

export function createAnswerChange(estimate: Estimate): Change {
  const { jobId, status, responseChannel, partialApproval, previouslyApprovedTotal } = estimate;
  const approvedTotal =
    status === 'approved' ? (partialApproval ?? estimate).total : previouslyApprovedTotal;
  return {
    entity: 'estimate',
    jobId,
    before: { status: 'sent', approvedTotal: previouslyApprovedTotal },
    after: { status, approvedTotal, responseChannel },
  };
}
