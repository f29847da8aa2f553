import * as yup from 'yup';
import type { PaymentMethod } from '@/api/schema.generated';
import { useAllLocations } from '@/context/account-context';
import { getCalendarDate } from '@/lib/dates';
import { createNumberSchema, longTextSchema, shortTextSchema } from '@/lib/field-schemas';

export interface PaymentValues {
  amount: number;
  method: PaymentMethod;
  /** Undefined means the current date at the payment's location. */
  date?: string;
  reference: string;
  note: string;
}

export const DEFAULT_PAYMENT_VALUES = {
  method: 'card',
  date: '',
  reference: '',
  note: '',
} as const;

export function createLedgerAmountSchema(decimalCount: number): yup.NumberSchema {
  return createNumberSchema({ min: 0, max: 999_999_999_999, decimalCount });
}

export function createPaymentAmountSchema(decimalCount: number): yup.NumberSchema<number> {
  return createLedgerAmountSchema(decimalCount)
    .positive('Enter an amount above zero')
    .required('Enter the amount');
}

export function usePaymentSchema(decimalCount: number): yup.ObjectSchema<PaymentValues> {
  const locations = useAllLocations();
  return yup.object({
    amount: createPaymentAmountSchema(decimalCount),
    method: yup.string<PaymentMethod>().required(),
    date: yup
      .string()
      .transform((date: string) => date || undefined)
      .test('date', 'Choose today or an earlier day', (date = '') =>
        locations.some(({ timeZone }) => date <= getCalendarDate(new Date(), timeZone)),
      ),
    reference: shortTextSchema,
    note: longTextSchema,
  });
}
