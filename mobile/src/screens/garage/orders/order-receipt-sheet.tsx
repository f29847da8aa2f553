import type { ReactElement } from 'react';
import { useChangeOrderStatus, useUpdatePartOrder } from '@/api/part-orders';
import { FormSheet } from '@/components/form/form-sheet';
import { TextField } from '@/components/form/text-fields';
import { useAppForm } from '@/components/form/use-app-form';
import { useCurrentGarage } from '@/context/account-context';
import { formatQuantity } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { showSuccessToast } from '@/lib/toasts';
import { formatOrderTitle } from './order-messages';
import { createReceiptSchema } from './order-schemas';
import type { OrderSheetProps } from './order-sheet-props';

/** Receives an open order, or corrects the cost and reference of a received one. */
export function OrderReceiptSheet({ order, onClose }: OrderSheetProps): ReactElement {
  const { currency } = useCurrentGarage();
  const changeOrderStatus = useChangeOrderStatus(order);
  const updatePartOrder = useUpdatePartOrder(order.id);
  const isOpen = order.status === 'ordered';
  const form = useAppForm({
    schema: createReceiptSchema(order, currency),
    defaultValues: {
      qty: order.qty,
      unitCost: order.unitCost,
      supplierReference: order.supplierReference ?? '',
    },
    async onSubmit({ qty, ...values }) {
      if (!isOpen) {
        await updatePartOrder(values);
        return 'Cost saved';
      }
      await changeOrderStatus({ ...values, qty, status: 'received' });
      return qty < order.qty
        ? `${formatQuantity(qty)} received, ${formatQuantity(order.qty - qty)} still on order`
        : 'Parts received';
    },
    onSuccess(message) {
      showSuccessToast(message);
      onClose();
    },
  });
  return (
    <FormSheet
      title={isOpen ? 'Receive parts' : 'Cost and reference'}
      subtitle={joinDetails(formatOrderTitle(order), order.supplier.name)}
      form={form}
      submitLabel={isOpen ? 'Mark received' : 'Save'}
      onClose={onClose}
    >
      {isOpen && (
        <TextField
          control={form.control}
          name="qty"
          label="Quantity received"
          kind="decimal"
          hint="If fewer arrived, the rest stays on order."
          selectTextOnFocus
        />
      )}
      <TextField
        control={form.control}
        name="unitCost"
        label="Your cost each"
        kind="money"
        unit={currency}
        hint="Before tax. You can add it later, also after invoicing."
        selectTextOnFocus
      />
      <TextField
        control={form.control}
        name="supplierReference"
        label="Supplier’s reference (optional)"
        kind="code"
        hint="The number on their invoice or delivery note."
      />
    </FormSheet>
  );
}
