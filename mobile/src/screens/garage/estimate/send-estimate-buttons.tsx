import { type ReactElement, useState } from 'react';
import * as yup from 'yup';
import { useSendEstimate } from '@/api/estimates';
import type { Job } from '@/api/schema.generated';
import { FormSheet } from '@/components/form/form-sheet';
import { TextField } from '@/components/form/text-fields';
import { useAppForm } from '@/components/form/use-app-form';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { useConfirmDialog } from '@/components/ui/overlay-host';
import { longTextSchema } from '@/lib/field-schemas';
import { formatMoney } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { showSuccessToast } from '@/lib/toasts';

const noteSchema = yup.object({ note: longTextSchema });

interface NoteSheetProps {
  job: Job;
  onSend: (note?: string) => Promise<void>;
  onClose: () => void;
  onSuccess: () => void;
}

function EstimateNoteSheet({ job, onSend, onClose, onSuccess }: NoteSheetProps): ReactElement {
  const form = useAppForm({
    schema: noteSchema,
    defaultValues: { note: '' },
    onSubmit: ({ note }) => onSend(note),
    onSuccess,
  });
  return (
    <FormSheet
      title="Send with a note"
      subtitle={joinDetails(job.customerName, formatMoney(job.totals.total, job.currency))}
      form={form}
      submitLabel="Send"
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="note"
        label="Note for the customer"
        hint="They read it with the estimate."
        kind="multiline"
        autoFocus
      />
    </FormSheet>
  );
}

/** For an `ActionBar`. It shows no button while the job has nothing to send. */
export function SendEstimateButtons({
  job,
  onSent,
}: {
  job: Job;
  onSent?: () => void;
}): ReactElement {
  const sendEstimate = useSendEstimate(job.id);
  const requestConfirmation = useConfirmDialog();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  /** Resolves to false when a draft line has a `unitPrice` of 0 and the user cancels. */
  async function confirmUnpricedLines(): Promise<boolean> {
    const [line, ...otherLines] = job.lineItems.filter(
      ({ status, unitPrice }) => status === 'draft' && unitPrice === 0,
    );
    if (!line) {
      return true;
    }
    const predicate = otherLines.length > 0 ? `and ${otherLines.length} more have` : 'has';
    return requestConfirmation({
      title: 'Send without a price?',
      message: `“${line.description}” ${predicate} no price. ${job.customerName} will see that work as free.`,
      confirmLabel: 'Send as free',
      cancelLabel: 'Not yet',
    });
  }

  async function sendToCustomer(note?: string): Promise<void> {
    await sendEstimate({ note });
    showSuccessToast(`Estimate sent to ${job.customerName}`);
  }

  async function sendWithoutNote(): Promise<void> {
    if (await confirmUnpricedLines()) {
      await sendToCustomer();
      onSent?.();
    }
  }

  return (
    <>
      {job.canSendEstimate && (
        <>
          <IconButton
            icon="message-square"
            label="Send with a note"
            shape="square"
            onPress={() => confirmUnpricedLines().then(setIsSheetOpen)}
          />
          <Button label="Send estimate" isFlexible onPress={sendWithoutNote} />
        </>
      )}
      {isSheetOpen && (
        <EstimateNoteSheet
          job={job}
          onSend={sendToCustomer}
          onClose={() => setIsSheetOpen(false)}
          onSuccess={() => {
            setIsSheetOpen(false);
            onSent?.();
          }}
        />
      )}
    </>
  );
}
