import { type ReactNode, useState } from 'react';
import { useSendEstimate } from '@/api/estimates';
import type { Job } from '@/api/schema.generated';
import { showDeliveryToast } from '@/components/customers/delivery-toast';
import { TextSheet } from '@/components/garage/text-sheet';
import { useConfirmDialog } from '@/components/ui/overlay-host';
import { longTextSchema } from '@/lib/field-schemas';
import { formatMoney } from '@/lib/money';
import { joinDetails } from '@/lib/text';

interface EstimateSending {
  sendWithoutNote: () => Promise<void>;
  openNoteSheet: () => Promise<void>;
  /** The open sheet, for the caller to render. */
  noteSheet: ReactNode;
}

export function useEstimateSending(job: Job, onSent?: () => void): EstimateSending {
  const sendEstimate = useSendEstimate(job.id);
  const requestConfirmation = useConfirmDialog();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  /** Resolves to false when a draft line has a `unitPrice` of 0 and the user cancels. */
  async function confirmUnpricedLines(): Promise<boolean> {
    const [line, ...otherLines] = job.lineItems.filter(
      ({ kind, status, unitPrice, ratePct }) =>
        kind !== 'discount' && status === 'draft' && unitPrice === 0 && ratePct === null,
    );
    if (!line) {
      return true;
    }
    const summary =
      otherLines.length > 0
        ? `“${line.description}” and ${otherLines.length} more have no price.`
        : `“${line.description}” has no price.`;
    return requestConfirmation({
      title: 'Send without a price?',
      message: `${summary} ${job.customerName} will see that work as free.`,
      confirmLabel: 'Send as free',
      cancelLabel: 'Not yet',
    });
  }

  async function sendToCustomer(note?: string): Promise<void> {
    await sendEstimate({ note });
    showDeliveryToast(job, `${job.quote ? 'Quote' : 'Estimate'} sent to ${job.customerName}`);
  }

  async function openNoteSheet(): Promise<void> {
    if (await confirmUnpricedLines()) {
      setIsSheetOpen(true);
    }
  }

  async function sendWithoutNote(): Promise<void> {
    if (await confirmUnpricedLines()) {
      await sendToCustomer();
      onSent?.();
    }
  }

  return {
    sendWithoutNote,
    openNoteSheet,
    noteSheet: isSheetOpen && (
      <TextSheet
        title="Send with a note"
        subtitle={joinDetails(job.customerName, formatMoney(job.totals.total, job.currency))}
        label="Note for the customer"
        hint="They read it with the estimate."
        schema={longTextSchema}
        submitLabel="Send"
        onSubmit={sendToCustomer}
        onSuccess={onSent}
        onClose={() => setIsSheetOpen(false)}
      />
    ),
  };
}
