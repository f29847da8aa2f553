import { WORK_KINDS } from '../../src/pricing/pricing.schemas.js';
import { readBody } from '../support/api-client.js';

export const CANADIAN_TAXES = [buildTax('GST', 5), buildTax('PST', 7, ['part'])];
export const SHOP_SUPPLIES_FEE = {
  description: 'Shop supplies',
  ratePct: 5,
  maxAmount: 10,
  lineKinds: ['labour'],
};

export function buildTax(name, ratePct, lineKinds = WORK_KINDS) {
  return { name, ratePct, lineKinds };
}

/** Builds `PricingSettings` with one tax on every line kind. */
export function buildSettings(ratePct, overrides = {}) {
  const taxes = [buildTax('Tax', ratePct)];
  return { currency: 'USD', taxes, isTaxInclusive: false, isTaxExempt: false, ...overrides };
}

/** Builds a `PricingLine`: a part, or a discount on the whole job for a negative `unitPrice`. */
export function buildPricingLine(unitPrice, overrides = {}) {
  const kindFields =
    unitPrice < 0
      ? { kind: 'discount', groupId: null, taxable: null }
      : { kind: 'part', groupId: 'brakes', taxable: true };
  return { ...kindFields, qty: 1, unitPrice, ratePct: null, maxAmount: null, ...overrides };
}

export function updateGarageSettings(admin, settings) {
  return readBody(admin.patch(`/garages/${admin.garage.id}`).send(settings));
}

export function setLocationTaxes(admin, taxes) {
  return readBody(admin.patch(`/locations/${admin.locationId}`).send({ taxes }));
}
