import * as yup from 'yup';
import type { PaymentMethod } from '@/api/schema.generated';
import { useAllLocations } from '@/context/account-context';
import { getCalendarDate } from '@/lib/dates';
import { createNumberSchema, longTextSchema, shortTextSchema } from '@/lib/field-schemas';
import { getMoneyDecimals } from '@/lib/money';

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

/** `decimalCount` defaults to at least 2, because a stored balance in any currency can have 2. */
export function createLedgerAmountSchema(
  currency: string,
  decimalCount = Math.max(2, getMoneyDecimals(currency)),
): yup.NumberSchema {
  return createNumberSchema({ min: 0, max: 999_999_999_999, decimalCount });
}

export function createPaymentAmountSchema(
  currency: string,
  decimalCount?: number,
): yup.NumberSchema<number> {
  return createLedgerAmountSchema(currency, decimalCount)
    .positive('Enter an amount above zero')
    .required('Enter the amount');
}

export function usePaymentSchema(
  currency: string,
  decimalCount?: number,
): yup.ObjectSchema<PaymentValues> {
  const locations = useAllLocations();
  return yup.object({
    amount: createPaymentAmountSchema(currency, decimalCount),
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
