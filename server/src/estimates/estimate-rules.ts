import {
  calculateTotals,
  type PricedLine,
  pricedLineSchema,
  sumDecimals,
  type Totals,
} from '../common/money.js';
import type { Estimate } from './estimates.schemas.js';
import type { LineItem } from './line-items.schemas.js';

/** A job's lines and estimate versions, the newest version first. */
export interface JobPricing {
  lineItems: LineItem[];
  estimates: Estimate[];
  taxRatePct: number;
}

export type EstimateContent = Totals &
  Pick<Estimate, 'version' | 'lines' | 'previouslyApprovedTotal'>;

function isApprovedWork(line: LineItem): boolean {
  return line.approved && line.kind !== 'discount';
}

function findApprovedVersion(estimates: Estimate[]): Estimate | undefined {
  return estimates.find(({ status }) => status === 'approved');
}

export function listActiveLines(lines: LineItem[]): LineItem[] {
  return lines.filter((line) => line.status !== 'declined');
}

export function calculateActiveSubtotal(lines: LineItem[]): number {
  return sumDecimals(listActiveLines(lines).map((line) => line.total));
}

/** The approved work with its discounts. Discounts alone are not billable. */
export function listBillableLines(lines: LineItem[]): LineItem[] {
  return lines.some(isApprovedWork) ? lines.filter((line) => line.approved) : [];
}

/** True after a discount was reduced or removed, which raises the total without changing the work. */
export function exceedsApprovedTotal({ lineItems, estimates, taxRatePct }: JobPricing): boolean {
  const estimate = findApprovedVersion(estimates);
  const approvedTotal = (estimate?.partialApproval ?? estimate)?.total ?? 0;
  return calculateTotals(listBillableLines(lineItems), taxRatePct).total > approvedTotal;
}

export function canSendEstimate(pricing: JobPricing): boolean {
  const isPending = pricing.estimates[0]?.status === 'sent';
  return (
    pricing.lineItems.some((line) => line.status === 'draft') ||
    (!isPending && exceedsApprovedTotal(pricing))
  );
}

/** The draft, and each discount that was added after new work and so shares that work's answer. */
export function listLinesToSend({ lineItems, estimates }: JobPricing): LineItem[] {
  const approvedVersionIds = findApprovedVersion(estimates)?.lines.map((line) => line.id) ?? [];
  const lines = listActiveLines(lineItems);
  const newLines = lines.filter((line) => !approvedVersionIds.includes(line.id));
  const firstWorkIndex = newLines.findIndex((line) => line.kind !== 'discount');
  const offeredLines = firstWorkIndex === -1 ? [] : newLines.slice(firstWorkIndex);
  return lines.filter((line) => !line.approved || offeredLines.includes(line));
}

export function createEstimateContent(pricing: JobPricing): EstimateContent {
  const { lineItems, estimates, taxRatePct } = pricing;
  const lines = listActiveLines(lineItems);
  const approvedLines = exceedsApprovedTotal(pricing) ? [] : listBillableLines(lineItems);
  return {
    ...calculateTotals(lines, taxRatePct),
    version: estimates.length + 1,
    lines: lines.map((line) => ({
      ...pricedLineSchema.parse(line),
      isPreviouslyApproved: approvedLines.includes(line),
      isOptional: line.isOptional && !line.approved,
    })),
    previouslyApprovedTotal: Math.max(0, calculateTotals(approvedLines, taxRatePct).total),
  };
}

/** The newest discounts, as many as exceed the work in `lines`. */
export function listExcessDiscounts(lines: PricedLine[]): PricedLine[] {
  const discount = lines.findLast((line) => line.kind === 'discount');
  if (!discount || sumDecimals(lines.map((line) => line.total)) >= 0) {
    return [];
  }
  return [discount, ...listExcessDiscounts(lines.filter((line) => line !== discount))];
}
