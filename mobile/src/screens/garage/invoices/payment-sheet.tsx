import type { ReactElement } from 'react';
import * as yup from 'yup';
import { useRecordPayment } from '@/api/invoices';
import type { Invoice, Payment, PaymentMethod } from '@/api/schema.generated';
import { ChipsField } from '@/components/form/choice-fields';
import { FormSheet } from '@/components/form/form-sheet';
import { TextField } from '@/components/form/text-fields';
import { useAppForm } from '@/components/form/use-app-form';
import { createMoneySchema, longTextSchema } from '@/lib/field-schemas';
import { formatMoney } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { showSuccessToast } from '@/lib/toasts';
import { PAYMENT_METHOD_APPEARANCE } from './invoice-messages';

const METHODS: PaymentMethod[] = ['card', 'cash', 'transfer'];
const METHOD_OPTIONS = METHODS.map((value) => ({
  value,
  label: PAYMENT_METHOD_APPEARANCE[value].label,
}));

const MESSAGES_BY_KIND = {
  payment: {
    title: 'Record a payment',
    limitLabel: 'left to pay',
    submitLabel: 'Confirm payment',
    successMessage: 'Payment recorded',
  },
  refund: {
    title: 'Record a refund',
    limitLabel: 'paid so far',
    submitLabel: 'Confirm refund',
    successMessage: 'Refund recorded',
  },
};

const RANGE_MESSAGE = 'Enter an amount above zero, up to the one shown above';

const paymentSchema = yup.object({
  method: yup.string().oneOf(METHODS).required(),
  note: longTextSchema,
});

interface PaymentSheetProps {
  invoice: Pick<Invoice, 'id' | 'currency' | 'paid' | 'balance'>;
  kind: Payment['kind'];
  /** Identifies the payer where the screen behind the sheet does not. */
  customerName?: string;
  defaultMethod?: PaymentMethod;
  onClose: () => void;
}

export function PaymentSheet({
  invoice,
  kind,
  customerName,
  defaultMethod = 'card',
  onClose,
}: PaymentSheetProps): ReactElement {
  const { title, limitLabel, submitLabel, successMessage } = MESSAGES_BY_KIND[kind];
  const isRefund = kind === 'refund';
  const maxAmount = isRefund ? invoice.paid : invoice.balance;
  const recordPayment = useRecordPayment(invoice.id, kind);
  const form = useAppForm({
    schema: paymentSchema.shape({
      amount: createMoneySchema(invoice.currency, {
        max: 999_999_999_999,
        rangeMessage: RANGE_MESSAGE,
        storedAmount: maxAmount,
      })
        .positive(RANGE_MESSAGE)
        .required('Enter the amount'),
    }),
    defaultValues: {
      amount: maxAmount,
      method: defaultMethod,
      note: '',
    },
    onSubmit: recordPayment,
    onSuccess() {
      showSuccessToast(successMessage, { hasCheckmark: !isRefund });
      onClose();
    },
  });
  const { control } = form;

  return (
    <FormSheet
      title={title}
      subtitle={joinDetails(
        customerName,
        `${formatMoney(maxAmount, invoice.currency)} ${limitLabel}`,
      )}
      form={form}
      submitLabel={submitLabel}
      submitVariant={isRefund ? 'danger' : 'primary'}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="amount"
        label="Amount"
        kind="money"
        unit={invoice.currency}
        selectTextOnFocus
      />
      <ChipsField control={control} name="method" label="Method" options={METHOD_OPTIONS} />
      {isRefund && (
        <TextField
          control={control}
          name="note"
          label="Reason (optional)"
          hint="Only staff see the reason."
        />
      )}
    </FormSheet>
  );
}
