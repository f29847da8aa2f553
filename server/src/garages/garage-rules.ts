import { isDeepStrictEqual } from 'node:util';
import { validateAmount } from '../pricing/currency-rules.js';
import type { Garage } from './garages.schemas.js';

const PRICING_FIELD_NAMES = [
  'currency',
  'taxName',
  'taxRatePct',
  'isTaxInclusive',
  'automaticFees',
] as const;

type PricingSettings = Pick<Garage, (typeof PRICING_FIELD_NAMES)[number]>;

export function hasPricingChange(
  garage: PricingSettings,
  previousGarage: PricingSettings,
): boolean {
  return PRICING_FIELD_NAMES.some((name) => !isDeepStrictEqual(garage[name], previousGarage[name]));
}

/** Checks the decimals of each new or changed fee amount. */
export function validateFeeAmounts(
  { automaticFees, currency }: PricingSettings,
  previousGarage: PricingSettings,
): void {
  for (const [index, fee] of automaticFees.entries()) {
    const storedFee = previousGarage.automaticFees.find(
      ({ description }) => description === fee.description,
    );
    for (const name of ['amount', 'maxAmount'] as const) {
      validateAmount(`automaticFees.${index}.${name}`, fee[name], currency, storedFee?.[name]);
    }
  }
}
