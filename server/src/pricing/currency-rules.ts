import { Decimal } from 'decimal.js';
import { getCurrencyDecimals } from '../common/currencies.js';
import { FieldError } from '../common/errors/api-error.js';

/** Throws if `amount` has more decimals than `currency`. It may be absent, or equal `storedAmount`. */
export function validateAmount(
  fieldName: string,
  amount: number | null | undefined,
  currency: string,
  storedAmount?: number,
): void {
  const decimalCount = getCurrencyDecimals(currency);
  if (amount !== storedAmount && new Decimal(amount ?? 0).decimalPlaces() > decimalCount) {
    const message = `Expected at most ${decimalCount} decimals in ${currency}, received ${amount}`;
    throw new FieldError('VALIDATION_FAILED', fieldName, message);
  }
}
