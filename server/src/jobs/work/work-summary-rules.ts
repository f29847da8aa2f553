import { sumDecimals } from '../../pricing/decimals.js';
import { calculateTotals, capDiscounts } from '../../pricing/total-rules.js';
import { listRevisedLines } from '../estimates/answer-rules.js';
import { canSendEstimate } from '../estimates/estimate-rules.js';
import type { Job } from '../jobs.schemas.js';
import { listActiveLines, listApprovedLines } from './approval-rules.js';
import { type JobWork, listUnapprovedWork, summarizeGroup } from './group-rules.js';
import type { LineItem } from './line-items.schemas.js';
import { listStockShortages } from './part-usage-rules.js';

type WorkSummary = Pick<
  Job,
  | 'groups'
  | 'lineItems'
  | 'unapprovedWork'
  | 'approvedTotal'
  | 'additionalTotal'
  | 'estimates'
  | 'canSendEstimate'
  | 'canReviseEstimate'
  | 'canCreateInvoice'
  | 'stockShortages'
>;

export function listJobCardLines({ groups, lines }: JobWork): LineItem[] {
  const cappedTotals = new Map(
    capDiscounts(listActiveLines(lines)).map((line) => [line.id, line.total]),
  );
  return lines.map((line) => ({
    ...line,
    total: cappedTotals.get(line.id) ?? line.total,
    isCapped: (cappedTotals.get(line.id) ?? line.total) !== line.total,
    approved: line.status === 'approved',
    isOptional: groups.some((group) => group.id === line.groupId && group.isOptional),
  }));
}

/** Returns the fields of `Job` that derive from `work`. */
export function summarizeWork(work: JobWork, isInvoiced: boolean): WorkSummary {
  const approvedLines = listApprovedLines(work.lines);
  const approvedTotal = calculateTotals(approvedLines, work.taxRatePct).total;
  const { total } = calculateTotals(listActiveLines(work.lines), work.taxRatePct);
  return {
    groups: work.groups.map((group) => summarizeGroup(work, group)),
    lineItems: listJobCardLines(work),
    unapprovedWork: listUnapprovedWork(work),
    approvedTotal,
    additionalTotal: sumDecimals([total, -approvedTotal]),
    estimates: work.estimates,
    canSendEstimate: !isInvoiced && canSendEstimate(work),
    canReviseEstimate: !isInvoiced && listRevisedLines(work).length > 0,
    canCreateInvoice: !isInvoiced && approvedLines.length > 0,
    stockShortages: listStockShortages(work.lines),
  };
}
