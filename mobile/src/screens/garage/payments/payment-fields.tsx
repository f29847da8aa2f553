import type { ReactElement, ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import type { PaymentMethod } from '@/api/schema.generated';
import { ChipsField, DateTimeField } from '@/components/form/choice-fields';
import { MoreFields } from '@/components/form/more-fields';
import { TextField } from '@/components/form/text-fields';
import { localizeSpelling } from '@/lib/spelling';
import { PAYMENT_METHOD_APPEARANCE } from '../invoices/invoice-messages';
import type { PaymentValues } from './payment-schema';

const METHODS: PaymentMethod[] = ['card', 'cash', 'transfer', 'cheque', 'other'];
export const METHOD_OPTIONS = METHODS.map((value) => ({
  value,
  label: PAYMENT_METHOD_APPEARANCE[value].label,
}));

export function AmountField({ currency, hint }: { currency: string; hint?: string }): ReactElement {
  const { control } = useFormContext<Pick<PaymentValues, 'amount'>>();
  return (
    <TextField
      control={control}
      name="amount"
      label="Amount"
      hint={hint}
      kind="money"
      unit={currency}
      selectTextOnFocus
    />
  );
}

export function ReasonField(): ReactElement {
  const { control } = useFormContext<PaymentValues>();
  return (
    <TextField
      control={control}
      name="note"
      label="Reason (optional)"
      hint="Only staff see the reason."
    />
  );
}

interface PaymentFieldsProps {
  currency: string;
  amountHint?: string;
  /** Fields between the method and "More". */
  children?: ReactNode;
}

/** The fields of every payment, deposit, refund and correction. */
export function PaymentFields({
  currency,
  amountHint,
  children,
}: PaymentFieldsProps): ReactElement {
  const { control, getValues } = useFormContext<PaymentValues>();
  return (
    <>
      <AmountField currency={currency} hint={amountHint} />
      <ChipsField control={control} name="method" label="Method" options={METHOD_OPTIONS} />
      {children}
      <MoreFields summary="Date, reference" fieldNames={['date', 'reference']}>
        <DateTimeField
          control={control}
          name="date"
          label="Date"
          hint={getValues('date') ? undefined : 'Today, unless you choose an earlier day.'}
          mode="date"
        />
        <TextField
          control={control}
          name="reference"
          label="Reference (optional)"
          hint={localizeSpelling('Such as the cheque number. The customer sees it.')}
          autoCorrect={false}
        />
      </MoreFields>
    </>
  );
}
