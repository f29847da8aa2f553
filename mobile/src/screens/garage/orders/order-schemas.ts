import * as yup from 'yup';
import type { PartOrder } from '@/api/schema.generated';
import { getInstant } from '@/lib/dates';
import { createMoneySchema, quantitySchema, shortTextSchema } from '@/lib/field-schemas';
import { formatQuantity } from '@/lib/money';

export const orderQtySchema = quantitySchema.required('Enter how many');

export const deliverySchema = yup.object({
  supplierId: yup.string().required('Choose a supplier'),
  date: yup.string().required('Choose a day'),
  time: yup.string().required('Choose a time'),
});

export function getExpectedAt(
  { date, time }: { date: string; time: string },
  timeZone: string,
): string {
  return getInstant(date, time, timeZone).toISOString();
}

export function createPartialQtySchema({ qty }: PartOrder): typeof orderQtySchema {
  return orderQtySchema.max(qty, `Enter at most ${formatQuantity(qty)}`);
}

interface ReceiptValues {
  qty: number;
  unitCost: number | null;
  supplierReference: string;
}

export function createReceiptSchema(
  order: PartOrder,
  currency: string,
): yup.ObjectSchema<ReceiptValues> {
  return yup.object({
    qty: createPartialQtySchema(order),
    unitCost: createMoneySchema(currency, { storedAmount: order.unitCost ?? 0 })
      .nullable()
      .default(null),
    supplierReference: shortTextSchema,
  });
}
