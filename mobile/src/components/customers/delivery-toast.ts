import type { JobSummary } from '@/api/schema.generated';
import { showSuccessToast, showWarningToast } from '@/lib/toasts';

/** Shows `successMessage`, or a warning if the customer of `job` is unreachable. */
export function showDeliveryToast(job: JobSummary, successMessage: string): void {
  if (job.unreachableReason) {
    showWarningToast(`We can’t reach ${job.customerName}. Call them or show the QR code.`);
  } else {
    showSuccessToast(successMessage);
  }
}
