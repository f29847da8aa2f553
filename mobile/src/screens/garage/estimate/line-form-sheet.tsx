import type { ReactElement, ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import type { Job, LineItem, LineItemInput } from '@/api/schema.generated';
import { SelectField, SwitchField } from '@/components/form/choice-fields';
import { FormSheet } from '@/components/form/form-sheet';
import { TextField } from '@/components/form/text-fields';
import { useAppForm } from '@/components/form/use-app-form';
import { isKindTaxed } from '@/components/money/tax-rows';
import { getRecordNoun } from '@/components/quotes/quote-messages';
import { useAllLocations, useCanBill, useCurrentGarage } from '@/context/account-context';
import { localizeSpelling } from '@/lib/spelling';
import { OPTIONAL_WORK_HINT } from './estimate-messages';
import { LineCostField } from './line-cost-field';
import { LineDetailFields } from './line-detail-fields';
import { createLineSchema, getLineFormValues } from './line-form-schema';
import { LinePriceFields } from './line-price-fields';
import { isAutomaticFee, getGroupChoices, NO_GROUP } from './work-groups';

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
  const { markupPct } = useCurrentGarage();
  const location = useAllLocations().find(({ id }) => id === job.locationId);
  const canBill = useCanBill();
  const isDiscount = kind === 'discount';
  const canHaveGroup = !line || !isAutomaticFee(line);
  const { ungroupedValue, groupOptions } = getGroupChoices(job, line);
  // `isOptional` applies to the whole group, so only a group's single line sets it.
  const canBeOptional = (groupId: string): boolean =>
    canHaveGroup && !isDiscount && groupId === ungroupedValue;
  const serverValues = line && getLineFormValues(line, defaultUnitPrice);
  const form = useAppForm({
    schema: createLineSchema(kind, job.currency, serverValues),
    defaultValues: serverValues ?? {
      description: isDiscount ? 'Discount' : '',
      isPercentage: false,
      qty: 1,
      unitPrice: defaultUnitPrice ?? (canBill ? undefined : 0),
      ratePct: undefined,
      maxAmount: undefined,
      taxable: isDiscount ? null : true,
      isOptional: false,
      groupId: defaultGroupId,
      partNumber: '',
      partCondition: null,
      unitCost: undefined,
    },
    serverValues,
    onSubmit: ({
      isPercentage,
      qty,
      unitPrice = 0,
      ratePct,
      maxAmount = null,
      unitCost = null,
      groupId,
      isOptional,
      ...values
    }) =>
      onSubmit({
        ...values,
        ...(isPercentage
          ? { ratePct, maxAmount }
          : { qty, unitCost, unitPrice: isDiscount ? -unitPrice : unitPrice }),
        groupId: groupId === NO_GROUP ? null : groupId,
        isOptional: canBeOptional(groupId) ? isOptional : undefined,
      }),
    onSuccess: onClose,
  });
  const { control } = form;
  const [selectedGroupId, isPercentage, taxable] = useWatch({
    control,
    name: ['groupId', 'isPercentage', 'taxable'],
  });
  // Saving a declined line offers it again, which an edit of its details must not cause.
  const hasDetails = (kind === 'part' || kind === 'sublet') && line?.status !== 'declined';
  const hasTaxChoice =
    line?.taxable === false || job.hasOutdatedTaxes || isKindTaxed(kind, location?.taxes ?? null);
  const hasScope = isDiscount || isPercentage;
  return (
    <FormSheet
      title={`${line ? 'Edit' : 'Add'} ${kind === 'sublet' ? 'sublet work' : localizeSpelling(kind)}`}
      form={form}
      submitLabel={line ? 'Save' : `Add to ${getRecordNoun(job)}`}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="description"
        label="Description"
        autoFocus={!line && !isDiscount}
      />
      {hasDetails && canBill && markupPct !== null && (
        <FormProvider {...form}>
          <LineCostField job={job} kind={kind} markupPct={markupPct} />
        </FormProvider>
      )}
      <LinePriceFields
        control={control}
        kind={kind}
        currency={job.currency}
        autoFocus={!line && isDiscount}
      />
      {canHaveGroup && groupOptions.length > 0 && (
        <SelectField
          control={control}
          name="groupId"
          label={hasScope ? 'Applies to' : 'Group'}
          options={[
            {
              value: ungroupedValue,
              label: hasScope ? `Whole ${getRecordNoun(job)}` : 'On its own',
            },
            ...groupOptions,
          ]}
        />
      )}
      {canBill && taxable !== null && hasTaxChoice && (
        <SwitchField
          control={control}
          name="taxable"
          label={isDiscount ? 'Take off before tax' : 'Taxable'}
          hint={
            taxable && job.totals.isTaxInclusive ? 'The price you enter includes tax.' : undefined
          }
        />
      )}
      {canBeOptional(selectedGroupId) && (
        <SwitchField
          control={control}
          name="isOptional"
          label="Optional"
          hint={OPTIONAL_WORK_HINT}
        />
      )}
      {hasDetails && (
        <FormProvider {...form}>
          <LineDetailFields job={job} kind={kind} hasCost={!canBill || markupPct === null} />
        </FormProvider>
      )}
      {children}
    </FormSheet>
  );
}
