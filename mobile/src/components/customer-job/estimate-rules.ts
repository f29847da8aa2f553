import type { Estimate } from '@/api/schema.generated';

export function isExtraWork(estimate: Estimate): boolean {
  return estimate.lines.some((line) => line.isPreviouslyApproved);
}

/** The unanswered version, or else the last approved one, or else the newest. */
export function selectCurrentEstimate(estimates: Estimate[]): Estimate | undefined {
  return estimates.find(({ status }) => status === 'sent' || status === 'approved') ?? estimates[0];
}
