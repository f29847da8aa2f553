import type { Job, QuoteState } from '@/api/schema.generated';
import { isAcceptable } from '@/components/quotes/quote-rules';

export type NextAction =
  | 'sendEstimate'
  | 'recordResponse'
  | 'reviseEstimate'
  | 'createInvoice'
  | 'recordPayment'
  | 'moveStage'
  | 'advanceQuote';

/** The action bar of these actions also has "Add work". */
export function isEstimateAction(action: NextAction | null): boolean {
  return action === 'sendEstimate' || action === 'recordResponse' || action === 'reviseEstimate';
}

function findEstimateAction(job: Job): NextAction | null {
  const hasDraft = job.unapprovedWork.some(({ status }) => status === 'draft');
  // The draft lines of a cancelled job do not select `sendEstimate`.
  if (hasDraft && job.canSendEstimate && job.stage !== 'cancelled') {
    return 'sendEstimate';
  }
  if (job.estimateStatus === 'sent') {
    return 'recordResponse';
  }
  const isUnapproved = job.stage === 'awaiting_approval' || job.quote?.status === 'declined';
  return job.canReviseEstimate && isUnapproved ? 'reviseEstimate' : null;
}

function findQuoteAction(job: Job, quote: QuoteState): NextAction | null {
  if (!isAcceptable(quote) || quote.status === 'requested') {
    return 'advanceQuote';
  }
  const isAccepted = quote.status === 'accepted' || quote.status === 'booked';
  return findEstimateAction(job) ?? (isAccepted ? 'advanceQuote' : null);
}

/** Selects the primary action. Returns null for an empty quote, or a closed job with nothing due. */
export function getNextAction(job: Job, canBill: boolean): NextAction | null {
  if (job.quote) {
    return findQuoteAction(job, job.quote);
  }
  const estimateAction = findEstimateAction(job);
  if (estimateAction) {
    return estimateAction;
  }
  const isBillingDue = canBill && (job.stage === 'ready' || !job.isOpen);
  if (isBillingDue && job.canCreateInvoice) {
    return 'createInvoice';
  }
  if (isBillingDue && job.invoice && job.invoice.balance > 0 && !job.invoice.isOnAccount) {
    return 'recordPayment';
  }
  return job.isOpen ? 'moveStage' : null;
}
