import type { ReactElement, ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import type { PaymentInput } from '@/api/schema.generated';
import { FormSheet } from '@/components/form/form-sheet';
import { useAppForm } from '@/components/form/use-app-form';
import { showSuccessToast } from '@/lib/toasts';
import { getMoneyDecimals } from '@/lib/money';
import { PaymentFields, ReasonField } from './payment-fields';
import { DEFAULT_PAYMENT_VALUES, usePaymentSchema } from './payment-schema';

const SUCCESS_MESSAGE_BY_KIND = {
  payment: 'Payment recorded',
  deposit: 'Deposit recorded',
  refund: 'Refund recorded',
};

interface PaymentFormSheetProps {
  kind: keyof typeof SUCCESS_MESSAGE_BY_KIND;
  title: string;
  subtitle: string;
  currency: string;
  amountHint?: string;
  defaultAmount?: number;
  defaultMethod?: PaymentInput['method'];
  /** Follows the method. */
  children?: ReactNode;
  onSubmit: (input: PaymentInput) => Promise<unknown>;
  onClose: () => void;
}

export function PaymentFormSheet({
  kind,
  currency,
  amountHint,
  defaultAmount,
  defaultMethod = DEFAULT_PAYMENT_VALUES.method,
  children,
  onSubmit,
  ...sheetProps
}: PaymentFormSheetProps): ReactElement {
  const isRefund = kind === 'refund';
  const form = useAppForm({
    schema: usePaymentSchema(getMoneyDecimals(currency, defaultAmount)),
    defaultValues: { ...DEFAULT_PAYMENT_VALUES, amount: defaultAmount, method: defaultMethod },
    onSubmit,
    onSuccess() {
      showSuccessToast(SUCCESS_MESSAGE_BY_KIND[kind], { hasCheckmark: !isRefund });
      sheetProps.onClose();
    },
  });
  return (
    <FormSheet
      {...sheetProps}
      form={form}
      submitLabel={`Confirm ${kind}`}
      submitVariant={isRefund ? 'danger' : 'primary'}
    >
      <FormProvider {...form}>
        <PaymentFields currency={currency} amountHint={amountHint}>
          {children}
          {isRefund && <ReasonField />}
        </PaymentFields>
      </FormProvider>
    </FormSheet>
  );
}
