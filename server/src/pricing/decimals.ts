import { Decimal } from 'decimal.js';

export function roundAmount(amount: Decimal): number {
  return amount.toDecimalPlaces(2, Decimal.ROUND_HALF_UP).toNumber();
}

export function sumDecimals(values: number[]): number {
  return Decimal.sum(0, ...values).toNumber();
}
