import { type ReactNode, useState } from 'react';
import { hasErrorCode } from '@/api/api-error';
import { useInspection } from '@/api/inspections';
import { type InvoiceInput, useCreateInvoice } from '@/api/invoices';
import { useJob } from '@/api/jobs';
import type { Invoice } from '@/api/schema.generated';
import { showSuccessToast } from '@/lib/toasts';
import { listUnquotedFindings } from './finding-review-rules';
import { InvoiceReviewSheet } from './invoice-review-sheet';

interface InvoiceCreation {
  /** Issues the invoice, or opens the review sheet if the job has unapproved work or unquoted findings. */
  startInvoice: (expectedJobTotal?: number) => Promise<void>;
  /** The open sheet, for the caller to render. */
  reviewSheet: ReactNode;
}

export function useInvoiceCreation(
  jobId: string,
  onIssued?: (invoice: Invoice) => void,
): InvoiceCreation {
  const { data: job, refetch } = useJob(jobId);
  // Live events invalidate the inspection, so a mount needs no refetch.
  const inspectionQuery = useInspection(jobId, {
    enabled: job?.invoice === null,
    staleTime: Infinity,
  });
  const createInvoice = useCreateInvoice(jobId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // Another device can issue the invoice during the review.
  if (isSheetOpen && job?.invoice) {
    setIsSheetOpen(false);
  }

  async function issueInvoice(input: InvoiceInput): Promise<void> {
    const invoice = await createInvoice(input);
    setIsSheetOpen(false);
    showSuccessToast(`${invoice.number} issued`);
    onIssued?.(invoice);
  }

  async function startInvoice(expectedJobTotal?: number): Promise<void> {
    // A running fetch can return findings that the cached inspection lacks.
    const { data: inspection } = inspectionQuery.isFetching
      ? await inspectionQuery.refetch({ cancelRefetch: false })
      : inspectionQuery;
    if (job?.unapprovedWork.length || listUnquotedFindings(inspection).length > 0) {
      setIsSheetOpen(true);
      return;
    }
    try {
      await issueInvoice({ expectedJobTotal });
    } catch (error) {
      if (!hasErrorCode(error, 'UNAPPROVED_LINES')) {
        throw error;
      }
      await refetch({ throwOnError: true });
      setIsSheetOpen(true);
    }
  }

  return {
    startInvoice,
    reviewSheet: isSheetOpen && job && (
      <InvoiceReviewSheet
        job={job}
        findings={listUnquotedFindings(inspectionQuery.data)}
        onSubmit={issueInvoice}
        onClose={() => setIsSheetOpen(false)}
      />
    ),
  };
}
