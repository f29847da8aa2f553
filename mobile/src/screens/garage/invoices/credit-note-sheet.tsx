import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useCreateCreditNote, useCreditPreview } from '@/api/credit-notes';
import type { Invoice } from '@/api/schema.generated';
import { ChipsField } from '@/components/form/choice-fields';
import { FormSheet } from '@/components/form/form-sheet';
import { TextField } from '@/components/form/text-fields';
import { useAppForm } from '@/components/form/use-app-form';
import { formatMoney } from '@/lib/money';
import { showSuccessToast } from '@/lib/toasts';
import { METHOD_OPTIONS } from '../payments/payment-fields';
import { CreditLinesField } from './credit-lines-field';
import {
  createCreditNoteSchema,
  createSelection,
  type CreditNoteValues,
  parseSelection,
} from './credit-note-schema';
import { CreditPreviewCard } from './credit-preview-card';

const SELECTION_OPTIONS = [
  { value: false, label: 'An amount' },
  { value: true, label: 'Whole items' },
];
const REFUND_OPTIONS = [...METHOD_OPTIONS, { value: null, label: 'Keep as credit' }];

interface CreditNoteSheetProps {
  invoice: Invoice;
  /** Starts with the balance as `amount`. */
  isWriteOff?: boolean;
  onClose: () => void;
}

export function CreditNoteSheet({
  invoice,
  isWriteOff,
  onClose,
}: CreditNoteSheetProps): ReactElement {
  const { id, currency } = invoice;
  const createCreditNote = useCreateCreditNote(id);
  const [isIssued, setIsIssued] = useState(false);
  const lastMethod = invoice.payments.at(-1)?.method ?? null;
  const form = useAppForm<CreditNoteValues, Invoice>({
    schema: createCreditNoteSchema(invoice),
    defaultValues: {
      isByLine: false,
      lineIds: [],
      ...(isWriteOff
        ? { amount: invoice.balance, reason: 'Debt written off', refundMethod: null }
        : { amount: undefined, reason: '', refundMethod: lastMethod }),
    },
    async onSubmit({ reason, refundMethod, ...values }) {
      const input = { ...createSelection(values), reason, refundMethod: refundMethod ?? undefined };
      const creditedInvoice = await createCreditNote(input);
      setIsIssued(true);
      return creditedInvoice;
    },
    onSuccess({ creditNotes }) {
      showSuccessToast(`${creditNotes.at(-1)?.number} issued`);
      onClose();
    },
  });
  const { control } = form;
  const [isByLine, amount, lineIds] = useWatch({
    control,
    name: ['isByLine', 'amount', 'lineIds'],
  });
  const selection = parseSelection(invoice, { isByLine, amount, lineIds });
  // The submission changes the invoice, so a refetch would price the same credit a second time.
  const isSubmitted = form.isSubmitting || form.canRetry || isIssued;
  const query = useCreditPreview(id, selection, { enabled: !isSubmitted });
  const excess = (selection && query.data?.excess) ?? 0;
  // Without it, `refundMethod` is hidden, and a submission could record an unseen refund.
  const hasCurrentPreview = query.data !== undefined && !query.isPlaceholderData;

  return (
    <FormSheet
      title={isWriteOff ? 'Write off the debt' : 'Reduce the bill'}
      subtitle="A credit note is final"
      form={form}
      submitLabel="Issue credit note"
      isSubmitDisabled={selection !== null && !hasCurrentPreview && !form.canRetry}
      onClose={onClose}
    >
      {!isWriteOff && (
        <ChipsField
          control={control}
          name="isByLine"
          label="Take off"
          options={SELECTION_OPTIONS}
        />
      )}
      {isByLine ? (
        <CreditLinesField control={control} name="lineIds" label="Items" invoice={invoice} />
      ) : (
        <TextField
          control={control}
          name="amount"
          label="Amount, with tax"
          kind="money"
          unit={currency}
          selectTextOnFocus
        />
      )}
      <TextField control={control} name="reason" label="Reason" hint="Only staff see the reason." />
      {selection && <CreditPreviewCard query={query} currency={currency} />}
      {excess > 0 && (
        <ChipsField
          control={control}
          name="refundMethod"
          label={`Give back ${formatMoney(excess, currency)} by`}
          options={REFUND_OPTIONS}
        />
      )}
    </FormSheet>
  );
}
