import type { ReactElement, ReactNode } from 'react';
import * as yup from 'yup';
import type { LineItem } from '@/api/schema.generated';
import { SwitchField } from '@/components/form/choice-fields';
import { FieldRow } from '@/components/form/field-frame';
import { FormSheet } from '@/components/form/form-sheet';
import { TextField } from '@/components/form/text-fields';
import { useAppForm } from '@/components/form/use-app-form';
import { priceSchema, quantitySchema, shortTextSchema } from '@/lib/field-schemas';

const WORDING_BY_KIND = {
  labour: { noun: 'labour', quantityLabel: 'Hours', priceLabel: 'Hourly rate' },
  part: { noun: 'part', quantityLabel: 'Quantity', priceLabel: 'Price each' },
  discount: { noun: 'discount', quantityLabel: null, priceLabel: 'Amount off' },
};

const lineSchema = yup.object({
  description: shortTextSchema
    .max(1000, 'Use at most 1,000 characters')
    .required('Describe it for the customer'),
  qty: quantitySchema.required('Enter how many'),
  unitPrice: priceSchema.required('Enter a price'),
  taxable: yup.boolean().required(),
  isOptional: yup.boolean().required(),
});

const discountSchema = lineSchema.shape({
  unitPrice: priceSchema.required('Enter an amount').positive('Enter an amount above zero'),
});

type LineValues = yup.InferType<typeof lineSchema>;

interface LineFormSheetProps {
  kind: LineItem['kind'];
  currency: string;
  /** Absent for a new line. */
  line?: LineItem;
  /** Prefills a new line, or one whose `unitPrice` is 0. */
  defaultUnitPrice?: number;
  /** A discount is typed as a positive amount, and submitted with a negative `unitPrice`. */
  onSubmit: (values: LineValues) => Promise<unknown>;
  onClose: () => void;
  /** Content below the fields. */
  children?: ReactNode;
}

export function LineFormSheet({
  kind,
  currency,
  line,
  defaultUnitPrice,
  onSubmit,
  onClose,
  children,
}: LineFormSheetProps): ReactElement {
  const { noun, quantityLabel, priceLabel } = WORDING_BY_KIND[kind];
  const isDiscount = kind === 'discount';
  const serverValues = line && {
    description: line.description,
    qty: line.qty,
    unitPrice: Math.abs(line.unitPrice) || (defaultUnitPrice ?? 0),
    taxable: line.taxable,
    isOptional: line.isOptional,
  };
  const form = useAppForm({
    schema: isDiscount ? discountSchema : lineSchema,
    defaultValues: serverValues ?? {
      description: isDiscount ? 'Discount' : '',
      qty: 1,
      unitPrice: defaultUnitPrice,
      taxable: true,
      isOptional: false,
    },
    serverValues,
    onSubmit: (values) =>
      onSubmit({ ...values, unitPrice: isDiscount ? -values.unitPrice : values.unitPrice }),
    onSuccess: onClose,
  });
  const { control } = form;
  return (
    <FormSheet
      title={`${line ? 'Edit' : 'Add'} ${noun}`}
      form={form}
      submitLabel={line ? 'Save' : 'Add to job'}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="description"
        label="Description"
        autoFocus={!line && !isDiscount}
      />
      <FieldRow>
        {quantityLabel !== null && (
          <TextField
            control={control}
            name="qty"
            label={quantityLabel}
            kind="decimal"
            selectTextOnFocus
          />
        )}
        <TextField
          control={control}
          name="unitPrice"
          label={priceLabel}
          kind="money"
          unit={currency}
          autoFocus={!line && isDiscount}
          selectTextOnFocus
        />
      </FieldRow>
      <SwitchField
        control={control}
        name="taxable"
        label={isDiscount ? 'Take off before tax' : 'Taxable'}
      />
      {!isDiscount && (
        <SwitchField
          control={control}
          name="isOptional"
          label="Optional"
          hint="The customer can leave it out and approve the rest."
        />
      )}
      {children}
    </FormSheet>
  );
}
