import { sumDecimals } from '../../pricing/decimals.js';
import { isCappedDiscount, priceLines } from '../../pricing/line-total-rules.js';
import { calculateTotals } from '../../pricing/total-rules.js';
import { listRevisedLines } from '../estimates/answer-rules.js';
import { canSendEstimate, selectJobEstimates } from '../estimates/estimate-rules.js';
import type { Job } from '../jobs.schemas.js';
import { calculateApprovedTotal, listActiveLines, listApprovedLines } from './approval-rules.js';
import { createGroupSummarizer, type JobWork, listUnapprovedWork } from './group-rules.js';
import type { LineItem } from './line-items.schemas.js';
import { pricePreviousValues } from './line-rules.js';
import { listStockShortages } from './part-usage-rules.js';

type WorkSummary = Pick<
  Job,
  | 'groups'
  | 'lineItems'
  | 'unapprovedWork'
  | 'approvedTotal'
  | 'additionalTotal'
  | 'estimates'
  | 'estimateSummaries'
  | 'canSendEstimate'
  | 'canReviseEstimate'
  | 'canCreateInvoice'
  | 'stockShortages'
>;

/** A line that does not count keeps its stored amount, or shows its rate of the declined work too. */
export function listJobCardLines({ groups, lines, pricing: { currency } }: JobWork): LineItem[] {
  const rateLines = priceLines(lines, currency).filter(({ ratePct }) => ratePct !== null);
  const activeLines = priceLines(listActiveLines(lines), currency);
  const approvedLines = priceLines(listApprovedLines(lines), currency);
  const pricedLinesById = new Map([...rateLines, ...activeLines].map((line) => [line.id, line]));
  return lines.map((line) => {
    const pricedLine = pricedLinesById.get(line.id);
    return {
      ...pricePreviousValues(pricedLine ?? line, approvedLines),
      isCapped: pricedLine !== undefined && isCappedDiscount(pricedLine, currency),
      approved: line.status === 'approved',
      isOptional: groups.some((group) => group.id === line.groupId && group.isOptional),
    };
  });
}

/** Returns the fields of `Job` that derive from `work`. */
export function summarizeWork(work: JobWork, isInvoiced: boolean): WorkSummary {
  const approvedTotal = calculateApprovedTotal(work.lines, work.pricing);
  const { total } = calculateTotals(listActiveLines(work.lines), work.pricing);
  return {
    groups: work.groups.map(createGroupSummarizer(work)),
    lineItems: listJobCardLines(work),
    unapprovedWork: listUnapprovedWork(work),
    approvedTotal,
    additionalTotal: sumDecimals([total, -approvedTotal]),
    ...selectJobEstimates(work),
    canSendEstimate: !isInvoiced && canSendEstimate(work),
    canReviseEstimate: !isInvoiced && listRevisedLines(work).length > 0,
    canCreateInvoice: !isInvoiced && listApprovedLines(work.lines).length > 0,
    stockShortages: listStockShortages(work.lines),
  };
}
