import { Decimal } from 'decimal.js';
import { getCurrencyDecimals } from './currency-rules.js';

/** Keeps the product of an amount, a rate and several divisors exact, which 20 digits do not. */
export const PreciseDecimal = Decimal.clone({ precision: 60 });

export function roundAmount(amount: Decimal, currency: string): number {
  return amount.toDecimalPlaces(getCurrencyDecimals(currency), Decimal.ROUND_HALF_UP).toNumber();
}

export function sumDecimals(values: number[]): number {
  return values.length > 1 ? Decimal.sum(...values).toNumber() : (values[0] ?? 0);
}

/** Splits `amount` in proportion to `weights`. Each share is the increase of the rounded running total. */
export function splitAmount(amount: number, weights: number[], currency: string): number[] {
  const totalWeight = sumDecimals(weights);
  if (amount === 0 || totalWeight === 0) {
    return weights.map(() => 0);
  }
  let runningWeight = new PreciseDecimal(0);
  let runningTotal = 0;
  return weights.map((weight) => {
    const previousTotal = runningTotal;
    runningWeight = runningWeight.plus(weight);
    runningTotal = roundAmount(runningWeight.times(amount).dividedBy(totalWeight), currency);
    return sumDecimals([runningTotal, -previousTotal]);
  });
}
