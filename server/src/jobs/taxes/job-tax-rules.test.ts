import { expect, it } from 'vitest';
import { getPricingSettings, hasOutdatedTaxes } from './job-tax-rules.js';

const GST = { name: 'GST', ratePct: 5, lineKinds: ['labour', 'part'] };
const PST = { name: 'PST', ratePct: 7, lineKinds: ['part'] };
const SETTINGS = { taxes: [GST, PST], isTaxInclusive: false, isTaxExempt: false };
const JOB = { ...SETTINGS, currency: 'CAD', locationTaxes: SETTINGS.taxes, taxSettings: SETTINGS };

it.each([
  ['the current settings before the first estimate', null, true],
  ['the stored settings after it', SETTINGS, false],
])('getPricingSettings returns %s', (_description, taxSettings, isTaxExempt) => {
  expect(getPricingSettings({ ...JOB, isTaxExempt: true, taxSettings })).toMatchObject({
    isTaxExempt,
  });
});

it.each([
  ['another order', { locationTaxes: [PST, { ...GST, lineKinds: ['part', 'labour'] }] }, false],
  ['another rate', { locationTaxes: [GST, { ...PST, ratePct: 8 }] }, true],
  ['inclusive prices', { isTaxInclusive: true }, true],
  ['an exemption', { isTaxExempt: true }, true],
])('hasOutdatedTaxes after %s', (_description, overrides, expected) => {
  expect(hasOutdatedTaxes({ ...JOB, ...overrides })).toBe(expected);
});
