import { convertToThousandths, roundFraction, sumDecimals } from './decimals.js';
import type { LineKind, PricingSettings } from './pricing.schemas.js';

/** Adds `markupPct` to `cost`, then the taxes that a price includes, and rounds once. */
export function calculateMarkupPrice(
  { cost, kind, taxable }: { cost: number; kind: LineKind; taxable: boolean },
  markupPct: number,
  { currency, taxes, isTaxInclusive }: PricingSettings,
): number {
  const includedRates = taxes
    .filter(({ lineKinds }) => isTaxInclusive && taxable && lineKinds.includes(kind))
    .map(({ ratePct }) => ratePct);
  const markupFactor = convertToThousandths(100 + markupPct);
  const taxFactor = convertToThousandths(100 + sumDecimals(includedRates));
  const numerator = convertToThousandths(cost) * markupFactor * taxFactor;
  return roundFraction(numerator, convertToThousandths(100) ** 2n, currency);
}
