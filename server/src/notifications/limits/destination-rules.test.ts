import { expect, it } from 'vitest';
import { findDestinationRefusal } from './destination-rules.js';

it.each(['+19005550142', '+449098790000', '+611900654321', '+881612345678'])(
  'refuses the premium number %s',
  (phone) => {
    expect(findDestinationRefusal(phone, [])).toBe('premium_number');
  },
);

it('allows every country when allowedCountryCodes is empty', () => {
  expect(findDestinationRefusal('+61491570156', [])).toBeNull();
});

it('allows a listed country', () => {
  expect(findDestinationRefusal('+14165550142', ['CA'])).toBeNull();
});

it('refuses a country that shares the calling code of a listed one', () => {
  expect(findDestinationRefusal('+18765550142', ['CA', 'US'])).toBe('country_not_allowed');
});

it('allows an unknown area code under the calling code of a listed country', () => {
  expect(findDestinationRefusal('+15995550142', ['CA'])).toBeNull();
});
