import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useCorrectPayment } from '@/api/customer-accounts';
import type { Payment } from '@/api/schema.generated';
import { FormSheet } from '@/components/form/form-sheet';
import { useAppForm } from '@/components/form/use-app-form';
import { formatCalendarDate } from '@/lib/dates';
import { formatMoney, getMoneyDecimals } from '@/lib/money';
import { showSuccessToast } from '@/lib/toasts';
import { PaymentFields, ReasonField } from './payment-fields';
import { getPaymentNoun } from './payment-messages';
import { createLedgerAmountSchema, usePaymentSchema } from './payment-schema';

interface PaymentCorrectionSheetProps {
  payment: Omit<Payment, 'isCorrected'>;
  currency: string;
  onClose: () => void;
}

/** Edits the whole `payment`, also where one invoice or job has only a share of it. */
export function PaymentCorrectionSheet({
  payment,
  currency,
  onClose,
}: PaymentCorrectionSheetProps): ReactElement {
  const { totalAmount, method, date, reference } = payment;
  const correctPayment = useCorrectPayment(payment.id);
  const decimalCount = getMoneyDecimals(currency, totalAmount);
  const serverValues = { amount: totalAmount, method, date, reference: reference ?? '', note: '' };
  const form = useAppForm({
    schema: usePaymentSchema(decimalCount).shape({
      amount: createLedgerAmountSchema(decimalCount).required('Enter the amount'),
    }),
    defaultValues: serverValues,
    serverValues,
    onSubmit: ({ note, ...values }) => correctPayment({ ...values, reason: note }),
    onSuccess() {
      showSuccessToast('Correction saved');
      onClose();
    },
  });
  return (
    <FormSheet
      title={`Correct the ${getPaymentNoun(payment)}`}
      subtitle={`Recorded as ${formatMoney(totalAmount, currency)} on ${formatCalendarDate(date)}`}
      form={form}
      submitLabel="Save correction"
      onClose={onClose}
    >
      <FormProvider {...form}>
        <PaymentFields currency={currency} amountHint="Enter 0 if no money changed hands.">
          <ReasonField />
        </PaymentFields>
      </FormProvider>
    </FormSheet>
  );
}
