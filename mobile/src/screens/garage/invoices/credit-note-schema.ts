import * as yup from 'yup';
import type { CreditSelection, Invoice, PaymentMethod } from '@/api/schema.generated';
import { createMoneySchema, longTextSchema } from '@/lib/field-schemas';

interface SelectionValues {
  isByLine: boolean;
  amount?: number;
  lineIds: string[];
}

export interface CreditNoteValues extends SelectionValues {
  reason: string;
  /** Null keeps the excess as the customer's credit. */
  refundMethod: PaymentMethod | null;
}

function createSelectionSchema({ currency, total }: Invoice): yup.ObjectSchema<SelectionValues> {
  return yup.object({
    isByLine: yup.boolean().required(),
    amount: createMoneySchema(currency, {
      storedAmount: total,
      max: total,
      rangeMessage: 'Enter an amount up to the invoice’s total',
    }).when('isByLine', ([isByLine], schema) =>
      isByLine
        ? schema.transform(() => undefined)
        : schema.positive('Enter an amount above zero').required('Enter the amount'),
    ),
    lineIds: yup
      .array(yup.string().required())
      .required()
      .when('isByLine', ([isByLine], schema) =>
        isByLine ? schema.min(1, 'Choose at least one item') : schema,
      ),
  });
}

export function createCreditNoteSchema(invoice: Invoice): yup.ObjectSchema<CreditNoteValues> {
  return createSelectionSchema(invoice).shape({
    reason: longTextSchema.required('Say why the bill is reduced'),
    refundMethod: yup.string<PaymentMethod>().nullable().defined(),
  });
}

export function createSelection({ isByLine, amount, lineIds }: SelectionValues): CreditSelection {
  return isByLine ? { lineIds } : { amount };
}

/** Returns null while the unvalidated `values` hold no valid selection. */
export function parseSelection(invoice: Invoice, values: SelectionValues): CreditSelection | null {
  const schema = createSelectionSchema(invoice);
  return schema.isValidSync(values) ? createSelection(schema.cast(values)) : null;
}
