import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import * as yup from 'yup';
import { useChangeOrderStatus } from '@/api/part-orders';
import { ChipsField } from '@/components/form/choice-fields';
import { FormSheet } from '@/components/form/form-sheet';
import { TextField } from '@/components/form/text-fields';
import { useAppForm } from '@/components/form/use-app-form';
import { useStockConfirmation } from '@/components/inventory/use-stock-confirmation';
import { useCurrentGarage } from '@/context/account-context';
import { createMoneySchema } from '@/lib/field-schemas';
import { formatMoney } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { showSuccessToast } from '@/lib/toasts';
import { formatOrderTitle } from './order-messages';
import { createPartialQtySchema } from './order-schemas';
import type { OrderSheetProps } from './order-sheet-props';

const RETURN_OPTIONS = [
  { value: false, label: 'Wrong or unused part' },
  { value: true, label: 'Old core' },
];

export function OrderReturnSheet({ order, onClose }: OrderSheetProps): ReactElement {
  const changeOrderStatus = useStockConfirmation(useChangeOrderStatus(order));
  const form = useAppForm({
    schema: yup.object({ isCore: yup.boolean().required(), qty: createPartialQtySchema(order) }),
    defaultValues: { isCore: false, qty: order.qty },
    onSubmit: (values) => changeOrderStatus({ ...values, status: 'to_return' }),
    onSuccess() {
      showSuccessToast('Added to Returns');
      onClose();
    },
  });
  const isCore = useWatch({ control: form.control, name: 'isCore' });
  const partHint = order.partId ? 'It comes out of your stock.' : 'The job’s line stays as it is.';
  return (
    <FormSheet
      title={`Return to ${order.supplier.name}`}
      subtitle={formatOrderTitle(order)}
      form={form}
      submitLabel="Add to Returns"
      onClose={onClose}
    >
      <ChipsField
        control={form.control}
        name="isCore"
        label="What goes back"
        options={RETURN_OPTIONS}
        hint={isCore ? 'The worn unit goes back, and you keep the new part.' : partHint}
      />
      <TextField
        control={form.control}
        name="qty"
        label="Quantity"
        kind="decimal"
        selectTextOnFocus
      />
    </FormSheet>
  );
}

export function OrderCreditSheet({ order, onClose }: OrderSheetProps): ReactElement {
  const { currency } = useCurrentGarage();
  const changeOrderStatus = useChangeOrderStatus(order);
  const form = useAppForm({
    schema: yup.object({ creditAmount: createMoneySchema(currency) }),
    defaultValues: {},
    onSubmit: (values) => changeOrderStatus({ ...values, status: 'credited' }),
    onSuccess() {
      showSuccessToast('Return credited');
      onClose();
    },
  });
  return (
    <FormSheet
      title={order.isCore ? 'Credit for an old core' : 'Credit for a return'}
      subtitle={joinDetails(formatOrderTitle(order), order.supplier.name)}
      form={form}
      submitLabel="Mark credited"
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="creditAmount"
        label="Amount credited (optional)"
        kind="money"
        unit={currency}
        hint={
          order.isCore || order.unitCost === null
            ? undefined
            : `You paid ${formatMoney(order.unitCost, currency)} each, before tax.`
        }
      />
    </FormSheet>
  );
}
