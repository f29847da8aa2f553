import { PreciseDecimal, roundAmount, sumDecimals } from './decimals.js';
import type { NetAmounts, PricingSettings, Tax } from './pricing.schemas.js';

function sumRates(taxes: Tax[]): number {
  return sumDecimals(taxes.map(({ ratePct }) => ratePct));
}

function sumTaxedAmounts(lines: NetAmounts[]): number {
  return sumDecimals(lines.map(({ taxedAmount }) => taxedAmount));
}

function listTaxedLines(tax: Tax, lines: NetAmounts[]): NetAmounts[] {
  return lines.filter(({ taxNames }) => taxNames.includes(tax.name));
}

function getDivisor({ taxNames }: NetAmounts, { taxes, isTaxInclusive }: PricingSettings): number {
  return isTaxInclusive
    ? sumDecimals([100, sumRates(taxes.filter(({ name }) => taxNames.includes(name)))])
    : 100;
}

/** Adds each `taxedAmount / divisor` as a fraction, so that the result is divided and rounded once. */
export function calculateTax(tax: Tax, lines: NetAmounts[], settings: PricingSettings): number {
  const amountsByDivisor = new Map<number, number[]>();
  for (const line of listTaxedLines(tax, lines)) {
    const divisor = getDivisor(line, settings);
    amountsByDivisor.set(divisor, [...(amountsByDivisor.get(divisor) ?? []), line.taxedAmount]);
  }
  let numerator = new PreciseDecimal(0);
  let denominator = new PreciseDecimal(1);
  for (const [divisor, amounts] of amountsByDivisor) {
    numerator = numerator.times(divisor).plus(denominator.times(sumDecimals(amounts)));
    denominator = denominator.times(divisor);
  }
  return roundAmount(numerator.times(tax.ratePct).dividedBy(denominator), settings.currency);
}

/** The amount that `tax` is charged on, without any tax. */
export function calculateTaxableAmount(
  tax: Tax,
  lines: NetAmounts[],
  settings: PricingSettings,
): number {
  const taxedLines = listTaxedLines(tax, lines);
  const includedTaxes = settings.isTaxInclusive ? settings.taxes : [];
  const deductions = includedTaxes.map((other) => -calculateTax(other, taxedLines, settings));
  return Math.max(0, sumDecimals([sumTaxedAmounts(taxedLines), ...deductions]));
}

/** The highest sum of the rates that apply to one line kind. */
export function calculateCombinedRate(taxes: Tax[]): number {
  const rates = taxes
    .flatMap(({ lineKinds }) => lineKinds)
    .map((kind) => sumRates(taxes.filter(({ lineKinds }) => lineKinds.includes(kind))));
  return Math.max(0, ...rates);
}
