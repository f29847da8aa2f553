import type { ReactElement } from 'react';
import { useUpdatePartOrder } from '@/api/part-orders';
import { DateTimeField } from '@/components/form/choice-fields';
import { FieldRow } from '@/components/form/field-frame';
import { FormSheet } from '@/components/form/form-sheet';
import { TextField } from '@/components/form/text-fields';
import { useAppForm } from '@/components/form/use-app-form';
import { getCalendarDate, getTimeOfDay } from '@/lib/dates';
import { deliverySchema, getExpectedAt, orderQtySchema } from './order-schemas';
import type { OrderSheetProps } from './order-sheet-props';
import { SupplierField } from './supplier-field';

const orderEditSchema = deliverySchema.shape({ qty: orderQtySchema });

export function EditOrderSheet({ order, onClose }: OrderSheetProps): ReactElement {
  const { supplier, expectedAt, timeZone } = order;
  const updatePartOrder = useUpdatePartOrder(order.id);
  const date = getCalendarDate(expectedAt, timeZone);
  const time = getTimeOfDay(expectedAt, timeZone);
  const form = useAppForm({
    schema: orderEditSchema,
    defaultValues: { supplierId: supplier.id, qty: order.qty, date, time },
    // `order` is a snapshot, so an unchanged value would revert a concurrent edit or partial receipt.
    onSubmit: (values) =>
      updatePartOrder({
        supplierId: values.supplierId === supplier.id ? undefined : values.supplierId,
        qty: values.qty === order.qty ? undefined : values.qty,
        expectedAt:
          values.date === date && values.time === time
            ? undefined
            : getExpectedAt(values, timeZone),
      }),
    onSuccess: onClose,
  });
  return (
    <FormSheet
      title="Edit order"
      subtitle={order.description}
      form={form}
      submitLabel="Save"
      onClose={onClose}
    >
      <SupplierField
        control={form.control}
        name="supplierId"
        label="Supplier"
        hint="They are not told about this change."
        initialSupplier={supplier}
      />
      <TextField control={form.control} name="qty" label="Quantity" kind="decimal" />
      <FieldRow>
        <DateTimeField control={form.control} name="date" label="Expected on" mode="date" />
        <DateTimeField control={form.control} name="time" label="Time" mode="time" />
      </FieldRow>
    </FormSheet>
  );
}
