import { convertToThousandths, roundFraction, sumDecimals } from './decimals.js';
import { type NetAmounts, type PricingSettings, type Tax, WORK_KINDS } from './pricing.schemas.js';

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
  const sumsByDivisor = new Map<number, number>();
  for (const line of listTaxedLines(tax, lines)) {
    const divisor = getDivisor(line, settings);
    sumsByDivisor.set(divisor, sumDecimals([sumsByDivisor.get(divisor) ?? 0, line.taxedAmount]));
  }
  let numerator = 0n;
  let denominator = 1n;
  for (const [divisor, sum] of sumsByDivisor) {
    numerator = numerator * convertToThousandths(divisor) + denominator * convertToThousandths(sum);
    denominator *= convertToThousandths(divisor);
  }
  return roundFraction(
    numerator * convertToThousandths(tax.ratePct),
    denominator,
    settings.currency,
  );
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
  const rates = WORK_KINDS.map((kind) =>
    sumRates(taxes.filter(({ lineKinds }) => lineKinds.includes(kind))),
  );
  return Math.max(...rates);
}
