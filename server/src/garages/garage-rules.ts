import { getCurrencyDecimals } from '../common/currencies.js';
import { validateAmount } from '../pricing/currency-rules.js';
import { roundAmount } from '../pricing/decimals.js';
import type { AutomaticFee } from '../pricing/pricing-settings.schemas.js';
import type { Garage } from './garages.schemas.js';

const PRICING_FIELD_NAMES = ['currency', 'taxName', 'taxRatePct', 'isTaxInclusive'] as const;

type PricingFields = Pick<Garage, (typeof PRICING_FIELD_NAMES)[number]>;

export function hasPricingChange(garage: PricingFields, previousGarage: PricingFields): boolean {
  return PRICING_FIELD_NAMES.some((name) => garage[name] !== previousGarage[name]);
}

export function validateFeeAmounts(fees: AutomaticFee[], currency: string): void {
  for (const [index, { amount, maxAmount }] of fees.entries()) {
    validateAmount(`automaticFees.${index}.amount`, amount, currency);
    validateAmount(`automaticFees.${index}.maxAmount`, maxAmount, currency);
  }
}

/** Rounds each amount and cap to the decimals of `currency`, and to at least its minor unit. */
export function roundFeeAmounts(fees: AutomaticFee[], currency: string): AutomaticFee[] {
  const minorUnit = 1 / 10 ** getCurrencyDecimals(currency);
  const roundFeeAmount = (amount?: number): number | undefined =>
    amount && Math.max(minorUnit, roundAmount(amount, currency));
  return fees.map((fee) => ({
    ...fee,
    amount: roundFeeAmount(fee.amount),
    maxAmount: roundFeeAmount(fee.maxAmount),
  }));
}
