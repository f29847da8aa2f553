import type { Job } from '@/api/schema.generated';

export type NextAction =
  | 'sendEstimate'
  | 'recordResponse'
  | 'reviseEstimate'
  | 'createInvoice'
  | 'recordPayment'
  | 'moveStage';

/** The action bar of these actions also has "Add work". */
export function isEstimateAction(action: NextAction | null): boolean {
  return action === 'sendEstimate' || action === 'recordResponse' || action === 'reviseEstimate';
}

/** Selects the primary action of the job card. Returns null for a closed job with nothing due. */
export function getNextAction(job: Job, canBill: boolean): NextAction | null {
  const hasDraft = job.unapprovedWork.some(({ status }) => status === 'draft');
  // The draft lines of a cancelled job do not select `sendEstimate`.
  if (hasDraft && job.canSendEstimate && job.stage !== 'cancelled') {
    return 'sendEstimate';
  }
  if (job.estimateStatus === 'sent') {
    return 'recordResponse';
  }
  if (job.canReviseEstimate && job.stage === 'awaiting_approval') {
    return 'reviseEstimate';
  }
  const isBillingDue = canBill && (job.stage === 'ready' || !job.isOpen);
  if (isBillingDue && job.canCreateInvoice) {
    return 'createInvoice';
  }
  if (isBillingDue && job.invoice && job.invoice.balance > 0) {
    return 'recordPayment';
  }
  return job.isOpen ? 'moveStage' : null;
}
