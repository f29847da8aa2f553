import { getCurrencyDecimals } from '../common/currencies.js';

// Amounts, quantities and rates have at most three decimals, so their thousandths are exact integers.

export function convertToThousandths(value: number): bigint {
  return BigInt(Math.round(value * 1000));
}

export function sumDecimals(values: number[]): number {
  return values.reduce((sum, value) => sum + Math.round(value * 1000), 0) / 1000;
}

/** Rounds `numerator / denominator` thousandths to `currency`, a half away from zero. */
export function roundFraction(numerator: bigint, denominator: bigint, currency: string): number {
  const decimalCount = getCurrencyDecimals(currency);
  const divisor = denominator * BigInt(10 ** (3 - decimalCount));
  const minorUnits = (2n * numerator + (numerator < 0n ? -divisor : divisor)) / (2n * divisor);
  return Number(minorUnits) / 10 ** decimalCount;
}

/** Returns `amount * factor / divisor`, rounded once to `currency`. `divisor` is positive. */
export function scaleAmount(
  amount: number,
  factor: number,
  divisor: number,
  currency: string,
): number {
  const product = convertToThousandths(amount) * convertToThousandths(factor);
  return roundFraction(product, convertToThousandths(divisor), currency);
}

export function roundAmount(amount: number, currency: string): number {
  return scaleAmount(amount, 1, 1, currency);
}

/** Splits `amount` in proportion to `weights`. Each share is the increase of the rounded running total. */
export function splitAmount(amount: number, weights: number[], currency: string): number[] {
  const totalWeight = sumDecimals(weights);
  if (amount === 0 || totalWeight === 0) {
    return weights.map(() => 0);
  }
  let runningWeight = 0;
  let runningTotal = 0;
  return weights.map((weight) => {
    const previousTotal = runningTotal;
    runningWeight = sumDecimals([runningWeight, weight]);
    runningTotal = scaleAmount(amount, runningWeight, totalWeight, currency);
    return sumDecimals([runningTotal, -previousTotal]);
  });
}
