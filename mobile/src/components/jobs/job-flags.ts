import type { JobSummary } from '@/api/schema.generated';
import { INVOICE_STATUS_APPEARANCE } from '@/components/invoices/invoice-status-badge';
import { colors } from '@/constants/theme';
import { formatCount } from '@/lib/text';
import { hasPendingChanges } from '@/offline/pending-changes';
import { usePendingCommands } from '@/offline/use-command-queue';
import { formatPartsStatus } from './job-messages';

interface JobFlag {
  label: string;
  color: string;
}

/** Returns false during a revision, when `estimateStatus` is still `declined`. */
export function getDeclinedFlag({
  isOpen,
  estimateStatus,
  hasDraftLines,
  stage,
}: JobSummary): JobFlag | false {
  const label = stage === 'awaiting_approval' ? 'Declined' : 'Extra work declined';
  return (
    isOpen && estimateStatus === 'declined' && !hasDraftLines && { label, color: colors.danger }
  );
}

/** The states that a list shows besides the stage, most important first. */
export function useJobFlags(job: JobSummary, now: Date): JobFlag[] {
  const isPending = hasPendingChanges(job.id, usePendingCommands());
  const unreadCount = job.unreadMessageCount.staff;
  return [
    isPending && { label: 'Pending sync', color: colors.warning },
    unreadCount > 0 && { label: formatCount(unreadCount, 'new message'), color: colors.accent },
    getDeclinedFlag(job),
    job.isWaitingForParts && { label: formatPartsStatus(job, now), color: colors.warning },
    job.invoice !== null &&
      (job.isOpen || job.invoice.balance > 0) &&
      INVOICE_STATUS_APPEARANCE[job.invoice.status],
  ].filter((flag) => flag !== false);
}
