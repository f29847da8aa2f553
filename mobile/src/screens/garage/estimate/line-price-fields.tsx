import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import type { LineItem } from '@/api/schema.generated';
import { ChipsField } from '@/components/form/choice-fields';
import { FieldRow } from '@/components/form/field-frame';
import { TextField } from '@/components/form/text-fields';
import { PRICE_TYPE_OPTIONS } from '@/components/money/price-type-options';
import { useCanBill } from '@/context/account-context';
import type { LineFormValues } from './line-form-schema';

const PRICE_LABEL_BY_KIND = {
  labour: 'Hourly rate',
  part: 'Price each',
  fee: 'Price each',
  sublet: 'Price each',
  discount: 'Amount off',
};

interface LinePriceFieldsProps {
  control: Control<LineFormValues>;
  kind: LineItem['kind'];
  currency: string;
  /** Focuses the price or the rate whenever it appears. */
  autoFocus: boolean;
}

export function LinePriceFields({
  control,
  kind,
  currency,
  autoFocus,
}: LinePriceFieldsProps): ReactElement {
  const isPercentage = useWatch({ control, name: 'isPercentage' });
  const canBill = useCanBill();
  const isDiscount = kind === 'discount';
  const decimalProps = { control, kind: 'decimal', selectTextOnFocus: true } as const;
  const moneyProps = { ...decimalProps, kind: 'money', unit: currency } as const;
  return (
    <>
      {canBill && (isDiscount || kind === 'fee') && (
        <ChipsField
          control={control}
          name="isPercentage"
          label={isDiscount ? 'Take off' : 'Charge'}
          options={PRICE_TYPE_OPTIONS}
        />
      )}
      {isPercentage ? (
        <FieldRow key="percentage">
          <TextField
            {...decimalProps}
            name="ratePct"
            label={isDiscount ? 'Percentage off' : 'Rate'}
            unit="%"
            autoFocus={autoFocus}
          />
          {!isDiscount && (
            <TextField {...moneyProps} name="maxAmount" label="At most" placeholder="No cap" />
          )}
        </FieldRow>
      ) : (
        <FieldRow key="amount">
          {!isDiscount && (
            <TextField
              {...decimalProps}
              name="qty"
              label={kind === 'labour' ? 'Hours' : 'Quantity'}
            />
          )}
          <TextField
            {...moneyProps}
            name="unitPrice"
            label={PRICE_LABEL_BY_KIND[kind]}
            readOnly={!canBill}
            hint={canBill ? undefined : 'Set by an advisor.'}
            autoFocus={autoFocus}
          />
        </FieldRow>
      )}
    </>
  );
}
