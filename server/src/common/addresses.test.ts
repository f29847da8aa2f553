import { expect, it } from 'vitest';
import { formatPostcode } from './addresses.js';

it.each([
  ['ls213hx', 'GB', 'LS21 3HX'],
  ['sw1a  1aa', 'GB', 'SW1A 1AA'],
  ['m11ae', 'GB', 'M1 1AE'],
  ['m5r1v9', 'CA', 'M5R 1V9'],
  ['LS21', 'GB', 'LS21'],
  ['78701', 'US', '78701'],
])('formats the postcode %s in %s as %s', (postcode, countryCode, expectedPostcode) => {
  expect(formatPostcode(postcode, countryCode)).toBe(expectedPostcode);
});
