import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import * as yup from 'yup';
import { useCreateStockMove, usePart, useRecordStockCount } from '@/api/parts';
import type { Part } from '@/api/schema.generated';
import { SelectField } from '@/components/form/choice-fields';
import { FormContent } from '@/components/form/form-screen';
import { TextField } from '@/components/form/text-fields';
import { useAppForm } from '@/components/form/use-app-form';
import { useStockConfirmation } from '@/components/inventory/use-stock-confirmation';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { shortTextSchema } from '@/lib/field-schemas';
import { formatQuantity } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { showSuccessToast } from '@/lib/toasts';
import { PartOrdersSection } from '../orders/part-orders-section';
import { StockLevelCard } from './part-overview';
import { stockLevelSchema } from './part-schema';

const REASONS = ['delivery', 'count', 'loss', 'return', 'consumption'] as const;

const LABELS_BY_REASON: Record<(typeof REASONS)[number], { label: string; qtyLabel: string }> = {
  delivery: { label: 'Delivery received', qtyLabel: 'Quantity received' },
  count: { label: 'Stock count', qtyLabel: 'Quantity on the shelf' },
  loss: { label: 'Damaged or lost', qtyLabel: 'Quantity to remove' },
  return: { label: 'Returned to supplier', qtyLabel: 'Quantity returned' },
  consumption: { label: 'Used in the workshop', qtyLabel: 'Quantity used' },
};

const REASON_OPTIONS = REASONS.map((value) => ({ value, label: LABELS_BY_REASON[value].label }));

const adjustmentSchema = yup.object({
  reason: yup.string().oneOf(REASONS).required(),
  qty: stockLevelSchema.required('Enter the quantity').when('reason', {
    is: 'count',
    otherwise: (schema) => schema.positive('Enter a quantity above 0'),
  }),
  note: shortTextSchema,
});

function AdjustStockForm({ part }: { part: Part }): ReactElement {
  const navigation = useNavigation();
  const createStockMove = useStockConfirmation(useCreateStockMove(part.id));
  const recordStockCount = useRecordStockCount(part.id);

  function saveAdjustment({
    reason,
    qty,
    note,
  }: yup.InferType<typeof adjustmentSchema>): Promise<Part> {
    if (reason === 'delivery') {
      return createStockMove({ reason: 'purchase', delta: qty, note });
    }
    // The API has one reason for all other adjustments, so the note names the selected one.
    const labelledNote = joinDetails(LABELS_BY_REASON[reason].label, note);
    if (reason === 'count') {
      return recordStockCount({ qty, note: labelledNote });
    }
    return createStockMove({ reason: 'adjust', delta: -qty, note: labelledNote });
  }

  const form = useAppForm({
    schema: adjustmentSchema,
    defaultValues: { reason: 'delivery', qty: undefined, note: '' },
    onSubmit: saveAdjustment,
    onSuccess({ qty }) {
      showSuccessToast(`Stock is now ${formatQuantity(qty)}`);
      navigation.goBack();
    },
  });
  const { control } = form;
  const reason = useWatch({ control, name: 'reason' });
  return (
    <FormContent form={form} submitLabel="Save adjustment">
      <StockLevelCard part={part} />
      <PartOrdersSection partId={part.id} />
      <SelectField control={control} name="reason" label="Reason" options={REASON_OPTIONS} />
      <TextField
        control={control}
        name="qty"
        label={LABELS_BY_REASON[reason].qtyLabel}
        kind="decimal"
      />
      <TextField control={control} name="note" label="Note (optional)" />
    </FormContent>
  );
}

export function AdjustStockScreen({ route }: StaticScreenProps<{ partId: string }>): ReactElement {
  const query = usePart(route.params.partId);
  return (
    <Screen header={<ScreenHeader title="Adjust stock" subtitle={query.data?.name} />}>
      <QueryState query={query} shape="form">
        {(part) => <AdjustStockForm part={part} />}
      </QueryState>
    </Screen>
  );
}
