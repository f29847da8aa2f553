import { sumDecimals } from '../../pricing/decimals.js';
import { isDiscount, priceLines, sumTotals } from '../../pricing/line-total-rules.js';
import type { PricingSettings } from '../../pricing/pricing.schemas.js';
import type { Estimate } from '../estimates/estimates.schemas.js';
import { listActiveLines, listApprovedLines, listUnapprovedLines } from './approval-rules.js';
import type { LineGroup, UnapprovedWork } from './line-groups.schemas.js';
import { type LineStatus, lineStatusSchema } from './line-items.schemas.js';
import { isUnapproved, type LineRow } from './line-rules.js';

export interface GroupRow {
  id: string;
  jobId: string;
  /** Null for a group that was created implicitly for one line. */
  title: string | null;
  isOptional: boolean;
  mechanicId: string | null;
  mechanicName: string | null;
}

/** A job's groups, lines and estimate versions, the newest version first. */
export interface JobWork {
  groups: GroupRow[];
  lines: LineRow[];
  /** Newest first. Only the embedded and the answered versions have `groups` and `lines`. */
  estimates: Estimate[];
  pricing: PricingSettings;
}

/** Lines with the same answer ID are answered together. A line without a group has its own. */
export function getAnswerId(line: Pick<LineRow, 'id' | 'groupId'>): string {
  return line.groupId ?? line.id;
}

export function listGroupLines<Line extends Pick<LineRow, 'id' | 'groupId'>>(
  lines: Line[],
  answerId: string,
): Line[] {
  return lines.filter((line) => getAnswerId(line) === answerId);
}

/** An untitled group shows the description of its first work line. */
export function getGroupTitle(
  title: string | null | undefined,
  groupLines: Pick<LineRow, 'kind' | 'description'>[],
): string {
  const titleLine = groupLines.find((line) => !isDiscount(line)) ?? groupLines[0];
  return title ?? titleLine?.description ?? '';
}

/** The IDs of the groups whose last work line is not in `newLines`. */
export function listEmptiedGroupIds(oldLines: LineRow[], newLines: LineRow[]): string[] {
  const listWorkGroupIds = (lines: LineRow[]): string[] =>
    lines.filter((line) => !isDiscount(line)).map(getAnswerId);
  const remainingIds = listWorkGroupIds(newLines);
  return listWorkGroupIds(oldLines).filter((groupId) => !remainingIds.includes(groupId));
}

function getGroupStatus(groupLines: LineRow[]): LineStatus {
  const statuses = groupLines
    .filter((line) => !isDiscount(line) || isUnapproved(line))
    .map((line) => line.status);
  return lineStatusSchema.options.find((status) => statuses.includes(status)) ?? 'draft';
}

function findGroupApproval(estimates: Estimate[], groupId: string): LineGroup['approval'] {
  const { respondedAt, responseChannel } =
    estimates.find(
      ({ status, lines, partialApproval }) =>
        status === 'approved' &&
        listGroupLines(lines, groupId).some(
          (line) =>
            !line.isPreviouslyApproved && !partialApproval?.declinedLineIds.includes(line.id),
        ),
    ) ?? {};
  return respondedAt && responseChannel ? { at: respondedAt, channel: responseChannel } : null;
}

/** Prices the job's lines once, for any number of its groups. */
export function createGroupSummarizer({
  lines,
  estimates,
  pricing,
}: JobWork): (group: GroupRow) => LineGroup {
  const allLines = priceLines(lines, pricing.currency);
  const activeLines = priceLines(listActiveLines(lines), pricing.currency);
  return (group) => {
    const groupLines = listGroupLines(lines, group.id);
    const status = getGroupStatus(groupLines);
    const displayedLines = listGroupLines(status === 'declined' ? allLines : activeLines, group.id);
    return {
      ...group,
      title: getGroupTitle(group.title, displayedLines.length > 0 ? displayedLines : groupLines),
      status,
      subtotal: sumTotals(displayedLines),
      approval: findGroupApproval(estimates, group.id),
    };
  };
}

/** Returns one entry per answer ID that has unapproved lines. */
export function listUnapprovedWork({ groups, lines, pricing }: JobWork): UnapprovedWork[] {
  const activeLines = priceLines(listActiveLines(lines), pricing.currency);
  const approvedLines = priceLines(listApprovedLines(lines), pricing.currency);
  const answerIds = new Set(listUnapprovedLines(lines).map(getAnswerId));
  return [...answerIds].map((id) => {
    const groupLines = listGroupLines(activeLines, id);
    const approvedGroupLines = listGroupLines(approvedLines, id);
    return {
      id,
      title: getGroupTitle(groups.find((group) => group.id === id)?.title, groupLines),
      status: getGroupStatus(groupLines),
      isIncrease: approvedGroupLines.length > 0,
      additionalSubtotal: sumDecimals([sumTotals(groupLines), -sumTotals(approvedGroupLines)]),
    };
  });
}
