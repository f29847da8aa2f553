import type { ReactElement, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as yup from 'yup';
import type { Job, LineItem, LineItemInput } from '@/api/schema.generated';
import { SelectField, SwitchField } from '@/components/form/choice-fields';
import { FieldRow } from '@/components/form/field-frame';
import { FormSheet } from '@/components/form/form-sheet';
import { TextField } from '@/components/form/text-fields';
import { useAppForm } from '@/components/form/use-app-form';
import { createMoneySchema, quantitySchema, shortTextSchema } from '@/lib/field-schemas';
import { OPTIONAL_WORK_HINT } from './estimate-messages';
import { listGroupOptions, NO_GROUP } from './work-groups';

const MESSAGES_BY_KIND = {
  labour: { noun: 'labour', quantityLabel: 'Hours', priceLabel: 'Hourly rate' },
  part: { noun: 'part', quantityLabel: 'Quantity', priceLabel: 'Price each' },
  discount: { noun: 'discount', quantityLabel: null, priceLabel: 'Amount off' },
};

const lineSchema = yup.object({
  description: shortTextSchema
    .max(1000, 'Use at most 1,000 characters')
    .required('Describe it for the customer'),
  qty: quantitySchema.required('Enter how many'),
  taxable: yup.boolean().required(),
  isOptional: yup.boolean().required(),
  groupId: yup.string().required(),
});

interface LineFormSheetProps {
  kind: LineItem['kind'];
  job: Job;
  /** Absent for a new line. */
  line?: LineItem;
  /** Prefills a new line, or one whose `unitPrice` is 0. */
  defaultUnitPrice?: number;
  defaultGroupId?: string;
  /** A discount is typed as a positive amount, and submitted with a negative `unitPrice`. */
  onSubmit: (values: Omit<LineItemInput, 'kind'>) => Promise<unknown>;
  onClose: () => void;
  /** Content below the fields. */
  children?: ReactNode;
}

export function LineFormSheet({
  kind,
  job,
  line,
  defaultUnitPrice,
  defaultGroupId = NO_GROUP,
  onSubmit,
  onClose,
  children,
}: LineFormSheetProps): ReactElement {
  const { noun, quantityLabel, priceLabel } = MESSAGES_BY_KIND[kind];
  const isDiscount = kind === 'discount';
  const groupOptions = listGroupOptions(job, kind, line);
  const [{ value: ungroupedValue }] = groupOptions;
  const serverValues = line && {
    description: line.description,
    qty: line.qty,
    unitPrice: Math.abs(
      line.unitPrice || (line.previousValues?.unitPrice ?? defaultUnitPrice ?? 0),
    ),
    taxable: line.taxable,
    isOptional: line.isOptional,
    groupId: line.groupId ?? NO_GROUP,
  };
  const priceSchema = createMoneySchema(job.currency);
  const form = useAppForm({
    schema: lineSchema.shape({
      unitPrice: isDiscount
        ? priceSchema.required('Enter an amount').positive('Enter an amount above zero')
        : priceSchema.required('Enter a price'),
    }),
    defaultValues: serverValues ?? {
      description: isDiscount ? 'Discount' : '',
      qty: 1,
      unitPrice: defaultUnitPrice,
      taxable: true,
      isOptional: false,
      groupId: defaultGroupId,
    },
    serverValues,
    onSubmit: ({ unitPrice, groupId, isOptional, ...values }) =>
      onSubmit({
        ...values,
        unitPrice: isDiscount ? -unitPrice : unitPrice,
        groupId: groupId === NO_GROUP ? null : groupId,
        // `isOptional` applies to the whole group, so only a group's single line sets it.
        isOptional: !isDiscount && groupId === ungroupedValue ? isOptional : undefined,
      }),
    onSuccess: onClose,
  });
  const { control } = form;
  const isUngrouped = useWatch({ control, name: 'groupId' }) === ungroupedValue;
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
          unit={job.currency}
          autoFocus={!line && isDiscount}
          selectTextOnFocus
        />
      </FieldRow>
      {groupOptions.length > 1 && (
        <SelectField
          control={control}
          name="groupId"
          label={isDiscount ? 'Applies to' : 'Group'}
          options={groupOptions}
        />
      )}
      <SwitchField
        control={control}
        name="taxable"
        label={isDiscount ? 'Take off before tax' : 'Taxable'}
      />
      {!isDiscount && isUngrouped && (
        <SwitchField
          control={control}
          name="isOptional"
          label="Optional"
          hint={OPTIONAL_WORK_HINT}
        />
      )}
      {children}
    </FormSheet>
  );
}
