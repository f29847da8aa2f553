import type { ReactElement } from 'react';
import * as yup from 'yup';
import { useTransferStock } from '@/api/parts';
import type { Part } from '@/api/schema.generated';
import { ChipsField } from '@/components/form/choice-fields';
import { FormSheet } from '@/components/form/form-sheet';
import { TextField } from '@/components/form/text-fields';
import { useAppForm } from '@/components/form/use-app-form';
import { useStockConfirmation } from '@/components/inventory/use-stock-confirmation';
import { useCurrentGarage } from '@/context/account-context';
import { quantitySchema } from '@/lib/field-schemas';
import { formatQuantity } from '@/lib/money';
import { showSuccessToast } from '@/lib/toasts';

const transferSchema = yup.object({
  toLocationId: yup.string().required('Choose a location'),
  qty: quantitySchema.required('Enter how many'),
});

interface TransferStockSheetProps {
  /** The part at the source location. */
  part: Pick<Part, 'id' | 'name' | 'qty' | 'locationId' | 'locationName'>;
  defaultLocationId?: string;
  defaultQty?: number;
  onClose: () => void;
}

export function TransferStockSheet({
  part,
  defaultLocationId,
  defaultQty = 1,
  onClose,
}: TransferStockSheetProps): ReactElement {
  const { locations } = useCurrentGarage();
  const transferStock = useStockConfirmation(useTransferStock(part.id));
  const options = locations
    .filter(({ id }) => id !== part.locationId)
    .map(({ id, name }) => ({ value: id, label: name }));
  const onlyLocationId = options.length === 1 ? options[0]?.value : undefined;
  const form = useAppForm({
    schema: transferSchema,
    defaultValues: { toLocationId: defaultLocationId ?? onlyLocationId, qty: defaultQty },
    onSubmit: transferStock,
    onSuccess() {
      showSuccessToast('Stock transferred');
      onClose();
    },
  });
  return (
    <FormSheet
      title="Transfer stock"
      subtitle={part.name}
      form={form}
      submitLabel="Transfer stock"
      onClose={onClose}
    >
      <ChipsField control={form.control} name="toLocationId" label="Send to" options={options} />
      <TextField
        control={form.control}
        name="qty"
        label="Quantity"
        kind="decimal"
        hint={`${part.locationName} has ${formatQuantity(part.qty)} in stock.`}
        selectTextOnFocus
      />
    </FormSheet>
  );
}
